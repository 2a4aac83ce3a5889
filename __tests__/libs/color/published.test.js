import { dE2000Steps } from '../../../libs/color/dE2000.js';
import { deltaE, FORMULAS, xyzToLab } from '../../../libs/color/index.js';
import { expectWithin, largestGap, pairOf, referenceRows } from './referenceData.js';

const WEIGHTS = ['G', 'T', 'SL', 'SC', 'SH', 'RT'];

describe('Sharma, Wu and Dalal (2005), Table I', () => {
  const rows = referenceRows('sharma-2005', 34);

  test('dE2000 reads the same to 4 decimals, in both orders', () => {
    for (const row of rows) {
      const [first, second] = pairOf(row);
      expect(deltaE('dE2000', first, second).toFixed(4)).toBe(row.dE2000.toFixed(4));
      expect(deltaE('dE2000', second, first).toFixed(4)).toBe(row.dE2000.toFixed(4));
    }
  });

  test.each([
    ['a1p', 'ap1', 0.0001],
    ['a2p', 'ap2', 0.0001],
    ['C1p', 'Cp1', 0.0001],
    ['C2p', 'Cp2', 0.0001],
    ['h1p', 'hp1', 0.002],
    ['h2p', 'hp2', 0.002],
    ['hbarp', 'hbar', 0.002],
    ...WEIGHTS.map((name) => [name, name, 0.0001])
  ])('%s agrees', (step, column, tolerance) => {
    expectWithin(tolerance, rows, (row) => dE2000Steps(...pairOf(row))[step] - row[column]);
  });
});

describe('Luo, Cui and Rigg (2001), from XYZ', () => {
  const rows = referenceRows('luo-2001', 10);
  const labsOf = (row) =>
    [1, 2].map((n) =>
      xyzToLab([row[`X${n}`], row[`Y${n}`], row[`Z${n}`]], [row.Xn, row.Yn, row.Zn])
    );

  test('Lab agrees', () => {
    expectWithin(0.0001, rows, (row) => largestGap(labsOf(row).flat(), pairOf(row).flat()));
  });

  test.each(WEIGHTS)('%s agrees', (step) => {
    expectWithin(0.0001, rows, (row) => dE2000Steps(...labsOf(row))[step] - row[step]);
  });

  // The table rounds the slope of CIELAB's dark end to 7.787, which turns pair 9 by 0.0002°.
  test('the mean hue agrees', () => {
    expectWithin(0.0002, rows, (row) => dE2000Steps(...labsOf(row)).hbarp - row.hbar);
  });

  test('dE2000 agrees', () => {
    expectWithin(0.0001, rows, (row) => deltaE('dE2000', ...labsOf(row)) - row.dE2000);
  });
});

test.each(FORMULAS)('%s agrees with colour-science on 2,000 pairs', (formula) => {
  const rows = referenceRows('oracle-delta-e', 2000);
  expectWithin(1e-8, rows, (row) => deltaE(formula, ...pairOf(row)) - row[formula]);
});

test('dE2000 takes the prescribed branch for exactly opposite hues, in both orders', () => {
  const rows = referenceRows('opposite-hues', 100);
  expectWithin(1e-8, rows, (row) => deltaE('dE2000', ...pairOf(row)) - row.dE2000);
  expectWithin(1e-8, rows, (row) => deltaE('dE2000', ...pairOf(row).reverse()) - row.dE2000);
});

test.each(referenceRows('known-faults', 8))('avoids a known fault: $fault', (fault) => {
  expectWithin(1e-8, [fault], (row) => deltaE(row.formula, ...pairOf(row)) - row.expected);
});
