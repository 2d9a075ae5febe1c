import { groupBy } from '../../../functions/game/groupBy.js';
import { findStyleKey } from '../../../i18n/facts/vocabulary.js';
import { listDistrictNames } from '../landscape.js';
import { listComparisons } from './comparisons.js';
import { getCentury } from './dates.js';
import { findFact, listCreators } from './factLookup.js';
import {
  createAreaFact,
  findAmenitiesFact,
  findWaterwayFact,
  listLandmarkFacts,
  measureAreaM2,
} from './geometryFacts.js';
import { findKind } from './kinds.js';
import { isQuietPlace } from './quiet.js';
import { createSpoilerTest } from './spoilers.js';
import { listTagFacts } from './tagFacts.js';
import { readVisitDetails } from './visit.js';

const FACT_ORDER = [
  ...['kind', 'commemorates', 'depicts', 'conflict', 'namedAfter', 'panorama', 'view', 'elevation'],
  ...['landmark', 'date', 'oldest', 'architect', 'artist', 'works', 'style', 'material', 'facade'],
  ...['height', 'storeys', 'area', 'footprint', 'largest', 'capacity', 'spans', 'waterway'],
  ...['amenities', 'cobbled', 'drinkingWater', 'worldHeritage', 'heritage', 'oldName', 'localName'],
  ...['otherName', 'operator', 'contains', 'sharedBuilding', 'museumCluster', 'isolated'],
  'inscription',
];
// These name a person or a property, so a name in them is not that of another place.
const SPOILER_FREE_TYPES = [
  'architect',
  'artist',
  'works',
  'style',
  'material',
  'facade',
  'amenities',
];
// Stated only for a place with no history and fewer than MIN_FACT_COUNT other facts.
const MINOR_TYPES = ['footprint', 'museumCluster', 'isolated', 'sharedBuilding'];
const OBVIOUS_KINDS = [
  'artwork',
  'memorial',
  'sculpture',
  'statue',
  'fountain',
  'square',
  'bridge',
  'church',
];
// Families, or kinds that have none.
const OPEN_AIR_GROUPS = ['square', 'castle', 'palace', 'market', 'courtyard'];
const MIN_FACT_COUNT = 2;

function listGeometryFacts({ place, kind, family, areaM2 }, landscape) {
  if (place.category === 'viewpoint') return listLandmarkFacts(place, landscape);
  if (family === 'bridge') return [findWaterwayFact('spans', place, landscape)];
  if (place.tags.building) return kind === 'ship' ? [] : [createAreaFact('footprint', areaM2)];
  if (OPEN_AIR_GROUPS.includes(family ?? kind)) return [createAreaFact('area', areaM2)];
  if (family !== 'park' && kind !== 'cemetery') return [];
  return [
    createAreaFact('area', areaM2),
    findWaterwayFact('waterway', place, landscape),
    family === 'park' && findAmenitiesFact(place, landscape),
  ];
}

/** What is known of one place before it is compared with the others. */
function createProfile(place, { story, itemFacts }, landscape) {
  const profile = { place, ...findKind(place), areaM2: measureAreaM2(place.shape) };
  const tagFacts = listTagFacts(place);
  const facts = [
    profile.kind && { type: 'kind', kind: profile.kind },
    ...tagFacts,
    ...itemFacts.filter(({ type }) => !findFact(tagFacts, type)),
    ...listGeometryFacts(profile, landscape),
  ];
  return { ...profile, hasHistory: Boolean(story.history), facts: facts.filter(Boolean) };
}

const isMinorFact = ({ type, kind, count }) =>
  MINOR_TYPES.includes(type) || (OBVIOUS_KINDS.includes(kind) && !count);

function selectFacts({ place, facts, hasHistory }, comparisons, isSpoiler) {
  // A comparison replaces the plain fact of its type.
  const comparisonsByType = new Map(comparisons.map((fact) => [fact.type, fact]));
  const hasSpoiler = ({ type, name, names = [name] }) =>
    !SPOILER_FREE_TYPES.includes(type) && names.some((text) => text && isSpoiler(text, place.name));
  const allFacts = [
    ...facts.filter(({ type }) => !comparisonsByType.has(type)),
    ...comparisonsByType.values(),
  ]
    .filter((fact) => !hasSpoiler(fact))
    .sort((a, b) => FACT_ORDER.indexOf(a.type) - FACT_ORDER.indexOf(b.type));
  const majorFacts = allFacts.filter((fact) => !isMinorFact(fact));
  return hasHistory || majorFacts.length >= MIN_FACT_COUNT ? majorFacts : allFacts;
}

function listThemes({ place, family, facts }) {
  const dateFact = findFact(facts, 'date');
  const valuesByType = {
    custom: place.edit.collections ?? [],
    artist: listCreators(facts, 'artist'),
    architect: listCreators(facts, 'architect'),
    style: findFact(facts, 'style')?.names.map(findStyleKey) ?? [],
    century: [dateFact && getCentury(dateFact)],
    kind: [family],
  };
  return Object.entries(valuesByType).flatMap(([type, values]) =>
    values.filter(Boolean).map((value) => ({ type, value })),
  );
}

/**
 * Returns `{ composedFacts, visit, isQuiet, themes, district }` for each of a city's selected
 * `places`. `stories` holds the result of composeStory for each.
 */
export function describePlaces(places, stories, landscape) {
  const profiles = places.map((place, index) => createProfile(place, stories[index], landscape));
  const comparisons = groupBy(listComparisons(profiles), ([profile]) => profile);
  const isSpoiler = createSpoilerTest(places);

  return profiles.map((profile, index) => {
    const { place } = profile;
    const ownComparisons = comparisons.get(profile)?.map(([, fact]) => fact) ?? [];
    return {
      composedFacts: selectFacts(profile, ownComparisons, isSpoiler),
      visit: readVisitDetails(place.tags),
      isQuiet: place.edit.quiet ?? isQuietPlace(place, stories[index].story.history),
      themes: listThemes(profile),
      district: listDistrictNames(landscape, place.marker).find((name) => !isSpoiler(name)) ?? '',
    };
  });
}
