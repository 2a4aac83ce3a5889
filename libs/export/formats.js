import Papa from 'papaparse';

// Papa's own pattern misses a formula that holds a line break.
const STARTS_LIKE_A_FORMULA = /^[=+\-@\t\r]/;

/** For each format: its media type, the text of a page of rows, and the text that ends the file. */
export const FORMATS = {
  csv: {
    mediaType: 'text/csv',
    page: (rows, isFirst) =>
      // The byte order mark tells Excel that the file is UTF-8.
      (isFirst ? Papa.BYTE_ORDER_MARK : '') +
      Papa.unparse(rows, { header: isFirst, escapeFormulae: STARTS_LIKE_A_FORMULA }) +
      '\r\n',
    end: ''
  },
  json: {
    mediaType: 'application/json',
    page: (rows, isFirst) =>
      (isFirst ? '[\n' : ',\n') + rows.map((row) => JSON.stringify(row)).join(',\n'),
    end: '\n]\n'
  }
};
