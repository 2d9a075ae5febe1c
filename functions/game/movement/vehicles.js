import { exceeds, kmhOf, TOP_KMH } from './limits.js';
import { findMotionVehicleRuns } from './motionVehicles.js';
import { fillRun, getAccelerationMs2, metresOf, secondsOf } from './path.js';
import { chained, peakKmh, runsOver, withSpeeds } from './speed.js';
import {
  extendOverQueues,
  extendOverRamps,
  extendOverReadings,
  joinRuns,
} from './vehicleExtent.js';

const MOTOR_KMH = 40;
const MOTOR_RUN_S = 60;

const CHAIN_GAP_S = 300;
const FOOT_BURST = { kmh: 15, metres: 100 };
const BIKE_BURST = { kmh: 30, metres: 50 };
const ROAD_BURST = { kmh: 45, metres: 200 };
const HIGHWAY_BURST = { kmh: 75, metres: 300 };

const MULTIPATH = { maxM: 300, minAccelerationMs2: 8 };
const RUNNER_KMH = { once: 25, twice: 18 };
const HALT = { kmh: 10, withinS: 12, sparseS: 20 };
const QUEUE = { rollingKmh: 18, stoppedKmh: 4, maxM: 200 };
const HELD_WINDOWS = 1.75;

const burstsOf = (path, { kmh, metres }) =>
  runsOver(path, kmh).filter((run) => metresOf(path, run) >= metres);
const chainsOf = (path, burst) => chained(path, burstsOf(path, burst), CHAIN_GAP_S);
const peakingOver = (path, runs, kmh) => runs.filter((run) => exceeds(peakKmh(path, run), kmh));

/** Between tall buildings a position moves in jerks that no vehicle could make. */
function isMultipathBurst(path, burst) {
  if (metresOf(path, burst) > MULTIPATH.maxM) return false;
  for (let i = burst.from + 2; i <= burst.to; i++) {
    if (getAccelerationMs2(path, i) > MULTIPATH.minAccelerationMs2) return true;
  }
  return false;
}

function trafficOnFoot(path) {
  return chainsOf(path, FOOT_BURST).filter(({ links }) => {
    const bursts = links.filter((burst) => !isMultipathBurst(path, burst));
    return (
      peakingOver(path, bursts, RUNNER_KMH.once).length >= 1 ||
      peakingOver(path, bursts, RUNNER_KMH.twice).length >= 2
    );
  });
}

/** Whether the track rolls slowly from `step` to a full stop, as in a queue at a red light. */
function rollsToStop({ along, beelineKmh }, step, direction) {
  for (let i = step; i > 0 && beelineKmh[i] <= QUEUE.rollingKmh; i += direction) {
    if (Math.abs(along[i] - along[step]) > QUEUE.maxM) return false;
    if (beelineKmh[i] <= QUEUE.stoppedKmh) return true;
  }
  return false;
}

/** Whether the track all but stops just before (-1) or just after (1) a node. */
function haltsNear(path, node, direction) {
  const { s, beelineKmh } = path;
  // Sparse fixes need a step to slow down in before a step can show the halt.
  const withinS = (i) => (i === node + direction ? HALT.sparseS : HALT.withinS);
  for (let i = node; Math.abs(s[i] - s[node]) <= withinS(i); i += direction) {
    const step = direction > 0 ? i + 1 : i;
    if (step > 0 && (beelineKmh[step] <= HALT.kmh || rollsToStop(path, step, direction)))
      return true;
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

/** Road speed on both sides of a stop. A bicycle needs a longer distance to regain that speed. */
function findRedLightRuns(path) {
  const bursts = burstsOf(path, ROAD_BURST);
  return bursts.slice(1).flatMap((burst, i) => {
    const gap = { from: bursts[i].to, to: burst.from };
    const isRedLight =
      secondsOf(path, gap) <= CHAIN_GAP_S &&
      metresOf(path, gap) <= 2 * QUEUE.maxM &&
      path.beelineKmh.subarray(gap.from + 1, gap.to + 1).some((kmh) => kmh <= QUEUE.stoppedKmh);
    return isRedLight ? [{ from: bursts[i].from, to: burst.to }] : [];
  });
}

/** The runs of a path that were travelled in a vehicle. */
export function vehicleRuns(path, jumps, mode) {
  const traffic = [
    ...(mode === 'walk' ? trafficOnFoot(path) : trafficByBike(path)),
    ...findRedLightRuns(path),
    ...findMotionVehicleRuns(path),
  ];
  const fastRuns = runsOver(path, MOTOR_KMH).filter((run) => secondsOf(path, run) > MOTOR_RUN_S);
  return joinRuns(path, [
    ...extendOverRamps(path, fastRuns),
    ...jumps.filter((jump) => exceeds(kmhOf(jump.metres, secondsOf(path, jump)), TOP_KMH[mode])),
    ...extendOverQueues(path, extendOverReadings(path, joinRuns(path, traffic))),
  ]);
}
