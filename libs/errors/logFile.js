import { File, Paths } from 'expo-file-system';

// The cache folder stays out of the phone's own backups.
const file = () => new File(Paths.cache, 'errors.txt');

export const readLogFile = () => (file().exists ? file().textSync() : '');

export function writeLogFile(text) {
  file().create({ overwrite: true });
  file().write(text);
}
