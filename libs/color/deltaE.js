import { assertFactors } from './checks.js';
import { cmc } from './cmc.js';
import { dE2000 } from './dE2000.js';
import { dE76 } from './dE76.js';
import { dE94 } from './dE94.js';

const DEFINITIONS = new Map([
  ['dE76', { termsOf: dE76, factorNames: [] }],
  ['dE94', { termsOf: dE94, factorNames: ['kL', 'kC', 'kH'] }],
  ['dE2000', { termsOf: dE2000, factorNames: ['kL', 'kC', 'kH'] }],
  ['CMC21', { termsOf: cmc, factorNames: ['l', 'c'] }]
]);

export const FORMULAS = [...DEFINITIONS.keys()];

/** Throws unless `formula` is one of FORMULAS. */
export function assertFormula(formula) {
  if (DEFINITIONS.has(formula)) return;
  throw new RangeError(`Unknown formula "${formula}": use ${FORMULAS.join(', ')}`);
}

/**
 * A difference with its weighted terms: `{ total, lightness, chroma, hue }`, signed as sample
 * minus reference, and `rotation` for dE2000. `factors` is `{ kL, kC, kH }`, or `{ l, c }` for CMC.
 */
export function deltaETerms(formula, reference, sample, factors) {
  assertFormula(formula);
  const { termsOf, factorNames } = DEFINITIONS.get(formula);
  if (factors !== undefined) assertFactors(factors, factorNames, formula);
  return termsOf(reference, sample, factors);
}

/** The difference between two [L, a, b] colors by one of FORMULAS. */
export const deltaE = (formula, reference, sample, factors) =>
  deltaETerms(formula, reference, sample, factors).total;
