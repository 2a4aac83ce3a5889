import { findCorrection, findDrifts } from '../../../libs/inspection/drift.js';
import { splitIntoSeries, summarize, tally } from '../../../libs/inspection/statistics.js';
import {
  batchAt,
  BLUE,
  driftingBatches,
  specificationWith
} from '../../../scripts/bench/standard/batches.js';

const VOIDED = { voidedAt: '2026-03-03T00:00:00.000Z' };
const near = (number, fields) => batchAt([0.2, 0, 0], number, fields);
const labelsOf = ({ batches }) => batches.map(({ batchLabel }) => batchLabel);

test('the deviation is that of a sample, with n − 1', () => {
  expect(summarize([10000001, 10000003, 10000002])).toEqual({
    mean: 10000002,
    deviation: 1,
    min: 10000001,
    max: 10000003
  });
});

test('one value has no deviation', () => {
  expect(summarize([0.4]).deviation).toBeNull();
});

test('a voided batch leaves the totals and the figures, and stays on the list', () => {
  const all = [near(1), batchAt([3, 0, 0], 2), batchAt([30, 0, 0], 3, VOIDED)];
  const [series] = splitIntoSeries(all);
  expect(tally(all)).toEqual({ count: 2, passed: 1, failed: 1, voided: 1 });
  expect(labelsOf(series)).toEqual(['LOT-001', 'LOT-002']);
  expect(series.all).toHaveLength(3);
});

const underA = { illuminant: 'A', observer: 10 };
test.each([
  ['formula', { specification: specificationWith({ formula: 'dE76' }) }],
  ['factor', { specification: specificationWith({ factors: { kL: 2 } }) }],
  [
    'illuminant',
    { specification: specificationWith({}, underA), standardColor: { ...BLUE, conditions: underA } }
  ],
  ['color of the standard', { standardColor: { ...BLUE, lab: [43, -8.2, -31.4] } }],
  ['origin, the demo', { origin: 'demo' }]
])('a batch with another %s is never pooled with the rest', (_, other) => {
  const series = splitIntoSeries([near(1), near(2, other), near(3)]);
  expect(series.map(labelsOf)).toEqual([['LOT-001', 'LOT-003'], ['LOT-002']]);
});

test('factors that are spelled out as the defaults part nothing', () => {
  const specification = specificationWith({ factors: { kH: 1, kL: 1 } });
  expect(splitIntoSeries([near(1), near(2, { specification })])).toHaveLength(1);
});

test('new limits keep the series, and each batch its own verdict', () => {
  const specification = specificationWith({ dE: 0.1 });
  const [series, ...others] = splitIntoSeries([near(1), near(2), near(3, { specification })]);
  expect(others).toEqual([]);
  expect(series.stages.map(({ from, to }) => [from, to])).toEqual([
    [0, 2],
    [2, 3]
  ]);
  expect(tally(series.all)).toMatchObject({ passed: 2, failed: 1 });
});

test('a series whose batches are all voided comes last', () => {
  const series = splitIntoSeries([near(1), near(2, { ...VOIDED, origin: 'demo' })]);
  expect(series.map(labelsOf)).toEqual([['LOT-001'], []]);
});

describe('drift', () => {
  test('is found on the axes that move, with the correction pointing back', () => {
    const batches = driftingBatches(20, [-0.8, 0, 0.5], { scatter: 0.03 });
    expect(findDrifts(batches)[0]).toEqual({
      count: 20,
      change: { dL: expect.closeTo(-0.76, 1), da: 0, db: expect.closeTo(0.475, 1) }
    });
    const { dL, db } = findCorrection(batches).change;
    expect([dL, db]).toEqual([expect.closeTo(0.76, 1), expect.closeTo(-0.475, 1)]);
  });

  test('is found over all batches when it is too slow to show in the last twenty', () => {
    expect(findDrifts(driftingBatches(400, [0, 0.6, 0]))[0]).toEqual({
      count: 400,
      change: { dL: 0, da: expect.closeTo(0.6, 1), db: 0 }
    });
  });

  test('and its correction are not thrown by one wrong sample', () => {
    const batches = driftingBatches(20, [-0.8, 0, 0], { scatter: 0.03 });
    batches[18] = batchAt([35, 10, 0], 19);
    expect(findDrifts(batches)[0].change).toEqual({ dL: expect.closeTo(-0.76, 1), da: 0, db: 0 });
    expect(findCorrection(batches).change.dL).toBeCloseTo(0.72, 1);
  });

  test.each([5, 8, 20])('is seldom seen in %i batches that only scatter', (count) => {
    const runs = Array.from({ length: 300 }, (_, run) =>
      driftingBatches(count, [0, 0, 0], { scatter: 0.4, seed: 7919 * (run + 1) ** 2 })
    );
    expect(runs.flatMap(findDrifts).length).toBeLessThan(0.03 * runs.length);
  });

  test('is not claimed from four batches', () => {
    expect(findDrifts(driftingBatches(4, [-2, 0, 0], { scatter: 0 }))).toEqual([]);
  });
});
