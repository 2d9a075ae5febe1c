import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createUser, openApp } from '../support/browser.js';
import { createFriendship } from '../support/friends.js';
import { createEastwardLegs, EMPTY_AREA } from '../support/munich.js';
import { METRIC_PATTERN } from '../support/units.js';

// The Progress screens, outings, spoken cues and watch messages are checked in their own test files.

const IMPERIAL_PATTERN = /\b(mi|ft)\b/;

async function openAppInMiles(t, options) {
  const user = await createUser();
  const app = await openApp(t, { user, ...options });
  await app.pressButton('Settings');
  await app.getByRole('radio', 'Miles').click();
  await app.pressButton('Back');
  return { app, user };
}

async function assertScreenIsImperial(app) {
  await app.waitForText(IMPERIAL_PATTERN);
  assert.doesNotMatch(await app.page.locator('body').ariaSnapshot(), METRIC_PATTERN);
}

test('with miles chosen, the daily goal steps in miles', async (t) => {
  const { app } = await openAppInMiles(t);
  await app.pressButton('Settings');
  await app.waitForText('1.9 mi');
  await app.pressButton('Raise the daily goal');

  await app.waitForText('2 mi');
});

test('with miles chosen, the place sheet is not metric', async (t) => {
  const { app } = await openAppInMiles(t);
  await app.getByRole('button', 'Undiscovered museum').first().dispatchEvent('click');

  await assertScreenIsImperial(app);
});

test('with miles chosen, the live screen and the summary are not metric', async (t) => {
  const { app } = await openAppInMiles(t, { position: EMPTY_AREA });
  await app.startActivity('Bike');
  await app.travelLegs(
    createEastwardLegs(EMPTY_AREA, [
      { metres: 1300, kmh: 18 },
      { metres: 2000, kmh: 55 },
    ]),
  );
  await assertScreenIsImperial(app);

  await app.pressButton('Finish');
  await app.waitForText('Confirmed');
  await assertScreenIsImperial(app);
});

test('with miles chosen, the offers are not metric', async (t) => {
  const { app } = await openAppInMiles(t);
  await app.openTab('Rewards');

  await assertScreenIsImperial(app);
});

test("with miles chosen, a friend's statistics are not metric", async (t) => {
  const { app, user } = await openAppInMiles(t);
  const friend = await createUser({ displayName: 'Rival' });
  await friend.ref.update({ shareLevel: 'full' });
  await createFriendship(user, friend);
  await app.openTab('Friends');
  await app.pressButton(/^Rank \d+ Rival /);

  await assertScreenIsImperial(app);
});
