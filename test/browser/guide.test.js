import assert from 'node:assert/strict';
import { test } from 'node:test';

import { munich } from '../../dev/munich/index.js';
import { home } from '../../dev/munich/routes.js';
import { publishMap } from '../../functions/cities/publishMap.js';
import { boundsOf, moveBy } from '../../functions/game/geo.js';
import { CATEGORIES, DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import { cityRef, directoryRef } from '../../functions/platform/paths.js';
import { backend, createUser, openApp } from '../support/browser.js';
import { createPlace } from '../support/device/fixtures.js';
import { createEastwardLegs, EMPTY_AREA, LEGS_TO_MUSEUM, MUSEUM } from '../support/munich.js';
import { trackOf } from '../support/tracks.js';

const GRID_CENTER = { lat: 52, lon: 20 };
const GRID_SIDE_COUNT = 100;
const GRID_SPACING_M = 70;
const MAX_MARKER_COUNT = 150;

const getBanner = (app) => app.getByRole('region', 'Next target');
const countMountedMarkers = (app) => app.page.locator('.maplibregl-marker').count();

const getTarget = (app) =>
  app.page.evaluate(
    () => window.cobblehop.services.session.store.getState().account.guide.store.getState().target,
  );

async function openMarkerSheet(app, title) {
  await app.getByRole('button', title).first().dispatchEvent('click');
  await app.waitForRole('heading', title);
}

/** Wraps a component of the map driver, so that `window.lastMapProps` holds its latest props. */
function spyOnMapComponent(app, componentName) {
  return app.page.evaluate((name) => {
    const { map } = window.cobblehop.drivers;
    const renderComponent = map[name];
    map[name] = (props) => {
      window.lastMapProps = props;
      return renderComponent(props);
    };
  }, componentName);
}

/** Publishes 10,000 places on a square grid around GRID_CENTER for the duration of the test `t`. */
async function publishGridCity(t) {
  const getOffsetM = (index) => (index - (GRID_SIDE_COUNT - 1) / 2) * GRID_SPACING_M;
  const places = Array.from({ length: GRID_SIDE_COUNT ** 2 }, (_, index) => {
    const rowCenter = moveBy(GRID_CENTER, getOffsetM(Math.floor(index / GRID_SIDE_COUNT)), 0);
    const position = moveBy(rowCenter, getOffsetM(index % GRID_SIDE_COUNT), 90);
    return createPlace(position, { category: CATEGORIES[index % CATEGORIES.length] });
  });
  const city = {
    id: 'gridwick',
    name: 'Gridwick',
    timeZone: 'Europe/Berlin',
    bounds: boundsOf(places),
  };

  t.after(async () => {
    const { cities } = (await directoryRef(backend.db).get()).data();
    delete cities[city.id];
    await directoryRef(backend.db).update({ cities });
    await backend.db.recursiveDelete(cityRef(backend.db, city.id));
  });
  await publishMap(backend.db, city, places);
}

test('choosing a target', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  await app.checkScreen('map with guide');

  await t.test('an undiscovered place can be reported from its sheet', async () => {
    await openMarkerSheet(app, 'Undiscovered museum');
    await app.checkScreen('go there');
    await app.pressButton('Report a problem');

    await app.waitForRole('button', 'Send report');
    await app.pressButton('Back');
  });

  await t.test('Go there starts an activity in the chosen mode, towards that place', async () => {
    await openMarkerSheet(app, 'Undiscovered hidden corner');
    await app.getByRole('radio', 'Bike').click();
    await app.pressButton('Go there');

    await getBanner(app).getByText('Hidden corner').waitFor();
    await app.waitForRole('group', /^Speed/);
    await app.checkScreen('live target');
  });

  await t.test('the arrow is relative to the compass heading', async () => {
    const { bearingDeg } = await getTarget(app);
    await app.travelLegs([{ path: [moveBy(home, 8, bearingDeg + 180)], kmh: 5 }]);
    await app.waitForRole('img', 'Behind you');
    await app.travelLegs([{ path: [home], kmh: 5 }]);

    await app.waitForRole('img', 'Ahead of you');
  });

  await t.test('Go there on the live map redirects the activity', async () => {
    await openMarkerSheet(app, 'Undiscovered museum');
    await app.pressButton('Go there');

    await getBanner(app).getByText('Museum').waitFor();
  });

  await t.test('Skip selects another place', async () => {
    const skippedTarget = await getTarget(app);
    await app.pressButton('Skip this place');

    assert.notEqual((await getTarget(app)).place.id, skippedTarget.place.id);
  });

  await t.test('an open sheet closes for a reveal', async () => {
    await openMarkerSheet(app, 'Undiscovered hidden corner');
    await app.travelLegs(LEGS_TO_MUSEUM);

    await app.waitForRole('heading', MUSEUM.name);
    await app.getByRole('button', 'Go there').waitFor({ state: 'detached' });
  });
});

test('a large target is drawn with its outline', async (t) => {
  const park = munich.places.find(({ name }) => name === 'Nußbaumpark');
  const position = moveBy({ lat: boundsOf(park.outline.flat()).south, lon: park.lon }, 60, 180);
  const app = await openApp(t, { user: await createUser(), position });
  await spyOnMapComponent(app, 'Polygon');
  await app.getByRole('radio', 'Parks').click();
  await openMarkerSheet(app, 'Undiscovered park');
  await app.pressButton('Go there');

  await app.page.waitForFunction(() => window.lastMapProps?.rings.length > 0);
  await app.checkScreen('live outline');
});

test('the banner leads to the target when the base map does not load', async (t) => {
  const app = await openApp(t);
  await app.page.evaluate(() => {
    window.cobblehop.drivers.map.MapView = function EmptyMapView() {
      return null;
    };
  });
  await app.signIn(await createUser());
  await app.startActivity('Walk');

  await getBanner(app)
    .getByText(/^\d+ m$/)
    .waitFor();
  await getBanner(app).getByText('to the north').waitFor();
});

test('the city sheet', async (t) => {
  const user = await createUser({ accountAgeMs: DAY_MS });
  await user.submit(trackOf({ ...home, t: backend.now() - HOUR_MS }, [{ to: MUSEUM, kmh: 5 }]));
  const app = await openApp(t, { user });
  await app.pressButton(/^<?[1-9]% of Munich discovered$/);

  await t.test('shows the discovered share by category', async () => {
    await app.waitForRole('progressbar', /^Museums: 1 of \d+$/);
    await app.checkScreen('city sheet');
  });

  await t.test('switches on the layer of all routes', async () => {
    await spyOnMapComponent(app, 'Polylines');
    await app.getByRole('switch', 'Show my routes').check();

    await app.page.waitForFunction(() => window.lastMapProps?.lines.length === 1);
  });

  await t.test('links to the Cities screen', async () => {
    await app.pressButton(/^Save this city/);

    await app.waitForRole('heading', 'Cities');
  });
});

test('pressing Walk twice and remounting the live screen records one activity', async (t) => {
  const user = await createUser();
  const app = await openApp(t, { user, position: EMPTY_AREA });
  const [firstLeg, secondLeg] = createEastwardLegs(EMPTY_AREA, [
    { metres: 160, kmh: 5 },
    { metres: 160, kmh: 5 },
  ]);
  await app.getByRole('button', 'Walk').evaluate((button) => {
    button.click();
    button.click();
  });
  await app.waitForRole('button', 'Finish');
  await app.travelLegs([firstLeg]);
  await app.pressButton('Minimise and keep recording');
  await app.travelLegs([secondLeg]);
  await app.pressButton('Back to your walk');
  await app.pressButton('Finish');
  await app.waitForText('Confirmed');

  assert.deepEqual(
    (await user.list('activities')).map(({ points }) => points),
    [3],
  );
});

test('with full storage, the ride dialog reports the failure and keeps the recording', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  await app.startActivity('Walk');
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, [{ metres: 2050, kmh: 18 }]));
  await app.pressButton('Finish');
  await app.waitForRole('heading', 'Were you cycling?');
  await app.page.evaluate(() => {
    const rejectWrite = () => Promise.reject(new Error('SQLITE_FULL'));
    Object.assign(window.cobblehop.drivers.storage, {
      setItem: rejectWrite,
      removeItems: rejectWrite,
    });
  });
  await app.pressButton('Score it as a ride');

  await app.getByRole('heading', 'Were you cycling?').waitFor({ state: 'detached' });
  await app.waitForText(/storage is full/);
  await app.waitForRole('button', 'Finish');
  assert.deepEqual(
    app.consoleProblems.splice(0).map((problem) => problem.split('\n')[0]),
    ['recording-finish-failed Error: SQLITE_FULL'],
  );
});

test('among 10,000 places', async (t) => {
  await publishGridCity(t);
  const app = await openApp(t, { user: await createUser(), position: GRID_CENTER });
  await app.page.waitForFunction(
    (expectedCount) =>
      window.cobblehop.services.places.store.getState().markers.length === expectedCount,
    GRID_SIDE_COUNT ** 2,
  );
  await app.waitForRole('button', /^Undiscovered /);

  /** Returns the distinct labels of the markers that render while the user moves to `position`. */
  async function listRedrawnLabels(position) {
    // Lets the map finish its initial layout, which mounts markers.
    await app.page.waitForTimeout(2000);
    return app.page.evaluate(async (destination) => {
      const labels = new Set();
      const unsubscribe = window.cobblehop.drivers.map.onMarkerRender((label) => labels.add(label));
      await window.cobblehop.routePlayer.fastForwardLegs([{ path: [destination], kmh: 5 }]);
      await new Promise((resolve) => setTimeout(resolve, 2000));
      unsubscribe();
      return [...labels];
    }, position);
  }

  await t.test('a new fix redraws no place marker on the Map', async () => {
    assert.deepEqual(await listRedrawnLabels(moveBy(GRID_CENTER, 5, 90)), ['Your position']);
  });

  await t.test('at most 150 markers are mounted at any zoom', async () => {
    const markerCounts = [];
    await app.page.mouse.move(200, 400);
    for (let zoomStep = 0; zoomStep < 8; zoomStep += 1) {
      markerCounts.push(await countMountedMarkers(app));
      await app.page.mouse.wheel(0, 600);
      await app.page.waitForTimeout(1000);
    }

    t.diagnostic(`markerCounts: ${markerCounts}`);
    await app.waitForRole('button', /^[\d,]{2,} places$/);
    assert.ok(Math.max(...markerCounts) <= MAX_MARKER_COUNT);
  });

  await t.test('a new fix redraws no place marker on the live map', async () => {
    await app.startActivity('Walk');
    await app.waitForRole('button', /^Undiscovered /);

    assert.deepEqual(await listRedrawnLabels(GRID_CENTER), ['Your position']);
  });
});
