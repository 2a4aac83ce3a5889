import { createHash } from 'node:crypto';
import { closeSync, openSync, readFileSync, readSync, statSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { validate } from 'compare-versions';
import {
  describeLibrary,
  LIBRARY_LIMITS,
  parseLibraryFile
} from '../../libs/libraries/libraryFile.js';

// Several times what a library's own fields take at their longest.
const HEADING_BYTES = 4096;

function readText(path) {
  if (statSync(path).size > LIBRARY_LIMITS.characters) {
    throw new Error('The library file is too large');
  }
  // Decoding drops a byte order mark, so that the text a phone receives has the stated hash.
  return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
}

function readHeading(path) {
  const start = Buffer.alloc(HEADING_BYTES);
  const file = openSync(path);
  try {
    readSync(file, start);
  } finally {
    closeSync(file);
  }
  const [, fields] = new TextDecoder().decode(start).match(/^(.*?),\s*"colors"\s*:/s) ?? [];
  try {
    return JSON.parse(`${fields}}`);
  } catch {
    // The fields may follow the colors. Reading the whole file finds them, or names the fault.
    return {};
  }
}

/** A library file's `{ id, version }`, without reading its colors where they come last. */
export function identifyLibrary(path) {
  const heading = readHeading(path);
  const isComplete = typeof heading.id === 'string' && validate(heading.version);
  const { id, version } = isComplete ? heading : parseLibraryFile(readText(path));
  return { id, version };
}

/** A library file, checked and ready to send, as `{ summary, body, gzipped }`. */
export function loadLibrary(path) {
  const text = readText(path);
  const body = Buffer.from(text);
  const summary = {
    ...describeLibrary(parseLibraryFile(text)),
    installedVersion: null,
    sizeBytes: body.length,
    sha256: createHash('sha256').update(body).digest('hex')
  };
  return { summary, body, gzipped: gzipSync(body) };
}
