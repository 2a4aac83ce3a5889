// Looks at every color that a bound cannot rule out within a radius, and widens the radius until
// it holds the whole ranking. Only the probe's own score ranks a color, never the bound.
import { RADIANS_PER_DEGREE } from '../color/angles.js';
import { hueReach } from './bounds.js';
import { STRIDE } from './grid.js';
import { createRanking } from './ranking.js';

const GROWTH = 1.6;
// Added to a radius. It is far above the rounding error of a bound, so a tie is never skipped.
const SLACK = 1e-6;

let searchCount = 0;

const limitOf = ({ radius, ranking }) => Math.min(radius, ranking.cutoff()) + SLACK;

/** Scores the colors in a run of slots that the ring's weights do not put beyond the limit. */
function scanSlots(search, { grid, point, lch, scoreOf }, { SL, SC, SH }, from, to) {
  const { points, ids, scoredBy } = grid;
  const L1 = point[0];
  const a1 = point[1];
  const b1 = point[2];
  const C1 = lch[1];
  const perL = 1 / (SL * SL);
  const perH = 1 / (SH * SH);
  // ΔH² = Δa² + Δb² − ΔC², so no angle is needed.
  const perC = 1 / (SC * SC) - perH;
  let limit = search.limit;
  for (let slot = from, at = STRIDE * from; slot < to; slot++, at += STRIDE) {
    const dL = points[at] - L1;
    const da = points[at + 1] - a1;
    const db = points[at + 2] - b1;
    const dC = points[at + 3] - C1;
    if (perL * dL * dL + perH * (da * da + db * db) + perC * dC * dC > limit * limit) continue;
    if (scoredBy[slot] === search.number) continue;
    scoredBy[slot] = search.number;
    search.ranking.offer(ids[slot], scoreOf(ids[slot], points, at));
    limit = search.limit = limitOf(search);
  }
}

function scanRing(search, probe, ring, reachL, lowC, highC) {
  const { layout, starts } = probe.grid;
  const { layers, sectors, layerOf, sectorOf } = layout;
  const L = probe.lch[0];
  const C = probe.lch[1];
  const weights = probe.bound(search.limit, reachL, lowC, highC);

  // The gap in chroma to this ring uses up part of the limit; lightness and hue share the rest.
  const gap = Math.max(0, lowC - C, C - highC) / weights.SC;
  if (gap > search.limit) return;
  const rest = Math.sqrt(search.limit * search.limit - gap * gap);

  const hue = probe.lch[2] * RADIANS_PER_DEGREE;
  const turn = hueReach(rest * weights.SH, C, lowC);
  const leftmost = sectorOf(hue - turn);
  const first = leftmost % sectors;
  const end = first + Math.min(sectors, sectorOf(hue + turn) - leftmost + 1);

  const lastLayer = layerOf(L + rest * weights.SL);
  for (let layer = layerOf(L - rest * weights.SL); layer <= lastLayer; layer++) {
    const row = (ring * layers + layer) * sectors;
    const from = starts[row + first];
    const to = starts[row + (end < sectors ? end : sectors)];
    if (from < to) scanSlots(search, probe, weights, from, to);
    // The sectors past 360° are at the start of the row.
    if (end > sectors) scanSlots(search, probe, weights, starts[row], starts[row + end - sectors]);
  }
}

function scanGrid(search, probe) {
  const { layout, extent } = probe.grid;
  const L = probe.lch[0];
  const C = probe.lch[1];

  // No one term can exceed the limit. That narrows the range, which may lower the weights.
  let reachL = Math.max(L - extent.minL, extent.maxL - L);
  let lowC = 0;
  let highC = extent.maxC;
  let span;
  do {
    span = highC - lowC;
    const { SL, SC } = probe.bound(search.limit, reachL, lowC, highC);
    reachL = Math.min(reachL, search.limit * SL);
    lowC = Math.max(lowC, C - search.limit * SC);
    highC = Math.min(highC, C + search.limit * SC);
    if (lowC > highC) return;
  } while (highC - lowC < span / 2);

  const firstRing = layout.ringOf(lowC);
  const lastRing = layout.ringOf(highC);
  for (let ring = firstRing; ring <= lastRing; ring++) {
    const inner = ring === firstRing ? lowC : layout.innerChroma(ring);
    const outer = ring === lastRing ? highC : layout.innerChroma(ring + 1);
    scanRing(search, probe, ring, reachL, inner, outer);
  }
}

/**
 * The best `count` `{ id, score }` entries over several probes. A probe is
 * `{ grid, point, lch, bound, scoreOf }`: a grid, the target in it as a point and as [L, C, h], a
 * bound (see bounds.js), and `scoreOf(id, points, at)`. `scale` is the distance in the grid that a
 * score of 1 stands for.
 */
export function findNearest(probes, scale, count) {
  const occupied = probes.filter(({ grid }) => grid.size > 0);
  const size = occupied.reduce((sum, { grid }) => sum + grid.size, 0);
  const ranking = createRanking(count);
  // The first radius would hold about ten colors where they lie thickest. It affects only speed.
  const radius = 65 / Math.cbrt(size) / scale;
  const search = { number: ++searchCount, ranking, radius, limit: 0 };
  for (;;) {
    search.limit = limitOf(search);
    for (const probe of occupied) scanGrid(search, probe);
    if (ranking.cutoff() <= search.radius || ranking.entries.length === size)
      return ranking.entries;
    search.radius *= GROWTH;
  }
}
