import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../functions/game/geo.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { createWalk } from '../support/device.js';
import {
  getQueueItems,
  launchDevice,
  recordActivity,
  startRecording,
} from '../support/device/scenarios.js';
import { assertRefused, MORNING, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';

const PLACES = [80, 1100].map((distanceM) => placeAt(moveBy(TOWN_SQUARE, distanceM, 90)));
// 12 for the distance and 50 for each place.
const WALK_POINTS = 112;
const TODAY = '2027-02-03';

/** Launches at MORNING, with both of the phone's clocks `errorMs` ahead. */
async function launchWithClockError(errorMs, { accountAgeMs = 0 } = {}) {
  const emulator = openServer(MORNING - accountAgeMs);
  const [city, explorer] = await Promise.all([emulator.addCity(PLACES), emulator.addExplorer()]);
  emulator.passTime(MORNING);
  const device = await launchDevice({ emulator, uid: explorer.uid });
  [device.clock.errorMs, device.location.errorMs] = [errorMs, errorMs];
  await device.deliverFixes(createWalk(device, 0));
  return { emulator, city, explorer, device };
}

const recordWalk = (device) => recordActivity(device, createWalk(device, 1250));

async function recordOfflineThenSetClock(device, errorMs, { shouldRestart = false } = {}) {
  await device.setOnline(false);
  await recordWalk(device);
  if (shouldRestart) device.restartPhone();
  else device.killApp();
  device.clock.errorMs = errorMs;
  await device.advanceTime(2 * HOUR_MS);
  await device.setOnline(true);
  await device.launchApp();
}

async function assertScoredToday(explorer) {
  const { spendablePoints, lastActiveDate } = await explorer.profile();
  assert.deepEqual([spendablePoints, lastActiveDate], [WALK_POINTS, TODAY]);
}

for (const [title, errorMs] of Object.entries({ slow: -DAY_MS, fast: DAY_MS })) {
  test(`a new account’s walk on a phone that is a day ${title} counts in full, today`, async () => {
    const { device, explorer } = await launchWithClockError(errorMs);

    await recordWalk(device);

    await assertScoredToday(explorer);
  });
}

test('a discovery on a phone that is a day slow is confirmed during the walk', async () => {
  const { device, explorer } = await launchWithClockError(-DAY_MS);

  await startRecording(device, createWalk(device, 200));

  assert.equal((await explorer.profile()).totalPoints, 50);
  assert.deepEqual(getQueueItems(device), []);
});

test('a clock set to yesterday and corrected before the upload buys no streak day', async () => {
  const { device, explorer } = await launchWithClockError(-DAY_MS, { accountAgeMs: 7 * DAY_MS });

  await recordOfflineThenSetClock(device, 0);

  await assertScoredToday(explorer);
});

test('a clock that goes wrong only after the walk does not move it', async () => {
  const { device, explorer } = await launchWithClockError(0, { accountAgeMs: 7 * DAY_MS });

  await recordOfflineThenSetClock(device, DAY_MS);

  await assertScoredToday(explorer);
});

// The errors of the phone and the receiver during the walk, and of the phone after the restart.
const RESTART_CASES = {
  'a slow phone is corrected': [-DAY_MS, 0, 0],
  'a fast phone is corrected': [DAY_MS, 0, 0],
  'a slow phone stays slow': [-DAY_MS, 0, -DAY_MS],
  'both clocks stay slow': [-DAY_MS, -DAY_MS, -DAY_MS],
  'both clocks stay fast': [DAY_MS, DAY_MS, DAY_MS],
  'a correct phone is set ahead': [0, 0, DAY_MS],
  'a correct phone is set back': [0, 0, -DAY_MS],
  'the receiver was 1,024 weeks behind': [0, -1024 * 7 * DAY_MS, 0],
};

for (const [title, [phoneMs, receiverMs, laterPhoneMs]] of Object.entries(RESTART_CASES)) {
  test(`a walk counts today if the phone restarts before the upload and ${title}`, async () => {
    const { device, explorer } = await launchWithClockError(phoneMs);
    device.location.errorMs = receiverMs;

    await recordOfflineThenSetClock(device, laterPhoneMs, { shouldRestart: true });

    await assertScoredToday(explorer);
  });
}

test('a request that took 10 minutes is refused for now, so the delay moves no walk', async () => {
  const { device, explorer } = await launchWithClockError(0);
  const track = createWalk(device, 1250);

  const submission = explorer.submit(track, { sentAt: track.at(-1).t - 10 * MINUTE_MS });

  await assert.rejects(submission, { reason: 'clock-unconfirmed', passing: true });
});

test('a clock set into a past window buys no multiplier', async () => {
  const { emulator, city, device, explorer } = await launchWithClockError(-HOUR_MS, {
    accountAgeMs: DAY_MS,
  });
  await emulator.openWindow(city, 2, MORNING - HOUR_MS);

  await recordWalk(device);

  await assertScoredToday(explorer);
});

test('a walk during a window earns its multiplier on a phone that is an hour slow', async () => {
  const { emulator, city, device, explorer } = await launchWithClockError(-HOUR_MS);
  await emulator.openWindow(city, 2, MORNING);

  await recordWalk(device);

  assert.equal((await explorer.profile()).spendablePoints, 25 + 2 * 100);
});

test('a track dated after its own sentAt is from the future', async () => {
  const { device, explorer } = await launchWithClockError(0);
  const track = createWalk(device, 1250);

  const submission = explorer.submit(track, {
    sentAt: track.at(-1).t - HOUR_MS,
    clockErrorMs: HOUR_MS,
  });

  await assertRefused(submission, 'from-the-future');
});

test('a track dated 31 days before its sentAt is too old', async () => {
  const { device, explorer } = await launchWithClockError(0);

  const activity = await explorer.submit(createWalk(device, 1250), {
    sentAt: MORNING + 31 * DAY_MS,
  });

  assert.equal(activity.reason, 'too-old');
});
