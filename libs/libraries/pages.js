// Libraries are stored and bundled as pages: JSON text of the matcher's runs (libs/matching/library.js)
// with their numbers in base64. A page is checked as it is written, so reading one only copies.
// It is text because expo-sqlite corrupts BLOBs in the browser.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { libraryFromRuns, runsOf } from '../matching/index.js';

// Few enough that the screen answers between pages.
export const COLORS_PER_PAGE = 1000;
const REFLECTANCE_SCALE = 10000;
const LAB_SCALE = 100;

const toText = (numbers) => toBase64(new Uint8Array(numbers.buffer));

function fromText(text, Numbers) {
  const { buffer, byteOffset, length } = fromBase64(text);
  return new Numbers(buffer, byteOffset, length / Numbers.BYTES_PER_ELEMENT);
}

/** Two bytes for each number where that gives every one back to the last bit, else eight. */
function encode(values, scale) {
  const steps = new Int16Array(values.length);
  for (let at = 0; at < values.length; at++) {
    steps[at] = Math.round(values[at] * scale);
    if (steps[at] / scale !== values[at]) return { doubles: toText(new Float64Array(values)) };
  }
  return { scale, steps: toText(steps) };
}

function decode({ doubles, scale, steps }) {
  if (doubles) return fromText(doubles, Float64Array);
  const values = new Float64Array(fromText(steps, Int16Array));
  for (let at = 0, end = values.length; at < end; at++) values[at] /= scale;
  return values;
}

/** One page of `colors`, which are as for runsOf. */
export const packPage = (colors) =>
  JSON.stringify(
    runsOf(colors).map((run) => ({
      ...run,
      values: encode(run.values, run.conditions ? LAB_SCALE : REFLECTANCE_SCALE)
    }))
  );

/** The pages of `colors`, each packed when it is asked for. */
export function* pagesOf(colors) {
  for (let first = 0; first < colors.length; first += COLORS_PER_PAGE) {
    yield packPage(colors.slice(first, first + COLORS_PER_PAGE));
  }
}

export const unpackPage = (page) =>
  JSON.parse(page).map((run) => ({ ...run, values: decode(run.values) }));

/** The matcher's form of a library that is stored as `pages`. */
export const libraryFromPages = (id, pages) => libraryFromRuns(id, pages.flatMap(unpackPage));
