import { read, write } from './connection.js';
import { selectRecords } from './rows.js';

// Short enough that the screen answers between pages.
const COLORS_PER_PAGE = 1000;

/** The descriptions of the downloaded libraries. */
export async function listDownloadedLibraries() {
  const rows = await selectRecords('SELECT description FROM libraries');
  return rows.map((row) => JSON.parse(row.description));
}

/** Swaps a library in whole, unless its download job was withdrawn meanwhile. */
export const installDownload = (jobId, description, colors) =>
  write(async (db) => {
    if (!(await db.getFirstAsync('SELECT id FROM jobs WHERE id = ?', [jobId]))) return;
    const { id } = description;
    await db.runAsync('DELETE FROM libraries WHERE id = ?', [id]);
    await db.runAsync('INSERT INTO libraries VALUES (?, ?)', [id, JSON.stringify(description)]);
    for (let page = 0; page * COLORS_PER_PAGE < colors.length; page++) {
      const slice = colors.slice(page * COLORS_PER_PAGE, (page + 1) * COLORS_PER_PAGE);
      await db.runAsync('INSERT INTO libraryPages VALUES (?, ?, ?)', [
        id,
        page,
        JSON.stringify(slice)
      ]);
    }
  });

export const readDownloadedColors = (id) =>
  read(async (db) => {
    const colors = [];
    const sql = 'SELECT colors FROM libraryPages WHERE libraryId = ? AND page = ?';
    for (let page = 0; ; page++) {
      const row = await db.getFirstAsync(sql, [id, page]);
      if (!row) return colors;
      colors.push(...JSON.parse(row.colors));
    }
  });

/** Removes a library's download, and any that is waiting. */
export const deleteDownload = (id) =>
  write(async (db) => {
    await db.runAsync('DELETE FROM jobs WHERE subject = ?', [id]);
    await db.runAsync('DELETE FROM libraries WHERE id = ?', [id]);
  });
