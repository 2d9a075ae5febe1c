import { streetM } from './estimate.js';

// A route is an array of nodes: the start, the stops and the finish. A stop's node is its index
// among the places. These loops are plain because the phone's engine has no JIT.

const LONGEST_MOVED_RUN = 3;

/**
 * `legsFrom(a)[b]` is the street metres between two nodes, measured when first needed. With no
 * `end`, the finish is no distance from anywhere, so an open route needs no case of its own.
 */
export function createNetwork({ start, places, end }) {
  const positions = [...places, start, end];
  const rows = positions.map(() => null);
  const measure = (from) => {
    const row = new Int32Array(positions.length);
    for (let to = 0; positions[from] && to < row.length; to++) {
      if (rows[to]) row[to] = rows[to][from];
      else if (positions[to]) row[to] = streetM(positions[from], positions[to]);
    }
    return row;
  };
  return {
    places,
    legsFrom: (node) => (rows[node] ??= measure(node)),
    routeThrough: (stops) => [
      places.length,
      ...stops.map((stop) => places.indexOf(stop)),
      places.length + 1,
    ],
    stopsOf: (route) => route.slice(1, -1).map((node) => places[node]),
  };
}

export function routeM({ legsFrom }, route) {
  let metres = 0;
  for (let i = 1; i < route.length; i++) metres += legsFrom(route[i - 1])[route[i]];
  return metres;
}

/** Puts a run of nodes into the route, either way round, where it adds the least. */
export function insertCheapest({ legsFrom }, route, run) {
  const fromHead = legsFrom(run[0]);
  const fromTail = legsFrom(run[run.length - 1]);
  let best = { detourM: Infinity };
  for (let position = 1; position < route.length; position++) {
    const before = route[position - 1];
    const next = route[position];
    const forwardsM = fromHead[before] + fromTail[next];
    const backwardsM = fromTail[before] + fromHead[next];
    const reversed = backwardsM < forwardsM;
    const detourM = (reversed ? backwardsM : forwardsM) - legsFrom(before)[next];
    if (detourM < best.detourM) best = { detourM, position, reversed };
  }
  route.splice(best.position, 0, ...(best.reversed ? [...run].reverse() : run));
}

/** Takes a random run of up to `most` neighbouring stops out of the route and returns it. */
export function removeRun(route, most, random) {
  const stops = route.length - 2;
  const count = Math.ceil((1 - random()) * Math.min(most, stops));
  return route.splice(1 + Math.floor(random() * (stops - count + 1)), count);
}

/** Reverses stretches of the route while that shortens it (2-opt), which undoes crossings. */
export function untangle({ legsFrom }, route) {
  const last = route.length - 2;
  for (let changed = true; changed;) {
    changed = false;
    for (let j = 2; j <= last; j++) {
      const fromNext = legsFrom(route[j + 1]);
      const fromLast = legsFrom(route[j]);
      const exitM = fromNext[route[j]];
      for (let i = 1; i < j; i++) {
        const before = route[i - 1];
        if (fromLast[before] + fromNext[route[i]] < legsFrom(before)[route[i]] + exitM) {
          route.splice(i, j - i + 1, ...route.slice(i, j + 1).reverse());
          changed = true;
          break;
        }
      }
    }
  }
}

/**
 * Moves short runs of stops elsewhere (Or-opt) and untangles, until neither shortens the route.
 * Returns the number of detours it priced.
 */
export function tighten(network, route) {
  let work = 0;
  let beforeM;
  do {
    beforeM = routeM(network, route);
    for (let size = 1; size <= LONGEST_MOVED_RUN; size++) {
      for (let i = 1; i + size < route.length; i++) {
        insertCheapest(network, route, route.splice(i, size));
        work += 2 * route.length;
      }
    }
    untangle(network, route);
  } while (routeM(network, route) < beforeM);
  return work;
}
