import { labDifferences } from './differences.js';

/** CIE 1976 ΔE*ab (CIE 15): the distance in CIELAB, unweighted. Symmetric. */
export function dE76(reference, sample) {
  const { dL, da, db, dC, dH } = labDifferences(reference, sample);
  return { total: Math.sqrt(dL * dL + da * da + db * db), lightness: dL, chroma: dC, hue: dH };
}
