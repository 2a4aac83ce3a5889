import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Space } from '../../constants/theme.js';
import { swatchOf } from '../../libs/compare/sides.js';
import { formatLab } from '../../libs/text/numbers.js';
import Card from '../ui/Card.js';
import { joinDetails, originLabel } from '../../libs/text/labels.js';
import Swatch from './Swatch.js';
import Txt from '../ui/Txt.js';

/**
 * Two sides with a `name` and an optional `detail` and `origin`, touching, over their roles and
 * Lab values. `renderActions(position)` adds controls beneath each.
 */
export default function SwatchPair({ sides, roles, labs, renderActions }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Swatch large colors={sides} />
      <View style={styles.sides}>
        {sides.map((side, position) => {
          const details = joinDetails(
            side.detail,
            originLabel(side.origin),
            swatchOf(side).clipped && t('Outside sRGB')
          );
          return (
            <View key={roles[position]} style={styles.side}>
              <Txt variant="caption">{roles[position]}</Txt>
              <Txt variant="strong" numberOfLines={6}>
                {side.name}
              </Txt>
              <Txt>{formatLab(labs[position])}</Txt>
              {details !== '' && <Txt variant="caption">{details}</Txt>}
              {renderActions && <View style={styles.actions}>{renderActions(position)}</View>}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: Space.s },
  side: { flex: 1 },
  actions: {
    marginTop: 'auto',
    marginLeft: -Space.s,
    marginBottom: -Space.s,
    alignItems: 'flex-start'
  }
});
