import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { loadLibraries } from '../libs/libraries/loadLibraries.js';
import { nextTurn } from '../libs/libraries/nextTurn.js';
import { namedColorAt, sourceKey } from '../libs/libraries/sources.js';
import { prepareSearch, searchColors } from '../libs/libraries/textSearch.js';

const COLORS_PER_TURN = 2000;

async function prepareInTurns(libraries) {
  let sincePause = Infinity;
  for (const library of libraries) {
    for (const count of prepareSearch(library)) {
      sincePause += count;
      if (sincePause < COLORS_PER_TURN) continue;
      sincePause = 0;
      await nextTurn();
    }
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
