import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { listMotionReadings } from '../../../functions/game/movement/motion.js';
import { MINUTE_MS } from '../../../functions/game/rules.js';
import { CITY_CENTER, createPlace, createWalk } from '../../support/device.js';
import {
  finishRecording,
  getRecorderState,
  launchDevice,
  launchDeviceInCity,
  readServerTrack,
  recordActivity,
  startRecording,
} from '../../support/device/scenarios.js';
import { trackOf } from '../../support/tracks.js';
import { createTownDriveLegs } from '../movement/fixtures.js';

const MUSEUM = createPlace(moveBy(CITY_CENTER, 1000, 0));

const getDiscoveryState = (device) => device.account.discoveries.store.getState();
const listRevealedIds = (device) =>
  getDiscoveryState(device).unseenEntries.map(({ placeId }) => placeId);
const createTrack = (device, legs) =>
  trackOf({ ...CITY_CENTER, t: device.clock.timeMs + 1000 }, legs);

/** Delivers `fixes` in batches of ten, with a motion reading of `type` every 5 s. */
async function deliverWithReadings(device, fixes, type) {
  for (let index = 0; index < fixes.length; index += 10) {
    await device.motion.emitReading(type);
    await device.advanceTime(5000);
    await device.motion.emitReading(type);
    await device.deliverFixes(fixes.slice(index, index + 10), { batchSize: 10 });
  }
}

async function takeMetroToMuseum() {
  const device = await launchDeviceInCity([MUSEUM]);
  await startRecording(device, createWalk(device, 100));
  await device.account.recorder.pauseActivity();
  await device.advanceTime(5 * MINUTE_MS);
  await device.account.recorder.resumeActivity();
  return device;
}

test('a few steps at a museum reveal it at once', async () => {
  const device = await launchDeviceInCity([MUSEUM]);
  await startRecording(device, createWalk(device, 5, MUSEUM), { batchSize: 1 });

  assert.deepEqual(listRevealedIds(device), [MUSEUM.id]);
});

test('a museum at a metro exit waits for 100 m', async () => {
  const device = await takeMetroToMuseum();
  await device.deliverFixes(createWalk(device, 80, MUSEUM), { batchSize: 5 });

  assert.deepEqual(getDiscoveryState(device), { unseenEntries: [], waitReason: 'distance' });
});

test('a museum at a metro exit is revealed after 100 m', async () => {
  const device = await takeMetroToMuseum();
  await device.deliverFixes(createWalk(device, 115, MUSEUM), { batchSize: 5 });

  assert.deepEqual(
    [listRevealedIds(device), getDiscoveryState(device).waitReason],
    [[MUSEUM.id], null],
  );
});

test('a move between two activities delays the reveal, also after a relaunch', async () => {
  const device = await launchDeviceInCity([MUSEUM]);
  await recordActivity(device, createWalk(device, 100));
  await device.advanceTime(10 * MINUTE_MS);
  await device.launchApp();
  await startRecording(device, createWalk(device, 30, MUSEUM));

  assert.deepEqual(getDiscoveryState(device), { unseenEntries: [], waitReason: 'distance' });
});

test('a place is revealed after an activity that stood at a distant wrong position', async () => {
  const device = await launchDeviceInCity([MUSEUM]);
  const wrongStart = { ...moveBy(CITY_CENTER, 2_000_000, 90), t: device.clock.timeMs + 1000 };
  await recordActivity(device, trackOf(wrongStart, [{ standS: 30 }]));

  await startRecording(device, createTrack(device, [{ metres: 1000, kmh: 5, bearing: 0 }]), {
    batchSize: 10,
  });

  assert.deepEqual(listRevealedIds(device), [MUSEUM.id]);
});

test('the places at the red lights of a drive are not revealed', async () => {
  const legs = createTownDriveLegs(12);
  const lightPlaces = legs.flatMap(({ standS }, index) =>
    standS ? [createPlace(trackOf({ ...CITY_CENTER, t: 0 }, legs.slice(0, index)).at(-1))] : [],
  );
  const device = await launchDeviceInCity(lightPlaces);
  await startRecording(device, createTrack(device, legs), { mode: 'bike', batchSize: 3 });

  assert.deepEqual(getDiscoveryState(device), { unseenEntries: [], waitReason: 'distance' });
});

test('automotive readings take back the live distance of a slow tram', async () => {
  const device = await launchDevice();
  await startRecording(device, [], { mode: 'bike' });
  await deliverWithReadings(device, createTrack(device, [{ metres: 1000, kmh: 22 }]), 'automotive');

  const { validM, warning } = getRecorderState(device);
  assert.deepEqual({ validM, warning }, { validM: 0, warning: 'vehicle' });
});

test('an unchanged reading is uploaded once in 10 s', async () => {
  const device = await launchDevice();
  const activityId = await startRecording(device, []);
  await device.waitUntilIdle();
  await deliverWithReadings(device, createWalk(device, 100).slice(0, 60), 'walking');
  await finishRecording(device);

  assert.equal(listMotionReadings(await readServerTrack(device, activityId)).length, 6);
});

test('motion is not watched without its permission', async () => {
  const device = await launchDevice();
  device.motion.permission = 'denied';
  await startRecording(device, createWalk(device, 10));

  assert.equal(device.motion.isWatched(), false);
});

test('motion is watched again after a relaunch, until the activity is finished', async () => {
  const device = await launchDevice();
  await startRecording(device, createWalk(device, 10));
  await device.launchApp();
  assert.equal(device.motion.isWatched(), true);

  await finishRecording(device);
  assert.equal(device.motion.isWatched(), false);
});
