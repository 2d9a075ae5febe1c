import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { generatedCity } from '../../../bench/planner/generatedCity.js';
import { alwaysNearest } from '../../../bench/planner/nearest.js';
import { distanceM } from '../../../functions/game/geo.js';
import { CATEGORIES, MODES } from '../../../functions/game/rules.js';
import { planOuting } from '../../../planner/plan.js';
import { outingWorth } from '../../../planner/worth.js';
import { check, crossesItself, HOME, idsOf, townOf } from './scenes.js';

const anyTown = townOf({ min: 0, max: 400 }, { min: 0, max: 6000 });
const busyTown = townOf({ min: 2000, max: 3000 }, { min: 3000, max: 3500 });
const anyMinutes = fc.integer({ min: 1, max: 180 });
const offeredMinutes = fc.constantFrom(20, 45, 90);
const anySeed = fc.oneof(fc.constant(0), fc.maxSafeInteger());

const requestIn = (town, wishes) =>
  fc
    .tuple(town, fc.record({ mode: fc.constantFrom(...MODES), loop: fc.boolean(), ...wishes }))
    .map(([city, wish]) => ({ ...city, ...wish, isDiscovered: () => false }));

const pathOf = ({ start, loop }, { stops }) => [start, ...stops, ...(loop ? [start] : [])];

test('anywhere on Earth, a plan keeps to its time and its estimate matches its stops', () => {
  check(requestIn(anyTown, { minutes: anyMinutes, seed: anySeed }), (request) => {
    const plan = planOuting(request);
    const path = pathOf(request, plan);
    const straightM = path.slice(1).reduce((sum, to, i) => sum + distanceM(path[i], to), 0);
    const minutes = plan.metres / { walk: 80, bike: 250 }[request.mode] + 2 * plan.stops.length;

    assert.ok(Math.abs(plan.metres - straightM * 1.3) <= path.length / 2);
    assert.equal(plan.minutes, Math.ceil(minutes));
    assert.ok(plan.minutes <= request.minutes);
    assert.ok(plan.stops.length <= 20);
  });
});

test('a plan holds no discovered, dropped, repeated or off-category place', () => {
  const wishes = { minutes: anyMinutes, seed: anySeed, categories: fc.subarray(CATEGORIES) };
  check(requestIn(anyTown, wishes), (request) => {
    const favourites = idsOf(planOuting(request));
    const discovered = favourites.filter((_, i) => i % 2 === 0);
    const plan = planOuting({
      ...request,
      places: [...request.places, ...request.places.map((place) => ({ ...place }))],
      isDiscovered: (place) => discovered.includes(place.id),
      without: favourites.filter((_, i) => i % 2 === 1),
    });
    const allowed = request.categories.length > 0 ? request.categories : CATEGORIES;

    assert.ok(idsOf(plan).every((id) => !favourites.includes(id)));
    assert.equal(new Set(idsOf(plan)).size, plan.stops.length);
    assert.ok(plan.stops.every((stop) => allowed.includes(stop.category)));
  });
});

test('the same request gives the same plan and leaves the places untouched', () => {
  check(requestIn(anyTown, { minutes: anyMinutes, seed: anySeed }), (request) => {
    Object.freeze(request.places).forEach(Object.freeze);
    assert.deepEqual(planOuting(request), planOuting(request));
  });
});

test('the default plan is never worth less than always going to the nearest', () => {
  check(
    requestIn(anyTown, { minutes: anyMinutes }),
    (request) => {
      assert.ok(outingWorth(planOuting(request).stops) >= outingWorth(alwaysNearest(request)));
    },
    200,
  );
});

test('where places allow, a plan takes about the time asked for', () => {
  check(requestIn(busyTown, { minutes: offeredMinutes, seed: anySeed }), (request) => {
    assert.ok(planOuting(request).minutes >= request.minutes * 0.85);
  });
});

test('where places allow, a plan reaches the distance still to go and little more', () => {
  const metres = fc.integer({ min: 800, max: 15_000 });
  check(requestIn(busyTown, { metres, seed: anySeed }), (request) => {
    const overM = planOuting(request).metres - request.metres;
    assert.ok(overM >= 0 && overM <= Math.max(300, request.metres / 10), `${overM} m over`);
  });
});

test('a plan does not criss-cross', () => {
  const home = fc.nat().map((seed) => ({
    start: HOME,
    places: generatedCity({ centre: HOME, count: 500, radiusM: 2500, seed }),
  }));
  check(requestIn(home, { minutes: offeredMinutes, seed: anySeed }), (request) => {
    assert.equal(crossesItself(pathOf(request, planOuting(request))), false);
  });
});

test('each shuffle differs from the best plan and the last shuffle, and is still good', () => {
  const wishes = { minutes: offeredMinutes, seed: fc.integer({ min: 1, max: 50 }) };
  const freshShares = [];
  check(requestIn(busyTown, wishes), (request) => {
    const { stops } = planOuting(request);
    const [best, last] = [0, request.seed - 1].map((seed) => planOuting({ ...request, seed }));
    for (const other of [best, last]) {
      const fresh = stops.filter((stop) => !other.stops.includes(stop));
      assert.ok(fresh.length > 0);
      freshShares.push(fresh.length / stops.length);
    }
    assert.ok(outingWorth(stops) >= outingWorth(best.stops) * 0.7);
  });
  const meanShare = freshShares.reduce((sum, share) => sum + share) / freshShares.length;
  assert.ok(meanShare > 0.7, `only ${meanShare} of the stops are new`);
});
