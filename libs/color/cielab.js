import { assertLab } from './checks.js';

// CIE 15: below (6/29)³ the cube root gives way to a straight line.
const KNEE = 6 / 29;
const KNEE_CUBED = KNEE ** 3;
const compress = (t) => (t > KNEE_CUBED ? Math.cbrt(t) : t / (3 * KNEE ** 2) + 4 / 29);
const expand = (f) => (f > KNEE ? f ** 3 : 3 * KNEE ** 2 * (f - 4 / 29));

// Rounding leaves a flat spectrum with a and b near 1e-13, which would give a gray a random hue.
const withoutNoise = (value) => (value < 1e-11 && value > -1e-11 ? 0 : value);

/** [X, Y, Z] to [L, a, b], against a white [Xn, Yn, Zn] on the same scale. */
export function xyzToLab(xyz, white) {
  const fx = compress(xyz[0] / white[0]);
  const fy = compress(xyz[1] / white[1]);
  const fz = compress(xyz[2] / white[2]);
  const lab = [116 * fy - 16, withoutNoise(500 * (fx - fy)), withoutNoise(200 * (fy - fz))];
  assertLab(lab, 'converted color');
  return lab;
}

/** [L, a, b] to [X, Y, Z], on the scale of the white. */
export function labToXyz(lab, [Xn, Yn, Zn]) {
  assertLab(lab);
  const [L, a, b] = lab;
  const fy = (L + 16) / 116;
  return [Xn * expand(fy + a / 500), Yn * expand(fy), Zn * expand(fy - b / 200)];
}
