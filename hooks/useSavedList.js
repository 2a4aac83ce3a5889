import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { searchLines, searchRecords } from '../libs/records/search.js';
import { searchWords } from '../libs/text/fold.js';
import {
  useFolderColors,
  useFolders,
  useSavedColors,
  useStandards
} from '../stores/savedColors.js';

/**
 * What the Saved tab lists: folders, which have no `id`, and then colors. Those are the ones in no
 * folder, all that `search` finds, or with `onlyStandards` the standards alone. `query` is the read
 * that the list waits for. `expectsSearch` makes ready for the first key.
 */
export function useSavedList({ search, onlyStandards, expectsSearch }) {
  // Each scan changes the records, and must not wait behind a hidden tab reading thousands again.
  const isShown = useIsFocused();
  const isSearching = searchWords(search).length > 0;
  const folders = useFolders({ enabled: isShown });
  const unfiled = useFolderColors('', { enabled: isShown });
  const all = useSavedColors({
    enabled: isShown && (expectsSearch || isSearching) && !onlyStandards
  });
  const standards = useStandards({ enabled: isShown && onlyStandards });
  const colors = onlyStandards ? standards : isSearching ? all : unfiled;
  useEffect(() => {
    if (all.data) searchLines(all.data);
  }, [all.data]);

  const entries = useMemo(() => {
    if (!folders.data || !colors.data) return undefined;
    const foundFolders = onlyStandards ? [] : searchRecords(folders.data, search);
    const named = foundFolders.filter(({ name }) => name !== '');
    const noFolder = foundFolders.filter(({ name }) => name === '');
    return [...named, ...noFolder, ...searchRecords(colors.data, search)];
  }, [folders.data, colors.data, search, onlyStandards]);

  return {
    entries,
    query: folders.isSuccess ? colors : folders,
    isSearching,
    hasColors: folders.data?.length > 0
  };
}
