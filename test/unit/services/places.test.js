import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boundsOf, moveBy } from '../../../functions/game/geo.js';
import { readTileList } from '../../../functions/game/tiles.js';
import { MINUTE_MS } from '../../../functions/game/rules.js';
import {
  CITY_CENTER,
  createPlace,
  createTestDevice,
  createWalk,
  publishTestCity,
} from '../../support/device.js';

const CENTER_BOUNDS = boundsOf([CITY_CENTER], 500);
const INNER_CITY_BOUNDS = boundsOf([CITY_CENTER], 5000);
const CORNER = moveBy(moveBy(CITY_CENTER, 9000, 180), 9000, 270);

// A 20 by 20 grid whose long texts split the city into more tiles of each kind than 12.
const PLACES = Array.from({ length: 400 }, (_, index) =>
  createPlace(moveBy(moveBy(CORNER, (index % 20) * 900, 90), Math.floor(index / 20) * 900, 0), {
    name: 'n'.repeat(8000),
    history: 'h'.repeat(8000),
  }),
);
const CENTER_PLACE = PLACES[210];
const NEW_PLACE = createPlace(moveBy(CITY_CENTER, 100, 0));

const getPlacesState = (device) => device.services.places.store.getState();
const hasMarker = (device, place) =>
  getPlacesState(device).markers.some(({ id }) => id === place.id);
const listMapReads = (device) =>
  device.database.reads.filter((path) => /^(directory|cities|places)\//.test(path));
const listTileFiles = (device) =>
  [...device.files.contents.keys()].filter((path) => path.includes('/tiles/'));

async function openViewport(device, bounds) {
  device.database.reads.length = 0;
  const { places } = await device.launchApp();
  places.loadViewport(bounds);
  await device.waitUntilIdle();
}

async function launchWithViewport(bounds = CENTER_BOUNDS) {
  const device = createTestDevice();
  const city = await publishTestCity(device, PLACES);
  await openViewport(device, bounds);
  return { device, city };
}

test('a viewport over a whole city loads all of its markers', async () => {
  const { device } = await launchWithViewport(boundsOf([CITY_CENTER], 10_000));

  assert.equal(getPlacesState(device).markers.length, PLACES.length);
});

test('a viewport over a continent downloads no tile', async () => {
  const { device } = await launchWithViewport(boundsOf([CITY_CENTER], 1_000_000));

  assert.deepEqual(listTileFiles(device), []);
});

test('a viewport 10 km across costs at most 12 reads', async () => {
  const { device } = await launchWithViewport(INNER_CITY_BOUNDS);

  assert.ok(hasMarker(device, CENTER_PLACE));
  assert.ok(listMapReads(device).length <= 12);
});

test('a viewport over three overlapping cities costs at most 12 reads', async () => {
  const device = createTestDevice();
  await publishTestCity(device, PLACES);
  await publishTestCity(device, [NEW_PLACE], { id: 'second-city' });
  await publishTestCity(device, [CENTER_PLACE], { id: 'third-city' });

  await openViewport(device, INNER_CITY_BOUNDS);

  assert.ok(hasMarker(device, NEW_PLACE));
  assert.ok(listMapReads(device).length <= 12);
});

test('a reopened viewport costs at most 2 reads', async () => {
  const { device } = await launchWithViewport();

  await openViewport(device, CENTER_BOUNDS);

  assert.ok(hasMarker(device, CENTER_PLACE));
  assert.ok(listMapReads(device).length <= 2);
});

test('cached markers load at launch while every request is stalled', async () => {
  const { device, city } = await launchWithViewport();
  device.network.isStalled = true;
  device.auth.isStalled = true;

  await openViewport(device, city.bounds);

  assert.ok(hasMarker(device, CENTER_PLACE));
});

test('an uncached viewport sets hasLoadError offline', async () => {
  const { device } = await launchWithViewport();
  await device.setOnline(false);

  await device.services.places.loadViewport(boundsOf([CORNER], 500));

  assert.equal(getPlacesState(device).hasLoadError, true);
});

test('a failed viewport is retried without a connectivity event', async () => {
  const { device } = await launchWithViewport();
  device.database.shouldFailRead = () => true;
  await device.services.places.loadViewport(boundsOf([CORNER], 500));

  device.database.shouldFailRead = () => false;
  await device.advanceTime(MINUTE_MS);

  assert.ok(hasMarker(device, PLACES[0]));
  assert.equal(getPlacesState(device).hasLoadError, false);
});

test('stories near the position are cached without a request from the user', async () => {
  const { device } = await launchWithViewport();

  await device.deliverFixes(createWalk(device, 0));

  assert.ok(await device.services.places.findCachedStory(CENTER_PLACE));
});

test('a full disk does not cause repeated downloads', async () => {
  const { device } = await launchWithViewport();
  device.files.shouldFailWrite = () => true;
  await device.deliverFixes(createWalk(device, 0));
  const initialReadCount = listMapReads(device).length;

  await device.advanceTime(10 * MINUTE_MS);

  assert.equal(listMapReads(device).length, initialReadCount);
});

test('downloadCity makes distant markers and stories available offline', async () => {
  const { device, city } = await launchWithViewport();

  await device.services.places.downloadCity(city.id);
  await device.setOnline(false);
  await openViewport(device, boundsOf([CORNER], 500));

  assert.ok(hasMarker(device, PLACES[0]));
  assert.ok(await device.services.places.findStory(PLACES[0]));
});

test('downloadCity reports increasing progress up to 1', async () => {
  const { device, city } = await launchWithViewport();
  const fractions = [];
  device.services.places.store.subscribe((state) => fractions.push(state.cachedFractions[city.id]));

  await device.services.places.downloadCity(city.id);

  assert.ok(new Set(fractions).size > 10);
  assert.deepEqual(
    fractions,
    fractions.toSorted((a, b) => a - b),
  );
  assert.equal(fractions.at(-1), 1);
});

test('an interrupted downloadCity does not download its saved tiles again', async () => {
  const { device, city } = await launchWithViewport();
  device.scheduleKill(20);
  await device.raceWithExit(device.services.places.downloadCity(city.id));
  await device.launchApp();
  const savedTileCount = listTileFiles(device).length;
  device.database.reads.length = 0;

  await device.services.places.downloadCity(city.id);

  assert.equal(listMapReads(device).length, listTileFiles(device).length - savedTileCount);
});

test('downloadCity rejects with "storage-full" on a full disk', async () => {
  const { device, city } = await launchWithViewport();
  device.files.shouldFailWrite = () => true;

  await assert.rejects(device.services.places.downloadCity(city.id), { reason: 'storage-full' });
});

test('evictCity deletes the tiles of the city', async () => {
  const { device, city } = await launchWithViewport();
  await device.services.places.downloadCity(city.id);

  await device.services.places.evictCity(city.id);

  assert.deepEqual(listTileFiles(device), []);
});

test('a republish adds new markers and removes retired ones', async () => {
  const { device } = await launchWithViewport();

  await publishTestCity(device, PLACES.with(210, NEW_PLACE));

  assert.deepEqual([hasMarker(device, NEW_PLACE), hasMarker(device, CENTER_PLACE)], [true, false]);
});

test('a republish that leaves no tile in the viewport removes its markers', async () => {
  const { device } = await launchWithViewport();

  await publishTestCity(device, [PLACES[0]]);

  assert.deepEqual(getPlacesState(device).markers, []);
});

test('a saved city has exactly the new tiles after a republish', async () => {
  const { device, city } = await launchWithViewport();
  await device.services.places.downloadCity(city.id);

  await publishTestCity(device, [...PLACES, NEW_PLACE]);

  const tiles = readTileList(device.backend.getDocument(`cities/${city.id}`));
  const cachedIds = listTileFiles(device).map((path) => path.split('/').pop());
  assert.deepEqual(new Set(cachedIds), new Set(tiles.map(({ id }) => id)));
});

for (const [failureName, injectFailure] of [
  [
    'tile download',
    (device) => (device.database.shouldFailRead = (path) => path.includes('/tiles/')),
  ],
  [
    'index write',
    (device) => (device.files.shouldFailWrite = (path) => path.endsWith('index.json')),
  ],
]) {
  test(`the cached version stays usable offline when the ${failureName} of a republish fails`, async () => {
    const { device } = await launchWithViewport();
    injectFailure(device);
    await publishTestCity(device, PLACES.with(210, NEW_PLACE));

    await device.setOnline(false);
    await openViewport(device, CENTER_BOUNDS);

    assert.ok(hasMarker(device, CENTER_PLACE));
  });
}
