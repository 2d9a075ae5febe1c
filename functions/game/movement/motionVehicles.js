import { exceeds } from './limits.js';
import { sumMotion } from './motion.js';
import { metresOf, secondsOf } from './path.js';
import { findHops, listNearbyRuns, peakKmh, withSpeeds } from './speed.js';

const WINDOW_S = 300;
const MIN_TRIP_M = 100;
const SUSTAINED_AUTOMOTIVE_S = 150;
const SHORT_TRIP = { minAutomotiveS: 45, minAutomotiveShare: 0.2 };
const FAST_HOP = { minPeakKmh: 33, peakWindowS: 8, maxM: 1000 };
// iOS delivers few fixes while stopped, so a long slow step is mostly a stop.
const STOP = { maxKmh: 5, sparseStepS: 20, sparseMaxKmh: 15 };
// Less `automotive` time needs more evidence from the positions. One reading gives at most 20 s.
const TRANSIT_RULES = [
  { minAutomotiveS: 21, hopCount: 2, minStoppedShare: 0.35 },
  { minAutomotiveS: 0, hopCount: 3, minStoppedShare: 0.45 },
];
// Phones on buses also report `cycling` or `walking`, but for less than this.
const MIN_SELF_POWERED_S = 40;

export const isSelfPoweredRun = (path, run) =>
  sumMotion(path, run, 'selfPoweredS') > Math.min(MIN_SELF_POWERED_S, secondsOf(path, run) / 2);

/** The shortest runs with `minAutomotiveS` of `automotive` readings per WINDOW_S. */
function findAutomotiveRuns(path, minAutomotiveS) {
  const getAutomotiveS = (from, to) => sumMotion(path, { from, to }, 'automotiveS');
  const runs = [];
  let from = 0;
  for (let to = 1; to < path.s.length; to++) {
    if (getAutomotiveS(to - 1, to) === 0) continue;
    while (getAutomotiveS(from + 1, to) >= minAutomotiveS) from++;
    const run = { from, to };
    const windowCount = Math.max(1, secondsOf(path, run) / WINDOW_S);
    if (getAutomotiveS(from, to) >= minAutomotiveS * windowCount) runs.push(run);
  }
  return runs.filter((run) => metresOf(path, run) >= MIN_TRIP_M);
}

function getStoppedShare(path, run) {
  let stoppedS = 0;
  for (let i = run.from + 1; i <= run.to; i++) {
    const stepS = path.s[i] - path.s[i - 1];
    const maxKmh = stepS > STOP.sparseStepS ? STOP.sparseMaxKmh : STOP.maxKmh;
    if (path.beelineKmh[i] < maxKmh) stoppedS += stepS;
  }
  return stoppedS / secondsOf(path, run);
}

/** Spans the hops within WINDOW_S of `run`. A rest before or after them is left out. */
function getContextRun(path, hops, run) {
  const nearbyHops = listNearbyRuns(path, hops, run, WINDOW_S);
  return {
    from: Math.min(run.from, nearbyHops[0]?.from ?? Infinity),
    to: Math.max(run.to, nearbyHops.at(-1)?.to ?? 0),
  };
}

/** A trip of a few stops ends before it collects SUSTAINED_AUTOMOTIVE_S. */
function findShortTripRuns(path, hops) {
  return findAutomotiveRuns(path, SHORT_TRIP.minAutomotiveS).filter((run) => {
    const contextRun = getContextRun(path, hops, run);
    const automotiveS = sumMotion(path, contextRun, 'automotiveS');
    return (
      automotiveS >= SHORT_TRIP.minAutomotiveShare * secondsOf(path, contextRun) &&
      automotiveS > sumMotion(path, contextRun, 'selfPoweredS')
    );
  });
}

/** Short fast hops among long stops, which is how buses and trams move. */
function findTransitRuns(path, hops) {
  const peakPath = withSpeeds(path, () => FAST_HOP.peakWindowS);
  const fastHops = hops.filter(
    (hop) =>
      metresOf(path, hop) <= FAST_HOP.maxM && exceeds(peakKmh(peakPath, hop), FAST_HOP.minPeakKmh),
  );

  return TRANSIT_RULES.flatMap(({ minAutomotiveS, hopCount, minStoppedShare }) =>
    fastHops
      .slice(hopCount - 1)
      .map(({ to }, i) => ({ from: fastHops[i].from, to }))
      .filter((run) => secondsOf(path, run) <= 2 * WINDOW_S)
      .filter((run) => {
        const contextRun = getContextRun(path, hops, run);
        return (
          sumMotion(path, run, 'readingCount') > 0 &&
          sumMotion(path, contextRun, 'automotiveS') >= minAutomotiveS &&
          getStoppedShare(path, contextRun) >= minStoppedShare
        );
      }),
  );
}

/** Runs that the motion readings identify as vehicle travel. They may overlap. */
export function findMotionVehicleRuns(path) {
  if (!path.motionTotals.at(-1)?.readingCount) return [];
  const hops = findHops(path);
  return [
    ...findAutomotiveRuns(path, SUSTAINED_AUTOMOTIVE_S),
    ...findShortTripRuns(path, hops),
    ...findTransitRuns(path, hops),
  ].filter((run) => !isSelfPoweredRun(path, run));
}
