import { distanceM } from '../geo.js';
import { MINUTE_MS } from '../rules.js';
import { isReachableByAir } from './arrivalGate.js';
import { exceeds, kmhOf } from './limits.js';

// A receiver without a signal may report its last known position with a new timestamp.

const CACHED_START = { radiusM: 25, maxMs: MINUTE_MS, minJumpM: 100, minJumpKmh: 100 };
// A Wi-Fi access point that was relocated gives its old city for as long as it is in range.
const MIN_MISLOCATION_M = 10_000;

export const isSamePosition = (a, b) => a.lat === b.lat && a.lon === b.lon;

const getSpeedKmh = (from, to) => kmhOf(distanceM(from, to), (to.t - from.t) / 1000);

/** Drops leading points at one position that the track leaves faster than anything accelerates. */
export function dropCachedStart(points) {
  const [first] = points;
  const index = points.findIndex((point) => distanceM(first, point) > CACHED_START.radiusM);
  if (index < 0 || index === points.length - 1) return points;

  const [last, next] = points.slice(index - 1, index + 1);
  const isMislocated = distanceM(last, next) >= MIN_MISLOCATION_M && !isReachableByAir(last, next);
  const isCached =
    (last.t - first.t <= CACHED_START.maxMs || isSamePosition(first, last) || isMislocated) &&
    distanceM(last, next) >= CACHED_START.minJumpM &&
    getSpeedKmh(last, next) >
      Math.max(CACHED_START.minJumpKmh, 2 * getSpeedKmh(next, points[index + 1]));
  return isCached ? points.slice(index) : points;
}

/** Drops the repeats of a position that end in a sudden jump, as at the exit of a tunnel. */
export function dropStaleRepeats(points, topKmh) {
  const kept = [];
  let repeatCount = 0;
  points.forEach((point, i) => {
    const isRepeat = i > 0 && isSamePosition(points[i - 1], point);
    if (!isRepeat && repeatCount > 0 && i + 1 < points.length) {
      const expectedKmh = Math.max(topKmh, 1.5 * getSpeedKmh(point, points[i + 1]));
      if (exceeds(getSpeedKmh(points[i - 1], point), expectedKmh)) kept.length -= repeatCount;
    }
    repeatCount = isRepeat ? repeatCount + 1 : 0;
    kept.push(point);
  });
  return kept;
}
