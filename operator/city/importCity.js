import { findCityId, publishCity } from '../../functions/cities/publish.js';
import { InputError } from '../InputError.js';
import { placesFromFile } from './placesFromFile.js';
import { refsOf } from './osm/reference.js';
import { getLocalLanguageKey } from './places/translatedNames.js';
import { recallRecords, storeRecords } from './storedEdits.js';

const SUSPECT_LOSS = { share: 1 / 3, places: 10 };

/** The wrong file under an existing city's name would wipe that city's map. */
async function refuseGreatLoss(db, { file, name, cityId }, places) {
  const { docs } = await db
    .collection('places')
    .where('cityIds', 'array-contains', cityId)
    .select('osmRef', 'mergedRefs')
    .get();
  const staying = new Set(places.flatMap(refsOf));
  const lost = docs.filter((doc) => !refsOf(doc.data()).some((ref) => staying.has(ref))).length;
  if (lost >= SUSPECT_LOSS.places && lost > docs.length * SUSPECT_LOSS.share) {
    throw new InputError(
      `${file} lacks ${lost} of the ${docs.length} places of ${name}, so nothing was changed. If it is the right file, add --retire-missing.`,
    );
  }
}

/**
 * Imports an extract as the city `name`, with the corrections and stories of earlier runs. Gives
 * what `placesFromFile` gives, and `published`: `{ cityId, version, added, changed, retired }`.
 */
export async function importCity(
  db,
  { file, name, names, timeZone, stories, tables, encoding, retireMissing, onProgress },
  now,
) {
  const recall = (keys) => recallRecords(db, keys);
  const found = await placesFromFile(file, { stories, tables, encoding, recall, onProgress });
  const { bounds, places, districts, records } = found;
  if (places.length === 0) {
    throw new InputError(`${file} holds no places, so nothing was changed. --dry-run shows why.`);
  }
  const cityId = await findCityId(db, name);
  if (!retireMissing) await refuseGreatLoss(db, { file, name, cityId }, places);

  const language = found.localLanguage;
  if (language) records.set(getLocalLanguageKey(cityId), { language });
  // Stored first, so that the run that finishes an interrupted one needs no --stories.
  await storeRecords(db, records);
  return {
    ...found,
    published: await publishCity(
      db,
      { name, names, timeZone, bounds, places, districts, networkTiles: found.network.tiles },
      now,
    ),
  };
}
