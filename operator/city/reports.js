import { findCityId, retirePlace } from '../../functions/cities/publish.js';
import { cityRef, placeRef, readAll } from '../../functions/platform/paths.js';
import { InputError } from '../InputError.js';
import { oneLine } from '../textFile.js';
import { findPlace } from './findPlace.js';
import { isTableRef, osmUrl } from './osm/reference.js';

async function reportsQuery(db, city) {
  const all = db.collection('placeReports');
  if (city === undefined) return all;
  const cityId = await findCityId(db, city);
  if (!cityId || !(await cityRef(db, cityId).get()).exists) {
    throw new InputError(`There is no city named ${city}.`);
  }
  return all.where('cityIds', 'array-contains', cityId);
}

/** Reported places, those still on the map and most reported first. It never says who reported. */
export async function reportedPlaces(db, city) {
  const { docs } = await (await reportsQuery(db, city)).get();
  const newestFirst = docs.map((doc) => doc.data()).sort((a, b) => b.createdAt - a.createdAt);
  const places = new Map();
  for (const { placeId, placeName, osmRef, problem, note, createdAt } of newestFirst) {
    if (!places.has(placeId)) {
      places.set(placeId, { placeId, name: oneLine(placeName), osmRef, reports: [] });
    }
    places.get(placeId).reports.push({ problem, note: oneLine(note ?? ''), createdAt });
  }
  const stored = await readAll(
    db,
    [...places.keys()].map((id) => placeRef(db, id)),
  );
  return [...places.values()]
    .map((place, at) => ({ ...place, isRetired: Boolean(stored[at]?.retiredAt) }))
    .sort((a, b) => a.isRetired - b.isRetired || b.reports.length - a.reports.length);
}

export function reportsText(places) {
  const lines = places.flatMap(({ name, osmRef, isRetired, reports }) => [
    `${name}${isRetired ? ' (retired)' : ''}  ${osmRef}  ${isTableRef(osmRef) ? '' : osmUrl(osmRef)}`.trimEnd(),
    ...reports.map(({ createdAt, problem, note }) =>
      `  ${new Date(createdAt).toISOString().slice(0, 10)}  ${problem.padEnd(11)}  ${note}`.trimEnd(),
    ),
  ]);
  return lines.join('\n') || 'No place has been reported.';
}

/** Retires the place with this id or OpenStreetMap reference, and gives it. */
export async function retireByReference(db, reference, now) {
  return retirePlace(db, (await findPlace(db, reference)).id, now);
}
