import { write } from './connection.js';
import { linkPhoto } from './photoLinks.js';
import { selectRecord, timeline, upsert } from './rows.js';

/** Also filters by `onlyInspected`. */
export const scanTimeline = timeline('scans', 'takenAt', ({ onlyInspected }) => ({
  trashed: 0,
  ...(onlyInspected && { inspected: 1 })
}));

export const findScan = (userId, id) =>
  selectRecord('SELECT * FROM scans WHERE id = ? AND userId = ? AND NOT trashed', [id, userId]);

/** For a transaction that stores more than the scan. */
export const insertScan = (db, userId, scan) =>
  upsert(db, 'scans', {
    id: scan.id,
    userId,
    takenAt: scan.takenAt,
    updatedAt: scan.takenAt,
    color: scan.color,
    deviceId: scan.deviceId,
    instrumentSerial: scan.instrumentSerial,
    instrumentModel: scan.instrumentModel,
    readings: scan.readings,
    spread: scan.spread
  });

export const storeScan = (userId, scan) => write((db) => insertScan(db, userId, scan));

/** `photo` is as for linkPhoto. */
export const annotateScan = (userId, { id, note }, photo) =>
  write(async (db) => {
    await db.runAsync('UPDATE scans SET note = ?, updatedAt = ? WHERE id = ? AND userId = ?', [
      note,
      new Date().toISOString(),
      id,
      userId
    ]);
    await linkPhoto(db, 'scans', { id, userId }, photo);
  });

/** A trashed scan is hidden everywhere, and can come back until emptyTrash. */
export const setScanTrashed = (userId, id, trashed) =>
  write((db) =>
    db.runAsync('UPDATE scans SET trashed = ? WHERE id = ? AND userId = ?', [trashed, id, userId])
  );

export const emptyTrash = (userId) =>
  write(async (db) => {
    const inTrash = 'FROM scans WHERE userId = ? AND trashed = 1';
    for (const scan of await db.getAllAsync(`SELECT id, userId ${inTrash}`, [userId])) {
      await linkPhoto(db, 'scans', scan, null);
    }
    await db.runAsync(`DELETE ${inTrash}`, [userId]);
  });
