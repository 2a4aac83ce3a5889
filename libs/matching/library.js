import { WAVELENGTHS } from '../../constants/cie.js';
import { assertLab, assertSpectrum } from '../color/checks.js';
import { LIBRARY_CONDITIONS, sameConditions } from '../color/conditions.js';
import { conditionsLabel, conditionsOf } from '../color/value.js';

const BANDS = WAVELENGTHS.length;
export const NO_SPECTRUM = -1;

const areAlike = (first, second) =>
  first && second ? sameConditions(first, second) : first === second;

/**
 * Checks `colors` and groups them into runs of neighbors of one kind. A color has a `code`, a
 * `name`, and either 31 `reflectance`s or a `lab` under its `conditions` (D50/2° if it names none).
 * A run is `{ codes, names, conditions, values }`: `values` has each color's Lab under
 * `conditions`, or each color's spectrum where `conditions` is null.
 */
export function runsOf(colors) {
  const runs = [];
  colors.forEach(({ code, name, reflectance, lab, conditions = LIBRARY_CONDITIONS }, index) => {
    try {
      if (reflectance) assertSpectrum(reflectance);
      else assertLab(lab, 'lab');
    } catch (error) {
      throw new TypeError(`Color ${index + 1}: ${error.message}`);
    }
    const stated = reflectance ? null : conditions;
    if (runs.length === 0 || !areAlike(runs.at(-1).conditions, stated)) {
      runs.push({ codes: [], names: [], conditions: stated && conditionsOf(stated), values: [] });
    }
    const run = runs.at(-1);
    run.codes.push(code);
    run.names.push(name);
    // A spread would copy the values first.
    Array.prototype.push.apply(run.values, reflectance ?? lab);
  });
  return runs;
}

/** Joins runs of one kind, each with its `first` index, as `{ indexes, values }`. */
function join(runs, stride) {
  const count = runs.reduce((sum, run) => sum + run.names.length, 0);
  const indexes = new Uint32Array(count);
  const values = new Float64Array(stride * count);
  let place = 0;
  for (const { first, names, values: own } of runs) {
    values.set(own, stride * place);
    for (let index = first, end = first + names.length; index < end; index++) {
      indexes[place++] = index;
    }
  }
  return { indexes, values };
}

/**
 * Flat arrays, which are small and quick to walk: `codes` and `names`; `spectra`, in which color n
 * begins at `spectrumStarts[n]`; `spectralIndexes`; and `stated`, the Lab-only colors as
 * `{ conditions, indexes, points }` under the label of their conditions.
 */
function pack(runs) {
  const spectral = [];
  const labOnly = new Map();
  let size = 0;
  for (const run of runs) {
    const label = run.conditions && conditionsLabel(run.conditions);
    if (label && !labOnly.has(label)) labOnly.set(label, []);
    (label ? labOnly.get(label) : spectral).push({ ...run, first: size });
    size += run.names.length;
  }
  const stated = new Map();
  for (const [label, group] of labOnly) {
    const { indexes, values } = join(group, 3);
    stated.set(label, { conditions: group[0].conditions, indexes, points: values });
  }
  const { indexes: spectralIndexes, values: spectra } = join(spectral, BANDS);
  const spectrumStarts = new Int32Array(size).fill(NO_SPECTRUM);
  for (let place = 0; place < spectralIndexes.length; place++) {
    spectrumStarts[spectralIndexes[place]] = BANDS * place;
  }
  const [codes, names] = [new Array(size), new Array(size)];
  let index = 0;
  for (const run of runs) {
    for (let place = 0; place < run.names.length; place++, index++) {
      codes[index] = run.codes[place];
      names[index] = run.names[place];
    }
  }
  return { codes, names, spectra, spectrumStarts, spectralIndexes, stated };
}

/**
 * A searchable copy of runs from `runsOf`, which is trusted to have checked them.
 *
 * Gives `{ id, size, codes, names, hasSpectra, statedConditions, colorAt(index) }`, where
 * `statedConditions` lists those of its Lab-only colors; `packed` is for the matcher alone. Keep
 * the library between selections: work done on its spectra stays with it.
 */
export function libraryFromRuns(id, runs) {
  const { codes, names, ...packed } = pack(runs);
  const { spectra, spectrumStarts, spectralIndexes, stated } = packed;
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

  const hasSpectra = spectralIndexes.length > 0;
  const statedConditions = [...stated.values()].map((group) => group.conditions);
  return { id, size, codes, names, hasSpectra, statedConditions, colorAt, packed };
}

export const libraryFromColors = (id, colors) => libraryFromRuns(id, runsOf(colors));
