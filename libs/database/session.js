import { PHONE, read, write } from './connection.js';
import { putSetting } from './settings.js';

// The row belongs to its user, so wiping the user also signs them out.
const KEY = 'session';

/** Like readSession, inside the caller's task. */
export async function selectSession(db) {
  const row = await db.getFirstAsync('SELECT value FROM settings WHERE key = ?', [KEY]);
  return row ? JSON.parse(row.value) : { status: 'signedOut', user: null };
}

/** Like writeSession, inside the caller's transaction. */
export async function putSession(db, session) {
  await db.runAsync('DELETE FROM settings WHERE key = ?', [KEY]);
  await putSetting(db, session.user?.id ?? PHONE, KEY, session);
}

/**
 * Who holds the phone: `{ status, user }`, where status is 'signedIn', 'expired' (the server
 * refused that user's token), 'guest' or 'signedOut'.
 */
export const readSession = () => read(selectSession);

export const writeSession = (session) => write((db) => putSession(db, session));
