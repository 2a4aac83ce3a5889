import { write } from './connection.js';
import { selectRecord, selectRecords, timeline, upsert } from './rows.js';
import { insertScan } from './scans.js';

/** Also filters by `standardId`. */
export const inspectionTimeline = timeline('inspections', 'createdAt', ({ standardId }) =>
  standardId ? { standardId } : {}
);

/** The standard inspected against last, or the user's only one; else null. */
export async function findSuggestedStandard(userId) {
  const [first, second] = await selectRecords(
    `SELECT * FROM savedColors NOT INDEXED WHERE userId = ? AND isStandard
     ORDER BY lastUsed DESC LIMIT 2`,
    [userId]
  );
  return first && (first.lastUsed || !second) ? first : null;
}

/** The last batch that the user labelled for a standard. By row, since a clock can be wrong. */
export const findLastBatch = (userId, standardId) =>
  selectRecord(
    `SELECT batchLabel, voidedAt FROM inspections NOT INDEXED
     WHERE rowid IN (SELECT rowid FROM inspections WHERE standardId = ?)
       AND userId = ? AND batchLabel <> '' AND importKey IS NULL
     ORDER BY rowid DESC LIMIT 1`,
    [standardId, userId]
  );

async function insertInspection(db, userId, inspection) {
  const now = new Date().toISOString();
  await upsert(db, 'inspections', { createdAt: now, ...inspection, userId, updatedAt: now });
  await db.runAsync('UPDATE scans SET inspected = 1 WHERE id = ? AND userId = ?', [
    inspection.scanId,
    userId
  ]);
  // A count and not a time, since a clock can be wrong.
  await db.runAsync(
    `UPDATE savedColors SET lastUsed =
       (SELECT coalesce(max(lastUsed), 0) + 1 FROM savedColors NOT INDEXED WHERE userId = ?)
     WHERE id = ?`,
    [userId, inspection.standardId]
  );
}

/** `inspection` is the result of inspect() with an id, a batchLabel and a note. */
export const storeInspection = (userId, inspection) =>
  write((db) => insertInspection(db, userId, inspection));

/** Stores each `{ scan, inspection }`, all or none. */
export const storeBatches = (userId, batches) =>
  write(async (db) => {
    for (const { scan, inspection } of batches) {
      await insertScan(db, userId, scan);
      await insertInspection(db, userId, inspection);
    }
  });

export const relabelInspection = (userId, id, { batchLabel, note }) =>
  write((db) =>
    db.runAsync(
      'UPDATE inspections SET batchLabel = ?, note = ?, updatedAt = ? WHERE id = ? AND userId = ?',
      [batchLabel, note, new Date().toISOString(), id, userId]
    )
  );

/** An inspection that is already void keeps its first reason. */
export const markVoid = (userId, id, reason) =>
  write((db) => {
    const now = new Date().toISOString();
    return db.runAsync(
      `UPDATE inspections SET voidedAt = ?, voidReason = ?, updatedAt = ?
       WHERE id = ? AND userId = ? AND voidedAt IS NULL`,
      [now, reason, now, id, userId]
    );
  });

export async function countInspectionsOf(userId, standardId) {
  // The standard tells whose they are, so that the index alone can count them.
  const sql = `SELECT count(*) AS total FROM inspections
    WHERE standardId = (SELECT id FROM savedColors WHERE id = ? AND userId = ?)`;
  return (await selectRecord(sql, [standardId, userId])).total;
}
