/** Bit flags for who may use an edge. Forward is the direction of the edge's points. */
export const ACCESS = {
  walk: 1,
  rideForward: 2,
  rideBackward: 4,
  /** A bike can be pushed in both directions. */
  push: 8,
  /** A tunnel or a corridor, which cannot be entered from the ground above or beside it. */
  enclosed: 16,
};
export const RIDE_ACCESS = ACCESS.rideForward | ACCESS.rideBackward;
export const MODE_ACCESS = { walk: ACCESS.walk, bike: RIDE_ACCESS | ACCESS.push };
export const ANY_MODE_ACCESS = MODE_ACCESS.walk | MODE_ACCESS.bike;

// A bike is ridden at 15 km/h and pushed at 5 km/h. The costs in published tiles include this.
const PUSH_COST_FACTOR = 3;

/** The cost of one metre between a position and its nearest path. */
export const OFF_PATH_COST_FACTORS = { walk: 1, bike: PUSH_COST_FACTOR };

/** The routing cost of one metre of an edge, or Infinity when it is closed in that direction. */
export function getCostFactor(access, mode, isForward) {
  if (mode === 'walk') return access & ACCESS.walk ? 1 : Infinity;
  if (access & (isForward ? ACCESS.rideForward : ACCESS.rideBackward)) return 1;
  return access & ACCESS.push ? PUSH_COST_FACTOR : Infinity;
}

/** A leg starts or ends only on an edge in the open air that can be left in both directions. */
export const canSnapTo = (access, mode) =>
  !(access & ACCESS.enclosed) &&
  getCostFactor(access, mode, true) + getCostFactor(access, mode, false) < Infinity;
