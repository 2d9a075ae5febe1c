import { HALT_MINUTES } from '../../planner/estimate.js';
import { reorderStops } from '../../planner/reorder.js';

// An outing in progress is `{ reachedStops, remainingStops, end, haltMinutes, hasFixedOrder }`. A
// stop is a marker or a waypoint (see planner/estimate.js). `end` is the destination after the last
// stop. It is null for a one-way outing, and once the user is there.

/** A destination is `{ lat, lon, name? }`. Without a name, it is where the outing began. */
export const createDestination = ({ lat, lon, name }) => (name ? { lat, lon, name } : { lat, lon });

export const createOuting = ({
  stops,
  end,
  haltMinutes = HALT_MINUTES,
  hasFixedOrder = false,
}) => ({
  reachedStops: [],
  remainingStops: stops,
  end: end ? createDestination(end) : null,
  haltMinutes,
  hasFixedOrder,
});

export const countStops = ({ reachedStops, remainingStops }) =>
  reachedStops.length + remainingStops.length;

export const countRemainingStops = (outing) => outing?.remainingStops.length ?? 0;

export const isOutingComplete = (outing) => outing?.remainingStops.length === 0 && !outing.end;

/** The quickest order of `stops` from the traveller, unless the outing's order is fixed. */
function orderStops({ end, hasFixedOrder }, stops, { network, mode, position }) {
  if (hasFixedOrder || !position) return stops;
  return reorderStops({ network, start: position, stops, end, mode }).stops;
}

/**
 * Moves the stops that `isReached` to `reachedStops`. An out-of-order arrival reorders the rest.
 * Returns the same object when no remaining stop is reached.
 */
export function applyArrivals(outing, isReached, traveller) {
  const arrivedStops = outing.remainingStops.filter(isReached);
  if (arrivedStops.length === 0) return outing;

  const stops = outing.remainingStops.filter((stop) => !arrivedStops.includes(stop));
  const isInOrder = arrivedStops.every((stop, index) => stop === outing.remainingStops[index]);
  return {
    ...outing,
    reachedStops: [...outing.reachedStops, ...arrivedStops],
    remainingStops: isInOrder ? stops : orderStops(outing, stops, traveller),
  };
}

/** Returns the same object when `stopId` is not a remaining stop. */
export function removeStop(outing, stopId, traveller) {
  const stops = outing.remainingStops.filter(({ id }) => id !== stopId);
  if (stops.length === outing.remainingStops.length) return outing;
  return { ...outing, remainingStops: orderStops(outing, stops, traveller) };
}
