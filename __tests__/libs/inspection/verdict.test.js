import { differenceCmc } from 'culori';
import { formatVerdictDE, inspect, withinTolerance } from '../../../libs/inspection/verdict.js';
import { patch, patchLab } from '../../support/patches.js';

test('the standard is the reference, and its own formula and tolerance decide', () => {
  const color = (name) => {
    const [l, a, b] = patchLab(name, 'A', 2);
    return { mode: 'lab65', l, a, b };
  };
  const expected = differenceCmc(2, 1)(color('red'), color('moderate red'));
  const judge = (toleranceDE) =>
    inspect(
      { reflectance: patch('moderate red') },
      { reflectance: patch('red'), toleranceFormula: 'CMC21', toleranceDE },
      { illuminant: 'A', observer: 2 }
    );
  expect(judge(1).dE).toBeCloseTo(expected, 6);
  expect([judge(expected + 1e-5).pass, judge(expected - 1e-5).pass]).toEqual([true, false]);
});

test('a dE equal to the tolerance passes, even after floating-point error', () => {
  expect(withinTolerance(0.1 + 0.2, 0.3)).toBe(true);
  expect(withinTolerance(0.30000001, 0.3)).toBe(false);
});

test.each([
  [0.8, 1, true, '0.8000'],
  [0.99999, 1, true, '1.0000'],
  [1.00004, 1, false, '1.00004'],
  [1.000000002, 1, false, '1.000000002'],
  [0.12346, 0.12347, true, '0.12346']
])('dE %d against %d never reads as the other verdict', (dE, tolerance, pass, text) => {
  expect(formatVerdictDE({ dE, tolerance, pass })).toBe(text);
});
