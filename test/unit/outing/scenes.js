import fc from 'fast-check';
import { generatedCity } from '../../../bench/planner/generatedCity.js';
import { moveBy, rulerAt } from '../../../functions/game/geo.js';

export const HOME = { lat: 59.91, lon: 10.75 };

export const check = (arbitrary, predicate, numRuns = 60) =>
  fc.assert(fc.property(arbitrary, predicate), { seed: 9, numRuns });

/** A marker so many metres east and north of HOME. */
export const placeAt = (id, eastM, northM, more) => ({
  id,
  category: 'hidden',
  hasStory: false,
  ...moveBy(moveBy(HOME, eastM, 90), northM, 0),
  ...more,
});

export const idsOf = ({ stops }) => stops.map((stop) => stop.id);

const anywhere = fc.oneof(
  fc.record({
    lat: fc.integer({ min: -8500, max: 8500 }).map((n) => n / 100),
    lon: fc.integer({ min: -18000, max: 18000 }).map((n) => n / 100),
  }),
  fc.constantFrom({ lat: 0, lon: 0 }, { lat: -16.8, lon: 180 }, { lat: -89.9, lon: -179.999 }),
);

/** A `start` anywhere on Earth, the date line included, and `places` around it. */
export const townOf = (count, radiusM) =>
  fc
    .record({
      centre: anywhere,
      count: fc.integer(count),
      radiusM: fc.integer(radiusM),
      seed: fc.nat(),
    })
    .map((city) => ({ start: city.centre, places: generatedCity(city) }));

/** Whether two legs of a path near HOME cross by enough to show on a map. */
export function crossesItself(path) {
  const { kx, ky } = rulerAt(HOME.lat);
  const points = path.map(({ lat, lon }) => ({ x: lon * kx, y: lat * ky }));
  const legs = points.slice(1).map((to, i) => [points[i], to]);
  const straddles = ([a, b], leg) => {
    const sides = leg.map(
      ({ x, y }) =>
        ((b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x)) / Math.hypot(b.x - a.x, b.y - a.y),
    );
    return Math.min(...sides) < -20 && Math.max(...sides) > 20;
  };
  return legs.some((one) => legs.some((other) => straddles(one, other) && straddles(other, one)));
}
