const settled = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

async function inStore(request) {
  const opening = indexedDB.open('photos');
  opening.onupgradeneeded = () => opening.result.createObjectStore('files');
  const database = await settled(opening);
  return settled(request(database.transaction('files', 'readwrite').objectStore('files')));
}

export async function storePhotoFile(userId, id, asset) {
  await inStore((store) => store.put(asset.file, [userId, id]));
  return `indexeddb:photos/${id}`;
}

export const photoFormPart = (userId, id) => inStore((store) => store.get([userId, id]));

export async function photoUri(userId, id) {
  const file = await photoFormPart(userId, id);
  return file ? URL.createObjectURL(file) : null;
}

export const removePhotoFile = (userId, id) => inStore((store) => store.delete([userId, id]));

export const removeAllPhotoFiles = (userId) =>
  inStore((store) => store.delete(IDBKeyRange.bound([userId], [userId, []])));
