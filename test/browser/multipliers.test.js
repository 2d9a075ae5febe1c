import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { askLauncher } from '../../dev/askLauncher.js';
import { MINUTE_MS, WINDOW_MS } from '../../functions/game/rules.js';
import { updateSchedule } from '../../functions/multipliers/schedule.js';
import { announceOpenWindows } from '../../functions/multipliers/windows.js';
import { backend, createUser, openApp } from '../support/browser.js';
import { EMPTY_AREA } from '../support/munich.js';
import { recordWalk } from '../support/progress.js';

async function openAppInCity(t, device = { notificationPermission: 'granted' }) {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA, device });
  await app.page.waitForFunction(() => {
    const { account } = window.cobblehop.services.session.store.getState();
    return account.multipliers.store.getState().cityId;
  });
  return app;
}

const openDoubleWindow = () => askLauncher('/window', { factor: 2 });

const advanceDeviceClock = (app, timeMs) =>
  app.page.evaluate((targetMs) => window.cobblehop.drivers.clock.advanceTo(targetMs), timeMs);

async function assertBannerCountsDown(app) {
  const { startsAt, endsAt } = await openDoubleWindow();
  const banner = app.page.getByRole('timer').filter({ hasText: '×2 points' });
  await banner.filter({ hasText: /2[89]:\d\d left/ }).waitFor();

  await advanceDeviceClock(app, startsAt + 10 * MINUTE_MS);
  await banner.filter({ hasText: /19:\d\d left/ }).waitFor();

  await advanceDeviceClock(app, endsAt);
  await banner.waitFor({ state: 'hidden' });
}

test('acceptance 5: 1 km on foot inside a ×2 window gives 20 points', async (t) => {
  const app = await openAppInCity(t);
  await openDoubleWindow();
  await app.waitForText('×2 points');

  await recordWalk(app, 1003);

  await app.waitForRole('heading', '20 points');
  await app.waitForText('×2 multiplier');
});

test('the multiplier banner on the Map counts down until the window ends', async (t) => {
  await assertBannerCountsDown(await openAppInCity(t));
});

test('the multiplier banner on the live screen counts down until the window ends', async (t) => {
  const app = await openAppInCity(t);
  await app.startActivity('Walk');
  await assertBannerCountsDown(app);
});

test('a window that is both scheduled and announced gives one notification', async (t) => {
  const app = await openAppInCity(t);
  const { city } = await askLauncher('/world', {});
  const id = randomUUID();
  const startsAt = backend.now() + 10 * MINUTE_MS;
  const endsAt = startsAt + WINDOW_MS;
  const newWindow = { id, cityId: city.id, startsAt, endsAt, factor: 2, announcedAt: null };
  await updateSchedule(backend.db, city.id, backend.now(), () => [newWindow]);
  await app.page.waitForFunction(
    (windowId) => localStorage.getItem('dev/notifications')?.includes(windowId),
    id,
  );

  await advanceDeviceClock(app, startsAt);
  await app.waitForOutput('notification', '×2 points are on');
  await announceOpenWindows({ db: backend.db, now: startsAt });
  await app.page.waitForFunction(() => {
    const { account } = window.cobblehop.services.session.store.getState();
    return account.multipliers.store.getState().windows[0].announcedAt;
  });
  await app.checkScreen('map with multiplier');

  const notifications = await app.listOutputs('notification');
  assert.equal(notifications.filter((notification) => notification.id === id).length, 1);
});

test('the multiplier notification opens the Map', async (t) => {
  const app = await openAppInCity(t);
  await app.openTab('Progress');
  await openDoubleWindow();

  await app.tapNotification(await app.waitForOutput('notification', '×2 points are on'));

  await app.page.getByRole('tab', { name: 'Map', selected: true }).waitFor();
});

test('the Map leads a new user to the permissions that multiplier alerts need', async (t) => {
  const app = await openAppInCity(t, { notificationPermission: 'denied' });
  await app.checkScreen('map with alerts notice');

  await app.pressButton(/Tell me when/);
  await app.pressButton(/Allow on-time alerts/);

  await app.waitForOutput('system', 'Opened the exact alarm setting');
});
