import { libraryFromRuns } from '../matching/index.js';
import { write } from './connection.js';
import { readRuns } from './libraryPages.js';
import { selectRecords } from './rows.js';

/** The descriptions of the downloaded libraries. */
export async function listDownloadedLibraries() {
  const rows = await selectRecords('SELECT description FROM libraries');
  return rows.map((row) => JSON.parse(row.description));
}

/** Swaps in a library's `pages` whole, unless its download job was withdrawn meanwhile. */
export const installDownload = (jobId, description, pages) =>
  write(async (db) => {
    if (!(await db.getFirstAsync('SELECT id FROM jobs WHERE id = ?', [jobId]))) return;
    const { id } = description;
    await db.runAsync('DELETE FROM libraries WHERE id = ?', [id]);
    await db.runAsync('INSERT INTO libraries VALUES (?, ?)', [id, JSON.stringify(description)]);
    for (const [number, page] of pages.entries()) {
      await db.runAsync('INSERT INTO libraryPages VALUES (?, ?, ?)', [id, number, page]);
    }
  });

/** The matcher's form of the download with this description. */
export async function readDownload(description) {
  const { id, version } = description;
  const sql = `SELECT colors FROM libraryPages JOIN libraries ON id = libraryId
               WHERE id = ? AND json_extract(description, '$.version') = ?`;
  return libraryFromRuns(id, await readRuns(description, sql, [id, version]));
}

/** Removes a library's download, and any that is waiting. */
export const deleteDownload = (id) =>
  write(async (db) => {
    await db.runAsync('DELETE FROM jobs WHERE subject = ?', [id]);
    await db.runAsync('DELETE FROM libraries WHERE id = ?', [id]);
  });
