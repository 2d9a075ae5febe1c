import { isWaypoint } from '../../planner/estimate.js';
import { measureLeg } from './legs.js';

// Another place must be this much nearer to replace the current target.
const TARGET_HYSTERESIS_M = 50;
const NEAREST_TARGET_COUNT = 3;
// How many places, by straight line, each successive attempt of a search may measure.
const CANDIDATE_COUNTS = [8, 32, 256];

export const NO_TARGETS = { target: null, destinationLeg: null, nearestTargets: [] };

const measureTarget = (traveller, place) => ({ place, ...measureLeg(traveller, place) });

/** No way is shorter than its straight line, so the search ends at the first line that is too long. */
function findNearestTargets(traveller, spatialIndex, isCandidate) {
  let targets = [];
  let measuredCount = 0;
  for (const candidateCount of CANDIDATE_COUNTS) {
    const candidates = spatialIndex.nearest(traveller.position, candidateCount, isCandidate);
    for (const { place, metres: lineM } of candidates.slice(measuredCount)) {
      if (lineM >= targets[NEAREST_TARGET_COUNT - 1]?.distanceM) return targets;
      targets = [...targets, measureTarget(traveller, place)]
        .filter(({ isReachable }) => isReachable)
        .sort((a, b) => a.distanceM - b.distanceM)
        .slice(0, NEAREST_TARGET_COUNT);
    }
    if (candidates.length < candidateCount) break;
    measuredCount = candidateCount;
  }
  return targets;
}

/**
 * Returns `{ target, destinationLeg, nearestTargets }` for a `traveller`, which is
 * `{ network, mode, position }`. The priority is the user's choice, the outing's next stop, its
 * end, and then the nearest place.
 */
export function selectTargets({ traveller, itinerary, spatialIndex, isDiscovered, previousPlace }) {
  const { chosenPlace, chosenDestination, skippedIds, outing } = itinerary;
  const isCandidate = (place) => !isDiscovered(place) && !skippedIds.includes(place.id);
  const nearestTargets = findNearestTargets(traveller, spatialIndex, isCandidate);
  const targets = { ...NO_TARGETS, nearestTargets };
  const aimAtPlace = (place) => ({ ...targets, target: measureTarget(traveller, place) });
  const aimAtDestination = (destination) => ({
    ...targets,
    destinationLeg: { destination, ...measureLeg(traveller, destination) },
  });

  if (chosenPlace) return aimAtPlace(chosenPlace);
  if (chosenDestination) return aimAtDestination(chosenDestination);
  const nextStop = outing?.remainingStops[0];
  if (nextStop) return isWaypoint(nextStop) ? aimAtDestination(nextStop) : aimAtPlace(nextStop);
  if (outing?.end) return aimAtDestination(outing.end);

  const [nearestTarget] = nearestTargets;
  if (!nearestTarget) return targets;
  if (!previousPlace || !isCandidate(previousPlace)) return { ...targets, target: nearestTarget };

  const previousTarget = measureTarget(traveller, previousPlace);
  const keepsPrevious =
    previousTarget.isReachable &&
    previousTarget.distanceM <= nearestTarget.distanceM + TARGET_HYSTERESIS_M;
  return { ...targets, target: keepsPrevious ? previousTarget : nearestTarget };
}
