import { differenceCiede2000, differenceCmc } from 'culori';
import { hueAngleDifference } from '../../../libs/color/angles.js';
import { cmcWeights } from '../../../libs/color/cmc.js';
import { dE2000Steps } from '../../../libs/color/dE2000.js';
import {
  deltaE,
  deltaETerms,
  FORMULAS,
  labDifferences,
  labToLch
} from '../../../libs/color/index.js';
import { expectWithin, labAt, pairOf, referenceRows } from './referenceData.js';

const near = (value) => expect.closeTo(value, 9);
const toCulori = ([l, a, b]) => ({ mode: 'lab65', l, a, b });
const pairs = referenceRows('oracle-delta-e', 2000)
  .filter((_, row) => row % 20 === 0)
  .map(pairOf);

describe('LCh and the signed differences', () => {
  test.each([
    [[50, 3, 4], 5, 53.130102354],
    [[50, -2, 0], 2, 180],
    [[50, -2, -0], 2, 180],
    [[50, 0, -2], 2, 270],
    [[50, 2, -1e-300], 2, 0],
    [[50, -0, 0], 0, 0]
  ])('%j has chroma %d and hue %d', (lab, C, h) => {
    expect(labToLch(lab)).toEqual([50, C, near(h)]);
  });

  test('differences are sample minus reference', () => {
    expect(labDifferences([50, 2, 0], [47, 0, 9])).toEqual({
      dL: -3,
      da: -2,
      db: 9,
      dC: 7,
      dH: near(6)
    });
  });

  test('Δh and ΔH take the short way across 0°', () => {
    expect([hueAngleDifference(330, 30), hueAngleDifference(30, 330)]).toEqual([60, -60]);
    expect(labDifferences(labAt(50, 10, 330), labAt(50, 10, 30)).dH).toEqual(near(10));
    expect(labDifferences(labAt(50, 10, 30), labAt(50, 10, 330)).dH).toEqual(near(-10));
  });

  test('no figure is a negative zero', () => {
    const results = [
      [
        [0, 0, 0],
        [-0, -0, -0]
      ],
      [
        [50, 0, 0],
        [50, 1, -1]
      ],
      [
        [50, 1, -0],
        [50, 2, -0]
      ]
    ].flatMap((pair) => [
      labDifferences(...pair),
      labToLch(pair[0]),
      ...FORMULAS.map((formula) => deltaETerms(formula, ...pair))
    ]);
    expect(results.flatMap(Object.values).filter((value) => Object.is(value, -0))).toEqual([]);
  });
});

describe('terms', () => {
  test('dE76 and dE94 give the terms worked out on paper', () => {
    // ΔL = −3, ΔC = −15, ΔH = 2·√(20·5)·sin 30° = 10; at C = 20, SC = 1.9 and SH = 1.3.
    const pair = [labAt(50, 20, 40), labAt(47, 5, 100)];
    expect(deltaETerms('dE76', ...pair)).toMatchObject({
      lightness: -3,
      chroma: near(-15),
      hue: near(10)
    });
    expect(deltaETerms('dE94', ...pair)).toMatchObject({
      lightness: -3,
      chroma: near(-15 / 1.9),
      hue: near(10 / 1.3)
    });
  });

  test("dE2000's terms follow from Sharma's table", () => {
    const rows = referenceRows('sharma-2005', 34);
    const termsOf = (row) => deltaETerms('dE2000', ...pairOf(row));
    expectWithin(0.002, rows, (row) => termsOf(row).lightness - (row.L2 - row.L1) / row.SL);
    expectWithin(0.002, rows, (row) => termsOf(row).chroma - (row.Cp2 - row.Cp1) / row.SC);
    const blues = rows.slice(0, 6);
    const hueTerm = ({ Cp1, Cp2, hp1, hp2, SH }) =>
      (2 * Math.sqrt(Cp1 * Cp2) * Math.sin(((hp2 - hp1) * Math.PI) / 360)) / SH;
    expectWithin(0.002, blues, (row) => termsOf(row).hue - hueTerm(row));
  });
});

test('the mean of two hues that sum to exactly 360° is 0°, not 360°', () => {
  expect(dE2000Steps([50, 40, 10], [50, 40, -10]).hbarp).toBe(0);
});

describe('parametric factors', () => {
  test.each([
    ['dE2000', { kL: 2, kC: 1.5, kH: 0.7 }, differenceCiede2000(2, 1.5, 0.7)],
    ['CMC21', { l: 1.4, c: 0.8 }, differenceCmc(1.4, 0.8)]
  ])('%s with %j agrees with culori', (formula, factors, culori) => {
    expectWithin(
      1e-8,
      pairs,
      (pair) => deltaE(formula, ...pair, factors) - culori(...pair.map(toCulori))
    );
  });

  test('each factor of dE94 divides its own term', () => {
    const pair = [labAt(50, 20, 40), labAt(47, 5, 100)];
    expect(deltaETerms('dE94', ...pair, { kL: 2, kC: 3, kH: 4 })).toMatchObject({
      lightness: -1.5,
      chroma: near(-15 / 1.9 / 3),
      hue: near(10 / 1.3 / 4)
    });
  });

  test('a factor left out keeps its default', () => {
    expect(deltaE('CMC21', ...pairs[0], { c: 1 })).toBe(deltaE('CMC21', ...pairs[0]));
  });
});

describe("CMC's borders", () => {
  test('agrees with culori just either side of each', () => {
    const references = [-0.001, 0.001].flatMap((step) => [
      labAt(50, 40, 164 + step),
      labAt(50, 40, 345 + step),
      labAt(16 + step, 40, 90)
    ]);
    const culori = differenceCmc(2, 1);
    const sample = [40, 5, 5];
    expectWithin(
      1e-9,
      references,
      (lab) => deltaE('CMC21', lab, sample) - culori(toCulori(lab), toCulori(sample))
    );
  });

  test.each([
    ['164° belongs to the range above it', 'SH', [50, 40, 164], [50, 40, 164 + 1e-9]],
    ['345° belongs to the range below it', 'SH', [50, 40, 345], [50, 40, 345 - 1e-9]],
    ['L = 16 belongs to the curve above it', 'SL', [16, 40, 0], [16 + 1e-9, 40, 0]]
  ])('%s', (_, weight, border, inside) => {
    expect(cmcWeights(border)[weight]).toBeCloseTo(cmcWeights(inside)[weight], 8);
  });
});
