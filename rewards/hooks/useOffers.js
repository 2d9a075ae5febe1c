import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueries, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { useAccount, useDrivers, useHasPosition } from '../../services/hooks/context.js';
import {
  fetchOffers,
  getOfferPreviewOptions,
  PREVIEW_OFFER_COUNT,
  sortShops,
  useShops,
} from '../../services/hooks/shops.js';
import { useCities } from '../../services/hooks/useCities.js';
import { MEMORY_ONLY } from '../../services/platform/queryCache.js';

// Every page costs fewer than 30 reads. The first is shorter, because most visits end on it.
const FIRST_SHOP_PAGE_SIZE = 3;
const SHOP_PAGE_SIZE = 6;
const OFFER_PAGE_SIZE = 20;

export const getShopOffersQueryKey = (shopId) => [MEMORY_ONLY, 'shop-offers', shopId];

const getNextCursor = (page) => (page.length === OFFER_PAGE_SIZE ? page.at(-1).sortKey : null);

/** The position when the screen gained focus, so that a list does not reorder under a thumb. */
function usePositionOnFocus() {
  const { store } = useAccount().locationTracker;
  const hasPosition = useHasPosition();
  const [position, setPosition] = useState(store.getState().position);
  useFocusEffect(
    useCallback(() => {
      if (hasPosition) setPosition(store.getState().position);
    }, [store, hasPosition]),
  );
  return position;
}

/** The nearest shops as `sections` of `{ shop, offersQuery }`. `showMore` adds a page of shops. */
export function useShopSections() {
  const drivers = useDrivers();
  const citiesQuery = useCities();
  const shopsQuery = useShops();
  const position = usePositionOnFocus();
  const [shopCount, setShopCount] = useState(FIRST_SHOP_PAGE_SIZE);
  const sortedShops = useMemo(
    () => sortShops(shopsQuery.data ?? [], position),
    [shopsQuery.data, position],
  );
  const shops = sortedShops.slice(0, shopCount);
  const offersQueries = useQueries({
    queries: shops.map(({ id }) => getOfferPreviewOptions(drivers, id)),
    subscribed: useIsFocused(),
  });

  return {
    // Without a city, the list has the directory's loading, error or empty state.
    shopsQuery: citiesQuery.data?.length > 0 ? shopsQuery : citiesQuery,
    sections: shops.map((shop, index) => ({ shop, offersQuery: offersQueries[index] })),
    hasMore: sortedShops.length > shopCount,
    showMore: () => setShopCount(shopCount + SHOP_PAGE_SIZE),
  };
}

/** An infinite query of one shop's offers. Until a page loads, `data` is the cached preview. */
export function useShopOffers(shopId) {
  const drivers = useDrivers();
  const queryClient = useQueryClient();
  const previewKey = getOfferPreviewOptions(drivers, shopId).queryKey;
  const query = useInfiniteQuery({
    queryKey: getShopOffersQueryKey(shopId),
    async queryFn({ pageParam: startAfter }) {
      const offers = await fetchOffers(drivers, shopId, { limit: OFFER_PAGE_SIZE, startAfter });
      if (!startAfter) queryClient.setQueryData(previewKey, offers.slice(0, PREVIEW_OFFER_COUNT));
      return offers;
    },
    initialPageParam: undefined,
    getNextPageParam: getNextCursor,
    gcTime: 0,
  });
  return { ...query, data: query.data?.pages.flat() ?? queryClient.getQueryData(previewKey) };
}
