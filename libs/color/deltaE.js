import { cmc } from './cmc.js';
import { dE2000 } from './dE2000.js';
import { dE76 } from './dE76.js';
import { dE94 } from './dE94.js';

const IMPLEMENTATIONS = new Map([
  ['dE76', dE76],
  ['dE94', dE94],
  ['dE2000', dE2000],
  ['CMC21', cmc]
]);

export const FORMULAS = [...IMPLEMENTATIONS.keys()];

function assertLab(lab, role) {
  if (!Array.isArray(lab) || lab.length !== 3 || ![...lab].every(Number.isFinite)) {
    throw new TypeError(`The ${role} must be [L, a, b], three finite numbers`);
  }
}

/**
 * A difference with its weighted terms: `{ total, lightness, chroma, hue }`, signed as sample
 * minus reference, and `rotation` for dE2000. `factors` is `{ kL, kC, kH }`, or `{ l, c }` for CMC.
 */
export function deltaETerms(formula, reference, sample, factors) {
  const implementation = IMPLEMENTATIONS.get(formula);
  if (!implementation) {
    throw new RangeError(`Unknown formula "${formula}": use ${FORMULAS.join(', ')}`);
  }
  assertLab(reference, 'reference');
  assertLab(sample, 'sample');
  return implementation(reference, sample, factors);
}

/** The difference between two [L, a, b] colors by one of FORMULAS. */
export const deltaE = (formula, reference, sample, factors) =>
  deltaETerms(formula, reference, sample, factors).total;
