import { exceeds, kmhOf, TOP_KMH } from './limits.js';
import { beelineM, fillRun, metresOf, secondsOf } from './path.js';
import { chained, peakKmh, runsOver, withSpeeds } from './speed.js';

const MOTOR_KMH = 40;
const MOTOR_RUN_S = 60;

const CHAIN_GAP_S = 300;
const FOOT_BURST = { kmh: 15, metres: 100 };
const BIKE_BURST = { kmh: 30, metres: 50 };
const HIGHWAY_BURST = { kmh: 75, metres: 300 };

const RUNNER_KMH = { once: 25, twice: 18 };
const HALT = { kmh: 10, withinS: 12, sparseS: 20 };
const HELD_WINDOWS = 1.75;
const HOP = { mostS: 120, apartM: 100 };

const burstsOf = (path, { kmh, metres }) =>
  runsOver(path, kmh).filter((run) => metresOf(path, run) >= metres);
const chainsOf = (path, burst) => chained(path, burstsOf(path, burst), CHAIN_GAP_S);
const peakingOver = (path, runs, kmh) => runs.filter((run) => exceeds(peakKmh(path, run), kmh));

function trafficOnFoot(path) {
  return chainsOf(path, FOOT_BURST).filter(
    ({ links }) =>
      peakingOver(path, links, RUNNER_KMH.once).length >= 1 ||
      peakingOver(path, links, RUNNER_KMH.twice).length >= 2,
  );
}

/** Whether the track all but stops just before (-1) or just after (1) a node. */
function haltsNear({ s, beelineKmh }, node, direction) {
  // Sparse fixes need a step to slow down in before a step can show the halt.
  const withinS = (i) => (i === node + direction ? HALT.sparseS : HALT.withinS);
  for (let i = node; Math.abs(s[i] - s[node]) <= withinS(i); i += direction) {
    const step = direction > 0 ? i + 1 : i;
    if (step > 0 && beelineKmh[step] <= HALT.kmh) return true;
  }
  return false;
}

function isStopAndGo(path, bursts) {
  const starts = bursts.filter(({ from }) => haltsNear(path, from, -1)).length;
  const stops = bursts.filter(({ to }) => haltsNear(path, to, 1)).length;
  return starts >= 2 && starts + stops >= Math.max(3, bursts.length / 2);
}

/**
 * A cyclist breaks the limit where the road is open, and stays under it between lights. It takes
 * an engine to keep breaking it between one halt and the next, or to hold highway speed.
 */
function trafficByBike(path) {
  const { s } = path;
  // A whole ride is at stake, so a peak must last longer than noise does.
  const held = withSpeeds(path, (i) => HELD_WINDOWS * path.windowAt(i));
  const onHighway = new Uint8Array(s.length);
  for (const burst of burstsOf(path, HIGHWAY_BURST)) fillRun(onHighway, burst, 1);

  return chainsOf(path, BIKE_BURST).flatMap(({ from, to, links }) => {
    const speeding = peakingOver(held, links, TOP_KMH.bike);
    if (peakingOver(held, speeding, MOTOR_KMH).length === 0) return [];
    const isInTown = speeding.length >= Math.max(2, links.length / 3) && isStopAndGo(path, links);
    if (!isInTown && !onHighway.subarray(from + 1, to + 1).includes(1)) return [];
    // A brisk ride to the station is in the same chain as the train, but isn't part of it.
    const earliestS = s[speeding[0].from] - CHAIN_GAP_S;
    const latestS = s[speeding[speeding.length - 1].to] + CHAIN_GAP_S;
    const driven = links.filter((link) => s[link.from] >= earliestS && s[link.to] <= latestS);
    return [{ from: driven[0].from, to: driven[driven.length - 1].to }];
  });
}

/** How far stop-and-go carries on from a node in `hops[index]`, backwards (-1) or forwards (1). */
function endOfStopAndGo(path, hops, index, node, direction) {
  const { s } = path;
  const [near, far] = direction > 0 ? ['from', 'to'] : ['to', 'from'];
  let edge = node;
  for (let i = index; hops[i]; i += direction) {
    const start = i === index ? node : hops[i][near];
    const end = hops[i][far];
    if (beelineM(path, edge, start) > HOP.apartM) break;
    if (Math.abs(s[end] - s[start]) > HOP.mostS || Math.abs(s[end] - s[node]) > CHAIN_GAP_S) break;
    edge = end;
  }
  return edge;
}

/** Widens each chain over the queues around it: short hops with next to no walking between. */
function withStopAndGo(path, chains) {
  if (chains.length === 0) return [];
  const hops = runsOver(path, TOP_KMH.walk);
  let index = 0;
  return chains.map((chain) => {
    while (hops[index].to <= chain.from) index++;
    const from = endOfStopAndGo(path, hops, index, chain.from, -1);
    while (hops[index].to < chain.to) index++;
    return { from, to: endOfStopAndGo(path, hops, index, chain.to, 1) };
  });
}

/** The runs of a path that were travelled in a vehicle. They may overlap. */
export function vehicleRuns(path, jumps, mode) {
  const traffic = mode === 'walk' ? trafficOnFoot(path) : trafficByBike(path);
  return [
    ...runsOver(path, MOTOR_KMH).filter((run) => secondsOf(path, run) > MOTOR_RUN_S),
    ...jumps.filter((jump) => exceeds(kmhOf(jump.metres, secondsOf(path, jump)), TOP_KMH[mode])),
    ...withStopAndGo(path, traffic),
  ];
}
