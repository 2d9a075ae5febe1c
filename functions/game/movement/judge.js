import { errorOf } from './limits.js';
import { judgeSegment } from './segment.js';
import { absorbShortHalts, stretchesOf } from './stretches.js';

// How long a track must go on after each verdict before a halt is believed. Until then it may be
// a bus at a stop, or a few strays that have yet to come back.
export const DOUBT_MS = { vehicle: 45_000, 'too-fast': 10_000 };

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
  const first = fixes.findIndex(({ t, verdict }) => endT - t < (DOUBT_MS[verdict] ?? 0));
  if (first >= 0) for (const fix of fixes.slice(first)) fix.present = false;
}

export const sumOf = (fixes, field) => fixes.reduce((sum, fix) => sum + fix[field], 0);

/**
 * Decides which metres of a track earn points, and why the others don't (see docs/scoring.md).
 * Each of `fixes` has the `verdict`, `movedM` and `countedM` of the step that ends at it, and is
 * `present` if a place can be discovered from it. `stretches` index into `fixes`.
 */
export function judgeTrack(points, mode) {
  const fixes = [];
  for (const segment of splitIntoSegments(inOrder(points))) {
    const judged = judgeSegment(segment, mode);
    absorbShortHalts(judged);
    doubtLastHalt(judged);
    for (const fix of judged) fixes.push(fix);
  }
  return {
    validM: Math.round(sumOf(fixes, 'countedM')),
    totalM: Math.round(sumOf(fixes, 'movedM')),
    stretches: stretchesOf(fixes),
    fixes,
  };
}
