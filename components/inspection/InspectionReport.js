import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Palette, Size, Space } from '../../constants/theme.js';
import { conditionsLabel } from '../../libs/color/index.js';
import { compareColors } from '../../libs/compare/comparison.js';
import { formatVerdictDE } from '../../libs/inspection/index.js';
import { verdictLook } from '../../libs/inspection/labels.js';
import { formulaLabel, joinDetails, scanLabel } from '../../libs/text/labels.js';
import { formatTolerance } from '../../libs/text/numbers.js';
import SpectrumChart from '../charts/SpectrumChart.js';
import SwatchPair from '../color/SwatchPair.js';
import DifferencesCard from '../compare/DifferencesCard.js';
import Icon from '../ui/Icon.js';
import Inline from '../ui/Inline.js';
import Txt from '../ui/Txt.js';

/** The banner of an inspection, then `children`, then its differences and curves. */
export default function InspectionReport({ inspection, children }) {
  const { t } = useTranslation();
  const { word, icon, tone } = verdictLook(inspection.pass);
  const { color, standardColor } = inspection;
  const { conditions, tolerance } = inspection.specification;
  const pair = [
    { name: inspection.standardName, color: standardColor },
    { name: scanLabel({ note: inspection.scanNote, color }), color }
  ];
  const roles = [t('Standard'), t('Sample')];
  const comparison = compareColors(standardColor, color, { ...conditions, ...tolerance });
  return (
    <>
      <Inline
        role="status"
        testID="verdict"
        style={[styles.banner, { backgroundColor: Palette[tone] }]}
      >
        <Icon name={icon} tone="onFill" size={Size.largeIcon} />
        <View style={styles.text}>
          <Txt variant="display" tone="onFill">
            {word}
          </Txt>
          <Txt variant="heading" tone="onFill">
            {t('dE {{dE}}, tolerance {{tolerance}}', {
              dE: formatVerdictDE(inspection),
              tolerance: formatTolerance(tolerance.dE)
            })}
          </Txt>
          <Txt tone="onFill">
            {joinDetails(
              formulaLabel(tolerance.formula, tolerance.factors),
              conditionsLabel(conditions)
            )}
          </Txt>
        </View>
      </Inline>
      {children}
      <DifferencesCard comparison={comparison} title={t('Sample minus standard')} />
      <SwatchPair pair={pair} roles={roles} labs={comparison.labs} />
      <SpectrumChart colors={[standardColor, color]} titles={roles} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { gap: Space.m, padding: Space.m, borderRadius: Size.radius },
  text: { flex: 1 }
});
