import { toHex } from '@exodus/bytes/hex.js';
import { fetchLibraryBody } from '../../network/libraries.js';

// Bytes, because a browser holds up the screen while it joins a long text response.
export async function fetchLibraryFile(userId, listed, onProgress) {
  const bytes = await fetchLibraryBody(userId, listed, 'arraybuffer', onProgress);
  const sha256 = toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
  return { text: new TextDecoder().decode(bytes), sha256 };
}
