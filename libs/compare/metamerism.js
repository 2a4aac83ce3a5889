import { deltaE, hasSpectrum, ILLUMINANTS, labOf } from '../color/index.js';

/**
 * The dE of a pair under a test light, once its Lab difference under the reference light has been
 * taken off the sample: the additive correction. Each pair is `[referenceLab, sampleLab]`.
 */
export function metamerismIndex([from, to], [reference, sample], { formula, factors }) {
  const corrected = sample.map((value, axis) => value - (to[axis] - from[axis]));
  return deltaE(formula, reference, corrected, factors);
}

/**
 * Two colors under each illuminant, as `[{ illuminant, dE, index }]`; null unless both have a
 * spectrum. `conditions` has the reference light, whose own `index` is null.
 */
export function underEachLight(reference, sample, conditions, { formula, factors }) {
  if (!hasSpectrum(reference) || !hasSpectrum(sample)) return null;
  const labsUnder = (illuminant) =>
    [reference, sample].map((color) => labOf(color, { ...conditions, illuminant }));
  const inForce = labsUnder(conditions.illuminant);
  return ILLUMINANTS.map((illuminant) => {
    const labs = labsUnder(illuminant);
    const isInForce = illuminant === conditions.illuminant;
    return {
      illuminant,
      dE: deltaE(formula, ...labs, factors),
      index: isInForce ? null : metamerismIndex(inForce, labs, { formula, factors })
    };
  });
}
