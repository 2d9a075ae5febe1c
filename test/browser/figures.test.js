import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { askLauncher } from '../../dev/askLauncher.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { localDate } from '../../functions/profiles/localDate.js';
import { backend, createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA, LEGS_TO_MUSEUM, MUSEUM } from '../support/munich.js';
import { advanceToDaytime } from '../support/progress.js';
import { trackOf } from '../support/tracks.js';

const submitWalk = (user, startedAt, metres) =>
  user.submit(trackOf({ ...EMPTY_AREA, t: startedAt }, [{ metres, kmh: 5, everyS: 5 }]));

function findLastMidnightMs() {
  const getDate = (timeMs) => localDate(timeMs, 'Europe/Berlin');
  let timeMs = Math.floor(backend.now() / HOUR_MS) * HOUR_MS;
  while (getDate(timeMs - 1) === getDate(timeMs)) timeMs -= HOUR_MS;
  return timeMs;
}

beforeEach(advanceToDaytime);

test('a walk that waits to upload', async (t) => {
  const user = await createUser({ accountAgeMs: 9 * DAY_MS });
  // 480 points, and a 3-day streak that has ended.
  for (const daysAgo of [5, 4, 3]) await submitWalk(user, backend.now() - daysAgo * DAY_MS, 14_050);
  const app = await openApp(t, { user, position: EMPTY_AREA });
  await app.waitForPlaces();
  await app.setOnline(false);
  await app.startActivity('Walk');
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, [{ metres: 3050, kmh: 6 }]));
  await app.pressButton('Finish');

  await t.test('lists its goal bonus', async () => {
    await app.waitForText('Daily goal bonus');
  });

  await t.test('counts for the streak on the Map', async () => {
    await app.pressButton('Done');
    await app.waitForRole('button', /1-day streak Provisional$/);
    await app.checkScreen('map provisional');
  });

  await t.test('counts for the goal and the streak on Progress', async () => {
    await app.openTab('Progress');
    await app.waitForText('Goal met. 20 bonus points follow with the upload.');
    await app.waitForRole('button', /^1-day streak Provisional/);
    await app.checkScreen('progress provisional');
  });

  await t.test('counts for a streak badge, in place of the best streak', async () => {
    await app.pressButton('See all badges');
    await app.waitForText('1 of 7');
  });

  await t.test('has its level announced once it is scored', async () => {
    await app.setOnline(true);
    await app.waitForRole('heading', 'You reached level 1');
    await app.checkScreen('late level');
    await app.pressButton('Continue');
    await app.getByRole('heading', 'You reached level 1').waitFor({ state: 'detached' });
  });
});

test('a walk that met the goal on both sides of midnight', async (t) => {
  const user = await createUser({ accountAgeMs: 2 * DAY_MS });
  const { id } = await submitWalk(user, findLastMidnightMs() - 42 * MINUTE_MS, 6974);
  const app = await openApp(t, { user, position: EMPTY_AREA });
  await app.navigateTo('Summary', { activityId: id });

  await t.test('has its distance rounded down', () => app.waitForText('6.9 km on foot'));

  await t.test('has a date on each goal bonus', async () => {
    const dates = await app.getByText(/^\w+day,? \d+ \w+$/).allInnerTexts();
    assert.equal(new Set(dates).size, 2);
  });

  await t.test('is not compared with a goal that was raised afterwards', async () => {
    await user.ref.update({ dailyGoalKm: 10 });
    await app.pressButton('Done');
    await app.openTab('Progress');

    await app.waitForText('You met today’s goal. Your new goal of 10 km starts tomorrow.');
    await app.waitForText(/^3\.\d\d km$/);
    await app.checkScreen('progress raised goal');
  });

  await t.test('has a date on its badge', async () => {
    await user.ref.update({ 'badges.first-discovery': Date.UTC(2027, 0, 5, 12) });
    await app.pressButton('See all badges');

    await app.waitForText(/^(5 Jan|Jan 5,) 2027$/);
    await app.checkScreen('badges with dates');
  });
});

test('a marker’s sheet includes an open multiplier in its points', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  await askLauncher('/window', { factor: 2 });
  await app.waitForText('×2 points');

  await app
    .getByRole('button', /^Undiscovered /)
    .first()
    .dispatchEvent('click');

  await app.waitForText(/and earn 100 points\.$/);
  await app.checkScreen('place sheet with multiplier');
});

test('arriving at a place while paused', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  await app.openTab('Album');
  await app.getByRole('radio', 'Collections').click();
  await app.openTab('Map');
  await app.startActivity('Walk');
  await app.pressButton('Pause');
  await app.travelLegs(LEGS_TO_MUSEUM);

  await t.test('the banner says to resume', async () => {
    await app.waitForText('Resume to discover this place.');
    await app.checkScreen('paused at a place');
  });

  await t.test('"See it in your album" shows its stamp, whatever the Album showed', async () => {
    await app.pressButton('Resume');
    await app.travelLegs([{ waitSeconds: 30 }]);
    await app.pressButton('See it in your album');

    await app.waitForRole('button', new RegExp(`^${MUSEUM.name},`));
  });
});
