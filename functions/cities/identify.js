import { encodeLine } from '../game/lines.js';
import { pickNames } from '../game/placeNames.js';
import { placeRef, readAll } from '../platform/paths.js';
import { placeIdOf } from './placeId.js';

const READ_BATCH = 1000;
const unique = (values) => [...new Set(values)];
const refsOf = (place) => [place.osmRef, ...(place.mergedRefs ?? [])];
const rounded = (degrees) => Number(degrees.toFixed(6));

/** Stored places by id. A reference that was merged away holds only `mergedInto`, which is followed. */
async function readStored(db, wanted) {
  const stored = new Map();
  let ids = unique(wanted);
  while (ids.length) {
    for (let at = 0; at < ids.length; at += READ_BATCH) {
      const batch = ids.slice(at, at + READ_BATCH);
      const docs = await readAll(
        db,
        batch.map((id) => placeRef(db, id)),
      );
      docs.forEach((doc, i) => stored.set(batch[i], doc));
    }
    ids = unique(ids.map((id) => stored.get(id)?.mergedInto)).filter((id) => id && !stored.has(id));
  }
  return stored;
}

const contentOf = (place) => ({
  ...pickNames(place),
  category: place.category,
  lat: rounded(place.lat),
  lon: rounded(place.lon),
  outline: (place.outline ?? []).map(encodeLine),
  history: place.history ?? '',
  facts: place.facts ?? [],
  source: place.source ?? '',
  sourceUrl: place.sourceUrl ?? '',
  licence: place.licence ?? '',
  language: place.language ?? '',
  ...(place.translations && { translations: place.translations }),
  composedFacts: place.composedFacts ?? [],
  visit: place.visit ?? {},
  stamp: place.stamp ?? '',
  isQuiet: place.isQuiet ?? false,
  themes: place.themes ?? [],
  district: place.district ?? '',
});

/**
 * Gives incoming places the identity of the stored ones with which they share a reference. What
 * was one place stays one, and a place that absorbs another keeps that one's id in `formerIds`.
 * Returns `stored`, and `wanted`: what each of those documents should now hold.
 */
export async function identify(db, cityId, incoming) {
  const stored = await readStored(db, incoming.flatMap(refsOf).map(placeIdOf));
  const wanted = new Map();
  const follow = (id) => {
    const doc = wanted.get(id) ?? stored.get(id);
    return doc?.mergedInto ? follow(doc.mergedInto) : doc;
  };

  for (const place of incoming) {
    const same = unique(refsOf(place).map((ref) => follow(placeIdOf(ref)))).filter(Boolean);
    const { osmRef } = same[0] ?? place;
    const id = placeIdOf(osmRef);
    const all = (pick) => unique(same.flatMap(pick));
    const mergedRefs = unique([...all(refsOf), ...refsOf(place)]).filter((ref) => ref !== osmRef);
    const withdrawn = same.find((other) => other.withdrawn);

    wanted.set(id, {
      ...(same.find((other) => wanted.has(other.id)) ?? contentOf(place)),
      id,
      osmRef,
      mergedRefs,
      formerIds: all((other) => [other.id, ...other.formerIds]).filter((other) => other !== id),
      cityIds: unique([...all((other) => other.cityIds), cityId]),
      withdrawn: Boolean(withdrawn),
      retiredAt: withdrawn?.retiredAt ?? null,
    });
    for (const ref of mergedRefs) wanted.set(placeIdOf(ref), { mergedInto: id });
  }
  return { stored, wanted };
}
