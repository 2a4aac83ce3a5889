import { strToU8 } from 'fflate';
import { selectPhotoIds } from '../database/accounts.js';
import { countRecords, forEachPage } from '../database/backupRows.js';
import { read } from '../database/connection.js';
import { listOwnLibraries, readOwnColors } from '../database/ownLibraries.js';
import { readSetting } from '../database/settings.js';
import { readPhotoBytes } from '../photos/photoFiles';
import {
  fieldsOf,
  FORMAT,
  libraryFolder,
  MANIFEST,
  pageName,
  photoName,
  ROWS_PER_PAGE,
  TABLES,
  VERSION
} from './format.js';
import { trackProgress } from './progress.js';
import { createZipWriter } from './zipWriter.js';

const addJson = (zip, name, value) => zip.add(name, strToU8(JSON.stringify(value)));

/** One task reads all records, so that no inspection can get in without its standard. */
const addRecords = (zip, userId, progress) =>
  read(async (db) => {
    const counts = {};
    for (const table of TABLES) counts[table] = await countRecords(db, table, userId);
    progress.expect(counts, await selectPhotoIds(db, userId));
    const photoIds = new Set();
    for (const table of TABLES) {
      let index = 0;
      const request = { userId, fields: fieldsOf(table), pageSize: ROWS_PER_PAGE };
      await forEachPage(db, table, request, async (records) => {
        await addJson(zip, pageName(table, index++), records);
        for (const { photoId } of records) if (photoId) photoIds.add(photoId);
        await progress.step();
      });
    }
    return { counts, photoIds };
  });

async function addLibrary(zip, userId, { id, name, importKey, updatedAt }, progress) {
  const colors = await readOwnColors(userId, id);
  for (let index = 0; index * ROWS_PER_PAGE < colors.length; index++) {
    const page = colors.slice(index * ROWS_PER_PAGE, (index + 1) * ROWS_PER_PAGE);
    await addJson(zip, pageName(libraryFolder({ id }), index), page);
    await progress.pause();
  }
  return { id, name, colorCount: colors.length, importKey, updatedAt };
}

/**
 * Passes a backup of all that `user` has to `append(bytes)`, a page or a photo at a time.
 * `task` is as for pacing. Resolves to its manifest.
 */
export async function writeBackup({ user, preferences }, append, task) {
  const progress = trackProgress(task);
  const zip = createZipWriter(append, progress.pause);
  const createdAt = new Date().toISOString();
  const { counts, photoIds: linkedIds } = await addRecords(zip, user.id, progress);

  const photoIds = [];
  for (const id of linkedIds) {
    const bytes = await readPhotoBytes(user.id, id);
    if (bytes) {
      await zip.add(photoName(id), bytes);
      photoIds.push(id);
    }
    await progress.step();
  }

  const libraries = [];
  for (const library of await listOwnLibraries(user.id)) {
    libraries.push(await addLibrary(zip, user.id, library, progress));
  }

  const manifest = {
    format: FORMAT,
    version: VERSION,
    createdAt,
    email: user.email ?? null,
    counts,
    libraries,
    photoIds,
    preferences,
    matchSources: await readSetting(user.id, 'matchSources')
  };
  await addJson(zip, MANIFEST, manifest);
  zip.end();
  return manifest;
}
