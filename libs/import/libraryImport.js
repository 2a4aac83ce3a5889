import { write } from '../database/connection.js';
import { putOwnLibrary } from '../database/ownLibraries.js';
import { pacing } from '../files/pace.js';
import { entryAt, fingerprintOf, storedName } from './entries.js';

const COLORS_PER_STEP = 100;
// A prime small enough that the sums below stay exact.
const MODULUS = 2 ** 45 - 55;

function addToChecksum(checksum, text) {
  let sum = checksum;
  for (let at = 0; at < text.length; at++) sum = (sum * 131 + text.charCodeAt(at)) % MODULUS;
  return sum;
}

/**
 * Stores a file's `contents` as the user's own library `{ id?, name }`, whole or not at all. With no
 * id, it takes the place of one that holds the very same colors. `task` is as for `pacing`.
 */
export async function importAsLibrary(userId, contents, { id, name }, task) {
  const pause = pacing(task);
  const total = contents.colors.length;
  const colors = [];
  let checksum = 0;
  for (let index = 0; index < total; index++) {
    const entry = entryAt(contents, index);
    const [colorName, code] = [entry.name, entry.code].map((text) => storedName(text, 'library'));
    colors.push({ name: colorName, code, color: entry.color });
    checksum = addToChecksum(checksum, `${colorName} ${code} ${fingerprintOf(entry.color)}`);
    if (index % COLORS_PER_STEP === 0) await pause(index / total / 2);
  }
  const library = { id, name, colors, importKey: `${total} ${checksum}` };
  return write(async (db) => {
    const libraryId = await putOwnLibrary(db, userId, library, (done) => pause(0.5 + done / 2));
    await pause(1);
    return { libraryId, colors: total };
  });
}
