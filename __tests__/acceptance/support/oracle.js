// Figures worked out with none of the app's code: the CIE's tables, and culori's formula.
import { differenceCmc } from 'culori';
import { readCsv } from '../../support/readCsv.js';

const TABLES = readCsv('__tests__/data/reference/cie-tables.csv');

/** `[L, a, b]` under D65/10°, for a color that is not nearly black. */
function labOf(reflectance) {
  const [x, y, z] = ['xbar10', 'ybar10', 'zbar10'].map((column) => {
    const sum = (at) =>
      TABLES.reduce((all, row, band) => all + row.D65 * row[column] * at(band), 0);
    return Math.cbrt(sum((band) => reflectance[band]) / sum(() => 1));
  });
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

/** `{ dE, dL, da, db }` between two spectra, by CMC 2:1 under D65/10°. */
export function cmcDifferences(standard, sample) {
  const [from, to] = [standard, sample].map(labOf);
  // culori's formula takes its `lab65` coordinates as they are.
  const color = ([l, a, b]) => ({ mode: 'lab65', l, a, b });
  const [dL, da, db] = to.map((value, axis) => value - from[axis]);
  return { dE: differenceCmc(2, 1)(color(from), color(to)), dL, da, db };
}
