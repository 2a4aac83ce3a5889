import { del, get, set } from 'idb-keyval';

export async function storePhotoFile(userId, id, asset) {
  await set([userId, id], asset.file);
  return `indexeddb:${id}`;
}

export async function photoAsset(userId, id) {
  const file = await get([userId, id]);
  return file ? { file } : null;
}

export async function photoUri(userId, id) {
  const asset = await photoAsset(userId, id);
  return asset && URL.createObjectURL(asset.file);
}

export const toFormPart = ({ file }) => file;

export async function readPhotoBytes(userId, id) {
  const asset = await photoAsset(userId, id);
  return asset && new Uint8Array(await asset.file.arrayBuffer());
}

export const writePhotoBytes = (userId, id, bytes) =>
  storePhotoFile(userId, id, { file: new Blob([bytes], { type: 'image/jpeg' }) });

export const removePhotoFile = (userId, id) => del([userId, id]);

// An array sorts after every string, so this range holds all of a user's keys.
export const removeAllPhotoFiles = (userId) => del(IDBKeyRange.bound([userId], [userId, []]));

export const removeCachedCopy = async ({ uri }) => URL.revokeObjectURL(uri);
