import { gOf, tOf } from '../../../libs/color/dE2000.js';
import { deltaE, FORMULAS, labDifferences, labToLch } from '../../../libs/color/index.js';
import { formulaBound, MAX_HUE_SHIFT, MAX_T } from '../../../libs/matching/bounds.js';
import { rmsDifference, SHAPE_SCALE, shapeOf } from '../../../libs/matching/spectralFit.js';
import { seededRandom } from '../../../scripts/bench/matching/data.js';
import { labAt } from '../color/referenceData.js';

const HUES = Array.from({ length: 36000 }, (_, step) => step / 100);
const largest = (values) => values.reduce((most, value) => Math.max(most, value));

/** The bound over the true dE, where the bound is told as much as it can be: it must not pass 1. */
function boundShare(formula, target, color) {
  const dE = deltaE(formula, target, color);
  const { dL, dC, dH } = labDifferences(target, color);
  const [, C] = labToLch(color);
  const { SL, SC, SH } = formulaBound(formula, labToLch(target))(dE, Math.abs(dL), C, C);
  return Math.hypot(dL / SL, dC / SC, dH / SH) / dE;
}

test.each(FORMULAS)('the bound of %s never exceeds the formula, and comes close', (formula) => {
  const random = seededRandom(2001);
  const shares = Array.from({ length: formula === 'dE2000' ? 100000 : 5000 }, () => {
    const [L, C, h] = [110 * random(), 150 * random() ** 2, 360 * random()];
    const step = (range) => range * (2 * random() - 1) * random() ** 2;
    return boundShare(
      formula,
      labAt(L, C, h),
      labAt(L + step(60), Math.abs(C + step(120)), h + step(180))
    );
  });
  expect(largest(shares)).toBeLessThan(1 + 1e-9);
  expect(largest(shares)).toBeGreaterThan(0.999);
});

test('the bound of dE2000 holds for exactly opposite hues and for neutrals', () => {
  const shares = HUES.filter((h) => h % 1 === 0).flatMap((h) => {
    const [L, a, b] = labAt(50, 60, h);
    return [-2, -1, -0.2, 0].flatMap((scale) => [
      boundShare('dE2000', [L, a, b], [L, scale * a, scale * b]),
      boundShare('dE2000', [L, scale * a, scale * b], [L, a, b])
    ]);
  });
  expect(largest(shares)).toBeLessThan(1 + 1e-9);
});

test('the ceilings that the dE2000 bound assumes are true and tight', () => {
  const shifts = HUES.slice(0, 9000).map((h) => {
    const [L, a, b] = labAt(50, 1, h);
    return h - labToLch([L, (1 + gOf(0)) * a, b])[2];
  });
  for (const margin of [MAX_T - largest(HUES.map(tOf)), MAX_HUE_SHIFT - largest(shifts)]) {
    expect(margin).toBeGreaterThan(0);
    expect(margin).toBeLessThan(0.01);
  }
});

test('shapes are never further apart than their spectra, and as far for a smooth difference', () => {
  const random = seededRandom(31);
  const shareOf = (difference) =>
    Math.hypot(...shapeOf(difference, 0)) /
    SHAPE_SCALE /
    rmsDifference(new Array(31).fill(0), difference, 0);
  const shares = Array.from({ length: 2000 }, () => {
    const [level, tilt, bow, noise] = Array.from({ length: 4 }, () => random() - 0.5);
    return shareOf(
      Array.from({ length: 31 }, (_, band) => {
        const x = band / 15 - 1;
        return level + tilt * x + bow * x * x + noise * random();
      })
    );
  });
  expect(largest(shares)).toBeLessThan(1 + 1e-12);
  expect(largest(shares)).toBeGreaterThan(0.999);
});
