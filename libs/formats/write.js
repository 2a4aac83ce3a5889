import { t } from '../../i18n.js';
import { hasSpectrum } from '../color/index.js';
import { writeCgats } from './cgatsWriter.js';
import { writeCsv } from './csvWriter.js';
import { writeCxf } from './cxfWriter.js';
import { FileProblem } from './problem.js';
import { writeQtx } from './qtxWriter.js';

const WRITERS = { cxf: writeCxf, cgats: writeCgats, qtx: writeQtx, csv: writeCsv };

const fits = (format, color) => format !== 'qtx' || hasSpectrum(color);

/** The colors that `format` cannot hold, which a caller must name: QTX holds only spectra. */
export const colorsLeftOut = (format, colors) => colors.filter((color) => !fits(format, color));

/** writeColorFile as an iterator over the text, about one color at a time. */
export function writeColorFileInSteps(format, colors, conditions) {
  if (!Object.hasOwn(WRITERS, format)) throw new RangeError(`Unknown format: ${format}`);
  if (colors.length === 0) throw new FileProblem(t('Nothing to export'));
  const written = colors.filter((color) => fits(format, color));
  if (written.length === 0) {
    throw new FileProblem(t('QTX holds only spectra, and these colors have none.'));
  }
  return WRITERS[format](written, conditions);
}

/**
 * The text of a 'cxf', 'cgats', 'qtx' or 'csv' file. `colors` are as readColorFile gives them, and
 * may have a `date` (ISO 8601) and an `origin`. A spectrum's Lab is written under `conditions`.
 */
export const writeColorFile = (format, colors, conditions) =>
  [...writeColorFileInSteps(format, colors, conditions)].join('');
