import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { pacing } from '../libs/files/pace.js';
import { loadLibraries } from '../libs/libraries/loadLibraries.js';
import { namedColorAt, sourceKey } from '../libs/libraries/sources.js';
import { prepareMoreSearch, searchColors } from '../libs/libraries/textSearch.js';

async function prepareInTurns(libraries) {
  const pause = pacing();
  for (const library of libraries) {
    while (prepareMoreSearch(library)) await pause();
  }
}

/** The query of `sources`, ready to search, each as `{ source, brand, library }`. */
export const useSearchableLibraries = (sources, enabled = true) =>
  useQuery({
    queryKey: ['search', sources.map(sourceKey).join()],
    enabled,
    async queryFn() {
      const libraries = await loadLibraries(sources);
      await prepareInTurns(libraries);
      return sources.map((source, at) => ({ source, brand: source.brand, library: libraries[at] }));
    }
  });

/** The `total` found for what is `typed`, and the first `limit` as named `colors`. */
export const useColorSearch = (entries, typed, limit) =>
  useMemo(() => {
    const { hits, total } = searchColors(entries, typed, limit);
    return { total, colors: hits.map(({ source, index }) => namedColorAt(source, index)) };
  }, [entries, typed, limit]);
