// Records on their way to and from a backup. Each function runs inside the caller's task.
import { insertJob, JobType } from './jobs.js';
import { toColumn, toRecord } from './rows.js';
import { PHOTO_TABLES } from './tables.js';

// An id is unique on the phone. Where another user holds it, a restored record gets a tag after it.
// Backups never hold the tag, so a record is known again wherever it has been.
const TAG = '~';
const untagged = (id) => id && id.split(TAG)[0];

/** The fields that hold another record's id, with its table. */
const REFERENCES = {
  scans: {},
  savedColors: { sourceScanId: 'scans' },
  inspections: { scanId: 'scans', standardId: 'savedColors' }
};

// These change without an edit, so the phone's own value stands.
const NOT_EDITS = ['id', 'lastUsed', 'inspected'];

// A label that was corrected on another phone does not undo a voiding.
const SET_ONCE = ['voidedAt', 'voidReason'];

const notTrashed = (table) => (table === 'scans' ? 'AND NOT trashed' : '');

export async function countRecords(db, table, userId) {
  const sql = `SELECT count(*) AS total FROM ${table} WHERE userId = ? ${notTrashed(table)}`;
  return (await db.getFirstAsync(sql, [userId])).total;
}

/** Awaits `onPage(records)` with the `fields` of all of a user's records, oldest row first. */
export async function forEachPage(db, table, { userId, fields, pageSize }, onPage) {
  const idFields = ['id', ...Object.keys(REFERENCES[table])];
  // The plus keeps SQLite on the rowid, where each page starts without a sort.
  const sql = `SELECT rowid AS position, ${fields} FROM ${table}
               WHERE rowid > ? AND +userId = ? ${notTrashed(table)} ORDER BY rowid LIMIT ?`;
  for (let after = 0; ;) {
    const rows = await db.getAllAsync(sql, [after, userId, pageSize]);
    if (rows.length === 0) return;
    after = rows.at(-1).position;
    for (const row of rows) {
      row.position = undefined;
      for (const field of idFields) row[field] = untagged(row[field]);
    }
    await onPage(rows.map(toRecord));
  }
}

/** For a backup's ids: the user's `own` rows by those ids, and the ids that are `taken` by others. */
async function findHolders(db, table, userId, ids) {
  const photo = PHOTO_TABLES.includes(table) ? 'photoId' : 'NULL AS photoId';
  const rows = await db.getAllAsync(
    `SELECT value AS wanted, held.id, userId, updatedAt, ${photo}, (1 ${notTrashed(table)}) AS shown
     FROM json_each(?) CROSS JOIN ${table} AS held
     ON held.id = value OR held.id BETWEEN value || '${TAG}' AND value || '${TAG}${TAG}'`,
    [JSON.stringify(ids)]
  );
  const holders = { own: new Map(), taken: new Set() };
  for (const row of rows) {
    if (row.userId === userId) holders.own.set(row.wanted, row);
    else holders.taken.add(row.id);
  }
  return holders;
}

/** An inspection in a backup whose standard is neither there nor among the user's colors. */
export class MissingStandardError extends Error {}

async function resolveReferences(db, table, userId, records) {
  for (const [field, target] of Object.entries(REFERENCES[table])) {
    const ids = new Set(records.map((record) => record[field]).filter(Boolean));
    const { own } = await findHolders(db, target, userId, [...ids]);
    for (const record of records) {
      const found = own.get(record[field]);
      if (found) record[field] = found.id;
      else if (field === 'standardId') throw new MissingStandardError();
    }
  }
}

function upsertAll(db, table, userId, records) {
  const fields = Object.keys(records[0]);
  const updates = fields
    .filter((name) => !NOT_EDITS.includes(name))
    .map((name) =>
      SET_ONCE.includes(name)
        ? `${name} = coalesce(${name}, excluded.${name})`
        : `${name} = excluded.${name}`
    );
  if (PHOTO_TABLES.includes(table)) {
    updates.push('photoUrl = iif(photoId IS excluded.photoId, photoUrl, NULL)');
  }
  const row = `(?, ${fields.map(() => '?')})`;
  const values = [];
  for (const record of records) {
    values.push(userId);
    for (const name of fields) values.push(toColumn(name, record[name]));
  }
  return db.runAsync(
    `INSERT INTO ${table} (userId, ${fields}) VALUES ${records.map(() => row)}
     ON CONFLICT (id) DO UPDATE SET ${updates} WHERE userId = excluded.userId`,
    values
  );
}

/**
 * Adds the records that the user lacks, and updates those that the backup has edited later. A
 * photo that is new to a record is left with no photoUrl. Resolves to `{ added, updated }`.
 */
export async function mergeRecords(db, table, userId, records) {
  const ids = records.map(({ id }) => id);
  const { own, taken } = await findHolders(db, table, userId, ids);
  const outcome = { added: 0, updated: 0 };
  const changed = [];
  for (const record of records) {
    const held = own.get(record.id);
    const isNewer = !held || record.updatedAt > held.updatedAt;
    if (held && !held.shown) {
      await db.runAsync('UPDATE scans SET trashed = 0 WHERE id = ?', [held.id]);
    }
    if (!held?.shown) outcome.added++;
    else if (isNewer) outcome.updated++;
    if (!isNewer) continue;
    if (held?.photoId && held.photoId !== record.photoId) {
      await insertJob(db, { userId, type: JobType.deletePhoto, subject: held.photoId });
    }
    if (held) record.id = held.id;
    else if (taken.has(record.id)) record.id += TAG + userId.slice(0, 8);
    changed.push(record);
  }
  if (changed.length > 0) {
    await resolveReferences(db, table, userId, changed);
    await upsertAll(db, table, userId, changed);
  }
  return outcome;
}

/** An inspection can arrive for a scan that the phone already had. */
export const markInspectedScans = (db, userId) =>
  db.runAsync(
    `UPDATE scans SET inspected = 1 WHERE id IN (SELECT scanId FROM inspections WHERE userId = ?)
     AND +userId = ? AND NOT inspected`,
    [userId, userId]
  );

/** The ids of the photos that a user's records name, and that have yet to get a file. */
export async function selectAwaitedPhotoIds(db, userId) {
  const ids = new Set();
  for (const table of PHOTO_TABLES) {
    const sql = `SELECT photoId FROM ${table} WHERE photoId IS NOT NULL AND photoUrl IS NULL AND +userId = ?`;
    for (const { photoId } of await db.getAllAsync(sql, [userId])) ids.add(photoId);
  }
  return ids;
}

/** When the user's own library with that id was last changed; undefined if there is none. */
export async function selectLibraryTime(db, userId, id) {
  const sql = 'SELECT updatedAt FROM ownLibraries WHERE userId = ? AND id = ?';
  return (await db.getFirstAsync(sql, [userId, id]))?.updatedAt;
}
