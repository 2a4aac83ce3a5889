import { ALL_DATES, rangeBounds } from '../text/dates.js';
import { read } from './connection.js';

const JSON_COLUMNS = new Set([
  'color',
  'standardColor',
  'readings',
  'specification',
  'failed',
  'differences'
]);
const BOOLEAN_COLUMNS = new Set(['inspected', 'trashed', 'isStandard', 'pass', 'refused']);

/** A row with its JSON parsed and its flags as booleans; null stays null. */
export function toRecord(row) {
  for (const name in row) {
    if (JSON_COLUMNS.has(name)) row[name] = JSON.parse(row[name]);
    else if (BOOLEAN_COLUMNS.has(name)) row[name] = Boolean(row[name]);
  }
  return row ?? null;
}

/** What a record's field is stored as. */
export const toColumn = (name, value = null) =>
  JSON_COLUMNS.has(name) && value !== null ? JSON.stringify(value) : value;

export const selectRecords = (sql, params = []) =>
  read(async (db) => (await db.getAllAsync(sql, params)).map(toRecord));

export const selectRecord = (sql, params) =>
  read(async (db) => toRecord(await db.getFirstAsync(sql, params)));

/** Inserts a record, or updates the one with its id, so that saving twice leaves one row. */
export function upsert(db, table, record) {
  const names = Object.keys(record);
  return db.runAsync(
    `INSERT INTO ${table} (${names}) VALUES (${names.map(() => '?')})
     ON CONFLICT (id) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`)}
     WHERE userId = excluded.userId`,
    names.map((name) => toColumn(name, record[name]))
  );
}

/**
 * Reads a table newest first, a page at a time, for `{ userId, range?, after?, limit }`.
 * `after` is the last record of the page before; seeking to it costs the same at any depth.
 * `equalsFor(filter)` gives further `{ column: value }` conditions.
 */
export function timeline(table, timeColumn, equalsFor = () => ({})) {
  function where(filter) {
    const { start, end } = rangeBounds(filter.range ?? ALL_DATES);
    const equals = { userId: filter.userId, ...equalsFor(filter) };
    const terms = Object.entries(equals).map(([column, value]) => [`${column} = ?`, value]);
    if (start) terms.push([`${timeColumn} >= ?`, start]);
    if (filter.after) {
      terms.push([`(${timeColumn}, id) < (?, ?)`, filter.after[timeColumn], filter.after.id]);
    } else if (end) {
      terms.push([`${timeColumn} < ?`, end]);
    }
    return [terms.map(([sql]) => sql).join(' AND '), terms.flatMap(([, ...params]) => params)];
  }
  /** `[sql, params]` of a page. */
  function pageQuery(filter) {
    const [conditions, params] = where(filter);
    return [
      `SELECT * FROM ${table} WHERE ${conditions} ORDER BY ${timeColumn} DESC, id DESC LIMIT ?`,
      [...params, filter.limit]
    ];
  }
  return {
    pageQuery,
    page: (filter) => selectRecords(...pageQuery(filter)),
    async count(filter) {
      const [conditions, params] = where(filter);
      const sql = `SELECT count(*) AS total FROM ${table} WHERE ${conditions}`;
      return (await selectRecord(sql, params)).total;
    }
  };
}
