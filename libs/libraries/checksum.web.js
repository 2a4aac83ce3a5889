// In a browser expo-crypto encodes the whole text at once, which holds up the screen.
import { toHex } from '@exodus/bytes/hex.js';
import { nextTurn } from './nextTurn.js';

const SLICE_CHARACTERS = 500000;
const MOST_BYTES_PER_CHARACTER = 3;

export async function checksumOf(text) {
  const bytes = new Uint8Array(MOST_BYTES_PER_CHARACTER * text.length);
  const encoder = new TextEncoder();
  let size = 0;
  for (let from = 0, to; from < text.length; from = to) {
    // Cut after a brace, so never within a character.
    to = text.indexOf('}', from + SLICE_CHARACTERS) + 1 || text.length;
    size += encoder.encodeInto(text.slice(from, to), bytes.subarray(size)).written;
    await nextTurn();
  }
  return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.subarray(0, size))));
}
