import { holds } from '../../functions/game/geo.js';
import { getCobbleCenter } from '../../functions/game/ground/grid.js';
import { groupBy } from '../../functions/game/groupBy.js';
import {
  DISTRICT_ADMIN_LEVELS,
  indexFeatures,
  listDistrictNames,
  MAX_DISTRICT_DISTANCE_M,
} from './landscape.js';
import { widen } from './places/geometry.js';

const MIN_DISTRICT_COUNT = 2;

/** The ids of the cobbles within `bounds` that a path of `network` passes through. */
export const listReachableCobbles = (network, bounds) =>
  network.cobbleIds.filter((id) => holds(bounds, getCobbleCenter(id)));

/** Groups `ids` by `findName(center)` into the districts of functions/game/ground/districts.js. */
export const groupIntoDistricts = (ids, findName) =>
  [...groupBy(ids, (id) => findName(getCobbleCenter(id)) ?? '')].map(([name, cobbleIds]) => ({
    name,
    cobbleIds,
  }));

/** The cobbles of a row share a latitude, so the crossings of `rings` are computed once for each. */
function createInsideTest(rings) {
  const edges = rings.flatMap((ring) => ring.slice(1).map((end, index) => [ring[index], end]));
  const crossingsByLat = new Map();
  const listCrossings = (lat) =>
    edges
      .filter(([a, b]) => a.lat > lat !== b.lat > lat)
      .map(([a, b]) => a.lon + ((lat - a.lat) / (b.lat - a.lat)) * (b.lon - a.lon));

  return function isInside({ lat, lon }) {
    if (!crossingsByLat.has(lat)) crossingsByLat.set(lat, listCrossings(lat));
    return crossingsByLat.get(lat).filter((crossing) => crossing > lon).length % 2 === 1;
  };
}

function createBoundaryLookup(boundaries) {
  const areas = boundaries.map(({ name, bounds, parts }) => ({
    name,
    bounds,
    isInside: createInsideTest(parts),
  }));
  return (center) =>
    areas.find(({ bounds, isInside }) => holds(bounds, center) && isInside(center))?.name;
}

/** Returns the complete `boundaries` and the named `suburbs` around `bounds`, as plain data. */
export function listDistrictSources(landscape, bounds) {
  const listFeatures = (layer, searchBounds) =>
    landscape
      .findFeatures(layer, searchBounds)
      .map(({ getShape, ...feature }) => ({ ...feature, ...getShape() }));
  return {
    boundaries: listFeatures('boundary', bounds).filter(
      ({ isArea, isPartial }) => isArea && !isPartial,
    ),
    suburbs: listFeatures('district', widen(bounds, MAX_DISTRICT_DISTANCE_M)),
  };
}

/**
 * Divides the reachable cobbles by the first source that gives several districts: complete
 * boundaries of each level, then the nearest named suburb.
 */
export function buildDistricts(network, bounds, { boundaries, suburbs }) {
  const ids = listReachableCobbles(network, bounds);
  const landscape = indexFeatures(suburbs);
  const lookups = [
    ...DISTRICT_ADMIN_LEVELS.map((level) =>
      createBoundaryLookup(boundaries.filter(({ adminLevel }) => adminLevel === level)),
    ),
    (center) => listDistrictNames(landscape, center)[0],
  ];
  for (const findName of lookups) {
    const districts = groupIntoDistricts(ids, findName);
    if (districts.filter(({ name }) => name).length >= MIN_DISTRICT_COUNT) return districts;
  }
  return groupIntoDistricts(ids, () => '');
}
