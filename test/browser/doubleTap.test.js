import assert from 'node:assert/strict';
import { test } from 'node:test';

import { backend, createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA, LEGS_TO_MUSEUM } from '../support/munich.js';
import { grantPoints } from '../support/rewards.js';

// The right half of a footer button, where the live screen has Finish.
const OVER_FINISH = { xFraction: 0.75 };

async function openAppNearPlaces(t) {
  const user = await createUser();
  const app = await openApp(t, { user });
  await app.waitForPlaces();
  return { app, user };
}

async function assertStillRecording({ app, user }) {
  await app.pressButton('Pause');
  await app.waitForText('Paused');
  assert.deepEqual(await user.list('activities'), []);
}

test('a double tap on "Keep exploring" does not finish the walk', async (t) => {
  const { app, user } = await openAppNearPlaces(t);
  await app.startActivity('Walk');
  await app.travelLegs(LEGS_TO_MUSEUM);

  await app.doubleTapButton('Keep exploring', OVER_FINISH);

  await assertStillRecording({ app, user });
});

test('a double tap on "Start" does not finish the outing', async (t) => {
  const { app, user } = await openAppNearPlaces(t);
  await app.pressButton('Plan an outing');

  await app.doubleTapButton('Start', OVER_FINISH);

  await assertStillRecording({ app, user });
});

test('a double tap on "Finish" does not close the summary', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  await app.startActivity('Walk');
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, [{ metres: 300, kmh: 5 }]));

  await app.doubleTapButton('Finish');

  await app.waitForText('Confirmed');
  await app.pressButton('Done');
});

test('a double tap on "Redeem" does not confirm its dialog', async (t) => {
  const user = await createUser();
  await grantPoints(backend, user, 100);
  const app = await openApp(t, { user });
  await app.openTab('Rewards');

  await app.doubleTapButton('Redeem A warm pretzel');

  await app.pressButton('Not now');
  assert.equal((await user.profile()).spendablePoints, 100);
});
