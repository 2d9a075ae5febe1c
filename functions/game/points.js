import { holds } from './geo.js';
import { DISCOVERY_POINTS, POINTS_PER_KM } from './rules.js';

const areaOf = ({ bounds }) => (bounds.north - bounds.south) * (bounds.east - bounds.west);

/** The smallest city that holds the position. */
export function cityAt(cities, position) {
  let smallest = null;
  for (const city of cities) {
    if (holds(city.bounds, position) && (!smallest || areaOf(city) < areaOf(smallest))) {
      smallest = city;
    }
  }
  return smallest;
}

/** The city of the first of `positions` that is in one, or null. */
export function findFirstCity(cities, positions) {
  const position = positions.find((candidate) => cityAt(cities, candidate));
  return position ? cityAt(cities, position) : null;
}

/** The multiplier window open at a time and position, if there is one. */
export const windowAt = ({ cities, windows }, position, t) =>
  windows.find(
    ({ startsAt, endsAt, cityId }) =>
      t >= startsAt && t < endsAt && cityId === cityAt(cities, position)?.id,
  );

export const factorAt = (area, position, t) => windowAt(area, position, t)?.factor ?? 1;

/** `weightedM` is each metre times its multiplier, so that rounding happens once. */
export const distancePoints = (mode, weightedM) =>
  Math.floor((weightedM * POINTS_PER_KM[mode]) / 1000);

export const discoveryPoints = (factor) => Math.floor(DISCOVERY_POINTS * factor);
