import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/game/rules.js';
import { getElapsedMs } from '../../../services/recorder/reducer.js';
import { CITY_CENTER, createPlace, createWalk } from '../../support/device.js';
import {
  finishRecording,
  getRecorderState,
  launchDevice,
  launchDeviceInCity,
  listServerActivities,
  listTimestamps,
  readServerTrack,
  startRecording,
} from '../../support/device/scenarios.js';

const WALK_M = 1250;
const PLACES = [100, 1100].map((distanceM) => createPlace(moveBy(CITY_CENTER, distanceM, 90)));

// The errors of the phone's clock and the receiver's, from the start or from halfway.
const CLOCK_CASES = {
  'fixes dated 1,024 weeks back': { start: [0, -1024 * 7 * DAY_MS] },
  'fixes an hour behind': { start: [0, -HOUR_MS] },
  'fixes 5 minutes behind': { start: [0, -5 * MINUTE_MS] },
  'fixes an hour ahead': { start: [0, HOUR_MS] },
  'a phone that is a day slow': { start: [-DAY_MS, 0] },
  'both clocks a day slow': { start: [-DAY_MS, -DAY_MS] },
  'the phone set back 2 minutes': { halfway: [-2 * MINUTE_MS, 0] },
  'the receiver set back 2 minutes': { halfway: [0, -2 * MINUTE_MS] },
  'both clocks set back 2 minutes': { halfway: [-2 * MINUTE_MS, -2 * MINUTE_MS] },
  'both clocks corrected by 2 days': { start: [-2 * DAY_MS, -2 * DAY_MS], halfway: [0, 0] },
};

async function walkWithClocks(
  { start = [0, 0], halfway = start },
  { os, isActive, places = PLACES },
) {
  const device = await launchDeviceInCity(places, { os });
  const fixes = createWalk(device, WALK_M);
  [device.clock.errorMs, device.location.errorMs] = start;
  await startRecording(device, []);
  await device.setActive(isActive);
  await device.deliverFixes(fixes.slice(0, 453), { batchSize: 3 });
  [device.clock.errorMs, device.location.errorMs] = halfway;
  await device.waitUntilIdle();
  await device.deliverFixes(fixes.slice(453), { batchSize: 3 });
  await finishRecording(device);
  return device;
}

for (const os of ['android', 'ios']) {
  for (const isActive of [true, false]) {
    describe(`on ${os}, ${isActive ? 'on' : 'off'} screen`, () => {
      for (const [title, errors] of Object.entries(CLOCK_CASES)) {
        test(`a walk with ${title} scores in full, at the true time`, async () => {
          const device = await walkWithClocks(errors, { os, isActive });

          const [{ validKm, points, endedAt }] = listServerActivities(device);
          assert.ok(Math.abs(validKm * 1000 - WALK_M) <= 5, `validKm is ${validKm}`);
          assert.equal(points, 12);
          // iOS measures the step on the last known position, which here is up to a batch old.
          const maxErrorMs = os === 'ios' && !isActive && errors.halfway?.[1] < 0 ? 3000 : 0;
          assert.ok(Math.abs(endedAt - device.clock.timeMs) <= maxErrorMs, `endedAt is ${endedAt}`);
          assert.equal(device.account.discoveries.store.getState().unseenEntries.length, 2);
        });
      }
    });
  }
}

for (const os of ['android', 'ios']) {
  test(`on ${os}, off screen, a place just after the clock is set back is revealed`, async () => {
    const places = [createPlace(moveBy(CITY_CENTER, 710, 90))];
    const errors = CLOCK_CASES['both clocks set back 2 minutes'];

    const device = await walkWithClocks(errors, { os, isActive: false, places });

    assert.equal(device.account.discoveries.store.getState().unseenEntries.length, 1);
  });
}

test('on android, off screen, a clock set back a day does not end the route', async () => {
  const device = await walkWithClocks(
    { halfway: [-DAY_MS, -DAY_MS] },
    { os: 'android', isActive: false },
  );

  const [{ id }] = listServerActivities(device);
  assert.ok((await readServerTrack(device, id)).length > 890);
});

test('on ios, off screen, a walk with the clock set back an hour keeps its distance and reveals', async () => {
  const device = await walkWithClocks(
    { halfway: [-HOUR_MS, -HOUR_MS] },
    { os: 'ios', isActive: false },
  );

  assert.equal(listServerActivities(device)[0].points, 12);
  assert.equal(device.account.discoveries.store.getState().unseenEntries.length, 2);
});

test('setting the clock does not move the stopwatch', async () => {
  const device = await launchDevice();
  await startRecording(device, []);
  await device.advanceTime(10_000);

  device.clock.errorMs = HOUR_MS;

  assert.equal(getElapsedMs(getRecorderState(device), device.account.recorder.getTimeMs()), 10_000);
});

test('a pause excludes the right fixes when the receiver is 5 minutes behind', async () => {
  const device = await launchDevice();
  device.location.errorMs = -5 * MINUTE_MS;
  const fixes = createWalk(device, 300);
  const activityId = await startRecording(device, fixes.slice(0, 70));

  await device.account.recorder.pauseActivity();
  await device.deliverFixes(fixes.slice(70, 140));
  await device.account.recorder.resumeActivity();
  await device.deliverFixes(fixes.slice(140));
  await finishRecording(device);

  assert.deepEqual(
    listTimestamps(await readServerTrack(device, activityId)),
    listTimestamps(fixes.toSpliced(70, 70)),
  );
});

test('a clock set back while the app was killed loses no later fix', async () => {
  const device = await launchDevice();
  const fixes = createWalk(device, 300);
  await startRecording(device, fixes.slice(0, 100));
  device.killApp();
  [device.clock.errorMs, device.location.errorMs] = [-HOUR_MS, -HOUR_MS];

  await device.launchApp({ isActive: false });
  await device.deliverFixes(fixes.slice(100));

  assert.equal(getRecorderState(device).fixCount, fixes.length);
});

test('a recording continues after a restart that resets the clock to an earlier year', async () => {
  const device = await launchDevice();
  const fixes = createWalk(device, 300);
  await startRecording(device, fixes.slice(0, 100));
  device.restartPhone();
  device.clock.errorMs = -1000 * DAY_MS;

  await device.launchApp();
  await device.deliverFixes(fixes.slice(100));

  assert.equal(getRecorderState(device).fixCount, fixes.length);
});
