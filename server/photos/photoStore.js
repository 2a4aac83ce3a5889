import { randomUUID } from 'node:crypto';
import { accessSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { signInRequired } from '../errors.js';
import { identifyImage } from './identifyImage.js';

/**
 * Photos as files in `folder`, each with a row in the database. A file is written before its row
 * and removed after it, so a crash can leave only a file with no row, which the next start removes.
 */
export function createPhotoStore(database, folder) {
  const insert = database.prepare('INSERT INTO photos VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING');
  const select = database.prepare('SELECT * FROM photos WHERE userId = ? AND id = ?');
  const deleteRow = database.prepare('DELETE FROM photos WHERE userId = ? AND id = ?');
  const selectFilesOf = database.prepare('SELECT file FROM photos WHERE userId = ?').pluck();
  const selectAllFiles = database.prepare('SELECT file FROM photos').pluck();

  const removeFiles = (files) =>
    Promise.all(files.map((file) => rm(join(folder, file), { force: true })));

  const removeStrayFiles = database.transaction(() => {
    const kept = new Set(selectAllFiles.all());
    for (const entry of readdirSync(folder, { withFileTypes: true })) {
      if (entry.isFile() && !kept.has(entry.name)) rmSync(join(folder, entry.name));
    }
  });

  const record = database.transaction((userId, id, file, contentType) => {
    const isNew = insert.run(userId, id, file, contentType).changes === 1;
    // A second server that starts on this folder would take an upload under way for a stray.
    accessSync(join(folder, file));
    return isNew;
  });

  mkdirSync(folder, { recursive: true, mode: 0o700 });
  removeStrayFiles.immediate();

  return {
    /** Stores the chunks if they are an image. A photo that has this id already is kept instead. */
    async save(userId, id, chunks) {
      const file = randomUUID();
      const path = join(folder, file);
      let isKept = false;
      try {
        await writeFile(path, chunks, { flush: true });
        isKept = record(userId, id, file, await identifyImage(path));
      } catch (error) {
        // The account was deleted during the upload.
        throw error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY' ? signInRequired() : error;
      } finally {
        if (!isKept) await removeFiles([file]);
      }
    },

    /** `{ contentType, stream }`, or null if the user has no such photo. */
    async read(userId, id) {
      const photo = select.get(userId, id);
      if (!photo) return null;
      try {
        const handle = await open(join(folder, photo.file));
        return { contentType: photo.contentType, stream: handle.createReadStream() };
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },

    /** Whether there was such a photo. */
    async remove(userId, id) {
      const photo = select.get(userId, id);
      if (!photo) return false;
      deleteRow.run(userId, id);
      await removeFiles([photo.file]);
      return true;
    },

    filesOf: (userId) => selectFilesOf.all(userId),
    removeFiles
  };
}
