import { getDriftRadiiM } from './driftRadius.js';
import { headwayOf } from './headway.js';
import { errorOf, TOP_KMH } from './limits.js';
import { beelineM, fillRun, layFlat, metresOf, withoutBreaks } from './path.js';
import { getMultipathReachS, jitterOf, smoothed } from './smoothing.js';
import { chained, runsOver, withSpeeds } from './speed.js';
import { vehicleRuns } from './vehicles.js';

// The slower the travel, the more of it noise can fake, and the longer it has to be watched.
const LENS = {
  walk: { windowS: 20, reachSPerJitterM: 20, mostReachS: 18, lullS: 20 },
  bike: { windowS: 8, reachSPerJitterM: 4, mostReachS: 6, lullS: 4 },
};
const GOOD_SIGNAL = { accuracyM: 10, jitterM: 2 };
const MOST_WINDOWS = 3;
const TWITCH_M = 30;

function seenThrough(
  { windowS, reachSPerJitterM, mostReachS },
  raw,
  points,
  jitterM,
  minReachS = [],
) {
  const noiseAt = (i) =>
    Math.max(1, errorOf(points[i]) / GOOD_SIGNAL.accuracyM, jitterM[i] / GOOD_SIGNAL.jitterM);
  const path = smoothed(raw, (i) =>
    Math.max(minReachS[i] ?? 0, Math.min(mostReachS, jitterM[i] * reachSPerJitterM)),
  );
  return withSpeeds(path, (i) => windowS * Math.min(MOST_WINDOWS, noiseAt(i)));
}

/** The `verdicts` and `metres` of the steps that end at each of one segment's trusted points. */
export function judgeSteps(points, mode, getMotionTotals) {
  const { path: raw, jumps, corrections } = withoutBreaks(layFlat(points), TOP_KMH[mode]);
  const jitterM = jitterOf(raw);
  // Drift is slow in either mode, so it is always told apart through the walker's lens.
  const slow = seenThrough(LENS.walk, raw, points, jitterM, getMultipathReachS(raw, points));
  const path = mode === 'walk' ? slow : seenThrough(LENS[mode], raw, points, jitterM);

  const motionTotals = points.map(({ t }) => getMotionTotals(t));
  const vehicles = vehicleRuns({ ...path, motionTotals }, jumps, mode);
  const driftRadiusM = getDriftRadiiM(slow, jitterM);
  const metres = headwayOf({ ...slow, jitterM, driftRadiusM }, vehicles).map(
    (share, i) => share && share * beelineM(share === 1 ? path : slow, i - 1, i),
  );
  const verdicts = points.map((_, i) => (metres[i] > 0 ? 'counted' : 'still'));
  // A receiver twitching on a table is still, however quick the twitch.
  const tooFast = runsOver(path, TOP_KMH[mode]).filter(
    (run) =>
      metresOf(path, run) > TWITCH_M ||
      verdicts.slice(run.from + 1, run.to + 1).includes('counted'),
  );

  const overrule = (runs, verdict) => {
    for (const run of runs) {
      fillRun(verdicts, run, verdict);
      for (let i = run.from + 1; i <= run.to; i++) metres[i] = beelineM(path, i - 1, i);
    }
  };
  overrule([...chained(path, tooFast, LENS[mode].lullS), ...corrections], 'too-fast');
  overrule(jumps, 'lost-signal');
  overrule(vehicles, 'vehicle');
  for (const step of [...jumps, ...corrections]) metres[step.to] = step.metres;
  return { verdicts, metres };
}
