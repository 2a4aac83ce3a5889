import { readDownloadedColors } from '../database/libraries.js';
import { libraryFromColors } from '../matching/index.js';
import { libraryFromPages } from './pages.js';

// One entry for each library, replaced when its version changes.
const loaded = new Map();

async function load(row) {
  if (row.downloaded) return libraryFromColors(row.id, await readDownloadedColors(row));
  const { default: pages } = await import('../../constants/libraries/pages.json');
  return libraryFromPages(row.id, pages[row.id]);
}

/** Resolves to the matcher's form of installed libraries. Each is read once. */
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
