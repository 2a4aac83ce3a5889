import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Size, Space } from '../../constants/theme.js';
import { conditionsLabel } from '../../libs/color/index.js';
import { formatVerdictDE } from '../../libs/inspection/index.js';
import { verdictLook } from '../../libs/inspection/labels.js';
import { formatMoment } from '../../libs/text/dates.js';
import { formulaLabel, joinDetails, originLabel } from '../../libs/text/labels.js';
import ColorRow from '../color/ColorRow.js';
import Icon from '../ui/Icon.js';
import Inline from '../ui/Inline.js';
import Txt from '../ui/Txt.js';

export default function InspectionRow({ inspection, onPress }) {
  const { t } = useTranslation();
  const { word, icon, tone } = verdictLook(inspection.pass);
  const { batchLabel, standardName, color, standardColor } = inspection;
  const { conditions, tolerance } = inspection.specification;
  const [origin, standardOrigin] = [color.origin, standardColor.origin];
  return (
    <ColorRow
      color={color}
      title={joinDetails(batchLabel, standardName)}
      details={[
        formatMoment(inspection.createdAt),
        joinDetails(
          formulaLabel(tolerance.formula, tolerance.factors),
          conditionsLabel(conditions),
          originLabel(origin),
          standardOrigin !== origin &&
            originLabel(standardOrigin) &&
            t('Standard: {{name}}', { name: originLabel(standardOrigin) })
        )
      ]}
      trailing={
        <View style={styles.verdict}>
          <Inline style={styles.word}>
            <Icon name={icon} tone={tone} size={Size.smallIcon} />
            <Txt variant="strong" tone={tone}>
              {word}
            </Txt>
          </Inline>
          <Txt>{formatVerdictDE(inspection)}</Txt>
        </View>
      }
      onPress={onPress}
      testID="inspection-row"
    />
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'flex-end' },
  word: { gap: Space.xs }
});
