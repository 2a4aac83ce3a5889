// NOT INDEXED reads the table in its own order; by the index of times, an import's rows lie scattered.
import { selectRecords } from './rows.js';

/** A user's folders as `{ folder, colorCount, version }`. Any change in one changes its version. */
export const listFolderVersions = (userId) =>
  selectRecords(
    `SELECT folder, count(*) AS colorCount,
       printf('%d %d %s %f', count(*), sum(rowid), max(updatedAt), total(unixepoch(updatedAt, 'subsec'))) AS version
     FROM savedColors NOT INDEXED WHERE userId = ? GROUP BY folder`,
    [userId]
  );

/** What matching needs of the saved colors in `folders`, oldest first. */
export const listColorsInFolders = (userId, folders) =>
  selectRecords(
    `SELECT id, name, code, brand, folder, color, sourceScanId FROM savedColors NOT INDEXED
     WHERE userId = ? AND folder IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
    [userId, JSON.stringify(folders)]
  );
