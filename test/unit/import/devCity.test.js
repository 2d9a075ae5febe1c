import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { loadBackdrop } from '../../../dev/city/backdropCache.js';
import { loadExtract } from '../../../dev/city/loadExtract.js';
import { munich } from '../../../dev/munich/index.js';
import { distanceM, fromPair } from '../../../functions/game/geo.js';
import { judgeTrack } from '../../../functions/game/movement.js';
import { reaches } from '../../../functions/game/reach.js';
import { nearestEdge } from '../../../operator/city/places/geometry.js';
import { trackOf } from '../../support/tracks.js';
import { at, createStreet, extract, museum, newFolder, pbfBytes, saved, square } from './town.js';

const OFFSETS_M = Array.from({ length: 11 }, (_, index) => index * 200);
const STREETS = OFFSETS_M.flatMap((fixedM) => [
  OFFSETS_M.map((offsetM) => [fixedM, offsetM]),
  OFFSETS_M.map((offsetM) => [offsetM, fixedM]),
]).map((positions, index) => createStreet(index + 1, positions));

const CLUSTER_CENTRE = [1400, 1400];
const MUSEUMS = [
  museum(1, [10, 0]),
  museum(2, [610, 600]),
  museum(3, CLUSTER_CENTRE),
  museum(4, [1600, 1410]),
  museum(5, [1410, 1600]),
];

const loadWorld = (elements, { fileName = 'town.osm.pbf', ...options } = {}) =>
  loadExtract(saved(fileName, pbfBytes(elements)), { cacheDirectory: newFolder(), ...options });

function judgeRoute({ mode, legs }) {
  const steps = legs.flatMap(({ kmh, path }) => path.map((to) => ({ to, kmh })));
  return judgeTrack(trackOf({ t: 0, ...legs[0].path[0] }, steps), mode);
}

const listDiscoveries = (route, places) => [
  ...new Set(
    judgeRoute(route).fixes.flatMap((fix) => places.filter((place) => reaches(fix, place))),
  ),
];

const runLauncher = (...args) =>
  spawnSync(process.execPath, ['dev/launch.js', ...args], { encoding: 'utf8' });

const EXTRACTS = {
  'with streets': [...STREETS, ...MUSEUMS],
  'without streets': MUSEUMS,
  'with a single place': [MUSEUMS[0]],
};

for (const [description, elements] of Object.entries(EXTRACTS)) {
  test(`in an extract ${description}, the walk's first place is 60 to 150 m from home`, async () => {
    const { city, home, routes } = await loadWorld(elements);
    const firstPlaceDistanceM = distanceM(home, listDiscoveries(routes.walk, city.places)[0]);
    assert.ok(firstPlaceDistanceM >= 60 && firstPlaceDistanceM <= 150, `${firstPlaceDistanceM} m`);
  });

  test(`in an extract ${description}, every route starts and ends at home`, async () => {
    const { home, routes } = await loadWorld(elements);
    for (const { legs } of [routes.walk, routes.ride, routes.rideWithCar]) {
      assert.deepEqual([legs[0].path[0], legs.at(-1).path.at(-1)], [home, home]);
    }
  });
}

test('home is in the densest cluster of places', async () => {
  const { home } = await loadWorld([...STREETS, ...MUSEUMS]);
  assert.ok(distanceM(home, at(CLUSTER_CENTRE)) <= 150);
});

test('the walk discovers every place of the cluster', async () => {
  const { city, routes } = await loadWorld([...STREETS, ...MUSEUMS]);
  const names = listDiscoveries(routes.walk, city.places).map(({ name }) => name);
  assert.deepEqual(names.slice(0, 3).sort(), ['Museum 3', 'Museum 4', 'Museum 5']);
});

test('the walk stays on the streets', async () => {
  const { backdrop, routes } = await loadWorld([...STREETS, ...MUSEUMS]);
  const streets = backdrop.features.map(({ geometry }) => geometry.coordinates.map(fromPair));
  assert.ok(judgeRoute(routes.walk).fixes.every((fix) => nearestEdge(streets, fix).distanceM < 2));
});

test('only the ride with a car has a vehicle stretch', async () => {
  const { routes } = await loadWorld([...STREETS, ...MUSEUMS]);
  const routeNames = Object.keys(routes).filter((name) =>
    judgeRoute(routes[name]).stretches.some(({ verdict }) => verdict === 'vehicle'),
  );
  assert.deepEqual(routeNames, ['rideWithCar']);
});

test('the walk reaches a large park that is the only place', async () => {
  const { city, routes } = await loadWorld([
    square(1, [0, 0], 800, { leisure: 'park', name: 'Park' }),
  ]);
  assert.equal(listDiscoveries(routes.walk, city.places).length, 1);
});

test('a place with the reference of a demo place takes its name, story and credit', async () => {
  const expected = munich.places.find(({ osmRef }) => osmRef.startsWith('node/'));
  const { city } = await loadWorld([museum(Number(expected.osmRef.split('/')[1]), [0, 0])]);
  for (const field of ['name', 'category', 'history', 'facts', 'source', 'licence', 'language']) {
    assert.deepEqual(city.places[0][field], expected[field]);
  }
});

test('the city name defaults to the file name', async () => {
  const { city } = await loadWorld(MUSEUMS, { fileName: 'new-york-latest.osm.pbf' });
  assert.equal(city.name, 'New York');
});

test('the name and time zone options override the defaults', async () => {
  const { city } = await loadWorld(MUSEUMS, { name: 'Oslo', timeZone: 'Europe/Oslo' });
  assert.deepEqual([city.name, city.timeZone], ['Oslo', 'Europe/Oslo']);
});

test('the backdrop of an unchanged extract is read from the cache', async () => {
  const cacheDirectory = newFolder();
  await loadBackdrop(extract(STREETS), cacheDirectory);
  saved(readdirSync(cacheDirectory)[0], { isCached: true }, cacheDirectory);
  assert.deepEqual(await loadBackdrop(extract(STREETS), cacheDirectory), { isCached: true });
});

test('the backdrop of a changed extract is rebuilt', async () => {
  const cacheDirectory = newFolder();
  await loadBackdrop(extract(STREETS), cacheDirectory);
  assert.equal((await loadBackdrop(extract([STREETS[0]]), cacheDirectory)).features.length, 1);
});

test('the launcher rejects an invalid --city file in one line', () => {
  const { status, stderr } = runLauncher('--city', saved('town.osm.pbf', 'not an extract'));
  assert.equal(status, 1);
  assert.match(stderr, /^.*town\.osm\.pbf is neither an \.osm\.pbf extract nor Overpass JSON.*\n$/);
});

test('the launcher rejects --name without --city', () => {
  const { status, stderr } = runLauncher('--name', 'Oslo');
  assert.deepEqual([status, stderr], [1, '--name and --time-zone require --city <file>.\n']);
});
