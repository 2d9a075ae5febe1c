import { overlaps } from '../../functions/game/geo.js';
import { Refusal } from '../../functions/game/refusals/index.js';

const INDEX_PATH = 'index.json';
const TILE_DIRECTORY = 'tiles';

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
  const index = { cities: null, manifests: {}, ...JSON.parse(await files.readText(INDEX_PATH)) };
  const cachedTileIds = new Set(await files.listDirectory(TILE_DIRECTORY));
  const deduplicate = createDeduplicator();

  const hasTile = (tile) => cachedTileIds.has(tile.id);
  const saveIndex = () =>
    files.writeText(INDEX_PATH, JSON.stringify(index)).catch(uiEvents.reportStorageFull);

  async function fetchDocument(path) {
    const document = await database.getDocument(path);
    if (!document) throw new Error(`Document "${path}" does not exist. The city was republished.`);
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

  async function deleteUnusedTiles() {
    await saveIndex();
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
      const { version, tiles } = await fetchDocument(`cities/${cityId}`);
      const oldTiles = index.manifests[cityId]?.tiles ?? [];
      const cachedOldTiles = oldTiles.filter(hasTile);
      const wasFullyCached = oldTiles.length > 0 && cachedOldTiles.length === oldTiles.length;
      for (const tile of tiles) {
        const isReplaced = (oldTile) =>
          oldTile.kind === tile.kind && overlaps(oldTile.bounds, tile.bounds);
        if (wasFullyCached || cachedOldTiles.some(isReplaced)) await cacheTile(cityId, tile);
      }
      index.manifests[cityId] = { version, tiles };
      await saveIndex();
      return index.manifests[cityId];
    });

  /** Resolves to true when at least one manifest was replaced. */
  const refreshStaleCities = () =>
    deduplicate('stale-cities', async () => {
      const isStale = ({ id, version }) =>
        id in index.manifests && index.manifests[id].version !== version;
      const staleCities = (index.cities ?? []).filter(isStale);
      if (staleCities.length === 0) return false;
      for (const { id } of staleCities) await refreshManifest(id);
      await deleteUnusedTiles();
      return true;
    });

  return {
    hasTile,
    cacheTile,
    refreshStaleCities,
    getCities: () => index.cities,
    listTiles: async (cityId) => (index.manifests[cityId] ?? (await refreshManifest(cityId))).tiles,
    readTile: async (cityId, tile) =>
      (await files.readText(getTilePath(tile.id))) ?? downloadTile(cityId, tile),

    setCities(cities) {
      index.cities = cities;
      return saveIndex();
    },

    evictCity(cityId) {
      delete index.manifests[cityId];
      return deleteUnusedTiles();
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
