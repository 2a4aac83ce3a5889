import { v4 as uuid } from 'uuid';
import { reporting } from '../errors/reportError.js';
import { removePhotoFile, removeCachedCopy, storePhotoFile } from './photoFiles';

/** The value of a form's photo field for a record. */
export const photoFieldOf = ({ photoId }) => (photoId ? { id: photoId } : null);

/**
 * Stores a form's record by `store(userId, record, link)`, where link is what linkPhoto takes.
 * The form's `photo` is null for none, `{ id }` for the present one, or `{ asset }` for a new one,
 * where the asset may still be a promise.
 */
export async function saveWithPhoto(userId, store, { photo, ...record }) {
  if (!photo?.asset) return store(userId, record, photo === null ? null : undefined);
  const asset = await photo.asset;
  const id = uuid();
  try {
    await store(userId, record, { id, uri: await storePhotoFile(userId, id, asset) });
  } catch (error) {
    await removePhotoFile(userId, id);
    throw error;
  }
  // The save stands even if this fails; the system clears its cache in time.
  await removeCachedCopy(asset).catch(reporting('Removing a picked photo'));
}
