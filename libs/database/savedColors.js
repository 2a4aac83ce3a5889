import { write } from './connection.js';
import { linkPhoto } from './photoLinks.js';
import { selectRecords, timeline, upsert } from './rows.js';

export const savedColorTimeline = timeline('savedColors', 'updatedAt');

/** By folder, then by name. */
export const listSavedColors = (userId) =>
  selectRecords(
    'SELECT * FROM savedColors WHERE userId = ? ORDER BY folder COLLATE NOCASE, name COLLATE NOCASE',
    [userId]
  );

// "walls" joins an existing "Walls" instead of starting a second folder.
async function spellFolder(db, userId, { id, folder }) {
  const rows = await db.getAllAsync(
    'SELECT DISTINCT folder FROM savedColors WHERE userId = ? AND id <> ?',
    [userId, id]
  );
  return rows.find((row) => row.folder.toLowerCase() === folder.toLowerCase())?.folder ?? folder;
}

/** Creates or updates a saved color. `photo` is as for linkPhoto. */
export const storeSavedColor = (userId, saved, photo) =>
  write(async (db) => {
    await upsert(db, 'savedColors', {
      id: saved.id,
      userId,
      name: saved.name,
      code: saved.code,
      brand: saved.brand,
      folder: await spellFolder(db, userId, saved),
      color: saved.color,
      isStandard: saved.isStandard,
      specification: saved.specification,
      sourceScanId: saved.sourceScanId,
      note: saved.note,
      updatedAt: new Date().toISOString()
    });
    await linkPhoto(db, 'savedColors', { id: saved.id, userId }, photo);
  });

export const makeStandard = (userId, id, specification) =>
  write((db) =>
    db.runAsync(
      `UPDATE savedColors SET isStandard = 1, updatedAt = ?, specification = ?
       WHERE id = ? AND userId = ?`,
      [new Date().toISOString(), JSON.stringify(specification), id, userId]
    )
  );

/** The user's standards, the most recently used first. */
export const listStandards = (userId) =>
  selectRecords(
    `SELECT * FROM savedColors WHERE userId = ? AND isStandard
     ORDER BY lastUsed DESC, name COLLATE NOCASE`,
    [userId]
  );

export const archiveStandard = (userId, id) =>
  write((db) =>
    db.runAsync(
      'UPDATE savedColors SET isStandard = 0, updatedAt = ? WHERE id = ? AND userId = ?',
      [new Date().toISOString(), id, userId]
    )
  );

/** Fails while an inspection refers to the color: ask countInspectionsOf first. */
export const deleteSavedColor = (userId, id) =>
  write(async (db) => {
    await linkPhoto(db, 'savedColors', { id, userId }, null);
    await db.runAsync('DELETE FROM savedColors WHERE id = ? AND userId = ?', [id, userId]);
  });

/** The names of the five folders used most recently. */
export async function listFolders(userId) {
  const rows = await selectRecords(
    `SELECT folder FROM savedColors WHERE userId = ? AND folder <> ''
     GROUP BY folder ORDER BY max(updatedAt) DESC LIMIT 5`,
    [userId]
  );
  return rows.map((row) => row.folder);
}
