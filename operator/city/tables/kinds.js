import { fits, isMonument } from '../places/categories.js';

/**
 * Kinds of different families are never the same object. `tags` recognize an OpenStreetMap object
 * of the kind and describe a new place of it, unless it has `newPlaceTags`.
 * `category` defaults to 'hidden'.
 */
export const KINDS = {
  fountain: { family: 'monument', tags: { amenity: 'fountain' } },
  sculpture: { family: 'monument', tags: { tourism: 'artwork' } },
  memorial: { family: 'monument', tags: { historic: 'memorial' } },
  plaque: { family: 'monument', tags: { historic: 'memorial', memorial: 'plaque' } },
  tomb: { family: 'monument', tags: { historic: 'tomb' } },
  worship: { family: 'building', tags: { amenity: 'place_of_worship' } },
  monastery: { family: 'building', tags: { amenity: 'monastery' } },
  palace: { family: 'building', tags: { historic: 'palace' }, category: 'palace' },
  castle: { family: 'building', tags: { historic: 'castle' }, category: 'castle' },
  museum: { family: 'building', tags: { tourism: 'museum' }, category: 'museum' },
  theatre: { family: 'building', tags: { amenity: 'theatre' } },
  tower: { family: 'building', tags: { man_made: 'tower' } },
  gate: { family: 'building', tags: { historic: 'city_gate' }, newPlaceTags: {} },
  building: { family: 'building' },
  dwelling: { family: 'building' },
  bridge: { family: 'bridge', tags: { man_made: 'bridge' } },
  park: { family: 'area', tags: { leisure: 'park' }, category: 'park' },
  cemetery: { family: 'area', tags: { landuse: 'cemetery' } },
  square: { family: 'area', tags: { place: 'square' } },
};

// Lists and mappers use each pair interchangeably.
const SYNONYMS = { sculpture: 'memorial', dwelling: 'building', castle: 'palace' };

export const getFamily = (kind) => KINDS[kind]?.family;

/** Returns the kinds of a candidate place, by its tags, its category and the kind in its name. */
export function listKinds({ tags, category }, nameKind) {
  if (/plaque|plate|stolperstein/.test(tags.memorial ?? tags['memorial:type'])) return ['plaque'];
  const kinds = Object.entries(KINDS)
    .filter(([kind, rule]) => kind === category || (rule.tags && fits(tags, rule.tags)))
    .map(([kind]) => kind);
  if (tags.historic === 'monument') kinds.push('memorial');
  if (tags.highway && !tags.bridge) kinds.push('square');
  // A monument is often named after the building that it commemorates.
  if (nameKind && (!isMonument(tags) || getFamily(nameKind) === 'monument')) kinds.push(nameKind);
  if (tags.building && !kinds.some((kind) => getFamily(kind) === 'building'))
    kinds.push('building');
  return kinds;
}

/** Returns 'same', 'related' (the same family), 'different' or 'unknown'. */
export function compareKinds(kind, otherKinds) {
  if (!kind || otherKinds.length === 0) return 'unknown';
  const normalize = (value) => SYNONYMS[value] ?? value;
  if (otherKinds.map(normalize).includes(normalize(kind))) return 'same';
  return otherKinds.map(getFamily).includes(getFamily(kind)) ? 'related' : 'different';
}
