import { inOrder, judgeFixes, sumOf } from '../../functions/game/movement/judge.js';
import { isTrusted } from '../../functions/game/movement/limits.js';
import { isSamePosition } from '../../functions/game/movement/staleFixes.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { createLiveArrivals } from './liveArrivals.js';

// Each new point gets a glance at the last minute. Now and then a review judges the last ten
// minutes again, in the light of the ten before them. Anything older is settled.
const GLANCE = { ms: MINUTE_MS, mostPoints: 120 };
const HINDSIGHT = { ms: 10 * MINUTE_MS, mostPoints: 1200 };
const REVIEW_EVERY = { ms: 20_000, waitingMs: 5000, points: 60 };
const FEWEST_POINTS = 12;

// A warning waits for the signal to stay weak, and outlasts one slow step, so it doesn't flicker.
const WEAK_FOR_MS = 10_000;
const FAST_WITHIN_MS = 5_000;
const VEHICLE_WITHIN_MS = 45_000;

/** Where the window that ends just before index `end` begins. */
function startOf(points, end, { ms, mostPoints }) {
  const earliest = Math.max(0, end - mostPoints);
  let start = Math.max(0, end - FEWEST_POINTS);
  while (start > earliest && points[end - 1].t - points[start - 1].t <= ms) start--;
  return start;
}

const after = (t, points) => points.filter((point) => point.t > t);

/** The points from `start` on, preceded by the first report of a position that `start` repeats. */
function sliceWithOriginal(points, start) {
  let first = start;
  while (first > 0 && isSamePosition(points[first - 1], points[start])) first--;
  return first < start ? [points[first], ...points.slice(start)] : points.slice(start);
}

/** Totals up to a time, carried on to `t` over judged fixes. */
function carried(totals, fixes, t) {
  const added = fixes.filter((fix) => fix.t > totals.t && fix.t <= t);
  return {
    t,
    validM: totals.validM + sumOf(added, 'countedM'),
    totalM: totals.totalM + sumOf(added, 'movedM'),
  };
}

function warningOf(points, fixes, { isAboard, wasAboard }) {
  const newest = points[points.length - 1];
  if (newest.mocked) return 'mocked';
  if (!after(newest.t - WEAK_FOR_MS, points).some(isTrusted)) return 'weak-signal';
  const verdicts = after(newest.t - FAST_WITHIN_MS, fixes).map(({ verdict }) => verdict);
  if (isAboard || verdicts.includes('vehicle')) return 'vehicle';
  if (verdicts.includes('too-fast')) return wasAboard ? 'vehicle' : 'too-fast';
  return null;
}

/**
 * Provisional figures for a track that is still being recorded, at a cost per point that doesn't
 * grow. `add(points)` returns the totals, a `warning` or null, the `latest` fixes judged, and the
 * `arrivals`: fixes, possibly older ones, that may now reveal a place. While fixes are kept back,
 * `wait` is `{ sinceT, isGated }`. `getEnd()` gives the next activity's `previousEnd`.
 */
export function createLiveJudge(mode, { previousEnd } = {}) {
  const liveArrivals = createLiveArrivals(mode, previousEnd);
  let points = [];
  let settled = { t: -Infinity, validM: 0, totalM: 0 };
  let reviewed = settled;
  let reviewedVerdict = null;
  let sinceReview = 0;
  let aboardT = -Infinity;
  let unreported = [];
  let status = { validM: 0, totalM: 0, warning: null };

  function review() {
    const fixes = judgeFixes(points, mode);
    const unsettledFixes = after(settled.t, fixes);
    const arrivals = liveArrivals.applyReview(unsettledFixes);
    const last = fixes[fixes.length - 1];
    reviewed = carried(settled, fixes, last.t);
    reviewedVerdict = last.verdict;
    sinceReview = 0;
    const open = startOf(points, points.length, HINDSIGHT);
    if (points[open - 1]?.t > settled.t) {
      settled = carried(settled, fixes, points[open - 1].t);
      liveArrivals.settleFixes(unsettledFixes.filter(({ t }) => t <= settled.t));
      points = points.slice(startOf(points, open, HINDSIGHT));
    }
    return { fixes, arrivals, totals: reviewed };
  }

  function glance(recent) {
    const fixes = judgeFixes(recent, mode);
    const arrivals = liveArrivals.applyGlance(fixes, reviewed.t);
    const totals = carried(reviewed, fixes, Infinity);
    // A minute is too short to tell that a rest or a drive is over.
    if (reviewedVerdict === 'still') return { fixes, arrivals, totals: reviewed };
    if (reviewedVerdict === 'vehicle') totals.validM = reviewed.validM;
    return { fixes, arrivals, totals };
  }

  /** Takes in the points not seen before, and returns them in order. */
  function admit(batch) {
    const fresh = inOrder(after(settled.t, batch));
    if (!(fresh[0]?.t <= points[points.length - 1]?.t)) {
      for (const point of fresh) points.push(point);
      return fresh;
    }
    const known = new Set(points.map(({ t }) => t));
    points = inOrder(points.concat(fresh));
    return fresh.filter(({ t }) => !known.has(t));
  }

  function report(fixes, wait) {
    const due = new Set(unreported.map(({ t }) => t));
    const latest = [];
    for (const fix of fixes) {
      if (fix.verdict === 'vehicle' && fix.t > aboardT) aboardT = fix.t;
      if (!due.delete(fix.t)) continue;
      latest.push(fix.t >= wait?.sinceT ? { ...fix, present: false, isWaiting: fix.present } : fix);
    }
    // A newest point that was left out as a stray gets another hearing with the next one.
    unreported = after(fixes[fixes.length - 1].t, unreported).slice(-1);
    return latest;
  }

  function add(batch) {
    const fresh = admit(batch);
    if (fresh.length === 0) return { ...status, latest: [] };
    liveArrivals.addPoints(fresh);
    unreported = unreported.concat(fresh);
    sinceReview += fresh.length;

    const nowT = points[points.length - 1].t;
    const start = startOf(points, points.length, GLANCE);
    const recent = sliceWithOriginal(points, start);
    const isAboutToRelease = liveArrivals.getWait() && reviewedVerdict === 'counted';
    const isReviewDue =
      start === 0 ||
      fresh[0].t <= reviewed.t ||
      (reviewedVerdict === 'weak-signal' && fresh.some(isTrusted)) ||
      nowT - reviewed.t >= (isAboutToRelease ? REVIEW_EVERY.waitingMs : REVIEW_EVERY.ms) ||
      sinceReview >= REVIEW_EVERY.points;
    const { fixes, arrivals, totals } = isReviewDue ? review() : glance(recent);

    const wait = liveArrivals.getWait();
    const latest = report(fixes, wait);
    status = {
      validM: Math.round(totals.validM),
      totalM: Math.round(totals.totalM),
      warning: warningOf(recent, fixes, {
        isAboard: reviewedVerdict === 'vehicle',
        wasAboard: nowT - aboardT < VEHICLE_WITHIN_MS,
      }),
    };
    return { ...status, latest, arrivals, wait };
  }

  return { add, getEnd: liveArrivals.getEnd };
}
