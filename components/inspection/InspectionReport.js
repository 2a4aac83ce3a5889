import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Palette, Size, Space } from '../../constants/theme.js';
import { compareColors } from '../../libs/compare/comparison.js';
import { formatVerdictDE } from '../../libs/inspection/verdict.js';
import { formatTolerance } from '../../libs/text/numbers.js';
import DifferencesCard from '../compare/DifferencesCard.js';
import Icon from '../ui/Icon.js';
import Inline from '../ui/Inline.js';
import {
  conditionsLabel,
  formulaLabel,
  joinDetails,
  scanLabel,
  verdictLook
} from '../../libs/text/labels.js';
import SpectrumChart from '../charts/SpectrumChart.js';
import SwatchPair from '../color/SwatchPair.js';
import Txt from '../ui/Txt.js';

/** The banner of an inspection, then `children`, then its differences and curves. */
export default function InspectionReport({ inspection, children }) {
  const { t } = useTranslation();
  const { word, icon, tone } = verdictLook(inspection.pass);
  const { reflectance, origin, standardReflectance } = inspection;
  const sides = [
    {
      name: inspection.standardName,
      reflectance: standardReflectance,
      origin: inspection.standardOrigin
    },
    { name: scanLabel({ note: inspection.scanNote, origin }), reflectance, origin }
  ];
  const roles = [t('Standard'), t('Sample')];
  const comparison = compareColors(...sides, inspection);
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
              tolerance: formatTolerance(inspection.tolerance)
            })}
          </Txt>
          <Txt tone="onFill">
            {joinDetails(formulaLabel(inspection.formula), conditionsLabel(inspection))}
          </Txt>
        </View>
      </Inline>
      {children}
      <DifferencesCard comparison={comparison} title={t('Sample minus standard')} />
      <SwatchPair sides={sides} roles={roles} labs={comparison.labs} />
      <SpectrumChart
        first={standardReflectance}
        firstTitle={roles[0]}
        second={reflectance}
        secondTitle={roles[1]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { gap: Space.m, padding: Space.m, borderRadius: Size.radius },
  text: { flex: 1 }
});
