import { z } from 'zod';
import { placeIdOf } from '../../functions/cities/placeId.js';
import { placeRef } from '../../functions/platform/paths.js';
import { InputError } from '../InputError.js';
import { parsePlaceRef } from './osm/reference.js';

/** Returns the stored place with the id or reference `reference`, following merges. */
export async function findPlace(db, reference) {
  const ref = parsePlaceRef(reference);
  const { data: id } = z.uuid().safeParse(ref ? placeIdOf(ref) : reference.trim().toLowerCase());
  const place = id && (await placeRef(db, id).get()).data();
  if (!place) {
    throw new InputError(
      `There is no place ${reference}. Give its id, or a reference like way/123.`,
    );
  }
  return place.mergedInto ? findPlace(db, place.mergedInto) : place;
}
