import { randomUUID } from 'node:crypto';

export const documentPicker = {
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null }))
};

/** Makes the next pick answer with a copy of `bytes` in the cache, as the picker does. */
export function offerFile(name, bytes) {
  const { File, Paths } = require('expo-file-system');
  const copy = new File(Paths.cache, 'DocumentPicker', randomUUID());
  copy.create({ intermediates: true });
  copy.write(new Uint8Array(bytes));
  documentPicker.getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, uri: copy.uri, size: copy.size, mimeType: 'application/octet-stream' }]
  });
}
