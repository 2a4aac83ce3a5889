import { deltaE, LIBRARY_CONDITIONS, spectrumToLab } from '../../../libs/color/index.js';
import { outsidePath, testWithOutsideData } from '../../support/outsideData.js';
import { readCsv, reflectanceOf } from '../../support/readCsv.js';
import { expectWithin, pairOf } from './referenceData.js';

const sum = (values) => values.reduce((total, value) => total + value, 0);

testWithOutsideData('agrees with the values that six other libraries publish', () => {
  const rows = readCsv(outsidePath('library-vectors.csv'));
  expect(rows).toHaveLength(157);
  const compute = (row) =>
    row.formula === 'CMC11'
      ? deltaE('CMC21', ...pairOf(row), { l: 1, c: 1 })
      : deltaE(row.formula, ...pairOf(row));
  // Each row has a tolerance of its own.
  expectWithin(1, rows, (row) => (compute(row) - row.expected) / row.tolerance);
});

testWithOutsideData.each([
  ['RIT-DuPont', 'dE76', 33.4],
  ['RIT-DuPont', 'dE2000', 19.5],
  ['Leeds', 'dE76', 40.1],
  ['Leeds', 'dE2000', 19.2]
])('on the %s pairs, %s has the published STRESS of %d', (dataset, formula, published) => {
  const rows = readCsv(outsidePath('visual-pairs.csv')).filter((row) => row.dataset === dataset);
  const dE = rows.map((row) => deltaE(formula, ...pairOf(row)));
  const dV = rows.map((row) => row.dV);
  const dot = (first, second) => sum(first.map((value, index) => value * second[index]));
  const stress = 100 * Math.sqrt(1 - dot(dE, dV) ** 2 / (dot(dE, dE) * dot(dV, dV)));
  expect(Math.abs(stress - published)).toBeLessThanOrEqual(0.1);
});

testWithOutsideData("BabelColor's spectra give its published colors", () => {
  const rows = readCsv(outsidePath('colorchecker-babelcolor.csv'));
  expect(rows).toHaveLength(24);
  expectWithin(0.15, rows, (row) => {
    const published = [row.L_from_xyY, row.a_from_xyY, row.b_from_xyY];
    return deltaE('dE2000', published, spectrumToLab(reflectanceOf(row), LIBRARY_CONDITIONS));
  });
});
