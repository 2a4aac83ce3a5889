import { useTranslation } from 'react-i18next';
import { useScreenPreferences } from '../../hooks/useScreenPreferences.js';
import { useMatches } from '../../stores/matching.js';
import Card from '../ui/Card.js';
import QueryState from '../ui/QueryState.js';
import Txt from '../ui/Txt.js';
import MatchRow from './MatchRow.js';

/** The ten nearest colors to `target`, or `empty`. It follows the pickers by itself. */
export default function MatchList({ target, sort, empty, onPick }) {
  const { t } = useTranslation();
  const { query, matches } = useMatches(target, { ...useScreenPreferences(), sort });
  if (!matches?.length) return <QueryState query={query}>{empty}</QueryState>;
  return (
    <>
      <Card flush>
        {matches.map((match, rank) => (
          <MatchRow
            key={rank}
            match={match}
            showFit={sort === 'spectral'}
            onPress={() => onPick(match)}
          />
        ))}
      </Card>
      {matches.some(({ library }) => library.origin === 'srgb') && (
        <Txt variant="caption">
          {t(
            'Paint values are converted from published sRGB, not measured. Check a real chip before you order.'
          )}
        </Txt>
      )}
    </>
  );
}
