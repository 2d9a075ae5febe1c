import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA } from '../support/munich.js';

const LEGS = createEastwardLegs(EMPTY_AREA, Array(2).fill({ metres: 625, kmh: 5 }));

async function startWalk(t, device) {
  const user = await createUser();
  const app = await openApp(t, { user, position: EMPTY_AREA, device });
  await app.startActivity('Walk');
  await app.travelLegs([LEGS[0]]);
  return { user, app };
}

test('a walk on a phone that is a day slow continues after a restart and scores in full', async (t) => {
  const { user, app } = await startWalk(t, { phoneClockErrorMs: -DAY_MS });

  await app.restartApp();
  await app.waitForText('Recording');
  await app.travelLegs([LEGS[1]]);
  await app.pressButton('Finish');

  await app.page.waitForFunction(
    () => window.cobblehop.services.session.store.getState().account.profile.getData().totalPoints,
  );
  assert.equal((await user.profile()).totalPoints, 12);
});

test('the live screen shows only the notice that matters most', async (t) => {
  const { app } = await startWalk(t, { backgroundPermission: 'blocked' });
  await app.waitForText(/only while Cobblehop is open/);
  await app.checkScreen('live foreground only');

  await app.passSilence(2 * MINUTE_MS);
  await app.waitForText(/isn’t reporting its position/);
  await app.checkScreen('live silent');
  await app.setDevice({ locationPermission: 'blocked' });
  await app.waitForText(/Location is off for Cobblehop/);
  await app.waitForText('Not recording');
  await app.checkScreen('live location revoked');

  const otherTexts = /^Recording|Finding your position|reporting its position/;
  assert.equal(await app.getByText(otherTexts).count(), 0);
});

test('a session revoked during a walk is explained, and the unsent walk can be removed', async (t) => {
  const { app } = await startWalk(t);

  await app.page.evaluate(() => window.cobblehop.drivers.auth.signOut());
  await app.waitForOutput('notification', 'You were signed out');
  await app.pressButton('Finish');
  await app.waitForText(/changed somewhere else/);
  await app.waitForText(/^1 route or photo/);
  await app.checkScreen('sign-in revoked');
  await app.pressButton(/Remove from this phone/);
  await app.checkScreen('sign-in remove unsent');
  await app.pressButton('Remove for good');

  await app.getByText(/^1 route or photo/).waitFor({ state: 'detached' });
});
