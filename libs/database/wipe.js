import { PHONE, write } from './connection.js';

// Inspections come before the standards that they refer to.
const USER_TABLES = ['inspections', 'savedColors', 'scans', 'jobs', 'settings'];
const PHONE_TABLES = ['libraries', 'instruments', 'jobs', 'settings'];

async function anyUserHasRows(db) {
  for (const table of USER_TABLES) {
    const sql = `SELECT 1 FROM ${table} WHERE userId <> ? LIMIT 1`;
    if (await db.getFirstAsync(sql, [PHONE])) return true;
  }
  return false;
}

/** Deletes all that a user has here. With no other user on the phone, every table is emptied. */
export const wipeUser = (userId) =>
  write(async (db) => {
    for (const table of USER_TABLES) {
      await db.runAsync(`DELETE FROM ${table} WHERE userId = ?`, [userId]);
    }
    if (await anyUserHasRows(db)) return;
    for (const table of PHONE_TABLES) await db.runAsync(`DELETE FROM ${table}`);
  });
