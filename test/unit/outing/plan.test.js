import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alwaysNearest } from '../../../bench/planner/nearest.js';
import { planOuting } from '../../../planner/plan.js';
import { HOME, idsOf, placeAt } from './scenes.js';

const stroll = { start: HOME, isDiscovered: () => false, mode: 'walk', minutes: 20 };

function plan(places, more) {
  const { stops, metres, minutes, points } = planOuting({ ...stroll, places, ...more });
  return { stops, metres, minutes, points };
}

test('the estimate allows for streets and halts, and counts points by the rules', () => {
  const stops = [placeAt('a', 1000, 0)];
  assert.deepEqual(plan(stops), { stops, metres: 1300, minutes: 19, points: 63 });
  const ride = plan(stops, { mode: 'bike', loop: true });
  assert.deepEqual(ride, { stops, metres: 2600, minutes: 13, points: 63 });
});

test('with nothing in reach a plan has no stops', () => {
  const nothing = { stops: [], metres: 0, minutes: 0, points: 0 };
  assert.deepEqual(plan([]), nothing);
  assert.deepEqual(plan([placeAt('too far', 0, 1200)]), nothing);
  assert.deepEqual(plan([placeAt('no time to return', 1000, 0)], { loop: true }), nothing);
  assert.deepEqual(plan([placeAt('known', 100, 0)], { isDiscovered: () => true }), nothing);
});

test('a place with a story is preferred to a nearer one without', () => {
  const places = [placeAt('plain', -800, 0), placeAt('story', 900, 0, { hasStory: true })];
  assert.deepEqual(idsOf(plan(places)), ['story']);
});

test('two categories are preferred to three nearer places of one', () => {
  const places = [
    ...[600, 610, 620].map((westM) => placeAt(`plain ${westM}`, -westM, 0)),
    placeAt('park', 800, 0, { category: 'park' }),
    placeAt('museum', 700, 0, { category: 'museum' }),
  ];
  assert.deepEqual(idsOf(plan(places)), ['museum', 'park']);
});

test('a long ride leaves a crowded square although its places would fill every stop', () => {
  const square = Array.from({ length: 300 }, (_, i) => placeAt(`square ${i}`, i % 20, i / 20));
  const outskirts = [2, 4, 6, 9].map((km) => placeAt(`${km} km`, km * 1000, 0));
  const ride = plan([...square, ...outskirts], { mode: 'bike', minutes: 90 });
  assert.equal(ride.stops.length, 20);
  assert.ok(ride.minutes >= 85);
});

test('a distance that the places cannot reach gives the longest outing they allow', () => {
  const places = [placeAt('far', 1000, 0), placeAt('near', 500, 0)];
  assert.deepEqual(idsOf(plan(places, { minutes: undefined, metres: 5000 })), ['near', 'far']);
});

test('reaching the distance comes before a story that would leave it unfinished', () => {
  const places = [placeAt('story', 50, 0, { hasStory: true }), placeAt('plain', 250, 0)];
  assert.deepEqual(idsOf(plan(places, { minutes: undefined, metres: 300 })), ['plain']);
});

test('a request that makes no sense is refused with its cause', () => {
  assert.throws(() => plan([], { mode: 'car' }), /at mode/);
  assert.throws(() => plan([], { minutes: NaN }), /at minutes/);
  assert.throws(() => plan([], { start: null }), /at start/);
  assert.throws(() => plan([], { categories: ['pub'] }), /at categories/);
  assert.throws(() => plan([], { seed: 0.5 }), /at seed/);
  assert.throws(() => plan([], { metres: 1000 }), /either minutes or metres/);
  assert.throws(() => plan([], { minutes: undefined }), /either minutes or metres/);
});

test('the baseline passes over a nearer place that leaves no time to get home', () => {
  const places = [placeAt('first', 300, 0), placeAt('onward', 520, 0), placeAt('aside', 200, 250)];
  const stops = alwaysNearest({ ...stroll, places, loop: true });
  assert.deepEqual(idsOf({ stops }), ['first', 'aside']);
});

test('without a network, a plan says that it is rough', () => {
  assert.equal(planOuting({ ...stroll, places: [placeAt('a', 500, 0)] }).isRough, true);
});

test('one story is preferred to three places with nothing to tell', () => {
  const plainPlaces = [600, 610, 620].map((westM) => placeAt(`plain ${westM}`, -westM, 0));
  assert.deepEqual(idsOf(plan([...plainPlaces, placeAt('story', 900, 0, { hasStory: true })])), [
    'story',
  ]);
});

test('onlyIds limits the stops to those places', () => {
  const places = [100, 200, 300].map((eastM) => placeAt(`${eastM} m`, eastM, 0));
  assert.deepEqual(idsOf(plan(places, { onlyIds: ['100 m', '300 m'] })), ['100 m', '300 m']);
});

test('a plan with an end takes the stops on the way to it', () => {
  const places = [placeAt('behind', -300, 0, { hasStory: true }), placeAt('ahead', 500, 0)];
  assert.deepEqual(idsOf(plan(places, { end: placeAt('shop', 1000, 0) })), ['ahead']);
});

test('an afternoon takes the best sights, not the many near ones', () => {
  const corners = Array.from({ length: 100 }, (_, i) =>
    placeAt(`corner ${i}`, i * 3, 50, { hasStory: true }),
  );
  const sights = ['castle', 'palace', 'museum', 'viewpoint'].flatMap((category, i) =>
    [0, 200].map((northM) =>
      placeAt(`${category} ${northM}`, 2500 + i * 500, northM, { category, hasStory: true }),
    ),
  );
  const afternoon = plan([...corners, ...sights], { minutes: 180, isHighlights: true });
  assert.deepEqual(idsOf(afternoon).sort(), idsOf({ stops: sights }).sort());
});
