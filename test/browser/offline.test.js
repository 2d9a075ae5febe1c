import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA, LEGS_TO_MUSEUM, MUSEUM } from '../support/munich.js';

test('acceptance 11: a walk in airplane mode, with a restart midway, is scored on reconnect', async (t) => {
  const user = await createUser();
  const app = await openApp(t, { user, position: EMPTY_AREA });
  const [firstLeg, secondLeg] = createEastwardLegs(EMPTY_AREA, [
    { metres: 620, kmh: 5 },
    { metres: 620, kmh: 5 },
  ]);
  await app.setOnline(false);
  await app.startActivity('Walk');
  await app.travelLegs([firstLeg]);
  await app.restartApp({ closedMs: 120_000 });
  await app.waitForRole('button', 'Resume');
  await app.checkScreen('live interrupted');
  await app.pressButton('Resume');
  await app.travelLegs([secondLeg]);
  await app.pressButton('Finish');
  await app.waitForText('Provisional: waiting to upload');
  await app.checkScreen('summary offline');
  assert.deepEqual(await user.list('activities'), []);

  await app.setOnline(true);
  await app.waitForText('Confirmed');
  assert.equal((await user.profile()).totalPoints, 12);
});

test('after an offline restart, a reveal shows its story and awaits confirmation', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  await app.setOnline(false);
  await app.restartApp();
  await app.startActivity('Walk');
  await app.travelLegs(LEGS_TO_MUSEUM);

  await app.waitForText(MUSEUM.history);
  await app.waitForText('Awaiting confirmation');
  await app.checkScreen('reveal offline');
  await app.setOnline(true);
  await app.waitForText('+50 points');
});

test('the Uploads screen lists waiting items until they are sent', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  await app.setOnline(false);
  await app.startActivity('Walk');
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, [{ metres: 300, kmh: 5 }]));
  await app.pressButton('Finish');
  await app.pressButton('Done');
  await app.checkScreen('map offline');
  await app.pressButton(/1 item waiting to upload/);
  await app.waitForRole('heading', 'Waiting');
  await app.checkScreen('uploads');

  await app.setOnline(true);
  await app.waitForText('Everything is uploaded');
});

test('an arrival with the screen off raises a notification that opens the reveal', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  await app.startActivity('Walk');
  await app.setDevice({ isAppActive: false });
  await app.travelLegs(LEGS_TO_MUSEUM);
  const notification = await app.waitForOutput('notification', `You found ${MUSEUM.name}`);
  assert.equal(await app.getByRole('heading', MUSEUM.name).count(), 0);

  await app.tapNotification(notification);
  await app.waitForRole('heading', MUSEUM.name);
});
