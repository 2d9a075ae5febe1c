import assert from 'node:assert/strict';
import { test } from 'node:test';

import { munich } from '../../dev/munich/index.js';
import { home } from '../../dev/munich/routes.js';
import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import { advanceClockTo, backend, createUser, openApp } from '../support/browser.js';
import { EMPTY_AREA } from '../support/munich.js';
import { trackOf } from '../support/tracks.js';
import { METRIC_PATTERN } from '../support/units.js';

const getGuideSnapshot = (app) =>
  app.page.evaluate(() => {
    const { guide, album, discoveries } =
      window.cobblehop.services.session.store.getState().account;
    return {
      outing: guide.itinerary.store.getState().outing,
      discoveredNames: Object.values(album.store.getState().entries).map(({ name }) => name),
      unseenCount: discoveries.store.getState().unseenEntries.length,
    };
  });

const getStopListText = (app) =>
  app
    .getByRole('heading', /mystery stop/)
    .locator('..')
    .innerText();

async function openPlanner(app) {
  await app.pressButton('Plan an outing');
  await app.waitForRole('heading', /mystery stop/);
}

/** Walks to `position`, waits there, and closes the reveals of the places that were reached. */
async function walkTo(app, { lat, lon }) {
  await app.travelLegs([{ path: [{ lat, lon }], kmh: 5 }, { waitSeconds: 20 }]);
  const { unseenCount } = await getGuideSnapshot(app);
  for (let remainingCount = unseenCount - 1; remainingCount > 0; remainingCount -= 1)
    await app.pressButton(`Next discovery (${remainingCount} more)`);
  if (unseenCount > 0) await app.pressButton('Keep exploring');
  await app.waitForRole('button', 'Finish');
}

async function assertNoSpoilerOrMetricUnit(app) {
  const { discoveredNames } = await getGuideSnapshot(app);
  const histories = munich.places.map(({ history }) => history);
  // A story is quoted from its source, and may mention other places and metres.
  const cueText = (await app.listOutputs('speech'))
    .map(({ text }) => text)
    .filter((text) => !histories.includes(text))
    .join('\n');
  const output = `${cueText}\n${await app.page.content()}`;
  const spoiledNames = munich.places
    .map(({ name }) => name)
    .filter((name) => output.includes(name) && !discoveredNames.join('\n').includes(name));

  assert.deepEqual(spoiledNames, []);
  assert.doesNotMatch(`${cueText}\n${await app.page.innerText('body')}`, METRIC_PATTERN);
}

/** Returns a user who walked `metres` earlier on the same local day. */
async function createUserWithWalk(metres) {
  const user = await createUser();
  const nextNoonMs = Math.ceil(backend.now() / DAY_MS) * DAY_MS + 12 * HOUR_MS;
  await advanceClockTo(nextNoonMs);
  await user.submit(trackOf({ ...EMPTY_AREA, t: nextNoonMs - HOUR_MS }, [{ metres, kmh: 5 }]));
  return user;
}

test('a 45-minute loop planned offline is followed to every stop, with no spoiler and no metric cue', async (t) => {
  const user = await createUser();
  const app = await openApp(t, { user });
  await app.waitForPlaces();
  await app.pressButton('Settings');
  await app.getByRole('radio', 'Miles').click();
  await app.setOnline(false);
  await app.restartApp();

  await openPlanner(app);
  await app.getByRole('radio', '45 min').check();
  await app.getByRole('checkbox', 'End where I began').check();
  await app.waitForText(/not a street route/);
  await assertNoSpoilerOrMetricUnit(app);
  await app.pressButton('Start');
  await app.pressButton('Unmute the guide');
  await app.waitForOutput('speech', 'feet to the');
  await app.checkScreen('outing live');

  const plannedStops = (await getGuideSnapshot(app)).outing.remainingStops;
  assert.ok(plannedStops.length >= 5, `plannedStops.length is ${plannedStops.length}`);
  let [nextStop] = plannedStops;
  while (nextStop) {
    await assertNoSpoilerOrMetricUnit(app);
    await walkTo(app, nextStop);
    await app.waitForOutput('speech', `You found ${nextStop.name}`);
    [nextStop] = (await getGuideSnapshot(app)).outing.remainingStops;
  }
  await app.waitForRole('button', 'Skip the way back');
  await app.checkScreen('outing return');
  await walkTo(app, home);
  await app.waitForText(/^Your outing is complete/);
  await assertNoSpoilerOrMetricUnit(app);
  await app.checkScreen('outing complete');

  await app.pressButton('Finish');
  await app.setOnline(true);
  await app.waitForText('Confirmed');
  const confirmedIds = (await user.list('discoveries')).map(({ placeId }) => placeId);
  assert.deepEqual(
    plannedStops.filter(({ id }) => !confirmedIds.includes(id)),
    [],
  );
  await app.pressButton('Done');
  await app.waitForRole('button', 'Walk');
});

test('the stops list shows the same outing after a restart', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  await openPlanner(app);
  await app.getByRole('radio', '20 min').check();
  await app.pressButton('Start');
  await app.waitForRole('button', /^Stop 1 of/);
  const [firstStop] = (await getGuideSnapshot(app)).outing.remainingStops;
  await walkTo(app, firstStop);
  const expectedOuting = (await getGuideSnapshot(app)).outing;
  await app.restartApp({ closedMs: 120_000 });
  await app.waitForRole('button', 'Resume');
  await app.checkScreen('outing interrupted');
  await app.pressButton('Resume');
  await app.pressButton(/Show all stops$/);

  await app.waitForText(firstStop.name);
  assert.deepEqual((await getGuideSnapshot(app)).outing, expectedOuting);
  await app.checkScreen('outing stops');
});

test('with the screen off, spoken cues carry a simulated outing to its end', async (t) => {
  const app = await openApp(t, {
    user: await createUser(),
    device: { isAutoplayEnabled: true, speedUp: 1 },
  });
  await app.waitForPlaces();
  await openPlanner(app);
  await app.getByRole('radio', '20 min').check();
  await app.pressButton('Start');
  await app.waitForRole('button', /^Stop 1 of/);
  await app.pressButton('Unmute the guide');
  await app.setDevice({ isAppActive: false, speedUp: 60 });

  await app.waitForOutput('speech', 'Your outing is complete');
});

test('editing a plan', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  await openPlanner(app);
  await app.checkScreen('plan');

  await t.test('Shuffle proposes other stops', async () => {
    const initialText = await getStopListText(app);
    await app.pressButton('Shuffle');

    assert.notEqual(await getStopListText(app), initialText);
  });

  await t.test('a dropped stop is not replaced', async () => {
    const dropButtons = app.getByRole('button', /^Drop stop/);
    const initialCount = await dropButtons.count();
    await app.pressButton('Drop stop 4');

    assert.equal(await dropButtons.count(), initialCount - 1);
    await app.checkScreen('plan stops');
  });

  await t.test('a category limits the stops to that category', async () => {
    await app.getByRole('checkbox', 'Museums').check();

    assert.equal(
      await app.getByText('Museum').count(),
      await app.getByRole('button', /^Drop stop/).count(),
    );
  });

  await t.test('a one-way plan has no return', async () => {
    await app.waitForText('Back to your start');
    await app.getByRole('checkbox', 'End where I began').uncheck();

    assert.equal(await app.getByText('Back to your start').count(), 0);
  });

  await t.test('with no place in reach, Start is disabled', async () => {
    await app.page.evaluate((position) => window.cobblehop.gps.teleportTo(position), EMPTY_AREA);
    await app.getByRole('radio', '20 min').check();
    await app.waitForText('Nothing within reach');

    assert.equal(await app.getByRole('button', 'Start').isDisabled(), true);
    await app.checkScreen('plan empty');
  });

  await t.test('without location permission, the planner asks for it', async () => {
    await app.setDevice({ locationPermission: 'denied' });

    await app.waitForRole('button', 'Continue');
    await app.checkScreen('plan without location');
  });
});

test('a plan for today’s goal covers the remaining distance', async (t) => {
  const app = await openApp(t, { user: await createUserWithWalk(1000) });
  await openPlanner(app);
  await app.getByRole('radio', 'Today’s goal').check();

  await app.waitForText('2 km to finish today’s goal.');
  await app.waitForRole('group', /^Distance: 2\.[0-3] km$/);
  await app.checkScreen('plan goal');
});

test('today’s goal is not offered once it is met', async (t) => {
  const app = await openApp(t, { user: await createUserWithWalk(3100) });
  await openPlanner(app);

  await app.getByRole('radio', 'Today’s goal').waitFor({ state: 'detached' });
});
