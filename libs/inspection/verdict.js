import { deltaE, spectrumToLab } from '../color/index.js';

const FLOATING_POINT_SLACK = 1e-9;

export const withinTolerance = (dE, tolerance) => dE <= tolerance + FLOATING_POINT_SLACK;

/**
 * Judges a scan against a saved standard under `{ illuminant, observer }`. The result holds its
 * own copy of both, so that later edits never change an inspection.
 */
export function inspect(scan, standard, conditions) {
  const dE = deltaE(
    standard.toleranceFormula,
    spectrumToLab(standard.reflectance, conditions),
    spectrumToLab(scan.reflectance, conditions)
  );
  return {
    scanId: scan.id,
    scanNote: scan.note,
    reflectance: scan.reflectance,
    origin: scan.origin,
    standardId: standard.id,
    standardName: standard.name,
    standardReflectance: standard.reflectance,
    standardOrigin: standard.origin,
    illuminant: conditions.illuminant,
    observer: conditions.observer,
    formula: standard.toleranceFormula,
    tolerance: standard.toleranceDE,
    dE,
    pass: withinTolerance(dE, standard.toleranceDE)
  };
}

/** An inspection's dE to 4 decimals, or more where those would contradict its verdict. */
export function formatVerdictDE({ dE, tolerance, pass }) {
  let decimals = 4;
  while (decimals < 10 && Number(dE.toFixed(decimals)) <= tolerance !== pass) decimals++;
  return dE.toFixed(decimals);
}

/** Of listStandards' result: the one inspected against last, or the only one. */
export const suggestedStandard = (standards) =>
  standards[0]?.lastIlluminant || standards.length === 1 ? standards[0] : undefined;

/** The conditions of a standard's last inspection, or null. */
export const lastConditionsOf = ({ lastIlluminant, lastObserver }) =>
  lastIlluminant && { illuminant: lastIlluminant, observer: lastObserver };
