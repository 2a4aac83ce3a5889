import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Palette, Size, Space } from '../../constants/theme.js';
import { conditionsLabel } from '../../libs/color/index.js';
import { formulaLabel, joinDetails } from '../../libs/text/labels.js';
import { formatFixed, formatSigned } from '../../libs/text/numbers.js';
import Card from '../ui/Card.js';
import Figures from '../ui/Figures.js';
import Txt from '../ui/Txt.js';

/** The dE of a compareColors result with its terms, and the other formulas beneath. */
export default function DeltaECard({ comparison: { formula, conditions, terms, otherFormulas } }) {
  const { t } = useTranslation();
  const weightedTerms = [
    [t('Lightness'), terms.lightness],
    [t('Chroma'), terms.chroma],
    [t('Hue'), terms.hue],
    [t('Rotation'), terms.rotation]
  ].filter(([, value]) => value !== undefined);
  return (
    <Card>
      <View accessible>
        <Txt tone="muted">{joinDetails(formulaLabel(formula), conditionsLabel(conditions))}</Txt>
        <Txt variant="display" testID="dE">
          {formatFixed(terms.total, 4)}
        </Txt>
      </View>
      <Figures figures={weightedTerms.map(([label, value]) => [label, formatSigned(value, 4)])} />
      <Txt variant="caption">
        {terms.rotation === undefined
          ? t('dE² = lightness² + chroma² + hue²')
          : t('dE² = lightness² + chroma² + hue² + rotation')}
      </Txt>
      <View style={styles.others}>
        <Figures
          figures={otherFormulas.map((other) => [
            formulaLabel(other.formula),
            formatFixed(other.dE, 4)
          ])}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  others: { paddingTop: Space.s, borderTopWidth: Size.line, borderTopColor: Palette.divider }
});
