import { useQuery } from '@tanstack/react-query';

import { useAccount, useUploadQueue } from '../../services/hooks/context.js';
import { useDocument } from '../../services/hooks/serverData.js';
import { MEMORY_ONLY } from '../../services/platform/queryCache.js';
import { buildProvisionalActivity } from '../../services/scoring/provisionalScore.js';

/** The server's activity once it exists, and a provisional one while it is in the upload queue. */
export function useActivity(activityId) {
  const account = useAccount();
  const queueItem = useUploadQueue((state) => state.items.find(({ id }) => id === activityId));
  const serverQuery = useDocument(account.getProfilePath(`activities/${activityId}`), {
    enabled: !queueItem,
  });
  const isProvisional = Boolean(queueItem) && !serverQuery.data;

  const provisionalQuery = useQuery({
    queryKey: [MEMORY_ONLY, 'provisional-activity', activityId],
    queryFn: () => buildProvisionalActivity(account, queueItem),
    enabled: isProvisional,
    gcTime: 0,
  });

  return { query: isProvisional ? provisionalQuery : serverQuery, queueItem };
}
