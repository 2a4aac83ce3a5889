import { WAVELENGTHS } from '../../constants/cie.js';
import { spectrumToLab } from '../color/index.js';
import { inspectionTimeline } from '../database/inspections.js';
import { savedColorTimeline } from '../database/savedColors.js';
import { scanTimeline } from '../database/scans.js';

const BAND_COLUMNS = WAVELENGTHS.map((nm) => `R${nm}`);

// A scan has no origin column, so its name says when it came from the demo instrument.
function scanName(note, origin) {
  if (origin !== 'demo') return note || 'Scan';
  return note ? `${note} (demo)` : 'Demo scan';
}

/** For each dataset: where it is read, its date and name, and its columns after R700. */
export const DATASETS = {
  scans: {
    fileName: 'scans',
    timeline: scanTimeline,
    head: (scan) => ({ date: scan.takenAt, name: scanName(scan.note, scan.origin) }),
    tail: () => ({})
  },
  inspections: {
    fileName: 'inspections',
    timeline: inspectionTimeline,
    head: (record) => ({ date: record.createdAt, name: scanName(record.scanNote, record.origin) }),
    tail: (record) => ({
      standard: record.standardName,
      judgedIlluminant: record.illuminant,
      judgedObserver: record.observer,
      formula: record.formula,
      dE: record.dE,
      tolerance: record.tolerance,
      pass: record.pass,
      batchLabel: record.batchLabel,
      note: record.note,
      origin: record.origin
    })
  },
  savedColors: {
    fileName: 'saved-colors',
    timeline: savedColorTimeline,
    head: (color) => ({ date: color.updatedAt, name: color.name }),
    tail: ({ folder, isStandard, toleranceDE, toleranceFormula, note, origin }) => ({
      folder,
      isStandard,
      toleranceDE,
      toleranceFormula,
      note,
      origin
    })
  }
};

/** A record as an export row, with its keys in column order and Lab to 4 decimals. */
export function toExportRow(dataset, record, { illuminant, observer }) {
  const lab = spectrumToLab(record.reflectance, { illuminant, observer });
  const [L, a, b] = lab.map((value) => Number(value.toFixed(4)));
  const row = { id: record.id, ...dataset.head(record), L, a, b, illuminant, observer };
  BAND_COLUMNS.forEach((column, band) => {
    row[column] = record.reflectance[band];
  });
  return Object.assign(row, dataset.tail(record));
}
