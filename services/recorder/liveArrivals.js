import {
  advanceGate,
  createGate,
  getTrackEnd,
  OPEN_GATE,
} from '../../functions/game/movement/arrivalGate.js';
import { sumOf } from '../../functions/game/movement/judge.js';
import { exceeds, kmhOf, TOP_KMH } from '../../functions/game/movement/limits.js';
import {
  isAutomotive,
  isSelfPowered,
  listMotionReadings,
} from '../../functions/game/movement/motion.js';
import { stretchesOf } from '../../functions/game/movement/stretches.js';

// A reveal cannot be undone, and most vehicle rules need a second burst. After one burst, fixes are
// held for longer than a red light lasts, or until HOLD.countedM has been counted.
const SUSPECT_BURST = { minM: 100, minKmh: { walk: 15, bike: 40 } };
const HOLD = { ms: 150_000, countedM: 400 };
// `automotive` readings also hold fixes, until a reading says otherwise or they stop recurring.
const READING_HOLD = { singleMs: 45_000, maxMs: 300_000 };
// The first fixes may be a cached position, which only later ones expose.
const WARM_UP_MS = 3000;

/** Where the newest steps began to exceed the limit, or Infinity. Their verdicts lag by seconds. */
function getSpeedingStartT(fixes, mode) {
  const getStepKmh = (i) => kmhOf(fixes[i].movedM, (fixes[i].t - fixes[i - 1].t) / 1000);
  let start = fixes.length;
  while (start > 1 && exceeds(getStepKmh(start - 1), TOP_KMH[mode])) start--;
  return fixes[start]?.t ?? Infinity;
}

/** The time from which a recent burst of speed holds fixes back, or Infinity. */
function getBurstHoldT(fixes, mode) {
  const recentFixes = fixes.filter(({ t }) => fixes.at(-1).t - t <= 2 * HOLD.ms);
  const burst = stretchesOf(recentFixes).find(
    ({ verdict, metres, startT, endT, to }) =>
      verdict === 'too-fast' &&
      metres >= SUSPECT_BURST.minM &&
      kmhOf(metres, (endT - startT) / 1000) > SUSPECT_BURST.minKmh[mode] &&
      fixes.at(-1).t - endT < HOLD.ms &&
      sumOf(recentFixes.slice(to), 'countedM') < HOLD.countedM,
  );
  return burst?.endT ?? getSpeedingStartT(fixes, mode);
}

/** Decides, during a recording, which fixes may reveal a place. Each update returns the new ones. */
export function createLiveArrivals(mode, previousEnd) {
  let startT;
  let settledGate;
  let reviewedGate;
  let latestGate = OPEN_GATE;
  let reviewedHoldT = Infinity;
  // Fixes that the last review accepted but a hold kept back.
  let heldFixes = [];
  let releasedTimes = new Set();
  let automotiveTimes = [];
  let nowT = -Infinity;
  let wait = null;

  function addPoints(points) {
    startT ??= points[0].t;
    settledGate ??= createGate(previousEnd, startT);
    nowT = Math.max(nowT, points.at(-1).t);
    for (const reading of listMotionReadings(points)) {
      if (isSelfPowered(reading)) automotiveTimes = [];
      else if (isAutomotive(reading)) automotiveTimes.push(reading.t);
    }
    automotiveTimes = automotiveTimes.filter((t) => nowT - t < READING_HOLD.maxMs);
  }

  function getReadingHoldT() {
    const holdMs = automotiveTimes.length > 1 ? HOLD.ms : READING_HOLD.singleMs;
    return nowT - automotiveTimes.at(-1) < holdMs ? automotiveTimes[0] : Infinity;
  }

  function releaseFixes(acceptedFixes, gate, burstHoldT) {
    latestGate = gate;
    const holdT = Math.min(burstHoldT, getReadingHoldT());
    const firstWaitingFix = gate.waitingFixes[0] ?? acceptedFixes.find(({ t }) => t >= holdT);
    wait = firstWaitingFix ? { sinceT: firstWaitingFix.t, isGated: gate.remainingM > 0 } : null;
    if (nowT - startT < WARM_UP_MS) return [];

    const newFixes = acceptedFixes.filter(({ t }) => t < holdT && !releasedTimes.has(t));
    for (const { t } of newFixes) releasedTimes.add(t);
    return newFixes;
  }

  /** `fixes` are all the judged fixes that have not been settled. */
  function applyReview(fixes) {
    const { gate, acceptedFixes } = advanceGate(settledGate, fixes, mode);
    reviewedGate = gate;
    reviewedHoldT = getBurstHoldT(fixes, mode);
    releasedTimes = new Set(acceptedFixes.map(({ t }) => t).filter((t) => releasedTimes.has(t)));
    const newFixes = releaseFixes(acceptedFixes, gate, reviewedHoldT);
    heldFixes = acceptedFixes.filter(({ t }) => !releasedTimes.has(t));
    return newFixes;
  }

  /** `fixes` are too few to show that a trip is over, so their distance cannot open the gate. */
  function applyGlance(fixes, reviewedT) {
    const newFixes = fixes.filter(({ t }) => t > reviewedT).map((fix) => ({ ...fix, countedM: 0 }));
    const { gate, acceptedFixes } = advanceGate(reviewedGate, newFixes, mode);
    const burstHoldT = Math.min(reviewedHoldT, getBurstHoldT(fixes, mode));
    return releaseFixes([...heldFixes, ...acceptedFixes], gate, burstHoldT);
  }

  function settleFixes(fixes) {
    settledGate = advanceGate(settledGate, fixes, mode).gate;
  }

  return {
    addPoints,
    applyReview,
    applyGlance,
    settleFixes,
    getWait: () => wait,
    getEnd: () => getTrackEnd(latestGate),
  };
}
