import { Zip } from 'fflate';
import { t } from '../../i18n.js';
import { checksumOf } from './checksum.js';
import { BackupProblem } from './problem.js';

// Beyond these a ZIP needs the 64-bit extension, which zipReader does not read.
const MAX_BYTES = 4e9;
const MAX_ENTRIES = 65000;
const STORED = 0;

/**
 * Passes a ZIP to `append(bytes)` as it grows. Nothing is compressed: photos already are, and
 * deflating the records in a phone's interpreter would take longer than all the rest. `pause` is as
 * for checksumOf.
 */
export function createZipWriter(append, pause) {
  let size = 0;
  let entries = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    size += bytes.length;
    append(bytes);
  });
  return {
    async add(name, bytes) {
      if (size + bytes.length > MAX_BYTES || ++entries > MAX_ENTRIES) {
        throw new BackupProblem(t('A backup holds at most 4 GB. Remove some photos first.'));
      }
      const crc = await checksumOf(bytes, pause);
      const entry = { filename: name, compression: STORED, size: bytes.length, crc };
      zip.add(entry);
      entry.ondata(null, bytes, true);
    },
    end: () => zip.end()
  };
}
