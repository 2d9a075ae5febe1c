import { estimateOuting } from './estimate.js';
import { seededRandom } from './random.js';
import { createLegTable, insertCheapest, removeRun, routeM, untangle } from './route.js';
import { ROUGH_ROUTER } from './router.js';

const ROUNDS = 100;

/**
 * The plan that visits all of `stops` from `start` by the quickest way found, then goes to `end`
 * if there is one. The order changes only for a quicker one. It takes what `estimateOuting` takes.
 */
export function reorderStops(outing) {
  const { network, start, stops, end, mode } = outing;
  const router = estimateOuting(outing).isRough ? ROUGH_ROUTER : network[mode];
  const table = createLegTable({ router, start, places: stops, end }, 'cost');
  const random = seededRandom(0);
  let best = table.createRoute(stops);
  for (let round = 0; round < ROUNDS; round++) {
    const route = [...best];
    const loose = removeRun(route, stops.length, random);
    while (loose.length > 0) {
      insertCheapest(table, route, loose.splice(Math.floor(random() * loose.length), 1));
    }
    untangle(table, route);
    if (routeM(table, route) < routeM(table, best)) best = route;
  }
  return estimateOuting({ ...outing, stops: table.listStops(best) });
}

/** The plan without the stop of this id. No other place is taken in for it. */
export function dropStop({ stops, ...outing }, id) {
  return reorderStops({ ...outing, stops: stops.filter((stop) => stop.id !== id) });
}
