import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { saveWithPhoto } from '../libs/photos/saveWithPhoto.js';
import { queryClient } from './queryClient.js';
import { advanceQueue } from './useJobs.js';
import { signedInUser, useUser } from './useSession.js';

const PAGE_SIZE = 30;
const flattenPages = ({ pages }) => pages.flat();

/** The signed-in user's `read(userId, ...args)`, read again after each change to the records. */
export function useRecords(name, read, ...args) {
  const userId = useUser()?.id;
  return useQuery({
    queryKey: ['records', userId, name, ...args],
    queryFn: () => read(userId, ...args),
    enabled: Boolean(userId)
  });
}

/** Like useRecords for a timeline, a page at a time; `data` holds the records read so far. */
export function useTimeline(name, timeline, filter = {}) {
  const userId = useUser()?.id;
  return useInfiniteQuery({
    queryKey: ['records', userId, name, filter],
    queryFn: ({ pageParam }) =>
      timeline.page({ ...filter, userId, after: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
    select: flattenPages,
    enabled: Boolean(userId)
  });
}

/** Runs `change(userId)`, then refreshes the lists on screen and starts any job that it queued. */
export async function changeRecords(change) {
  await change(signedInUser().id);
  queryClient.invalidateQueries({ queryKey: ['records'] });
  advanceQueue();
}

/** Like changeRecords for a form with a photo field; `change` also gets what linkPhoto takes. */
export const changeRecordWithPhoto = (field, change) =>
  changeRecords((userId) => saveWithPhoto(userId, field, (link) => change(userId, link)));
