import { distanceM, holds } from '../../../functions/game/geo.js';
import { DISCOVERY_RADIUS_M } from '../../../functions/game/rules.js';
import { refsOf } from '../osm/reference.js';
import { isLoop } from '../osm/shape.js';
import { fitsAny, isKnown, isMonument, listClosedUses } from './categories.js';
import { cornersOf, encloses, indexByBounds, nearestEdge, widen } from './geometry.js';
import { isMilitary, isOpen, isPrivate } from './surroundings.js';

const REGION_ACROSS_M = 12_000;
export const PAST_THE_EDGE_M = 300;
const STRAY_BEYOND_M = 50_000;
const ISLET_M = 150;

const ROUTES = [
  { type: /route|network/ },
  { route: /./ },
  { historic: /(highway|road|path|trail|railway)$/ },
];
const DISTRICTS = [
  { boundary: 'administrative' },
  { place: /city$|town|suburb|quarter|neighbourhood/ },
];
const GONE = [
  { building: ['construction', 'demolished'] },
  ...['razed', 'demolished', 'destroyed', 'removed', 'proposed', 'construction'].map((key) => ({
    [key]: 'yes',
  })),
];
const DOORS = [
  { entrance: /./ },
  {
    name: /\b(entrance|entrée|entrada|ingresso|(haupt)?eingang|(hoved)?inngang|ingang)(?!\p{L})/iu,
  },
];
const INDOORS = [{ indoor: /^(?!no$)/ }, { location: ['indoor', 'underground'] }, { level: /^-/ }];

const acrossM = ({ bounds }) => distanceM(...cornersOf(bounds));

const isDoor = ({ tags, category }) =>
  category === 'hidden' &&
  !isKnown(tags) &&
  !tags.historic &&
  !isMonument(tags) &&
  fitsAny(tags, DOORS);

/** Why an object is no place to send a walker to, by its own tags and size. */
export function reasonInTags(candidate) {
  const { tags, bounds } = candidate;
  if (fitsAny(tags, ROUTES)) return 'not a place: a route';
  if (fitsAny(tags, DISTRICTS)) return 'not a place: a district or region';
  if (fitsAny(tags, GONE)) return 'not a place: gone or being built';
  if (listClosedUses(tags).length > 0) return 'not a place: closed';
  if (isDoor(candidate)) return 'not a place: an entrance';
  if (isMilitary(tags)) return 'military';
  if (isPrivate(tags) || ['private', 'residential'].includes(tags['garden:type'])) return 'private';
  if (!candidate.name && candidate.category !== 'viewpoint') return 'no name';
  if (!bounds) return 'no position in the file';
  if (acrossM(candidate) > REGION_ACROSS_M) return 'not a place: a district or region';
  return undefined;
}

const quantile = (values, share) =>
  values.toSorted((a, b) => a - b)[Math.floor((values.length - 1) * share)];

/** Extracts carry whole ferry routes and boundaries, and with them the odd far-away sight. */
export function strayReason(candidates, declaredBounds) {
  const markers = candidates.map(({ marker }) => marker);
  const middle = {
    lat: quantile(
      markers.map(({ lat }) => lat),
      0.5,
    ),
    lon: quantile(
      markers.map(({ lon }) => lon),
      0.5,
    ),
  };
  const usualM = quantile(
    markers.map((marker) => distanceM(marker, middle)),
    0.9,
  );
  const limitM = Math.max(STRAY_BEYOND_M, 4 * usualM);
  const declared = declaredBounds && widen(declaredBounds, PAST_THE_EDGE_M);
  const isDeclaredRight = declared && holds(declared, middle);
  return ({ marker, shape }) => {
    const isOutside =
      isDeclaredRight && !shape.parts.flat().some((position) => holds(declared, position));
    return isOutside || distanceM(marker, middle) > limitM ? 'outside the extract' : undefined;
  };
}

function isOffshore({ around, marker, outline }) {
  if (around.isByPath) return false;
  // An islet with no path on it is no shore to walk to.
  const isIslet = (line) => isLoop(line) && line.every((one) => distanceM(one, marker) < ISLET_M);
  if (outline.length > 0 && !around.coast.some(isIslet)) return false;
  const shore = nearestEdge(
    around.coast.filter((line) => !isIslet(line)),
    marker,
  );
  // A coastline is drawn with the sea on its right. Past its cut-off end, the side means nothing.
  const isAtSea = shore.distanceM > DISCOVERY_RADIUS_M && shore.rightM > shore.distanceM / 2;
  return isAtSea || around.isInLake;
}

const isGarden = ({ tags, category }) => category === 'park' && tags.leisure === 'garden';

/** Botanical gardens map each bed as a garden of its own. */
const isBed = (candidate, gardensIn) =>
  isGarden(candidate) &&
  !isKnown(candidate.tags) &&
  gardensIn(candidate.bounds).some(
    (garden) => acrossM(garden) > acrossM(candidate) && encloses(garden.shape, candidate.marker),
  );

/**
 * A point inside a building often stands for the building, as that of a museum or a church does.
 * It is indoors if it is an exhibit, or a room of a building that is itself a place.
 */
function isIndoors({ tags, category, around, shape }, placeRefs) {
  if (category === 'hidden' && fitsAny(tags, INDOORS)) return true;
  if (shape.isArea || around.buildings.length === 0 || tags.indoor === 'no') return false;
  const isInPlace = around.buildings.some((osmRef) => placeRefs.has(osmRef));
  if (category === 'hidden') return isInPlace || isMonument(tags);
  return isInPlace && ['castle', 'palace'].includes(category) && !isKnown(tags);
}

/** Why a walker cannot get to a candidate, by what surrounds it. */
export function surroundingsReason(candidates) {
  const placeRefs = new Set(candidates.flatMap(refsOf));
  const gardensIn = indexByBounds(candidates.filter(isGarden), ({ bounds }) => bounds);
  return (candidate) => {
    const { tags, category } = candidate;
    const own = refsOf(candidate);
    const buildings = candidate.around.buildings.filter((osmRef) => !own.includes(osmRef));
    const around = { ...candidate.around, buildings };
    const takesVisitors =
      isOpen(tags) || (category === 'museum' && (tags.opening_hours || tags.fee));
    if (around.isOnMilitaryLand && !takesVisitors) return 'military';
    if (around.isOnPrivateLand && !takesVisitors) return 'private';
    if (isIndoors({ ...candidate, around }, placeRefs)) return 'indoors';
    if (isBed(candidate, gardensIn)) return 'not a place: part of a garden';
    return isOffshore(candidate) ? 'offshore' : undefined;
  };
}
