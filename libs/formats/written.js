// What the writers share.
import { hasSpectrum, spectrumToLab } from '../color/index.js';

export const CREATOR = 'Colour Measurement Companion';

/** `{ lab, conditions }`: a spectrum's under `conditions`, to 4 decimals, or a Lab's own. */
export function writtenLab(color, conditions) {
  if (!hasSpectrum(color)) return color;
  const lab = spectrumToLab(color.reflectance, conditions);
  return { lab: lab.map((value) => Math.round(value * 1e4) / 1e4 || 0), conditions };
}
