// What an import reads and writes. Each function runs inside its transaction.
import { toColumn, toRecord } from './rows.js';

/** Inserts records with the same fields in one statement, which is several times as fast. */
export function insertAll(db, table, records) {
  const names = Object.keys(records[0]);
  const rows = records.map((record) => names.map((name) => toColumn(name, record[name])));
  return db.runAsync(
    `INSERT INTO ${table} (${names})
     SELECT ${names.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`,
    [JSON.stringify(rows)]
  );
}

/** The saved colors that imports brought, by their importKey: `{ id, isStandard, folder }`. */
export async function importedColors(db, userId) {
  const rows = await db.getAllAsync(
    'SELECT importKey, id, isStandard, folder FROM savedColors WHERE userId = ? AND importKey NOT NULL',
    [userId]
  );
  return new Map(rows.map((row) => [row.importKey, row]));
}

export const savedColorById = async (db, id) =>
  toRecord(await db.getFirstAsync('SELECT * FROM savedColors WHERE id = ?', [id]));

export async function standardsNamed(db, userId, name) {
  const sql = 'SELECT * FROM savedColors WHERE userId = ? AND isStandard AND name = ?';
  return (await db.getAllAsync(sql, [userId, name])).map(toRecord);
}

/** Stars a saved color. One that was a standard before keeps its specification. */
export const starKeepingSpecification = (db, id, specification) =>
  db.runAsync(
    `UPDATE savedColors SET isStandard = 1, specification = coalesce(specification, ?), updatedAt = ?
     WHERE id = ?`,
    [JSON.stringify(specification), new Date().toISOString(), id]
  );

/** A standard's inspections as `{ importKey, createdAt, color }`; an imported one has no color. */
export async function batchesOf(db, standardId) {
  const rows = await db.getAllAsync(
    `SELECT importKey, createdAt, iif(importKey IS NULL, color, NULL) AS color
     FROM inspections WHERE standardId = ?`,
    [standardId]
  );
  return rows.map(toRecord);
}
