import { deletePhotoOnServer, postPhoto } from '../../network/photos.js';
import { recordUploadedPhoto } from '../database/photoLinks.js';
import { photoFormPart, removePhotoFile } from './photoFiles';

export async function uploadPhoto({ userId, subject: photoId }, onProgress) {
  const part = await photoFormPart(userId, photoId);
  if (!part) return;
  await recordUploadedPhoto(userId, photoId, await postPhoto(userId, photoId, part, onProgress));
}

export async function deletePhoto({ userId, subject: photoId }) {
  await removePhotoFile(userId, photoId);
  await deletePhotoOnServer(userId, photoId);
}
