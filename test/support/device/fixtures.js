import { digest, packNetworkTile, packTiles } from '../../../functions/cities/packTiles.js';
import { placeIdOf } from '../../../functions/cities/placeId.js';
import { boundsOf, centreOf } from '../../../functions/game/geo.js';
import { WINDOW_MS } from '../../../functions/game/rules.js';
import { createCityDocument } from '../../../functions/game/tiles.js';
import { trackOf } from '../tracks.js';

export const CITY_CENTER = { lat: 50, lon: 10 };

let placeCount = 0;

/** A place document as the server stores it. */
export function createPlace({ lat, lon }, overrides) {
  placeCount += 1;
  const osmRef = `node/${placeCount}`;
  return {
    id: placeIdOf(osmRef),
    osmRef,
    name: `Museum ${placeCount}`,
    category: 'museum',
    lat,
    lon,
    outline: [],
    formerIds: [],
    history: `History ${placeCount}.`,
    facts: [],
    source: '',
    sourceUrl: '',
    licence: '',
    language: 'en',
    ...overrides,
  };
}

/** Publishes or republishes a city in the in-memory database, and returns its directory listing. */
export async function publishTestCity(device, places, { networkTiles = [], ...overrides } = {}) {
  const { id = 'testwick', bounds = boundsOf([CITY_CENTER], 10_000) } = overrides;
  const { documents } = device.backend;
  const packedTiles = [...packTiles(places), ...networkTiles.map(packNetworkTile)];
  const tiles = packedTiles.map(({ text, ...tile }) => tile);
  const listing = {
    id,
    name: 'Testwick',
    timeZone: 'Europe/Berlin',
    bounds,
    centre: centreOf(bounds),
    version: digest(tiles.map((tile) => tile.id).join()),
    bytes: tiles.reduce((sum, tile) => sum + tile.bytes, 0),
    counts: {},
    ...overrides,
  };

  for (const place of places) documents.set(`places/${place.id}`, place);
  for (const tile of packedTiles)
    documents.set(`cities/${id}/tiles/${tile.id}`, { text: tile.text });
  documents.set(`cities/${id}`, createCityDocument(listing, tiles));
  const cities = { ...documents.get('directory/cities')?.cities, [id]: listing };
  await device.database.setDocument('directory/cities', { cities });
  await device.waitUntilIdle();
  return listing;
}

/** Fixes of a 5 km/h walk due east that starts one second after the device's current time. */
export const createWalk = (device, distanceM, start = CITY_CENTER) =>
  trackOf({ lat: start.lat, lon: start.lon, t: device.clock.timeMs + 1000 }, [
    { metres: distanceM, kmh: 5 },
  ]);

/** Adds the multiplier window `id` to its city's schedule, or replaces it. */
export async function saveWindow(device, id, fields) {
  const endsAt = fields.startsAt + WINDOW_MS;
  const window = { id, cityId: 'testwick', factor: 2, endsAt, ...fields };
  const path = `multiplierSchedules/${window.cityId}`;
  const { windows = [] } = (await device.backend.getDocument(path)) ?? {};
  const otherWindows = windows.filter((other) => other.id !== id);
  await device.database.setDocument(path, { windows: [...otherWindows, window] });
  await device.waitUntilIdle();
}
