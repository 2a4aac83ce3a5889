// A file's colors in the app's own terms.
import { TEXT_LIMITS } from '../../constants/limits.js';
import { colorValue } from '../color/index.js';
import { LIBRARY_LIMITS } from '../libraries/libraryFile.js';
import { shorten } from '../text/shorten.js';

// Our own files name these origins, and a trip through a file must not hide them.
const KEPT_ORIGINS = ['demo', 'srgb', 'computed'];

const NAME_LIMITS = {
  folder: TEXT_LIMITS.name,
  batch: TEXT_LIMITS.batchLabel,
  library: LIBRARY_LIMITS.textLength
};

export const tidyName = (name) => name.replace(/[\s\0-\x1f]+/g, ' ').normalize();

/** A name as it will be stored, as a 'folder' color, a 'batch' or a 'library' color. */
export const storedName = (name, kind) => shorten(tidyName(name), NAME_LIMITS[kind]);

export const isShortened = (name, kind) =>
  name.length > NAME_LIMITS[kind] && storedName(name, kind) !== tidyName(name);

/** The color at `index` of a file's contents, as `{ name, code, batchOf, date, color }`. */
export function entryAt({ colors, details }, index) {
  const { name, code, batchOf, ...values } = colors[index];
  const { origin, date } = details[index];
  const color = colorValue({
    ...values,
    origin: KEPT_ORIGINS.includes(origin) ? origin : 'imported'
  });
  return { name, code, batchOf, date, color };
}

/** A short text that is the same for equal values, in whichever of our formats they were kept. */
export function fingerprintOf({ reflectance, lab, conditions }) {
  if (!reflectance) return `${lab} ${conditions.illuminant} ${conditions.observer}`;
  let sum = 0;
  let moment = 0;
  for (let band = 0; band < reflectance.length; band++) {
    const value = Math.round(reflectance[band] * 1e8);
    sum += value;
    moment += value * band * band;
  }
  return `${sum.toString(36)} ${moment.toString(36)}`;
}

/** A function that makes keys unique by counting them, since a file may hold one color twice. */
export function keyCounter() {
  const seen = new Map();
  return (...parts) => {
    const key = parts.join('\t');
    const count = (seen.get(key) ?? 0) + 1;
    seen.set(key, count);
    return `${key}\t${count}`;
  };
}
