import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createUser, openApp } from '../support/browser.js';

const SMALL_VIEWPORT = { width: 320, height: 568 };

async function openSmallPhone(t, device) {
  return openApp(t, { user: await createUser(), viewport: SMALL_VIEWPORT, device });
}

/** Waits until each of `locators` ends above the next, because the map recentres with a delay. */
async function waitForVerticalOrder(app, locators) {
  const elements = await Promise.all(locators.map((locator) => locator.elementHandle()));
  await app.page.waitForFunction((nodes) => {
    const boxes = nodes.map((node) => node.getBoundingClientRect());
    return boxes.slice(1).every((box, index) => box.height > 0 && boxes[index].bottom <= box.top);
  }, elements);
}

test('the live screen on a small phone', async (t) => {
  const app = await openSmallPhone(t, { backgroundPermission: 'blocked' });
  await app.startActivity('Walk');
  await app.setDevice({ locale: 'de-DE' });
  const notice = app.getByRole('button', /Cobblehop/);

  for (const fontScale of [1, 1.15, 1.3, 2]) {
    await t.test(`keeps the position clear at a font scale of ${fontScale}`, async () => {
      await app.setDevice({ fontScale });
      await app.checkScreen(`live font scale ${fontScale}`);

      await waitForVerticalOrder(app, [
        notice,
        app.getByRole('img', 'Dein Standort'),
        app.getByText(/^© OpenStreetMap/).last(),
      ]);
    });
  }

  await t.test('shows Finish at 200% without scrolling', async () => {
    const { y, height } = await app.getByRole('button', 'Beenden').boundingBox();

    assert.ok(y + height <= SMALL_VIEWPORT.height);
  });

  await t.test('offers the guide’s controls in a sheet at 200%', async () => {
    await app.pressButton('Details anzeigen');
    await app.pressButton('Ansagen einschalten');

    await app.waitForRole('button', 'Ansagen ausschalten');
  });
});

test('the Map at 200% on a small phone', async (t) => {
  const app = await openSmallPhone(t, { fontScale: 2, notificationPermission: 'denied' });
  const alertsNotice = app.getByRole('button', /^Extra points come up/);
  await alertsNotice.waitFor();
  await app.setOnline(false);

  await t.test('keeps the notice, the position and the controls apart', async () => {
    await app.checkScreen('map font scale 2');

    await waitForVerticalOrder(app, [
      app.getByRole('button', /^(You’re offline|Some places here)/),
      app.getByRole('img', 'Your position'),
      app.getByRole('button', 'Walk'),
    ]);
  });

  await t.test('shows only the highest-priority notice', async () => {
    assert.equal(await alertsNotice.count(), 0);
  });
});
