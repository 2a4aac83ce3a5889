import { v4 as uuid } from 'uuid';
import { colorValue } from '../color/index.js';
import { COLORS_PER_PAGE, pagesOf } from '../libraries/pages.js';
import { previewOf } from '../libraries/preview.js';
import { libraryFromRuns } from '../matching/index.js';
import { write } from './connection.js';
import { readRuns } from './libraryPages.js';
import { selectRecord, selectRecords } from './rows.js';

const COLUMNS = 'id, name, version, colorCount, strip, importKey, updatedAt';
const DELETE = 'DELETE FROM ownLibraries WHERE userId = ? AND id = ?';

/** A user's own libraries. A `version` is a token that changes with each update. */
export const listOwnLibraries = (userId) =>
  selectRecords(`SELECT ${COLUMNS} FROM ownLibraries WHERE userId = ? ORDER BY id`, [userId]);

async function idOfImport(db, userId, importKey) {
  const sql = 'SELECT id FROM ownLibraries WHERE userId = ? AND importKey = ?';
  return (await db.getFirstAsync(sql, [userId, importKey]))?.id;
}

/**
 * Within a transaction, stores `colors`, each `{ name, code, color }`, as a user's own library. It
 * replaces the one with its `id`, or else with its `importKey`. Resolves to the id.
 * `onPage(fractionDone)` is awaited after each page.
 */
export async function putOwnLibrary(db, userId, library, onPage = () => {}) {
  const { name, importKey = null, updatedAt = new Date().toISOString() } = library;
  const id = library.id ?? (await idOfImport(db, userId, importKey)) ?? uuid();
  const colors = library.colors.map((each) => ({
    code: each.code ?? '',
    name: each.name,
    ...each.color
  }));
  await db.runAsync(DELETE, [userId, id]);
  await db.runAsync(
    `INSERT INTO ownLibraries (userId, ${COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [userId, id, name, uuid(), colors.length, previewOf(colors).strip, importKey, updatedAt]
  );
  let number = 0;
  for (const page of pagesOf(colors)) {
    await db.runAsync('INSERT INTO ownLibraryPages VALUES (?, ?, ?, ?)', [
      userId,
      id,
      number++,
      page
    ]);
    await onPage(number / Math.ceil(colors.length / COLORS_PER_PAGE));
  }
  return id;
}

export const deleteOwnLibrary = (userId, id) => write((db) => db.runAsync(DELETE, [userId, id]));

/** The matcher's form of one of listOwnLibraries. */
export async function readOwnLibrary(userId, listed) {
  const { id, version } = listed;
  const sql = `SELECT colors FROM ownLibraryPages AS pages
               JOIN ownLibraries AS own ON own.userId = pages.userId AND id = libraryId
               WHERE own.userId = ? AND id = ? AND version = ?`;
  return libraryFromRuns(id, await readRuns(listed, sql, [userId, id, version]));
}

/** The colors of a user's own library, as putOwnLibrary takes them. */
export async function readOwnColors(userId, id) {
  const sql = `SELECT ${COLUMNS} FROM ownLibraries WHERE userId = ? AND id = ?`;
  const listed = await selectRecord(sql, [userId, id]);
  if (!listed) throw new Error(`There is no library ${id}`);
  const library = await readOwnLibrary(userId, listed);
  return library.names.map((name, index) => {
    const { code, ...value } = library.colorAt(index);
    return { name, code, color: colorValue({ ...value, origin: 'imported' }) };
  });
}
