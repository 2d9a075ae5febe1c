import { indexPlaces } from '../../functions/game/reach.js';
import { readMarkerTile } from '../../functions/game/tiles.js';

/** Throws on a damaged position, which would otherwise break the index of every tile. */
function parseMarkers(text) {
  const markers = readMarkerTile(text);
  if (!markers.every(({ lat, lon }) => Number.isFinite(lat) && Number.isFinite(lon)))
    throw new TypeError('A marker has no numeric `lat` and `lon`.');
  return markers;
}

/** Publishes the `markers` and `spatialIndex` of the tiles that `listRequiredTiles` returns. */
export function createMarkerLoader(tileCache, store, listRequiredTiles) {
  const markersByTileId = new Map();
  let hasUnpublishedTiles = false;

  function publishMarkers() {
    const requiredIds = new Set(listRequiredTiles().map(({ id }) => id));
    for (const tileId of markersByTileId.keys()) {
      if (!requiredIds.has(tileId)) markersByTileId.delete(tileId);
    }
    // Deduplicated by id, because overlapping cities share places.
    const markersById = new Map(
      [...markersByTileId.values()].flat().map((marker) => [marker.id, marker]),
    );
    const markers = [...markersById.values()];
    hasUnpublishedTiles = false;
    store.setState({ markers, spatialIndex: indexPlaces(markers) });
  }

  async function loadTile(tile) {
    const markers = await tileCache.readTile(tile.cityId, tile, parseMarkers);
    // A concurrent load of another region may have published the same tile.
    if (markersByTileId.has(tile.id)) return;
    markersByTileId.set(tile.id, markers);
    hasUnpublishedTiles = true;
  }

  /** Resolves to false when any of `tiles` is unavailable. */
  async function loadTiles(tiles) {
    const results = await Promise.allSettled(
      tiles.filter(({ id }) => !markersByTileId.has(id)).map(loadTile),
    );
    if (hasUnpublishedTiles) publishMarkers();
    return results.every(({ status }) => status === 'fulfilled');
  }

  const loadCachedTiles = () => loadTiles(listRequiredTiles().filter(tileCache.hasTile));

  return { loadTiles, loadCachedTiles, publishMarkers };
}
