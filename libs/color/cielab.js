// CIE 15: below (6/29)³ the cube root gives way to a straight line.
const KNEE = 6 / 29;
const compress = (t) => (t > KNEE ** 3 ? Math.cbrt(t) : t / (3 * KNEE ** 2) + 4 / 29);
const expand = (f) => (f > KNEE ? f ** 3 : 3 * KNEE ** 2 * (f - 4 / 29));

/** [X, Y, Z] to [L, a, b], against a white [Xn, Yn, Zn] on the same scale. */
export function xyzToLab([X, Y, Z], [Xn, Yn, Zn]) {
  const fy = compress(Y / Yn);
  return [116 * fy - 16, 500 * (compress(X / Xn) - fy), 200 * (fy - compress(Z / Zn))];
}

/** [L, a, b] to [X, Y, Z], on the scale of the white. */
export function labToXyz([L, a, b], [Xn, Yn, Zn]) {
  const fy = (L + 16) / 116;
  return [Xn * expand(fy + a / 500), Yn * expand(fy), Zn * expand(fy - b / 200)];
}
