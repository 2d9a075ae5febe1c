import { distanceM, moveBy } from '../functions/game/geo.js';
import { COBBLE_WIDTH_M, findCobble, listCobblesAlong } from '../functions/game/ground/grid.js';
import { distanceBudget, timeBudget } from './budget.js';
import { estimateOuting } from './estimate.js';
import { ROUGH_ROUTER, selectRouter } from './router.js';

// A candidate is an ellipse through the start: a bearing, and a width as a share of its length. A
// narrow one reaches farther, for an explorer whose surroundings are all explored.
const BEARING_COUNT = 12;
const WIDTH_RATIOS = [0.8, 0.25];
const CANDIDATES = WIDTH_RATIOS.flatMap((widthRatio) =>
  Array.from({ length: BEARING_COUNT }, (_, index) => ({
    bearing: (360 * index) / BEARING_COUNT,
    widthRatio,
  })),
);
const ROUTED_CANDIDATE_COUNT = 6;
const MAX_FIT_ATTEMPTS = 6;
const MIN_ALTERNATIVE_SHARE = 0.7;
const WAYPOINTS = { spacingM: 600, minCount: 3, maxCount: 8 };
const NEARBY_BEARINGS = [0, 60, 120, 180, 240, 300];
// A position with no path near it, such as one at sea, is moved towards the start.
const PULL_FRACTIONS = [1, 0.75, 0.5, 0.25];

const interpolate = (from, to, fraction) => ({
  lat: from.lat + (to.lat - from.lat) * fraction,
  lon: from.lon + (to.lon - from.lon) * fraction,
});

/** A position on a path near `target`, in an unexplored cobble if one is close. Null if no path is. */
function findWaypointPosition({ router, start, exploredIds }, target) {
  const isNew = (position) => position && !exploredIds.has(findCobble(position));
  for (const fraction of PULL_FRACTIONS) {
    const position = router.snapPosition(interpolate(start, target, fraction));
    if (!position) continue;
    if (isNew(position)) return position;
    const nearbyPositions = NEARBY_BEARINGS.map((bearing) =>
      moveBy(position, 1.5 * COBBLE_WIDTH_M, bearing),
    );
    return nearbyPositions.filter(isNew).map(router.snapPosition).find(isNew) ?? position;
  }
  return null;
}

function listWaypoints(trip, { bearing, widthRatio }, lengthM) {
  const { start, end, waypointCount } = trip;
  const waypoints = [];
  for (let number = 1; number <= waypointCount; number++) {
    const fraction = number / (waypointCount + 1);
    const angle = 2 * Math.PI * fraction;
    const aheadM = (lengthM * (1 - Math.cos(angle))) / 2;
    const asideM = (lengthM * widthRatio * Math.sin(angle)) / 2;
    const axisPosition = moveBy(interpolate(start, end, fraction), aheadM, bearing);
    const position = findWaypointPosition(trip, moveBy(axisPosition, asideM, bearing - 90));
    const isDistinct = (other) => distanceM(other, position) > COBBLE_WIDTH_M;
    if (position && [start, ...waypoints].every(isDistinct))
      waypoints.push({ kind: 'waypoint', id: `waypoint-${number}`, ...position });
  }
  return waypoints;
}

const countNewCobbles = ({ start, end, exploredIds }, stops) =>
  listCobblesAlong([start, ...stops, end]).filter((id) => !exploredIds.has(id)).length;

/** The length of the ellipse whose perimeter, along typical streets, uses the budget. */
const estimateLengthM = ({ budget }, { widthRatio }) =>
  budget.limitM / ROUGH_ROUTER.minDetourFactor / (2 + widthRatio);

/** Resizes `candidate` towards the budget. Returns its longest plan within it, or null. */
function fitCandidate(trip, candidate) {
  const { router, start, budget } = trip;
  const { metric } = budget;
  let lengthM = estimateLengthM(trip, candidate);
  let bestPlan = null;
  for (let attempt = 0; attempt < MAX_FIT_ATTEMPTS; attempt++) {
    const stops = listWaypoints(trip, candidate, lengthM).filter(
      (stop) => router.measureLeg(start, stop) < budget.limitM,
    );
    if (stops.length === 0) break;
    const plan = estimateOuting({ ...trip, stops });
    if (plan[metric] <= budget.limitM && plan[metric] > (bestPlan?.[metric] ?? 0)) bestPlan = plan;
    if (bestPlan?.[metric] >= budget.enoughM) break;
    lengthM *= (budget.limitM + budget.enoughM) / 2 / plan[metric];
  }
  return bestPlan && { ...bestPlan, newCobbleCount: countNewCobbles(trip, bestPlan.stops) };
}

/**
 * Plans waypoints from `start` to `end` through as many cobbles outside the set `exploredIds` as it
 * can. `minutes`, `metres` and `seed` are as for planOuting. The plan has a `newCobbleCount`, which
 * is estimated along straight legs.
 */
export function planNewGround(request) {
  const { network, start, mode, minutes, metres, seed = 0 } = request;
  const budget = minutes
    ? timeBudget(mode, minutes, { haltMinutes: 0 })
    : distanceBudget(mode, metres);
  const { spacingM, minCount, maxCount } = WAYPOINTS;
  const trip = {
    ...request,
    end: request.end ?? start,
    router: selectRouter(network, mode, start),
    budget,
    waypointCount: Math.min(maxCount, Math.max(minCount, Math.floor(budget.limitM / spacingM))),
  };

  const plans = CANDIDATES.map((candidate) => {
    const stops = listWaypoints(trip, candidate, estimateLengthM(trip, candidate));
    return { candidate, count: countNewCobbles(trip, stops), stopCount: stops.length };
  })
    .sort((a, b) => b.count - a.count || b.stopCount - a.stopCount)
    .slice(0, ROUTED_CANDIDATE_COUNT)
    .map(({ candidate }) => fitCandidate(trip, candidate))
    .filter(Boolean);
  const fullPlans = plans.filter((plan) => plan[budget.metric] >= budget.enoughM);
  const alternatives = (fullPlans.length > 0 ? fullPlans : plans)
    .sort((a, b) => b.newCobbleCount - a.newCobbleCount || b.metres - a.metres)
    .filter(
      (plan, _, [best]) => plan.newCobbleCount >= MIN_ALTERNATIVE_SHARE * best.newCobbleCount,
    );

  const plan = alternatives[seed % alternatives.length] ?? estimateOuting({ ...trip, stops: [] });
  return { newCobbleCount: 0, ...plan, hasFixedOrder: true };
}
