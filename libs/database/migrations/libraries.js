import { packPage } from '../../libraries/pages.js';
import { previewOf, sampleOf } from '../../libraries/preview.js';

async function packDownload(db, { id, description }) {
  const samples = [];
  for (let page = 0; ; page++) {
    const place = [id, page];
    const where = 'WHERE libraryId = ? AND page = ?';
    const row = await db.getFirstAsync(`SELECT colors FROM libraryPages ${where}`, place);
    if (!row) break;
    const colors = JSON.parse(row.colors);
    samples.push(...sampleOf(colors));
    await db.runAsync(`UPDATE libraryPages SET colors = ? ${where}`, [packPage(colors), ...place]);
  }
  const previewed = { ...JSON.parse(description), ...previewOf(samples) };
  await db.runAsync('UPDATE libraries SET description = ? WHERE id = ?', [
    JSON.stringify(previewed),
    id
  ]);
}

/** Packs the pages of downloaded libraries, and adds the tables for users' own libraries. */
export async function packLibraries(db) {
  for (const library of await db.getAllAsync('SELECT * FROM libraries')) {
    await packDownload(db, library);
  }
  await db.execAsync(`
    CREATE TABLE ownLibraries (
      userId TEXT NOT NULL, id TEXT NOT NULL, name TEXT NOT NULL, version TEXT NOT NULL,
      colorCount INTEGER NOT NULL, strip TEXT NOT NULL, importKey TEXT, updatedAt TEXT NOT NULL,
      PRIMARY KEY (userId, id)
    );
    CREATE TABLE ownLibraryPages (
      userId TEXT NOT NULL, libraryId TEXT NOT NULL, page INTEGER NOT NULL, colors TEXT NOT NULL,
      PRIMARY KEY (userId, libraryId, page),
      FOREIGN KEY (userId, libraryId) REFERENCES ownLibraries (userId, id) ON DELETE CASCADE
    )`);
}
