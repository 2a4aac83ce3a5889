import { createCopyCounter } from '../../../libs/matching/copies.js';

const surplusAmong = (points, scoreAlike = () => true) => {
  const isSurplus = createCopyCounter(scoreAlike);
  return points.flatMap((point, id) => (isSurplus(id, ...point) ? [id] : []));
};
const twelveAt = (point) => new Array(12).fill(point);

test('a copy is surplus only after ten others', () => {
  expect(surplusAmong(twelveAt([50, 1, 2]))).toEqual([10, 11]);
});

test.each([[[50 + 1e-14, 1e6, 0]], [[50, 1e6, 1e-14]], [[1e6, 1e-14, 0]]])(
  'a point too close to tell by its key is still no copy: %j',
  (point) => {
    expect(surplusAmong([...twelveAt(point.map(Math.round)), point])).toEqual([10, 11]);
  }
);

test('colors at one point that score differently are no copies', () => {
  expect(surplusAmong(twelveAt([50, 1, 2]), () => false)).toEqual([]);
});
