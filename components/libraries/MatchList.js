import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Space } from '../../constants/theme.js';
import { useScreenPreferences } from '../../hooks/useScreenPreferences.js';
import { useMatches } from '../../stores/matching.js';
import Card from '../ui/Card.js';
import Txt from '../ui/Txt.js';
import MatchRow from './MatchRow.js';

/** The nearest colors to the named color `target`, or `empty`. It follows the pickers by itself. */
export default function MatchList({ loaded, target, sort, empty, onCompare, onKeep }) {
  const { t } = useTranslation();
  const matches = useMatches(loaded, target, { ...useScreenPreferences(), sort });
  if (matches.length === 0) return empty;
  return (
    <>
      <Card flush>
        <Txt variant="caption" numberOfLines={1} style={styles.heading}>
          {t('Nearest to {{name}}, on the left', { name: target.name })}
        </Txt>
        {matches.map((match, rank) => (
          <MatchRow
            key={rank}
            color={target.color}
            match={match}
            showFit={sort === 'spectral'}
            onCompare={onCompare}
            onKeep={onKeep}
          />
        ))}
      </Card>
      {matches.some(({ named }) => named.color.origin === 'srgb') && (
        <Txt variant="caption">
          {t(
            'Paint values are converted from published sRGB, not measured. Check a real chip before you order.'
          )}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: Space.m, paddingTop: Space.s } });
