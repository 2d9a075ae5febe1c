import assert from 'node:assert/strict';
import { test } from 'node:test';

import { munich } from '../../dev/munich/index.js';
import { placeIdOf } from '../../functions/cities/placeId.js';
import { readPhotoBase64 } from '../../functions/game/photo.js';
import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import { exportReportData } from '../../functions/reports/userData.js';
import { backend, createUser, openApp } from '../support/browser.js';
import { LEGS_TO_MUSEUM, MUSEUM } from '../support/munich.js';
import { createEntries, EXIF_SEGMENT, insertSegment, seedAlbum } from '../support/photos.js';
import { trackOf } from '../support/tracks.js';

const MUSEUM_CELL = new RegExp(`^${MUSEUM.name}, .+, Museum`);

/** Runs in the page. Draws a tower against the sky and returns it as a base64 JPEG. */
function drawPicture({ width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.scale(width / 100, height / 100);
  const rectangles = [
    ['skyblue', 0, 0, 100, 100],
    ['darkseagreen', 0, 75, 100, 25],
    ['sienna', 40, 20, 20, 60],
  ];
  for (const [color, ...rectangle] of rectangles) {
    context.fillStyle = color;
    context.fillRect(...rectangle);
  }
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** Runs in the page. */
async function measureJpeg(base64) {
  const image = Object.assign(document.createElement('img'), {
    src: `data:image/jpeg;base64,${base64}`,
  });
  await image.decode();
  return [image.width, image.height];
}

const createPicture = async (app, dimensions = { width: 4000, height: 3000 }) =>
  Buffer.from(await app.page.evaluate(drawPicture, dimensions), 'base64');

async function chooseFromGallery(app, buffer) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose from gallery');
  await (await chooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function addPhoto(app, jpeg) {
  await app.pressButton('Add photo');
  await chooseFromGallery(app, jpeg);
  await app.waitForRole('button', `View your photo of ${MUSEUM.name}`);
}

const waitForUploads = (app) =>
  app.page.waitForFunction(() => {
    const { account } = window.cobblehop.services.session.store.getState();
    return account.uploadQueue.store.getState().items.length === 0;
  });

const waitForThumbnail = (app, cellName) =>
  app.getByRole('button', cellName).locator('img[src^="data:image/jpeg"]').waitFor();

async function revealMuseum(app) {
  await app.startActivity('Walk');
  await app.travelLegs(LEGS_TO_MUSEUM);
  await app.waitForRole('heading', MUSEUM.name);
}

async function openMuseumDetail(t) {
  const user = await createUser({ accountAgeMs: DAY_MS });
  const start = { lat: MUSEUM.lat, lon: MUSEUM.lon, t: backend.now() - HOUR_MS };
  await user.submit(trackOf(start, [{ metres: 100, kmh: 5 }]));
  const app = await openApp(t, { user });
  await app.openTab('Album');
  await app.pressButton(MUSEUM_CELL);
  await app.waitForText(MUSEUM.history);
  return { app, user };
}

test('acceptance 1: a new account has an empty Album', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.openTab('Album');
  await app.waitForText('Your album is waiting');
  await app.waitForText(/^0 of \d+ places discovered$/);
  await app.checkScreen('album empty');
});

test('acceptance 3: a revealed museum is in the Album', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  await revealMuseum(app);
  await app.waitForText('+50 points');
  await app.checkScreen('album reveal');
  await app.pressButton('See it in your album');
  await app.waitForRole('button', MUSEUM_CELL);
});

test('acceptance 7: a gallery photo shows in the Album, and deleting it restores the icon', async (t) => {
  const { app, user } = await openMuseumDetail(t);
  const expectedDiscoveries = await user.list('discoveries');
  await app.checkScreen('place without photo');
  await addPhoto(app, await createPicture(app));
  await waitForUploads(app);
  await app.checkScreen('place with photo');
  await app.pressButton('Back');
  await waitForThumbnail(app, MUSEUM_CELL);

  await app.pressButton(MUSEUM_CELL);
  await app.pressButton('Delete photo');
  await app.checkScreen('place delete photo');
  await app.pressButton('Delete photo');
  await app.waitForRole('button', 'Add photo');
  await app.pressButton('Back');
  await app.getByRole('button', MUSEUM_CELL).getByTestId('category-artwork').waitFor();
  await waitForUploads(app);
  assert.deepEqual(await user.list('discoveries'), expectedDiscoveries);
});

test('a rotated, geotagged photo is stored upright at 1600 px without Exif', async (t) => {
  const { app, user } = await openMuseumDetail(t);
  await addPhoto(app, insertSegment(await createPicture(app), EXIF_SEGMENT));
  await waitForUploads(app);

  const [base64] = (await user.list('photos')).map(readPhotoBase64);
  assert.deepEqual(await app.page.evaluate(measureJpeg, base64), [1200, 1600]);
  assert.equal(Buffer.from(base64, 'base64').includes('Exif'), false);
});

test('a postcard shows the photo, or the stamp on request', async (t) => {
  const { app } = await openMuseumDetail(t);
  await addPhoto(app, await createPicture(app));
  const stamp = app.page.getByTestId('category-artwork').filter({ visible: true });

  await app.pressButton('Share');
  await app.waitForRole('checkbox', 'Use my photo');
  assert.equal(await stamp.count(), 0);
  await app.checkScreen('postcard photo');

  await app.getByRole('checkbox', 'Use my photo').uncheck();
  await stamp.waitFor();
});

test('a file that is not a picture gets a clear message', async (t) => {
  const { app } = await openMuseumDetail(t);
  await app.pressButton('Add photo');
  await app.checkScreen('place photo source');
  await chooseFromGallery(app, Buffer.from('Shopping list'));
  await app.waitForText('That file isn’t a picture Cobblehop can read. Choose another one.');
  await app.checkScreen('place photo error');
});

test('after an offline restart, the Album shows a pending discovery with its photo', async (t) => {
  const user = await createUser();
  await seedAlbum(user, createEntries(1));
  const app = await openApp(t, { user });
  await app.waitForPlaces();
  await app.setOnline(false);
  await revealMuseum(app);
  await addPhoto(app, await createPicture(app));
  await app.checkScreen('album reveal with photo');
  await app.pressButton('Keep exploring');
  await app.pressButton('Finish');
  await app.pressButton('Done');

  await app.restartApp();
  await app.openTab('Album');
  await app.waitForRole('button', /^Museum 1,/);
  await waitForThumbnail(app, `${MUSEUM.name}, Awaiting confirmation, Museum, with your photo`);
  await app.checkScreen('album offline');
});

test('a category filter leads to a photo from another device', async (t) => {
  const user = await createUser();
  const app = await openApp(t, { user });
  const jpeg = await createPicture(app, { width: 300, height: 400 });
  const entries = munich.places
    .filter((_, index) => index % 4 === 0)
    .map((place, index) => ({
      ...place,
      placeId: placeIdOf(place.osmRef),
      discoveredAt: backend.now() - index * DAY_MS,
      points: 50,
      jpeg: place.category === 'park' ? jpeg : null,
    }));
  const park = entries.find(({ category }) => category === 'park');
  await seedAlbum(user, entries);
  await app.openTab('Album');
  await app.waitForRole('radio', 'Parks');
  await app.checkScreen('album grid');

  await app.getByRole('radio', 'Parks').click();
  await waitForThumbnail(app, new RegExp(`^${park.name},`));
  assert.equal(await app.getByRole('button', /, (Castle|Palace|Museum)$/).count(), 0);
  await app.pressButton(new RegExp(`^${park.name},`));
  await app.pressButton(`View your photo of ${park.name}`);
  await app.waitForRole('img', `Your photo of ${park.name}`);
  await app.checkScreen('place photo viewer');
});

test('the Album reads no more thumbnails with 1,000 discoveries than with 100', async (t) => {
  async function countThumbnailReads(entryCount) {
    const user = await createUser();
    const app = await openApp(t);
    const jpeg = await createPicture(app, { width: 16, height: 12 });
    await seedAlbum(
      user,
      createEntries(entryCount).map((entry) => ({ ...entry, jpeg })),
    );
    const readPaths = await app.page.evaluateHandle(() => {
      const { database } = window.cobblehop.drivers;
      const { getDocument } = database;
      const paths = [];
      database.getDocument = (path) => {
        paths.push(path);
        return getDocument(path);
      };
      return paths;
    });
    await app.signIn(user);
    await app.openTab('Album');
    await waitForThumbnail(app, /^Museum 4,/);
    return (await readPaths.jsonValue()).filter((path) => path.includes('/thumbnails/')).length;
  }

  const readCounts = [await countThumbnailReads(100), await countThumbnailReads(1000)];
  // Three rows of three cells are visible.
  assert.deepEqual(readCounts, [9, 9]);
});

test('a report typed offline is kept and can be sent after reconnecting', async (t) => {
  const { app, user } = await openMuseumDetail(t);
  await app.getByRole('button', 'Report a problem').scrollIntoViewIfNeeded();
  await app.checkScreen('place map');
  await app.pressButton('Report a problem');
  await app.setOnline(false);
  await app.getByRole('radio', /I can’t reach it/).click();
  await app.fillField('Details (optional)', 'The gate is locked.');
  await app.pressButton('Send report');
  await app.waitForText(/can’t be reached/);
  await app.checkScreen('report offline');
  await app.pressButton('Back');
  await app.pressButton('Keep writing');

  await app.setOnline(true);
  await app.pressButton('Send report');
  await app.waitForText('Thanks for telling us');
  await app.checkScreen('report sent');
  await app.pressButton('Done');
  await app.waitForText(MUSEUM.history);
  await app.getByText(/^You reported this place on/).scrollIntoViewIfNeeded();
  await app.checkScreen('place reported');
  const [{ problem, note }] = await exportReportData({ db: backend.db, uid: user.uid });
  assert.deepEqual([problem, note], ['unreachable', 'The gate is locked.']);
});
