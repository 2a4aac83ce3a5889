export const RADIANS_PER_DEGREE = Math.PI / 180;

export const sinDegrees = (angle) => Math.sin(angle * RADIANS_PER_DEGREE);
export const cosDegrees = (angle) => Math.cos(angle * RADIANS_PER_DEGREE);

/** The hue of (a, b) in degrees, from 0 up to 360. A neutral's hue is 0. */
export function hueAngle(a, b) {
  // Without this, a = -0 would give 180°.
  if (a === 0 && b === 0) return 0;
  const degrees = Math.atan2(b, a) / RADIANS_PER_DEGREE;
  if (degrees > 0) return degrees;
  // 0° itself, or a hair below it, would come out as 360°.
  return degrees + 360 < 360 ? degrees + 360 : 0;
}

// Rounding can put exactly opposite hues a hair past 180°, where the sign of Δh would flip.
const HALF_TURN = 180 + 1e-10;

/** Whether the short way between two hues (degrees) crosses 0°. Opposite hues do not. */
export const crossesZeroHue = (h1, h2) => Math.abs(h2 - h1) > HALF_TURN;

/** h2 − h1 in degrees, wrapped to ±180. */
export function hueAngleDifference(h1, h2) {
  if (!crossesZeroHue(h1, h2)) return h2 - h1;
  return h2 > h1 ? h2 - h1 - 360 : h2 - h1 + 360;
}
