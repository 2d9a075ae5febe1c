import { useQuery } from '@tanstack/react-query';

import { distanceM } from '../../functions/game/geo.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { useDrivers } from './context.js';
import { useCurrentCity } from './useCurrentCity.js';

/** Rewards reads this many offers of each shop. It shows one fewer, and links to the rest. */
export const PREVIEW_OFFER_COUNT = 4;
const PREVIEW_STALE_MS = 5 * MINUTE_MS;
const NO_SHOPS = [];

/** A query of the current city's shops. It reads only when the directory has another revision. */
export function useShops() {
  const { database } = useDrivers();
  const { id: cityId, shopsRevision } = useCurrentCity() ?? {};
  const { data, error, refetch } = useQuery({
    queryKey: ['shops', cityId],
    queryFn: () => database.getDocument(`shopLists/${cityId}`),
    enabled: ({ state }) => Boolean(shopsRevision) && state.data?.revision !== shopsRevision,
  });
  return { data: cityId && !shopsRevision ? NO_SHOPS : data?.shops, error, refetch };
}

/** Nearest first, or by name when `position` is null. */
export const sortShops = (shops, position) =>
  [...shops].sort((a, b) =>
    position ? distanceM(position, a) - distanceM(position, b) : a.name.localeCompare(b.name),
  );

/** Cheapest first. It is not a listener, which would cost a read for each stranger's redemption. */
export const fetchOffers = ({ database, clock }, shopId, { limit, startAfter }) =>
  database.listDocuments('offers', {
    where: [
      ['partnerId', '==', shopId],
      ['active', '==', true],
      ['endsAt', '>', clock.getTimeMs()],
    ],
    orderBy: ['sortKey', 'asc'],
    limit,
    startAfter,
  });

export const getOfferPreviewOptions = (drivers, shopId) => ({
  queryKey: ['offer-preview', shopId],
  queryFn: () => fetchOffers(drivers, shopId, { limit: PREVIEW_OFFER_COUNT }),
  staleTime: PREVIEW_STALE_MS,
});
