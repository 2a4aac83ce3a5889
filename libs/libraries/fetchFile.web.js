import { toHex } from '@exodus/bytes/hex.js';
import { fetchLibraryBody } from '../../network/libraries.js';
import { nextTurn } from '../files/nextTurn.js';

// A Blob, because a browser holds up the screen while it joins a long response of any other type.
export async function fetchLibraryFile(userId, listed, onProgress) {
  const blob = await fetchLibraryBody(userId, listed, 'blob', onProgress);
  const bytes = await blob.arrayBuffer();
  await nextTurn();
  const sha256 = toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
  return { text: new TextDecoder().decode(bytes), sha256 };
}
