import {
  ADJACENT_ACTIVITY_MS,
  createPreviousEnd,
  isGatedMove,
  isReachableByAir,
  REQUIRED_DISTANCE_M,
} from '../game/movement/arrivalGate.js';

// A neighbor is the record that an activity leaves in the coverage documents:
// { activityId, start, end, isShort, hasEarned, timeZone }.

/** The activities in the coverage documents `docs`, in the order of their starts. */
export const listNeighbors = (docs) =>
  docs.flatMap((doc) => doc?.activities ?? []).toSorted((a, b) => a.start.t - b.start.t);

/** The `previousEnd` option of judgeTrack for an activity that starts at `startedAt`. */
export function findPreviousEnd(neighbors, startedAt) {
  const neighbor = neighbors.findLast(({ start }) => start.t <= startedAt);
  return neighbor && createPreviousEnd(neighbor);
}

export const findAdjacentNeighbor = (neighbors, { startedAt, endedAt }) =>
  neighbors.find(
    ({ start, end }) => Math.max(start.t - endedAt, startedAt - end.t) <= ADJACENT_ACTIVITY_MS,
  );

/** Leaves out `hasEarned` and `timeZone`. Returns undefined for a track without a usable position. */
export const createNeighbor = (activityId, { endpoints, validM }) =>
  endpoints && { activityId, ...endpoints, isShort: validM < REQUIRED_DISTANCE_M };

/** The positions of the last neighbor before `timeMs` that earned, and of the first one after it. */
function listEarningPositions(neighbors, timeMs) {
  const earners = neighbors.filter(({ hasEarned, start }) => hasEarned && start.lat !== undefined);
  const previous = earners.findLast(({ start }) => start.t <= timeMs);
  const next = earners.find(({ start }) => start.t > timeMs);
  const previousPosition =
    previous && (createPreviousEnd(previous).isUnconfirmed ? previous.start : previous.end);
  return [previousPosition, next?.start].filter(Boolean);
}

/**
 * Gates the fixes that no airliner could connect with a neighbor that earned. It also applies the
 * arrival gate in reverse: a later activity that was uploaded first has been paid without the gate
 * that `activity` would have closed for it, so `activity` is gated instead.
 */
export function gateByNeighbors(fixes, activity, neighbors) {
  if (!activity) return fixes;

  const laterNeighbors = neighbors.filter(({ start }) => start.t > activity.start.t);
  const isInConflict = ({ start, isShort }) =>
    isShort &&
    start.t - activity.end.t <= ADJACENT_ACTIVITY_MS &&
    (start.lat === undefined || isGatedMove(activity.end, start, 'walk'));
  const isGated = activity.isShort && laterNeighbors.some(isInConflict);
  const positions = listEarningPositions(neighbors, activity.start.t);
  const isUnreachable = (fix) => positions.some((position) => !isReachableByAir(fix, position));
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
