import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { importCity } from '../../operator/city/importCity.js';
import { backend, createUser, openApp } from '../support/browser.js';
import { RIVER_START, RIVER_TOWN } from '../support/riverTown.js';
import { at, extract, museum } from '../unit/import/town.js';

const PATHLESS_START = at([50_000, 0]);

const importTown = (name, elements) =>
  importCity(
    backend.db,
    { file: extract(elements), name, timeZone: 'Europe/Berlin' },
    backend.now(),
  );

before(async () => {
  await importTown('Riverton', RIVER_TOWN);
  await importTown('Pathless', [museum(100, [50_300, 0])]);
});

async function openAppAt(t, position) {
  const app = await openApp(t, { user: await createUser(), position });
  await app.waitForPlaces();
  return app;
}

async function openPlanner(app) {
  await app.pressButton('Plan an outing');
  await app.waitForRole('heading', /mystery stop/);
}

const waitForDistance = (app, text) => app.waitForRole('group', `Distance: ${text}`);

async function dragStop(app, fromIndex, toIndex) {
  const handles = app.page.getByTestId('drag-handle');
  await handles.last().scrollIntoViewIfNeeded();
  await handles.nth(fromIndex).hover();
  const { x, y, width, height } = await handles.nth(toIndex).boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2, y + height / 2, { steps: 12 });
  await app.page.mouse.up();
}

test('planning beside a river with one bridge', async (t) => {
  const app = await openAppAt(t, RIVER_START);
  await app.setOnline(false);
  await app.restartApp();
  await openPlanner(app);

  await t.test('a 45-minute loop stays on the near bank', async () => {
    await app.waitForRole('heading', '3 mystery stops');
    await waitForDistance(app, '1.8 km');

    assert.equal(await app.getByText('Castle').count(), 0);
  });

  await t.test('a plan to the far bank counts the way over the bridge', async () => {
    await app.getByRole('checkbox', 'End where I began').uncheck();

    await app.waitForRole('heading', '4 mystery stops');
    await waitForDistance(app, '2.4 km');
    await app.waitForRole('group', 'Time: 39 min');
  });

  await t.test('dragging a stop changes the order and the distance', async () => {
    await dragStop(app, 0, 1);

    await waitForDistance(app, '3.1 km');
  });

  await t.test('a stop can be moved without dragging', async () => {
    await app.pressButton(/^4 Castle/);
    await app.checkScreen('plan move stop');
    await app.pressButton('Visit first');

    await waitForDistance(app, '4.8 km');
  });

  await t.test('a saved outing opens in its order after a restart', async () => {
    await app.pressButton('Save for later');
    await app.restartApp();
    await openPlanner(app);
    await app.pressButton(/^Saved outings/);
    await app.checkScreen('saved outings');
    await app.pressButton(/^4 stops/);

    await waitForDistance(app, '4.8 km');
    await app.checkScreen('plan saved');
  });

  await t.test('the banner and the voice give the line and the way', async () => {
    await app.pressButton('Start');
    await app.pressButton('Unmute the guide');

    await app.waitForText('to the east, about 1.8 km on foot');
    await app.waitForOutput('speech', 'metres to the east, about 1.8 kilometres on foot');
    await app.checkScreen('live detour');
  });
});

test('the sheet of a place across the river gives the way', async (t) => {
  const app = await openAppAt(t, RIVER_START);

  await app.getByRole('button', 'Undiscovered castle').dispatchEvent('click');

  await app.waitForText(/^\d+ m away, about 1\.8 km on foot$/);
  await app.checkScreen('place sheet detour');
});

test('in a city with no network, the plan says that it is rough', async (t) => {
  const app = await openAppAt(t, PATHLESS_START);
  await openPlanner(app);

  await app.waitForText(/^A rough estimate/);
  await app.checkScreen('plan rough');
});
