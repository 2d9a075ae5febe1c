import assert from 'node:assert/strict';
import { test } from 'node:test';

import { munich } from '../../dev/munich/index.js';
import { createUser, openApp } from '../support/browser.js';

const LISBON = { lat: 38.71, lon: -9.14 };

const getRecorderStatus = (app) =>
  app.page.evaluate(
    () =>
      window.cobblehop.services.session.store.getState().account.recorder.store.getState().status,
  );

test('acceptance 12: with location denied, Walk shows a permission prompt and records nothing', async (t) => {
  const app = await openApp(t, {
    user: await createUser(),
    device: { locationPermission: 'denied', promptResponse: 'blocked' },
  });
  await app.waitForRole('button', /^Undiscovered /);
  await app.checkScreen('map without location');
  await app.pressButton('Walk');

  await app.waitForRole('heading', 'Cobblehop needs your location');
  await app.checkScreen('location prompt');
  await app.pressButton('Continue');
  await app.waitForText('Go to settings');
  assert.equal(await getRecorderStatus(app), 'idle');
});

test('granting each permission after its explanation starts the walk', async (t) => {
  const device = {
    locationPermission: 'denied',
    backgroundPermission: 'denied',
    notificationPermission: 'denied',
  };
  const app = await openApp(t, { user: await createUser(), device });
  await app.pressButton('Walk');
  await app.pressButton('Continue');
  await app.waitForRole('heading', 'Explore with your phone in your pocket');
  await app.checkScreen('background prompt');
  await app.pressButton('Continue');

  await app.waitForRole('button', 'Finish');
  assert.equal(await getRecorderStatus(app), 'recording');
});

test('without background permission, a notice says that recording needs the app open', async (t) => {
  const app = await openApp(t, {
    user: await createUser(),
    device: { backgroundPermission: 'blocked' },
  });
  await app.startActivity('Walk');

  await app.waitForText(/Recording continues only while Cobblehop is open/);
});

test('with approximate location, Walk explains that it needs precise location', async (t) => {
  const app = await openApp(t, { user: await createUser(), device: { isPrecise: false } });
  await app.pressButton('Walk');

  await app.waitForRole('heading', 'Precise location is needed');
  assert.equal(await getRecorderStatus(app), 'idle');
});

test('an undiscovered marker shows its category and distance but no name', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.getByRole('radio', 'Museums').click();
  await app.getByRole('button', 'Undiscovered museum').first().dispatchEvent('click');

  await app.waitForRole('heading', 'Undiscovered museum');
  await app.waitForText(/^\d+ m away$/);
  const html = await app.page.content();
  assert.deepEqual(
    munich.places.filter(({ name }) => html.includes(name)),
    [],
  );
  await app.checkScreen('place sheet');
});

test('far from every city, the Map offers the cities, and one can be saved', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: LISBON });
  await app.pressButton(/See our cities/);
  await app.checkScreen('cities');
  await app.pressButton('Save this city: Munich');
  await app.waitForText('Saved on this phone');
  await app.pressButton('Show on map: Munich');

  await app.waitForRole('button', /^Undiscovered /);
});
