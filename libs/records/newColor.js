import { DEFAULT_TOLERANCE } from './schemas.js';

/** The starting values of a saved color, from a `scan` or from a library color's `side`. */
export const draftColor = ({ scan, side, isStandard = false }) => ({
  reflectance: (scan ?? side).reflectance,
  origin: (scan ?? side).origin,
  sourceScanId: scan?.id ?? null,
  name: side?.name ?? '',
  folder: '',
  note: side?.detail ?? '',
  isStandard,
  toleranceDE: DEFAULT_TOLERANCE,
  formulaChosen: false
});
