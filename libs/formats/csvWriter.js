import { WAVELENGTHS } from '../../constants/cie.js';
import { writtenLab } from './written.js';

/** The columns that every CSV and JSON file of ours starts with. */
export const FIRST_COLUMNS = [
  ...['id', 'date', 'name', 'L', 'a', 'b', 'illuminant', 'observer'],
  ...WAVELENGTHS.map((nm) => `R${nm}`)
];
const NO_BANDS = WAVELENGTHS.map(() => null);

/** The values of FIRST_COLUMNS. A color with no spectrum has its own conditions. */
export function firstCells({ id, date, name }, color, spectralConditions) {
  const { lab, conditions } = writtenLab(color, spectralConditions);
  const { illuminant = null, observer = null } = conditions ?? {};
  return [id, date, name].concat(lab, illuminant, observer, color.reflectance ?? NO_BANDS);
}

// A spreadsheet would run text that starts so. Text that looks guarded already is guarded again.
const NEEDS_GUARD = /^'*[=+\-@\t\r]/;

/** A cell's text without the mark that `csvLine` put before it. */
export const unguarded = (cell) =>
  cell[0] === "'" && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;

function csvCell(value) {
  if (typeof value !== 'string') return value;
  if (NEEDS_GUARD.test(value)) return `"'${value.replace(/"/g, '""')}"`;
  return /[",;\t\r\n\uFEFF]|^ | $/.test(value) ? `"${value.replace(/"/g, '""')}"` : value;
}

// Papa.unparse tests each number as if it were text, which was most of a large export's time.
export const csvLine = (cells) => `${cells.map(csvCell).join(',')}\r\n`;

/** The first line. Its byte order mark tells Excel that the file is UTF-8. */
export const csvHeader = (titles) => `\uFEFF${csvLine(titles)}`;

export function* writeCsv(colors, conditions) {
  yield csvHeader([...FIRST_COLUMNS, 'code', 'batchOf', 'origin']);
  let id = 0;
  for (const color of colors) {
    const cells = firstCells({ ...color, id: ++id }, color, conditions);
    yield csvLine([...cells, color.code, color.batchOf, color.origin]);
  }
}
