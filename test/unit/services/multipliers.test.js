import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boundsOf, moveBy } from '../../../functions/game/geo.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/game/rules.js';
import { getProvisionalPoints } from '../../../services/scoring/provisionalScore.js';
import { CITY_CENTER, createWalk, publishTestCity, saveWindow } from '../../support/device.js';
import { launchDeviceInCity, startRecording } from '../../support/device/scenarios.js';

const WINDOW_ID = 'window-1';

const listShownIds = (device) => device.notifications.shown.map(({ id }) => id);
const listScheduledIds = (device) => [...device.notifications.scheduled.keys()];

/** Returns a device with one window that opens in an hour. */
async function launchWithWindow(options) {
  const device = await launchDeviceInCity([], options);
  const startsAt = device.clock.timeMs + HOUR_MS;
  await saveWindow(device, WINDOW_ID, { startsAt });

  async function openAndAnnounceWindow() {
    await device.advanceTime(HOUR_MS);
    await saveWindow(device, WINDOW_ID, { startsAt, announcedAt: startsAt });
  }
  return { device, startsAt, openAndAnnounceWindow };
}

async function setAlertsEnabled(device, multiplierAlerts) {
  device.account.settings.setState({ multiplierAlerts });
  await device.waitUntilIdle();
}

test('a future window is scheduled for its start time', async () => {
  const { device, startsAt } = await launchWithWindow();

  assert.equal(device.notifications.scheduled.get(WINDOW_ID).timeMs, startsAt);
  assert.deepEqual(listShownIds(device), []);
});

test('a change of language rewords a scheduled alert', async () => {
  const { device } = await launchWithWindow();
  device.services.languageSetting.setState({ override: 'de' });
  await device.advanceTime(HOUR_MS);

  assert.deepEqual(
    device.notifications.shown.map(({ title }) => title),
    ['Jetzt gibt es Punkte ×2'],
  );
});

test('a launch in another language rewords a scheduled alert', async () => {
  const { device } = await launchWithWindow();
  device.killApp();
  device.locale.locales = [{ language: 'es', region: 'ES' }];
  await device.launchApp();

  assert.equal(device.notifications.scheduled.get(WINDOW_ID).title, 'Ya hay puntos ×2');
});

test('the announcement does not repeat a delivered alert', async () => {
  const { device, openAndAnnounceWindow } = await launchWithWindow();

  await openAndAnnounceWindow();

  assert.deepEqual(listShownIds(device), [WINDOW_ID]);
});

test('a launch does not repeat an alert delivered while the app was closed', async () => {
  const { device, openAndAnnounceWindow } = await launchWithWindow();
  device.killApp();
  await openAndAnnounceWindow();

  await device.launchApp();

  assert.deepEqual(listShownIds(device), [WINDOW_ID]);
});

test('the announcement replaces an alarm that is late', async () => {
  const device = await launchDeviceInCity([]);
  const startsAt = device.clock.timeMs + HOUR_MS;
  device.notifications.alarmDelayMs = 20 * MINUTE_MS;
  await saveWindow(device, WINDOW_ID, { startsAt });

  await device.advanceTime(HOUR_MS);
  await saveWindow(device, WINDOW_ID, { startsAt, announcedAt: startsAt });

  assert.deepEqual(listShownIds(device), [WINDOW_ID]);
  assert.deepEqual(listScheduledIds(device), []);
});

test('leaving and re-entering the city does not repeat an alert', async () => {
  const { device, openAndAnnounceWindow } = await launchWithWindow();
  const otherCenter = moveBy(CITY_CENTER, 12_000, 90);
  await publishTestCity(device, [], { id: 'other-city', bounds: boundsOf([otherCenter], 2000) });
  await openAndAnnounceWindow();

  await device.deliverFixes(createWalk(device, 0, otherCenter));
  await device.deliverFixes(createWalk(device, 0, CITY_CENTER));

  assert.deepEqual(listShownIds(device), [WINDOW_ID]);
});

test('an alert names its city, because a closed app cannot know that the user has left', async () => {
  const { device } = await launchWithWindow();

  assert.match(device.notifications.scheduled.get(WINDOW_ID).body, / in Testwick until /);
});

test('no alert is shown outside the city', async () => {
  const { device, openAndAnnounceWindow } = await launchWithWindow();

  await device.deliverFixes(createWalk(device, 0, moveBy(CITY_CENTER, 50_000, 90)));
  await openAndAnnounceWindow();

  assert.deepEqual(listShownIds(device), []);
});

test('returning to the city schedules its alerts again', async () => {
  const { device } = await launchWithWindow();
  await device.deliverFixes(createWalk(device, 0, moveBy(CITY_CENTER, 50_000, 90)));

  await device.deliverFixes(createWalk(device, 0, CITY_CENTER));

  assert.deepEqual(listScheduledIds(device), [WINDOW_ID]);
});

test('disabling alerts cancels the scheduled notifications', async () => {
  const { device, openAndAnnounceWindow } = await launchWithWindow();

  await setAlertsEnabled(device, false);
  await openAndAnnounceWindow();

  assert.deepEqual(listShownIds(device), []);
});

test('enabling alerts again schedules the notifications again', async () => {
  const { device } = await launchWithWindow();
  await setAlertsEnabled(device, false);

  await setAlertsEnabled(device, true);

  assert.deepEqual(listScheduledIds(device), [WINDOW_ID]);
});

test('signing out cancels the scheduled notifications', async () => {
  const { device } = await launchWithWindow();

  await device.services.session.signOut();

  assert.deepEqual(listScheduledIds(device), []);
});

test('notifications are scheduled only after the permission is granted', async () => {
  const { device } = await launchWithWindow({ notificationPermission: 'denied' });
  assert.deepEqual(listScheduledIds(device), []);

  await device.services.notificationPermission.requestPermission();
  await device.waitUntilIdle();

  assert.deepEqual(listScheduledIds(device), [WINDOW_ID]);
});

test('only the 42 earliest windows are scheduled', async () => {
  const device = await launchDeviceInCity([]);
  const windowIds = Array.from({ length: 50 }, (_, index) => `window-${index}`);

  for (const [index, id] of windowIds.entries())
    await saveWindow(device, id, { startsAt: device.clock.timeMs + (index + 1) * HOUR_MS });

  assert.deepEqual(new Set(listScheduledIds(device)), new Set(windowIds.slice(0, 42)));
});

test('a cached window multiplies provisional points after an offline launch', async () => {
  const { device } = await launchWithWindow();
  await device.setOnline(false);
  await device.advanceTime(HOUR_MS);
  await device.launchApp();

  await startRecording(device, createWalk(device, 1020));

  assert.equal(getProvisionalPoints(device.account), 20);
});

test('granting exact alarms reschedules an alert that was already set', async () => {
  const device = await launchDeviceInCity([]);
  device.notifications.hasExactAlarms = false;
  await saveWindow(device, WINDOW_ID, { startsAt: device.clock.timeMs + HOUR_MS });

  await device.setActive(false);
  device.notifications.hasExactAlarms = true;
  await device.setActive(true);
  await device.advanceTime(HOUR_MS);

  assert.deepEqual(listShownIds(device), [WINDOW_ID]);
});

test('exact alarms granted while the app was closed apply at the next launch', async () => {
  const device = await launchDeviceInCity([]);
  device.notifications.hasExactAlarms = false;
  await saveWindow(device, WINDOW_ID, { startsAt: device.clock.timeMs + HOUR_MS });

  device.notifications.hasExactAlarms = true;
  await device.launchApp();

  assert.equal(device.notifications.scheduled.get(WINDOW_ID).isExact, true);
});
