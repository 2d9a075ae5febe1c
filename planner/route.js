// A route is an array of nodes: the start, the stops and the finish. A stop's node is its index
// among the places. These loops are plain because the phone's engine has no JIT. By bike, a leg
// can differ from its reverse.

const LONGEST_MOVED_RUN = 3;

/**
 * `getLegsFrom(a)[b]` and `getLegsTo(b)[a]` are the `metric` (see router.js) from node a to node b.
 * With no `end`, the finish is no distance from anywhere, so an open route needs no case of its own.
 */
export function createLegTable({ router, start, places, end }, metric) {
  const matrices = router.measureMatrix(end ? [...places, start, end] : [...places, start]);
  const finish = places.length + 1;
  const appendOpenFinish = (getLegs) => {
    const legsByNode = new Array(finish).fill(null);
    legsByNode.push(new Array(finish + 1).fill(0));
    return (node) => (legsByNode[node] ??= getLegs(node).concat(0));
  };
  const createLegs = ({ getRow, getColumn }) => ({
    getLegsFrom: end ? getRow : appendOpenFinish(getRow),
    getLegsTo: end ? getColumn : appendOpenFinish(getColumn),
  });
  const legs = { cost: createLegs(matrices.cost), metres: createLegs(matrices.metres) };
  return {
    ...legs[metric],
    places,
    /** The mean speed along `route` over the full speed. It is below 1 if a bike is pushed. */
    getSpeedRatio: (route) => (routeM(legs.metres, route) + 1) / (routeM(legs.cost, route) + 1),
    createRoute: (stops) => [places.length, ...stops.map((stop) => places.indexOf(stop)), finish],
    listStops: (route) => route.slice(1, -1).map((node) => places[node]),
  };
}

export function routeM({ getLegsFrom }, route) {
  let metres = 0;
  for (let i = 1; i < route.length; i++) metres += getLegsFrom(route[i - 1])[route[i]];
  return metres;
}

/** Puts a run of nodes into the route, either way round, where it adds the least. */
export function insertCheapest(table, route, run) {
  const { getLegsFrom, getLegsTo } = table;
  const reversedRun = [...run].reverse();
  const reversalM = routeM(table, reversedRun) - routeM(table, run);
  const fromHead = getLegsFrom(run[0]);
  const toHead = getLegsTo(run[0]);
  const fromTail = getLegsFrom(reversedRun[0]);
  const toTail = getLegsTo(reversedRun[0]);
  let best = { detourM: Infinity };
  for (let position = 1; position < route.length; position++) {
    const before = route[position - 1];
    const next = route[position];
    const forwardsM = toHead[before] + fromTail[next];
    const backwardsM = toTail[before] + fromHead[next] + reversalM;
    const reversed = backwardsM < forwardsM;
    const detourM = (reversed ? backwardsM : forwardsM) - getLegsFrom(before)[next];
    if (detourM < best.detourM) best = { detourM, position, reversed };
  }
  route.splice(best.position, 0, ...(best.reversed ? reversedRun : run));
}

/** Takes a random run of up to `most` neighbouring stops out of the route and returns it. */
export function removeRun(route, most, random) {
  const stops = route.length - 2;
  const count = Math.ceil((1 - random()) * Math.min(most, stops));
  return route.splice(1 + Math.floor(random() * (stops - count + 1)), count);
}

/** Reverses stretches of the route while that shortens it (2-opt), which undoes crossings. */
export function untangle(table, route) {
  const { getLegsFrom, getLegsTo } = table;
  const last = route.length - 2;
  for (let changed = true; changed;) {
    changed = false;
    for (let j = 2; j <= last; j++) {
      const toNext = getLegsTo(route[j + 1]);
      const toLast = getLegsTo(route[j]);
      const exitM = toNext[route[j]];
      for (let i = 1; i < j; i++) {
        const before = route[i - 1];
        const savedM = getLegsFrom(before)[route[i]] + exitM - toLast[before] - toNext[route[i]];
        if (savedM <= 0) continue;
        const stretch = route.slice(i, j + 1);
        const reversedStretch = [...stretch].reverse();
        if (routeM(table, reversedStretch) - routeM(table, stretch) >= savedM) continue;
        route.splice(i, stretch.length, ...reversedStretch);
        changed = true;
        break;
      }
    }
  }
}

/**
 * Moves short runs of stops elsewhere (Or-opt) and untangles, until neither shortens the route.
 * Returns the number of detours it priced.
 */
export function tighten(table, route) {
  let work = 0;
  let beforeM;
  do {
    beforeM = routeM(table, route);
    for (let size = 1; size <= LONGEST_MOVED_RUN; size++) {
      for (let i = 1; i + size < route.length; i++) {
        insertCheapest(table, route, route.splice(i, size));
        work += 2 * route.length;
      }
    }
    untangle(table, route);
  } while (routeM(table, route) < beforeM);
  return work;
}
