import { LRUCache } from 'lru-cache';

import { boundsOf, holds, overlaps } from '../game/geo.js';
import { cityAt } from '../game/points.js';
import { indexPlaces } from '../game/reach.js';
import { CITY_MARGIN_M } from '../game/rules.js';
import { readMarkerTile, readTileList } from '../game/tiles.js';
import { windowsBetween } from '../multipliers/windows.js';
import { listCities } from '../platform/listCities.js';
import { cityRef } from '../platform/paths.js';

// Versions and tiles are named by their content, so an instance may keep them as long as it likes.
const unchanging = new LRUCache({
  max: 60,
  fetchMethod: (key, stale, { context }) => context(),
  ignoreFetchAbort: true,
});
const remembered = (key, load) => unchanging.fetch(key, { context: load });

export const EMPTY_AREA = { cities: [], windows: [] };

/** The cities that a time-ordered track comes near, and their multiplier windows during it. */
export async function areaOf(db, fixes) {
  if (!fixes.length) return EMPTY_AREA;
  const bounds = boundsOf(fixes, CITY_MARGIN_M);
  const cities = (await listCities(db)).filter((city) => overlaps(city.bounds, bounds));
  const windows = await Promise.all(
    cities
      .filter((city) => fixes.some((fix) => holds(city.bounds, fix)))
      .map((city) => windowsBetween(db, city.id, fixes[0].t, fixes.at(-1).t)),
  );
  return { cities, windows: windows.flat() };
}

/** Returns the id of the first city that `positions` enter, or null. */
export function findTrackCityId(cities, positions) {
  const position = positions.find((candidate) => cityAt(cities, candidate));
  return position ? cityAt(cities, position).id : null;
}

const listTiles = (db, { id, version }) =>
  remembered(`${id}/${version}`, async () => readTileList((await cityRef(db, id).get()).data()));

const loadTile = (db, city, tile, parseTile) =>
  remembered(tile.id, async () => {
    const snapshot = await cityRef(db, city.id).collection('tiles').doc(tile.id).get();
    return parseTile(snapshot.get('text'), tile);
  });

/** Returns `parseTile(text, tile)` for each tile of `cities` that passes `isNeeded`. */
async function loadTiles(db, cities, isNeeded, parseTile) {
  const perCity = cities.map(async (city) => {
    const tiles = (await listTiles(db, city)).filter(isNeeded);
    return Promise.all(tiles.map((tile) => loadTile(db, city, tile, parseTile)));
  });
  return (await Promise.all(perCity)).flat();
}

/** An index of places for each tile that the fixes enter. */
export const placeIndexesAlong = (db, cities, fixes) =>
  loadTiles(
    db,
    cities,
    ({ kind, bounds }) => kind === 'markers' && fixes.some((fix) => holds(bounds, fix)),
    (text, { bounds }) => ({ bounds, ...indexPlaces(readMarkerTile(text)) }),
  );

/** Returns the collections of `cities`, each with its `cityName`. */
export async function loadCollections(db, cities) {
  const perCity = cities.map(async (city) => {
    const tiles = await loadTiles(
      db,
      [city],
      ({ kind }) => kind === 'collections',
      (text) => JSON.parse(text),
    );
    return tiles.flat().map((collection) => ({ ...collection, cityName: city.name }));
  });
  return (await Promise.all(perCity)).flat();
}
