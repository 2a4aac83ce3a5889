import pLimit from 'p-limit';
import bundledPages from '../../constants/libraries/pages.json';
import { readDownload } from '../database/libraries.js';
import { listColorsInFolders } from '../database/matchFolders.js';
import { readOwnLibrary } from '../database/ownLibraries.js';
import { pacing } from '../files/pace.js';
import { libraryFromColors } from '../matching/index.js';
import { libraryFromPages } from './pages.js';

// One entry for each source, replaced when its version changes.
const loaded = new Map();

const keyOf = ({ userId = '', id }) => `${userId} ${id}`;
const isLoaded = (source) => loaded.get(keyOf(source))?.version === source.version;

export const unloadLibrary = (source) => loaded.delete(keyOf(source));

function loadOnce(source, load) {
  if (!isLoaded(source)) {
    const library = load(source);
    loaded.set(keyOf(source), { version: source.version, library });
    // The caller gets the error; this only lets the next one try again.
    library.catch(() => unloadLibrary(source));
  }
  return loaded.get(keyOf(source)).library;
}

// Bundled libraries are unpacked one after another, and the screen draws between them.
const inTurn = pLimit(1);
const pause = pacing();

const readBundled = ({ id }) =>
  inTurn(async () => {
    await pause();
    return libraryFromPages(id, bundledPages[id]);
  });

function readLibrary(source) {
  if (source.kind === 'own') return readOwnLibrary(source.userId, source);
  return source.downloaded ? readDownload(source) : readBundled(source);
}

/** Resolves to the matcher's form of installed and own libraries. Each version is read once. */
export const loadLibraries = (sources) =>
  Promise.all(sources.map((source) => loadOnce(source, readLibrary)));

async function readFolders(sources) {
  const byFolder = new Map(sources.map(({ folder }) => [folder, []]));
  for (const saved of await listColorsInFolders(sources[0].userId, [...byFolder.keys()])) {
    byFolder.get(saved.folder).push(saved);
  }
  return byFolder;
}

/** The same for one user's folders, in one read. Each also has its colors' records, as `saved`. */
export function loadFolders(sources) {
  const stale = sources.filter((source) => !isLoaded(source));
  const reading = stale.length > 0 && readFolders(stale);
  async function readFolder({ id, folder }) {
    const saved = (await reading).get(folder);
    const colors = saved.map(({ code, name, color }) => ({ code, name, ...color }));
    return { ...libraryFromColors(id, colors), saved };
  }
  return Promise.all(sources.map((source) => loadOnce(source, readFolder)));
}
