import { Blob } from 'node:buffer';
import { File } from 'expo-file-system';

/** React Native's FormData sends `{ uri, name, type }` as that file. This one does so from Node. */
export class PhoneFormData {
  parts = [];
  [Symbol.toStringTag] = 'FormData';

  append(field, { uri, name, type }) {
    this.parts.push([
      field,
      Object.assign(new Blob([new File(uri).bytesSync()], { type }), { name })
    ]);
  }
  entries() {
    return this.parts.values();
  }
  [Symbol.iterator]() {
    return this.entries();
  }
}
