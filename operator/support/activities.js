import { findByName } from '../../functions/game/text.js';
import { listCities } from '../../functions/platform/listCities.js';
import { InputError } from '../InputError.js';
import { oneLine } from '../textFile.js';

const SUMMARY_FIELDS = [
  'profileId',
  'cityId',
  'mode',
  'reason',
  'startedAt',
  'durationMs',
  'timeZone',
  'validKm',
  'points',
  'lines',
];

export async function getCity(db, typedName) {
  const cities = await listCities(db);
  const city = findByName(cities, typedName);
  if (city) return city;
  const names = cities.map(({ name }) => name).join(', ') || 'none';
  throw new InputError(`There is no city named "${oneLine(typedName)}". Imported: ${names}.`);
}

/** Reads the summaries, never the tracks, of the activities that started in a period. */
export async function listActivities(db, { cityId, startMs, endMs }) {
  const inPeriod = db
    .collectionGroup('activities')
    .where('startedAt', '>=', startMs)
    .where('startedAt', '<', endMs);
  const query = cityId ? inPeriod.where('cityId', '==', cityId) : inPeriod;
  const { docs } = await query.select(...SUMMARY_FIELDS).get();
  return docs.map((document) => {
    const { lines, ...activity } = document.data();
    return { ...activity, discoveryCount: lines.filter(({ kind }) => kind === 'discovery').length };
  });
}

export const sumField = (records, field) => records.reduce((sum, record) => sum + record[field], 0);

export const filterByMode = (activities, mode) =>
  activities.filter((activity) => activity.mode === mode);
