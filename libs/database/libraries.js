import { write } from './connection.js';
import { selectRecord, selectRecords } from './rows.js';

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

/** Other reads go between the pages. Rejects if another version is swapped in meanwhile. */
export async function readDownloadedColors({ id, version, colorCount }) {
  const colors = [];
  for (let page = 0; colors.length < colorCount; page++) {
    const row = await selectRecord(
      `SELECT colors FROM libraryPages JOIN libraries ON id = libraryId
       WHERE id = ? AND json_extract(description, '$.version') = ? AND page = ?`,
      [id, version, page]
    );
    if (!row) throw new Error(`Version ${version} of ${id} is not installed`);
    colors.push(...JSON.parse(row.colors));
  }
  return colors;
}

/** Removes a library's download, and any that is waiting. */
export const deleteDownload = (id) =>
  write(async (db) => {
    await db.runAsync('DELETE FROM jobs WHERE subject = ?', [id]);
    await db.runAsync('DELETE FROM libraries WHERE id = ?', [id]);
  });
