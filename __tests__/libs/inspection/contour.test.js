import { differenceCie94, differenceCiede2000, differenceCmc } from 'culori';
import * as fc from 'fast-check';
import { deltaE } from '../../../libs/color/index.js';
import { lightnessSpan, toleranceContour } from '../../../libs/inspection/contour.js';

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const factor = between(0.5, 3);
const weights = fc.record({ kL: factor, kC: factor, kH: factor });
const tolerances = fc
  .tuple(
    fc.oneof(
      fc.constant({ formula: 'dE76', factors: {} }),
      fc.record({ formula: fc.constantFrom('dE94', 'dE2000'), factors: weights }),
      fc.record({ formula: fc.constant('CMC21'), factors: fc.record({ l: factor, c: factor }) })
    ),
    between(0.1, 6)
  )
  .map(([method, dE]) => ({ ...method, dE }));
const standards = fc.oneof(
  fc.tuple(between(2, 98), between(-70, 70), between(-70, 70)),
  fc.tuple(between(2, 98), between(-2, 2), between(-2, 2)),
  fc.constant([50, 0, 0])
);

test('every point of a contour has exactly the tolerance, near grey too', () => {
  const property = fc.property(standards, tolerances, ([L, a, b], tolerance) => {
    const { formula, factors, dE } = tolerance;
    const contour = toleranceContour([L, a, b], tolerance);
    const samples = [
      ...contour.map(([da, db]) => [L, a + da, b + db]),
      ...lightnessSpan([L, a, b], tolerance).map((dL) => [L + dL, a, b])
    ];
    const errors = samples.map((lab) => Math.abs(deltaE(formula, [L, a, b], lab, factors) - dE));
    expect(contour).toHaveLength(120);
    expect(Math.max(...errors)).toBeLessThan(1e-9);
  });
  fc.assert(property, { seed: 13, numRuns: 200 });
});

test.each([
  ['dE94', {}, differenceCie94()],
  ['dE2000', { kL: 2, kC: 1.5, kH: 0.8 }, differenceCiede2000(2, 1.5, 0.8)],
  ['CMC21', { l: 1.4, c: 1 }, differenceCmc(1.4, 1)]
])('culori finds the tolerance on the contour of %s', (formula, factors, difference) => {
  const blue = { mode: 'lab65', l: 32, a: 14, b: -48 };
  for (const [da, db] of toleranceContour([32, 14, -48], { formula, factors, dE: 1.5 })) {
    expect(difference(blue, { ...blue, a: 14 + da, b: -48 + db })).toBeCloseTo(1.5, 6);
  }
});

test("dE94's contour reaches SC along the chroma, and SL along the lightness", () => {
  const tolerance = { formula: 'dE94', factors: { kL: 2 }, dE: 1 };
  const contour = toleranceContour([50, 40, 0], tolerance);
  expect(contour[0][0]).toBeCloseTo(1 + 0.045 * 40, 9);
  expect(contour[60][0]).toBeCloseTo(-(1 + 0.045 * 40), 9);
  expect(lightnessSpan([50, 40, 0], tolerance)).toEqual([expect.closeTo(-2), expect.closeTo(2)]);
});

test('a tolerance that no color can break has no contour', () => {
  const tolerance = { formula: 'dE2000', factors: { kL: 100, kC: 100, kH: 100 }, dE: 10 };
  expect(toleranceContour([50, 10, 10], tolerance)).toEqual([]);
  expect(lightnessSpan([50, 10, 10], tolerance)).toEqual([null, null]);
});
