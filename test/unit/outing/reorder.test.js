import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { estimateOuting } from '../../../planner/estimate.js';
import { planOuting } from '../../../planner/plan.js';
import { dropStop, reorderStops } from '../../../planner/reorder.js';
import { check, HOME, idsOf, placeAt, townOf } from './scenes.js';

const mode = 'walk';

const ordersOf = (stops) =>
  stops.length === 0
    ? [[]]
    : stops.flatMap((first) =>
        ordersOf(stops.filter((stop) => stop !== first)).map((rest) => [first, ...rest]),
      );

test('a loop begun from its last stop carries on the other way round', () => {
  const stops = [placeAt('first', 0, 500), placeAt('second', 500, 500)];
  const rest = reorderStops({ start: placeAt('third', 500, 0), stops, end: HOME, mode });
  assert.deepEqual(idsOf(rest), ['second', 'first']);
  assert.equal(rest.metres, 1950);
});

test('an order that is already as short as any is kept', () => {
  const stops = [placeAt('a', 0, 500), placeAt('b', 500, 500), placeAt('c', 500, 0)];
  for (const order of [stops, [...stops].reverse()]) {
    assert.deepEqual(reorderStops({ start: HOME, stops: order, end: HOME, mode }).stops, order);
  }
});

test('after the last stop only the way home is left', () => {
  const outing = { start: placeAt('last', 800, 0), stops: [], mode };
  assert.equal(reorderStops({ ...outing, end: HOME }).metres, 1040);
  assert.equal(reorderStops(outing).metres, 0);
});

test('what is left is ordered as well as by trying every order', () => {
  const town = townOf({ min: 1, max: 7 }, { min: 100, max: 3000 });
  check(fc.tuple(town, fc.boolean()), ([{ start: home, places }, loop]) => {
    const [start, ...stops] = places;
    const outing = { start, end: loop ? home : undefined, mode };
    const lengths = ordersOf(stops).map(
      (order) => estimateOuting({ ...outing, stops: order }).metres,
    );
    assert.equal(reorderStops({ ...outing, stops }).metres, Math.min(...lengths));
  });
});

test('dropping a stop keeps all the others and saves time', () => {
  const town = townOf({ min: 50, max: 300 }, { min: 500, max: 2000 });
  check(fc.tuple(town, fc.boolean(), fc.nat()), ([{ start, places }, loop, pick]) => {
    const plan = planOuting({ start, places, isDiscovered: () => false, mode, minutes: 90, loop });
    const { id } = plan.stops[pick % plan.stops.length];
    const rest = dropStop({ start, stops: plan.stops, end: loop ? start : undefined, mode }, id);

    assert.deepEqual([...idsOf(rest), id].sort(), idsOf(plan).sort());
    assert.ok(rest.minutes < plan.minutes);
    assert.ok(rest.points < plan.points);
  });
});
