import { WAVELENGTHS } from '../../constants/cie.js';
import { MAX_REFLECTANCE } from '../../constants/limits.js';

const CALIBRATION_LIFE_MS = 8 * 60 * 60 * 1000;
const DECIMALS = 6;

/** Milliseconds for which a calibration at an ISO time still holds; 0 if none or in the future. */
export function calibrationTimeLeft(lastCalibratedAt, now) {
  const age = now - Date.parse(lastCalibratedAt);
  return age >= 0 ? Math.max(0, CALIBRATION_LIFE_MS - age) : 0;
}

/** The instrument's `report` ('valid', 'needed' or 'unreported') decides; without one, the clock. */
export function isCalibrated({ report, lastCalibratedAt }, now) {
  if (report !== 'unreported') return report === 'valid';
  return calibrationTimeLeft(lastCalibratedAt, now) > 0;
}

/** 31 reflectances from 0 to 1.2, rid of float32's spurious digits, or null for anything else. */
export function acceptReflectance(values) {
  const inRange = (value) => Number.isFinite(value) && value >= 0 && value <= MAX_REFLECTANCE;
  if (values?.length !== WAVELENGTHS.length || !values.every(inRange)) return null;
  return values.map((value) => Number(value.toFixed(DECIMALS)));
}
