import { distanceM } from '../geo.js';
import { MINUTE_MS } from '../rules.js';
import { errorOf, isTrusted, TOP_KMH } from './limits.js';
import { dropCachedStart, dropStaleRepeats } from './staleFixes.js';
import { judgeSteps } from './steps.js';
import { withoutStrays } from './strays.js';

const LONGEST_BRIDGE_MS = 5 * MINUTE_MS;

const durationMs = (span) => span[span.length - 1].t - span[0].t;

/** At most two points a second, and the last. That bounds the work in every window of time. */
function thinned(points) {
  const kept = [];
  points.forEach((point, i) => {
    const isDue = kept.length < 2 || point.t - kept[kept.length - 2].t >= 1000;
    if (isDue || i === points.length - 1) kept.push(point);
  });
  return kept;
}

/** The length of a span of doubtful points, in strides too long to be their error. */
function roughLengthM(span) {
  let metres = 0;
  let last = span[0];
  for (const point of span) {
    if (point.t - last.t < MINUTE_MS) continue;
    const strideM = distanceM(last, point);
    if (strideM < 2 * (errorOf(last) + errorOf(point))) continue;
    metres += strideM;
    last = point;
  }
  return metres + distanceM(last, span[span.length - 1]);
}

/**
 * The verdict that weak or mocked points force on their span, or null if they can be ignored.
 * `verdict` is that of the step between the trusted points at its ends, if it has both.
 */
function doubtOf(span, verdict) {
  if (span.every(isTrusted)) return null;
  if (span.some(({ mocked }) => mocked)) return 'mocked';
  if (verdict === 'vehicle') return null;
  const isBridged = verdict && verdict !== 'lost-signal' && durationMs(span) <= LONGEST_BRIDGE_MS;
  return isBridged ? null : 'weak-signal';
}

function fixOf(point, verdict, movedM) {
  const { t, lat, lon } = point;
  const countedM = verdict === 'counted' ? movedM : 0;
  const present = isTrusted(point) && verdict !== 'vehicle' && verdict !== 'too-fast';
  return { t, lat, lon, segment: point.segment ?? 0, movedM, countedM, verdict, present };
}

/** Shares a step's verdict and metres among the points of its span, by time. */
function addSpan(fixes, span, verdict, metres) {
  if (span.length < 2) return;
  const doubt = doubtOf(span, verdict);
  const kept = doubt ? span : span.filter(isTrusted);
  const perMs = (doubt ? roughLengthM(span) : metres) / durationMs(span);
  if (fixes.length === 0) fixes.push(fixOf(kept[0], doubt ?? verdict, 0));
  for (let i = 1; i < kept.length; i++) {
    fixes.push(fixOf(kept[i], doubt ?? verdict, perMs * (kept[i].t - kept[i - 1].t)));
  }
}

/** The trusted points, without outliers and stale positions. */
export function selectReliablePoints(points, mode) {
  const inliers = withoutStrays(points.filter(isTrusted), TOP_KMH[mode]);
  return dropStaleRepeats(dropCachedStart(inliers), TOP_KMH[mode]);
}

/** Judges the points, in time order, from one Start or Resume to the next Pause. */
export function judgeSegment(points, mode, getMotionTotals) {
  // Trusted points are checked among themselves, so that a doubtful one never casts one out.
  const trusted = selectReliablePoints(points, mode);
  const doubtful = points.every(isTrusted)
    ? []
    : withoutStrays(points, TOP_KMH[mode]).filter((point) => !isTrusted(point));
  const usable = trusted.concat(doubtful).sort((a, b) => a.t - b.t);
  if (usable.length === 1) return [fixOf(usable[0], doubtOf(usable) ?? 'still', 0)];

  const nodes = thinned(trusted);
  const { verdicts, metres } = judgeSteps(nodes, mode, getMotionTotals);
  const fixes = [];
  let from = 0;
  nodes.forEach((node, i) => {
    const to = usable.indexOf(node, from);
    addSpan(fixes, usable.slice(from, to + 1), i > 0 ? verdicts[i] : null, metres[i]);
    from = to;
  });
  addSpan(fixes, usable.slice(from), null, 0);
  return fixes;
}
