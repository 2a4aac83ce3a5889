import { hueAngle, hueAngleDifference, sinDegrees } from './angles.js';
import { assertLab } from './checks.js';
import { chromaOf } from './lch.js';

/** Turns -0, which some formatters print with its sign, into 0. */
export const withoutNegativeZero = (value) => (value === 0 ? 0 : value);

/**
 * The signed hue difference ΔH, from two chromas and two hue angles in degrees. The other common
 * form, √(Δa² + Δb² − ΔC²), has no sign, and rounding can make it the root of a negative number.
 */
export const hueDifference = (C1, h1, C2, h2) =>
  2 * Math.sqrt(C1 * C2) * sinDegrees(hueAngleDifference(h1, h2) / 2);

/** Signed CIELAB differences `{ dL, da, db, dC, dH }`, sample minus reference. */
export function labDifferences(reference, sample) {
  assertLab(reference, 'reference');
  assertLab(sample, 'sample');
  const [L1, a1, b1] = reference;
  const [L2, a2, b2] = sample;
  const C1 = chromaOf(a1, b1);
  const C2 = chromaOf(a2, b2);
  return {
    dL: withoutNegativeZero(L2 - L1),
    da: withoutNegativeZero(a2 - a1),
    db: withoutNegativeZero(b2 - b1),
    dC: C2 - C1,
    dH: withoutNegativeZero(hueDifference(C1, hueAngle(a1, b1), C2, hueAngle(a2, b2)))
  };
}

/** Three terms with their root sum of squares as `total`. */
export const combineTerms = (lightness, chroma, hue) => ({
  total: Math.sqrt(lightness * lightness + chroma * chroma + hue * hue),
  lightness,
  chroma,
  hue
});
