import { CATEGORIES } from '../../../functions/game/rules.js';
import { getNameKey } from '../../../functions/game/text.js';
import { getEditedField, mergeEdits } from '../stories/editRecord.js';
import { isMonument } from './categories.js';
import { encloses, indexByBounds, widen } from './geometry.js';
import { bestKnownName } from './names.js';

export const SAME_PLACE_WITHIN_M = 150;

const isDistinctFrom = ({ tableEntries }, { osmRef }) =>
  tableEntries?.some(({ place }) => place?.distinctRefs?.includes(osmRef));

// A candidate is compared with each of its neighbours.
const nameKeys = new WeakMap();

function getCandidateKey(candidate) {
  if (!nameKeys.has(candidate)) nameKeys.set(candidate, getNameKey(candidate.name));
  return nameKeys.get(candidate);
}

export function isSamePlace(a, b) {
  if (isDistinctFrom(a, b) || isDistinctFrom(b, a)) return false;
  const isSameName = Boolean(a.name) && getCandidateKey(a) === getCandidateKey(b);
  if (a.tags.wikidata && b.tags.wikidata) {
    if (a.tags.wikidata !== b.tags.wikidata) return false;
    // Two different works often carry the item of their artist.
    return isSameName || !(isMonument(a.tags) || isMonument(b.tags));
  }
  const isKeepAndWalls =
    a.category === 'castle' &&
    b.category === 'castle' &&
    (encloses(a.shape, b.marker) || encloses(b.shape, a.marker));
  return isSameName || isKeepAndWalls;
}

/** One place out of several objects: the first one's name, the widest outline, everybody's tags. */
function joined(group) {
  const [first, ...rest] = group;
  const extent = ({ shape, bounds }) =>
    shape.isArea ? (bounds.north - bounds.south) * (bounds.east - bounds.west) : 0;
  // A table row adds its text to a mapped place, and changes nothing else.
  const mappedGroup = group.filter(({ isFromTable }) => isFromTable === first.isFromTable);
  const widest = mappedGroup.reduce((a, b) => (extent(b) > extent(a) ? b : a));
  const edit = mergeEdits(group.map(({ edit }) => edit));
  const mappedName = bestKnownName(mappedGroup);
  return {
    shape: widest.shape,
    bounds: widest.bounds,
    marker: widest.marker,
    outline: widest.outline,
    osmRef: first.osmRef,
    mergedRefs: rest.map(({ osmRef }) => osmRef).sort(),
    name: getEditedField(edit, 'name') ?? mappedName,
    mappedName,
    category:
      edit.category ??
      CATEGORIES.find((category) => mappedGroup.some((one) => one.category === category)),
    worth: first.worth,
    tags: Object.assign({}, ...group.map(({ tags }) => tags).reverse()),
    edit,
    isFromTable: first.isFromTable,
    tableEntries: group.flatMap(({ tableEntries }) => tableEntries ?? []),
  };
}

export const byWorth = (a, b) =>
  Boolean(a.isFromTable) - Boolean(b.isFromTable) ||
  b.worth - a.worth ||
  a.osmRef.length - b.osmRef.length ||
  (a.osmRef < b.osmRef ? -1 : 1);

/** Joins the objects that map one place, and applies the operator's name and category to it. */
export function mergeDuplicates(candidates) {
  const ranked = candidates.toSorted(byWorth);
  const candidatesIn = indexByBounds(ranked, ({ bounds }) => bounds);
  const left = new Set(ranked);
  const places = [];
  for (const first of left) {
    left.delete(first);
    const group = [first];
    for (const member of group) {
      for (const near of candidatesIn(widen(member.bounds, SAME_PLACE_WITHIN_M))) {
        if (left.has(near) && isSamePlace(member, near)) {
          left.delete(near);
          group.push(near);
        }
      }
    }
    places.push(joined(group.sort(byWorth)));
  }
  return places;
}
