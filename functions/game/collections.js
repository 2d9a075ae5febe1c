// A collection is `{ id, theme, members }`. A theme is `{ type, value, district?, part? }`, and a member is
// `{ id, category, lat, lon, formerIds }`. Collections derive from the `themes` of a city's places.

import { splitAcrossLongerSide } from './geo.js';
import { groupBy } from './groupBy.js';
import { getNameKey } from './text.js';

export const COLLECTION_SIZE = { min: 4, max: 12 };

// Of two collections with the same members, the one with the earlier type is kept.
const THEME_TYPES = ['custom', 'artist', 'architect', 'style', 'century', 'kind'];

export const getThemeKey = ({ type, value, district = '', part = '' }) =>
  `${THEME_TYPES.indexOf(type)}/${getNameKey(String(value))}/${district}${part}`;

const compareBy = (getKey) => (a, b) => (getKey(a) < getKey(b) ? -1 : 1);

/** Halves `places` across their longer side until no part exceeds COLLECTION_SIZE.max. */
function splitByArea(places) {
  if (places.length <= COLLECTION_SIZE.max) return [places];
  return splitAcrossLongerSide(places, (place) => place).flatMap(splitByArea);
}

/** Each part is named after its most common district that is still free, or else numbered. */
function splitGroup({ theme, places }) {
  const parts = splitByArea(places);
  if (parts.length === 1) return [{ theme, places }];
  const usedDistricts = new Set();
  return parts.map((part, index) => {
    const [district] =
      [...groupBy(part, (place) => place.district)]
        .sort(([, a], [, b]) => b.length - a.length)
        .find(([name]) => name && !usedDistricts.has(name)) ?? [];
    usedDistricts.add(district);
    return {
      theme: { ...theme, ...(district ? { district } : { part: index + 1 }) },
      places: part.sort(compareBy(({ id }) => id)),
    };
  });
}

/** Returns `{ theme, places }` for each theme of the `places` that are not quiet, whatever its size. */
export function groupByTheme(places) {
  const pairs = places
    .filter(({ isQuiet }) => !isQuiet)
    .sort(compareBy(({ id }) => id))
    .flatMap((place) => (place.themes ?? []).map((theme) => ({ theme, place })));
  return [...groupBy(pairs, ({ theme }) => getThemeKey(theme)).values()].map((group) => ({
    theme: group[0].theme,
    places: [...new Set(group.map(({ place }) => place))],
  }));
}

/** Returns `{ theme, places }` for each collection of a city's `places`, in a stable order. */
export function buildCollections(places) {
  const collections = groupByTheme(places)
    .filter((group) => group.places.length >= COLLECTION_SIZE.min)
    .flatMap(splitGroup)
    .sort(compareBy(({ theme }) => getThemeKey(theme)));
  const getMemberKey = (collection) => collection.places.map(({ id }) => id).join();
  return [...groupBy(collections, getMemberKey).values()].map(([first]) => first);
}
