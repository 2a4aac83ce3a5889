import { cosDegrees } from './angles.js';
import { combineTerms, labDifferences } from './differences.js';
import { labToLch } from './lch.js';

/** The ratio l:c for judging acceptability. */
export const CMC_FACTORS = { l: 2, c: 1 };

/** The weights `{ SL, SC, SH }` of CMC at a reference's [L, C, h], with h in degrees. */
export function cmcWeights([L1, C1, h1]) {
  const SL = L1 < 16 ? 0.511 : (0.040975 * L1) / (1 + 0.01765 * L1);
  const SC = (0.0638 * C1) / (1 + 0.0131 * C1) + 0.638;
  const F = Math.sqrt(C1 ** 4 / (C1 ** 4 + 1900));
  const T =
    h1 >= 164 && h1 <= 345
      ? 0.56 + Math.abs(0.2 * cosDegrees(h1 + 168))
      : 0.36 + Math.abs(0.4 * cosDegrees(h1 + 35));
  const SH = SC * (F * T + 1 - F);
  return { SL, SC, SH };
}

/**
 * CMC(l:c) (Clarke, McDonald and Rigg 1984; ISO 105-J03).
 * Asymmetric: every weight comes from the reference.
 */
export function cmc(reference, sample, { l = CMC_FACTORS.l, c = CMC_FACTORS.c } = {}) {
  const { dL, dC, dH } = labDifferences(reference, sample);
  const { SL, SC, SH } = cmcWeights(labToLch(reference));
  return combineTerms(dL / (l * SL), dC / (c * SC), dH / SH);
}
