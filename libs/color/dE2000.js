import { cosDegrees, crossesZeroHue, hueAngle, sinDegrees } from './angles.js';
import { hueDifference } from './differences.js';
import { chromaOf } from './lch.js';

const chromaRamp = (C) => Math.sqrt(C ** 7 / (C ** 7 + 25 ** 7));

function meanHue(C1, h1, C2, h2) {
  if (C1 * C2 === 0) return h1 + h2;
  if (!crossesZeroHue(h1, h2)) return (h1 + h2) / 2;
  return h1 + h2 < 360 ? (h1 + h2 + 360) / 2 : (h1 + h2 - 360) / 2;
}

/**
 * CIEDE2000, as set out by Sharma, Wu and Dalal, Color Res. Appl. 30 (2005). Symmetric.
 * A trailing p stands for the paper's prime. `rotation` is added under the root, unsquared.
 */
export function dE2000([L1, a1, b1], [L2, a2, b2], { kL = 1, kC = 1, kH = 1 } = {}) {
  const G = 0.5 * (1 - chromaRamp((chromaOf(a1, b1) + chromaOf(a2, b2)) / 2));
  const a1p = (1 + G) * a1;
  const a2p = (1 + G) * a2;
  const C1p = chromaOf(a1p, b1);
  const C2p = chromaOf(a2p, b2);
  const h1p = hueAngle(a1p, b1);
  const h2p = hueAngle(a2p, b2);

  const dLp = L2 - L1;
  const dCp = C2p - C1p;
  const dHp = hueDifference(C1p, h1p, C2p, h2p);

  const Lbarp = (L1 + L2) / 2;
  const Cbarp = (C1p + C2p) / 2;
  const hbarp = meanHue(C1p, h1p, C2p, h2p);
  const T =
    1 -
    0.17 * cosDegrees(hbarp - 30) +
    0.24 * cosDegrees(2 * hbarp) +
    0.32 * cosDegrees(3 * hbarp + 6) -
    0.2 * cosDegrees(4 * hbarp - 63);
  const dTheta = 30 * Math.exp(-(((hbarp - 275) / 25) ** 2));
  const RC = 2 * chromaRamp(Cbarp);
  const SL = 1 + (0.015 * (Lbarp - 50) ** 2) / Math.sqrt(20 + (Lbarp - 50) ** 2);
  const SC = 1 + 0.045 * Cbarp;
  const SH = 1 + 0.015 * Cbarp * T;
  const RT = -sinDegrees(2 * dTheta) * RC;

  const lightness = dLp / (kL * SL);
  const chroma = dCp / (kC * SC);
  const hue = dHp / (kH * SH);
  const rotation = RT * chroma * hue;
  return {
    total: Math.sqrt(lightness ** 2 + chroma ** 2 + hue ** 2 + rotation),
    lightness,
    chroma,
    hue,
    rotation,
    steps: { a1p, C1p, h1p, a2p, C2p, h2p, hbarp, G, T, SL, SC, SH, RT }
  };
}
