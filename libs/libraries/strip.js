import tinycolor from 'tinycolor2';
import { LIBRARY_CONDITIONS, swatchOf } from '../color/index.js';

const SWATCHES = 12;

/** Up to twelve colors from all through a library, in order of hue: HEX values between spaces. */
export function stripOf(colors) {
  const count = Math.min(SWATCHES, colors.length);
  const hueOf = (hex) => tinycolor(hex).toHsl().h;
  return Array.from({ length: count }, (_, place) => {
    const color = colors[Math.floor(((place + 0.5) * colors.length) / count)];
    return swatchOf({ conditions: LIBRARY_CONDITIONS, ...color }).hex;
  })
    .sort((first, second) => hueOf(first) - hueOf(second))
    .join(' ');
}
