// Rewrites constants/libraries from the CSV files and licences in data/libraries.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format, resolveConfig } from 'prettier';
import { describeLibrary } from '../libs/libraries/libraryFile.js';
import { pagesOf } from '../libs/libraries/pages.js';
import { previewOf } from '../libs/libraries/preview.js';
import { ROOT } from '../server/root.js';
import { readBundledLibraries } from './libraries/bundledLibraries.js';
import { readNotices } from './libraries/notices.js';

const SOURCE = join(ROOT, 'data/libraries');
const TARGET = join(ROOT, 'constants/libraries');

/** Returns the file's size in bytes. */
function writeJson(name, value) {
  const text = JSON.stringify(value);
  writeFileSync(join(TARGET, `${name}.json`), text);
  return Buffer.byteLength(text);
}

const { catalog, samples } = readBundledLibraries(SOURCE);
writeJson(samples.id, samples);
writeJson('notices', readNotices(SOURCE));

// The app reads the pages. Each library's own file is what the server offers.
writeJson('pages', Object.fromEntries(catalog.map(({ id, colors }) => [id, [...pagesOf(colors)]])));
const entries = catalog.map((library) => ({
  ...describeLibrary(library),
  sizeBytes: writeJson(library.id, library)
}));
const previews = Object.fromEntries(catalog.map(({ id, colors }) => [id, previewOf(colors)]));
const index = `// Written by \`npm run libraries:build\` from data/libraries. Do not edit.
export const BUNDLED_LIBRARIES = ${JSON.stringify(entries)};

export const BUNDLED_PREVIEWS = ${JSON.stringify(previews)};`;
const filepath = join(TARGET, 'index.js');
writeFileSync(filepath, await format(index, { ...(await resolveConfig(filepath)), filepath }));
console.log(`Wrote ${catalog.length} libraries to ${TARGET}`);
