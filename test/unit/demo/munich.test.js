import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backdrop } from '../../../dev/munich/backdrop.js';
import { munich } from '../../../dev/munich/index.js';
import { home, routes } from '../../../dev/munich/routes.js';
import {
  distanceM,
  fromPair,
  holds,
  moveBy,
  rulerAt,
  toPair,
} from '../../../functions/game/geo.js';
import { distanceToPlace, reaches } from '../../../functions/game/reach.js';
import { CATEGORIES, DISCOVERY_RADIUS_M } from '../../../functions/game/rules.js';

const { places, bounds } = munich;
const ruler = rulerAt(home.lat);
const STEP_M = 5;

const lengthM = ({ path }) => ruler.lineDistance(path.map(toPair));
const toLineM = (at, line) => distanceM(at, fromPair(ruler.pointOnLine(line, toPair(at)).point));

const stepsOf = (leg) =>
  Array.from({ length: Math.ceil(lengthM(leg) / STEP_M) }, (_, step) =>
    fromPair(ruler.along(leg.path.map(toPair), step * STEP_M)),
  );

const reachedFrom = (steps) => places.filter((place) => steps.some((at) => reaches(at, place)));

const linesOf = (...kinds) =>
  backdrop.features
    .filter(({ properties }) => kinds.includes(properties.kind))
    .map(({ geometry }) => geometry.coordinates);

const assertAbout = (metres, expected) =>
  assert.ok(Math.abs(metres / expected - 1) < 0.1, `${metres} m is not about ${expected} m`);

test('Munich has at least 66 places, in all six categories', () => {
  assert.ok(places.length >= 66);
  assert.deepEqual(new Set(places.map(({ category }) => category)), new Set(CATEGORIES));
});

test('no two places share an OpenStreetMap reference or a name', () => {
  const refs = places.flatMap(({ osmRef, mergedRefs }) => [osmRef, ...mergedRefs]);
  for (const ref of refs) assert.match(ref, /^(node|way|relation)\/\d+$/);
  assert.equal(new Set(refs).size, refs.length);
  assert.equal(new Set(places.map(({ name }) => name)).size, places.length);
});

test('every place has a short history and two or three facts', () => {
  for (const { name, history, facts } of places) {
    assert.ok([2, 3, 4].includes(history.match(/\.( |$)/g).length), name);
    assert.ok([2, 3].includes(facts.length), name);
  }
});

test('every story says it is model-written and links to a source it names', () => {
  for (const { name, source, sourceUrl, licence, language } of places) {
    const site = new URL(sourceUrl).hostname.split('.').at(-2);
    assert.match(source, new RegExp(`^Model-written from ${site}`, 'i'), name);
    assert.match(licence, site === 'openstreetmap' ? /^ODbL/ : /^CC BY-SA/, name);
    assert.equal(language, 'en', name);
  }
});

test('every place has its history and each of its facts in German', () => {
  for (const { name, history, facts, translations } of places) {
    const german = translations.find(({ language }) => language === 'de');
    assert.ok(german.history && german.history !== history, name);
    assert.equal(german.facts.length, facts.length, name);
  }
});

test('markers are more than 40 m apart', () => {
  for (const [index, place] of places.entries()) {
    for (const other of places.slice(index + 1)) {
      assert.ok(distanceM(place, other) > DISCOVERY_RADIUS_M, `${place.name}, ${other.name}`);
    }
  }
});

test('every park has an outline, and an outline is one small ring around its marker', () => {
  for (const place of places) {
    const { name, category, outline } = place;
    if (category !== 'park' && outline.length === 0) continue;
    assert.equal(outline.length, 1, name);
    assert.ok(outline[0].length <= 12, name);
    // A step from the marker is no distance from the place only if it is inside the ring.
    assert.equal(distanceToPlace(place, moveBy(place, 1, 0)), 0, name);
  }
});

test('the city reaches well beyond every place', () => {
  for (const place of places) {
    for (const bearing of [0, 90, 180, 270]) {
      assert.ok(holds(bounds, moveBy(place, 2400, bearing)), place.name);
    }
  }
});

test('the backdrop has every kind of shape, near the city and with no names', () => {
  const kinds = { LineString: new Set(), Polygon: new Set() };
  for (const { properties, geometry } of backdrop.features) {
    kinds[geometry.type].add(properties.kind);
    assert.deepEqual(Object.keys(properties), ['kind']);
    const pairs = geometry.type === 'Polygon' ? geometry.coordinates[0] : geometry.coordinates;
    assert.ok(pairs.length > 1 && pairs.every((pair) => distanceM(home, fromPair(pair)) < 6000));
  }
  assert.deepEqual(kinds, {
    LineString: new Set(['street', 'main-street', 'path', 'rail', 'river']),
    Polygon: new Set(['water', 'park', 'square', 'building']),
  });
});

test('every place can be reached from a street or a path', () => {
  const ways = linesOf('street', 'main-street', 'path');
  const reached = reachedFrom(ways.flatMap((way) => stepsOf({ path: way.map(fromPair) })));
  assert.deepEqual(
    places.filter((place) => !reached.includes(place)).map(({ name }) => name),
    [],
  );
});

test('home is more than 60 m from every place, with plenty around it', () => {
  for (const place of places) assert.ok(distanceToPlace(place, home) > 60, place.name);
  assert.ok(places.filter((place) => distanceM(home, place) < 400).length >= 12);
});

test('every route leaves from home and follows the streets without a jump', () => {
  for (const { label, legs } of Object.values(routes)) {
    let from = home;
    for (const leg of legs) {
      assert.deepEqual(leg.path[0], from, label);
      const roads = leg.kmh > 30 ? linesOf('main-street') : linesOf('main-street', 'street');
      const astray = (at) => !holds(bounds, at) || roads.every((road) => toLineM(at, road) > 3);
      assert.equal(stepsOf(leg).find(astray), undefined, label);
      from = leg.path.at(-1);
    }
  }
});

test('the first 100 m of the walk discover one museum and nothing else', () => {
  const reached = reachedFrom(stepsOf(routes.walk.legs[0]).slice(0, 100 / STEP_M + 1));
  assert.deepEqual(
    reached.map(({ category }) => category),
    ['museum'],
  );
});

test('the walk is a 2 km loop past six or more other places of several categories', () => {
  const [leg] = routes.walk.legs;
  const reached = reachedFrom(stepsOf(leg));
  assertAbout(lengthM(leg), 2000);
  assert.deepEqual(leg.path.at(-1), home);
  assert.ok(reached.length >= 7);
  assert.ok(new Set(reached.map(({ category }) => category)).size >= 4);
});

test('the ride is about 5 km', () => {
  assertAbout(lengthM(routes.ride.legs[0]), 5000);
});

test('the car stretch lasts three minutes or more, between two stretches of cycling', () => {
  const [before, car, after] = routes.rideWithCar.legs;
  assert.deepEqual([before.kmh, car.kmh, after.kmh], [17, 55, 17]);
  assertAbout(lengthM(before), 1200);
  assert.ok((lengthM(car) / 1000 / car.kmh) * 60 >= 3);
  assertAbout(lengthM(after), 1000);
});
