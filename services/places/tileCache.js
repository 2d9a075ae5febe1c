import pLimit from 'p-limit';

import { overlaps } from '../../functions/game/geo.js';
import { Refusal } from '../../functions/game/refusals/index.js';
import { readTileList } from '../../functions/game/tiles.js';
import { logError, logErrorAs } from '../diagnostics/log.js';

const INDEX_PATH = 'index.json';
const TILE_DIRECTORY = 'tiles';
// In UTF-8. A file that is too short for its tile's `bytes` is damaged, even if it parses.
const MAX_BYTES_PER_CHARACTER = 3;

const getTilePath = (tileId) => `${TILE_DIRECTORY}/${tileId}`;
const sumBytes = (tiles) => tiles.reduce((sum, { bytes }) => sum + bytes, 0);

/** Returns a function that shares one promise between concurrent calls with the same `key`. */
function createDeduplicator() {
  const inFlight = new Map();
  return function deduplicate(key, task) {
    if (!inFlight.has(key))
      inFlight.set(
        key,
        task().finally(() => inFlight.delete(key)),
      );
    return inFlight.get(key);
  };
}

/** File cache of city manifests and tiles. Map data is public, so all accounts share it. */
export async function createTileCache({ database, files, uiEvents }) {
  const savedIndex = await files.readValidFields(INDEX_PATH);
  const index = { cities: null, manifests: {}, ...savedIndex };
  const cachedTileIds = new Set(
    await files.listDirectory(TILE_DIRECTORY).catch(logErrorAs('tile-listing-failed')),
  );
  const deduplicate = createDeduplicator();
  const runIndexWrite = pLimit(1);
  const runRefresh = pLimit(1);

  const hasTile = (tile) => cachedTileIds.has(tile.id);

  /** Resolves to false when the write failed. */
  async function saveIndex() {
    try {
      await runIndexWrite(() => files.writeText(INDEX_PATH, JSON.stringify(index)));
      return true;
    } catch {
      uiEvents.reportStorageFull();
      return false;
    }
  }

  async function fetchDocument(path) {
    const document = await database.getDocument(path);
    // A republish deleted the document. A retry succeeds after the manifest is refreshed.
    if (!document) throw new Refusal('busy', { missingPath: path });
    return document;
  }

  const downloadTile = (cityId, tile) =>
    deduplicate(`tile:${tile.id}`, async () => {
      const { text } = await fetchDocument(`cities/${cityId}/tiles/${tile.id}`);
      await files
        .writeText(getTilePath(tile.id), text)
        .then(() => cachedTileIds.add(tile.id), uiEvents.reportStorageFull);
      return text;
    });

  async function cacheTile(cityId, tile) {
    if (!hasTile(tile)) await downloadTile(cityId, tile);
    if (!hasTile(tile)) throw new Refusal('storage-full');
  }

  /** Returns the tile's text parsed by `parseTile`. A corrupt file is downloaded again. */
  async function readTile(cityId, tile, parseTile) {
    const cachedText = await files.readRecord(getTilePath(tile.id));
    try {
      if (cachedText?.length * MAX_BYTES_PER_CHARACTER >= tile.bytes) return parseTile(cachedText);
    } catch (error) {
      logError('tile-damaged', error, { kind: tile.kind });
    }
    cachedTileIds.delete(tile.id);
    return parseTile(await downloadTile(cityId, tile));
  }

  async function deleteUnusedTiles() {
    const usedIds = new Set(
      Object.values(index.manifests).flatMap(({ tiles }) => tiles.map(({ id }) => id)),
    );
    for (const tileId of [...cachedTileIds].filter((id) => !usedIds.has(id))) {
      cachedTileIds.delete(tileId);
      await files.deletePath(getTilePath(tileId));
    }
  }

  /** Switches to the latest manifest only after every cached tile has a cached replacement. */
  const refreshManifest = (cityId) =>
    deduplicate(`city:${cityId}`, async () => {
      const cityDocument = await fetchDocument(`cities/${cityId}`);
      const tiles = readTileList(cityDocument);
      const oldTiles = index.manifests[cityId]?.tiles ?? [];
      const cachedOldTiles = oldTiles.filter(hasTile);
      const wasFullyCached = oldTiles.length > 0 && cachedOldTiles.length === oldTiles.length;
      for (const tile of tiles) {
        const isReplaced = (oldTile) =>
          oldTile.kind === tile.kind && overlaps(oldTile.bounds, tile.bounds);
        if (wasFullyCached || cachedOldTiles.some(isReplaced)) await cacheTile(cityId, tile);
      }
      index.manifests[cityId] = { version: cityDocument.version, tiles };
      await saveIndex();
      return index.manifests[cityId];
    });

  /** Resolves to true when at least one manifest was replaced. */
  const refreshStaleCities = () =>
    runRefresh(async () => {
      const isStale = ({ id, version }) =>
        id in index.manifests && index.manifests[id].version !== version;
      const staleCities = (index.cities ?? []).filter(isStale);
      if (staleCities.length === 0) return false;
      for (const { id } of staleCities) await refreshManifest(id);
      // Until the new index is saved, the next launch needs the previous tiles.
      if (await saveIndex()) await deleteUnusedTiles();
      return true;
    });

  return {
    hasTile,
    cacheTile,
    // The cells of the Album ask for the same story tile at once.
    readTile: (cityId, tile, parseTile) =>
      deduplicate(`read:${tile.id}`, () => readTile(cityId, tile, parseTile)),
    refreshStaleCities,
    getCities: () => index.cities,
    getListedTiles: (cityId) => index.manifests[cityId]?.tiles ?? [],
    listTiles: async (cityId) => (index.manifests[cityId] ?? (await refreshManifest(cityId))).tiles,

    setCities(cities) {
      index.cities = cities;
      return saveIndex();
    },

    /** Deletes the tiles first, so that the index can be written on a full disk. */
    async evictCity(cityId) {
      delete index.manifests[cityId];
      await deleteUnusedTiles();
      await saveIndex();
    },

    /** Maps each city id to the cached fraction of its bytes, from 0 to 1. */
    getCachedFractions() {
      const getFraction = (tiles) =>
        tiles.length > 0 ? sumBytes(tiles.filter(hasTile)) / sumBytes(tiles) : 1;
      return Object.fromEntries(
        Object.entries(index.manifests).map(([id, { tiles }]) => [id, getFraction(tiles)]),
      );
    },
  };
}
