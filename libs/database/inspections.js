import { write } from './connection.js';
import { selectRecord, timeline, upsert } from './rows.js';

/** Also filters by `standardId`. */
export const inspectionTimeline = timeline('inspections', 'createdAt', ({ standardId }) =>
  standardId ? { standardId } : {}
);

/** `inspection` is the result of inspect() with an id, a batchLabel and a note. */
export const storeInspection = (userId, inspection) =>
  write(async (db) => {
    const now = new Date().toISOString();
    await upsert(db, 'inspections', { ...inspection, userId, createdAt: now, updatedAt: now });
    await db.runAsync('UPDATE scans SET inspected = 1 WHERE id = ? AND userId = ?', [
      inspection.scanId,
      userId
    ]);
    // A count and not a time, since a clock can be wrong.
    await db.runAsync(
      `UPDATE savedColors SET lastUsed =
         (SELECT coalesce(max(lastUsed), 0) + 1 FROM savedColors WHERE userId = ?) WHERE id = ?`,
      [userId, inspection.standardId]
    );
  });

export async function countInspectionsOf(userId, standardId) {
  const sql = 'SELECT count(*) AS total FROM inspections WHERE standardId = ? AND userId = ?';
  return (await selectRecord(sql, [standardId, userId])).total;
}
