import { v4 as uuid } from 'uuid';
import { removePhotoFile, storePhotoFile } from './photoFiles';

/**
 * Calls `save(photo)` with what linkPhoto takes for a form's photo field: null for none,
 * `{ id }` for the present one, or `{ asset }` for a new one, which is first copied to storage.
 */
export async function saveWithPhoto(userId, field, save) {
  if (!field?.asset) return save(field ? undefined : null);
  const id = uuid();
  try {
    return await save({ id, uri: await storePhotoFile(userId, id, field.asset) });
  } catch (error) {
    await removePhotoFile(userId, id);
    throw error;
  }
}
