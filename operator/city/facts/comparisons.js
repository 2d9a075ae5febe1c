// Each function takes the city's `profiles` (see describePlaces.js) and returns `[profile, fact]` pairs.

import { boundsOf, distanceM } from '../../../functions/game/geo.js';
import { groupBy } from '../../../functions/game/groupBy.js';
import { getNameKey } from '../../../functions/game/text.js';
import { refsOf } from '../osm/reference.js';
import { fitsAny } from '../places/categories.js';
import { encloses, indexByBounds } from '../places/geometry.js';
import { getYearRange } from './dates.js';
import { findFact, listCreators } from './factLookup.js';

const MIN_COMPARED_COUNT = 3;
const MAX_RANK = 5;
// Rarity means nothing in a small extract.
const MIN_CITY_SIZE_FOR_RARITY = 30;
const MAX_RARE_COUNT = 3;
// Other kinds are so often unmapped, or so normally unique, that a low count says nothing.
const COUNTED_FAMILIES = [
  'park',
  'castle',
  'church',
  'mosque',
  'synagogue',
  'temple',
  'ruins',
  'gate',
];
const COUNTED_KINDS = [
  'ship',
  'monastery',
  'farm',
  'bunker',
  'lighthouse',
  'windmill',
  'watermill',
  'waterfall',
  'cave',
];
const MUSEUM_CLUSTER_RADIUS_M = 300;
const ISOLATION_RADIUS_M = 1000;
const MIN_MUSEUM_NEIGHBOUR_COUNT = 2;

/** `getRange` returns the interval that holds a profile's value, where lower ranks first. */
const RANKINGS = [
  {
    type: 'oldest',
    families: ['fountain', 'church', 'statue', 'sculpture', 'memorial', 'bridge'],
    getRange: ({ facts }) => findFact(facts, 'date') && getYearRange(findFact(facts, 'date')),
  },
  {
    type: 'largest',
    families: ['park', 'square'],
    getRange: ({ areaM2 }) => areaM2 > 0 && [-areaM2, -areaM2],
  },
];

function listRanks(profiles, { type, getRange }, family) {
  const entries = profiles
    .filter((profile) => profile.family === family)
    .map((profile) => ({ profile, range: getRange(profile) }))
    .filter(({ range }) => range)
    .sort((a, b) => a.range[1] - b.range[1]);
  const count = entries.length;
  const rankCount = Math.min(MAX_RANK, Math.floor(count / MIN_COMPARED_COUNT));

  return entries.slice(0, rankCount).flatMap(({ profile, range: [low, high] }, index) => {
    const overlapCount = entries.filter(({ range }) => range[0] <= high && range[1] >= low).length;
    return overlapCount === 1 ? [[profile, { type, family, rank: index + 1, count }]] : [];
  });
}

function listCreatorCounts(profiles, role) {
  const works = profiles.flatMap((profile) =>
    listCreators(profile.facts, role).map((name, index) => ({ profile, name, index })),
  );
  return [...groupBy(works, ({ name }) => getNameKey(name)).values()]
    .filter((group) => group.length > 1)
    .flatMap((group) =>
      group
        .filter(({ index }) => index === 0)
        .map(({ profile, name }) => [profile, { type: 'works', name, count: group.length }]),
    );
}

function listRareKinds(profiles) {
  if (profiles.length < MIN_CITY_SIZE_FOR_RARITY) return [];
  const candidates = profiles.filter(
    ({ kind, family }) =>
      kind && (COUNTED_FAMILIES.includes(family) || COUNTED_KINDS.includes(kind)),
  );
  return [...groupBy(candidates, ({ kind }) => kind).values()]
    .filter((group) => group.length <= MAX_RARE_COUNT)
    .flatMap((group) => {
      // Counted by tags, because a place with a more specific kind is also of this one.
      const count = profiles.filter(({ place }) => fitsAny(place.tags, group[0].matchers)).length;
      if (count > MAX_RARE_COUNT) return [];
      return group.map((profile) => [profile, { type: 'kind', kind: profile.kind, count }]);
    });
}

function listSharedBuildings(profiles) {
  // An outline inside a building is usually a courtyard or a garden.
  const isIndoors = ({ place }) => !place.shape.isArea || place.tags.building;
  const occupants = profiles.filter(isIndoors).flatMap((profile) =>
    [...new Set([...refsOf(profile.place), ...profile.place.around.buildings])].map((ref) => ({
      profile,
      ref,
    })),
  );
  return [...groupBy(occupants, ({ ref }) => ref).values()]
    .filter((group) => group.length > 1)
    .flatMap((group) =>
      group.map(({ profile }) => [profile, { type: 'sharedBuilding', count: group.length - 1 }]),
    );
}

function listContainedCounts(profiles) {
  const findProfiles = indexByBounds(profiles, ({ place }) => boundsOf([place.marker]));
  return profiles
    .filter(({ place }) => place.shape.isArea && !place.shape.isPartial && !place.tags.building)
    .flatMap((profile) => {
      const { bounds, shape } = profile.place;
      const count = findProfiles(bounds).filter(
        (other) =>
          other !== profile && other.areaM2 < profile.areaM2 && encloses(shape, other.place.marker),
      ).length;
      return count > 0 ? [[profile, { type: 'contains', count }]] : [];
    });
}

/** Returns `[profile, count]` for each place of `category`, counting the others within `metres`. */
function countNeighbours(profiles, category, metres) {
  const group = profiles.filter(({ place }) => place.category === category);
  const findInGroup = indexByBounds(group, ({ place }) => boundsOf([place.marker]));
  return group.map((profile) => {
    const { marker } = profile.place;
    const neighbours = findInGroup(boundsOf([marker], metres)).filter(
      (other) => other !== profile && distanceM(marker, other.place.marker) <= metres,
    );
    return [profile, neighbours.length];
  });
}

function listMuseumClusters(profiles) {
  const metres = MUSEUM_CLUSTER_RADIUS_M;
  return countNeighbours(profiles, 'museum', metres)
    .filter(([, count]) => count >= MIN_MUSEUM_NEIGHBOUR_COUNT)
    .map(([profile, count]) => [profile, { type: 'museumCluster', count, metres }]);
}

function listIsolatedPlaces(profiles) {
  if (profiles.length < MIN_CITY_SIZE_FOR_RARITY) return [];
  const metres = ISOLATION_RADIUS_M;
  return ['castle', 'palace', 'museum', 'viewpoint'].flatMap((category) =>
    countNeighbours(profiles, category, metres)
      .filter(([, count]) => count === 0)
      .map(([profile]) => [profile, { type: 'isolated', category, metres }]),
  );
}

export const listComparisons = (profiles) => [
  ...RANKINGS.flatMap((ranking) =>
    ranking.families.flatMap((family) => listRanks(profiles, ranking, family)),
  ),
  ...listCreatorCounts(profiles, 'architect'),
  ...listCreatorCounts(profiles, 'artist'),
  ...listRareKinds(profiles),
  ...listSharedBuildings(profiles),
  ...listContainedCounts(profiles),
  ...listMuseumClusters(profiles),
  ...listIsolatedPlaces(profiles),
];
