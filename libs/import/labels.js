import { t } from '../../i18n.js';
import { conditionsLabel, hasSpectrum } from '../color/index.js';
import { formatCount } from '../text/numbers.js';

/** What kinds of value `colors` have, such as "Spectra" or "Lab under D65/10°". */
export function valuesLabel(colors) {
  const kinds = new Set();
  for (const color of colors) {
    kinds.add(
      hasSpectrum(color) ? 'spectra' : color.conditions && conditionsLabel(color.conditions)
    );
  }
  const labelOf = (kind) => {
    if (kind === 'spectra') return t('Spectra');
    return kind
      ? t('Lab under {{conditions}}', { conditions: kind })
      : t('Lab, conditions not stated');
  };
  return [...kinds].map(labelOf).join(', ');
}

const counted = (count) => ({ count, shown: formatCount(count) });

/** What an import did, as sentences. */
export function outcomeLabel({ colors, inspections = 0, known = 0, unjudged = 0 }) {
  return [
    colors > 0 && t('Imported {{shown}} colors.', counted(colors)),
    inspections > 0 && t('Imported {{shown}} batches as inspections.', counted(inspections)),
    known > 0 && t('{{shown}} were here already, and were not added again.', counted(known)),
    unjudged > 0 &&
      t(
        '{{shown}} batches have no standard to be judged against, so they are saved as colors.',
        counted(unjudged)
      )
  ]
    .filter(Boolean)
    .join(' ');
}
