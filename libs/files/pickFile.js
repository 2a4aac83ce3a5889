import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

function readRange(file, start, end) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/**
 * Lets the user pick a file. Resolves to null if they cancel, else to `{ name, size, read, release }`.
 * `read(start?, end?)` resolves to those bytes, and `release()` removes the picker's copy.
 */
export async function pickFile() {
  // Any type, since phones know none of the trade's formats and mislabel others.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  const { size } = file;
  return {
    name: assets[0].name,
    size,
    read: async (start = 0, end = size) => readRange(file, start, Math.min(end, size)),
    release: () => file.exists && file.delete()
  };
}

/** Removes the copies that an app which was killed did not release. */
export async function removePickedFiles() {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (folder.exists) folder.delete();
}
