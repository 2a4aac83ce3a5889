import { v4 as uuid } from 'uuid';
import { removePhotoFile, removePickedCopy, storePhotoFile } from './photoFiles';

/**
 * Calls `save(photo)` with what linkPhoto takes for a form's photo field: null for none,
 * `{ id }` for the present one, or `{ asset }` for a new one, which is first copied to storage.
 */
export async function saveWithPhoto(userId, field, save) {
  if (!field?.asset) return save(field ? undefined : null);
  const id = uuid();
  try {
    await save({ id, uri: await storePhotoFile(userId, id, field.asset) });
  } catch (error) {
    await removePhotoFile(userId, id);
    throw error;
  }
  // The save stands even if this fails; the system clears its cache in time.
  await removePickedCopy(field.asset).catch(() => {});
}
