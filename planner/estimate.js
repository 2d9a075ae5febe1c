import { DISCOVERY_POINTS, POINTS_PER_KM } from '../functions/game/rules.js';
import { ROUGH_ROUTER, selectRouter } from './router.js';

export const MAX_STOPS = 20;
/** 4.8 km/h on foot and 15 km/h by bike. */
export const METRES_PER_MINUTE = { walk: 80, bike: 250 };
/** Long enough to read the story and take a photo. */
export const HALT_MINUTES = 2;

/** A stop is a place's marker, or a waypoint `{ kind: 'waypoint', id, lat, lon }` to pass through. */
export const isWaypoint = (stop) => stop.kind === 'waypoint';

/**
 * The plan for visiting `stops` in the order given, then going to `end` if there is one:
 * `{ start, stops, end, mode, haltMinutes, legsM, metres, minutes, points, isRough }`. Its points are
 * before multipliers and the goal bonus. It is rough if `network` could not measure every leg.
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
  const routedLegsM = path.slice(1).map((to, leg) => router.measureLeg(path[leg], to));
  const legsM = routedLegsM.map((legM, leg) =>
    legM < Infinity ? legM : ROUGH_ROUTER.measureLeg(path[leg], path[leg + 1]),
  );
  const metres = legsM.reduce((sum, legM) => sum + legM, 0);
  const placeCount = stops.filter((stop) => !isWaypoint(stop)).length;
  return {
    start,
    stops,
    end,
    mode,
    haltMinutes,
    legsM,
    metres,
    minutes: Math.ceil(metres / METRES_PER_MINUTE[mode]) + placeCount * haltMinutes,
    points: Math.floor((metres * POINTS_PER_KM[mode]) / 1000) + placeCount * DISCOVERY_POINTS,
    isRough: router.isRough || routedLegsM.includes(Infinity),
  };
}
