import { distanceM } from '../functions/game/geo.js';
import { DISCOVERY_POINTS, POINTS_PER_KM } from '../functions/game/rules.js';

export const MAX_STOPS = 20;
/** 4.8 km/h on foot and 15 km/h by bike. */
export const METRES_PER_MINUTE = { walk: 80, bike: 250 };
/** Long enough to read the story and take a photo. */
export const HALT_MINUTES = 2;
/** How much longer city streets are than the straight line. */
const STREET_FACTOR = 1.3;

/** Whole metres, so that legs add up to the same length in any order. */
export const streetM = (a, b) => Math.round(distanceM(a, b) * STREET_FACTOR);

/** No way between two latitudes is shorter than this for each degree. */
export const LEAST_STREET_M_PER_DEGREE = 110_000 * STREET_FACTOR;

/**
 * The plan for visiting `stops` in the order given, then going to `end` if there is one.
 * Its points are before multipliers and the goal bonus.
 */
export function estimateOuting({ start, stops, end, mode }) {
  const path = end ? [start, ...stops, end] : [start, ...stops];
  const metres = path.slice(1).reduce((sum, to, leg) => sum + streetM(path[leg], to), 0);
  return {
    stops,
    metres,
    minutes: Math.ceil(metres / METRES_PER_MINUTE[mode]) + stops.length * HALT_MINUTES,
    points: Math.floor((metres * POINTS_PER_KM[mode]) / 1000) + stops.length * DISCOVERY_POINTS,
  };
}
