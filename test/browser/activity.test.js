import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA, LEGS_TO_MUSEUM, MUSEUM } from '../support/munich.js';
import { advanceToDaytime } from '../support/progress.js';

async function recordInEmptyArea(t, buttonName, sections) {
  const user = await createUser();
  const app = await openApp(t, { user, position: EMPTY_AREA });
  await app.startActivity(buttonName);
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, sections));
  return { app, user };
}

test('acceptance 2: a walk of 1.2 km is scored 12 points by the server', async (t) => {
  const { app, user } = await recordInEmptyArea(t, 'Walk', [{ metres: 1203, kmh: 5 }]);
  await app.pressButton('Finish');

  await app.waitForText('Confirmed');
  await app.waitForRole('heading', '12 points');
  await app.waitForRole('group', 'Counted: 1.20 km');
  assert.equal((await user.profile()).totalPoints, 12);
});

test('acceptance 3: reaching a museum reveals its name, history and facts for 50 points', async (t) => {
  const user = await createUser();
  const app = await openApp(t, { user });
  await app.waitForPlaces();
  await app.startActivity('Walk');
  assert.ok(!(await app.page.content()).includes(MUSEUM.name));
  await app.travelLegs(LEGS_TO_MUSEUM);

  await app.waitForRole('heading', MUSEUM.name);
  await app.waitForText(MUSEUM.history);
  await app.waitForText(MUSEUM.facts[0]);
  await app.waitForText('+50 points');
  assert.equal((await user.profile()).totalPoints, 50);
  await app.checkScreen('reveal');
  await app.pressButton('Keep exploring');
  await app.checkScreen('live');
  await app.pressButton('Finish');
  await app.waitForText('Confirmed');
  await app.checkScreen('summary');
});

test('acceptance 4: three minutes at 55 km/h earn nothing, and the summary names the reason', async (t) => {
  const { app } = await recordInEmptyArea(t, 'Bike', [
    { metres: 1300, kmh: 18 },
    { metres: 2750, kmh: 55 },
    { metres: 1100, kmh: 18 },
  ]);
  await app.pressButton('Finish');

  await app.waitForText('Confirmed');
  await app.waitForText('Vehicle speed detected');
  await app.waitForRole('heading', /^1[0-2] points$/);
  await app.checkScreen('summary with vehicle');
});

test('an activity entirely in a vehicle is rejected with its reason', async (t) => {
  const { app } = await recordInEmptyArea(t, 'Bike', [{ metres: 2750, kmh: 55 }]);
  await app.pressButton('Finish');

  await app.waitForText('Vehicle speed detected.');
  await app.waitForRole('heading', '0 points');
  await app.checkScreen('summary rejected');
});

test('a ride recorded as a walk can be scored as a ride', async (t) => {
  const { app, user } = await recordInEmptyArea(t, 'Walk', [{ metres: 2050, kmh: 18 }]);
  await app.pressButton('Finish');
  await app.waitForRole('heading', 'Were you cycling?');
  await app.checkScreen('score as ride');
  await app.pressButton('Score it as a ride');

  await app.waitForText('Confirmed');
  const [activity] = await user.list('activities');
  assert.deepEqual([activity.mode, activity.points], ['bike', 10]);
});

test('discarding asks for confirmation and uploads nothing', async (t) => {
  const { app, user } = await recordInEmptyArea(t, 'Walk', [{ metres: 300, kmh: 5 }]);
  await app.pressButton('Pause');
  await app.checkScreen('live paused');
  await app.pressButton('Discard');
  await app.checkScreen('discard dialog');
  await app.pressButton('Discard walk');

  await app.waitForRole('button', 'Walk');
  assert.deepEqual(await user.list('activities'), []);
});

async function walkToMuseum(t) {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  await app.startActivity('Walk');
  await app.travelLegs(LEGS_TO_MUSEUM);
  await app.pressButton('Keep exploring');
  return app;
}

test('an activity with a discovery cannot be discarded', async (t) => {
  const app = await walkToMuseum(t);
  await app.pressButton('Pause');

  await app.waitForRole('button', 'Resume');
  assert.equal(await app.getByRole('button', 'Discard').count(), 0);
});

test('the summary celebrates a new badge', async (t) => {
  const app = await walkToMuseum(t);
  await app.pressButton('Finish');

  await app.waitForText('New badge: First find');
});

test('the summary celebrates a met daily goal', async (t) => {
  await advanceToDaytime();
  const { app } = await recordInEmptyArea(t, 'Bike', [{ metres: 3050, kmh: 20 }]);
  await app.pressButton('Finish');

  await app.waitForText('Daily goal met');
});

test('the summary celebrates a new level', async (t) => {
  const { app, user } = await recordInEmptyArea(t, 'Walk', [{ metres: 250, kmh: 5 }]);
  await user.ref.update({ totalPoints: 499 });
  await app.pressButton('Finish');

  await app.waitForText('You reached level 1');
});

test('the live screen warns of a weak signal', async (t) => {
  const { app } = await recordInEmptyArea(t, 'Walk', [{ metres: 100, kmh: 5 }]);
  await app.setDevice({ accuracyM: 60 });
  await app.travelLegs([{ waitSeconds: 30 }]);

  await app.waitForText(/^Weak GPS signal/);
  await app.checkScreen('live weak signal');
});

test('the controls stay on a screen that is too short for the live panel', async (t) => {
  const { app } = await recordInEmptyArea(t, 'Walk', [{ metres: 100, kmh: 5 }]);
  await app.pressButton('Pause');
  const viewport = { width: 320, height: 360 };
  await app.page.setViewportSize(viewport);

  const { y, height } = await app.getByRole('button', 'Discard').boundingBox();
  assert.ok(y + height <= viewport.height, `The button ends at y = ${y + height}.`);
});
