import { write } from './connection.js';
import { insertJob, JobType } from './jobs.js';

/**
 * Gives a scan or saved color the stored photo `{ id, uri }`, or none for null, and queues the
 * upload and the old photo's deletion in the same transaction. Undefined changes nothing.
 */
export async function linkPhoto(db, table, { id, userId }, photo) {
  if (photo === undefined) return;
  const owned = 'WHERE id = ? AND userId = ?';
  const row = await db.getFirstAsync(`SELECT photoId FROM ${table} ${owned}`, [id, userId]);
  if (row.photoId) await insertJob(db, { userId, type: JobType.deletePhoto, subject: row.photoId });
  if (photo) await insertJob(db, { userId, type: JobType.uploadPhoto, subject: photo.id });
  await db.runAsync(`UPDATE ${table} SET photoId = ?, photoUrl = ? ${owned}`, [
    photo?.id ?? null,
    photo?.uri ?? null,
    id,
    userId
  ]);
}

/** Swaps a photo's local URI for its address on the server. */
export const recordUploadedPhoto = (userId, photoId, photoUrl) =>
  write(async (db) => {
    for (const table of ['scans', 'savedColors']) {
      await db.runAsync(`UPDATE ${table} SET photoUrl = ? WHERE photoId = ? AND userId = ?`, [
        photoUrl,
        photoId,
        userId
      ]);
    }
  });
