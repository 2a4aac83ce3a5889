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

// For a text response Android reports 0 bytes throughout, while the text itself grows.
const receivedSoFar = ({ loaded, event }) => loaded || (event.target?.response?.length ?? 0);

/** A catalog entry's file, as axios's `responseType`. `userId` is empty for a free one; progress is 0–1. */
export async function fetchLibraryBody(userId, { id, sizeBytes }, responseType, onProgress) {
  const url = `/libraries/${encodeURIComponent(id)}/download`;
  const { data } = await transfer({ url, responseType, userId }, (progress) =>
    onProgress(Math.min(1, receivedSoFar(progress) / sizeBytes))
  );
  return data;
}
