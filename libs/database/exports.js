// What Export reads beyond the lists of History and Saved.
import { selectRecords, timeline } from './rows.js';

/** Also filters by `folder`, where '' is the colors that have none. */
export const folderTimeline = timeline('savedColors', 'updatedAt', ({ folder }) =>
  typeof folder === 'string' ? { folder } : {}
);

export async function listFolderNames(userId) {
  const sql =
    'SELECT DISTINCT folder FROM savedColors WHERE userId = ? ORDER BY folder COLLATE NOCASE';
  return (await selectRecords(sql, [userId])).map(({ folder }) => folder);
}

/** The standards that have inspections, archived or not, and the one with the id `also`. */
export const listInspectedStandards = (userId, also = null) =>
  selectRecords(
    `SELECT id, name, code, folder, note, color, updatedAt FROM savedColors WHERE userId = ?
     AND (id = ? OR EXISTS (SELECT 1 FROM inspections WHERE standardId = savedColors.id))
     ORDER BY name COLLATE NOCASE`,
    [userId, also]
  );
