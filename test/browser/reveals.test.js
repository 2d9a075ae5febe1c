import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { munich } from '../../dev/munich/index.js';
import { placeIdOf } from '../../functions/cities/placeId.js';
import { publishCity } from '../../functions/cities/publish.js';
import { DAY_MS } from '../../functions/game/rules.js';
import { backend, createUser, openApp } from '../support/browser.js';
import { seedAlbum } from '../support/photos.js';
import { at, imported, museum, node, statue, way } from '../unit/import/town.js';

const MEMORIAL_NAME = 'Deportasjonsmonumentet';
const BUST = { artwork_type: 'bust', artist_name: 'The Town Foundry', material: 'bronze' };

before(async () => {
  const { bounds, places } = await imported([
    ...[1, 2, 3, 4].map((id) => statue(id, [id * 150, 0], BUST)),
    node(5, [0, 150], { historic: 'memorial', name: MEMORIAL_NAME, start_date: '2000' }),
    museum(6, [0, -150], { opening_hours: 'Tu-Su 10:00-17:00', fee: 'no', wheelchair: 'yes' }),
    way(
      1,
      [
        [-300, 5],
        [900, 5],
      ],
      { highway: 'residential' },
    ),
    way(
      2,
      [
        [5, -400],
        [5, 400],
      ],
      { highway: 'residential' },
    ),
  ]);
  await publishCity(
    backend.db,
    { name: 'Testwick', timeZone: 'Europe/Berlin', bounds, places },
    backend.now(),
  );
});

async function startWalkInTown(t) {
  const app = await openApp(t, { user: await createUser(), position: at([0, 0]) });
  await app.waitForPlaces();
  await app.startActivity('Walk');
  return app;
}

async function walkToPlace(app, offsetM, name) {
  await app.travelLegs([{ path: [at(offsetM)], kmh: 5 }]);
  await app.waitForRole('heading', name);
}

const waitForDrawing = (locator) =>
  locator
    .getByTestId('category-artwork')
    .locator('path[d^="M"]')
    .first()
    .waitFor({ state: 'attached' });

test('an offline reveal without a history shows its stamp, facts and collection', async (t) => {
  const app = await startWalkInTown(t);
  await app.setOnline(false);
  await walkToPlace(app, [150, 0], 'Statue 1');
  await app.waitForText('Made by The Town Foundry.');
  await app.waitForText('1 of 4 · Works by The Town Foundry');
  await waitForDrawing(app.page.getByTestId('celebration'));
  assert.equal(await app.getByRole('heading', 'History').count(), 0);
  await app.checkScreen('reveal facts only');
});

test('a reveal shows opening hours, fee and step-free access', async (t) => {
  const app = await startWalkInTown(t);
  await walkToPlace(app, [0, -150], 'Museum 6');
  for (const text of ['Tue–Sun 10:00–17:00', 'Free entry', 'Step-free access'])
    await app.waitForText(text);
  await app.checkScreen('reveal visit details');
});

test('a memorial to victims', async (t) => {
  const app = await startWalkInTown(t);
  await walkToPlace(app, [0, 150], MEMORIAL_NAME);
  await app.waitForText('50 points added');
  await app.checkScreen('reveal quiet');

  await t.test('is revealed without a celebration', async () => {
    assert.equal(await app.page.getByTestId('celebration').count(), 0);
    const haptics = await app.listOutputs('haptic');
    assert.deepEqual(
      haptics.filter(({ text }) => text.includes('success')),
      [],
    );
  });

  await t.test('has its long name on one line at 320 pt', async () => {
    await app.page.setViewportSize({ width: 320, height: 568 });
    const heading = await app.getByRole('heading', MEMORIAL_NAME).elementHandle();
    await app.page.waitForFunction(
      ({ clientWidth, scrollWidth, clientHeight }) =>
        clientWidth < 320 && scrollWidth <= clientWidth && clientHeight < 36,
      heading,
    );
  });
});

test('Plan aims at the undiscovered places of a collection', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: at([0, 0]) });
  await app.openTab('Album');
  await app.getByRole('radio', 'Collections').click();
  await app.pressButton('Works by The Town Foundry, 0 of 4');
  await app.pressButton('Plan an outing');
  await app.waitForRole('button', /^Start/);
  await app.checkScreen('plan for a collection');
  await app.pressButton(/^Start/);
  await app.waitForRole('button', 'Finish');
  const stopNames = await app.page.evaluate(() => {
    const { itinerary } = window.cobblehop.services.session.store.getState().account.guide;
    return itinerary.store.getState().outing.remainingStops.map(({ name }) => name);
  });
  assert.deepEqual(stopNames.sort(), ['Statue 1', 'Statue 2', 'Statue 3', 'Statue 4']);
});

test('finishing a collection earns its badge', async (t) => {
  const app = await startWalkInTown(t);
  for (const id of [1, 2, 3, 4]) {
    await walkToPlace(app, [id * 150, 0], `Statue ${id}`);
    await app.waitForText(`${id} of 4 · Works by The Town Foundry`);
    await app.pressButton('Keep exploring');
  }
  await app.pressButton('Finish');
  await app.waitForText('New badge: Works by The Town Foundry');
  await app.pressButton('Done');
  await app.openTab('Album');
  await app.getByRole('radio', 'Collections').click();
  await app.pressButton('Works by The Town Foundry, 4 of 4');
  await app.waitForText(/^You earned its badge on/);
  await app.checkScreen('collection complete');
});

const FOUNTAINS = munich.places.filter(({ name }) => name.includes('Fountain'));

async function openWithTwoFountains(t) {
  const user = await createUser();
  const entries = FOUNTAINS.slice(0, 2).map((place) => ({
    ...place,
    placeId: placeIdOf(place.osmRef),
    discoveredAt: backend.now() - DAY_MS,
    points: 50,
  }));
  await seedAlbum(user, entries);
  const app = await openApp(t, { user });
  await app.openTab('Album');
  await app.waitForRole('button', /^Fish Fountain,/);
  return app;
}

test('stamps and collections show after an offline restart', async (t) => {
  const app = await openWithTwoFountains(t);
  await app.waitForPlaces();
  await app.setOnline(false);
  await app.restartApp();
  await app.openTab('Album');
  await waitForDrawing(app.getByRole('button', /^Fish Fountain,/));
  await app.getByRole('radio', 'Collections').click();
  await app.waitForRole('button', 'Fountains, 2 of 7');
});

test('the Album shows a collection with empty slots that name no place', async (t) => {
  const app = await openWithTwoFountains(t);
  await app.getByRole('radio', 'Collections').click();
  await app.waitForRole('button', 'Fountains, 2 of 7');
  await app.checkScreen('album collections');

  await app.pressButton('Fountains, 2 of 7');
  await app.waitForText('5 more places earn its badge.');
  await app.checkScreen('collection');
  assert.equal(await app.page.getByTestId('empty-slot').filter({ visible: true }).count(), 5);
  const html = await app.page.content();
  assert.deepEqual(
    FOUNTAINS.slice(2).filter(({ name }) => html.includes(name)),
    [],
  );
});
