import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { logins } from '../../dev/logins.js';
import { munich } from '../../dev/munich/index.js';
import { placeIdOf } from '../../functions/cities/placeId.js';
import { albumPageOf, packEntry } from '../../functions/game/album.js';
import { moveBy } from '../../functions/game/geo.js';
import { DAY_MS } from '../../functions/game/rules.js';
import { localDate } from '../../functions/profiles/localDate.js';
import {
  advanceClockTo,
  backend,
  createTestLogins,
  createUser,
  openApp,
} from '../support/browser.js';
import { listPngChunkTypes } from '../support/ground.js';

const FARAWAY_TOWN = { lat: 48.37, lon: 10.9 };

async function createUserWithEveryPlace() {
  const user = await createUser();
  const batch = backend.db.batch();
  for (const place of munich.places) {
    const placeId = placeIdOf(place.osmRef);
    const entry = packEntry({ ...place, discoveredAt: backend.now(), points: 50 });
    const pageRef = user.ref.collection('album').doc(albumPageOf(placeId));
    batch.set(pageRef, { entries: { [placeId]: entry } }, { merge: true });
    batch.set(user.ref.collection('discoveries').doc(placeId), {
      placeId,
      discoveredAt: 0,
      date: '2026-01-01',
    });
  }
  await batch.update(user.ref, { 'stats.discoveries': munich.places.length }).commit();
  return user;
}

const getOuting = (app) =>
  app.page.evaluate(
    () =>
      window.cobblehop.services.session.store.getState().account.guide.itinerary.store.getState()
        .outing,
  );

async function scrollToHeading(app, name) {
  await app.getByRole('heading', name).evaluate((element) => element.scrollIntoView());
}

async function checkPostcard(app, name) {
  await app.pressButton('Share');
  await app.waitForRole('heading', 'Postcard');
  await app.checkScreen(`postcard ${name}`);
}

test('an explorer who has found every place walks a New ground loop', async (t) => {
  const user = await createUserWithEveryPlace();
  const app = await openApp(t, { user });
  await app.waitForRole('button', '100% of Munich discovered');

  await t.test('Plan offers new ground by itself', async () => {
    await app.pressButton('Plan an outing');
    await app.waitForText('Dashes show the order, not a street route.');
    await app.waitForText(/^About \d+ new cobbles$/);
    await app.waitForText('You’ve found every place in Munich');
    assert.ok(await app.getByRole('checkbox', 'New ground').isChecked());
    await app.checkScreen('plan new ground');
  });

  await t.test('the live screen turns cobbles offline', async () => {
    await app.setOnline(false);
    await app.pressButton('Start');
    await app.waitForRole('button', 'Finish');
    const { remainingStops, end } = await getOuting(app);
    for (const [index, { lat, lon }] of [...remainingStops, end].entries()) {
      await app.travelLegs([{ path: [{ lat, lon }], kmh: 5 }]);
      if (index === 1) await app.checkScreen('live cobbles');
    }
    await app.waitForText(/^\d+ new cobbles$/);
    assert.deepEqual((await getOuting(app)).remainingStops, []);
  });

  await t.test('the summary has the server’s cobbles, a challenge and the city badge', async () => {
    await app.pressButton('Finish');
    await app.waitForText('Added to your explored ground');
    const provisionalText = await app.getByText(/^\d+ new cobbles$/).innerText();
    await app.setOnline(true);
    await app.waitForText('New badge: Key to the city');

    const [{ newCobbleCount, challengeGains, lines }] = await user.list('activities');
    assert.equal(provisionalText, `${newCobbleCount} new cobbles`);
    assert.ok(newCobbleCount >= 20 && lines.every(({ kind }) => kind !== 'discovery'));
    assert.ok(challengeGains.length > 0);
    assert.equal(await app.page.getByRole('progressbar').count(), challengeGains.length);
    await scrollToHeading(app, 'Weekly challenges');
    await app.checkScreen('summary gains');
  });

  await t.test('Progress shows the share of the city and of its districts', async () => {
    await checkPostcard(app, 'without places');
    await app.pressButton('Back');
    await app.pressButton('Done');
    await app.openTab('Progress');
    await app.pressButton(/^Explored ground.*% of Munich/);
    await app.waitForRole('progressbar', 'Altstadt');
  });

  await t.test('clearing removes every cobble', async () => {
    await app.pressButton(/^Clear my ground/);
    await app.pressButton('Clear ground');
    await app.waitForText('Your ground is cleared.');
    assert.deepEqual(await user.list('ground'), []);
    await app.getByRole('img', 'Map of your cobbles').waitFor({ state: 'detached' });
    await scrollToHeading(app, 'Munich');
    await app.checkScreen('ground empty');
  });
});

test('outside every city, the Map names the nearest and a walk turns cobbles', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: FARAWAY_TOWN });
  await app.waitForText(/work everywhere\. Our nearest city is Munich\./);

  await app.startActivity('Walk');
  await app.travelLegs([{ path: [moveBy(FARAWAY_TOWN, 600, 20)], kmh: 5 }]);
  await app.pressButton('Finish');

  await app.waitForText('Confirmed');
  await app.waitForText(/^\d+ new cobbles$/);
  await app.pressButton('Done');
  await app.waitForRole('button', /^\d+ cobbles$/);
  await app.checkScreen('map outside cities');
});

test('the regular login', async (t) => {
  await createTestLogins();
  const app = await openApp(t, { user: logins.regular });

  await t.test('has cobbles, districts and three challenges', async () => {
    await app.checkScreen('map cobbles');
    await app.openTab('Progress');
    const card = app.getByRole('heading', 'Weekly challenges').locator('../..');
    await app.waitForRole('button', /^Explored ground.*\d{3} cobbles.*% of Munich/);
    assert.equal(await card.getByRole('progressbar').count(), 3);
    await app.checkScreen('progress challenges');
    await app.pressButton(/^Explored ground/);
    await app.waitForRole('img', 'Map of your cobbles');
    await app.checkScreen('ground');
    await app.pressButton('Back');
  });

  await t.test('previews a postcard of an outing, with no map', async () => {
    await app
      .getByRole('button', /km (walk|ride).*\d{3} points/)
      .first()
      .click();
    await checkPostcard(app, 'outing');
    await app.waitForText(/places? found$/);
    assert.equal(await app.page.locator('canvas:visible').count(), 0);
    await app.pressButton('Back');
    await app.pressButton('Done');
  });

  await t.test('shares a postcard of a find as a PNG without metadata', async () => {
    await app.openTab('Album');
    await app.page.getByTestId('category-artwork').filter({ visible: true }).first().click();
    await checkPostcard(app, 'place');
    const downloadPromise = app.page.waitForEvent('download');
    await app.pressButton('Share this postcard');

    const png = await readFile(await (await downloadPromise).path());
    if (process.env.SCREENSHOTS)
      await (await downloadPromise).saveAs('.cache/screenshots/shared.png');
    const chunkTypes = new Set(listPngChunkTypes(png).filter((type) => type !== 'sRGB'));
    assert.deepEqual([...chunkTypes], ['IHDR', 'IDAT', 'IEND']);
    assert.ok(png.readUInt32BE(16) > 1000);
    await app.pressButton('Back');
    await app.pressButton('Back');
  });

  await t.test('previews a postcard of a collection', async () => {
    await app.getByRole('radio', 'Collections').click();
    await app
      .getByRole('button', /[1-9]\d* of \d+/)
      .first()
      .click();
    await checkPostcard(app, 'collection');
    await app.waitForText('Stamps collected');
    await app.pressButton('Back');
    await app.pressButton('Back');
  });

  await t.test('sees the challenges only of a friend who shares full statistics', async () => {
    await app.openTab('Friends');
    await app.waitForRole('button', /Early Bird.*\d of 3 challenges/);
    assert.doesNotMatch(await app.getByRole('button', /Freewheeler/).innerText(), /challenge/);
    await app.checkScreen('leaderboard challenges');
  });

  await t.test('gets a reminder and a hint on the next evening', async () => {
    await app.openTab('Map');
    const eveningMs = Date.parse(`${localDate(backend.now() + DAY_MS, 'Europe/Berlin')}T17:05Z`);
    await advanceClockTo(eveningMs);
    await app.page.evaluate((timeMs) => window.cobblehop.clock.advanceTo(timeMs), eveningMs);

    await app.waitForOutput('notification', 'keeps it going');
    await app.waitForText(/streak ends at midnight\. 1 km or one discovery keeps it going\./);
    await app.checkScreen('map streak hint');
  });
});
