import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS } from '../../functions/game/rules.js';
import { backend, createUser, openApp } from '../support/browser.js';
import { EMPTY_AREA } from '../support/munich.js';
import { trackOf } from '../support/tracks.js';

async function openAppNearPlaces(t) {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  return app;
}

test('a removal from an outing can be undone, and its end is confirmed', async (t) => {
  const app = await openAppNearPlaces(t);
  await app.pressButton('Plan an outing');
  const stopCount = parseInt(await app.getByRole('heading', /mystery stop/).innerText(), 10);

  await t.test('Undo restores a dropped stop', async () => {
    await app.pressButton('Drop stop 2');
    await app.waitForText(`${stopCount - 1} mystery stops`);
    await app.pressButton('Undo');

    await app.waitForText(`${stopCount} mystery stops`);
  });

  await t.test('Undo restores a deleted saved outing', async () => {
    await app.pressButton('Save for later');
    await app.pressButton(/^Saved outings/);
    await app.pressButton(/^Delete the saved outing/);
    await app.pressButton('Undo');

    await app.waitForText('1 on this phone');
  });

  await t.test('Undo restores a stop that was skipped in the sheet', async () => {
    await app.pressButton('Start');
    await app.pressButton(/Show all stops$/);
    await app.pressButton('Skip stop 2');
    await app.pressButton('Undo');
    await app.pressButton('Close');

    await app.waitForText(`Stop 1 of ${stopCount}`);
  });

  await t.test('the Undo toast does not cover the next direction', async () => {
    await app.pressButton('Skip this place');
    const toast = await app.getByRole('button', 'Undo').boundingBox();
    const banner = await app.getByRole('region', 'Next target').boundingBox();

    assert.ok(toast.y >= banner.y + banner.height);
    await app.checkScreen('outing undo');
  });

  await t.test('Finish asks first while stops are left', async () => {
    await app.pressButton('Finish');
    await app.waitForText(new RegExp(`^${stopCount - 1} stops are left`));
    await app.checkScreen('outing finish dialog');
    await app.pressButton('Keep going');
    await app.pressButton('Finish');
    await app.pressButton('Finish outing');

    await app.waitForRole('button', 'Done');
  });
});

test('removing a saved city', async (t) => {
  const app = await openAppNearPlaces(t);
  await app.navigateTo('Cities');
  await app.setOnline(false);

  await t.test('asks first, with a warning when offline', async () => {
    await app.pressButton('Remove Munich from this phone');
    await app.waitForText(/^You’re offline, so you can’t discover/);
    await app.checkScreen('remove city dialog');
    await app.pressButton('Remove city');

    await app.waitForRole('button', 'Save this city: Munich');
  });

  await t.test('is not started by a double tap on "Save this city"', async () => {
    await app.setOnline(true);
    await app.doubleTapButton('Save this city: Munich');

    await app.waitForText('Saved on this phone');
    assert.equal(await app.getByText('Remove Munich?').count(), 0);
  });
});

test('a track deletion that fails after its dialog was closed is reported', async (t) => {
  const user = await createUser({ accountAgeMs: 2 * HOUR_MS });
  const start = { ...EMPTY_AREA, t: backend.now() - HOUR_MS };
  const { id } = await user.submit(trackOf(start, [{ metres: 500, kmh: 5 }]));
  const app = await openApp(t, { user });
  const stalledRoute = new Promise((resolve) => app.page.route('**/deleteTrack', resolve));
  await app.navigateTo('Summary', { activityId: id });

  await app.pressButton(/^Delete the track/);
  await app.pressButton('Delete track');
  await app.pressButton('Close');
  await (await stalledRoute).abort();

  await app.waitForText(/Delete track\s+Cobblehop can’t be reached/);
});
