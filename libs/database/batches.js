import { ALL_DATES, rangeBounds } from '../text/dates.js';
import { read } from './connection.js';
import { selectRecord } from './rows.js';

const PAGE_SIZE = 4000;
// Sorts after every ISO date.
const NEVER = '9999';
const [DEMO, OTHER] = [{ origin: 'demo' }, {}];

// One text for a page, since a row's trip from SQLite costs more than its figures. A batch's basis,
// which is its specification and its standard's color, is null where it is that of the page's first.
// group_concat keeps the order of a subquery with a limit, and its own ORDER BY takes half as long again.
const ROWS = `FROM inspections INDEXED BY inspectionsByStandard
  WHERE standardId = ? AND userId = ? AND (createdAt, id) > (?, ?) AND createdAt < ?
  ORDER BY createdAt, id`;
const BASIS = "'[' || specification || ',' || standardColor || ']'";
const PAGE = `
  WITH opening AS (SELECT specification, standardColor ${ROWS} LIMIT 1)
  SELECT count(*) AS count, max(createdAt || ' ' || id) AS last,
    (SELECT ${BASIS} FROM opening) AS firstBasis, '[' || group_concat(line) || ']' AS lines
  FROM (
    SELECT createdAt, id,
      '[' || dE || ',' || pass || ',' || differences || ',' || json_quote(voidedAt) || ','
        || (color GLOB '*"demo"*') || ','
        || iif((specification, standardColor) = (SELECT * FROM opening), 'null', json_quote(${BASIS}))
        || ']' AS line
    ${ROWS} LIMIT ${PAGE_SIZE}
  )`;

/**
 * A standard's inspections in a range of days, oldest first, with only the fields that
 * libs/inspection/statistics.js needs.
 */
export async function listBatches(userId, standardId, range = ALL_DATES) {
  const { start, end } = rangeBounds(range);
  function readAfter(createdAt, id) {
    const params = [standardId, userId, createdAt, id, end ?? NEVER];
    return read((db) => db.getFirstAsync(PAGE, [...params, ...params]));
  }
  const batches = [];
  const parsed = new Map();
  let page = readAfter(start ?? '', '');
  while (page) {
    const { count, last, firstBasis, lines } = await page;
    page = count === PAGE_SIZE && readAfter(...last.match(/^(\S+) (.*)$/s).slice(1));
    for (const [dE, pass, differences, voidedAt, isDemo, ownBasis] of JSON.parse(lines ?? '[]')) {
      const basis = ownBasis ?? firstBasis;
      if (!parsed.has(basis)) parsed.set(basis, JSON.parse(basis));
      const [specification, standardColor] = parsed.get(basis);
      const color = isDemo ? DEMO : OTHER;
      batches.push({
        dE,
        pass: pass === 1,
        differences,
        voidedAt,
        color,
        specification,
        standardColor
      });
    }
  }
  return batches;
}

export const findInspection = (userId, id) =>
  selectRecord('SELECT * FROM inspections WHERE id = ? AND userId = ?', [id, userId]);
