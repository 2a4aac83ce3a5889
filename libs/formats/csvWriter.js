import { WAVELENGTHS } from '../../constants/cie.js';
import { writtenLab } from './written.js';

/** The columns that every CSV and JSON file of ours starts with. */
export const FIRST_COLUMNS = [
  ...['id', 'date', 'name', 'L', 'a', 'b', 'illuminant', 'observer'],
  ...WAVELENGTHS.map((nm) => `R${nm}`)
];
const NO_BANDS = WAVELENGTHS.map(() => null);

/** The values of FIRST_COLUMNS before R400. A color with no spectrum has its own conditions. */
export function leadingCells({ id, date, name }, color, spectralConditions) {
  const { lab, conditions } = writtenLab(color, spectralConditions);
  return [id, date, name, lab[0], lab[1], lab[2], conditions?.illuminant, conditions?.observer];
}

export const bandCells = (color) => color.reflectance ?? NO_BANDS;

// A spreadsheet would run text that starts so. Text that looks guarded already is guarded again.
const NEEDS_GUARD = /^'*[=+\-@\t\r]/;

/** A cell's text without the mark that `csvLine` put before it. */
export const unguarded = (cell) =>
  cell[0] === "'" && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;

const NEEDS_QUOTES = /^[ '=+\-@]|[",;\t\r\n\uFEFF]| $/;

// Papa.unparse tests each number as if it were text, which was most of a large export's time.
function csvCell(value) {
  if (typeof value !== 'string' || !NEEDS_QUOTES.test(value)) return value;
  return `"${NEEDS_GUARD.test(value) ? "'" : ''}${value.replace(/"/g, '""')}"`;
}

/** A line of the `leading` cells, the bands as numbers with commas between, and `trailing` cells. */
export const csvLine = (leading, bandsText, trailing) =>
  `${leading.map(csvCell).join()},${bandsText},${trailing.map(csvCell).join()}\r\n`;

/** The first line. Its byte order mark tells Excel that the file is UTF-8. */
export const csvHeader = (trailing) => `\uFEFF${FIRST_COLUMNS},${trailing}\r\n`;

export function* writeCsv(colors, conditions) {
  yield csvHeader(['code', 'batchOf', 'origin']);
  let id = 0;
  for (const color of colors) {
    const leading = leadingCells({ ...color, id: ++id }, color, conditions);
    yield csvLine(leading, bandCells(color).join(), [color.code, color.batchOf, color.origin]);
  }
}
