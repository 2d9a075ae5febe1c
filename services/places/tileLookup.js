import {
  boundsOf,
  centreOf,
  distanceM,
  getDiagonalM,
  holds,
  overlaps,
} from '../../functions/game/geo.js';
import { CITY_MARGIN_M } from '../../functions/game/rules.js';
import { readStoryTile } from '../../functions/game/tiles.js';

const MAX_CITY_COUNT = 3;

// Manifests plus tiles for an area, by its diagonal. With the directory, a city centre costs at most
// 12 reads. An area larger than any city loads nothing.
const DOCUMENT_BUDGETS = [
  { maxDiagonalM: 15_000, documentCount: 11 },
  { maxDiagonalM: 300_000, documentCount: 40 },
];

function getDocumentBudget(bounds) {
  const diagonalM = getDiagonalM(bounds);
  return DOCUMENT_BUDGETS.find(({ maxDiagonalM }) => diagonalM <= maxDiagonalM)?.documentCount ?? 0;
}

function selectNearest(items, position, maxCount) {
  const getDistanceM = ({ bounds }) =>
    holds(bounds, position) ? 0 : distanceM(centreOf(bounds), position);
  return [...items].sort((a, b) => getDistanceM(a) - getDistanceM(b)).slice(0, maxCount);
}

function findCities(tileCache, bounds) {
  if (getDocumentBudget(bounds) === 0) return [];
  const center = centreOf(bounds);
  const centerArea = boundsOf([center], CITY_MARGIN_M);
  const cities = (tileCache.getCities() ?? []).filter(
    (city) => overlaps(city.bounds, bounds) || overlaps(city.bounds, centerArea),
  );
  return selectNearest(cities, center, MAX_CITY_COUNT);
}

/** Returns the tiles of `kind` nearest to `bounds` that the cached manifests list. */
export function findListedTiles(tileCache, bounds, kind) {
  const cities = findCities(tileCache, bounds);
  const tiles = cities.flatMap(({ id: cityId }) =>
    tileCache
      .getListedTiles(cityId)
      .filter((tile) => tile.kind === kind && overlaps(tile.bounds, bounds))
      .map((tile) => ({ ...tile, cityId })),
  );
  return selectNearest(tiles, centreOf(bounds), getDocumentBudget(bounds) - cities.length);
}

/** Downloads missing manifests, then returns the `tiles`. `isComplete` is false if one failed. */
export async function findTiles(tileCache, bounds, kind) {
  // A city that fails to download must not hide another city that is cached.
  const results = await Promise.allSettled(
    findCities(tileCache, bounds).map(({ id }) => tileCache.listTiles(id)),
  );
  return {
    tiles: findListedTiles(tileCache, bounds, kind),
    isComplete: results.every(({ status }) => status === 'fulfilled'),
  };
}

async function searchStoryTiles(tileCache, tiles, placeId) {
  for (const tile of tiles) {
    const stories = await tileCache.readTile(tile.cityId, tile, readStoryTile).catch(() => null);
    const story = stories?.get(placeId);
    if (story) return story;
  }
  return undefined;
}

/** Reads only files. Returns undefined when no cached tile has the story of `place`. */
export function findCachedStory(tileCache, place) {
  const tiles = findListedTiles(tileCache, boundsOf([place]), 'stories');
  return searchStoryTiles(tileCache, tiles.filter(tileCache.hasTile), place.id);
}

/** Returns undefined when `place` is retired or its story tile cannot be read. */
export async function findStory(tileCache, place) {
  const cachedStory = await findCachedStory(tileCache, place);
  if (cachedStory) return cachedStory;
  const { tiles } = await findTiles(tileCache, boundsOf([place]), 'stories');
  return searchStoryTiles(tileCache, tiles, place.id);
}

/** Returns the rows of all of a city's tiles of `kind`. */
export async function loadCityRows(tileCache, cityId, kind, parseTile) {
  const tiles = (await tileCache.listTiles(cityId)).filter((tile) => tile.kind === kind);
  const parts = await Promise.all(tiles.map((tile) => tileCache.readTile(cityId, tile, parseTile)));
  return parts.flat();
}

async function loadCityCollections(tileCache, cityId) {
  const collections = await loadCityRows(tileCache, cityId, 'collections', JSON.parse);
  return collections.map((collection) => ({ ...collection, cityId }));
}

/** Returns the collections of those of `cityIds` that are available. Rejects if none is. */
export async function loadCollections(tileCache, cityIds) {
  const results = await Promise.allSettled(cityIds.map((id) => loadCityCollections(tileCache, id)));
  if (results.length > 0 && results.every(({ reason }) => reason)) throw results[0].reason;
  return results.flatMap(({ value = [] }) => value);
}
