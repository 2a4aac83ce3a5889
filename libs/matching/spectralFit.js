import { WAVELENGTHS } from '../../constants/cie.js';
import { assertLab } from '../color/checks.js';
import { sumBands } from '../color/spectrum.js';

const BANDS = WAVELENGTHS.length;

/** The RMS difference, in reflectance, between `scan` and the spectrum at `values[start]`. */
export function rmsDifference(scan, values, start) {
  let sum = 0;
  for (let band = 0, end = BANDS; band < end; band++) {
    const difference = values[start + band] - scan[band];
    sum += difference * difference;
  }
  return Math.sqrt(sum / BANDS);
}

/** Whether the spectra at `first[firstStart]` and `second[secondStart]` are equal. */
export const sameSpectrum = (first, firstStart, second, secondStart) =>
  WAVELENGTHS.every((_, band) => first[firstStart + band] === second[secondStart + band]);

/** Shapes are in percent, which spreads them over the grid much as Lab values are. */
export const SHAPE_SCALE = 100;

function cosineWeights(order) {
  const wave = WAVELENGTHS.map((_, band) => Math.cos((Math.PI * order * (band + 0.5)) / BANDS));
  const scale = SHAPE_SCALE / (Math.hypot(...wave) * Math.sqrt(BANDS));
  return wave.map((value) => scale * value);
}

const SHAPE_WEIGHTS = { x: cosineWeights(0), y: cosineWeights(1), z: cosineWeights(2) };

/**
 * The mean, tilt and bow of the spectrum at `values[start]`: its first three cosine terms.
 * The cosines are orthogonal, so leaving out the other 28 can only shorten a distance (Bessel's
 * inequality): two shapes are never further apart than SHAPE_SCALE times the spectra's RMS.
 */
export function shapeOf(values, start) {
  const shape = sumBands(values, start, SHAPE_WEIGHTS);
  assertLab(shape, 'shape of a spectrum');
  return shape;
}
