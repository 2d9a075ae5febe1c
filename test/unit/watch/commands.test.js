import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { COMMAND_TIMEOUT_MS } from '../../../watch/services/dispatcher.js';
import { startWatchLink } from '../../../watch/services/index.js';
import { CITY_CENTER } from '../../support/device.js';
import { getRecorderState, listServerActivities } from '../../support/device/scenarios.js';
import { trackOf } from '../../support/tracks.js';
import { launchAndWalk, launchWatchDevice } from './watchDevice.js';

for (const [type, mode] of Object.entries({ 'start-walk': 'walk', 'start-ride': 'bike' })) {
  test(`${type} starts recording in ${mode} mode`, async () => {
    const { device, watch } = await launchWatchDevice();
    await watch.sendCommand(type);

    assert.equal(getRecorderState(device).mode, mode);
  });
}

test('an acknowledgement has the command id and the resulting state', async () => {
  const { watch } = await launchWatchDevice();
  const command = watch.createCommand('start-walk');
  const { commandId, refusal, snapshot } = await watch.sendMessage(command);

  assert.deepEqual([commandId, refusal, snapshot.state], [command.id, null, 'recording']);
});

test('pause, resume and finish work while the phone app is in the background', async () => {
  const { device, watch } = await launchAndWalk(100);
  await device.setActive(false);

  assert.equal((await watch.sendCommand('pause')).snapshot.state, 'paused');
  assert.equal((await watch.sendCommand('resume')).snapshot.state, 'recording');
  assert.equal((await watch.sendCommand('finish')).snapshot.state, 'idle');
  assert.equal((await listServerActivities(device)).length, 1);
});

describe('a start while the phone refuses a background start', () => {
  async function startInBackground() {
    const { device, watch } = await launchWatchDevice();
    await device.setActive(false);
    const reply = await watch.sendCommand('start-ride');
    return { device, reply, notification: device.notifications.shown.at(-1) };
  }

  test('the watch says to open the phone app', async () => {
    const { reply } = await startInBackground();

    assert.deepEqual(reply.refusal, {
      reason: 'open-app',
      text: 'Open Cobblehop on your phone to set off.',
    });
    assert.equal(reply.snapshot.state, 'idle');
  });

  test('a tap on the notification starts the activity once the app is active', async () => {
    const { device, notification } = await startInBackground();
    await device.notifications.openNotification(notification);
    await device.setActive(true);

    assert.equal(getRecorderState(device).mode, 'bike');
  });

  test('a tap that launches the app starts the activity', async () => {
    const { device, notification } = await startInBackground();
    const services = await device.launchApp();
    await device.notifications.openNotification(notification);
    startWatchLink(services);
    await device.waitUntilIdle();

    assert.equal(getRecorderState(device).mode, 'bike');
  });

  test('a tap that cannot start the activity shows the reason', async () => {
    const { device, notification } = await startInBackground();
    device.location.permissions.servicesEnabled = false;
    await device.notifications.openNotification(notification);
    await device.setActive(true);

    assert.match(device.services.uiEvents.store.getState().toast.text, /Switch on location/);
  });

  test('opening the app without a tap starts nothing', async () => {
    const { device } = await startInBackground();
    await device.setActive(true);

    assert.equal(getRecorderState(device).status, 'idle');
  });
});

describe('refusals', () => {
  const PERMISSIONS_BY_REASON = {
    'no-permission': { foreground: 'blocked' },
    'location-off': { servicesEnabled: false },
    approximate: { isPrecise: false },
  };
  for (const [reason, locationPermissions] of Object.entries(PERMISSIONS_BY_REASON)) {
    test(`a start is refused with ${reason}`, async () => {
      const { watch } = await launchWatchDevice({ locationPermissions });

      assert.equal((await watch.sendCommand('start-walk')).refusal.reason, reason);
    });
  }

  test('a start is refused when signed out', async () => {
    const { device, watch } = await launchWatchDevice();
    await device.services.session.signOut();

    assert.equal((await watch.sendCommand('start-walk')).refusal.reason, 'signed-out');
  });

  test('a start is refused for an account that has no profile', async () => {
    const { device, watch } = await launchWatchDevice();
    await device.signIn('explorer-2');

    assert.equal((await watch.sendCommand('start-walk')).refusal.reason, 'signed-out');
  });

  test('a resume is refused when the location task cannot restart', async () => {
    const { device, watch } = await launchAndWalk(50);
    await watch.sendCommand('pause');
    await device.setActive(false);
    device.location.isTaskRunning = false;
    const { refusal, snapshot } = await watch.sendCommand('resume');

    assert.deepEqual([refusal.reason, snapshot.state], ['open-app', 'paused']);
  });

  test('a finish with full storage is refused and keeps the recording', async () => {
    const { device, watch } = await launchAndWalk(50);
    device.storage.shouldFailWrite = () => true;
    device.storage.shouldFailRemove = () => true;
    const { refusal, snapshot } = await watch.sendCommand('finish');

    assert.deepEqual([refusal.reason, snapshot.state], ['storage-full', 'recording']);
  });

  test('a walk at cycling speed must be finished on the phone', async () => {
    const { device, watch } = await launchAndWalk(0);
    const start = { ...CITY_CENTER, t: device.clock.timeMs + 1000 };
    await device.deliverFixes(trackOf(start, [{ metres: 2000, kmh: 18 }]), { batchSize: 50 });

    assert.equal((await watch.sendCommand('finish')).refusal.reason, 'looks-like-ride');
  });

  test('an unexpected error is answered with a refusal', async (t) => {
    const { device, watch } = await launchAndWalk(0);
    t.mock.method(console, 'error', () => {});
    t.mock.method(device.account.recorder, 'pauseActivity', () => Promise.reject(new Error()));

    assert.equal((await watch.sendCommand('pause')).refusal.reason, 'failed');
  });

  test('a command of another protocol version is refused', async () => {
    const { watch } = await launchWatchDevice();
    const reply = await watch.sendCommand('start-walk', { version: 2 });

    assert.equal(reply.refusal.reason, 'unsupported-version');
  });
});

describe('repeated and stale commands', () => {
  test('a repeated pause is acknowledged without pausing again', async () => {
    const { watch } = await launchAndWalk(0);
    const pauseCommand = watch.createCommand('pause');
    await watch.sendMessage(pauseCommand);
    await watch.sendCommand('resume');
    const { refusal, snapshot } = await watch.sendMessage(pauseCommand);

    assert.deepEqual([refusal, snapshot.state], [null, 'recording']);
  });

  test('a refused start that arrives twice at once raises one notification', async () => {
    const { device, watch } = await launchWatchDevice();
    await device.setActive(false);
    const command = watch.createCommand('start-walk');
    await Promise.all([watch.sendMessage(command), watch.sendMessage(command)]);

    assert.equal(device.notifications.shown.length, 1);
  });

  test('a command that arrives after the timeout is stale', async () => {
    const { device, watch } = await launchWatchDevice();
    const command = watch.createCommand('start-walk');
    await device.advanceTime(COMMAND_TIMEOUT_MS + 1);

    assert.equal((await watch.sendMessage(command)).refusal.reason, 'stale');
  });

  test('a command that arrives after a later one is stale', async () => {
    const { device, watch } = await launchAndWalk(0);
    const resumeCommand = watch.createCommand('resume');
    await device.advanceTime(1000);
    await watch.sendCommand('pause');

    assert.equal((await watch.sendMessage(resumeCommand)).refusal.reason, 'stale');
  });

  test('a command for an earlier activity is stale', async () => {
    const { device, watch } = await launchAndWalk(0);
    const finishCommand = watch.createCommand('finish');
    await device.account.recorder.discardActivity();
    await device.account.recorder.startActivity('bike');

    assert.equal((await watch.sendMessage(finishCommand)).refusal.reason, 'stale');
  });
});
