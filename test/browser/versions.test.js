import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

import { createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA } from '../support/munich.js';

const SUBMIT_URL = '**/submitActivity';

/** Finishes a walk while a mismatched server refuses it with `details`, and returns to the Map. */
async function recordRefusedWalk(app, details) {
  await app.page.route(SUBMIT_URL, (route) =>
    route.fulfill({
      status: 400,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { status: 'FAILED_PRECONDITION', details } },
    }),
  );
  await app.startActivity('Walk');
  await app.travelLegs(createEastwardLegs(EMPTY_AREA, [{ metres: 220, kmh: 5 }]));
  await app.pressButton('Finish');
  await app.pressButton('Done');
}

async function readSharedFile(app, buttonName) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return text(await (await downloadPromise).createReadStream());
}

test('an outdated app asks for an update, keeps its walk, and has the code in its diagnostics', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  await recordRefusedWalk(app, { reason: 'app-outdated', passing: true });
  await app.pressButton(/Update the app to get your points/);
  await app.waitForOutput('system', 'example.com/store');
  await app.checkScreen('map outdated');

  await app.pressButton(/Settings/);
  assert.match(await readSharedFile(app, /Share diagnostics/), /reason=app-outdated/);
  await app.checkScreen('settings diagnostics');
  await app.pressButton(/Uploads.*1 waiting/);
  await app.waitForRole('button', 'Try again now');
  await app.checkScreen('uploads outdated');
});

test('a walk that the server could not read can be exported, kept and sent again', async (t) => {
  const user = await createUser();
  const app = await openApp(t, { user, position: EMPTY_AREA });
  await recordRefusedWalk(app, { reason: 'invalid-input', passing: false });
  await app.pressButton(/See why/);
  assert.match(await readSharedFile(app, 'Export as GPX'), /<trkpt/);
  await app.checkScreen('uploads refused walk');
  await app.pressButton('Delete this walk');
  await app.waitForRole('heading', 'Delete this walk?');
  await app.checkScreen('uploads delete walk');
  await app.pressButton('Keep it');

  await app.page.unroute(SUBMIT_URL);
  await app.pressButton('Send again');
  await app.waitForText('Everything is uploaded');
  assert.equal((await user.profile()).totalPoints, 2);
});
