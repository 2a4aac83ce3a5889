import { WAVELENGTHS } from '../../constants/cie.js';

// Far beyond any color, yet small enough that nothing overflows: dE2000 takes a seventh power.
const LAB_LIMIT = 1e6;
const MAX_SQUARE = LAB_LIMIT ** 2;
const FACTOR_LIMIT = 100;

const BANDS = WAVELENGTHS.length;

/** Throws unless `lab` is [L, a, b]. `role` names it in the message. */
export function assertLab(lab, role = 'color') {
  // Spelled out, with no loop or call, since it runs for every color of a library.
  if (lab?.length === 3) {
    const L = lab[0];
    const a = lab[1];
    const b = lab[2];
    const numbers = typeof L === 'number' && typeof a === 'number' && typeof b === 'number';
    if (numbers && L * L <= MAX_SQUARE && a * a <= MAX_SQUARE && b * b <= MAX_SQUARE) return;
  }
  throw new TypeError(`The ${role} must be [L, a, b], three finite numbers within ±${LAB_LIMIT}`);
}

/** Throws unless `values` has a finite number for each band. */
export function assertSpectrum(values) {
  // In an interpreter these built-ins beat a loop threefold. `every` alone would skip holes.
  if (values?.length === BANDS && values.every?.(Number.isFinite) && !values.includes(undefined))
    return;
  throw new TypeError(`A spectrum must be ${BANDS} finite numbers`);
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
