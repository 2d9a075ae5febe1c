import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../functions/game/geo.js';
import { createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA, MUSEUM } from '../support/munich.js';

test('the first ride asks for motion readings, which then expose a slow tram', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  await app.setDevice({ motionPermission: 'denied', motionType: 'automotive' });
  await app.pressButton('Bike');
  await app.waitForRole('heading', 'Bike or bus?');
  await app.checkScreen('motion prompt');
  await app.startActivity('Continue');
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, [{ metres: 1500, kmh: 22 }]));
  await app.pressButton('Finish');

  await app.waitForText('Vehicle speed detected.');
  await app.waitForRole('heading', '0 points');
});

test('a ride counts after the motion prompt is declined, which is not asked again', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  await app.setDevice({ motionPermission: 'denied' });
  await app.pressButton('Bike');
  await app.startActivity('Not now');
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, [{ metres: 450, kmh: 18 }]));
  await app.pressButton('Finish');
  await app.waitForRole('heading', '2 points');
  await app.pressButton('Done');

  await app.startActivity('Bike');
});

test('a place reached during a pause waits for 100 m, and the summary explains the pause', async (t) => {
  const start = moveBy(MUSEUM, 900, 270);
  const app = await openApp(t, { user: await createUser(), position: start });
  await app.waitForPlaces();
  await app.startActivity('Walk');
  await app.travelLegs(createEastwardLegs(start, [{ metres: 30, kmh: 5 }]));
  await app.pressButton('Pause');
  await app.waitForRole('button', 'Resume');
  await app.travelLegs([
    { path: [{ lat: MUSEUM.lat, lon: MUSEUM.lon }], kmh: 20 },
    { waitSeconds: 5 },
  ]);
  await app.pressButton('Resume');
  await app.waitForText(/A place is waiting.*100.m/);
  assert.ok(!(await app.page.content()).includes(MUSEUM.name));
  await app.checkScreen('live place waiting');

  await app.travelLegs([{ path: [moveBy(MUSEUM, 125, 270)], kmh: 5 }]);
  await app.waitForRole('heading', MUSEUM.name);
  await app.pressButton('Keep exploring');
  await app.pressButton('Finish');
  await app.waitForText('Confirmed');
  await app.waitForText('Nothing is recorded between Pause and Resume.');
  await app.checkScreen('summary with pause');
});

test('the summary explains time off screen and a closed app', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  await app.setDevice({ backgroundPermission: 'blocked' });
  const walkTo = (metres) => app.travelLegs([{ path: [moveBy(EMPTY_AREA, metres, 90)], kmh: 5 }]);
  await app.startActivity('Walk');
  await walkTo(300);
  await app.setDevice({ isAppActive: false });
  await walkTo(900);
  await app.setDevice({ isAppActive: true });
  await walkTo(1200);
  await app.restartApp({ closedMs: 300_000 });
  await app.pressButton('Finish');

  await app.waitForText('Confirmed');
  await app.waitForText(/To record from your pocket/);
  await app.checkScreen('summary with gaps');
  await app
    .getByText('Nothing was recorded while the app wasn’t running.')
    .scrollIntoViewIfNeeded();
  assert.equal(await app.getByText(/tunnel/).count(), 0);
  await app.checkScreen('summary gap rows');
});

test('a jog can be scored at the rate of a ride', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  await app.startActivity('Walk');
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, [{ metres: 1050, kmh: 10.5 }]));
  await app.pressButton('Finish');
  await app.waitForRole('heading', 'Were you running?');
  await app.checkScreen('score a run as a ride');
  await app.pressButton('Score it as a ride');

  await app.waitForText('Confirmed');
  await app.waitForRole('heading', '5 points');
});
