import { useInfiniteQuery } from '@tanstack/react-query';

import { getNextCursor } from '../../services/history/index.js';
import { useAccount, useUploadQueue } from '../../services/hooks/context.js';
import { useSource } from '../../services/hooks/serverData.js';
import { prependQueuedActivities } from '../historyItems.js';

/** A query for the queued activities and the live first page. `nextCursor` continues after them. */
export function useRecentRoutes() {
  const firstPage = useSource(useAccount().history.firstPageSource);
  const queueItems = useUploadQueue((state) => state.items);
  const uploadedActivities = firstPage.data ?? [];
  const activities = prependQueuedActivities(uploadedActivities, queueItems);
  return {
    ...firstPage,
    data: activities.length > 0 ? activities : firstPage.data,
    nextCursor: getNextCursor(uploadedActivities),
  };
}

/** The pages after `cursor`. Each is read only when `loadNextPage` is called. */
export function useOlderRoutes(cursor) {
  const { history } = useAccount();
  const query = useInfiniteQuery({ ...history.getOlderPagesQuery(cursor), enabled: false });
  const hasNextPage = query.data ? query.hasNextPage : cursor !== null;

  return {
    activities: query.data?.pages.flat() ?? [],
    hasNextPage,
    hasFailed: query.isError && !query.isFetching,
    loadNextPage() {
      if (hasNextPage && !query.isFetching) query.fetchNextPage();
    },
  };
}
