import { t } from '../../i18n.js';
import { conditionsLabel, swatchOf } from '../color/index.js';
import { joinDetails, originLabel } from '../text/labels.js';
import { formatFixed } from '../text/numbers.js';
import { closenessLabel } from './labels.js';

// A paint's origin is told once, beneath the list.
const UNMARKED_ORIGINS = ['srgb', 'library'];

function describeMatch({ name, named, dE, rms, conditions }, sort) {
  const { origin } = named.color;
  const source = joinDetails(
    named.savedColorId && t('Saved'),
    named.detail,
    !UNMARKED_ORIGINS.includes(origin) && originLabel(origin),
    conditionsLabel(conditions)
  );
  const fit = sort === 'spectral' && t('Spectral fit: RMS {{rms}}', { rms: formatFixed(rms, 4) });
  return {
    name,
    hex: swatchOf(named.color).hex,
    details: fit ? `${source}\n${fit}` : source,
    dE: formatFixed(dE),
    closeness: closenessLabel(dE)
  };
}

/** The words and swatch of each row of useMatches. */
export const describeMatches = (matches, sort) =>
  matches.map((match) => describeMatch(match, sort));
