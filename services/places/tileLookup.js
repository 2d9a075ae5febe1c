import { boundsOf, centreOf, distanceM, holds, overlaps } from '../../functions/game/geo.js';
import { CITY_MARGIN_M } from '../../functions/game/rules.js';
import { readStoryTile } from '../../functions/game/tiles.js';

// With the directory and the city manifest, this limits a viewport to 12 document reads.
const MAX_TILE_COUNT = 10;
const MAX_CITY_COUNT = 3;

function selectNearest(items, position, maxCount) {
  const getDistanceM = ({ bounds }) =>
    holds(bounds, position) ? 0 : distanceM(centreOf(bounds), position);
  return [...items].sort((a, b) => getDistanceM(a) - getDistanceM(b)).slice(0, maxCount);
}

/** Returns the `tiles` of `kind` nearest to `bounds`. `isComplete` is false if a manifest failed. */
export async function findTiles(tileCache, bounds, kind) {
  const center = centreOf(bounds);
  const centerArea = boundsOf([center], CITY_MARGIN_M);
  const cities = (tileCache.getCities() ?? []).filter(
    (city) => overlaps(city.bounds, bounds) || overlaps(city.bounds, centerArea),
  );

  const listCityTiles = async ({ id }) =>
    (await tileCache.listTiles(id)).map((tile) => ({ ...tile, cityId: id }));
  // A city that fails to download must not hide another city that is cached.
  const results = await Promise.allSettled(
    selectNearest(cities, center, MAX_CITY_COUNT).map(listCityTiles),
  );
  const tiles = results
    .flatMap(({ value = [] }) => value)
    .filter((tile) => tile.kind === kind && overlaps(tile.bounds, bounds));

  return {
    tiles: selectNearest(tiles, center, MAX_TILE_COUNT),
    isComplete: results.every(({ status }) => status === 'fulfilled'),
  };
}

/** Returns undefined when `place` is retired or its story tile cannot be read. */
export async function findStory(tileCache, place) {
  const { tiles } = await findTiles(tileCache, boundsOf([place]), 'stories');
  const cachedFirst = tiles.sort((a, b) => tileCache.hasTile(b) - tileCache.hasTile(a));
  for (const tile of cachedFirst) {
    const text = await tileCache.readTile(tile.cityId, tile).catch(() => null);
    const story = text && readStoryTile(text).get(place.id);
    if (story) return story;
  }
  return undefined;
}
