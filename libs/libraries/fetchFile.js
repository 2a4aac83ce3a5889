import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { fetchLibraryBody } from '../../network/libraries.js';

/** A catalog entry's file as `{ text, sha256 }`. As bytes it would cross the bridge in base64. */
export async function fetchLibraryFile(userId, listed, onProgress) {
  const text = await fetchLibraryBody(userId, listed, 'text', onProgress);
  return { text, sha256: await digestStringAsync(CryptoDigestAlgorithm.SHA256, text) };
}
