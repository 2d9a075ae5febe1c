import { isDeepStrictEqual } from 'node:util';

import { encodeGroundTiles } from '../game/ground/districts.js';
import { findByName } from '../game/text.js';
import { createWindows } from '../multipliers/windows.js';
import { cityRef, placeRef } from '../platform/paths.js';
import { writeAll } from '../platform/writeAll.js';
import { identify } from './identify.js';
import { packGroundTile, packNetworkTile } from './packTiles.js';
import { publishMap } from './publishMap.js';

/** The readable id of a new city. Use `findCityId` for a name that may be stored. */
export const cityIdOf = (name) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')
    .replace(/^-|-$/g, '');

/** The id of the stored city that `name` matches, or else the id that it would get. */
export async function findCityId(db, name) {
  const { docs } = await db.collection('cities').select('name').get();
  const cities = docs.map((doc) => ({ id: doc.id, name: doc.get('name') }));
  const newId = cityIdOf(name);
  if (cities.some(({ id }) => id === newId)) return newId;
  return findByName(cities, name)?.id ?? newId;
}

async function placesOf(db, cityId) {
  const { docs } = await db.collection('places').where('cityIds', 'array-contains', cityId).get();
  return docs.map((doc) => doc.data());
}

/** Rebuilds the tiles of each city from its stored places. */
export async function republish(db, cityIds) {
  for (const id of cityIds) {
    const city = (await cityRef(db, id).get()).data();
    // An import that was interrupted leaves places whose city doesn't exist yet.
    if (city) await publishMap(db, city, await placesOf(db, id));
  }
}

/**
 * Makes `places` the whole of a city. Every step writes only what differs, so running it again
 * finishes an interrupted run. A place that has gone keeps its document, for the albums that hold it.
 */
export async function publishCity(
  db,
  { name, names, timeZone, bounds, places, networkTiles, districts = [] },
  now,
) {
  const city = { id: await findCityId(db, name), name, names, timeZone, bounds };
  const [{ stored, wanted }, before] = await Promise.all([
    identify(db, city.id, places),
    placesOf(db, city.id),
  ]);
  const current = [...wanted.values()].filter((doc) => !doc.mergedInto);
  const gone = before
    .filter((place) => !wanted.has(place.id))
    .map((place) => {
      const cityIds = place.cityIds.filter((id) => id !== city.id);
      return { ...place, cityIds, retiredAt: place.retiredAt ?? (cityIds.length ? null : now) };
    });

  // A place is written before the pointers to it, so an interruption never orphans an identity.
  const differing = [...wanted]
    .filter(([id, doc]) => !isDeepStrictEqual(doc, stored.get(id)))
    .sort(([, a], [, b]) => Boolean(a.mergedInto) - Boolean(b.mergedInto));
  const writes = [...differing, ...gone.map((place) => [place.id, place])];
  await writeAll(
    db,
    writes.map(([id, doc]) => [placeRef(db, id), doc]),
  );

  const pathTiles = networkTiles && [
    ...networkTiles.map(packNetworkTile),
    ...encodeGroundTiles(districts).map(packGroundTile),
  ];
  const { version } = await publishMap(db, city, current, pathTiles);
  const neighbours = new Set(current.flatMap((place) => place.cityIds));
  neighbours.delete(city.id);
  await republish(db, neighbours);
  await createWindows(db, city, now);

  const touched = differing.filter(([, doc]) => !doc.mergedInto);
  const added = touched.filter(([id]) => !stored.get(id)).length;
  return { cityId: city.id, version, added, changed: touched.length - added, retired: gone.length };
}

/** Takes a place off the map for good, later imports included. Gives null for an unknown id. */
export async function retirePlace(db, placeId, now) {
  const place = (await placeRef(db, placeId).get()).data();
  if (!place) return null;
  if (place.mergedInto) return retirePlace(db, place.mergedInto, now);
  await placeRef(db, placeId).update({ withdrawn: true, retiredAt: place.retiredAt ?? now });
  await republish(db, place.cityIds);
  return place;
}

/** Replaces one stored place and republishes the maps of its cities. */
export async function updatePlace(db, place) {
  await placeRef(db, place.id).set(place);
  await republish(db, place.cityIds);
}
