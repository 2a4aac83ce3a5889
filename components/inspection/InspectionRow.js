import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Size, Space } from '../../constants/theme.js';
import { formatVerdictDE } from '../../libs/inspection/verdict.js';
import { formatMoment } from '../../libs/text/dates.js';
import ColorRow from '../color/ColorRow.js';
import Icon from '../ui/Icon.js';
import Inline from '../ui/Inline.js';
import {
  conditionsLabel,
  formulaLabel,
  joinDetails,
  originLabel,
  verdictLook
} from '../../libs/text/labels.js';
import Txt from '../ui/Txt.js';

export default function InspectionRow({ inspection, onPress }) {
  const { t } = useTranslation();
  const { word, icon, tone } = verdictLook(inspection.pass);
  const { batchLabel, standardName, origin, standardOrigin } = inspection;
  return (
    <ColorRow
      color={inspection}
      title={joinDetails(batchLabel, standardName)}
      details={[
        formatMoment(inspection.createdAt),
        joinDetails(
          formulaLabel(inspection.formula),
          conditionsLabel(inspection),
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
