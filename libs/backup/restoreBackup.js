import { adoptPhoto, listPhotoIds } from '../database/accounts.js';
import {
  markInspectedScans,
  mergeRecords,
  MissingStandardError,
  selectAwaitedPhotoIds,
  selectLibraryTime
} from '../database/backupRows.js';
import { PHONE, write } from '../database/connection.js';
import { putOwnLibrary } from '../database/ownLibraries.js';
import { putSetting, readSetting, writeSetting } from '../database/settings.js';
import { reporting } from '../errors/reportError.js';
import { removePhotoFile, writePhotoBytes } from '../photos/photoFiles';
import { libraryColorSchema, libraryFolder, RECORD_SCHEMAS, TABLES } from './format.js';
import { damaged } from './problem.js';
import { trackProgress } from './progress.js';

// Photo files are outside the transaction. This lists those that a restore may have written, from
// before the first one until the transaction ends.
const UNFINISHED = 'unfinishedRestore';

/** Removes the photo files of a restore that did not finish. Resolves to whether there was one. */
export async function clearUnfinishedRestore(userId) {
  const photoIds = await readSetting(userId, UNFINISHED);
  if (!photoIds) return false;
  const inUse = new Set(await listPhotoIds(userId));
  for (const id of photoIds) if (!inUse.has(id)) await removePhotoFile(userId, id);
  await writeSetting(userId, UNFINISHED, null);
  return true;
}

async function restoreRecords({ db, userId, backup, progress, outcome }) {
  for (const table of TABLES) {
    const count = backup.manifest.counts[table];
    await backup.forEachPage(
      { folder: table, count, schema: RECORD_SCHEMAS[table] },
      async (page) => {
        const { added, updated } = await mergeRecords(db, table, userId, page).catch((error) => {
          throw error instanceof MissingStandardError ? damaged(table, error) : error;
        });
        outcome.added += added;
        outcome.updated += updated;
        await progress.step();
      }
    );
  }
  await markInspectedScans(db, userId);
}

async function restoreLibraries({ db, userId, backup, progress, outcome }) {
  for (const library of backup.manifest.libraries) {
    const heldSince = await selectLibraryTime(db, userId, library.id);
    if (heldSince >= library.updatedAt) continue;
    const colors = [];
    const folder = libraryFolder(library);
    await backup.forEachPage(
      { folder, count: library.colorCount, schema: libraryColorSchema },
      (page) => {
        colors.push(...page);
        return progress.pause();
      }
    );
    await putOwnLibrary(db, userId, { ...library, colors }, progress.pause);
    outcome[heldSince ? 'updated' : 'added']++;
  }
}

async function restorePhotos({ db, userId, backup, progress }) {
  const awaited = await selectAwaitedPhotoIds(db, userId);
  for (const id of backup.manifest.photoIds) {
    if (awaited.has(id)) {
      const uri = await writePhotoBytes(userId, id, await backup.readPhoto(id, progress.pause));
      await adoptPhoto(db, userId, { id, uri });
    }
    await progress.step();
  }
}

async function restorePreferences({ db, userId, backup }, phonePreferences) {
  const { preferences, matchSources } = backup.manifest;
  await putSetting(db, PHONE, 'preferences', { ...phonePreferences, ...preferences });
  await putSetting(db, userId, 'matchSources', matchSources);
}

/**
 * Merges an openBackup into a user's records, whole or not at all. Given `phonePreferences`, it
 * stores the backup's over them. `task` is as for pacing. Resolves to the numbers `{ added, updated }` of
 * records and libraries.
 */
export async function restoreBackup(userId, { backup, phonePreferences }, task) {
  const { counts, photoIds } = backup.manifest;
  const progress = trackProgress(task);
  progress.expect(counts, photoIds);
  await clearUnfinishedRestore(userId);
  await writeSetting(userId, UNFINISHED, photoIds);
  try {
    return await write(async (db) => {
      const restore = { db, userId, backup, progress, outcome: { added: 0, updated: 0 } };
      await restoreRecords(restore);
      await restoreLibraries(restore);
      await restorePhotos(restore);
      if (phonePreferences) await restorePreferences(restore, phonePreferences);
      await putSetting(db, userId, UNFINISHED, null);
      await progress.step();
      return restore.outcome;
    });
  } catch (error) {
    // If this fails too, the next start does it.
    await clearUnfinishedRestore(userId).catch(reporting('Clearing an unfinished restore'));
    throw error;
  }
}
