import { ILLUMINANT_TABLES, OBSERVER_TABLES, WAVELENGTHS } from '../../constants/cie.js';
import { xyzToLab } from './cielab.js';
import { ILLUMINANTS, OBSERVERS } from './conditions.js';

const BANDS = WAVELENGTHS.length;

function sumBands(reflectance, { x, y, z }) {
  let X = 0;
  let Y = 0;
  let Z = 0;
  for (let band = 0; band < BANDS; band++) {
    X += reflectance[band] * x[band];
    Y += reflectance[band] * y[band];
    Z += reflectance[band] * z[band];
  }
  return [X, Y, Z];
}

function buildWeights(illuminant, observer) {
  const power = ILLUMINANT_TABLES[illuminant];
  const { x, y, z } = OBSERVER_TABLES[observer];
  const k = 100 / y.reduce((sum, value, band) => sum + value * power[band], 0);
  const weigh = (matching) => matching.map((value, band) => k * power[band] * value);
  const weights = { x: weigh(x), y: weigh(y), z: weigh(z) };
  return { ...weights, white: sumBands(new Array(BANDS).fill(1), weights) };
}

const WEIGHTS = new Map(
  ILLUMINANTS.map((illuminant) => [
    illuminant,
    new Map(OBSERVERS.map((observer) => [observer, buildWeights(illuminant, observer)]))
  ])
);

/** Per-band weights `{ x, y, z }` and their sum `white`, scaled so that white has Y = 100. */
export function tristimulusWeights({ illuminant, observer }) {
  const weights = WEIGHTS.get(illuminant)?.get(observer);
  if (!weights) throw new RangeError(`Unknown conditions: ${illuminant}/${observer}`);
  return weights;
}

/** 31 reflectances (0–1, 400–700 nm) to [X, Y, Z]. */
export function spectrumToXyz(reflectance, conditions) {
  if (reflectance?.length !== BANDS || ![...reflectance].every(Number.isFinite)) {
    throw new TypeError(`A spectrum must be ${BANDS} finite numbers`);
  }
  return sumBands(reflectance, tristimulusWeights(conditions));
}

/** 31 reflectances (0–1, 400–700 nm) to [L, a, b] under `{ illuminant, observer }`. */
export const spectrumToLab = (reflectance, conditions) =>
  xyzToLab(spectrumToXyz(reflectance, conditions), tristimulusWeights(conditions).white);
