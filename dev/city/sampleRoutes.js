import { boundsOf, distanceM, rulerAt, toPair } from '../../functions/game/geo.js';
import { distanceToPlace, indexPlaces } from '../../functions/game/reach.js';
import { DISCOVERY_RADIUS_M } from '../../functions/game/rules.js';
import { buildGridGraph, buildStreetGraph, findShortestPath } from './streetGraph.js';

const DENSITY_RADIUS_M = 300;
const FIRST_PLACE_DISTANCE_M = { min: 60, max: 150 };
// Less than the discovery radius, so that a simulated fix with noise still discovers the place.
const ARRIVAL_RADIUS_M = 25;
const MIN_STREET_NODE_COUNT = 100;
const FALLBACK_STOP_DISTANCE_M = 300;

const WALK = { kmh: 4.8, minLengthM: 1400, minStopDistanceM: 0 };
const RIDE = { kmh: 17, minLengthM: 3500, minStopDistanceM: 500 };
const SHORT_RIDE = { kmh: 17, minLengthM: 800, minStopDistanceM: 400 };
const DRIVE = { kmh: 55, minLengthM: 2750, minStopDistanceM: 800 };

const findPlacesNear = (placeIndex, position, radiusM) =>
  placeIndex
    .within(boundsOf([position], radiusM))
    .filter((place) => distanceToPlace(place, position) <= radiusM);

const findPlacesAlong = (placeIndex, path) =>
  path.flatMap((node) => findPlacesNear(placeIndex, node, DISCOVERY_RADIUS_M));

function findDensestPlace(places, placeIndex) {
  const neighbourCounts = places.map(
    (place) => placeIndex.within(boundsOf([place], DENSITY_RADIUS_M)).length,
  );
  const maxCount = neighbourCounts.reduce((max, count) => Math.max(max, count));
  return places[neighbourCounts.indexOf(maxCount)];
}

/** Returns the first place that a walk from `home` discovers, or null if `home` is not valid. */
function findFirstPlace(home, placeIndex) {
  const { min, max } = FIRST_PLACE_DISTANCE_M;
  const hasPlaceNear = (node, radiusM) => findPlacesNear(placeIndex, node, radiusM).length > 0;
  if (!home.isOnStreet || hasPlaceNear(home, min) || !hasPlaceNear(home, max)) return null;
  const path = findShortestPath(home, (node) => hasPlaceNear(node, ARRIVAL_RADIUS_M));
  if (!path) return null;
  const [firstPlace] = findPlacesAlong(placeIndex, path);
  const isInRange = [firstPlace, ...path].every((position) => distanceM(home, position) <= max);
  return isInRange ? firstPlace : null;
}

/** Returns the valid home nearest to `centre`, preferring one whose first place has a story. */
function selectHome(nodes, centre, placeIndex) {
  const candidates = nodes.toSorted((a, b) => distanceM(a, centre) - distanceM(b, centre));
  const centralCandidates = candidates.filter(
    (node) => distanceM(node, centre) <= DENSITY_RADIUS_M,
  );
  return (
    centralCandidates.find((node) => findFirstPlace(node, placeIndex)?.history) ??
    candidates.find((node) => findFirstPlace(node, placeIndex))
  );
}

/** Returns a node of the street graph, or of a grid if the streets offer no valid home. */
function findHome(network, centre, placeIndex) {
  const streetNodes = buildStreetGraph(network, centre);
  if (streetNodes.length >= MIN_STREET_NODE_COUNT) {
    const home = selectHome(streetNodes, centre, placeIndex);
    if (home) return home;
  }
  const gridNodes = buildGridGraph(centre);
  // No node is valid if every marker lies deep inside a large outline.
  return selectHome(gridNodes, centre, placeIndex) ?? gridNodes[0];
}

/** Returns the path to the nearest unvisited place, or to an arbitrary node if none is left. */
function findPathToNextStop(start, minStopDistanceM, placeIndex, visitedPlaces) {
  const isNextStop = (node) =>
    distanceM(start, node) >= minStopDistanceM &&
    findPlacesNear(placeIndex, node, ARRIVAL_RADIUS_M).some((place) => !visitedPlaces.has(place));
  return (
    findShortestPath(start, isNextStop) ??
    findShortestPath(start, (node) => distanceM(start, node) >= FALLBACK_STOP_DISTANCE_M)
  );
}

const measureLengthM = (path) => rulerAt(path[0].lat).lineDistance(path.map(toPair));

const toPosition = ({ lat, lon }) => ({ lat, lon });

/** Plans one leg per entry of `legOptions`, from place to place. The last leg ends at `home`. */
function planRoundTrip(home, placeIndex, legOptions) {
  const visitedPlaces = new Set();
  const legs = [];
  for (const { kmh, minLengthM, minStopDistanceM } of legOptions) {
    const path = [legs.at(-1)?.path.at(-1) ?? home];
    while (measureLengthM(path) < minLengthM) {
      const extension = findPathToNextStop(
        path.at(-1),
        minStopDistanceM,
        placeIndex,
        visitedPlaces,
      );
      if (!extension) break;
      for (const place of findPlacesAlong(placeIndex, extension)) visitedPlaces.add(place);
      path.push(...extension.slice(1));
    }
    legs.push({ kmh, path });
  }
  const lastPath = legs.at(-1).path;
  lastPath.push(...findShortestPath(lastPath.at(-1), (node) => node === home).slice(1));
  return legs.map(({ kmh, path }) => ({ kmh, path: path.map(toPosition) }));
}

/** Returns the simulated walker's `home`, in the densest part of `places`, and its `routes`. */
export function planSampleRoutes(places, network) {
  const placeIndex = indexPlaces(places);
  const home = findHome(network, findDensestPlace(places, placeIndex), placeIndex);
  const planLegs = (...legOptions) => planRoundTrip(home, placeIndex, legOptions);
  return {
    home: toPosition(home),
    routes: {
      walk: { label: 'City centre walk', mode: 'walk', legs: planLegs(WALK) },
      ride: { label: 'Ride around town', mode: 'bike', legs: planLegs(RIDE) },
      rideWithCar: {
        label: 'Ride with a car stretch',
        mode: 'bike',
        legs: planLegs(SHORT_RIDE, DRIVE, SHORT_RIDE),
      },
    },
  };
}
