// What Export reads beyond the lists of History and Saved.
import { selectRecord, selectRecords, timeline } from './rows.js';
import { scanTimeline } from './scans.js';

function unpackScan([id, takenAt, note, readingCount, spread, serial, model], colorText) {
  return {
    id,
    takenAt,
    note,
    color: JSON.parse(colorText),
    bandsText: colorText.slice(colorText.indexOf('[') + 1, colorText.indexOf(']')),
    readingCount: readingCount ?? 1,
    spread,
    instrumentSerial: serial,
    instrumentModel: model
  };
}

/**
 * The scans' timeline for a large export. A page comes as two texts, since each cell costs a call
 * into SQLite, and `bandsText` is a spectrum as stored, since printing numbers is slow.
 */
export const packedScanTimeline = {
  count: (filter) => scanTimeline.count(filter),
  async page(filter) {
    const [page, params] = scanTimeline.pageQuery(filter);
    const { fields, colors } = await selectRecord(
      `SELECT group_concat(color, char(10)) AS colors, json_group_array(json_array(
         id, takenAt, note, json_array_length(readings), spread, instrumentSerial, instrumentModel
       )) AS fields FROM (${page})`,
      params
    );
    const colorTexts = colors?.split('\n');
    return JSON.parse(fields).map((scan, index) => unpackScan(scan, colorTexts[index]));
  }
};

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
