import { LAB_AXES, median, summarize, valuesOf } from './statistics.js';

export const FEWEST_FOR_DRIFT = 5;
const RECENT_BATCHES = 20;
const LATEST_BATCHES = 3;
// CIELAB units. A smaller change is within an instrument's repeatability.
const SMALLEST_DRIFT = 0.1;
const QUARTILE_SAMPLE = 200;

// Near Student's t for 0.3% two-sided, so that scatter on three axes raises a false alarm in
// about one series of a hundred.
const criticalT = (freedom) => 3 + 12 / freedom;

const ascending = (values) => Float64Array.from(values).sort();

/** The values inside Tukey's outer fences, so that one wrong sample cannot hide a drift. */
function withoutStrays(values) {
  const count = Math.min(values.length, QUARTILE_SAMPLE);
  const sample = ascending(
    Array.from({ length: count }, (_, pick) => values[Math.floor((pick * values.length) / count)])
  );
  const [lower, upper] = [sample[count >> 2], sample[count - 1 - (count >> 2)]];
  const margin = Math.max(3 * (upper - lower), SMALLEST_DRIFT);
  return values.filter((value) => value >= lower - margin && value <= upper + margin);
}

/** How far the least-squares line moves from the first value to the last; 0 if it may be noise. */
function steadyChange(values) {
  const count = values.length;
  if (count < FEWEST_FOR_DRIFT) return 0;
  const { mean, deviation } = summarize(values);
  let products = 0;
  for (let position = 0; position < count; position++) {
    products += (position - (count - 1) / 2) * (values[position] - mean);
  }
  const positionSquares = (count * (count * count - 1)) / 12;
  const slope = products / positionSquares;
  const residualSquares = Math.max(0, deviation ** 2 * (count - 1) - slope * products);
  const slopeError = Math.sqrt(residualSquares / (count - 2) / positionSquares);
  const change = slope * (count - 1);
  const isClear = Math.abs(slope) > criticalT(count - 2) * slopeError;
  return isClear && Math.abs(change) >= SMALLEST_DRIFT ? change : 0;
}

const moveOf = (batches, figureOf) => ({
  count: batches.length,
  change: Object.fromEntries(LAB_AXES.map((axis) => [axis, figureOf(valuesOf(batches, axis))]))
});

/**
 * The steady movements in a series: over its recent batches if it is long, and over all of them.
 * Each is `{ count, change: { dL, da, db } }`, with 0 for an axis that holds still.
 */
export function findDrifts(batches) {
  const isLong = batches.length > 2 * RECENT_BATCHES;
  return (isLong ? [batches.slice(-RECENT_BATCHES), batches] : [batches])
    .map((span) => moveOf(span, (values) => steadyChange(withoutStrays(values))))
    .filter(({ change }) => Object.values(change).some(Boolean));
}

/** The `{ count, change }` that would bring the median of the latest batches to the standard. */
export const findCorrection = (batches) =>
  moveOf(batches.slice(-LATEST_BATCHES), (values) => -median(values));
