import assert from 'node:assert/strict';
import { test } from 'node:test';

import { markerOf } from '../../../functions/game/tiles.js';
import { planOuting } from '../../../planner/plan.js';
import { createGrowthLimiter } from '../../../services/guide/legs.js';
import { createSnapshot } from '../../../watch/services/snapshot.js';
import { createPlace, createWalk, publishTestCity } from '../../support/device.js';
import { launchDevice } from '../../support/device/scenarios.js';
import { RIVER_START, RIVER_TOWN } from '../../support/riverTown.js';
import { at, imported } from '../import/town.js';
import { createProfile } from '../watch/watchDevice.js';
import {
  choosePlace,
  getGuideState,
  getOuting,
  skipPlace,
  standStill,
  startOuting,
  walkTo,
} from './scenarios.js';

const town = await imported(RIVER_TOWN);
const places = town.places.map(({ name, category, ...place }) =>
  createPlace(place, { name, category }),
);
const findPlace = (word) => places.find(({ name }) => name.startsWith(word));
const listNames = (stops) => stops.map(({ name }) => name);

async function startRiverWalk() {
  const device = await launchDevice();
  await createProfile(device, device.auth.uid);
  await publishTestCity(device, places, { networkTiles: town.network.tiles });
  await device.deliverFixes(createWalk(device, 0, RIVER_START));
  await device.setOnline(false);
  await device.account.recorder.startActivity('walk');
  await device.waitUntilIdle();
  return device;
}

const listNearestNames = (device) =>
  getGuideState(device).nearestTargets.map(({ place }) => place.name);

async function skipNearBank(device) {
  for (const word of ['South', 'North', 'Bridge']) await skipPlace(device, findPlace(word));
}

test('the nearest targets are the nearest on foot', async () => {
  assert.deepEqual(listNearestNames(await startRiverWalk()), [
    'South Museum',
    'North Museum',
    'Bridge Museum',
  ]);
});

test('a place on an islet is never a target', async () => {
  const device = await startRiverWalk();
  await skipNearBank(device);

  assert.ok(findPlace('Island'));
  assert.deepEqual(listNearestNames(device), ['Far Bank Castle']);
});

test('a place on an islet is never planned', async () => {
  const { markers, network } = (await startRiverWalk()).account.places.store.getState();
  const request = { start: RIVER_START, mode: 'walk', minutes: 90, isDiscovered: () => false };

  assert.deepEqual(listNames(planOuting({ ...request, places: markers, network }).stops), [
    'South Museum',
    'North Museum',
    'Bridge Museum',
    'Far Bank Castle',
  ]);
});

test('the watch shows the distance on foot', async () => {
  const device = await startRiverWalk();
  await skipNearBank(device);
  const { activity } = createSnapshot({ account: device.account, timeMs: device.clock.timeMs });

  assert.equal(activity.targets[0].distance, '1.8 km');
});

test('the network is loaded from the phone after a restart with no connection', async () => {
  const device = await startRiverWalk();
  await device.launchApp();
  await standStill(device);

  assert.ok(device.account.places.store.getState().network);
});

test('skipping a stop reorders the rest by the way on foot', async () => {
  const device = await startRiverWalk();
  await startOuting(device, ['South', 'Far', 'Bridge'].map(findPlace));
  await skipPlace(device, findPlace('South'));

  assert.deepEqual(listNames(getOuting(device).remainingStops), [
    'Bridge Museum',
    'Far Bank Castle',
  ]);
});

test('skipping a stop keeps an order that the user chose', async () => {
  const device = await startRiverWalk();
  const stops = ['South', 'Far', 'Bridge'].map(findPlace).map(markerOf);
  device.account.guide.itinerary.startOuting({ stops, hasFixedOrder: true });
  await skipPlace(device, findPlace('South'));

  assert.deepEqual(listNames(getOuting(device).remainingStops), [
    'Far Bank Castle',
    'Bridge Museum',
  ]);
});

async function listCastleCuesOnWalkTo(spot) {
  const device = await startRiverWalk();
  await choosePlace(device, findPlace('Far'));
  device.account.settings.setState({ voice: true });
  await device.waitUntilIdle();
  await walkTo(device, at(spot));
  return device.speech.utterances.map(({ text }) => text).filter((text) => /castle/i.test(text));
}

test('walking towards the bridge brings no reminder, although the line grows', async () => {
  assert.deepEqual(await listCastleCuesOnWalkTo([-100, 290]), [
    'A castle, 200 metres to the east, about 1.8 kilometres on foot.',
  ]);
});

test('walking away from the bridge brings a reminder', async () => {
  assert.match((await listCastleCuesOnWalkTo([-100, -150]))[1], /about 1\.9 kilometres on foot/);
});

test('a way that jumps between two fixes grows only by the distance moved', () => {
  const limitGrowth = createGrowthLimiter(at([0, 0]), 500);
  assert.equal(Math.round(limitGrowth(at([5, 0]), 900)), 505);
});
