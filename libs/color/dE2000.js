// CIEDE2000, in the order and symbols of Sharma, Wu and Dalal, Color Res. Appl. 30 (2005).
// A trailing p stands for the paper's prime, and angles are in degrees.
import { cosDegrees, crossesZeroHue, hueAngle, sinDegrees } from './angles.js';
import { assertLab } from './checks.js';
import { hueDifference, withoutNegativeZero } from './differences.js';
import { chromaOf } from './lch.js';

/** The blue at which the rotation term peaks. */
export const ROTATION_HUE = 275;

// Each function of the paper stands alone, so that matching can bound it without a second copy.
function chromaRamp(C) {
  const C7 = C ** 7;
  return Math.sqrt(C7 / (C7 + 25 ** 7));
}
export const gOf = (Cbar) => 0.5 * (1 - chromaRamp(Cbar));
export const tOf = (hbarp) =>
  1 -
  0.17 * cosDegrees(hbarp - 30) +
  0.24 * cosDegrees(2 * hbarp) +
  0.32 * cosDegrees(3 * hbarp + 6) -
  0.2 * cosDegrees(4 * hbarp - 63);
export const slOf = (Lbarp) => 1 + (0.015 * (Lbarp - 50) ** 2) / Math.sqrt(20 + (Lbarp - 50) ** 2);
export const scOf = (Cbarp) => 1 + 0.045 * Cbarp;
export const shOf = (Cbarp, T) => 1 + 0.015 * Cbarp * T;
export function rtOf(Cbarp, hbarp) {
  const dTheta = 30 * Math.exp(-(((hbarp - ROTATION_HUE) / 25) ** 2));
  const RC = 2 * chromaRamp(Cbarp);
  return -sinDegrees(2 * dTheta) * RC;
}

function meanHue(C1p, h1p, C2p, h2p) {
  if (C1p * C2p === 0) return h1p + h2p;
  if (!crossesZeroHue(h1p, h2p)) return (h1p + h2p) / 2;
  return h1p + h2p < 360 ? (h1p + h2p + 360) / 2 : (h1p + h2p - 360) / 2;
}

/** Every value on the way to the total, as in the paper's Table I. */
export function dE2000Steps([L1, a1, b1], [L2, a2, b2]) {
  // Step 1: C′ and h′.
  const G = gOf((chromaOf(a1, b1) + chromaOf(a2, b2)) / 2);
  const a1p = (1 + G) * a1;
  const a2p = (1 + G) * a2;
  const C1p = chromaOf(a1p, b1);
  const C2p = chromaOf(a2p, b2);
  const h1p = hueAngle(a1p, b1);
  const h2p = hueAngle(a2p, b2);

  // Step 2: ΔL′, ΔC′ and ΔH′.
  const dLp = L2 - L1;
  const dCp = C2p - C1p;
  const dHp = hueDifference(C1p, h1p, C2p, h2p);

  // Step 3: the weights.
  const Lbarp = (L1 + L2) / 2;
  const Cbarp = (C1p + C2p) / 2;
  const hbarp = meanHue(C1p, h1p, C2p, h2p);
  const T = tOf(hbarp);
  const SL = slOf(Lbarp);
  const SC = scOf(Cbarp);
  const SH = shOf(Cbarp, T);
  const RT = rtOf(Cbarp, hbarp);

  return { G, a1p, a2p, C1p, C2p, h1p, h2p, dLp, dCp, dHp, hbarp, T, SL, SC, SH, RT };
}

/** CIEDE2000. Symmetric. `rotation` is added under the root as it is, unsquared. */
export function dE2000(reference, sample, { kL = 1, kC = 1, kH = 1 } = {}) {
  assertLab(reference, 'reference');
  assertLab(sample, 'sample');
  const { dLp, dCp, dHp, SL, SC, SH, RT } = dE2000Steps(reference, sample);
  const lightness = withoutNegativeZero(dLp / (kL * SL));
  const chroma = dCp / (kC * SC);
  const hue = withoutNegativeZero(dHp / (kH * SH));
  const rotation = withoutNegativeZero(RT * chroma * hue);
  const total = Math.sqrt(lightness * lightness + chroma * chroma + hue * hue + rotation);
  return { total, lightness, chroma, hue, rotation };
}
