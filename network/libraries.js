import { client, transfer } from './client.js';
import { unreachable } from './errors.js';

export async function fetchCatalog() {
  const { data } = await client.get('/libraries');
  if (!Array.isArray(data)) throw unreachable();
  return data;
}

/** The text of a catalog entry's file. `userId` is empty for a free one; progress is 0–1. */
export async function fetchLibraryText(userId, { id, sizeBytes }, onProgress) {
  const url = `/libraries/${encodeURIComponent(id)}/download`;
  const { data } = await transfer({ url, responseType: 'text', userId }, ({ loaded }) =>
    onProgress(Math.min(1, loaded / sizeBytes))
  );
  return data;
}
