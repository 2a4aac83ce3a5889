import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScreenPreferences } from '../../hooks/usePreferences.js';
import { labToLch, spectrumToLab, spectrumToSwatch } from '../../libs/color/index.js';
import { formatFixed, formatHue, formatLab } from '../../libs/text/numbers.js';
import Card from '../ui/Card.js';
import { conditionsLabel, joinDetails, originLabel } from '../../libs/text/labels.js';
import Swatch from './Swatch.js';
import Txt from '../ui/Txt.js';
import ValueRow from '../ui/ValueRow.js';

/** A spectrum's swatch over its Lab, LCh and HEX, under the preferred conditions. */
export default function ColorCard({ color, caption }) {
  const { t } = useTranslation();
  const conditions = useScreenPreferences();
  const lab = spectrumToLab(color.reflectance, conditions);
  const [L, C, h] = labToLch(lab);
  const { hex, clipped } = spectrumToSwatch(color.reflectance);
  const under = conditionsLabel(conditions);
  const details = joinDetails(
    originLabel(color.origin),
    caption,
    clipped && t('Outside sRGB: the swatch and HEX are clipped')
  );
  return (
    <Card style={styles.card}>
      <Swatch large colors={[color]} />
      {details !== '' && <Txt variant="caption">{details}</Txt>}
      <View>
        <ValueRow label={`Lab ${under}`} value={formatLab(lab)} testID="lab" />
        <ValueRow
          label={`LCh ${under}`}
          value={`${formatFixed(L)}, ${formatFixed(C)}, ${formatHue(h)}°`}
        />
        <ValueRow label="HEX" value={hex} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
