import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  buildLeaderboardEntry,
  getLeaderboardMondays,
} from '../../functions/game/sharedProfile.js';
import { useDrivers, useIsOnline, useProfile } from '../../services/hooks/context.js';
import { useFunctionQuery } from '../../services/hooks/serverData.js';
import { useToday } from '../../services/hooks/time.js';
import { rankEntries } from '../rankEntries.js';
import { useRefreshOnFocus } from './useRefreshOnFocus.js';
import { useRelations } from './useRelations.js';

// Omits the time zone, so that the persisted response is still found after the zone changes.
const QUERY_KEY = ['leaderboard'];

/** `data` is the ranked entries for `week`, which is 'thisWeek' or 'lastWeek'. */
export function useLeaderboard(week) {
  const { clock } = useDrivers();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const profile = useProfile();
  const today = useToday();
  const friendsQuery = useRelations('friend');
  const friendIds = friendsQuery.data?.map(({ profileId }) => profileId);
  const {
    data: response,
    error,
    refetch,
  } = useFunctionQuery(
    'getLeaderboard',
    { timeZone: clock.getTimeZone() },
    // `useRefreshOnFocus` starts every fetch, including the first.
    { queryKey: QUERY_KEY, enabled: false },
  );

  const refreshLeaderboard = useCallback(async () => {
    // A request in flight may predate the change that caused this refresh.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    await refetch();
  }, [queryClient, refetch]);
  useRefreshOnFocus(refreshLeaderboard, [today, ...(friendIds ?? [])].join());

  function refetchAll() {
    if (friendsQuery.error) friendsQuery.refetch();
    return refreshLeaderboard();
  }

  // The persisted response may list a former friend, and the user's own profile is more recent.
  const friendEntries = (response?.entries ?? []).filter(({ profileId }) =>
    friendIds ? friendIds.includes(profileId) : profileId !== profile.id,
  );
  const monday = getLeaderboardMondays(today)[week];
  const hasNoFriends = friendIds?.length === 0;
  const result = { monday, error: error ?? friendsQuery.error, refetch: refetchAll };
  // An empty `friendEntries` may come from a response that predates the first friend, or from none.
  if (friendEntries.length === 0 && (!hasNoFriends || (isOnline && error))) return result;

  const ownEntry = buildLeaderboardEntry(profile, today);
  return { ...result, data: rankEntries([ownEntry, ...friendEntries], monday) };
}
