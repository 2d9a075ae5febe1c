import { createStore } from 'zustand/vanilla';

import { boundsOf, centreOf, distanceM } from '../../functions/game/geo.js';
import { readGroundTile } from '../../functions/game/ground/districts.js';
import { indexPlaces } from '../../functions/game/reach.js';
import { createScopedStorage, STORAGE_ROOT } from '../platform/scopedStorage.js';
import { createMarkerLoader } from './markerLoader.js';
import { createNetworkLoader } from './networkLoader.js';
import { createTileCache } from './tileCache.js';
import {
  findCachedStory,
  findListedTiles,
  findStory,
  findTiles,
  loadCityRows,
  loadCollections,
} from './tileLookup.js';

const PREFETCH_RADIUS_M = 4000;
const PREFETCH_STEP_M = 400;
const RETRY_DELAY_MS = 20_000;

/** Loads the markers of two regions, 'viewport' and 'nearby', from files first and then the server. */
export async function createPlaceService({ drivers, connectivity, locationTracker, uiEvents }) {
  const { database, clock } = drivers;
  const { files } = createScopedStorage(drivers, `${STORAGE_ROOT}/places`);
  const tileCache = await createTileCache({ database, files, uiEvents });
  const store = createStore(() => ({
    cities: tileCache.getCities(),
    markers: [],
    spatialIndex: indexPlaces([]),
    network: null,
    cachedFractions: tileCache.getCachedFractions(),
    hasLoadError: false,
  }));
  const regions = {};
  const markerLoader = createMarkerLoader(tileCache, store, () =>
    Object.values(regions).flatMap(({ bounds }) => findListedTiles(tileCache, bounds, 'markers')),
  );
  const networkLoader = createNetworkLoader(tileCache, store, () => regions.nearby?.bounds);
  let isSyncing = false;
  let cancelRetry = null;

  const publishCachedFractions = () =>
    store.setState({ cachedFractions: tileCache.getCachedFractions() });

  /** Resolves to false when any tile in `bounds` is unavailable. */
  async function loadMarkers(bounds) {
    // Cached markers are published first, because a request on a weak connection can stall.
    await markerLoader.loadCachedTiles();
    await networkLoader.loadCachedTiles();
    const { tiles, isComplete } = await findTiles(tileCache, bounds, 'markers');
    return (await markerLoader.loadTiles(tiles)) && isComplete;
  }

  /** Downloads the nearest tile first. Resolves to false when a retry is needed. */
  async function cacheStories(bounds) {
    const { tiles: storyTiles } = await findTiles(tileCache, bounds, 'stories');
    const tiles = [
      ...storyTiles,
      ...['collections', 'ground'].flatMap((kind) => findListedTiles(tileCache, bounds, kind)),
    ];
    try {
      for (const tile of tiles) await tileCache.cacheTile(tile.cityId, tile);
      return true;
    } catch (error) {
      // On a full disk, each retry would download the same tile and discard it.
      return error.reason === 'storage-full';
    }
  }

  async function loadRegion(name, bounds) {
    const region = { ...regions[name], bounds };
    regions[name] = region;
    if (!isSyncing) return;

    const hasMarkers = await loadMarkers(bounds);
    const hasStories = name !== 'nearby' || (await cacheStories(bounds));
    const hasNetwork = name !== 'nearby' || (await networkLoader.loadTiles());
    region.didFail = !hasNetwork || !hasMarkers || !hasStories;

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
    if (!didChange) return;
    await loadAllRegions();
    // Removes the markers of a deleted tile that no new tile replaces.
    markerLoader.publishMarkers();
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
    await tileCache.listTiles(cityId);
    // The manifest is read again for each tile, because a republish can replace it meanwhile.
    const findMissingTile = () =>
      tileCache.getListedTiles(cityId).find((tile) => !tileCache.hasTile(tile));
    for (let tile = findMissingTile(); tile; tile = findMissingTile()) {
      await tileCache.cacheTile(cityId, tile);
      publishCachedFractions();
    }
    publishCachedFractions();
  }

  async function clearCache() {
    for (const cityId of Object.keys(tileCache.getCachedFractions()))
      await tileCache.evictCity(cityId);
    markerLoader.publishMarkers();
    await networkLoader.loadCachedTiles();
    publishCachedFractions();
  }

  locationTracker.store.subscribe(prefetchNearby);
  prefetchNearby(locationTracker.store.getState());
  connectivity.onRetryTrigger(refreshRegions);

  return {
    store,
    startSync,
    downloadCity,
    clearCache,
    evictCity: (cityId) => tileCache.evictCity(cityId).then(publishCachedFractions),
    loadViewport: (bounds) => loadRegion('viewport', bounds),
    findCachedStory: (place) => findCachedStory(tileCache, place),
    loadCollections: (cityIds) => loadCollections(tileCache, cityIds),
    loadDistricts: (cityId) => loadCityRows(tileCache, cityId, 'ground', readGroundTile),
    findStory: (place) => findStory(tileCache, place),
  };
}
