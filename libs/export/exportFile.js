import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

// Android can share only from the cache folder.
const folderOf = (userId) => new Directory(Paths.cache, 'exports', userId);

/**
 * An empty file `{ append(text), share() }`, which replaces any earlier one of that name. `share`
 * resolves to whether the share sheet confirmed that the file was taken.
 */
export function createExportFile(userId, name, mediaType) {
  const file = new File(folderOf(userId), name);
  file.create({ intermediates: true, overwrite: true });
  return {
    append: (text) => file.write(text, { append: true }),
    async share() {
      const result = await Share.open({ url: file.uri, type: mediaType, failOnCancel: false });
      return !result.dismissedAction;
    }
  };
}

export function removeExportFiles(userId) {
  const folder = folderOf(userId);
  if (folder.exists) folder.delete();
}
