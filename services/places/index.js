import { createStore } from 'zustand/vanilla';

import { boundsOf, centreOf, distanceM } from '../../functions/game/geo.js';
import { indexPlaces } from '../../functions/game/reach.js';
import { readMarkerTile } from '../../functions/game/tiles.js';
import { createScopedStorage, STORAGE_FORMAT_VERSION } from '../scopedStorage.js';
import { createTileCache } from './tileCache.js';
import { findStory, findTiles } from './tileLookup.js';

const PREFETCH_RADIUS_M = 4000;
const PREFETCH_STEP_M = 400;
const RETRY_DELAY_MS = 20_000;

/** Loads the markers of two regions, 'viewport' and 'nearby', from files first and then the server. */
export async function createPlaceService({ drivers, connectivity, locationTracker, uiEvents }) {
  const { database, clock } = drivers;
  const { files } = createScopedStorage(drivers, `${STORAGE_FORMAT_VERSION}/places`);
  const tileCache = await createTileCache({ database, files, uiEvents });
  const store = createStore(() => ({
    cities: tileCache.getCities(),
    markers: [],
    spatialIndex: indexPlaces([]),
    cachedFractions: tileCache.getCachedFractions(),
    hasLoadError: false,
  }));
  const regions = {};
  const markersByTileId = new Map();
  let isSyncing = false;
  let cancelRetry = null;

  const publishCachedFractions = () =>
    store.setState({ cachedFractions: tileCache.getCachedFractions() });

  function publishMarkers() {
    const requiredIds = new Set(
      Object.values(regions).flatMap(({ tiles }) => tiles.map(({ id }) => id)),
    );
    for (const tileId of markersByTileId.keys()) {
      if (!requiredIds.has(tileId)) markersByTileId.delete(tileId);
    }
    // Deduplicated by id, because overlapping cities share places.
    const markersById = new Map(
      [...markersByTileId.values()].flat().map((marker) => [marker.id, marker]),
    );
    const markers = [...markersById.values()];
    store.setState({ markers, spatialIndex: indexPlaces(markers) });
  }

  async function loadMarkerTile(tile) {
    markersByTileId.set(tile.id, readMarkerTile(await tileCache.readTile(tile.cityId, tile)));
  }

  /** Resolves to false when any of the region's tiles is unavailable. */
  async function loadMarkers(region) {
    const { tiles, isComplete } = await findTiles(tileCache, region.bounds, 'markers');
    region.tiles = tiles;
    const results = await Promise.allSettled(
      tiles.filter(({ id }) => !markersByTileId.has(id)).map(loadMarkerTile),
    );
    const loadedCount = results.filter(({ status }) => status === 'fulfilled').length;
    if (loadedCount > 0) publishMarkers();
    return isComplete && loadedCount === results.length;
  }

  async function cacheStories(bounds) {
    const { tiles } = await findTiles(tileCache, bounds, 'stories');
    const results = await Promise.allSettled(
      tiles.map((tile) => tileCache.cacheTile(tile.cityId, tile)),
    );
    return results.every(({ status }) => status === 'fulfilled');
  }

  async function loadRegion(name, bounds) {
    regions[name] ??= { tiles: [] };
    const region = regions[name];
    region.bounds = bounds;
    if (!isSyncing) return;

    const hasMarkers = await loadMarkers(region);
    const hasStories = name !== 'nearby' || (await cacheStories(bounds));
    region.didFail = !hasMarkers || !hasStories;

    const hasLoadError = Object.values(regions).some(({ didFail }) => didFail);
    store.setState({ hasLoadError, cachedFractions: tileCache.getCachedFractions() });
    cancelRetry?.();
    if (hasLoadError && isSyncing) cancelRetry = clock.setTimer(RETRY_DELAY_MS, refreshRegions);
  }

  const loadAllRegions = () =>
    Promise.all(Object.entries(regions).map(([name, { bounds }]) => loadRegion(name, bounds)));

  async function refreshRegions() {
    await loadAllRegions();
    // A failed refresh leaves the previous version intact and is repeated on the next retry trigger.
    const didChange = isSyncing && (await tileCache.refreshStaleCities().catch(() => false));
    if (didChange) await loadAllRegions();
  }

  function prefetchNearby({ position }) {
    if (!position) return;
    if (regions.nearby && distanceM(centreOf(regions.nearby.bounds), position) < PREFETCH_STEP_M)
      return;
    loadRegion('nearby', boundsOf([position], PREFETCH_RADIUS_M));
  }

  function applyDirectory(directory) {
    tileCache.setCities(Object.values(directory?.cities ?? {}));
    store.setState({ cities: tileCache.getCities() });
    refreshRegions();
  }

  /** Requires a signed-in user. Returns a function that stops the sync. */
  function startSync(directorySource) {
    isSyncing = true;
    const cachedDirectory = directorySource.getData();
    if (cachedDirectory && !tileCache.getCities()) applyDirectory(cachedDirectory);
    else refreshRegions();
    const unsubscribe = directorySource.subscribe(applyDirectory);
    const stopDirectorySync = directorySource.startSync();
    return function stopSync() {
      isSyncing = false;
      unsubscribe();
      stopDirectorySync();
      cancelRetry?.();
    };
  }

  async function downloadCity(cityId) {
    for (const tile of await tileCache.listTiles(cityId)) {
      await tileCache.cacheTile(cityId, tile);
      publishCachedFractions();
    }
  }

  locationTracker.store.subscribe(prefetchNearby);
  prefetchNearby(locationTracker.store.getState());
  connectivity.onRetryTrigger(refreshRegions);

  return {
    store,
    startSync,
    downloadCity,
    evictCity: (cityId) => tileCache.evictCity(cityId).then(publishCachedFractions),
    loadViewport: (bounds) => loadRegion('viewport', bounds),
    findStory: (place) => findStory(tileCache, place),
  };
}
