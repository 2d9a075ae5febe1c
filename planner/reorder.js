import { estimateOuting } from './estimate.js';
import { seededRandom } from './random.js';
import { createNetwork, insertCheapest, removeRun, routeM, untangle } from './route.js';

const ROUNDS = 100;

/**
 * The plan that visits all of `stops` from `start` by the shortest way found, then goes to `end`
 * if there is one. The order changes only for a shorter one.
 */
export function reorderStops({ start, stops, end, mode }) {
  const network = createNetwork({ start, places: stops, end });
  const random = seededRandom(0);
  let best = network.routeThrough(stops);
  for (let round = 0; round < ROUNDS; round++) {
    const route = [...best];
    const loose = removeRun(route, stops.length, random);
    while (loose.length > 0) {
      insertCheapest(network, route, loose.splice(Math.floor(random() * loose.length), 1));
    }
    untangle(network, route);
    if (routeM(network, route) < routeM(network, best)) best = route;
  }
  return estimateOuting({ start, stops: network.stopsOf(best), end, mode });
}

/** The plan without the stop of this id. No other place is taken in for it. */
export function dropStop({ stops, ...outing }, id) {
  return reorderStops({ ...outing, stops: stops.filter((stop) => stop.id !== id) });
}
