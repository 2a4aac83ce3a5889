import {
  deltaE,
  deltaETerms,
  FORMULAS,
  ILLUMINANTS,
  labDifferences,
  labOf,
  lockedConditions
} from '../color/index.js';
import { describeDirection } from './direction.js';

/**
 * Every figure of a comparison between two colors. One without a spectrum overrides the wanted
 * illuminant and observer, and leaves `byIlluminant` null. Two Labs under different conditions throw.
 */
export function compareColors(reference, sample, { illuminant, observer, formula }) {
  const lock = lockedConditions(reference, sample);
  const conditions = lock ?? { illuminant, observer };
  const labsUnder = (light) => [labOf(reference, light), labOf(sample, light)];
  const labs = labsUnder(conditions);
  return {
    conditions,
    formula,
    labs,
    differences: labDifferences(...labs),
    direction: describeDirection(...labs),
    terms: deltaETerms(formula, ...labs),
    otherFormulas: FORMULAS.filter((other) => other !== formula).map((other) => ({
      formula: other,
      dE: deltaE(other, ...labs)
    })),
    byIlluminant: lock
      ? null
      : ILLUMINANTS.map((light) => ({
          illuminant: light,
          dE: deltaE(formula, ...labsUnder({ illuminant: light, observer }))
        }))
  };
}
