import { csvHeader, csvLine, FIRST_COLUMNS, firstCells } from '../formats/index.js';

const toObject = (titles, cells) => Object.fromEntries(titles.map((title, n) => [title, cells[n]]));

/** A format with a `page` holds whole records in rows. The others hold colors, for other programs. */
export const FORMATS = {
  csv: {
    extension: 'csv',
    mediaType: 'text/csv',
    page: (titles, rows, isFirst) =>
      (isFirst ? csvHeader(titles) : '') + rows.map(csvLine).join(''),
    end: ''
  },
  json: {
    extension: 'json',
    mediaType: 'application/json',
    page: (titles, rows, isFirst) =>
      (isFirst ? '[\n' : ',\n') +
      rows.map((cells) => JSON.stringify(toObject(titles, cells))).join(',\n'),
    end: '\n]\n'
  },
  cxf: { extension: 'cxf', mediaType: 'application/octet-stream' },
  cgats: { extension: 'txt', mediaType: 'text/plain' },
  qtx: { extension: 'qtx', mediaType: 'application/octet-stream' }
};

/** The text of one page of `records` in a format that has pages. */
export function pageText({ format, dataset, conditions }, records, isFirst) {
  const titles = [...FIRST_COLUMNS, ...Object.keys(dataset.tail(records[0], conditions))];
  const rows = records.map((record) =>
    firstCells(dataset.head(record), record.color, conditions).concat(
      Object.values(dataset.tail(record, conditions))
    )
  );
  return format.page(titles, rows, isFirst);
}
