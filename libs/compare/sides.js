import { labToSwatch, spectrumToLab, spectrumToSwatch } from '../color/index.js';

// A side of a comparison is `{ reflectance }`, or `{ lab, conditions }` where it has no spectrum.

/** The conditions that a side without a spectrum holds the comparison to, else null. */
export const lockedConditions = (...sides) =>
  sides.find((side) => side && !side.reflectance)?.conditions ?? null;

/** A side's [L, a, b]. `conditions` must be those of lockedConditions, where it gives any. */
export const labOf = (side, conditions) =>
  side.reflectance ? spectrumToLab(side.reflectance, conditions) : side.lab;

/** A side's `{ hex, clipped }`. */
export const swatchOf = (side) =>
  side.reflectance ? spectrumToSwatch(side.reflectance) : labToSwatch(side.lab, side.conditions);
