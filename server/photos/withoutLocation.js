// Takes the position out of a photo's metadata. Nothing is encoded again, so no pixel changes.
import { readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';

// Exif 2.32, 4.6: a directory is a count and entries of tag, type, count, and a value or its offset.
const TIFF_HEADER = /II\*\0|MM\0\*/;
const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
const BYTES_OF_TYPE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];
const LAST_GPS_TAG = 0x1f;
const LONGEST_GPS_VALUE = 512;

// In XMP, as an attribute or an element, and in the video of a motion photo (ISO 6709).
const POSITION_AS_TEXT =
  /(:(?:GPS|Gps)\w{0,8}(?:Lat|Lon|Alt)\w{0,8}(?:=["']|>)|©xyz[^]{4})([\d.,/+NSEW-]{4,})/g;

const PNG_SIGNATURE_BYTES = 8;
// These texts may be compressed or in hexadecimal, so they go whole.
const PNG_METADATA_TEXT =
  /^(tEXt|zTXt|iTXt)(exif:GPS|XML:com\.adobe\.xmp|Raw profile type (exif|xmp|app1))/i;

/** Empties the GPS directory of a TIFF structure in place, and writes nowhere outside `tiff`. */
function blankGpsDirectory(tiff) {
  const read = (at, size) => tiff[tiff[0] === 0x49 ? 'readUIntLE' : 'readUIntBE'](at, size);
  const entriesAt = (start) =>
    Array.from(
      { length: start + 2 > tiff.length ? 0 : read(start, 2) },
      (_, n) => start + 2 + n * ENTRY_BYTES
    ).filter((entry) => entry + ENTRY_BYTES <= tiff.length);

  const pointer = entriesAt(read(4, 4)).find((entry) => read(entry, 2) === GPS_DIRECTORY_TAG);
  const directory = pointer && read(pointer + 8, 4);
  if (!directory) return;
  const sizeOf = (entry) => BYTES_OF_TYPE[read(entry + 2, 2)] * read(entry + 4, 4);
  const isSound = (entry) => read(entry, 2) <= LAST_GPS_TAG && sizeOf(entry) <= LONGEST_GPS_VALUE;
  const entries = entriesAt(directory).filter(isSound);
  for (const entry of entries) {
    const [start, size] = [read(entry + 8, 4), sizeOf(entry)];
    if (size > 4) tiff.subarray(start, start + size).fill(0);
    tiff.fill(0, entry, entry + ENTRY_BYTES);
  }
  if (entries.length > 0) tiff.fill(0, directory, directory + 2);
}

function blankExif(bytes, exif) {
  const header = exif.toString('latin1', 0, 32).search(TIFF_HEADER);
  if (header < 0 || exif.length < header + 8) return;
  const tiff = Buffer.from(exif.subarray(header));
  const start = bytes.indexOf(tiff);
  if (start >= 0) blankGpsDirectory(bytes.subarray(start, start + tiff.length));
}

// A chunk is its length, type, data and CRC.
function pngWithoutLocation(bytes) {
  const kept = [bytes.subarray(0, PNG_SIGNATURE_BYTES)];
  for (let start = PNG_SIGNATURE_BYTES; start < bytes.length;) {
    const end = start + 12 > bytes.length ? bytes.length : start + 12 + bytes.readUInt32BE(start);
    const chunk = bytes.subarray(start, end);
    const opening = chunk.toString('latin1', 4, 40);
    if (opening.startsWith('eXIf')) {
      blankExif(chunk, chunk.subarray(8, -4));
      chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
    }
    if (!PNG_METADATA_TEXT.test(opening)) kept.push(chunk);
    start = end;
  }
  return Buffer.concat(kept);
}

async function blank(path, bytes) {
  const { format, exif } = await sharp(path, {
    failOn: 'none',
    limitInputPixels: false
  }).metadata();
  if (format === 'png') return pngWithoutLocation(bytes);
  if (format === 'tiff') blankExif(bytes, bytes);
  else if (exif) blankExif(bytes, exif);
  for (const { index, 1: label, 2: position } of bytes
    .toString('latin1')
    .matchAll(POSITION_AS_TEXT)) {
    bytes.write(position.replace(/\d/g, '0'), index + label.length, 'latin1');
  }
  return bytes;
}

/** The bytes of the image at `path` without its GPS position, or null if nothing had to go. */
export async function withoutLocation(path) {
  const original = await readFile(path);
  const bytes = await blank(path, Buffer.from(original));
  return bytes.equals(original) ? null : bytes;
}
