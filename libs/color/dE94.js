import { combineTerms, labDifferences } from './differences.js';
import { chromaOf } from './lch.js';

// The graphic arts constants.
const K1 = 0.045;
const K2 = 0.015;

/** CIE94 (CIE 116-1995). Asymmetric: the weights come from the reference's chroma. */
export function dE94(reference, sample, { kL = 1, kC = 1, kH = 1 } = {}) {
  const { dL, dC, dH } = labDifferences(reference, sample);
  const C1 = chromaOf(reference[1], reference[2]);
  const SL = 1;
  const SC = 1 + K1 * C1;
  const SH = 1 + K2 * C1;
  return combineTerms(dL / (kL * SL), dC / (kC * SC), dH / (kH * SH));
}
