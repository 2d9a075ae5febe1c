import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useIsOnline } from '../../services/hooks/context.js';
import { useFunctionQuery } from '../../services/hooks/serverData.js';
import { MEMORY_ONLY } from '../../services/platform/queryCache.js';
import { useRefreshOnFocus } from './useRefreshOnFocus.js';

const getQueryKey = (profileId) => [MEMORY_ONLY, 'friendProfile', profileId];

/** A friend's shared fields. A response is never reused, because the share level may have changed. */
export function useFriendProfile(profileId) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useFunctionQuery(
    'getFriendProfile',
    { profileId },
    // `useRefreshOnFocus` starts every fetch, including the first.
    { queryKey: getQueryKey(profileId), gcTime: 0, enabled: false },
  );

  const reloadProfile = useCallback(async () => {
    await queryClient.resetQueries({ queryKey: getQueryKey(profileId) });
    await refetch();
  }, [queryClient, profileId, refetch]);
  useRefreshOnFocus(reloadProfile);

  return { data: isOnline ? data : undefined, error, refetch: reloadProfile };
}
