import { readFileSync, statSync } from 'node:fs';
import Papa from 'papaparse';
import { WAVELENGTHS } from '../../constants/cie.js';
import { findColorFault, LIBRARY_LIMITS } from '../../libs/libraries/libraryFile.js';
import { colorFromSpectrum } from './libraryColor.js';

const LAB_COLUMNS = ['L', 'a', 'b'];
const SPECTRUM_COLUMNS = WAVELENGTHS.map((wavelength) => `R${wavelength}`);
const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const SUMMARY = /^((grand |sub)?totals?|sum|average|mean):?$/i;

// Instruments write L* for L, and 400 or "400 nm" for R400.
const columnKey = (title) =>
  title
    .toLowerCase()
    .replace(/[\s*_]/g, '')
    .replace(/^r?(\d{3})(nm)?$/, 'r$1');

const isHeader = (cells) => cells.some((cell) => columnKey(cell) === 'name');

/** Rows as `{ number, cells }` from the header on, which may lie below a title. */
function splitRows(text) {
  const headerLine = text.split(/\r\n?|\n/).find((line) => isHeader(line.split(/[,;\t|"]/)));
  if (!headerLine) throw new Error('No row of column titles has a "name" column');
  const { delimiter } = Papa.parse(headerLine).meta;
  const { data, errors } = Papa.parse(text.replace(/\r\n?/g, '\n'), { delimiter });
  if (errors.length > 0) throw new Error(`Row ${errors[0].row + 1}: ${errors[0].message}`);
  const rows = data
    .map((cells, index) => ({ number: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  return rows.slice(rows.findIndex(({ cells }) => isHeader(cells)));
}

function locateColumns(titles) {
  const keys = titles.map(columnKey);
  const locate = (title) => {
    const index = keys.indexOf(columnKey(title));
    if (index !== keys.lastIndexOf(columnKey(title))) {
      throw new Error(`Two columns are called "${title}". Rename or remove one`);
    }
    return index;
  };
  const hasSpectra = SPECTRUM_COLUMNS.some((title) => locate(title) >= 0);
  const wanted = hasSpectra ? SPECTRUM_COLUMNS : LAB_COLUMNS;
  const missing = wanted.find((title) => locate(title) < 0);
  if (missing) {
    throw new Error(`The column "${missing}" is missing. Give L, a and b, or R400 to R700`);
  }
  const values = wanted.map((title) => ({ title, index: locate(title) }));
  return { code: locate('code'), name: locate('name'), values, hasSpectra, width: titles.length };
}

// No Lab value or reflectance reaches 1,000, so a comma can only be a decimal comma.
function readNumber(cell, title) {
  const plain = cell.replace(',', '.').replace('−', '-');
  if (!NUMBER.test(plain)) throw new Error(`has "${cell}" under ${title}, which is not a number`);
  return Number(plain);
}

function readColor(cells, { code, name, values, hasSpectra, width }) {
  if (cells.slice(width).some((cell) => cell !== '')) {
    throw new Error('has more cells than there are columns. Put text with a comma in quotes');
  }
  const label = { code: cells[code] ?? '', name: cells[name] || cells[code] };
  const summary = [cells[code], cells[name]].find((cell) => SUMMARY.test(cell));
  if (summary) throw new Error(`is called "${summary}", like a summary. Remove or rename it`);
  const numbers = values.map(({ title, index }) => readNumber(cells[index] ?? '', title));
  const color = hasSpectra
    ? colorFromSpectrum({ ...label, reflectance: numbers })
    : { ...label, lab: numbers, reflectance: null };
  const fault = findColorFault(color, hasSpectra);
  if (fault) throw new Error(fault);
  return color;
}

function readText(path) {
  if (statSync(path).size > LIBRARY_LIMITS.characters) {
    throw new Error(`The file is larger than ${LIBRARY_LIMITS.characters / 2 ** 20} MB`);
  }
  const text = new TextDecoder().decode(readFileSync(path));
  if (/[\0\uFFFD]/.test(text)) throw new Error('The file is not UTF-8. Save it as "CSV UTF-8"');
  return text;
}

/**
 * A library's colors from a CSV file with the columns name, an optional code, and either L, a, b
 * (D50/2°) or R400 to R700 (0–1). Throws an Error that names the row at fault.
 */
export function readColorsCsv(path) {
  const [header, ...rows] = splitRows(readText(path));
  const columns = locateColumns(header.cells);
  return rows.map(({ number, cells }) => {
    try {
      return readColor(cells, columns);
    } catch (error) {
      throw new Error(`Row ${number} ${error.message}`);
    }
  });
}
