import {
  deltaE,
  ILLUMINANTS,
  LIBRARY_CONDITIONS,
  OBSERVERS,
  spectrumToLab
} from '../../../libs/color/index.js';
import { createMatcher, libraryFromColors } from '../../../libs/matching/index.js';

export const ALL_CONDITIONS = ILLUMINANTS.flatMap((illuminant) =>
  OBSERVERS.map((observer) => ({ illuminant, observer }))
);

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

/** The rows that matching must give: every color scored, then a stable sort. */
export function fullScan(sets, scan, { formula, sort, ...conditions }) {
  const target = spectrumToLab(scan, conditions);
  const statedTarget = spectrumToLab(scan, LIBRARY_CONDITIONS);
  const rows = sets.flatMap(({ id, colors }) =>
    colors.map(({ code, name, lab, reflectance }, index) => ({
      libraryId: id,
      index,
      code,
      name,
      dE: reflectance
        ? deltaE(formula, target, spectrumToLab(reflectance, conditions))
        : deltaE(formula, statedTarget, lab),
      rms: reflectance ? rmsOf(scan, reflectance) : null
    }))
  );
  const key = sort === 'spectral' ? 'rms' : 'dE';
  return rows
    .filter((row) => row[key] !== null)
    .sort((first, second) => first[key] - second[key])
    .slice(0, 10);
}
