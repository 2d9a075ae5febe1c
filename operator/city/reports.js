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

function groupByField(records, field) {
  const groups = new Map(records.map((record) => [record[field], []]));
  for (const record of records) groups.get(record[field]).push(record);
  return [...groups.values()];
}

const isSameReport = (a, b) => a.problem === b.problem && a.note === b.note;

/** Merges one explorer's reports of one place into the latest. `earlier` has those that differ. */
function mergeRepeats(newestFirst) {
  const [latest, ...earlier] = newestFirst
    .map(({ problem, note, createdAt }) => ({ problem, note: oneLine(note ?? ''), createdAt }))
    .filter(
      (report, index, all) => all.findIndex((other) => isSameReport(other, report)) === index,
    );
  return earlier.length > 0 ? { ...latest, earlier } : latest;
}

function summarizePlace(newestFirst) {
  const [{ placeId, placeName, osmRef }] = newestFirst;
  const reports = groupByField(newestFirst, 'profileId').map(mergeRepeats);
  return { placeId, name: oneLine(placeName), osmRef, reports };
}

/**
 * Reported places, those still on the map and most reported first. `reports` has one entry for each
 * explorer, and never says who.
 */
export async function reportedPlaces(db, city) {
  const { docs } = await (await reportsQuery(db, city)).get();
  const newestFirst = docs.map((doc) => doc.data()).sort((a, b) => b.createdAt - a.createdAt);
  const places = groupByField(newestFirst, 'placeId').map(summarizePlace);
  const stored = await readAll(
    db,
    places.map(({ placeId }) => placeRef(db, placeId)),
  );
  return places
    .map((place, at) => ({ ...place, isRetired: Boolean(stored[at]?.retiredAt) }))
    .sort((a, b) => a.isRetired - b.isRetired || b.reports.length - a.reports.length);
}

const formatReport = ({ createdAt, problem, note }) =>
  `${new Date(createdAt).toISOString().slice(0, 10)}  ${problem.padEnd(11)}  ${note}`.trimEnd();

export function reportsText(places) {
  const lines = places.flatMap(({ name, osmRef, isRetired, reports }) => [
    `${name}${isRetired ? ' (retired)' : ''}  ${osmRef}  ${isTableRef(osmRef) ? '' : osmUrl(osmRef)}`.trimEnd(),
    ...reports.flatMap(({ earlier = [], ...latest }) => [
      `  ${formatReport(latest)}`,
      ...earlier.map((report) => `    earlier: ${formatReport(report)}`),
    ]),
  ]);
  return lines.join('\n') || 'No place has been reported.';
}

/** Retires the place with this id or OpenStreetMap reference, and gives it. */
export async function retireByReference(db, reference, now) {
  return retirePlace(db, (await findPlace(db, reference)).id, now);
}
