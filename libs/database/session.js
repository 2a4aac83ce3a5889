import { PHONE, write } from './connection.js';
import { selectRecord } from './rows.js';

// The row belongs to its user, so wiping the user also signs them out.
const KEY = 'session';

/**
 * Who holds the phone: `{ status, user }`, where status is 'signedIn', 'expired' (the server
 * refused that user's token), 'guest' or 'signedOut'.
 */
export async function readSession() {
  const row = await selectRecord('SELECT value FROM settings WHERE key = ?', [KEY]);
  return row ? JSON.parse(row.value) : { status: 'signedOut', user: null };
}

export const writeSession = (session) =>
  write(async (db) => {
    await db.runAsync('DELETE FROM settings WHERE key = ?', [KEY]);
    await db.runAsync('INSERT INTO settings VALUES (?, ?, ?)', [
      session.user?.id ?? PHONE,
      KEY,
      JSON.stringify(session)
    ]);
  });
