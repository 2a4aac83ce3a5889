import { readDownloadedColors } from '../database/libraries.js';
import { libraryFromColors } from '../matching/index.js';

// One entry for each library, replaced when its version changes.
const loaded = new Map();

async function load(row) {
  const colors = row.downloaded
    ? await readDownloadedColors(row)
    : (await row.load()).default.colors;
  return libraryFromColors(row.id, colors);
}

/** Resolves to the matcher's form of installed shelf rows. Each is read once. */
export const loadLibraries = (rows) =>
  Promise.all(
    rows.map((row) => {
      if (loaded.get(row.id)?.version !== row.installedVersion) {
        const library = load(row);
        loaded.set(row.id, { version: row.installedVersion, library });
        library.catch(() => unloadLibrary(row.id));
      }
      return loaded.get(row.id).library;
    })
  );

export const unloadLibrary = (id) => loaded.delete(id);
