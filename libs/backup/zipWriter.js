import { Zip, ZipPassThrough } from 'fflate';
import { t } from '../../i18n.js';
import { BackupProblem } from './problem.js';

// Beyond these a ZIP needs the 64-bit extension, which zipReader does not read.
const MAX_BYTES = 4e9;
const MAX_ENTRIES = 65000;

/**
 * Passes a ZIP to `append(bytes)` as it grows. Nothing is compressed: photos already are, and
 * deflating the records in a phone's interpreter would take longer than all the rest.
 */
export function createZipWriter(append) {
  let size = 0;
  let entries = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    size += bytes.length;
    append(bytes);
  });
  return {
    add(name, bytes) {
      if (size + bytes.length > MAX_BYTES || ++entries > MAX_ENTRIES) {
        throw new BackupProblem(t('A backup holds at most 4 GB. Remove some photos first.'));
      }
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
    },
    end: () => zip.end()
  };
}
