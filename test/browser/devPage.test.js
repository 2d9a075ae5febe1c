import { test } from 'node:test';

import { home } from '../../dev/munich/routes.js';
import { createUser, openApp } from '../support/browser.js';
import { MUSEUM } from '../support/munich.js';

const GPX_TO_MUSEUM = `<gpx><trk><trkseg>
  <trkpt lat="${home.lat}" lon="${home.lon}"/>
  <trkpt lat="${MUSEUM.lat}" lon="${MUSEUM.lon}"/>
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

test('replaying a GPX file records a ride along it', async (t) => {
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
