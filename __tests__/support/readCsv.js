import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** Rows of a CSV file as objects, with numeric cells as numbers. */
export function readCsv(path) {
  const text = readFileSync(path, 'utf8');
  return Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}

/** The 31 values in a row's columns R400 to R700. */
export const reflectanceOf = (row) =>
  Array.from({ length: 31 }, (_, band) => row[`R${400 + 10 * band}`]);
