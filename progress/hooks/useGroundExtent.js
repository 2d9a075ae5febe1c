import { useMemo } from 'react';

import { boundsOf, holds } from '../../functions/game/geo.js';
import { getChunkBounds, getCobbleCenter } from '../../functions/game/ground/grid.js';
import { useProfile, useServices } from '../../services/hooks/context.js';
import { useExploredIds } from '../../services/hooks/ground.js';

/** The corners of the bounds of the cobbles `ids`. */
function getCobbleExtent(ids) {
  const { south, west, north, east } = boundsOf(ids.map(getCobbleCenter));
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

/**
 * Returns the `extent` of the explorer's cobbles in `city`, or null if there are none. Without a
 * city, it is that of the chunk where they are, or else of any chunk.
 */
export function useGroundExtent(city) {
  const { position } = useServices().locationTracker.store.getState();
  const chunkIds = Object.keys(useProfile().groundRevisions ?? {});
  const chunkId =
    chunkIds.find((id) => position && holds(getChunkBounds(id), position)) ?? chunkIds[0];
  const bounds = useMemo(
    () => city?.bounds ?? (chunkId && getChunkBounds(chunkId)),
    [city, chunkId],
  );
  const { exploredIds, error, refetch } = useExploredIds(bounds);
  const extent = useMemo(() => {
    const ids = [...exploredIds].filter((id) => !bounds || holds(bounds, getCobbleCenter(id)));
    return ids.length > 0 ? getCobbleExtent(ids) : null;
  }, [exploredIds, bounds]);
  return { extent, error, refetch };
}
