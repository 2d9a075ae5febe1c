import assert from 'node:assert/strict';
import { test } from 'node:test';

import { backend, createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA, LEGS_TO_MUSEUM } from '../support/munich.js';
import { grantPoints } from '../support/rewards.js';

/** Runs in the page, so that a slow machine cannot delay the second tap. */
function tapTwiceInPage(firstButton, nextButtonName) {
  const { promise, resolve } = Promise.withResolvers();
  const observer = new window.MutationObserver(() => {
    const nextButton = window.document.querySelector(`button[aria-label="${nextButtonName}"]`);
    if (!nextButton?.checkVisibility()) return;
    observer.disconnect();
    const { x, y, width, height } = nextButton.getBoundingClientRect();
    window.document.elementFromPoint(x + width / 2, y + height / 2).click();
    resolve();
  });
  observer.observe(window.document.body, { attributes: true, childList: true, subtree: true });
  firstButton.click();
  return promise;
}

/** Presses `buttonName`, then taps the position of `nextButtonName` as soon as it appears. */
async function doubleTapButton(app, buttonName, nextButtonName) {
  const button = app.getByRole('button', buttonName);
  await button.click({ trial: true });
  await button.evaluate(tapTwiceInPage, nextButtonName);
}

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

  await doubleTapButton(app, 'Keep exploring', 'Finish');

  await assertStillRecording({ app, user });
});

test('a double tap on "Start" does not finish the outing', async (t) => {
  const { app, user } = await openAppNearPlaces(t);
  await app.pressButton('Plan an outing');

  await doubleTapButton(app, 'Start', 'Finish');

  await assertStillRecording({ app, user });
});

test('a double tap on "Finish" does not close the summary', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  await app.startActivity('Walk');
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, [{ metres: 300, kmh: 5 }]));

  await doubleTapButton(app, 'Finish', 'Done');

  await app.waitForText('Confirmed');
  await app.pressButton('Done');
});

test('a double tap on "Redeem" does not confirm its dialog', async (t) => {
  const user = await createUser();
  await grantPoints(backend, user, 100);
  const app = await openApp(t, { user });
  await app.openTab('Rewards');

  await doubleTapButton(app, 'Redeem A warm pretzel', 'Spend 100 points');

  await app.pressButton('Not now');
  assert.equal((await user.profile()).spendablePoints, 100);
});
