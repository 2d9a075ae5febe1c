import { bearingDeg, distanceM } from '../../functions/game/geo.js';
import { nearestSpot } from '../../functions/game/reach.js';

// Another place must be this much nearer to replace the current target.
const TARGET_HYSTERESIS_M = 50;
const NEAREST_TARGET_COUNT = 3;

export const NO_TARGETS = { target: null, returnLeg: null, nearestTargets: [] };

const measureLeg = (position, destination) => ({
  distanceM: distanceM(position, destination),
  bearingDeg: bearingDeg(position, destination),
});

const measureTarget = (position, place) => ({
  place,
  ...measureLeg(position, nearestSpot(place, position)),
});

/**
 * Returns `{ target, returnLeg, nearestTargets }`. The priority is the chosen place, the outing's
 * next stop, the outing's `returnLeg` (with a null `target`), and then the nearest place.
 */
export function selectTargets({ position, itinerary, spatialIndex, isDiscovered, previousPlace }) {
  const { chosenPlace, skippedIds, outing } = itinerary;
  const isCandidate = (place) => !isDiscovered(place) && !skippedIds.includes(place.id);
  const nearestTargets = spatialIndex
    .nearest(position, NEAREST_TARGET_COUNT, isCandidate)
    .map(({ place }) => measureTarget(position, place));
  const targets = { ...NO_TARGETS, nearestTargets };

  const plannedPlace = chosenPlace ?? outing?.remainingStops[0];
  if (plannedPlace) return { ...targets, target: measureTarget(position, plannedPlace) };
  if (outing?.end) return { ...targets, returnLeg: measureLeg(position, outing.end) };

  const [nearestTarget] = nearestTargets;
  if (!nearestTarget) return targets;
  if (!previousPlace || !isCandidate(previousPlace)) return { ...targets, target: nearestTarget };

  const previousTarget = measureTarget(position, previousPlace);
  const keepsPrevious = previousTarget.distanceM <= nearestTarget.distanceM + TARGET_HYSTERESIS_M;
  return { ...targets, target: keepsPrevious ? previousTarget : nearestTarget };
}
