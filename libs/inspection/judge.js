import { deltaE, labDifferences, labOf } from '../color/index.js';

const FLOATING_POINT_SLACK = 1e-9;

/** The signed CIELAB differences that a tolerance can limit. */
export const DIFFERENCES = ['dL', 'da', 'db', 'dC', 'dH'];

/** Every figure that a tolerance can limit. */
export const MEASURES = ['dE', ...DIFFERENCES];

/** The `[low, high]` that a tolerance allows for one of MEASURES. An open end is null. */
export const limitsOf = (tolerance, measure) =>
  measure === 'dE' ? [null, tolerance.dE] : (tolerance.limits?.[measure] ?? [null, null]);

export const isWithin = (value, [low, high], slack = FLOATING_POINT_SLACK) =>
  value >= (low ?? -Infinity) - slack && value <= (high ?? Infinity) + slack;

/** What judge gives, with the `differences` behind it. */
export function judgeInFull({ color, conditions, tolerance }, sampleColor) {
  // A missing dE would be an open end, and pass everything.
  if (!Number.isFinite(tolerance.dE)) throw new TypeError('A tolerance needs a number as its dE');
  const labs = [labOf(color, conditions), labOf(sampleColor, conditions)];
  const dE = deltaE(tolerance.formula, ...labs, tolerance.factors);
  const differences = labDifferences(...labs);
  const figures = { dE, ...differences };
  const failed = MEASURES.filter((name) => !isWithin(figures[name], limitsOf(tolerance, name)));
  return { dE, pass: failed.length === 0, failed, differences };
}

/**
 * Judges a sample's color against `{ color, conditions, tolerance }`, where tolerance is
 * `{ formula, factors, dE, limits: { dL: [low, high], da, db, dC, dH } }` and a null end is open.
 * Gives `{ dE, pass, failed }`; `failed` names the broken limits, 'dE' first.
 */
export function judge(standard, sampleColor) {
  const { dE, pass, failed } = judgeInFull(standard, sampleColor);
  return { dE, pass, failed };
}
