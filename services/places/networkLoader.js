import { centreOf, getDiagonalM, holds } from '../../functions/game/geo.js';
import { createPathNetwork, readNetworkTile } from '../../planner/network/index.js';
import { findListedTiles } from './tileLookup.js';

/** Publishes the path `network` within `getBounds()`, or null where no city has one. */
export function createNetworkLoader(tileCache, store, getBounds) {
  const tilesById = new Map();
  let publishedIds = '';

  /** Node ids are private to a city, so the tiles all come from the smallest city at the centre. */
  function listRequiredTiles() {
    const bounds = getBounds();
    const tiles = bounds ? findListedTiles(tileCache, bounds, 'network') : [];
    const [city] = (tileCache.getCities() ?? [])
      .filter(({ id }) => tiles.some(({ cityId }) => cityId === id))
      .filter((candidate) => holds(candidate.bounds, centreOf(bounds)))
      .sort((a, b) => getDiagonalM(a.bounds) - getDiagonalM(b.bounds));
    return tiles.filter(({ cityId }) => cityId === (city?.id ?? tiles[0].cityId));
  }

  function publishNetwork() {
    const requiredIds = new Set(listRequiredTiles().map(({ id }) => id));
    for (const tileId of tilesById.keys()) {
      if (!requiredIds.has(tileId)) tilesById.delete(tileId);
    }
    const loadedIds = [...tilesById.keys()].sort().join();
    if (loadedIds === publishedIds) return;
    publishedIds = loadedIds;
    store.setState({ network: loadedIds ? createPathNetwork([...tilesById.values()]) : null });
  }

  async function loadTile(tile) {
    // A concurrent load may have decoded the tile while this one was reading its file.
    const parseTile = (text) =>
      tilesById.has(tile.id) || tilesById.set(tile.id, readNetworkTile(text));
    if (!tilesById.has(tile.id)) await tileCache.readTile(tile.cityId, tile, parseTile);
  }

  /** Resolves to false when any of `tiles` is unavailable. */
  async function loadTiles(tiles = listRequiredTiles()) {
    const results = await Promise.allSettled(tiles.map(loadTile));
    publishNetwork();
    return results.every(({ status }) => status === 'fulfilled');
  }

  const loadCachedTiles = () => loadTiles(listRequiredTiles().filter(tileCache.hasTile));

  return { loadTiles, loadCachedTiles };
}
