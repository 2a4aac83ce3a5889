import { useQuery } from '@tanstack/react-query';
import { photoUri } from '../libs/photos/photoFiles';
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
