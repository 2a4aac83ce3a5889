// Where a formula's dE equals a tolerance, around a standard. The formula itself is solved along
// rays, since the usual ellipse only approximates it, and badly so near grey.
import { cosDegrees, sinDegrees } from '../color/angles.js';
import { deltaE } from '../color/index.js';

const RAYS = 120;
const PRECISION = 1e-11;
const MAX_STEPS = 60;
// CIELAB units: wider than the space of real colors.
const MAX_REACH = 400;

/** The root of `excessAt` between two `[distance, excess]` points, by the Illinois method. */
function solve(excessAt, [older, olderExcess], [newer, newerExcess]) {
  for (let step = 0; step < MAX_STEPS && Math.abs(newerExcess) > PRECISION; step++) {
    const next = newer - (newerExcess * (newer - older)) / (newerExcess - olderExcess);
    const nextExcess = excessAt(next);
    if (nextExcess * newerExcess < 0) [older, olderExcess] = [newer, newerExcess];
    else olderExcess /= 2;
    [newer, newerExcess] = [next, nextExcess];
  }
  return newer;
}

/** How far along a unit direction dE reaches the tolerance; null if no real color is that far. */
function reach(lab, { formula, factors, dE }, direction) {
  const excessAt = (distance) => {
    const sample = lab.map((value, axis) => value + distance * direction[axis]);
    return deltaE(formula, lab, sample, factors) - dE;
  };
  let inside = [0, -dE];
  for (let distance = dE / 2; distance <= MAX_REACH; distance *= 1.5) {
    const probe = [distance, excessAt(distance)];
    if (probe[1] >= 0) return solve(excessAt, inside, probe);
    inside = probe;
  }
  return null;
}

/**
 * The `[Δa, Δb]` points at which a sample as light as the standard has exactly the dE of
 * `tolerance` (`{ formula, factors, dE }`), anticlockwise. Empty if the contour does not close.
 */
export function toleranceContour(standardLab, tolerance) {
  const points = [];
  for (let ray = 0; ray < RAYS; ray++) {
    const a = cosDegrees((360 * ray) / RAYS);
    const b = sinDegrees((360 * ray) / RAYS);
    const distance = reach(standardLab, tolerance, [0, a, b]);
    if (distance === null) return [];
    points.push([distance * a, distance * b]);
  }
  return points;
}

/** The `[low, high]` ΔL that alone uses up the tolerance. An end that nothing reaches is null. */
export const lightnessSpan = (standardLab, tolerance) =>
  [-1, 1].map((sign) => {
    const distance = reach(standardLab, tolerance, [sign, 0, 0]);
    return distance && sign * distance;
  });
