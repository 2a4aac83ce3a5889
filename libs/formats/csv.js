// CSV and other delimited text, with a color in each row or in each column.
import { t } from '../../i18n.js';
import { FIRST_COLUMNS, unguarded } from './csvWriter.js';
import { assertColorCount } from './limits.js';
import { assertSurface, problemAt } from './problem.js';
import { conditionsInText, modeIn } from './statedConditions.js';
import { findHeader } from './table/header.js';
import { layoutOf, MOST_COLUMNS } from './table/layout.js';
import { eachRow, filledWidth } from './table/rows.js';
import { TableReader } from './table/tableReader.js';
import { meaningOf, wavelengthIn } from './table/titles.js';
import { isBlank, notANumber, toNumber } from './text.js';

const OUR_TITLES = FIRST_COLUMNS.slice(0, 8).join();
const QUANTITY_ROW = /^[#\s"]*(quantity|(meas\w*|data)[ _](type|mode)|mode)\b(.*)/i;
const QUANTITY_TITLE =
  /^[\s(%]*(transmittance|transmission|absorbance|%T\b|(spectral )?(ir)?radiance)/i;
const COLUMNS_PER_STEP = 50;

const labelOf = (cell) => (/^-{1,2}$/.test(cell) ? '' : unguarded(cell));

function describeTitleRows(titleRows, findings) {
  const rows = titleRows.map((row) => row.slice(0, 500));
  for (const row of rows) {
    assertSurface(QUANTITY_ROW.exec(row)?.[4] ?? QUANTITY_TITLE.exec(row)?.[0] ?? '');
    if (/reflectance\W{0,3}(in )?(%|percent)|%R\b/i.test(row)) findings.scaleHint = 100;
  }
  return { stated: conditionsInText(...rows), mode: modeIn(rows.join(' ')), labelOf };
}

function* readColorsDownRows(text, start, findings, options) {
  const readerFor = (layout, stated) => {
    const isOurs = layout.titles.slice(0, 8).join() === OUR_TITLES;
    return new TableReader(layout, findings, { ...options, stated, isOurs });
  };
  let reader = readerFor(start.layout, options.stated);
  yield* eachRow(text, start, (cells, line) => {
    if (line === start.line) return;
    // Another table may follow, with titles of its own.
    const isRepeat = cells.every((cell, index) => cell === reader.layout.titles[index]);
    const layout = (isRepeat || !reader.hasNumbers(cells)) && layoutOf(cells);
    if (!layout) return reader.readRow(cells, line);
    reader.finish({ isLast: false });
    reader = readerFor(layout, reader.stated);
  });
  reader.finish();
}

/**
 * Which columns of `bands`, rows led by their wavelength, hold colors. The first `before` stood to the
 * wavelengths' left, where they describe the rows, unless no color follows.
 */
function colorColumns(bands, width, before) {
  const valuesIn = (column) => bands.map(({ cells }) => toNumber(cells[column]));
  const columns = Array.from({ length: width - 1 }, (_, index) => index + 1).filter((column) =>
    bands.some(({ cells }) => cells[column] !== cells[0])
  );
  const after = columns.filter((column) => column > before);
  const hasNumbers = (column) => !valuesIn(column).every(Number.isNaN);
  if (before === 0 || after.some(hasNumbers)) return new Set(after);
  const countsRows = (values) => values.every((value, n) => value === n || value === n + 1);
  return new Set(columns.filter((column) => hasNumbers(column) && !countsRows(valuesIn(column))));
}

function* readColorsAcrossColumns(text, start, findings, options) {
  const rows = [];
  const steps = eachRow(text, start, (all, line) => {
    const cells = [all[start.column] ?? '', ...all.filter((_, index) => index !== start.column)];
    assertColorCount(cells.length - 1);
    if (rows.length > MOST_COLUMNS)
      throw problemAt(line, t('the column of wavelengths is too long.'));
    const { role, axis } = meaningOf(cells[0]);
    if (wavelengthIn(cells[0])) return rows.push({ cells, line, isBand: true });
    if (line !== start.line && !role && !axis) return findings.leaveOut(line, cells[0]);
    const isNames = !axis && (!role || role === 'wavelength');
    if (isNames) cells.forEach((cell) => assertSurface(QUANTITY_TITLE.exec(cell)?.[0] ?? ''));
    if (isNames && /%/.test(cells[0] + (all[start.column + 1] || cells[start.column])))
      findings.scaleHint = 100;
    rows.push({ cells: isNames ? ['name', ...cells.slice(1)] : cells, line });
  });
  for (const progress of steps) yield progress / 2;

  const width = rows.reduce((most, { cells }) => Math.max(most, filledWidth(cells)), 0);
  const layout = layoutOf(rows.map(({ cells }) => cells[0]));
  if (!layout) throw problemAt(start.line, t('the column of wavelengths cannot be read.'));
  const uneven = rows.find(({ cells }) => cells.length < width);
  if (uneven) throw problemAt(uneven.line, t('the rows have different numbers of cells.'));
  const reader = new TableReader(layout, findings, options);
  const bands = rows.filter(({ isBand }) => isBand);
  const colors = colorColumns(bands, width, start.column);
  for (let column = 1; column < width; column++) {
    const cells = rows.map((row) => row.cells[column]);
    const title = rows[0].isBand ? '' : cells[0];
    if (!colors.has(column)) {
      if (title) findings.remark(t('The column "{{title}}" was not read as a color.', { title }));
      continue;
    }
    const bad = rows.find(
      ({ isBand }, n) => isBand && Number.isNaN(toNumber(cells[n])) && !isBlank(cells[n])
    );
    if (bad && reader.hasNumbers(cells))
      throw notANumber(bad.line, bad.cells[column], bad.cells[0]);
    if (cells.some(Boolean)) reader.readRow(cells, start.line);
    if (column % COLUMNS_PER_STEP === 0) yield 0.5 + column / width / 2;
  }
  reader.finish();
}

export function* readCsv(text, findings) {
  const start = yield* findHeader(text);
  const options = describeTitleRows(start.titleRows, findings);
  const read = start.layout ? readColorsDownRows : readColorsAcrossColumns;
  yield* read(text, start, findings, options);
}
