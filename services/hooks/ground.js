import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { mondayOf } from '../../functions/game/calendar.js';
import { listWeekChallenges } from '../../functions/game/challenges.js';
import { computeGroundShares } from '../../functions/game/ground/districts.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { MEMORY_ONLY } from '../platform/queryCache.js';
import { useAccount, useForegroundStore, useProfile } from './context.js';
import { useToday } from './time.js';
import { useEnclosingCity } from './useCurrentCity.js';

/** Selects from the store of services/ground/index.js. */
export const useGround = (selector) => useForegroundStore(useAccount().ground.store, selector);

/** Loads the cobbles within `bounds`, if given. `exploredIds` has those that are loaded so far. */
export function useExploredIds(bounds) {
  const { ground } = useAccount();
  const { error, refetch } = useQuery({
    queryKey: [MEMORY_ONLY, 'ground', bounds, useProfile()?.groundRevisions],
    queryFn: () => ground.loadBounds(bounds).then(() => true),
    enabled: Boolean(bounds),
    gcTime: 0,
  });
  return { exploredIds: useGround((state) => state.exploredIds), error, refetch };
}

/** All the explorer's cobbles, with those of waiting activities. */
export const useCobbleCount = () => useGround((state) => state.cobbleCount);

/** Queries `computeGroundShares` for `city`. `data` is null without a city or its paths. */
export function useGroundShares(city) {
  const { places } = useAccount();
  const { exploredIds } = useExploredIds(city?.bounds);
  const {
    data: districts,
    error,
    refetch,
  } = useQuery({
    queryKey: [MEMORY_ONLY, 'districts', city?.id, city?.version],
    queryFn: () => (city ? places.loadDistricts(city.id) : []),
    staleTime: Infinity,
    gcTime: MINUTE_MS,
  });
  const data = useMemo(
    () => districts && computeGroundShares(districts, exploredIds),
    [districts, exploredIds],
  );
  return { data, error, refetch };
}

/** This week's challenges. Active days include those of waiting activities. */
export function useWeekChallenges() {
  const activeDays = useStore(useAccount().days.store, (state) => state.activeDays);
  const profile = { ...useProfile(), activeDays };
  return listWeekChallenges(profile, mondayOf(useToday()), useEnclosingCity());
}
