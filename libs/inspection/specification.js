import { conditionsOf, lockedConditions } from '../color/index.js';

const DEFAULT_TOLERANCE = 1;

/**
 * A saved color's `{ conditions, tolerance }`. One that has never been a standard has none of its
 * own, and starts from the preferences.
 */
export const specificationOf = ({ color, specification }, preferences) =>
  specification ?? {
    conditions: conditionsOf(lockedConditions(color) ?? preferences),
    tolerance: { formula: preferences.formula, factors: {}, dE: DEFAULT_TOLERANCE, limits: {} }
  };
