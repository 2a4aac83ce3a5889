import { readCsv } from '../../support/readCsv.js';

/** The rows of a reference file, which must number `count`, so that no loop over them is empty. */
export function referenceRows(name, count) {
  const rows = readCsv(`__tests__/data/reference/${name}.csv`);
  if (rows.length !== count) throw new Error(`${name} has ${rows.length} rows, not ${count}`);
  return rows;
}

/** A row's reference and sample. */
export const pairOf = ({ L1, a1, b1, L2, a2, b2 }) => [
  [L1, a1, b1],
  [L2, a2, b2]
];

/** The largest gap between two lists of numbers. It is NaN, and so fails, if any is missing. */
export const largestGap = (actual, expected) =>
  Math.max(...expected.map((value, index) => Math.abs(actual[index] - value)));

/** Expects `gapOf(row)` within `tolerance` for every row, and shows the rows that are not. */
export function expectWithin(tolerance, rows, gapOf) {
  expect(rows.length).toBeGreaterThan(0);
  const gaps = rows.map((row) => ({ row, gap: Math.abs(gapOf(row)) }));
  expect(gaps.filter(({ gap }) => !(gap <= tolerance)).slice(0, 3)).toEqual([]);
}

export const labAt = (L, C, h) => [
  L,
  C * Math.cos((h * Math.PI) / 180),
  C * Math.sin((h * Math.PI) / 180)
];
