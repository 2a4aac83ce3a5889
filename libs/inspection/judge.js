import { deltaE, labDifferences, labOf } from '../color/index.js';

const FLOATING_POINT_SLACK = 1e-9;

/** The signed CIELAB differences that a tolerance can limit. */
export const DIFFERENCES = ['dL', 'da', 'db', 'dC', 'dH'];

const isWithin = (value, [low, high]) =>
  value >= (low ?? -Infinity) - FLOATING_POINT_SLACK &&
  value <= (high ?? Infinity) + FLOATING_POINT_SLACK;

/** What judge gives, with the `differences` behind it. */
export function judgeInFull({ color, conditions, tolerance }, sampleColor) {
  const labs = [labOf(color, conditions), labOf(sampleColor, conditions)];
  const dE = deltaE(tolerance.formula, ...labs, tolerance.factors);
  const differences = labDifferences(...labs);
  const figures = { dE, ...differences };
  const limits = { ...tolerance.limits, dE: [0, tolerance.dE] };
  const failed = ['dE', ...DIFFERENCES].filter(
    (name) => limits[name] && !isWithin(figures[name], limits[name])
  );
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
