import { WAVELENGTHS } from '../../constants/cie.js';

// Far beyond any color, yet small enough that nothing overflows: dE2000 takes a seventh power.
const LAB_LIMIT = 1e6;
// Every spectrum within this has its Lab within LAB_LIMIT.
const REFLECTANCE_LIMIT = 100;
const FACTOR_LIMIT = 100;

const BANDS = WAVELENGTHS.length;

function holdsNumbers(values, count, limit) {
  if (values?.length !== count) return false;
  const lowest = -limit;
  for (let index = 0; index < count; index++) {
    const value = values[index];
    if (!(typeof value === 'number' && value >= lowest && value <= limit)) return false;
  }
  return true;
}

/** Throws unless `lab` is [L, a, b]. `role` names it in the message. */
export function assertLab(lab, role = 'color') {
  if (holdsNumbers(lab, 3, LAB_LIMIT)) return;
  throw new TypeError(`The ${role} must be [L, a, b], three finite numbers within ±${LAB_LIMIT}`);
}

/** Throws unless `reflectance` has a number for each band. */
export function assertSpectrum(reflectance) {
  if (holdsNumbers(reflectance, BANDS, REFLECTANCE_LIMIT)) return;
  throw new TypeError(`A spectrum must be ${BANDS} finite numbers within ±${REFLECTANCE_LIMIT}`);
}

/** Throws unless `factors` holds only usable values under `names`: none may be ignored unseen. */
export function assertFactors(factors, names, formula) {
  if (typeof factors !== 'object' || factors === null) {
    throw new TypeError(`The factors of ${formula} must be an object`);
  }
  for (const [name, value] of Object.entries(factors)) {
    if (!names.includes(name)) throw new RangeError(`${formula} has no factor "${name}"`);
    if (!(typeof value === 'number' && value >= 1 / FACTOR_LIMIT && value <= FACTOR_LIMIT)) {
      throw new RangeError(`${name} must be a number from ${1 / FACTOR_LIMIT} to ${FACTOR_LIMIT}`);
    }
  }
}
