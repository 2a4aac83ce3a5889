import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchRecords } from '../../libs/records/search.js';
import RecordList, { byPosition } from '../ui/RecordList.js';
import SearchField from '../ui/SearchField.js';
import NothingFound from './NothingFound.js';
import SavedColorRow from './SavedColorRow.js';

// A list that fits on the screen needs no search.
const SEARCH_FROM = 6;

/** A page that lists and searches a query's saved colors. A row calls `onPick`, unless `renderRow` draws it. */
export default function SavedColorList({
  query,
  records = query.data,
  onPick,
  renderRow = (saved) => <SavedColorRow saved={saved} onPress={() => onPick(saved)} />,
  onSearchFocus,
  header,
  empty
}) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = useMemo(() => records && searchRecords(records, search), [records, search]);
  const [isSearchUsed, setSearchUsed] = useState(false);
  const offersSearch = isSearchUsed || records?.length >= SEARCH_FROM;
  return (
    <RecordList
      query={query}
      records={found}
      keyOf={byPosition}
      header={
        <>
          {header}
          {offersSearch && (
            <SearchField
              value={search}
              onChange={setSearch}
              label={t('Search these colors')}
              onFocus={() => {
                setSearchUsed(true);
                onSearchFocus?.();
              }}
            />
          )}
        </>
      }
      empty={search === '' ? empty : <NothingFound />}
      renderRecord={renderRow}
    />
  );
}
