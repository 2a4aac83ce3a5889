import { WAVELENGTHS } from '../../constants/cie.js';
import { MAX_REFLECTANCE } from '../../constants/limits.js';

const CALIBRATION_LIFE_MS = 8 * 60 * 60 * 1000;
const DECIMALS = 6;

/** Milliseconds for which a calibration at an ISO time still holds; 0 if none or in the future. */
export function calibrationTimeLeft(lastCalibratedAt, now) {
  const age = now - Date.parse(lastCalibratedAt);
  return age >= 0 ? Math.max(0, CALIBRATION_LIFE_MS - age) : 0;
}

/**
 * A calibration that the cap has spoiled is void, whatever the instrument says. Otherwise its
 * `report` ('valid', 'needed' or 'unreported') decides, and without one the clock.
 */
export function isCalibrated({ spoiledByCap, report, lastCalibratedAt }, now) {
  if (spoiledByCap) return false;
  if (report !== 'unreported') return report === 'valid';
  return calibrationTimeLeft(lastCalibratedAt, now) > 0;
}

/** Whether these are 31 reflectances from 0 to 1.2. All zeros is what a calibration leaves behind. */
export const isReading = (values) =>
  values?.length === WAVELENGTHS.length &&
  values.every((value) => value >= 0 && value <= MAX_REFLECTANCE) &&
  values.some((value) => value > 0);

/** Two real readings always differ by noise, and two with the cap on never do. */
export const areBitIdentical = (values, others) =>
  values.every((value, band) => value === others?.[band]);

/** Rids a reading of float32's spurious digits. */
export const roundReflectance = (values) => values.map((value) => Number(value.toFixed(DECIMALS)));
