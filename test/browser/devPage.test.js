import { test } from 'node:test';

import { home } from '../../dev/munich/routes.js';
import { createUser, openApp } from '../support/browser.js';
import { LEGS_TO_MUSEUM, MUSEUM } from '../support/munich.js';

const GPX_TO_MUSEUM = `<gpx><trk><trkseg>
  <trkpt lat="${home.lat}" lon="${home.lon}"><time>2020-01-01T08:00:00Z</time></trkpt>
  <trkpt lat="${home.lat}" lon="${home.lon}"><time>2020-01-01T09:00:00Z</time></trkpt>
  <trkpt lat="${MUSEUM.lat}" lon="${MUSEUM.lon}"><time>2020-01-01T09:00:30Z</time></trkpt>
</trkseg></trk></gpx>`;

const openDevPage = (t, user) =>
  openApp(t, { user, hasPanel: true, device: { isAutoplayEnabled: true } });

for (const buttonName of ['Walk', 'Bike']) {
  test(`pressing ${buttonName} on the dev page leads to a discovery with no other set-up`, async (t) => {
    const app = await openDevPage(t, await createUser());
    await app.pressButton(buttonName);

    await app.waitForRole('heading', MUSEUM.name);
  });
}

test('replaying a GPX file with an hour-long gap records a ride along it', async (t) => {
  const app = await openDevPage(t, await createUser());
  await app.page.getByLabel('Replay GPX by bike').setInputFiles({
    name: 'museum.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(GPX_TO_MUSEUM),
  });

  await app.waitForRole('heading', MUSEUM.name);
});

test('playing a sample route while signed out reports why nothing is recorded', async (t) => {
  const app = await openDevPage(t);
  await app.pressButton('Old town walk');

  await app.waitForText('Sign in before playing a route.');
});

test('a later walk on the dev page heads for the nearest undiscovered place', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  await app.startActivity('Walk');
  await app.travelLegs([...LEGS_TO_MUSEUM, { path: [home], kmh: 5 }]);
  await app.pressButton('Keep exploring');
  await app.pressButton('Finish');
  await app.pressButton('Done');

  await app.setDevice({ isAutoplayEnabled: true });
  await app.pressButton('Walk');

  await app.waitForText('You discovered a viewpoint');
});

test('a second tab starts the app only after the first tab closes', async (t) => {
  const app = await openApp(t);
  const secondPage = await app.page.context().newPage();
  await secondPage.goto(app.page.url());
  await secondPage.getByText('This phone is open in another tab.').waitFor();

  await app.page.close();

  await secondPage.getByRole('button', { name: 'Sign in' }).waitFor();
});

test('the dev panel accepts typed QR content while the scanner is open', async (t) => {
  const app = await openDevPage(t);
  await app.pressButton(/Check a voucher/);
  await app.pressButton('Scan a voucher');
  await app.waitForRole('dialog', 'Scan a voucher');

  await app.getByRole('textbox', 'QR content').click();
  await app.page.keyboard.type('https://example.com');
  await app.pressButton('Show to camera');

  await app.waitForText('That QR code isn’t a Cobblehop voucher.');
});
