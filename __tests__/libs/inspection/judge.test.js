import { differenceCmc } from 'culori';
import { formatVerdictDE, judge } from '../../../libs/inspection/index.js';
import { patch, patchLab } from '../../support/patches.js';

const A_2 = { illuminant: 'A', observer: 2 };

test('the standard is the reference, and its own formula and tolerance decide', () => {
  const color = (name) => {
    const [l, a, b] = patchLab(name, 'A', 2);
    return { mode: 'lab65', l, a, b };
  };
  const expected = differenceCmc(2, 1)(color('red'), color('moderate red'));
  const within = (dE) =>
    judge(
      {
        color: { reflectance: patch('red') },
        conditions: A_2,
        tolerance: { formula: 'CMC21', dE }
      },
      { reflectance: patch('moderate red') }
    );
  expect(within(1).dE).toBeCloseTo(expected, 6);
  expect([within(expected + 1e-5).pass, within(expected - 1e-5).pass]).toEqual([true, false]);
});

test('a dE equal to the tolerance passes, even after floating-point error', () => {
  const gray = (L) => ({ lab: [L, 0, 0], conditions: A_2 });
  const standard = { color: gray(0), conditions: A_2, tolerance: { formula: 'dE76', dE: 0.3 } };
  expect(judge(standard, gray(0.1 + 0.2)).pass).toBe(true);
  expect(judge(standard, gray(0.30000001)).pass).toBe(false);
});

test.each([
  [0.8, 1, true, '0.8000'],
  [0.99999, 1, true, '1.0000'],
  [1.00004, 1, false, '1.00004'],
  [1.000000002, 1, false, '1.000000002'],
  [0.12346, 0.12347, true, '0.12346']
])('dE %d against %d never reads as the other verdict', (dE, tolerance, pass, text) => {
  expect(
    formatVerdictDE({
      dE,
      failed: pass ? [] : ['dE'],
      specification: { tolerance: { dE: tolerance } }
    })
  ).toBe(text);
});
