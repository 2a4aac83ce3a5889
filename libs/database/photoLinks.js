import { write } from './connection.js';
import { insertJob, JobType } from './jobs.js';
import { selectRecord } from './rows.js';

const TABLES = ['scans', 'savedColors'];
const WITH_PHOTO = 'WHERE photoId = ? AND userId = ?';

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
    for (const table of TABLES) {
      await db.runAsync(`UPDATE ${table} SET photoUrl = ? ${WITH_PHOTO}`, [
        photoUrl,
        photoId,
        userId
      ]);
    }
  });

/** The record that a photo belongs to, as `{ scan, savedColor }`, with null for the other. */
export async function findPhotoOwner(userId, photoId) {
  const [scan, savedColor] = await Promise.all(
    TABLES.map((table) => selectRecord(`SELECT * FROM ${table} ${WITH_PHOTO}`, [photoId, userId]))
  );
  return { scan, savedColor };
}

/** Takes a photo off its record, and queues its deletion in place of any upload. */
export const unlinkPhoto = (userId, photoId) =>
  write(async (db) => {
    for (const table of TABLES) {
      await db.runAsync(
        `UPDATE ${table} SET photoId = NULL, photoUrl = NULL, updatedAt = ? ${WITH_PHOTO}`,
        [new Date().toISOString(), photoId, userId]
      );
    }
    await insertJob(db, { userId, type: JobType.deletePhoto, subject: photoId });
  });
