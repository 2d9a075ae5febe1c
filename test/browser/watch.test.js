import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DOUBLE_TAP_MS } from '../../watch/services/dispatcher.js';
import { createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA, LEGS_TO_MUSEUM, MUSEUM } from '../support/munich.js';

/** Drives the watch face in the dev panel, and nothing outside it. */
function createWatchPage(app) {
  const region = app.getByRole('region', 'Watch');
  const getByRole = (role, name) => region.getByRole(role, { name, exact: true });
  return {
    getByRole,
    pressButton: (name) => getByRole('button', name).click(),
    openPage: (name) => getByRole('tab', name).click(),
    waitForText: (text) => region.getByText(text, { exact: true }).waitFor(),
    setInRange: (isInRange) => getByRole('checkbox', 'Phone in range').setChecked(isInRange),
    listLabels: (role) =>
      getByRole(role).evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel)),
    async saveScreenshot(name) {
      if (process.env.SCREENSHOTS)
        await region.screenshot({ path: `.cache/screenshots/watch-${name}.png` });
    },
  };
}

async function openAppWithWatch(t, options) {
  const user = await createUser();
  const app = await openApp(t, { user, hasPanel: true, ...options });
  return { user, app, watch: createWatchPage(app) };
}

test('a walk is started, paused, resumed, finished and scored from the watch alone', async (t) => {
  const { user, app, watch } = await openAppWithWatch(t, { position: EMPTY_AREA });
  const [firstLeg, pausedLeg, lastLeg] = createEastwardLegs(EMPTY_AREA, [
    { metres: 520, kmh: 5 },
    { metres: 300, kmh: 5 },
    { metres: 720, kmh: 5 },
  ]);
  await watch.saveScreenshot('start');
  await watch.pressButton('Start walk');
  await watch.waitForText('Walking');
  await app.setDevice({ isAppActive: false });
  await app.travelLegs([firstLeg]);
  await watch.getByRole('group', 'So far: 5 points').waitFor();
  await watch.getByRole('group', /^Pace: \d+:\d\d \/km$/).waitFor();
  await watch.saveScreenshot('live');

  await watch.openPage('Controls');
  await watch.pressButton('Pause');
  await watch.waitForText('Paused');
  await watch.saveScreenshot('paused');
  await app.travelLegs([pausedLeg]);
  await watch.pressButton('Resume');
  await watch.waitForText('Walking');
  await app.travelLegs([lastLeg]);
  await watch.pressButton('Finish');

  await watch.waitForText('12 points');
  await watch.saveScreenshot('summary');
  assert.equal((await user.profile()).totalPoints, 12);
});

test('the watch shows three targets with their bearings in both unit systems', async (t) => {
  const { app, watch } = await openAppWithWatch(t);
  const expectedBearings = ['Bearing 306°', 'Bearing 15°', 'Bearing 99°'];
  await app.waitForPlaces();
  await watch.pressButton('Start walk');
  await watch.openPage('Targets');

  await watch.waitForText('200 m');
  await watch.saveScreenshot('targets');
  assert.deepEqual(await watch.listLabels('group'), [
    'Museum, 110 m north-west',
    'Viewpoint, 200 m north',
    'Viewpoint, 210 m east',
  ]);
  assert.deepEqual(await watch.listLabels('img'), expectedBearings);

  await app.pressButton('Minimise and keep recording');
  await app.pressButton('Settings');
  await app.getByRole('radio', 'Miles').click();

  await watch.waitForText('660 ft');
  assert.deepEqual(await watch.listLabels('group'), [
    'Museum, 370 ft north-west',
    'Viewpoint, 660 ft north',
    'Viewpoint, 700 ft east',
  ]);
  assert.deepEqual(await watch.listLabels('img'), expectedBearings);
});

test('a discovery vibrates the watch and shows the name of the place', async (t) => {
  const { app, watch } = await openAppWithWatch(t);
  await app.waitForPlaces();
  await watch.pressButton('Start walk');
  await watch.waitForText('Walking');
  await app.travelLegs(LEGS_TO_MUSEUM);

  await watch.waitForText(MUSEUM.name);
  await watch.waitForText('+50 points');
  await watch.saveScreenshot('discovery');
  const haptics = await app.listOutputs('haptic');
  assert.equal(haptics.filter(({ text }) => text === 'watch: discovery').length, 1);
});

test('after a refused background start, the watch says to open the app and a tap starts', async (t) => {
  const { app, watch } = await openAppWithWatch(t);
  await app.setDevice({ isAppActive: false });
  await watch.pressButton('Start ride');
  await watch.waitForText('Open Cobblehop on your phone to set off.');
  await watch.saveScreenshot('refusal');
  await app.tapNotification(await app.waitForOutput('notification', 'Tap to start your ride'));

  await watch.waitForText('Riding');
  await app.waitForRole('button', 'Minimise and keep recording');
});

test('the watch reports an unreachable phone and shows the pause on reconnect', async (t) => {
  const { app, watch } = await openAppWithWatch(t);
  await app.startActivity('Walk');
  await watch.setInRange(false);
  await watch.waitForText('Phone out of reach');
  await watch.saveScreenshot('unreachable');
  await app.pressButton('Pause');
  await watch.setInRange(true);

  await watch.waitForText('Paused');
});

test('two activities from the watch leave one summary on the phone', async (t) => {
  const { app, watch } = await openAppWithWatch(t, { position: EMPTY_AREA });
  for (const leg of createEastwardLegs(EMPTY_AREA, Array(2).fill({ metres: 300, kmh: 15 }))) {
    await watch.pressButton('Start ride');
    await watch.waitForText('Riding');
    await app.travelLegs([leg]);
    await watch.openPage('Controls');
    await watch.pressButton('Finish');
    await watch.waitForText('Last ride');
    await app.page.waitForTimeout(DOUBLE_TAP_MS);
  }

  await app.pressButton('Done');

  await app.waitForRole('button', 'Walk');
});
