import assert from 'node:assert/strict';
import { test } from 'node:test';

import { backend, createUser, openApp } from '../support/browser.js';
import { blockUser, sendRequest } from '../support/friends.js';
import { createEastwardLegs, EMPTY_AREA, LEGS_TO_MUSEUM } from '../support/munich.js';
import { createScenario, startShift } from '../support/rewardPages.js';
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

test('a double tap on "Pause" only pauses', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  await app.startActivity('Walk');

  await app.doubleTapButton('Pause');

  await app.waitForRole('button', 'Resume');
  assert.equal(await app.getByText('Discard this walk?').count(), 0);
});

/** Returns a user with 4 incoming requests, 2 sent requests and 2 blocked users. */
async function createUserWithRelations() {
  const user = await createUser();
  const others = await Promise.all(
    Array.from({ length: 8 }, (_, index) => createUser({ displayName: `Other ${index}` })),
  );
  for (const other of others.slice(0, 6)) await sendRequest(other, user);
  for (const other of others.slice(0, 2)) await blockUser(user, other);
  for (const other of others.slice(6)) await sendRequest(user, other);
  return user;
}

/** Runs in the page. */
function addRefusedUploads() {
  const { uploadQueue } = window.cobblehop.services.session.store.getState().account;
  const items = ['First', 'Second'].map((name) => ({
    id: name,
    kind: 'discovery',
    place: { name },
    payload: {},
    refusalReason: 'not-at-place',
  }));
  uploadQueue.store.setState({ items });
}

test('a double tap changes one row of each list whose rows can move', async (t) => {
  const user = await createUserWithRelations();
  const app = await openApp(t, { user });
  await app.waitForPlaces();
  const getButtons = (name) => app.getByRole('button', name);
  let callCount = 0;
  app.page.on('request', (request) => {
    if (
      request.method() === 'POST' &&
      /(FriendRequest|blockExplorer|setOfferStatus)$/.test(request.url())
    )
      callCount += 1;
  });

  /** Double-taps the first row's button, so that the second row moves to its position. */
  async function assertOneCall(namePattern) {
    const name = await getButtons(namePattern).first().getAttribute('aria-label');
    callCount = 0;
    await app.doubleTapButton(name);
    await getButtons(name).waitFor({ state: 'detached' });
    assert.equal(callCount, 1);
  }

  async function assertOneRowRemoved(namePattern, name = namePattern) {
    await getButtons(namePattern).nth(1).waitFor();
    const initialCount = await getButtons(namePattern).count();
    await app.doubleTapButton(name);
    await getButtons(namePattern)
      .nth(initialCount - 1)
      .waitFor({ state: 'detached' });
    assert.equal(await getButtons(namePattern).count(), initialCount - 1);
  }

  await app.openTab('Friends');
  await t.test('Accept', () => assertOneCall(/^Accept /));
  await t.test('Decline', () => assertOneCall(/^Decline /));
  await t.test('Cancel request', () => assertOneCall(/^Cancel request /));

  await app.pressButton('Privacy');
  await app.pressButton(/^Blocked explorers/);
  await t.test('Unblock', () => assertOneCall(/^Unblock /));

  await app.navigateTo('VoucherCheck');
  await startShift(app, (await createScenario(t)).partner);
  await app.pressButton('Your offers');
  await t.test('Sold out today', () => assertOneCall('Sold out today'));

  await app.navigateTo('Uploads');
  await app.page.evaluate(addRefusedUploads);
  await t.test('Dismiss an upload', () => assertOneRowRemoved(/^Dismiss /, /^Dismiss .*First/));

  await app.navigateTo('PlanOuting');
  await t.test('Drop stop', () => assertOneRowRemoved(/^Drop stop/, 'Drop stop 1'));

  await t.test('Save for later', async () => {
    await app.doubleTapButton('Save for later');
    await app.waitForText('1 on this phone');
  });

  await app.pressButton('Shuffle');
  await app.pressButton('Save for later');
  await app.pressButton(/^Saved outings/);
  await t.test('Delete a saved outing', () => assertOneRowRemoved(/^Delete the saved outing/));

  await app.pressButton('Close');
  await app.pressButton('Start');
  await t.test('Skip in the banner', async () => {
    const [, stopCount] = /of (\d+)/.exec(await getButtons(/^Stop 1 of/).innerText());
    await app.doubleTapButton('Skip this place');
    await app.waitForText(`Stop 1 of ${stopCount - 1}`);
  });

  await app.pressButton(/Show all stops$/);
  await t.test('Skip in the list', () => assertOneRowRemoved(/^Skip stop/));
});
