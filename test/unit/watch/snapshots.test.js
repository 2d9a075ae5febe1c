import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { startWatchLink } from '../../../watch/services/index.js';
import { SNAPSHOT_INTERVAL_MS } from '../../../watch/services/publisher.js';
import { createWalk } from '../../support/device.js';
import { METRIC_PATTERN } from '../../support/units.js';
import { createProfile, launchAndWalk, launchWatchDevice, PLACES } from './watchDevice.js';

const getCurrentSnapshot = async (watch) => (await watch.sendCommand('sync')).snapshot;

test('a snapshot has the nearest three targets with category, distance and bearing', async () => {
  const { watch } = await launchAndWalk(0);
  const targets = watch
    .getSnapshot()
    .activity.targets.map((target) => [target.category, target.distance, target.bearingDeg]);

  assert.deepEqual(targets, [
    ['museum', '200 m', 90],
    ['park', '500 m', 0],
    ['castle', '1.2 km', 225],
  ]);
});

test('no snapshot has the name or id of a place before arrival', async () => {
  const { watch } = await launchAndWalk(140);
  const json = JSON.stringify(watch.receivedSnapshots);

  assert.deepEqual(
    PLACES.filter(({ id, name }) => json.includes(name) || json.includes(id)),
    [],
  );
});

test('the first snapshot with a discovery includes its name and its points', async () => {
  const { watch } = await launchAndWalk(250);
  const { activity } = watch.receivedSnapshots.find((snapshot) => snapshot.activity?.discovery);

  assert.deepEqual([activity.discovery.name, activity.points.value], ['Museum of Clocks', '51']);
});

test('a quiet place adds its points without a discovery for the watch to celebrate', async () => {
  const { watch } = await launchAndWalk(250, { places: [{ ...PLACES[0], isQuiet: true }] });
  const { activity } = await getCurrentSnapshot(watch);

  assert.equal(activity.points.value, '52');
  assert.ok(watch.receivedSnapshots.every((snapshot) => !snapshot.activity?.discovery));
});

for (const type of ['start-walk', 'start-ride']) {
  test(`with miles chosen, no message after ${type} is metric`, async () => {
    const { device, watch } = await launchWatchDevice();
    device.account.settings.setState({ units: 'mi' });
    const startReply = await watch.sendCommand(type);
    await device.deliverFixes(createWalk(device, 250));
    const finishReply = await watch.sendCommand('finish');
    const json = JSON.stringify([startReply, finishReply, watch.receivedSnapshots]);

    assert.match(json, /"660 ft"/);
    assert.doesNotMatch(json, METRIC_PATTERN);
  });
}

test('a weak signal is reported as a notice', async () => {
  const { device, watch } = await launchAndWalk(0);
  await device.deliverFixes(createWalk(device, 100).map((fix) => ({ ...fix, accuracyM: 60 })));

  assert.equal(watch.getSnapshot().activity.notice, 'Weak GPS signal');
});

test('a recording that was interrupted by a restart is reported as paused', async () => {
  const { device, watch } = await launchAndWalk(50);
  startWatchLink(await device.launchApp());

  assert.equal(watch.getSnapshot().state, 'paused');
});

test('after a pause, the first snapshot on reconnect equals the phone’s state', async () => {
  const { device, watch } = await launchAndWalk(0);
  watch.setInRange(false);
  await device.deliverFixes(createWalk(device, 100));
  await device.account.recorder.pauseActivity();
  await device.advanceTime(60_000);
  const firstIndex = watch.receivedSnapshots.length;
  watch.setInRange(true);
  const { state, activity } = watch.receivedSnapshots[firstIndex];

  assert.equal(state, 'paused');
  assert.deepEqual(activity, (await getCurrentSnapshot(watch)).activity);
});

describe('throttling', () => {
  function listIntervalsMs(snapshots) {
    const times = snapshots.filter(({ activity }) => activity).map(({ sentAt }) => sentAt);
    return [...new Set(times.slice(1).map((timeMs, index) => timeMs - times[index]))];
  }

  test('a fix every second publishes one snapshot per interval', async () => {
    const { watch } = await launchAndWalk(100);

    assert.deepEqual(listIntervalsMs(watch.receivedSnapshots), [SNAPSHOT_INTERVAL_MS]);
  });

  test('fixes publish snapshots while timers are suspended', async (t) => {
    const { device, watch } = await launchWatchDevice();
    t.mock.method(device.services.drivers.clock, 'setTimer', () => () => {});
    await watch.sendCommand('start-walk');
    await device.deliverFixes(createWalk(device, 100));

    assert.deepEqual(listIntervalsMs(watch.receivedSnapshots), [SNAPSHOT_INTERVAL_MS]);
  });

  test('a throttled change is published at the end of the interval', async () => {
    const { device, watch } = await launchAndWalk(0);
    await device.advanceTime(SNAPSHOT_INTERVAL_MS);

    assert.equal(watch.getSnapshot().activity.elapsedMs, SNAPSHOT_INTERVAL_MS);
  });

  test('a pause on the phone is published immediately', async () => {
    const { device, watch } = await launchAndWalk(0);
    await device.account.recorder.pauseActivity();

    assert.equal(watch.getSnapshot().state, 'paused');
  });

  test('a change of units is published immediately', async () => {
    const { device, watch } = await launchAndWalk(0);
    device.account.settings.setState({ units: 'mi' });

    assert.equal(watch.getSnapshot().activity.pace.unit, '/mi');
  });
});

describe('the summary', () => {
  test('an activity finished offline is reported as saved', async () => {
    const { device, watch } = await launchAndWalk(120);
    await device.setOnline(false);
    await watch.sendCommand('finish');

    assert.deepEqual(watch.getSnapshot().summary, {
      title: 'Walk saved',
      points: 'Points to follow',
    });
  });

  test('a scored activity is reported with the server’s points', async () => {
    const { watch } = await launchAndWalk(120);
    await watch.sendCommand('finish');

    assert.deepEqual(watch.getSnapshot().summary, { title: 'Last walk', points: '1 point' });
  });
});

test('a change of language publishes a translated snapshot at once', async () => {
  const { device, watch } = await launchAndWalk(120);
  device.services.languageSetting.setState({ override: 'de' });
  await device.waitUntilIdle();
  const { activity, translations } = watch.getSnapshot();

  assert.deepEqual([activity.distance.label, translations.Finish], ['Strecke', 'Beenden']);
});

describe('changing accounts', () => {
  test('signing out replaces the retained snapshot with one that has no user data', async () => {
    const { device, watch } = await launchAndWalk(250);
    await device.services.session.signOut();
    await device.advanceTime(60_000);
    const { sentAt, ...snapshot } = watch.getSnapshot();

    assert.deepEqual(snapshot, { version: 1, state: 'signed-out', activity: null, summary: null });
  });

  test('the next account does not receive the previous account’s summary', async () => {
    const { device, watch } = await launchAndWalk(120);
    await watch.sendCommand('finish');
    await createProfile(device, 'explorer-2');
    await device.signIn('explorer-2');
    const { state, summary } = watch.getSnapshot();

    assert.deepEqual([state, summary], ['idle', null]);
  });
});
