import CRC32 from 'crc-32';

// An interpreter takes about 15 ms for this much.
const SLICE_BYTES = 2 ** 18;

/** Resolves to the unsigned CRC-32 of `bytes`, and awaits `pause()` between slices. */
export async function checksumOf(bytes, pause) {
  let crc = 0;
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    if (at > 0) await pause?.();
    crc = CRC32.buf(bytes.subarray(at, at + SLICE_BYTES), crc);
  }
  return crc >>> 0;
}
