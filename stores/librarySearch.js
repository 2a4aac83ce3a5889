import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { loadLibraries } from '../libs/libraries/loadLibraries.js';
import { nextTurn } from '../libs/libraries/nextTurn.js';
import { namedColorAt, sourceKey } from '../libs/libraries/sources.js';
import { prepareSearch, searchColors } from '../libs/libraries/textSearch.js';

// A library of fewer colors is prepared without a pause.
const QUICK_SIZE = 1000;

/** The query of `sources`, ready to search, each as `{ source, brand, library }`. */
export const useSearchableLibraries = (sources, enabled = true) =>
  useQuery({
    queryKey: ['search', sources.map(sourceKey).join()],
    enabled,
    async queryFn() {
      const libraries = await loadLibraries(sources);
      for (const library of libraries) {
        if (library.size > QUICK_SIZE) await nextTurn();
        prepareSearch(library);
      }
      return sources.map((source, at) => ({ source, brand: source.brand, library: libraries[at] }));
    }
  });

/** The `total` found for what is `typed`, and the first `limit` as named `colors`. */
export const useColorSearch = (entries, typed, limit) =>
  useMemo(() => {
    const { hits, total } = searchColors(entries, typed, limit);
    return { total, colors: hits.map(({ source, index }) => namedColorAt(source, index)) };
  }, [entries, typed, limit]);
