import { exceeds } from './limits.js';
import { sumMotion } from './motion.js';
import { isSelfPoweredRun } from './motionVehicles.js';
import { beelineM, metresOf, secondsOf } from './path.js';
import { findHops, listNearbyRuns, peakKmh } from './speed.js';

// A rule recognizes only part of a trip. These functions add its slow parts.

const MAX_EXTENSION_S = 300;
const MAX_QUEUE_HOP_S = 120;
const MAX_WALK_M = 100;
const STOPPED_KMH = 3;
const MAX_RAMP_M = 100;
const CYCLED_HOP = { minM: 400, maxKmh: 30 };

const createRun = (a, b) => ({ from: Math.min(a, b), to: Math.max(a, b) });

const isCycledHop = (path, hop) =>
  metresOf(path, hop) >= CYCLED_HOP.minM && !exceeds(peakKmh(path, hop), CYCLED_HOP.maxKmh);

/** The node up to which stop-and-go continues from `node`, backwards (-1) or forwards (1). */
function findQueueEnd(path, hops, node, direction) {
  const [near, far] = direction > 0 ? ['from', 'to'] : ['to', 'from'];
  const isAhead = (index) => direction * (index - node) > 0;
  const nearbyHops = listNearbyRuns(path, hops, createRun(node, node), MAX_EXTENSION_S).filter(
    (hop) => isAhead(hop[far]) && Math.abs(path.s[hop[far]] - path.s[node]) <= MAX_EXTENSION_S,
  );
  let end = node;
  for (const hop of direction > 0 ? nearbyHops : nearbyHops.reverse()) {
    const start = isAhead(hop[near]) ? hop[near] : node;
    const run = createRun(start, hop[far]);
    if (beelineM(path, end, start) > MAX_WALK_M || secondsOf(path, run) > MAX_QUEUE_HOP_S) break;
    if (start !== node && (isCycledHop(path, run) || isSelfPoweredRun(path, run))) break;
    end = hop[far];
  }
  return end;
}

/** Extends each run over the queues around it: short hops with almost no walking between them. */
export function extendOverQueues(path, runs) {
  if (runs.length === 0) return [];
  const hops = findHops(path);
  return runs.map(({ from, to }) => ({
    from: findQueueEnd(path, hops, from, -1),
    to: findQueueEnd(path, hops, to, 1),
  }));
}

/** Extends each run over its acceleration from a stop and its braking to one. */
export function extendOverRamps(path, runs) {
  if (runs.length === 0) return [];
  const hops = findHops(path);
  const pickEnd = (node, hopEnd) =>
    metresOf(path, createRun(node, hopEnd)) < MAX_RAMP_M ? hopEnd : node;
  return runs.map(({ from, to }) => {
    const hop = listNearbyRuns(path, hops, createRun(to, to), 0)[0];
    return { from: pickEnd(from, hop.from), to: pickEnd(to, hop.to) };
  });
}

/** The furthest step towards `limitNode` whose `automotive` reading continues the trip at `node`. */
function findReadingsEnd(path, cycledHops, node, limitNode) {
  const direction = Math.sign(limitNode - node);
  const { beelineKmh } = path;
  let [end, hasStopped] = [node, false];
  for (let i = node + direction; i !== limitNode; i += direction) {
    const gap = createRun(end, i);
    // Nobody leaves a vehicle before it stops.
    hasStopped ||= beelineKmh[i] < STOPPED_KMH;
    if (secondsOf(path, gap) > (hasStopped ? 1 : 3) * MAX_EXTENSION_S) break;
    if (sumMotion(path, { from: i - 1, to: i }, 'automotiveS') === 0) continue;
    const isCycled = listNearbyRuns(path, cycledHops, gap, 0).length > 0;
    if (isSelfPoweredRun(path, createRun(node, i)) || isCycled) break;
    [end, hasStopped] = [i, false];
  }
  return end;
}

/** Extends each run while `automotive` readings recur, as they do in a traffic jam. */
export function extendOverReadings(path, runs) {
  if (runs.length === 0 || path.motionTotals.at(-1).automotiveS === 0) return runs;
  const cycledHops = findHops(path).filter((hop) => isCycledHop(path, hop));
  return runs.map(({ from, to }, i) => ({
    from: findReadingsEnd(path, cycledHops, from, runs[i - 1]?.from ?? 0),
    to: findReadingsEnd(path, cycledHops, to, runs[i + 1]?.to ?? path.s.length),
  }));
}

/** Sorts runs, and joins those that overlap or have only a stop between them. */
export function joinRuns(path, runs) {
  const isStop = (gap) =>
    secondsOf(path, gap) <= MAX_EXTENSION_S && metresOf(path, gap) < MAX_WALK_M;
  const joinedRuns = [];
  for (const { from, to } of [...runs].sort((a, b) => a.from - b.from)) {
    const last = joinedRuns.at(-1);
    if (last && isStop({ from: last.to, to: from })) last.to = Math.max(last.to, to);
    else joinedRuns.push({ from, to });
  }
  return joinedRuns;
}
