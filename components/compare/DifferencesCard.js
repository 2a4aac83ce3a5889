import { useTranslation } from 'react-i18next';
import { directionLabel } from '../../libs/compare/labels.js';
import { formatSigned } from '../../libs/text/numbers.js';
import Card from '../ui/Card.js';
import Figures from '../ui/Figures.js';
import Txt from '../ui/Txt.js';

/** The signed differences of a compareColors result, and their direction in words. */
export default function DifferencesCard({ comparison: { differences, direction }, title }) {
  const { t } = useTranslation();
  const { dL, da, db, dC, dH } = differences;
  const figures = Object.entries({ ΔL: dL, Δa: da, Δb: db, ΔC: dC, ΔH: dH });
  return (
    <Card title={title}>
      <Figures
        figures={figures.map(([label, value]) => [label, formatSigned(value)])}
        testID="differences"
      />
      <Txt>
        {direction.length > 0
          ? t('The sample is {{words}}.', { words: direction.map(directionLabel).join(', ') })
          : t('No difference is large enough to name.')}
      </Txt>
    </Card>
  );
}
