import { WAVELENGTHS } from '../../constants/cie.js';
import { assertLab, assertSpectrum } from '../color/checks.js';
import { LIBRARY_CONDITIONS } from '../color/conditions.js';
import { conditionsLabel, conditionsOf } from '../color/value.js';

const BANDS = WAVELENGTHS.length;
export const NO_SPECTRUM = -1;

/**
 * `packed` has `codes` and `names`; `spectra`, in which color n begins at `spectrumStarts[n]`;
 * `spectralIndexes`; and `stated`, the Lab-only colors as `{ conditions, indexes, points }` under
 * the label of their conditions.
 */
function libraryOf(id, packed) {
  const { codes, names, spectra, spectrumStarts, spectralIndexes, stated } = packed;
  const size = names.length;

  function valueAt(index) {
    const start = spectrumStarts[index];
    if (start !== NO_SPECTRUM) {
      return { reflectance: Array.from(spectra.subarray(start, start + BANDS)) };
    }
    for (const { conditions, indexes, points } of stated.values()) {
      const place = indexes.length === size ? index : indexes.indexOf(index);
      if (place >= 0) {
        return { lab: Array.from(points.subarray(3 * place, 3 * place + 3)), conditions };
      }
    }
  }

  function colorAt(index) {
    if (!Number.isInteger(index) || index < 0 || index >= size) {
      throw new RangeError(`Library "${id}" has no color ${index}`);
    }
    return { code: codes[index], name: names[index], ...valueAt(index) };
  }

  const statedConditions = [...stated.values()].map((group) => group.conditions);
  return { id, size, hasSpectra: spectralIndexes.length > 0, statedConditions, colorAt, packed };
}

/**
 * A searchable copy of `colors`. Each has a `code`, a `name`, and either 31 `reflectance`s or a
 * `lab` under its `conditions` (D50/2° if it names none).
 *
 * Gives `{ id, size, hasSpectra, statedConditions, colorAt(index) }`, where `statedConditions`
 * lists those of its Lab-only colors. Keep it between selections: work on its spectra stays with it.
 */
export function libraryFromColors(id, colors) {
  const spectralCount = colors.filter((color) => color.reflectance).length;
  const spectra = new Float64Array(BANDS * spectralCount);
  const spectrumStarts = new Int32Array(colors.length).fill(NO_SPECTRUM);
  const spectralIndexes = new Uint32Array(spectralCount);
  const stated = new Map();
  let spectraSoFar = 0;

  function addSpectrum(index, { reflectance }) {
    assertSpectrum(reflectance);
    spectrumStarts[index] = BANDS * spectraSoFar;
    spectra.set(reflectance, spectrumStarts[index]);
    spectralIndexes[spectraSoFar++] = index;
  }

  function addLab(index, { lab, conditions = LIBRARY_CONDITIONS }) {
    assertLab(lab, 'lab');
    const label = conditionsLabel(conditions);
    if (!stated.has(label)) {
      stated.set(label, { conditions: conditionsOf(conditions), indexes: [], points: [] });
    }
    const { indexes, points } = stated.get(label);
    indexes.push(index);
    points.push(lab[0], lab[1], lab[2]);
  }

  colors.forEach((color, index) => {
    try {
      (color.reflectance ? addSpectrum : addLab)(index, color);
    } catch (error) {
      throw new TypeError(`Color ${index} of library "${id}": ${error.message}`);
    }
  });
  for (const group of stated.values()) {
    group.indexes = new Uint32Array(group.indexes);
    group.points = new Float64Array(group.points);
  }
  const codes = colors.map((color) => color.code);
  const names = colors.map((color) => color.name);
  return libraryOf(id, { codes, names, spectra, spectrumStarts, spectralIndexes, stated });
}

/**
 * The same from columns that were checked before they were stored. `values` is a Float64Array of
 * 31 reflectances for every color, or of a Lab under `conditions` for every color.
 */
export function libraryFromColumns(id, { codes, names, values, conditions }) {
  const size = names.length;
  const indexes = new Uint32Array(size);
  const spectrumStarts = new Int32Array(size);
  for (let index = 0; index < size; index++) {
    indexes[index] = index;
    spectrumStarts[index] = conditions ? NO_SPECTRUM : BANDS * index;
  }
  const contents = conditions
    ? {
        spectra: new Float64Array(0),
        spectralIndexes: new Uint32Array(0),
        stated: new Map([[conditionsLabel(conditions), { conditions, indexes, points: values }]])
      }
    : { spectra: values, spectralIndexes: indexes, stated: new Map() };
  return libraryOf(id, { codes, names, spectrumStarts, ...contents });
}
