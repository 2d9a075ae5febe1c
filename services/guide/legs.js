import { bearingDeg, distanceM } from '../../functions/game/geo.js';
import { nearestSpot } from '../../functions/game/reach.js';
import { DISCOVERY_RADIUS_M } from '../../functions/game/rules.js';
import { selectRouter } from '../../planner/router.js';

// The way is a detour when it exceeds the straight line by both of these.
const MIN_DETOUR_FACTOR = 1.6;
const MIN_DETOUR_EXCESS_M = 150;

/**
 * Measures from `position` to a place or any other position. Returns
 * `{ distanceM, lineM, bearingDeg, mode, isDetour, isReachable }`. `distanceM` follows the paths of
 * `network`. It equals the straight `lineM` where there is no network, or it knows no way.
 */
export function measureLeg({ network, mode, position }, destination) {
  const spot = destination.outline ? nearestSpot(destination, position) : destination;
  const lineM = distanceM(position, spot);
  const router = selectRouter(network, mode, position);
  const isDirect = router.isRough || lineM <= DISCOVERY_RADIUS_M;
  const pathM = isDirect ? lineM : router.measureApproach(position, destination);
  const isReachable = pathM < Infinity;
  const wayM = isReachable ? Math.max(lineM, pathM) : lineM;
  return {
    distanceM: wayM,
    lineM,
    bearingDeg: bearingDeg(position, spot),
    mode,
    isDetour: wayM >= Math.max(lineM * MIN_DETOUR_FACTOR, lineM + MIN_DETOUR_EXCESS_M),
    isReachable,
  };
}

/**
 * Returns `limitGrowth(position, wayM)`, which follows the way to one destination but lets it grow
 * no faster than the user moves. A fix that snaps to a path on another level makes the way jump.
 */
export function createGrowthLimiter(startPosition, startWayM) {
  let previous = { position: startPosition, wayM: startWayM };
  return function limitGrowth(position, wayM) {
    const maxWayM = previous.wayM + distanceM(previous.position, position);
    previous = { position, wayM: Math.min(wayM, maxWayM) };
    return previous.wayM;
  };
}
