import { write } from './connection.js';
import { selectRecord, selectRecords, timeline, upsert } from './rows.js';

export const inspectionTimeline = timeline('inspections', 'createdAt');

/** `inspection` is the result of inspect() with an id, a batchLabel and a note. */
export const storeInspection = (userId, inspection) =>
  write(async (db) => {
    await upsert(db, 'inspections', { ...inspection, userId, createdAt: new Date().toISOString() });
    await db.runAsync('UPDATE scans SET inspected = 1 WHERE id = ? AND userId = ?', [
      inspection.scanId,
      userId
    ]);
  });

export async function countInspectionsOf(userId, standardId) {
  const sql = 'SELECT count(*) AS total FROM inspections WHERE standardId = ? AND userId = ?';
  return (await selectRecord(sql, [standardId, userId])).total;
}

/**
 * The user's standards, the most recently used first. Each has the `lastIlluminant` and
 * `lastObserver` of its last inspection, or nulls.
 */
export const listStandards = (userId) =>
  selectRecords(
    `SELECT color.*, latest.illuminant AS lastIlluminant, latest.observer AS lastObserver
     FROM savedColors AS color LEFT JOIN inspections AS latest ON latest.rowid = (
       SELECT rowid FROM inspections WHERE standardId = color.id
       ORDER BY createdAt DESC, rowid DESC LIMIT 1
     )
     WHERE color.userId = ? AND color.isStandard
     ORDER BY latest.createdAt DESC, color.name COLLATE NOCASE`,
    [userId]
  );
