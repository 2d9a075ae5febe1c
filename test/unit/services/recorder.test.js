import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { HOUR_MS, MAX_ACTIVITY_MS, MAX_FIXES } from '../../../functions/game/rules.js';
import { CITY_CENTER, createWalk } from '../../support/device.js';
import {
  countRequests,
  finishRecording,
  getRecorderState,
  launchDevice,
  launchDeviceInCity,
  listActivityKeys,
  listTimestamps,
  readServerTrack,
  recordActivity,
  startRecording,
} from '../../support/device/scenarios.js';
import { trackOf } from '../../support/tracks.js';

const readStoredTrack = (device) => device.account.recorder.readTrack(getRecorderState(device).id);

test('two concurrent starts create one activity', async () => {
  const device = await launchDevice();
  const { startActivity } = device.account.recorder;

  await Promise.all([startActivity('walk'), startActivity('bike')]);

  assert.equal(getRecorderState(device).mode, 'walk');
  assert.equal(listActivityKeys(device).length, 1);
});

for (const [locationPermissions, expectedReason] of [
  [{ foreground: 'denied' }, 'no-permission'],
  [{ servicesEnabled: false }, 'location-off'],
  [{ isPrecise: false }, 'approximate'],
]) {
  test(`startActivity returns "${expectedReason}" and starts nothing`, async () => {
    const device = await launchDevice({ locationPermissions });

    assert.equal(await device.account.recorder.startActivity('walk'), expectedReason);
    assert.equal(getRecorderState(device).status, 'idle');
    assert.equal(device.location.isTaskRunning, false);
  });
}

test('approximate location still provides a position for the map', async () => {
  const device = await launchDeviceInCity([], { locationPermissions: { isPrecise: false } });

  assert.equal(device.services.locationTracker.store.getState().position.lat, CITY_CENTER.lat);
});

test('requesting a blocked permission opens the system settings', async () => {
  const device = await launchDevice({ locationPermissions: { foreground: 'blocked' } });

  await device.services.locationTracker.requestPermission('foreground');

  assert.equal(device.appState.settingsOpenCount, 1);
});

test('startActivity returns "open-app" in the background', async () => {
  const device = await launchDevice();
  await device.setActive(false);

  assert.equal(await device.account.recorder.startActivity('walk'), 'open-app');
});

test('without background permission, only fixes received in the foreground are recorded', async () => {
  const device = await launchDevice({ locationPermissions: { background: 'denied' } });
  const fixes = createWalk(device, 100);
  await startRecording(device, fixes.slice(0, 20));

  await device.setActive(false);
  await device.deliverFixes(fixes.slice(20, 40));
  await device.setActive(true);
  await device.deliverFixes(fixes.slice(40));

  assert.equal(getRecorderState(device).source, 'foreground');
  assert.equal(getRecorderState(device).fixCount, fixes.length - 20);
});

test('duplicate and reordered batches upload each fix once, in order', async () => {
  const device = await launchDevice();
  const fixes = createWalk(device, 100);

  const activityId = await recordActivity(device, [...fixes.toReversed(), ...fixes]);

  assert.deepEqual(
    listTimestamps(await readServerTrack(device, activityId)),
    listTimestamps(fixes),
  );
});

test('a cached fix from before the start is dropped', async () => {
  const device = await launchDevice();

  await startRecording(device, [{ ...CITY_CENTER, t: device.clock.timeMs - 1 }]);

  assert.equal(getRecorderState(device).fixCount, 0);
});

test('a fix with a NaN coordinate is dropped', async () => {
  const device = await launchDevice();

  await startRecording(device, [{ lat: NaN, lon: 10, t: device.clock.timeMs + 1 }]);

  assert.equal(getRecorderState(device).fixCount, 0);
});

test('movement during a pause adds no distance and no connecting line', async () => {
  const device = await launchDevice();
  await startRecording(device, createWalk(device, 100));

  await device.account.recorder.pauseActivity();
  await device.deliverFixes(createWalk(device, 400, moveBy(CITY_CENTER, 100, 90)));
  await device.account.recorder.resumeActivity();
  await device.deliverFixes(createWalk(device, 100, moveBy(CITY_CENTER, 500, 90)));

  const { validM, route } = getRecorderState(device);
  assert.ok(Math.abs(validM - 200) < 5, `validM is ${validM}`);
  assert.equal(route.length, 2);
});

test('a location task stopped by the OS is restarted in a new segment', async () => {
  const device = await launchDevice();
  const fixes = createWalk(device, 100);
  await startRecording(device, fixes.slice(0, 30));

  device.location.isTaskRunning = false;
  await device.deliverFixes(fixes.slice(30));

  assert.equal(device.location.isTaskRunning, true);
  assert.notEqual(getRecorderState(device).restartedAt, null);
  assert.equal((await readStoredTrack(device)).at(-1).segment, 1);
});

test('a location task that cannot restart in the background raises one notification', async () => {
  const device = await launchDevice();
  await startRecording(device, createWalk(device, 50));
  await device.setActive(false);

  device.location.isTaskRunning = false;
  await device.advanceTime(60_000);

  assert.deepEqual(
    device.notifications.shown.map(({ id }) => id),
    ['recording'],
  );
});

test('recording makes no network request', async () => {
  const device = await launchDeviceInCity([]);
  const initialRequestCount = countRequests(device);

  await startRecording(device, createWalk(device, 1000));

  assert.equal(countRequests(device), initialRequestCount);
});

test('finishActivity stops the location task', async () => {
  const device = await launchDevice();

  await recordActivity(device, createWalk(device, 100));

  assert.equal(device.location.isTaskRunning, false);
});

test('finishActivity uploads the overriding mode', async () => {
  const device = await launchDevice();
  await startRecording(device, createWalk(device, 100));

  await finishRecording(device, { mode: 'bike' });

  assert.equal(device.server.calls[0].data.mode, 'bike');
});

test('a discarded activity is deleted and never uploaded', async () => {
  const device = await launchDevice();
  await startRecording(device, createWalk(device, 200));

  await device.account.recorder.discardActivity();
  await device.launchApp();

  assert.deepEqual(listActivityKeys(device), []);
  assert.deepEqual(device.server.calls, []);
});

test('a recording finishes automatically within MAX_ACTIVITY_MS', async () => {
  const device = await launchDevice();
  const start = { ...CITY_CENTER, t: device.clock.timeMs };
  const fixes = trackOf(start, [{ metres: 75_000, kmh: 3, everyS: 60 }]);

  const track = await readServerTrack(device, await startRecording(device, fixes));

  assert.equal(getRecorderState(device).status, 'idle');
  assert.ok(track.at(-1).t - track[0].t <= MAX_ACTIVITY_MS);
  assert.ok(track.at(-1).t - track[0].t > MAX_ACTIVITY_MS - HOUR_MS);
});

test('a paused recording finishes automatically after MAX_ACTIVITY_MS', async () => {
  const device = await launchDevice();
  await startRecording(device, createWalk(device, 100));
  await device.account.recorder.pauseActivity();

  await device.advanceTime(MAX_ACTIVITY_MS);

  assert.equal(getRecorderState(device).status, 'idle');
  assert.equal(device.server.calls.length, 1);
});

test('a recording finishes automatically at MAX_FIXES', async () => {
  const device = await launchDevice({ isOnline: false });
  const start = { ...CITY_CENTER, t: device.clock.timeMs };
  const fixes = trackOf(start, [{ metres: 70_000, kmh: 5, everyS: 0.5 }]);

  const activityId = await startRecording(device, fixes, { batchSize: 30_000 });

  assert.equal(getRecorderState(device).status, 'idle');
  assert.equal((await device.account.recorder.readTrack(activityId)).length, MAX_FIXES);
});

test('the live distance does not decrease when the user stops just after starting', async () => {
  const device = await launchDevice();
  const start = { ...CITY_CENTER, t: device.clock.timeMs + 1000 };

  await startRecording(device, trackOf(start, [{ metres: 60, kmh: 5 }, { standS: 30 }]), {
    batchSize: 1,
  });

  assert.ok(getRecorderState(device).totalM >= 55);
});
