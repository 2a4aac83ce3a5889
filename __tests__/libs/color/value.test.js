import { areComparable, colorValue, labOf, lockedConditions } from '../../../libs/color/index.js';
import { patch, patchLab } from '../../support/patches.js';

const D50_2 = { illuminant: 'D50', observer: 2 };
const D50_10 = { illuminant: 'D50', observer: 10 };
const spectrum = { reflectance: patch('red'), origin: 'measured' };
const labUnder = (conditions) => ({ lab: [50, 1, 2], conditions, origin: 'typed' });

test('a spectrum has a Lab under any conditions, and a Lab only under its own', () => {
  expect(labOf(spectrum, D50_10)).toEqual(
    patchLab('red', 'D50', 10).map((it) => expect.closeTo(it, 6))
  );
  expect(labOf(labUnder(D50_2), D50_2)).toEqual([50, 1, 2]);
  expect(() => labOf(labUnder(D50_2), D50_10)).toThrow('no value under D50/10°');
});

test('two colors can be compared unless they are Labs under different conditions', () => {
  const pairs = [
    [spectrum, labUnder(D50_2)],
    [labUnder(D50_2), spectrum],
    [labUnder(D50_2), labUnder({ ...D50_2 })],
    [labUnder(D50_2), labUnder(D50_10)]
  ];
  expect(pairs.map((pair) => areComparable(...pair))).toEqual([true, true, true, false]);
  expect(lockedConditions(spectrum, labUnder(D50_10))).toEqual(D50_10);
  expect(lockedConditions(spectrum, spectrum)).toBeNull();
});

test('where both are given, the spectrum is the color', () => {
  expect(colorValue({ ...labUnder(D50_2), ...spectrum, name: 'Red' })).toEqual(spectrum);
});
