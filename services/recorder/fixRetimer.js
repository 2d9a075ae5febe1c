import { distanceM } from '../../functions/game/geo.js';

// A batch's lag is the time from its newest fix to its delivery.
const MAX_NORMAL_LAG_MS = 10_000;
// A lag that stays the same for this long is a clock step. That of cached or queued fixes changes.
const MIN_STEADY_MS = 4000;
const MAX_LAG_JITTER_MS = 2000;
const MAX_HELD_BATCHES = 30;
// 120 km/h, which a receiver's noise rarely reaches.
const MIN_MS_PER_METRE = 30;

/** The task and a watcher can deliver the same batch, which would look like a step back. */
const removeDuplicates = (fixes) => [
  ...new Map(fixes.map((fix) => [`${fix.t},${fix.lat},${fix.lon}`, fix])).values(),
];

/** Returns the index of the first of `fixes` after a clock step that changed the lag by `stepMs`. */
function findStepIndex(previousFix, fixes, stepMs) {
  // A step back leaves too little time for the distance, and a step forward leaves a gap.
  const hasStep = (from, to) =>
    stepMs > 0
      ? to.t - from.t < distanceM(from, to) * MIN_MS_PER_METRE
      : to.t - from.t >= -stepMs - MAX_LAG_JITTER_MS;
  const stepIndex = fixes.findIndex((fix, index) =>
    hasStep(fixes[index - 1] ?? previousFix ?? fix, fix),
  );
  return Math.max(stepIndex, 0);
}

/**
 * Converts fix timestamps from the receiver's clock to the activity's. While the two agree, they
 * are unchanged. A batch with an abnormal lag is held until later batches show whether the
 * receiver's clock has stepped. `onClockStep(stepMs)` reports each step, positive if backward.
 */
export function createFixRetimer(onClockStep) {
  let offsetMs = 0;
  let previousFix = null;
  const heldBatches = [];

  function convertFixes(fixes, nowMs) {
    const pastFixes = fixes.filter(({ t }) => t + offsetMs <= nowMs + MAX_NORMAL_LAG_MS);
    previousFix = pastFixes.at(-1) ?? previousFix;
    return pastFixes.map((fix) => ({ ...fix, t: fix.t + offsetMs }));
  }

  const takeHeldFixes = (batchCount = heldBatches.length) =>
    heldBatches.splice(0, batchCount).flatMap(({ fixes }) => fixes);

  function applyClockStep(stepMs, nowMs) {
    const fixes = removeDuplicates(takeHeldFixes());
    const stepIndex = findStepIndex(previousFix, fixes, stepMs);
    const earlierFixes = convertFixes(fixes.slice(0, stepIndex), nowMs);
    const lastTimeMs = (previousFix?.t ?? -Infinity) + offsetMs;
    offsetMs += stepMs;
    onClockStep(stepMs);
    const laterFixes = convertFixes(fixes.slice(stepIndex), nowMs);
    return [...earlierFixes, ...laterFixes.filter(({ t }) => t > lastTimeMs)];
  }

  /** Returns the held fixes, converted as if no clock had stepped. */
  const releaseFixes = (nowMs) => convertFixes(takeHeldFixes(), nowMs);

  /** `fixes` are in the order of delivery. Returns the fixes whose time is now known. */
  function retimeBatch(fixes, receivedAt) {
    const lagMs = receivedAt - (fixes.at(-1).t + offsetMs);
    heldBatches.push({ fixes, receivedAt, lagMs });
    if (Math.abs(lagMs) <= MAX_NORMAL_LAG_MS) return releaseFixes(receivedAt);

    const matchingBatch = heldBatches.find(
      (batch) =>
        receivedAt - batch.receivedAt >= MIN_STEADY_MS &&
        Math.abs(batch.lagMs - lagMs) <= MAX_LAG_JITTER_MS,
    );
    if (matchingBatch) return applyClockStep(Math.min(lagMs, matchingBatch.lagMs), receivedAt);
    return heldBatches.length > MAX_HELD_BATCHES ? convertFixes(takeHeldFixes(1), receivedAt) : [];
  }

  return { retimeBatch, releaseFixes };
}
