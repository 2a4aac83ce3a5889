import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSteadyHandler } from '../../hooks/useSteadyHandler.js';
import { swatchOf } from '../../libs/color/index.js';
import { formatCount } from '../../libs/text/numbers.js';
import { useColorSearch } from '../../stores/librarySearch.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import EmptyState from '../ui/EmptyState.js';
import { usePageStyle } from '../ui/Page.js';
import Txt from '../ui/Txt.js';
import LibraryColorRow from './LibraryColorRow.js';

// What fits above a keyboard and a little more, so that a keystroke draws no more than it must.
const FIRST_ROWS = 8;
const MORE_ROWS = 50;
const SCROLL_REPORT_MS = 100;

/** The colors that `typed` finds in `entries` of useSearchableLibraries. `children` follow them. */
export default function SearchResults({ entries, typed, onOpen, children }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(null);
  const limit = asked?.typed === typed ? asked.limit : FIRST_ROWS;
  const { colors, total } = useColorSearch(entries, typed, limit);
  const open = useSteadyHandler((place) => onOpen(colors[place]));
  const scroller = useRef();
  const isScrolled = useRef(false);
  useLayoutEffect(() => {
    if (isScrolled.current) scroller.current.scrollTo({ y: 0, animated: false });
  }, [typed]);
  const brands = entries.filter(({ source }) => source.codesOnly).map(({ brand }) => brand);
  const hint =
    brands.length > 0 && t('{{brands}} can be found by code only.', { brands: brands.join(', ') });
  return (
    <ScrollView
      ref={scroller}
      onScroll={({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={SCROLL_REPORT_MS}
      contentContainerStyle={usePageStyle()}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      testID="search-results"
    >
      {total === 0 ? (
        <EmptyState icon="search-off" message={t('No color has this name or code')} detail={hint} />
      ) : (
        <>
          <Txt variant="caption" role="status">
            {t('{{shown}} found', { shown: formatCount(total) })}
          </Txt>
          <Card flush>
            {colors.map((named, place) => (
              <LibraryColorRow
                key={place}
                place={place}
                hex={swatchOf(named.color).hex}
                name={named.name}
                detail={named.detail}
                onOpen={open}
              />
            ))}
          </Card>
          {total > limit && (
            <Button
              title={t('Show more')}
              onPress={() => setAsked({ typed, limit: limit + MORE_ROWS })}
            />
          )}
          {hint && <Txt variant="caption">{hint}</Txt>}
        </>
      )}
      {children}
    </ScrollView>
  );
}
