import { combineTerms, labDifferences } from './differences.js';

/** CIE 1976 ΔE*ab (CIE 15): the distance in CIELAB, unweighted. Symmetric. */
export function dE76(reference, sample) {
  const { dL, dC, dH } = labDifferences(reference, sample);
  return combineTerms(dL, dC, dH);
}
