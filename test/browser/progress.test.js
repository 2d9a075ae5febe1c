import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { beforeEach, test } from 'node:test';

import { logins } from '../../dev/logins.js';
import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import { writeAll } from '../../functions/platform/writeAll.js';
import { backend, createTestLogins, createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA } from '../support/munich.js';
import { advanceToDaytime, recordWalk } from '../support/progress.js';
import { trackOf } from '../support/tracks.js';
import { METRIC_PATTERN } from '../support/units.js';

/** Creates a user who walked 1.5 km on each of the days in `daysAgoList`. */
async function createUserWithWalks(daysAgoList) {
  const user = await createUser({ accountAgeMs: 29 * DAY_MS });
  for (const daysAgo of daysAgoList) {
    const start = { ...EMPTY_AREA, t: backend.now() - daysAgo * DAY_MS - HOUR_MS };
    await user.submit(trackOf(start, [{ metres: 1500, kmh: 5, everyS: 5 }]));
  }
  return user;
}

/** Creates a user with one scored walk and earlier copies of it. The oldest copy is 9 km long. */
async function createUserWithActivityCount(activityCount) {
  const user = await createUserWithWalks([0]);
  const [original] = await user.list('activities');
  const writes = Array.from({ length: activityCount - 1 }, (_, index) => {
    const id = randomUUID();
    const startedAt = original.startedAt - (index + 1) * DAY_MS;
    const validKm = index === activityCount - 2 ? 9 : original.validKm;
    return [user.ref.collection('activities').doc(id), { ...original, id, startedAt, validKm }];
  });
  await writeAll(backend.db, writes);
  return user;
}

async function openLatestSummary(t) {
  const user = await createUserWithWalks([0]);
  const app = await openApp(t, { user });
  await app.openTab('Progress');
  await app.pressButton(/1\.5 km walk/);
  return { app, user };
}

/** Runs in the page. Records each of the user's documents that the database driver delivers. */
function installReadRecorder() {
  const { database } = window.cobblehop.drivers;
  const original = { ...database };
  window.readPaths = new Set();

  function recordRead(path, result) {
    if (path.startsWith('profiles/'))
      for (const document of [result].flat()) window.readPaths.add(`${path}/${document?.id}`);
    return result;
  }

  Object.assign(database, {
    getDocument: async (path) => recordRead(path, await original.getDocument(path)),
    listDocuments: async (path, query) =>
      recordRead(path, await original.listDocuments(path, query)),
    subscribeToDocument: (path, onData, onError) =>
      original.subscribeToDocument(path, (data) => onData(recordRead(path, data)), onError),
    subscribeToQuery: (path, query, onData, onError) =>
      original.subscribeToQuery(path, query, (data) => onData(recordRead(path, data)), onError),
  });
}

async function countReadsToOpenProgress(t, activityCount) {
  const user = await createUserWithActivityCount(activityCount);
  const app = await openApp(t);
  await app.page.evaluate(installReadRecorder);
  await app.signIn(user);
  await app.openTab('Progress');
  await app.waitForText('50%');
  await app.waitForRole('button', 'See all routes');
  return app.page.evaluate(() => window.readPaths.size);
}

beforeEach(advanceToDaytime);

test('acceptance 6: a 1 km walk extends a 3-day streak to 4', async (t) => {
  const app = await openApp(t, {
    user: await createUserWithWalks([3, 2, 1]),
    position: EMPTY_AREA,
  });
  await app.waitForText('3-day streak');

  await recordWalk(app, 1003);
  await app.pressButton('Done');
  await app.openTab('Progress');

  await app.waitForRole('button', /^4-day streak Today counts/);
});

test('acceptance 6: after a skipped day, the next walk gives a streak of 1', async (t) => {
  const app = await openApp(t, {
    user: await createUserWithWalks([4, 3, 2]),
    position: EMPTY_AREA,
  });
  await app.waitForText('0-day streak');

  await recordWalk(app, 1003);
  await app.pressButton('Done');
  await app.openTab('Progress');

  await app.waitForRole('button', /^1-day streak Today counts/);
});

test('Progress and a route open after an offline restart, though never opened online', async (t) => {
  const app = await openApp(t, { user: await createUserWithWalks([1, 0]) });
  await app.waitForPlaces();
  await app.setOnline(false);
  await app.restartApp();

  await app.openTab('Progress');
  await app.waitForText('50%');
  await app.checkScreen('progress offline');
  await app.pressButton(/1\.5 km walk/);
  await app.pressButton('Open the full map');
  await app.waitForRole('button', 'Show the whole route');
});

test('a walk in the upload queue is listed in the route history', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  await app.openTab('Progress');
  await app.getByText('No routes yet').scrollIntoViewIfNeeded();
  await app.checkScreen('progress empty');
  await app.openTab('Map');
  await app.setOnline(false);

  await app.startActivity('Walk');
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, [{ metres: 300, kmh: 5 }]));
  await app.pressButton('Finish');
  await app.pressButton('Done');
  await app.openTab('Progress');

  await app.waitForRole('button', /^Walk .* Waiting to upload$/);
  await app.checkScreen('progress queued');
});

test('opening Progress reads no more documents with 1,000 activities than with 100', async (t) => {
  const readCountWith100 = await countReadsToOpenProgress(t, 100);
  assert.ok(readCountWith100 > 0);
  assert.equal(await countReadsToOpenProgress(t, 1000), readCountWith100);
  t.diagnostic(`Documents read: ${readCountWith100}`);
});

test('the route history loads earlier pages as it is scrolled', async (t) => {
  const app = await openApp(t, { user: await createUserWithActivityCount(45) });
  await app.openTab('Progress');
  await app.pressButton('See all routes');
  await app.waitForRole('button', 'Back');
  const oldestRow = app.getByRole('button', /^9 km walk/);

  await app.page.mouse.move(200, 400);
  for (let step = 0; step < 100 && (await oldestRow.count()) === 0; step += 1) {
    await app.page.mouse.wheel(0, 600);
    await app.page.waitForTimeout(200);
  }

  assert.equal(await oldestRow.count(), 1);
});

test('a route is exported as a well-formed GPX file with every fix', async (t) => {
  const { app } = await openLatestSummary(t);
  const downloadPromise = app.page.waitForEvent('download');

  await app.pressButton(/^Export as GPX/);

  const gpxText = await text(await (await downloadPromise).createReadStream());
  const counts = await app.page.evaluate((xml) => {
    const gpx = new DOMParser().parseFromString(xml, 'text/xml');
    return ['parsererror', 'gpx > trk > trkseg > trkpt'].map(
      (selector) => gpx.querySelectorAll(selector).length,
    );
  }, gpxText);
  assert.deepEqual(counts, [0, 217]);
});

test('deleting a track removes its map and keeps its points', async (t) => {
  const { app } = await openLatestSummary(t);
  await app.pressButton(/^Delete the track/);
  await app.checkScreen('delete track');

  await app.pressButton('Delete track');

  await app.waitForText('You deleted this track, so it has no map.');
  await app.waitForRole('heading', '15 points');
  assert.equal(await app.getByRole('img', 'Map of your route').count(), 0);
  await app.checkScreen('summary without track');
});

test('with miles chosen, no Progress screen of the seeded login is metric', async (t) => {
  await createTestLogins();
  const app = await openApp(t, { user: logins.regular });
  await app.page.evaluate(() =>
    window.cobblehop.services.session.store.getState().account.settings.setState({ units: 'mi' }),
  );
  async function checkImperialScreen(name) {
    await app.checkScreen(name);
    assert.doesNotMatch(await app.page.locator('body').ariaSnapshot(), METRIC_PATTERN);
  }

  await app.openTab('Progress');
  await app.waitForRole('button', 'See all routes');
  await checkImperialScreen('progress');
  await app.pressButton(/^\d+-day streak/);
  await checkImperialScreen('streak');
  await app.pressButton('Back');
  await app.pressButton('See all badges');
  await checkImperialScreen('badges');
  await app.pressButton('Back');
  await app.pressButton('See all routes');
  await checkImperialScreen('route history');
  await app
    .getByRole('button', /mi ride/)
    .first()
    .click();
  await app.pressButton('Open the full map');
  await checkImperialScreen('route map');
});

test('an earlier week shows its own total', async (t) => {
  const app = await openApp(t, { user: await createUserWithWalks([7]) });
  await app.openTab('Progress');
  await app.waitForText('0.0 km');

  await app.pressButton('Previous week');

  await app.waitForRole('heading', 'Last week');
  await app.waitForText('1.5 km');
});
