import tinycolor from 'tinycolor2';
import { LIBRARY_CONDITIONS, swatchOf } from '../color/index.js';

const SWATCHES = 12;

/** Up to twelve of `colors`, evenly spaced. */
export function sampleOf(colors) {
  const count = Math.min(SWATCHES, colors.length);
  const at = (place) => Math.floor(((place + 0.5) * colors.length) / count);
  return Array.from({ length: count }, (_, place) => colors[at(place)]);
}

/**
 * What a library's card shows without loading it: `strip`, the HEX values of a sample in order of
 * hue with spaces between them, and `codesOnly`, whether codes stand in for its names.
 */
export function previewOf(colors) {
  const hueOf = (hex) => tinycolor(hex).toHsl().h;
  const strip = sampleOf(colors)
    .map((color) => swatchOf({ conditions: LIBRARY_CONDITIONS, ...color }).hex)
    .sort((first, second) => hueOf(first) - hueOf(second))
    .join(' ');
  return { strip, codesOnly: colors.every(({ code, name }) => code === name) };
}
