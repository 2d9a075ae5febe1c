import { dropStop, reorderStops } from '../../planner/reorder.js';

// An outing in progress is `{ reachedStops, remainingStops, end }`. `end` is the position to return
// to after the last stop. It is null for a one-way outing, and once the user has returned.

export const createOuting = ({ stops, end }) => ({
  reachedStops: [],
  remainingStops: stops,
  end: end ? { lat: end.lat, lon: end.lon } : null,
});

export const countStops = ({ reachedStops, remainingStops }) =>
  reachedStops.length + remainingStops.length;

export const isOutingComplete = (outing) => outing?.remainingStops.length === 0 && !outing.end;

/**
 * Moves the discovered stops to `reachedStops`. An out-of-order arrival reorders the remaining stops
 * from `position`. Returns the same object when no remaining stop is discovered.
 */
export function applyArrivals(outing, { isDiscovered, position, mode }) {
  const arrivedStops = outing.remainingStops.filter(isDiscovered);
  if (arrivedStops.length === 0) return outing;

  const stops = outing.remainingStops.filter((stop) => !isDiscovered(stop));
  const isInOrder = outing.remainingStops.slice(0, arrivedStops.length).every(isDiscovered);
  const start = position ?? arrivedStops[0];
  return {
    ...outing,
    reachedStops: [...outing.reachedStops, ...arrivedStops],
    remainingStops: isInOrder ? stops : reorderStops({ start, stops, end: outing.end, mode }).stops,
  };
}

/** Returns the same object when `placeId` is not a remaining stop. */
export function removeStop(outing, { placeId, position, mode }) {
  const { remainingStops: stops, end } = outing;
  if (!stops.some(({ id }) => id === placeId)) return outing;

  const start = position ?? stops[0];
  return { ...outing, remainingStops: dropStop({ start, stops, end, mode }, placeId).stops };
}
