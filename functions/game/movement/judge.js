import { advanceGate, createGate, getEndpoints } from './arrivalGate.js';
import { errorOf } from './limits.js';
import { createMotionAccumulator, listMotionReadings } from './motion.js';
import { judgeSegment } from './segment.js';
import { absorbShortHalts, stretchesOf } from './stretches.js';

// A segment that ends this soon after a too-fast step may end in outliers.
const OUTLIER_RETURN_MS = 10_000;

const segmentOf = (point) => point.segment ?? 0;

const byMoment = (a, b) => a.t - b.t || segmentOf(a) - segmentOf(b);
const byMerit = (a, b) =>
  Boolean(b.mocked) - Boolean(a.mocked) ||
  errorOf(a) - errorOf(b) ||
  a.lat - b.lat ||
  a.lon - b.lon;

/** The points in time order, one for each moment, whatever order they arrived in. */
export function inOrder(points) {
  return [...points]
    .sort((a, b) => byMoment(a, b) || byMerit(a, b))
    .filter((point, i, sorted) => i === 0 || byMoment(sorted[i - 1], point) !== 0);
}

export function splitIntoSegments(points) {
  const segments = [];
  points.forEach((point, i) => {
    if (i === 0 || segmentOf(point) !== segmentOf(points[i - 1])) segments.push([]);
    segments[segments.length - 1].push(point);
  });
  return segments;
}

function doubtLastHalt(fixes) {
  const endT = fixes[fixes.length - 1].t;
  const first = fixes.findIndex(
    ({ t, verdict }) => verdict === 'too-fast' && endT - t < OUTLIER_RETURN_MS,
  );
  if (first >= 0) for (const fix of fixes.slice(first)) fix.present = false;
}

export const sumOf = (fixes, field) => fixes.reduce((sum, fix) => sum + fix[field], 0);

/** Returns the judged fixes of all segments, before the arrival gate is applied. */
export function judgeFixes(points, mode, motion) {
  const orderedPoints = inOrder(points);
  const getMotionTotals = createMotionAccumulator(motion ?? listMotionReadings(orderedPoints));
  const fixes = [];
  for (const segment of splitIntoSegments(orderedPoints)) {
    const judged = judgeSegment(segment, mode, getMotionTotals);
    absorbShortHalts(judged);
    doubtLastHalt(judged);
    for (const fix of judged) fixes.push(fix);
  }
  return fixes;
}

/**
 * Decides which metres of a track earn points, and why the others don't (see docs/scoring.md).
 * Each of `fixes` has the `verdict`, `movedM` and `countedM` of the step that ends at it. It is
 * `present` if a place can be discovered from it, and `isGated` if only the arrival gate prevents
 * that. `stretches` index into `fixes`. `endpoints` is absent if no fix has a usable position.
 *
 * @param {object} [options]
 * @param {object[]} [options.motion] Motion readings. Defaults to those stored on `points`.
 * @param {object} [options.previousEnd] `endpoints.end` of the explorer's previous activity.
 */
export function judgeTrack(points, mode, { motion, previousEnd } = {}) {
  const fixes = judgeFixes(points, mode, motion);
  const { gate, acceptedFixes } = advanceGate(createGate(previousEnd, fixes[0]?.t), fixes, mode);
  const endpoints = getEndpoints(fixes, gate);
  let acceptedIndex = 0;
  for (const fix of fixes) {
    if (fix === acceptedFixes[acceptedIndex]) acceptedIndex++;
    else if (fix.present) Object.assign(fix, { present: false, isGated: true });
  }
  return {
    validM: Math.round(sumOf(fixes, 'countedM')),
    totalM: Math.round(sumOf(fixes, 'movedM')),
    stretches: stretchesOf(fixes),
    fixes,
    ...(endpoints && { endpoints }),
  };
}
