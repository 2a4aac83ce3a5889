import { compareColors } from '../../../libs/compare/comparison.js';
import { describeDirection } from '../../../libs/compare/direction.js';
import { applyTyping, planTyping } from '../../../libs/compare/typing.js';
import { patch, patchLab } from '../../support/patches.js';

const D50_2 = { illuminant: 'D50', observer: 2 };
const A_10 = { illuminant: 'A', observer: 10 };
const spectrum = { reflectance: patch('orange') };
const paint = { lab: patchLab('orange', 'D50', 2), conditions: D50_2 };
const typed = { color: { lab: [50, 0, 0], conditions: A_10, origin: 'typed' }, typedHere: true };
const scan = { color: spectrum };

test('one sample’s Lab under two conditions cannot be compared', () => {
  const underA = { lab: patchLab('orange', 'A', 10), conditions: A_10 };
  expect(() => compareColors(paint, underA, { ...A_10, formula: 'dE76' })).toThrow(
    'A Lab stated under A/10° has no value under D50/2°'
  );
});

test('a Lab-only side is compared under its own conditions, whatever is preferred', () => {
  const comparison = compareColors(spectrum, paint, { ...A_10, formula: 'dE76' });
  expect(comparison.conditions).toEqual(D50_2);
  expect(comparison.terms.total).toBeCloseTo(0, 6);
  expect(comparison.byIlluminant).toBeNull();
});

test('two spectra get a dE under each illuminant', () => {
  const red = { reflectance: patch('red') };
  const { byIlluminant } = compareColors(spectrum, red, { ...A_10, formula: 'dE76' });
  expect(byIlluminant.map(({ illuminant }) => illuminant)).toEqual(['A', 'F2', 'D50', 'D65']);
  for (const { illuminant, dE } of byIlluminant) {
    const [first, second] = ['orange', 'red'].map((name) => patchLab(name, illuminant, 10));
    expect(dE).toBeCloseTo(Math.hypot(...first.map((value, axis) => value - second[axis])), 6);
  }
});

test.each([
  [
    [50, 40, 30],
    [52, 36, 27],
    ['lighter', 'less saturated']
  ],
  [[50, 40, 30], [50, 38.7, 31.66], ['yellower']],
  [
    [50, 40, 30],
    [49, 41.1, 28.48],
    ['darker', 'redder']
  ],
  [[80, 2, 70], [80, -2, 70], ['greener']],
  [[80, -2, 70], [80, 2, 70], ['redder']],
  [[50, 50, 1], [50, 50, -1], ['bluer']],
  [[30, -1, -50], [30, 1, -50], ['redder']],
  [
    [90, 0.5, 0.5],
    [90, -0.5, -0.5],
    ['greener', 'bluer']
  ],
  [[50, 40, 0], [50, -40, 0], ['greener']],
  [[50, 40, 30], [50.05, 40, 30], []]
])('from %j to %j is %j', (reference, sample, words) => {
  expect(describeDirection(reference, sample)).toEqual(words);
});

describe('typing a Lab value never mixes conditions', () => {
  const preferred = { illuminant: 'D65', observer: 10 };

  test('beside a spectrum it starts on the preferences', () => {
    expect(planTyping([null, scan], null, preferred)).toEqual({
      positions: [0],
      conditions: preferred,
      locked: false
    });
  });

  test('beside a library’s Lab it is held to D50/2°', () => {
    expect(planTyping([scan, { color: paint }], 0, preferred)).toEqual({
      positions: [0],
      conditions: D50_2,
      locked: true
    });
  });

  test('beside another typed value, both are asked for and both take the new conditions', () => {
    const { positions, conditions } = planTyping([typed, scan], 1, preferred);
    expect([positions, conditions]).toEqual([[0, 1], A_10]);
    const sides = applyTyping(
      [typed, scan],
      positions,
      [
        [1, 2, 3],
        [4, 5, 6]
      ],
      D50_2
    );
    expect(sides.map(({ color }) => [color.lab, color.conditions])).toEqual([
      [[1, 2, 3], D50_2],
      [[4, 5, 6], D50_2]
    ]);
  });

  test('nothing is asked while both sides are known', () => {
    expect(planTyping([typed, scan], null, preferred)).toBeNull();
  });
});
