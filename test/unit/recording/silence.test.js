import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '../../../functions/game/rules.js';
import { getMainProblem } from '../../../services/recorder/problems.js';
import { createWalk } from '../../support/device.js';
import {
  finishRecording,
  getQueueItems,
  getRecorderState,
  launchDevice,
  startRecording,
} from '../../support/device/scenarios.js';

const countAlerts = ({ notifications }) => notifications.shown.length;
const getProblem = (device) => getMainProblem(getRecorderState(device));

async function startWalk({ isActive = false, ...options } = {}) {
  const device = await launchDevice(options);
  await startRecording(device, []);
  await device.setActive(isActive);
  await continueWalk(device, 100);
  return device;
}

function continueWalk(device, distanceM) {
  const { position } = device.services.locationTracker.store.getState();
  return device.deliverFixes(createWalk(device, distanceM, position ?? undefined));
}

async function readSegmentEnds(device) {
  await device.setOnline(false);
  await finishRecording(device);
  return getQueueItems(device)[0].payload.segmentEnds;
}

for (const os of ['android', 'ios']) {
  describe(`the stop alert on ${os}`, () => {
    test('is shown within 5 minutes of the last fix', async () => {
      const device = await startWalk({ os });

      await device.advanceTime(5 * MINUTE_MS);

      assert.equal(countAlerts(device), 1);
    });

    test('is shown after a kill', async () => {
      const device = await startWalk({ os });

      device.killApp();
      await device.advanceTime(5 * MINUTE_MS);

      assert.equal(countAlerts(device), 1);
    });

    test('is not repeated by time, a look at the screen or a relaunch', async () => {
      const device = await startWalk({ os });

      await device.advanceTime(15 * MINUTE_MS);
      await device.setActive(true);
      await device.setActive(false);
      await device.advanceTime(15 * MINUTE_MS);
      await device.launchApp({ isActive: false });
      await device.advanceTime(15 * MINUTE_MS);

      assert.equal(countAlerts(device), 1);
    });

    test('is not shown while fixes arrive', async () => {
      const device = await startWalk({ os });

      await continueWalk(device, 1000);

      assert.equal(countAlerts(device), 0);
    });
  });
}

test('an inexact alarm also shows the alert within 5 minutes', async () => {
  const device = await launchDevice({ os: 'android' });
  device.notifications.hasExactAlarms = false;
  await startRecording(device, []);

  await device.advanceTime(5 * MINUTE_MS);

  assert.equal(countAlerts(device), 1);
});

test('a 2-minute tunnel shows no alert', async () => {
  const device = await startWalk();

  await device.advanceTime(2 * MINUTE_MS);
  await continueWalk(device, 500);

  assert.equal(countAlerts(device), 0);
});

test('a task throttled to a fix every 15 minutes shows one alert', async () => {
  const device = await startWalk({ os: 'android' });

  for (let count = 0; count < 4; count++) {
    await device.advanceTime(15 * MINUTE_MS);
    await continueWalk(device, 0);
  }

  assert.equal(countAlerts(device), 1);
});

for (const commandName of ['pauseActivity', 'finishActivity', 'discardActivity']) {
  test(`no alert follows ${commandName}, even after a kill`, async () => {
    const device = await startWalk();

    await device.account.recorder[commandName]();
    device.killApp();
    await device.advanceTime(HOUR_MS);

    assert.equal(countAlerts(device), 0);
  });
}

test('the alert is removed when fixes return', async () => {
  const device = await startWalk();
  await device.advanceTime(10 * MINUTE_MS);

  await continueWalk(device, 50);

  assert.equal(device.notifications.visibleIds.size, 0);
});

test('a second silence shows a second alert', async () => {
  const device = await startWalk();
  await device.advanceTime(10 * MINUTE_MS);
  await continueWalk(device, 50);

  await device.advanceTime(5 * MINUTE_MS);

  assert.equal(countAlerts(device), 2);
});

describe('a task that is registered but delivers nothing', () => {
  for (const [os, isActive] of [
    ['android', true],
    ['ios', true],
    ['ios', false],
  ]) {
    test(`is restarted with no distance lost (${os}, isActive ${isActive})`, async () => {
      const device = await startWalk({ os, isActive });

      device.location.isTaskStalled = true;
      await continueWalk(device, 200);

      assert.equal(device.location.isTaskStalled, false);
      assert.ok(getRecorderState(device).validM > 285);
    });
  }

  test('is restarted on Android when the app is opened', async () => {
    const device = await startWalk({ os: 'android' });
    device.location.isTaskStalled = true;
    await device.advanceTime(5 * MINUTE_MS);

    await device.setActive(true);

    assert.equal(device.location.isTaskStalled, false);
  });
});

describe('the main problem', () => {
  test('is "silent" after a minute without fixes', async () => {
    const device = await startWalk({ isActive: true });

    await device.advanceTime(MINUTE_MS + 5000);

    assert.equal(getProblem(device), 'silent');
  });

  test('is cleared by the next fix', async () => {
    const device = await startWalk({ isActive: true });
    await device.advanceTime(2 * MINUTE_MS);

    await continueWalk(device, 0);

    assert.equal(getProblem(device), null);
  });

  test('is a revoked permission rather than the silence that it causes', async () => {
    const device = await startWalk({ isActive: true });

    device.location.permissions.foreground = 'blocked';
    await device.advanceTime(2 * MINUTE_MS);

    assert.equal(getProblem(device), 'no-permission');
  });
});

test('a permission that is revoked and granted again ends a segment as "tracking-stopped"', async () => {
  const device = await startWalk({ isActive: true });
  device.location.permissions.foreground = 'blocked';
  await device.advanceTime(MINUTE_MS);

  device.location.permissions.foreground = 'granted';
  await continueWalk(device, 50);

  assert.deepEqual(await readSegmentEnds(device), ['tracking-stopped', null]);
});

describe('without background permission', () => {
  async function leaveScreen(durationMs) {
    const locationPermissions = { background: 'denied' };
    const device = await startWalk({ os: 'android', isActive: true, locationPermissions });
    await device.setActive(false);
    await device.advanceTime(durationMs);
    return device;
  }

  test('leaving the screen shows one alert that names the cause', async () => {
    const device = await leaveScreen(15 * MINUTE_MS);

    assert.equal(countAlerts(device), 1);
    assert.match(device.notifications.shown[0].body, /only while it’s open/);
  });

  test('a system dialog of a few seconds shows no alert', async () => {
    const device = await leaveScreen(5000);

    await device.setActive(true);
    await continueWalk(device, 100);

    assert.equal(countAlerts(device), 0);
  });

  test('the time off screen ends a segment as "off-screen"', async () => {
    const device = await leaveScreen(MINUTE_MS);

    await device.setActive(true);

    assert.deepEqual(await readSegmentEnds(device), ['off-screen', null]);
  });
});

describe('a recording that is killed and reopened', () => {
  async function reopenAfter(durationMs) {
    const device = await startWalk();
    device.killApp();
    await device.advanceTime(durationMs);
    await device.launchApp();
    return device;
  }

  test('within a minute is no longer shown as interrupted once it records', async () => {
    const device = await reopenAfter(30_000);
    const { fixCount } = getRecorderState(device);

    await continueWalk(device, 0);

    const state = getRecorderState(device);
    assert.deepEqual([state.isInterrupted, state.fixCount], [false, fixCount + 1]);
  });

  test('later stays paused when the screen goes off', async () => {
    const device = await reopenAfter(2 * MINUTE_MS);
    const { fixCount } = getRecorderState(device);

    await device.setActive(false);
    await continueWalk(device, 500);

    assert.deepEqual([getRecorderState(device).fixCount, countAlerts(device)], [fixCount, 0]);
  });

  test('ends a segment as "app-closed", where a pause ends one as "paused"', async () => {
    const device = await reopenAfter(2 * MINUTE_MS);

    await device.account.recorder.resumeActivity();
    await device.account.recorder.pauseActivity();

    assert.deepEqual(await readSegmentEnds(device), ['app-closed', 'paused']);
  });
});
