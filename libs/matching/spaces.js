// A space places some of a library's colors in three dimensions. It has `pointsOf(packed)`, giving
// `{ indexes, points }` with three numbers in `points` for each index in the library.
import { xyzToLab } from '../color/cielab.js';
import { sumBands, tristimulusWeights } from '../color/spectrum.js';
import { conditionsLabel } from '../color/value.js';
import { shapeOf } from './spectralFit.js';

function placeAll(indexes, pointAt) {
  const points = new Float64Array(3 * indexes.length);
  for (let place = 0; place < indexes.length; place++) {
    const point = pointAt(indexes[place]);
    points[3 * place] = point[0];
    points[3 * place + 1] = point[1];
    points[3 * place + 2] = point[2];
  }
  return { indexes, points };
}

/** A space that remembers each library's points, so a new selection converts no spectrum twice. */
function createSpace(placeLibrary) {
  const known = new WeakMap();
  return {
    pointsOf(packed) {
      if (!known.has(packed)) known.set(packed, placeLibrary(packed));
      return known.get(packed);
    }
  };
}

const spaceOfSpectra = (pointOf) =>
  createSpace(({ spectralIndexes, spectra, spectrumStarts }) =>
    placeAll(spectralIndexes, (index) => pointOf(spectra, spectrumStarts[index]))
  );

const NO_POINTS = { indexes: new Uint32Array(0), points: new Float64Array(0) };
const statedLabs = new Map();

/** Colors with no spectrum whose Lab is stated under `conditions`, at that Lab. */
export function statedLab(conditions) {
  const label = conditionsLabel(conditions);
  if (!statedLabs.has(label)) {
    statedLabs.set(label, { pointsOf: ({ stated }) => stated.get(label) ?? NO_POINTS });
  }
  return statedLabs.get(label);
}

/** Colors with a spectrum, by its broad shape. */
export const SPECTRAL_SHAPE = spaceOfSpectra(shapeOf);

const computedLabs = new Map();

/**
 * Colors with a spectrum, at their Lab under `conditions`. `labOf(values, start)` takes the very
 * steps of `spectrumToLab`, so the two agree to the last bit.
 */
export function computedLab(conditions) {
  const weights = tristimulusWeights(conditions);
  if (!computedLabs.has(weights)) {
    const labOf = (values, start) => xyzToLab(sumBands(values, start, weights), weights.white);
    computedLabs.set(weights, { ...spaceOfSpectra(labOf), labOf });
  }
  return computedLabs.get(weights);
}
