// Collections derive from the `themes` of a city's places. A collection tile lists them as
// `{ id, theme, members }`, where a member is `{ id, category, lat, lon, formerIds }`.

import {
  bearingDeg,
  boundsOf,
  centreOf,
  getDiagonalM,
  splitAcrossLongerSide,
} from '../game/geo.js';
import { groupBy } from '../game/groupBy.js';
import { getNameKey } from '../game/text.js';

export const COLLECTION_SIZE = { min: 4, max: 12 };

// Of two collections with the same members, the one with the earlier type is kept.
const THEME_TYPES = ['custom', 'artist', 'architect', 'style', 'century', 'kind'];

const MAX_DISTRICT_DIAGONAL_M = 1800;

export const getThemeKey = ({ type, value, district, sideDeg, part }) =>
  [THEME_TYPES.indexOf(type), getNameKey(String(value)), district, sideDeg, part].join('/');

const compareBy = (getKey) => (a, b) => (getKey(a) < getKey(b) ? -1 : 1);

/** Halves `places` across their longer side until no part exceeds COLLECTION_SIZE.max. */
function splitByArea(places) {
  if (places.length <= COLLECTION_SIZE.max) return [places];
  return splitAcrossLongerSide(places, (place) => place).flatMap(splitByArea);
}

/** Returns the possible labels of `part`, best first. A district describes only a compact part. */
function listPartLabels(part, groupCentre) {
  const bounds = boundsOf(part);
  const sideLabel = {
    sideDeg: (Math.round(bearingDeg(groupCentre, centreOf(bounds)) / 45) * 45) % 360,
  };
  const districtLabels = [...groupBy(part, (place) => place.district)]
    .filter(([district]) => district)
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([district]) => ({ district }));
  return getDiagonalM(bounds) <= MAX_DISTRICT_DIAGONAL_M
    ? [...districtLabels, sideLabel]
    : [sideLabel, ...districtLabels];
}

/** Each part takes its best label that is still free, or else a number. */
function splitGroup({ theme, places }) {
  const parts = splitByArea(places);
  if (parts.length === 1) return [{ theme, places }];
  const groupCentre = centreOf(boundsOf(places));
  const usedKeys = new Set();
  return parts.map((part, index) => {
    const partTheme = [...listPartLabels(part, groupCentre), { part: index + 1 }]
      .map((label) => ({ ...theme, ...label }))
      .find((candidate) => !usedKeys.has(getThemeKey(candidate)));
    usedKeys.add(getThemeKey(partTheme));
    return { theme: partTheme, places: part.sort(compareBy(({ id }) => id)) };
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
