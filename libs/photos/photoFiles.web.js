import { del, get, set } from 'idb-keyval';

export async function storePhotoFile(userId, id, asset) {
  await set([userId, id], asset.file);
  return `indexeddb:${id}`;
}

export const photoFormPart = (userId, id) => get([userId, id]);

export async function photoUri(userId, id) {
  const file = await photoFormPart(userId, id);
  return file ? URL.createObjectURL(file) : null;
}

export async function readPhotoBytes(userId, id) {
  const file = await photoFormPart(userId, id);
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}

export const writePhotoBytes = (userId, id, bytes) =>
  storePhotoFile(userId, id, { file: new Blob([bytes], { type: 'image/jpeg' }) });

export const removePhotoFile = (userId, id) => del([userId, id]);

// An array sorts after every string, so this range holds all of a user's keys.
export const removeAllPhotoFiles = (userId) => del(IDBKeyRange.bound([userId], [userId, []]));

// A browser's picker makes no copy.
export async function removePickedCopy() {}
