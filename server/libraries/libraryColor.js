import { LIBRARY_CONDITIONS, spectrumToLab } from '../../libs/color/index.js';

export const roundTo = (value, decimals) => Number(value.toFixed(decimals));

/** A library's color whose Lab (D50/2°) comes from the very spectrum that is stored. */
export function colorFromSpectrum({ code, name, reflectance }) {
  const lab = spectrumToLab(reflectance, LIBRARY_CONDITIONS).map((value) => roundTo(value, 4));
  return { code, name, lab, reflectance };
}
