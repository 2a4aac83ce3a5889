import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { compareVersions } from 'compare-versions';
import { BUNDLED_LIBRARIES } from '../../constants/libraries/index.js';
import {
  describeLibrary,
  LIBRARY_LIMITS,
  parseLibraryFile
} from '../../libs/libraries/libraryFile.js';
import { ensurePremiumAtlas } from '../atlas/ensurePremiumAtlas.js';
import { ROOT } from '../root.js';

function readEntry(path, size) {
  if (size > LIBRARY_LIMITS.characters) throw new Error('The library file is too large');
  // Decoding drops a byte order mark, so that the text a phone receives has the stated hash.
  const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  const body = Buffer.from(text);
  const summary = {
    ...describeLibrary(parseLibraryFile(text)),
    installedVersion: null,
    sizeBytes: body.length,
    sha256: createHash('sha256').update(body).digest('hex')
  };
  return { summary, body, gzipped: gzipSync(body) };
}

/**
 * The libraries on offer: the bundled ones, the premium atlas and the files in the owner's
 * `folder`. `read()` maps each id to `{ summary, body, gzipped }` of its highest version. It reads
 * a file again only if it has changed, and leaves out a faulty one, which it tells `warn` once.
 */
export async function openCatalog(dataDir, warn) {
  const folder = join(dataDir, 'libraries');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const shippedPaths = [
    ...BUNDLED_LIBRARIES.map(({ id }) => join(ROOT, 'constants/libraries', `${id}.json`)),
    await ensurePremiumAtlas()
  ];
  let files = new Map();

  function listOwnerPaths() {
    try {
      const names = readdirSync(folder).filter((name) => name.endsWith('.json'));
      return names.sort().map((name) => join(folder, name));
    } catch (error) {
      warn(`Skipped ${folder}: ${error.message}`);
      return [];
    }
  }

  function readIfChanged(path) {
    const known = files.get(path);
    let stamp = 'unreadable';
    try {
      const { ino, size, ctimeMs } = statSync(path);
      stamp = `${ino} ${size} ${ctimeMs}`;
      return stamp === known?.stamp ? known : { stamp, entry: readEntry(path, size) };
    } catch (error) {
      if (stamp !== known?.stamp) warn(`Skipped ${path}: ${error.message}`);
      return { stamp, entry: null };
    }
  }

  function read() {
    files = new Map(
      [...shippedPaths, ...listOwnerPaths()].map((path) => [path, readIfChanged(path)])
    );
    const newest = new Map();
    for (const { entry } of files.values()) {
      if (!entry) continue;
      const { id, version } = entry.summary;
      const rival = newest.get(id)?.summary;
      if (!rival || compareVersions(version, rival.version) > 0) newest.set(id, entry);
    }
    return newest;
  }

  return { folder, read };
}
