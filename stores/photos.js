import { useQuery } from '@tanstack/react-query';
import { findPhotoOwner, unlinkPhoto } from '../libs/database/photoLinks.js';
import { photoUri } from '../libs/photos/photoFiles';
import { changeRecords, useRecordsQuery } from './records.js';
import { useUser } from './session.js';

/** A stored photo's URI. It never changes, so it is not read again with the records. */
export function usePhotoUri(id) {
  const userId = useUser()?.id;
  return useQuery({
    queryKey: ['photo', userId, id],
    queryFn: () => photoUri(userId, id),
    enabled: Boolean(userId && id)
  }).data;
}

/** `{ scan, savedColor }`, one of which has the photo; undefined while that is being read. */
export const usePhotoOwner = (id) => useRecordsQuery('photoOwner', findPhotoOwner, [id]).data;

export const removePhoto = (id) => changeRecords(unlinkPhoto, id);
