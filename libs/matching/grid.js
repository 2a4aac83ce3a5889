// A cylinder of cells: rings of chroma, cut into layers of lightness, cut into sectors of hue.
// Those are the axes along which the formulas weigh a difference. Points are sorted by cell, so a
// run of sectors is one stretch of memory. The outermost ring and layers are open-ended.
import { createCopyCounter } from './copies.js';

const SPAN_L = 100;
const SPAN_C = 144;
const TURN = 2 * Math.PI;
/** Only cells fuller than this are searched for copies. */
const CROWDED = 64;

/** Numbers for each point in a grid's `points`: L, a, b and chroma. */
export const STRIDE = 4;

function layoutFor(size) {
  // About two cells to a point, so time and memory follow the size.
  const rings = Math.ceil(0.85 * Math.cbrt(size)) + 1;
  const layers = rings;
  const sectors = 3 * rings;
  // Rings widen with chroma, where colors thin out and the formulas grow lenient.
  const ringScale = rings / Math.sqrt(SPAN_C);
  const layerScale = layers / SPAN_L;
  const sectorScale = sectors / TURN;
  const innerChroma = (ring) => (ring / ringScale) * (ring / ringScale);
  const lastRingStart = innerChroma(rings - 1);
  const lastLayerStart = (layers - 1) / layerScale;
  return {
    rings,
    layers,
    sectors,
    ringOf: (C) => (C < lastRingStart ? (Math.sqrt(C) * ringScale) | 0 : rings - 1),
    layerOf: (L) => (L < 0 ? 0 : L < lastLayerStart ? (L * layerScale) | 0 : layers - 1),
    /** `hue` is in radians from −2π up. The result is to be taken modulo `sectors`. */
    sectorOf: (hue) => ((hue + TURN) * sectorScale) | 0,
    innerChroma
  };
}

/** Each point's cell, or -1 for a surplus copy, with each cell's count and the points' extent. */
function assignCells(parts, size, layout, scoreAlike) {
  const { rings, layers, sectors, ringOf, layerOf, sectorOf } = layout;
  const { sqrt, atan2 } = Math;
  const isSurplus = createCopyCounter(scoreAlike);
  const cells = new Int32Array(size);
  const counts = new Uint32Array(rings * layers * sectors + 1);
  let [minL, maxL, maxC] = [Infinity, -Infinity, 0];
  let next = 0;
  for (const { firstId, indexes, points } of parts) {
    for (let place = 0, end = indexes.length; place < end; place++) {
      const L = points[3 * place];
      const a = points[3 * place + 1];
      const b = points[3 * place + 2];
      const C = sqrt(a * a + b * b);
      if (L < minL) minL = L;
      if (L > maxL) maxL = L;
      if (C > maxC) maxC = C;
      const cell = (ringOf(C) * layers + layerOf(L)) * sectors + (sectorOf(atan2(b, a)) % sectors);
      const surplus = counts[cell] >= CROWDED && isSurplus(firstId + indexes[place], L, a, b);
      if (!surplus) counts[cell]++;
      cells[next++] = surplus ? -1 : cell;
    }
  }
  return { cells, counts, extent: { minL, maxL, maxC } };
}

/**
 * Sorts `parts`, each `{ firstId, indexes, points }`, into a grid by counting. Cell n holds the
 * slots from `starts[n]` up to `starts[n + 1]`. A slot's color is `ids[slot]`, and `scoredBy[slot]`
 * numbers the last search that scored it.
 */
export function buildGrid(parts, scoreAlike) {
  const offered = parts.reduce((sum, part) => sum + part.indexes.length, 0);
  const layout = layoutFor(offered);
  const { cells, counts: starts, extent } = assignCells(parts, offered, layout, scoreAlike);

  // Each count becomes its cell's end, and then its start as the cell fills from the back.
  let size = 0;
  for (let cell = 0, end = starts.length; cell < end; cell++) starts[cell] = size += starts[cell];

  const { sqrt } = Math;
  const sorted = new Float64Array(STRIDE * size);
  const ids = new Uint32Array(size);
  let next = 0;
  for (const { firstId, indexes, points } of parts) {
    for (let place = 0, end = indexes.length; place < end; place++) {
      const cell = cells[next++];
      if (cell < 0) continue;
      const slot = --starts[cell];
      const at = STRIDE * slot;
      sorted[at] = points[3 * place];
      const a = (sorted[at + 1] = points[3 * place + 1]);
      const b = (sorted[at + 2] = points[3 * place + 2]);
      sorted[at + 3] = sqrt(a * a + b * b);
      ids[slot] = firstId + indexes[place];
    }
  }
  return { layout, extent, size, starts, ids, points: sorted, scoredBy: new Uint32Array(size) };
}
