import { WAVELENGTHS } from '../../constants/cie.js';
import { labOf, lockedConditions } from '../color/index.js';
import { inspectionTimeline } from '../database/inspections.js';
import { savedColorTimeline } from '../database/savedColors.js';
import { scanTimeline } from '../database/scans.js';
import { specificationOf } from '../inspection/index.js';
import { scanLabel } from '../text/labels.js';

const BAND_COLUMNS = WAVELENGTHS.map((nm) => `R${nm}`);

// A scan has no origin column, so its name says when it came from the demo instrument.
const scanName = (note, color) =>
  note && color.origin === 'demo' ? `${note} (demo)` : scanLabel({ note, color });

/** For each dataset: where it is read, its date and name, and its columns after R700. */
export const DATASETS = {
  scans: {
    fileName: 'scans',
    timeline: scanTimeline,
    head: (scan) => ({ date: scan.takenAt, name: scanName(scan.note, scan.color) }),
    tail: () => ({})
  },
  inspections: {
    fileName: 'inspections',
    timeline: inspectionTimeline,
    head: (record) => ({ date: record.createdAt, name: scanName(record.scanNote, record.color) }),
    tail: (record) => ({
      standard: record.standardName,
      judgedIlluminant: record.specification.conditions.illuminant,
      judgedObserver: record.specification.conditions.observer,
      formula: record.specification.tolerance.formula,
      dE: record.dE,
      tolerance: record.specification.tolerance.dE,
      pass: record.pass,
      batchLabel: record.batchLabel,
      note: record.note,
      origin: record.color.origin
    })
  },
  savedColors: {
    fileName: 'saved-colors',
    timeline: savedColorTimeline,
    head: (color) => ({ date: color.updatedAt, name: color.name }),
    tail(saved, preferences) {
      const { tolerance } = specificationOf(saved, preferences);
      return {
        folder: saved.folder,
        isStandard: saved.isStandard,
        toleranceDE: tolerance.dE,
        toleranceFormula: tolerance.formula,
        note: saved.note,
        origin: saved.color.origin
      };
    }
  }
};

/** A record as an export row, with its keys in column order and Lab to 4 decimals. */
export function toExportRow(dataset, record, preferences) {
  const { illuminant, observer } = lockedConditions(record.color) ?? preferences;
  const lab = labOf(record.color, { illuminant, observer });
  const [L, a, b] = lab.map((value) => Number(value.toFixed(4)));
  const row = { id: record.id, ...dataset.head(record), L, a, b, illuminant, observer };
  BAND_COLUMNS.forEach((column, band) => {
    row[column] = record.color.reflectance?.[band] ?? null;
  });
  return Object.assign(row, dataset.tail(record, preferences));
}
