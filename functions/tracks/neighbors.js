import {
  ADJACENT_ACTIVITY_MS,
  isGatedMove,
  isReachableByAir,
  REQUIRED_DISTANCE_M,
} from '../game/movement/arrivalGate.js';

// A neighbor is the record that an activity leaves in the coverage documents:
// { activityId, start, end, isShort, timeZone }.

/** The activities in the coverage documents `docs`, in the order of their starts. */
export const listNeighbors = (docs) =>
  docs.flatMap((doc) => doc?.activities ?? []).toSorted((a, b) => a.start.t - b.start.t);

/** The `previousEnd` option of judgeTrack for an activity that starts at `startedAt`. */
export const findPreviousEnd = (neighbors, startedAt) =>
  neighbors.findLast(({ start }) => start.t <= startedAt)?.end;

export const findAdjacentNeighbor = (neighbors, { startedAt, endedAt }) =>
  neighbors.find(
    ({ start, end }) => Math.max(start.t - endedAt, startedAt - end.t) <= ADJACENT_ACTIVITY_MS,
  );

/** Leaves out `timeZone`. Returns undefined for a track without a usable position. */
export const createNeighbor = (activityId, { endpoints, validM }) =>
  endpoints && { activityId, ...endpoints, isShort: validM < REQUIRED_DISTANCE_M };

/**
 * Applies the arrival gate in reverse. A later activity that was uploaded first has been paid
 * without the gate that `activity` would have closed for it, so `activity` is gated instead.
 */
export function gateByLaterNeighbors(fixes, activity, neighbors) {
  const laterNeighbors = neighbors.filter(({ start }) => start.t > activity?.start.t);
  if (laterNeighbors.length === 0) return fixes;

  const isInConflict = ({ start, isShort }) =>
    isShort &&
    start.t - activity.end.t <= ADJACENT_ACTIVITY_MS &&
    (start.lat === undefined || isGatedMove(activity.end, start, 'walk'));
  const isGated = activity.isShort && laterNeighbors.some(isInConflict);
  const nextStart = laterNeighbors.find(({ start }) => start.lat !== undefined)?.start;
  const isUnreachable = (fix) => nextStart && !isReachableByAir(fix, nextStart);
  return fixes.map((fix) =>
    fix.present && (isGated || isUnreachable(fix))
      ? { ...fix, present: false, isGated: true }
      : fix,
  );
}

/** Returns the `activities` of a coverage document without the positions of `activityId`. */
export function removeNeighborPositions(activities, activityId) {
  const removePosition = ({ lat, lon, ...endpoint }) => endpoint;
  return activities.map((neighbor) =>
    neighbor.activityId === activityId
      ? { ...neighbor, start: removePosition(neighbor.start), end: removePosition(neighbor.end) }
      : neighbor,
  );
}
