import { Palette } from '../../constants/theme.js';
import { path, point, rounded } from './shapes.js';

const MOST_LARGE_MARKS = 60;
// A batch this many times further out than both the tolerance and the median batch is a stray.
const STRAY_FACTOR = 3;

const dot = (x, y, r) =>
  `M${point(x - r, y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const cross = (x, y, r) =>
  `M${point(x - r, y - r)}l${2 * r} ${2 * r}m0 ${-2 * r}l${-2 * r} ${2 * r}`;
const square = (x, y, r) => `M${point(x - r, y - r)}h${2 * r}v${2 * r}h${-2 * r}z`;

/**
 * How far from zero an axis must go to show `values` and `allowed`, the furthest limit. Strays are
 * left out, so that one wrong sample cannot flatten the rest.
 */
export function reachOf(values, allowed) {
  const furthestWithin = (bound) => {
    let furthest = allowed;
    for (let position = 0; position < values.length; position++) {
      const size = values[position] < 0 ? -values[position] : values[position];
      if (size > furthest && size <= bound) furthest = size;
    }
    return furthest;
  };
  const furthest = furthestWithin(Infinity);
  if (furthest <= STRAY_FACTOR * allowed) return furthest;
  const median = Float64Array.from(values, Math.abs).sort()[values.length >> 1];
  return furthestWithin(STRAY_FACTOR * Math.max(allowed, median));
}

/**
 * Marks batches at the pixels `xs` and `ys`: a dot for a PASS, a cross for a FAIL, a square for
 * one that `isBeyond(position)` the scale, and a ring around the last. Marks that would cover each
 * other are drawn once, so their number depends on the chart's size and not on the batches'.
 */
export function batchMarks(batches, xs, ys, isBeyond, { showsPasses = true } = {}) {
  const radius = batches.length > MOST_LARGE_MARKS ? 1.5 : 3;
  const [passes, fails, strays] = [dot, cross, square].map((draw) => ({
    draw,
    taken: new Set(),
    outlines: []
  }));
  const cellSize = batches.length > MOST_LARGE_MARKS ? 3 : 1;
  for (let position = 0; position < batches.length; position++) {
    const kind = isBeyond(position) ? strays : batches[position].pass ? passes : fails;
    if (kind === passes && !showsPasses) continue;
    const cell = ((xs[position] / cellSize) << 12) | (ys[position] / cellSize);
    if (kind.taken.has(cell)) continue;
    kind.taken.add(cell);
    kind.outlines.push(kind.draw(xs[position], ys[position], radius));
  }
  const ring = { tag: 'circle', cx: rounded(xs.at(-1)), cy: rounded(ys.at(-1)), r: 6.5 };
  return [
    ...path(passes.outlines, { fill: Palette.pass }),
    ...path(fails.outlines, { stroke: Palette.fail, strokeWidth: radius / 1.5 }),
    ...path(strays.outlines, { fill: Palette.ink }),
    { ...ring, fill: 'none', stroke: Palette.ink }
  ];
}
