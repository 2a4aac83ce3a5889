import { read, write } from './connection.js';

/** The JSON value kept under `key` for a user or for PHONE, or null. */
export async function readSetting(userId, key) {
  const row = await read((db) =>
    db.getFirstAsync('SELECT value FROM settings WHERE userId = ? AND key = ?', [userId, key])
  );
  return row && JSON.parse(row.value);
}

/** Like writeSetting, inside the caller's transaction. */
export const putSetting = (db, userId, key, value) =>
  value === null
    ? db.runAsync('DELETE FROM settings WHERE userId = ? AND key = ?', [userId, key])
    : db.runAsync('REPLACE INTO settings VALUES (?, ?, ?)', [userId, key, JSON.stringify(value)]);

/** Keeps a JSON value under `key`; null removes it. */
export const writeSetting = (userId, key, value) =>
  write((db) => putSetting(db, userId, key, value));
