import { hueAngle, hueAngleDifference, sinDegrees } from './angles.js';
import { chromaOf } from './lch.js';

/** The signed hue difference ΔH, from two chromas and two hue angles in degrees. */
export const hueDifference = (C1, h1, C2, h2) =>
  2 * Math.sqrt(C1 * C2) * sinDegrees(hueAngleDifference(h1, h2) / 2);

/** Signed CIELAB differences `{ dL, da, db, dC, dH }`, sample minus reference. */
export function labDifferences([L1, a1, b1], [L2, a2, b2]) {
  const C1 = chromaOf(a1, b1);
  const C2 = chromaOf(a2, b2);
  return {
    dL: L2 - L1,
    da: a2 - a1,
    db: b2 - b1,
    dC: C2 - C1,
    dH: hueDifference(C1, hueAngle(a1, b1), C2, hueAngle(a2, b2))
  };
}

/** Three terms with their root sum of squares as `total`. */
export const combineTerms = (lightness, chroma, hue) => ({
  total: Math.sqrt(lightness * lightness + chroma * chroma + hue * hue),
  lightness,
  chroma,
  hue
});
