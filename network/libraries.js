import { validate } from 'compare-versions';
import { client, transfer } from './client.js';
import { unreachable } from './errors.js';

// The catalog is kept and read at every start, so nothing else may pass for one.
const isListing = (entry) => typeof entry?.name === 'string' && validate(entry.version);

export async function fetchCatalog() {
  const { data } = await client.get('/libraries');
  if (!Array.isArray(data) || !data.every(isListing)) throw unreachable();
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
