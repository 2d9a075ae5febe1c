import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA } from '../support/munich.js';

/** Runs in the page. The live screen throws while `window.isMapBroken` is true. */
function breakMapDriver() {
  const { map } = window.cobblehop.drivers;
  window.isMapBroken = true;
  map.Polylines = function BrokenPolylines() {
    if (window.isMapBroken) throw new Error('Injected render error');
    return null;
  };
}

test('a screen that crashes offers a way back and does not stop the recording', async (t) => {
  const app = await openApp(t, { user: await createUser(), position: EMPTY_AREA });
  const [firstLeg, secondLeg] = createEastwardLegs(EMPTY_AREA, [
    { metres: 210, kmh: 5 },
    { metres: 310, kmh: 5 },
  ]);
  await app.startActivity('Walk');
  await app.page.evaluate(breakMapDriver);
  await app.travelLegs([firstLeg]);
  await app.waitForRole('heading', 'This screen stumbled');
  await app.checkScreen('crash');
  await app.travelLegs([secondLeg]);
  await app.page.evaluate(() => (window.isMapBroken = false));
  await app.pressButton('Go back');
  await app.pressButton('Back to your walk');
  await app.pressButton('Finish');

  await app.waitForText('Confirmed');
  await app.waitForRole('heading', '5 points');
  for (const problem of app.consoleProblems.splice(0))
    assert.match(problem, /Injected render error/);
});
