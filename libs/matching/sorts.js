// A sort is a function (selection, query, count) that gives the best `count` rows. The query is
// `{ scan, lab, conditions, formula, spectraOnly }`, where `scan` is the target's spectrum, or null.
import { sameConditions } from '../color/conditions.js';
import { deltaE } from '../color/deltaE.js';
import { labToLch } from '../color/lch.js';
import { distanceBound, formulaBound } from './bounds.js';
import { findNearest } from './search.js';
import { computedLab, SPECTRAL_SHAPE, statedLab } from './spaces.js';
import { rmsDifference, SHAPE_SCALE, shapeOf } from './spectralFit.js';

function formulaProbe(grid, formula, point) {
  const lch = labToLch(point);
  const scoreOf = (id, points, at) =>
    deltaE(formula, point, [points[at], points[at + 1], points[at + 2]]);
  return { grid, point, lch, bound: formulaBound(formula, lch), scoreOf };
}

function rowAt({ library, index }, dE, rms) {
  const { codes, names } = library;
  return { libraryId: library.id, index, code: codes[index], name: names[index], dE, rms };
}

function rowsByDeltaE(selection, { scan, lab, conditions, formula, spectraOnly }, count) {
  const { gridIn, locate, statedConditions } = selection;
  const probes = [];
  for (const stated of spectraOnly ? [] : statedConditions) {
    if (!scan && !sameConditions(stated, conditions)) continue;
    const target = scan ? computedLab(stated).labOf(scan, 0) : lab;
    probes.push(formulaProbe(gridIn(statedLab(stated), count), formula, target));
  }
  probes.push(formulaProbe(gridIn(computedLab(conditions), count), formula, lab));
  return findNearest(probes, 1, count).map(({ id, score }) => {
    const color = locate(id);
    const { spectra, start } = color;
    return rowAt(color, score, scan && start !== null ? rmsDifference(scan, spectra, start) : null);
  });
}

function rowsBySpectralFit({ gridIn, locate }, { scan, lab, conditions, formula }, count) {
  if (!scan) return [];
  const point = shapeOf(scan, 0);
  const probe = {
    grid: gridIn(SPECTRAL_SHAPE, count),
    point,
    lch: labToLch(point),
    bound: distanceBound(SHAPE_SCALE),
    scoreOf(id) {
      const { spectra, start } = locate(id);
      return rmsDifference(scan, spectra, start);
    }
  };
  const { labOf } = computedLab(conditions);
  return findNearest([probe], SHAPE_SCALE, count).map(({ id, score }) => {
    const color = locate(id);
    return rowAt(color, deltaE(formula, lab, labOf(color.spectra, color.start)), score);
  });
}

/** Each sort, with the field of a row that it orders by. */
export const SORTS = new Map([
  ['dE', { rowsOf: rowsByDeltaE, field: 'dE' }],
  ['spectral', { rowsOf: rowsBySpectralFit, field: 'rms' }]
]);
