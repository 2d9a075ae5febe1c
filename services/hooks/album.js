import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { MINUTE_MS } from '../../functions/game/rules.js';
import { addCollectionProgress } from '../discoveries/collectionProgress.js';
import { MEMORY_ONLY } from '../platform/queryCache.js';
import { useAccount, useAlbumEntries } from './context.js';

/** Returns the story that holds the `stamp` and `isQuiet` of the album `entry`, once it has loaded. */
export function useStampStory(entry, { enabled }) {
  const { discoveries } = useAccount();
  return useQuery({
    queryKey: [MEMORY_ONLY, 'stamp', entry.placeId],
    async queryFn() {
      const cachedStory = await discoveries.loadStory(entry, { isCacheOnly: true });
      return cachedStory?.stamp ? cachedStory : discoveries.loadStory(entry);
    },
    gcTime: MINUTE_MS,
    enabled,
  }).data;
}

/** Queries the collections of `cities`. See addCollectionProgress for the items of `data`. */
export function useCollections(cities) {
  const { places } = useAccount();
  const albumEntries = useAlbumEntries();
  const {
    data: collections,
    error,
    refetch,
  } = useQuery({
    queryKey: [MEMORY_ONLY, 'collections', cities.map(({ id, version }) => [id, version])],
    queryFn: () => places.loadCollections(cities.map(({ id }) => id)),
    gcTime: MINUTE_MS,
  });
  const data = useMemo(
    () => collections && addCollectionProgress(collections, albumEntries),
    [collections, albumEntries],
  );
  return { data, error, refetch };
}
