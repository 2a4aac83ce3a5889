// Reads one entry of a ZIP at a time, by way of its directory. fflate's own readers either need the
// whole file in memory, or look for an entry's end by a signature that a photo can also contain.
// The offsets are those of PKWARE's APPNOTE, 4.3.
import { inflateSync, strFromU8 } from 'fflate';
import { MAX_PHOTO_BYTES } from '../../constants/limits.js';
import { checksumOf } from './checksum.js';
import { damaged, notABackup } from './problem.js';

const END = { signature: 0x06054b50, length: 22, longestComment: 0xffff };
const LISTING = { signature: 0x02014b50, length: 46 };
const HEADER_LENGTH = 30;
const DEFLATED = 8;
const MAX_ENTRY_BYTES = MAX_PHOTO_BYTES;
const MAX_DIRECTORY_BYTES = 16 * 2 ** 20;

function fieldsOf(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return { short: (at) => view.getUint16(at, true), long: (at) => view.getUint32(at, true) };
}

async function readDirectory(file) {
  const tail = await file.read(Math.max(0, file.size - END.length - END.longestComment), file.size);
  const { long } = fieldsOf(tail);
  for (let at = tail.length - END.length; at >= 0; at--) {
    if (long(at) !== END.signature) continue;
    const [length, start] = [long(at + 12), long(at + 16)];
    if (length <= MAX_DIRECTORY_BYTES && start + length <= file.size) {
      return file.read(start, start + length);
    }
  }
  throw notABackup();
}

function listEntries(directory) {
  const { short, long } = fieldsOf(directory);
  const entries = new Map();
  for (let at = 0; at + LISTING.length <= directory.length;) {
    if (long(at) !== LISTING.signature) throw notABackup();
    const nameEnd = at + LISTING.length + short(at + 28);
    entries.set(strFromU8(directory.subarray(at + LISTING.length, nameEnd), true), {
      method: short(at + 10),
      crc: long(at + 16),
      storedSize: long(at + 20),
      size: long(at + 24),
      start: long(at + 42)
    });
    at = nameEnd + short(at + 30) + short(at + 32);
  }
  return entries;
}

/**
 * Opens a file from pickFile as `{ names, read(name, pause?) }`. `read` resolves to an entry's checked
 * bytes. It also takes a ZIP that a computer has unpacked and packed again.
 */
export async function openZip(file) {
  const entries = listEntries(await readDirectory(file));

  async function read(name, pause) {
    const entry = entries.get(name);
    if (!entry || Math.max(entry.size, entry.storedSize) > MAX_ENTRY_BYTES) throw damaged(name);
    if (entry.start + HEADER_LENGTH > file.size) throw damaged(name);
    const { short } = fieldsOf(await file.read(entry.start, entry.start + HEADER_LENGTH));
    const start = entry.start + HEADER_LENGTH + short(26) + short(28);
    if (start + entry.storedSize > file.size) throw damaged(name);
    let bytes = await file.read(start, start + entry.storedSize);
    try {
      if (entry.method === DEFLATED)
        bytes = inflateSync(bytes, { out: new Uint8Array(entry.size) });
    } catch (error) {
      throw damaged(name, error);
    }
    if (bytes.length !== entry.size || (await checksumOf(bytes, pause)) !== entry.crc)
      throw damaged(name);
    return bytes;
  }

  return { names: [...entries.keys()], read };
}
