import { fromByteArray } from 'base64-js';

// Local storage is not guarded, so each guess must be costly.
const PBKDF2 = { name: 'PBKDF2', hash: 'SHA-256', iterations: 600000 };

const bytesOf = (text) => new TextEncoder().encode(text);

export async function digestSecret(secret, salt) {
  const key = await crypto.subtle.importKey('raw', bytesOf(secret), PBKDF2, false, ['deriveBits']);
  const bits = await crypto.subtle.deriveBits({ ...PBKDF2, salt: bytesOf(salt) }, key, 256);
  return fromByteArray(new Uint8Array(bits));
}
