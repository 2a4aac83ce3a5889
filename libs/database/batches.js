import { ALL_DATES, rangeBounds } from '../text/dates.js';
import { read } from './connection.js';
import { selectRecord } from './rows.js';

const PAGE_SIZE = 4000;
// Sorts after every ISO date.
const NEVER = '9999';
const [DEMO, OTHER] = [{ origin: 'demo' }, {}];

const ROWS = `FROM inspections INDEXED BY inspectionsByStandard
  WHERE standardId = ? AND userId = ? AND (createdAt, id) > (?, ?) AND createdAt < ?
  ORDER BY createdAt, id`;
const BASIS = "'[' || specification || ',' || standardColor || ']'";
const listOf = (json) => `'[' || group_concat(${json}) || ']'`;

// One text for each column, since a row's trip from SQLite costs more than its figures. A batch's
// basis, its specification and its standard's color, is null where it is that of the page's first.
// group_concat keeps the order of a subquery with a limit; its own ORDER BY is far slower.
const PAGE = `
  WITH opening AS (SELECT specification, standardColor ${ROWS} LIMIT 1)
  SELECT max(createdAt || ' ' || id) AS last, (SELECT ${BASIS} FROM opening) AS firstBasis,
    ${listOf('dE')} AS dEs, ${listOf('pass')} AS passes, ${listOf('differences')} AS differences,
    ${listOf('isDemo')} AS demos, json_group_array(voidedAt) AS voidings,
    json_group_array(basis) AS bases
  FROM (
    SELECT createdAt, id, dE, pass, differences, voidedAt, color GLOB '*"demo"*' AS isDemo,
      iif(specification = (SELECT specification FROM opening)
        AND standardColor = (SELECT standardColor FROM opening), NULL, ${BASIS}) AS basis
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
    const { last, firstBasis, ...columns } = await page;
    if (!last) break;
    const column = (name) => JSON.parse(columns[name]);
    const passes = column('passes');
    // Asked for now, so that SQLite works while this page is parsed.
    page = passes.length === PAGE_SIZE && readAfter(...last.match(/^(\S+) (.*)$/s).slice(1));
    const [dEs, differences, demos, voidings, bases] = [
      'dEs',
      'differences',
      'demos',
      'voidings',
      'bases'
    ].map(column);
    bases.forEach((ownBasis, at) => {
      const basis = ownBasis ?? firstBasis;
      if (!parsed.has(basis)) parsed.set(basis, JSON.parse(basis));
      const [specification, standardColor] = parsed.get(basis);
      batches.push({
        dE: dEs[at],
        pass: passes[at] === 1,
        differences: differences[at],
        voidedAt: voidings[at],
        color: demos[at] ? DEMO : OTHER,
        specification,
        standardColor
      });
    });
  }
  return batches;
}

export const findInspection = (userId, id) =>
  selectRecord('SELECT * FROM inspections WHERE id = ? AND userId = ?', [id, userId]);
