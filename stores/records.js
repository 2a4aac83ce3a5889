// What the stores of scans, saved colors and inspections share.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { advanceQueue } from './jobs.js';
import { queryClient } from './queryClient.js';
import { signedInUser, useUser } from './session.js';

const PAGE_SIZE = 30;

const flattenPages = ({ pages }) => pages.flat();

/** The signed-in user's `read(userId, ...args)`, read again after each change to the records. */
export function useRecordsQuery(name, read, args = [], { enabled = true, ...options } = {}) {
  const userId = useUser()?.id;
  return useQuery({
    queryKey: ['records', userId, name, ...args],
    queryFn: () => read(userId, ...args),
    enabled: enabled && Boolean(userId),
    ...options
  });
}

/** Like useRecordsQuery for a timeline, a page at a time; `data` holds the records read so far. */
export function useTimeline(name, timeline, filter = {}, { enabled = true, ...options } = {}) {
  const userId = useUser()?.id;
  return useInfiniteQuery({
    queryKey: ['records', userId, name, filter],
    queryFn: ({ pageParam }) =>
      timeline.page({ ...filter, userId, after: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : null),
    select: flattenPages,
    enabled: enabled && Boolean(userId),
    ...options
  });
}

/**
 * Runs `change(userId, ...args)` and resolves to its result. The lists on screen are refreshed,
 * and any job that it queued is started.
 */
export async function changeRecords(change, ...args) {
  const result = await change(signedInUser().id, ...args);
  queryClient.invalidateQueries({ queryKey: ['records'] });
  advanceQueue();
  return result;
}
