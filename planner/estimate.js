import { DISCOVERY_POINTS, POINTS_PER_KM } from '../functions/game/rules.js';
import { ROUGH_ROUTER, selectRouter } from './router.js';

export const MAX_STOPS = 20;
/** 4.8 km/h on foot and 15 km/h by bike. */
export const METRES_PER_MINUTE = { walk: 80, bike: 250 };
/** Long enough to read the story and take a photo. */
export const HALT_MINUTES = 2;

/** A stop is a place's marker, or a waypoint `{ kind: 'waypoint', id, lat, lon }` to pass through. */
export const isWaypoint = (stop) => stop.kind === 'waypoint';

/** Falls back to the rough router when `router` knows no way. */
function estimateLeg(router, from, to, isToPlace) {
  const metres = router.measureLeg(from, to);
  if (metres === Infinity) return estimateLeg(ROUGH_ROUTER, from, to, isToPlace);
  const allowanceM = isToPlace ? router.stopAllowanceM : 0;
  return {
    metres: metres + allowanceM,
    cost: router.measureLeg(from, to, 'cost') + allowanceM,
    isRough: router.isRough,
  };
}

/**
 * The plan for visiting `stops` in the order given, then going to `end` if there is one:
 * `{ start, stops, end, mode, haltMinutes, legsM, metres, cost, minutes, points, isRough }`. For
 * `cost`, see router.js. Its points are before multipliers and the goal bonus. It is rough if
 * `network` could not measure every leg.
 */
export function estimateOuting({
  network,
  start,
  stops,
  end = null,
  mode,
  haltMinutes = HALT_MINUTES,
}) {
  const router = selectRouter(network, mode, start);
  const path = end ? [start, ...stops, end] : [start, ...stops];
  const legs = path.slice(1).map((to, index) => {
    const isToPlace = index < stops.length && !isWaypoint(to);
    return estimateLeg(router, path[index], to, isToPlace);
  });
  const sumLegs = (metric) => legs.reduce((sum, leg) => sum + leg[metric], 0);
  const metres = sumLegs('metres');
  const cost = sumLegs('cost');
  const placeCount = stops.filter((stop) => !isWaypoint(stop)).length;
  return {
    start,
    stops,
    end,
    mode,
    haltMinutes,
    legsM: legs.map((leg) => leg.metres),
    metres,
    cost,
    minutes: Math.ceil(cost / METRES_PER_MINUTE[mode]) + placeCount * haltMinutes,
    points: Math.floor((metres * POINTS_PER_KM[mode]) / 1000) + placeCount * DISCOVERY_POINTS,
    isRough: router.isRough || legs.some((leg) => leg.isRough),
  };
}
