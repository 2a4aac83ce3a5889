import { WAVELENGTHS } from '../../constants/cie.js';
import { assertSpectrum } from '../color/checks.js';
import { LIBRARY_CONDITIONS } from '../color/conditions.js';
import { assertFormula, deltaE } from '../color/deltaE.js';
import { labToLch } from '../color/lch.js';
import { distanceBound, formulaBound } from './bounds.js';
import { findNearest } from './search.js';
import { createSelection } from './selection.js';
import { computedLab, SPECTRAL_SHAPE, STATED_LAB } from './spaces.js';
import { rmsDifference, SHAPE_SCALE, shapeOf } from './spectralFit.js';

function formulaProbe(grid, formula, point) {
  const lch = labToLch(point);
  const scoreOf = (id, points, at) =>
    deltaE(formula, point, [points[at], points[at + 1], points[at + 2]]);
  return { grid, point, lch, bound: formulaBound(formula, lch), scoreOf };
}

function rowAt({ libraryId, index, packed }, dE, rms) {
  return { libraryId, index, code: packed.codes[index], name: packed.names[index], dE, rms };
}

function rowsByDeltaE({ gridIn, locate }, scan, space, formula) {
  const statedLab = computedLab(LIBRARY_CONDITIONS).labOf(scan, 0);
  const probes = [
    formulaProbe(gridIn(STATED_LAB), formula, statedLab),
    formulaProbe(gridIn(space), formula, space.labOf(scan, 0))
  ];
  return findNearest(probes, 1).map(({ id, score }) => {
    const color = locate(id);
    const { packed, start } = color;
    return rowAt(color, score, start === null ? null : rmsDifference(scan, packed.spectra, start));
  });
}

function rowsBySpectralFit({ gridIn, locate }, scan, space, formula) {
  const point = shapeOf(scan, 0);
  const probe = {
    grid: gridIn(SPECTRAL_SHAPE),
    point,
    lch: labToLch(point),
    bound: distanceBound(SHAPE_SCALE),
    scoreOf(id) {
      const { packed, start } = locate(id);
      return rmsDifference(scan, packed.spectra, start);
    }
  };
  const scanLab = space.labOf(scan, 0);
  return findNearest([probe], SHAPE_SCALE).map(({ id, score }) => {
    const color = locate(id);
    const lab = space.labOf(color.packed.spectra, color.start);
    return rowAt(color, deltaE(formula, scanLab, lab), score);
  });
}

const SORTS = new Map([
  ['dE', rowsByDeltaE],
  ['spectral', rowsBySpectralFit]
]);

/**
 * A search over libraries from `libraryFromColors`.
 *
 * `find(reflectance, { illuminant, observer, formula, sort })` gives the ten rows that a full scan
 * would, best first, as `{ libraryId, index, code, name, dE, rms }`. The scan is the reference.
 * Ties go to the earlier library, then the earlier color. `sort` is 'dE' or 'spectral'. A color
 * with no spectrum is compared at D50/2°, has a null `rms` and is left out of the spectral sort.
 */
export function createMatcher(libraries) {
  const selection = createSelection(libraries);
  const scan = new Float64Array(WAVELENGTHS.length);

  function find(reflectance, { illuminant, observer, formula, sort = 'dE' }) {
    assertSpectrum(reflectance);
    assertFormula(formula);
    const rowsBy = SORTS.get(sort);
    if (!rowsBy) throw new RangeError(`Unknown sort "${sort}": use dE or spectral`);
    scan.set(reflectance);
    return rowsBy(selection, scan, computedLab({ illuminant, observer }), formula);
  }

  return { find };
}
