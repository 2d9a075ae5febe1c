import { LRUCache } from 'lru-cache';

import { boundsOf, holds, overlaps } from '../game/geo.js';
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

/** The cities that a time-ordered track comes near, and their multiplier windows during it. */
export async function areaOf(db, fixes) {
  if (!fixes.length) return { cities: [], windows: [] };
  const bounds = boundsOf(fixes, CITY_MARGIN_M);
  const cities = (await listCities(db)).filter((city) => overlaps(city.bounds, bounds));
  const windows = await Promise.all(
    cities
      .filter((city) => fixes.some((fix) => holds(city.bounds, fix)))
      .map((city) => windowsBetween(db, city.id, fixes[0].t, fixes.at(-1).t)),
  );
  return { cities, windows: windows.flat() };
}

/** An index of places for each tile that the fixes enter. */
export async function placeIndexesAlong(db, cities, fixes) {
  const perCity = cities.map(async ({ id, version }) => {
    const ref = cityRef(db, id);
    const tiles = await remembered(`${id}/${version}`, async () =>
      readTileList((await ref.get()).data()),
    );
    const entered = tiles.filter(
      ({ kind, bounds }) => kind === 'markers' && fixes.some((fix) => holds(bounds, fix)),
    );
    const load = async (tile) => {
      const doc = await ref.collection('tiles').doc(tile.id).get();
      return { bounds: tile.bounds, ...indexPlaces(readMarkerTile(doc.data().text)) };
    };
    return Promise.all(entered.map((tile) => remembered(tile.id, () => load(tile))));
  });
  return (await Promise.all(perCity)).flat();
}
