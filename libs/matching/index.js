import { deltaE, LIBRARY_CONDITIONS, spectrumToLab } from '../color/index.js';

const ROWS = 10;

/** A searchable library from `{ code, name, lab, reflectance }` colors. */
export function libraryFromColors(id, colors) {
  return {
    id,
    size: colors.length,
    hasSpectra: colors.some((color) => color.reflectance),
    colorAt(index) {
      const { code, name, lab, reflectance } = colors[index];
      return { code, name, lab: [...lab], reflectance: reflectance ? [...reflectance] : null };
    }
  };
}

const rmsDifference = (first, second) =>
  Math.sqrt(
    first.reduce((sum, value, band) => sum + (second[band] - value) ** 2, 0) / first.length
  );

/** `find` gives up to ten rows, best first: `{ libraryId, index, code, name, dE, rms }`. */
export function createMatcher(libraries) {
  function find(scan, { illuminant, observer, formula, sort = 'dE' }) {
    const conditions = { illuminant, observer };
    const scanLab = spectrumToLab(scan, conditions);
    const scanLibraryLab = spectrumToLab(scan, LIBRARY_CONDITIONS);
    const rows = [];
    for (const library of libraries) {
      for (let index = 0; index < library.size; index++) {
        const { code, name, lab, reflectance } = library.colorAt(index);
        if (sort === 'spectral' && !reflectance) continue;
        const dE = reflectance
          ? deltaE(formula, scanLab, spectrumToLab(reflectance, conditions))
          : deltaE(formula, scanLibraryLab, lab);
        const rms = reflectance ? rmsDifference(scan, reflectance) : null;
        rows.push({ libraryId: library.id, index, code, name, dE, rms });
      }
    }
    const key = sort === 'spectral' ? 'rms' : 'dE';
    return rows.sort((first, second) => first[key] - second[key]).slice(0, ROWS);
  }
  return { find };
}
