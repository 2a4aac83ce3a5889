// The accounts that have used this phone, so that records can be found after the server forgets one.
import { read, write } from './connection.js';
import { insertJob, JobType } from './jobs.js';
import { readSetting, writeSetting } from './settings.js';
import { PHOTO_TABLES, RECORD_TABLES } from './tables.js';

export const ACCOUNT_KEY = 'account';

/** `{ email, provider, heirId? }`, where heirId is a later account that has proved to be theirs. */
export const readAccount = (userId) => readSetting(userId, ACCOUNT_KEY);
export const writeAccount = (userId, account) => writeSetting(userId, ACCOUNT_KEY, account);

/** Every account, as `{ id, email, provider, heirId? }`. */
export async function listAccounts() {
  const rows = await read((db) =>
    db.getAllAsync('SELECT userId, value FROM settings WHERE key = ?', [ACCOUNT_KEY])
  );
  return rows.map(({ userId, value }) => ({ ...JSON.parse(value), id: userId }));
}

export const hasRecords = (userId) =>
  read(async (db) => {
    for (const table of RECORD_TABLES) {
      const sql = `SELECT 1 FROM ${table} WHERE userId = ? LIMIT 1`;
      if (await db.getFirstAsync(sql, [userId])) return true;
    }
    return false;
  });

/** The ids of the photos that a user's records show, inside the caller's task. */
export async function selectPhotoIds(db, userId) {
  const from = (table) => `SELECT photoId FROM ${table} WHERE userId = ? AND photoId IS NOT NULL`;
  const rows = await db.getAllAsync(
    PHOTO_TABLES.map(from).join(' UNION '),
    PHOTO_TABLES.map(() => userId)
  );
  return rows.map(({ photoId }) => photoId);
}

export const listPhotoIds = (userId) => read((db) => selectPhotoIds(db, userId));

/** Points a user's records at a photo's file on this phone, and queues its upload. */
export async function adoptPhoto(db, userId, { id, uri }) {
  for (const table of PHOTO_TABLES) {
    // The plus makes SQLite search by photo, and not through all of the user's rows.
    await db.runAsync(`UPDATE ${table} SET photoUrl = ? WHERE photoId = ? AND +userId = ?`, [
      uri,
      id,
      userId
    ]);
  }
  if (uri) await insertJob(db, { userId, type: JobType.uploadPhoto, subject: id });
}

/** Gives one user's records to another. `photos` are `{ id, uri }`, already in the new place. */
export const transferRecords = (fromId, toId, photos) =>
  write(async (db) => {
    await db.execAsync('PRAGMA defer_foreign_keys = ON');
    for (const table of RECORD_TABLES) {
      await db.runAsync(`UPDATE OR IGNORE ${table} SET userId = ? WHERE userId = ?`, [
        toId,
        fromId
      ]);
    }
    for (const photo of photos) await adoptPhoto(db, toId, photo);
  });
