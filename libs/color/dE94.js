import { combineTerms, labDifferences } from './differences.js';
import { chromaOf } from './lch.js';

// The graphic arts constants.
const K1 = 0.045;
const K2 = 0.015;

/** The weights `{ SL, SC, SH }` of CIE94 at a reference's chroma. */
export const dE94Weights = (C1) => ({ SL: 1, SC: 1 + K1 * C1, SH: 1 + K2 * C1 });

/** CIE94 (CIE 116-1995). Asymmetric: the weights come from the reference's chroma. */
export function dE94(reference, sample, { kL = 1, kC = 1, kH = 1 } = {}) {
  const { dL, dC, dH } = labDifferences(reference, sample);
  const { SL, SC, SH } = dE94Weights(chromaOf(reference[1], reference[2]));
  return combineTerms(dL / (kL * SL), dC / (kC * SC), dH / (kH * SH));
}
