import { ALL_DATES, rangeBounds } from '../text/dates.js';
import { read } from './connection.js';
import { selectRecord } from './rows.js';

const PAGE_SIZE = 2000;
// Sorts after every ISO date.
const NEVER = '9999';
const [DEMO, OTHER] = [{ origin: 'demo' }, {}];

// One text for a page, since a row's trip from SQLite costs more than its figures. A batch's basis,
// which is its specification and its standard's color, is left out where it is the known one.
const PAGE = `
  SELECT count(*) AS count, max(createdAt || ' ' || id) AS last,
    '[' || group_concat(line, ',' ORDER BY createdAt, id) || ']' AS lines
  FROM (
    SELECT createdAt, id,
      '[' || dE || ',' || pass || ',' || differences || ',' || json_quote(voidedAt) || ','
        || (instr(color, '"demo"') > 0) || ','
        || json_quote(nullif('[' || specification || ',' || standardColor || ']', ?)) || ']' AS line
    FROM inspections INDEXED BY inspectionsByStandard
    WHERE standardId = ? AND userId = ? AND (createdAt, id) > (?, ?) AND createdAt < ?
    ORDER BY createdAt, id LIMIT ${PAGE_SIZE}
  )`;

/**
 * A standard's inspections in a range of days, oldest first, with only the fields that
 * libs/inspection/statistics.js needs.
 */
export async function listBatches(userId, standardId, range = ALL_DATES) {
  const { start, end } = rangeBounds(range);
  const batches = [];
  const parsed = new Map();
  let after = [start ?? '', ''];
  let lastBasis = '';
  for (;;) {
    const known = lastBasis;
    const params = [known, standardId, userId, ...after, end ?? NEVER];
    const { count, last, lines } = await read((db) => db.getFirstAsync(PAGE, params));
    for (const [dE, pass, differences, voidedAt, isDemo, basis] of JSON.parse(lines ?? '[]')) {
      lastBasis = basis ?? known;
      if (!parsed.has(lastBasis)) parsed.set(lastBasis, JSON.parse(lastBasis));
      const [specification, standardColor] = parsed.get(lastBasis);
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
    if (count < PAGE_SIZE) return batches;
    after = [last.slice(0, last.indexOf(' ')), last.slice(last.indexOf(' ') + 1)];
  }
}

export const findInspection = (userId, id) =>
  selectRecord('SELECT * FROM inspections WHERE id = ? AND userId = ?', [id, userId]);
