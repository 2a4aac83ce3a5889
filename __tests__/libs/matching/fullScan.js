import {
  deltaE,
  FORMULAS,
  ILLUMINANTS,
  LIBRARY_CONDITIONS,
  OBSERVERS,
  sameConditions,
  spectrumToLab
} from '../../../libs/color/index.js';
import { createMatcher, libraryFromColors } from '../../../libs/matching/index.js';

export const ALL_CONDITIONS = ILLUMINANTS.flatMap((illuminant) =>
  OBSERVERS.map((observer) => ({ illuminant, observer }))
);

export const KINDS = [
  ...FORMULAS.map((formula) => ({ formula, sort: 'dE' })),
  { formula: 'CMC21', sort: 'spectral' }
];

export const flat = (value) => new Array(31).fill(value);
export const labOnly = (lab, index) => ({
  code: `L${index}`,
  name: `Lab ${index}`,
  lab,
  reflectance: null
});

/** A matcher over `sets`, each `{ id, colors }`. */
export const matcherOver = (sets) =>
  createMatcher(sets.map(({ id, colors }) => libraryFromColors(id, colors)));

const rmsOf = (scan, reflectance) =>
  Math.sqrt(scan.reduce((sum, value, band) => sum + (reflectance[band] - value) ** 2, 0) / 31);

/** Every color that can be compared with `target`, scored and put in a stable order. */
function rankAll(sets, target, { formula, sort, skip, spectraOnly, ...chosen }) {
  const labUnder = (conditions, color) =>
    color.reflectance ? spectrumToLab(color.reflectance, conditions) : color.lab;
  const rows = sets.flatMap(({ id, colors }) =>
    colors.flatMap((color, index) => {
      const own = color.reflectance ? null : (color.conditions ?? LIBRARY_CONDITIONS);
      if (own && spectraOnly) return [];
      if (own && target.lab && !sameConditions(own, target.conditions)) return [];
      const conditions = own ?? target.conditions ?? chosen;
      const { code, name, reflectance } = color;
      const dE = deltaE(formula, labUnder(conditions, target), labUnder(conditions, color));
      const rms = reflectance && target.reflectance ? rmsOf(target.reflectance, reflectance) : null;
      return { libraryId: id, index, code, name, dE, rms };
    })
  );
  const key = sort === 'spectral' ? 'rms' : 'dE';
  return rows
    .filter((row) => row[key] !== null && !skip?.(row))
    .sort((first, second) => first[key] - second[key]);
}

/** The rows that `find` must give. */
export const fullScan = (sets, target, options) => rankAll(sets, target, options).slice(0, 10);

/** The rows that `findBestOfEach` must give. */
export function fullScanOfEach(sets, target, options) {
  const seen = new Set();
  return rankAll(sets, target, options).filter(
    ({ libraryId }) => !seen.has(libraryId) && seen.add(libraryId)
  );
}
