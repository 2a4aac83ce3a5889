import { inNaturalOrder } from '../records/naturalOrder.js';
import { write } from './connection.js';
import { linkPhoto } from './photoLinks.js';
import { selectRecord, selectRecords, timeline, upsert } from './rows.js';

export const savedColorTimeline = timeline('savedColors', 'updatedAt');

// How many of a folder's colors its strip shows.
const STRIP_LENGTH = 12;

// Through the index by time, thousands of colors would be read by jumping between pages.
const OF_USER = 'FROM savedColors NOT INDEXED WHERE userId = ?';

export const findSavedColor = (userId, id) =>
  selectRecord('SELECT * FROM savedColors WHERE id = ? AND userId = ?', [id, userId]);

/** The user's colors in natural order: all of them, or those of one folder ('' for none). */
export async function listSavedColors(userId, folder = null) {
  const colors = await selectRecords(`SELECT * ${OF_USER} AND folder = coalesce(?, folder)`, [
    userId,
    folder
  ]);
  return inNaturalOrder(colors);
}

/**
 * `{ name, count, updatedAt, strip }` for each folder, in natural order; '' is no folder.
 * `strip` is its first colors as JSON, to be parsed only for the folders that come into view.
 */
export async function listFolders(userId) {
  const folders = await selectRecords(
    `SELECT name, count, updatedAt, (
       SELECT '[' || group_concat(color) || ']' FROM savedColors
       WHERE rowid IN (SELECT value FROM json_each(members) LIMIT ?)
     ) AS strip FROM (
       SELECT folder AS name, count(*) AS count, max(updatedAt) AS updatedAt,
         json_group_array(rowid) AS members ${OF_USER} GROUP BY folder
     )`,
    [STRIP_LENGTH, userId]
  );
  return inNaturalOrder(folders);
}

/**
 * The spelling of the user's folder, so that "walls" joins "Walls" instead of starting another.
 * The color `exceptId` has no say, since a folder of one color may be respelled through it.
 */
export async function spellFolder(db, userId, folder, exceptId = '') {
  const rows = await db.getAllAsync(`SELECT DISTINCT folder ${OF_USER} AND id <> ?`, [
    userId,
    exceptId
  ]);
  return rows.find((row) => row.folder.toLowerCase() === folder.toLowerCase())?.folder ?? folder;
}

export const renameSavedFolder = (userId, folder, name) =>
  write((db) =>
    db.runAsync(
      'UPDATE savedColors SET folder = ?, updatedAt = ? WHERE folder = ? AND userId = ?',
      [name, new Date().toISOString(), folder, userId]
    )
  );

/** Creates or updates a saved color. `photo` is as for linkPhoto. */
export const storeSavedColor = (userId, saved, photo) =>
  write(async (db) => {
    await upsert(db, 'savedColors', {
      id: saved.id,
      userId,
      name: saved.name,
      code: saved.code,
      brand: saved.brand,
      folder: await spellFolder(db, userId, saved.folder, saved.id),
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
export async function listStandards(userId) {
  const standards = await selectRecords(`SELECT * ${OF_USER} AND isStandard`, [userId]);
  return inNaturalOrder(standards).sort((one, other) => other.lastUsed - one.lastUsed);
}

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
