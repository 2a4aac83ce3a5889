import { describeLibrary, parseLibraryFile } from '../../libs/libraries/libraryFile.js';

const FIELDS = {
  id: 'greys',
  brand: 'Greys',
  name: 'Greys',
  version: '1.2.0',
  premium: false,
  kind: 'reference',
  origin: 'measured'
};
const GREY = { code: '', name: 'Grey', lab: [42, 0, 0], reflectance: Array(31).fill(0.125) };
const LAB_ONLY = { ...GREY, reflectance: null };
const file = (fields) => JSON.stringify({ ...FIELDS, colors: [GREY], ...fields });
const withSecond = (color) => file({ colors: [GREY, { ...GREY, ...color }] });

test.each([
  [GREY, true],
  [{ ...GREY, lab: [151.3, 0, 0], reflectance: Array(31).fill(3) }, true],
  [LAB_ONLY, false]
])('reads and describes library %#', (color, hasSpectra) => {
  const library = parseLibraryFile(file({ colors: [color, color] }));
  expect(library).toEqual({ ...FIELDS, colors: [color, color] });
  expect(describeLibrary(library)).toEqual({ ...FIELDS, colorCount: 2, hasSpectra });
});

test.each([
  ['cut off', file().slice(0, -9)],
  ['larger than 32 MB', ' '.repeat(32 * 1024 * 1024 + 1)],
  ['id must be', 'null'],
  ['id must be', file({ id: '../greys' })],
  ['brand must be', file({ brand: ' ' })],
  ['version must be', file({ version: '1.0-beta' })],
  ['premium must be', file({ premium: 'no' })],
  ['kind must be', file({ kind: 'ink' })],
  ['origin must be', file({ origin: undefined })],
  ['1 to 100000 colors', file({ colors: [] })],
  ['1 to 100000 colors', file({ colors: Array(100001).fill(LAB_ONLY) })],
  ['Color 1 of the library needs a name', file({ colors: [null] })],
  ['Color 2 of the library needs a name', withSecond({ code: 7 })],
  ['needs an L', withSecond({ lab: [42, 0] })],
  ['needs an L', withSecond({ lab: [42, '0', 0] })],
  ['needs an L', file({ colors: [{ ...LAB_ONLY, lab: [-1, 0, 0] }] })],
  ['needs 31 reflectances', withSecond({ reflectance: null })],
  ['needs 31 reflectances', withSecond({ reflectance: Array(30).fill(0.5) })],
  ['needs 31 reflectances', withSecond({ reflectance: [...Array(30).fill(0.5), null] })],
  ['needs 31 reflectances', withSecond({ reflectance: Array(31).fill(3.01) })],
  ['must have a null reflectance', file({ colors: [LAB_ONLY, GREY] })]
])('names the fault: %s (%#)', (message, text) => {
  expect(() => parseLibraryFile(text)).toThrow(message);
});
