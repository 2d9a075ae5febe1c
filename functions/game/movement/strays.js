import { distanceM } from '../geo.js';
import { errorOf, exceeds, kmhOf } from './limits.js';

const MOST_IN_A_ROW = 10;
const SLACK_M = 10;
const MIN_KEPT_FRACTION = 0.1;

const secondsBetween = (a, b) => Math.abs(b.t - a.t) / 1000;
const isFarBeyond = (metres, expectedM) => metres > 2 * expectedM + SLACK_M;

function isLeap(a, b, topKmh) {
  const surelyM = distanceM(a, b) - 2 * Math.min(errorOf(a), errorOf(b));
  return exceeds(kmhOf(surelyM, secondsBetween(a, b)), topKmh);
}

/** Whether the step from `near` to `end` is out of all proportion to that from `far` to `near`. */
function breaksStride([far, near, end], topKmh) {
  const strideM = (distanceM(far, near) * secondsBetween(near, end)) / secondsBetween(far, near);
  return isFarBeyond(distanceM(near, end), strideM) && isLeap(near, end, topKmh);
}

/** How many points from `first` on leap away from `home` and straight back. */
function straysAt(points, first, home, topKmh) {
  const outM = distanceM(home, points[first]);
  if (outM < SLACK_M / 2) return 0;
  const leapsOut = isLeap(home, points[first], topKmh);
  const most = Math.min(leapsOut ? MOST_IN_A_ROW : 1, points.length - 1 - first);
  for (let count = 1; count <= most; count++) {
    const last = points[first + count - 1];
    const back = points[first + count];
    if (!isFarBeyond(outM + distanceM(last, back), distanceM(home, back))) continue;
    if ((leapsOut && count === 1) || isLeap(last, back, topKmh)) return count;
  }
  return 0;
}

/** Drops the points that leave the route at an impossible speed and come straight back. */
export function withoutStrays(points, topKmh) {
  const kept = points.slice(0, 1);
  for (let i = 1; i < points.length;) {
    const strays = straysAt(points, i, kept[kept.length - 1], topKmh);
    if (strays === 0) kept.push(points[i]);
    i += Math.max(strays, 1);
  }
  // Filtering pure noise would leave a sparse track at a believable speed.
  if (kept.length < MIN_KEPT_FRACTION * points.length) return points;
  // The two ends have neighbours on one side only.
  if (kept.length > 2 && breaksStride(kept.slice(-3), topKmh)) kept.pop();
  if (kept.length > 2 && breaksStride(kept.slice(0, 3).reverse(), topKmh)) kept.shift();
  return kept;
}
