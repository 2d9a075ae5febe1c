import { centreOf, getDiagonalM, holds } from '../../functions/game/geo.js';
import { createPathNetwork, readNetworkTile } from '../../planner/network/index.js';
import { findListedTiles } from './tileLookup.js';

/** Publishes the path `network` around the user, or null where no city has one. */
export function createNetworkLoader(tileCache, store) {
  let loadedTiles = new Map();
  let latestRequestId = 0;

  /** Node ids are private to a city, so the tiles all come from the smallest city at the centre. */
  function listRequiredTiles(bounds) {
    const tiles = findListedTiles(tileCache, bounds, 'network');
    const [city] = (tileCache.getCities() ?? [])
      .filter(({ id }) => tiles.some(({ cityId }) => cityId === id))
      .filter((candidate) => holds(candidate.bounds, centreOf(bounds)))
      .sort((a, b) => getDiagonalM(a.bounds) - getDiagonalM(b.bounds));
    return tiles.filter(({ cityId }) => cityId === (city?.id ?? tiles[0].cityId));
  }

  const isOnDevice = (tile) => loadedTiles.has(tile.id) || tileCache.hasTile(tile);
  const readTile = async (tile) => [
    tile.id,
    loadedTiles.get(tile.id) ?? (await tileCache.readTile(tile.cityId, tile, readNetworkTile)),
  ];

  async function publishTiles(tiles, requestId) {
    const results = await Promise.allSettled(tiles.map(readTile));
    const entries = results.filter(({ value }) => value).map(({ value }) => value);
    const isUnchanged =
      entries.length === loadedTiles.size && entries.every(([id]) => loadedTiles.has(id));
    if (requestId === latestRequestId && !isUnchanged) {
      loadedTiles = new Map(entries);
      const network = entries.length > 0 ? createPathNetwork([...loadedTiles.values()]) : null;
      store.setState({ network });
    }
    return entries.length === tiles.length;
  }

  return {
    loadCachedTiles: (bounds) =>
      publishTiles(listRequiredTiles(bounds).filter(isOnDevice), ++latestRequestId),
    /** Resolves to false when any tile in `bounds` is unavailable. */
    loadTiles: (bounds) => publishTiles(listRequiredTiles(bounds), ++latestRequestId),
  };
}
