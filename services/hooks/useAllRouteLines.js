import { useQuery } from '@tanstack/react-query';

import { useAccount } from './context.js';

/**
 * All of the user's routes: `data` is an array of simplified `{ lat, lon }` lines, without vehicle
 * stretches or deleted tracks. `error` is set only when no stored lines are available either.
 */
export function useAllRouteLines(isEnabled) {
  const { routeLinesQuery } = useAccount().history;
  const { data, error, refetch } = useQuery({ ...routeLinesQuery, enabled: isEnabled });
  return { data, error: data ? null : error, refetch };
}
