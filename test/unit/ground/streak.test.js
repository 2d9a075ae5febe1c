import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Refusal } from '../../../functions/game/refusals/index.js';
import { DAY_MS, HOUR_MS } from '../../../functions/game/rules.js';
import { EMPTY_DAY } from '../../../functions/game/streak.js';
import { createWalk } from '../../support/device.js';
import { launchDevice, recordActivity, startRecording } from '../../support/device/scenarios.js';

const TODAY = '2027-02-03';
const PROFILE_PATH = 'profiles/explorer-1';

const listReminders = (device) => device.notifications.shown.filter(({ id }) => id === 'streak');
const getStreakDays = (device) => device.account.days.store.getState().streakDays;

/** 10:00 local time on TODAY. `dayBits` has a bit for each active day of February. */
async function launchWithActiveDays(dayBits = 0b11) {
  const device = await launchDevice({ timeMs: Date.parse(`${TODAY}T10:00:00`) });
  await setActiveDays(device, dayBits);
  return device;
}

async function setActiveDays(device, dayBits, fields) {
  const profile = { dailyGoalKm: 3, activeDays: { '2027-02': dayBits }, ...fields };
  await device.database.setDocument(PROFILE_PATH, profile);
  await device.waitUntilIdle();
}

async function setTodayDistance(device, walkM) {
  const month = { days: { [TODAY]: { ...EMPTY_DAY, walkM } } };
  await device.database.setDocument(`${PROFILE_PATH}/months/2027-02`, month);
  await device.waitUntilIdle();
}

async function recordOffline(device, metres) {
  await device.setOnline(false);
  return recordActivity(device, createWalk(device, metres), { batchSize: 100 });
}

async function closeAppFor(device, durationMs) {
  device.killApp();
  await device.advanceTime(durationMs);
}

test('a closed app gives one reminder, with the distance that is still needed', async () => {
  const device = await launchWithActiveDays();
  await setTodayDistance(device, 420);

  await closeAppFor(device, 3 * DAY_MS);

  assert.deepEqual(
    listReminders(device).map(({ title, body }) => [title, body]),
    [['Your 2-day streak ends at midnight', '600 m or one discovery keeps it going.']],
  );
});

test('opening the app after the reminder does not repeat it', async () => {
  const device = await launchWithActiveDays();
  await closeAppFor(device, 9 * HOUR_MS);

  await device.launchApp();
  await device.advanceTime(DAY_MS);

  assert.equal(listReminders(device).length, 1);
});

const SUPPRESSING_STEPS = {
  'a streak of one day': (device) => setActiveDays(device, 0b10),
  'a day that counts': (device) => setActiveDays(device, 0b111),
  'a waiting walk of 1 km': (device) => recordOffline(device, 1100),
  'an activity in progress': (device) => startRecording(device, createWalk(device, 50)),
  'the switch turned off': (device) => device.account.settings.setState({ streakReminder: false }),
  'a sign-out': (device) => device.signIn(null),
};
for (const [name, applyStep] of Object.entries(SUPPRESSING_STEPS)) {
  test(`no reminder comes with ${name}`, async () => {
    const device = await launchWithActiveDays();
    await applyStep(device);
    await device.waitUntilIdle();

    await closeAppFor(device, 13 * HOUR_MS);

    assert.deepEqual(listReminders(device), []);
  });
}

test('a waiting walk moves the reminder to the next evening', async () => {
  const device = await launchWithActiveDays();

  await recordOffline(device, 1100);

  const { timeMs, title } = device.notifications.scheduled.get('streak');
  assert.equal(timeMs, Date.parse('2027-02-04T18:00:00'));
  assert.equal(title, 'Your 3-day streak ends at midnight');
});

test('the streak counts each day of an offline trip after a relaunch', async () => {
  const device = await launchWithActiveDays();
  await recordOffline(device, 1100);
  await device.advanceTime(DAY_MS);
  await recordOffline(device, 1100);

  await device.launchApp();

  assert.equal(getStreakDays(device), 4);
});

test('a waiting walk adds to the stored distance of its day', async () => {
  const device = await launchWithActiveDays();
  await setTodayDistance(device, 2600);

  await recordOffline(device, 500);

  const { walkM, goalMet, isProvisional } = device.account.days.getDay(TODAY);
  assert.ok(Math.abs(walkM - 3100) <= 5, `${walkM} m`);
  assert.deepEqual([goalMet, isProvisional], [true, true]);
});

test('a refused walk does not count', async () => {
  const device = await launchWithActiveDays();
  device.server.handlers.submitActivity = () => Promise.reject(new Refusal('too-old'));
  await recordOffline(device, 1100);

  await device.setOnline(true);

  assert.equal(getStreakDays(device), 2);
});

test('a scored walk counts as waiting until the profile includes it', async () => {
  const device = await launchWithActiveDays();
  const id = await recordOffline(device, 1100);
  device.server.handlers.submitActivity = () => ({ id, lines: [], trackRevision: 1 });

  await device.setOnline(true);
  assert.equal(device.account.days.getDay(TODAY).isProvisional, true);

  await setActiveDays(device, 0b111, { trackRevision: 1 });
  assert.equal(device.account.days.getDay(TODAY).isProvisional, undefined);
});

test('a scored walk that the cached profile lacks counts after an offline relaunch', async () => {
  const device = await launchWithActiveDays();
  const id = await recordOffline(device, 1100);
  device.server.handlers.submitActivity = () => ({
    id,
    state: 'scored',
    lines: [],
    trackRevision: 1,
  });
  await device.setOnline(true);
  await device.setOnline(false);

  await device.launchApp();

  assert.equal(getStreakDays(device), 3);
});
