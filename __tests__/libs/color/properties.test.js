import * as fc from 'fast-check';
import {
  deltaE,
  deltaETerms,
  FORMULAS,
  labDifferences,
  labToLch,
  labToSwatch,
  LIBRARY_CONDITIONS
} from '../../../libs/color/index.js';

const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const hundredths = (min, max) => fc.integer({ min: 100 * min, max: 100 * max }).map((n) => n / 100);
// Random doubles are mostly tiny or huge, so everyday colors and whole numbers are drawn apart.
const lab = fc.oneof(
  fc.tuple(hundredths(0, 100), hundredths(-128, 128), hundredths(-128, 128)),
  fc.tuple(fc.nat(100), fc.integer({ min: -2, max: 2 }), fc.integer({ min: -2, max: 2 })),
  fc.tuple(within(1e6), within(1e6), within(1e6))
);
const forAllPairs = (check) =>
  fc.assert(fc.property(lab, lab, check), { seed: 1976, numRuns: 1000 });
const expectAlike = (actual, expected) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(1e-8 * Math.max(1, expected));

describe.each(FORMULAS)('%s', (formula) => {
  test('is finite, never negative, and zero for equal colors', () => {
    forAllPairs((reference, sample) => {
      const terms = deltaETerms(formula, reference, sample);
      expect(Object.values(terms).every(Number.isFinite)).toBe(true);
      expect(terms.total).toBeGreaterThanOrEqual(0);
      expect(deltaE(formula, sample, [...sample])).toBe(0);
    });
  });

  test('has terms that recombine to the total', () => {
    forAllPairs((reference, sample) => {
      const {
        total,
        lightness,
        chroma,
        hue,
        rotation = 0
      } = deltaETerms(formula, reference, sample);
      expectAlike(Math.sqrt(lightness ** 2 + chroma ** 2 + hue ** 2 + rotation), total);
    });
  });

  test('signs its terms as sample minus reference', () => {
    const { lightness, chroma, hue } = deltaETerms(formula, [50, 20, 0], [55, 10, 5]);
    expect([lightness, chroma, hue].map(Math.sign)).toEqual([1, -1, 1]);
  });
});

test.each(['dE76', 'dE2000'])('%s is symmetric', (formula) => {
  forAllPairs((first, second) =>
    expectAlike(deltaE(formula, first, second), deltaE(formula, second, first))
  );
});

test.each(['dE94', 'CMC21'])('%s is more lenient around the more saturated color', (formula) => {
  const [vivid, dull] = [
    [50, 60, 0],
    [50, 20, 0]
  ];
  expect(deltaE(formula, vivid, dull)).toBeLessThan(deltaE(formula, dull, vivid));
});

describe('bad input', () => {
  const GRAY = [50, 0, 0];
  const inEachPlace = (value) => [0, 1, 2].map((place) => [...GRAY].fill(value, place, place + 1));
  const NOT_LAB = [
    ...[NaN, Infinity, '50', null, 1e6 + 1, -1e6 - 1, 1e200].flatMap(inEachPlace),
    ...[undefined, null, 'Lab', [50, 0], [50, 0, 0, 1], new Array(3), { L: 50, a: 0, b: 0 }]
  ];

  test.each(FORMULAS)('%s names the color that is not a Lab', (formula) => {
    for (const bad of NOT_LAB) {
      expect(() => deltaE(formula, bad, GRAY)).toThrow('The reference must be [L, a, b]');
      expect(() => deltaE(formula, GRAY, bad)).toThrow('The sample must be [L, a, b]');
    }
  });

  test('the conversions refuse what is not a Lab', () => {
    for (const bad of NOT_LAB) {
      expect(() => labToLch(bad)).toThrow('The color must be [L, a, b]');
      expect(() => labToSwatch(bad, LIBRARY_CONDITIONS)).toThrow('The color must be [L, a, b]');
      expect(() => labDifferences(GRAY, bad)).toThrow('The sample must be [L, a, b]');
    }
  });

  test.each(['de2000', 'CMC', 'toString', undefined])('%p is not a formula', (formula) => {
    expect(() => deltaE(formula, GRAY, GRAY)).toThrow(
      /Unknown formula .* use dE76, dE94, dE2000, CMC21/
    );
  });

  test.each([0, -1, NaN, Infinity, '2', null, 0.009, 101])('%p is not a factor', (kL) => {
    expect(() => deltaE('dE2000', GRAY, GRAY, { kL })).toThrow(
      'kL must be a number from 0.01 to 100'
    );
  });

  test('the extreme factors and colors still give a number', () => {
    const dE = deltaE('dE2000', [-1e6, 1e6, -1e6], [1e6, -1e6, 1e6], { kL: 0.01, kH: 100 });
    expect(Number.isFinite(dE)).toBe(true);
  });

  test.each([
    ['dE76', { kL: 2 }, 'dE76 has no factor "kL"'],
    ['CMC21', { kL: 1 }, 'CMC21 has no factor "kL"'],
    ['dE94', { l: 2 }, 'dE94 has no factor "l"'],
    ['dE94', 2, 'must be an object'],
    ['dE94', null, 'must be an object']
  ])('%s does not silently ignore %j', (formula, factors, message) => {
    expect(() => deltaE(formula, GRAY, GRAY, factors)).toThrow(message);
  });
});
