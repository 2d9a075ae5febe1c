import { test } from 'node:test';

import { createUser, openApp } from '../support/browser.js';
import { LEGS_TO_MUSEUM, MUSEUM } from '../support/munich.js';

async function revealMuseum(t, locale) {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForPlaces();
  await app.startActivity('Walk');
  await app.setDevice({ locale });
  await app.travelLegs(LEGS_TO_MUSEUM);
  return app;
}

test('a German phone shows the German name and story in the reveal, the summary and the album', async (t) => {
  const [german] = MUSEUM.translations;
  const app = await revealMuseum(t, 'de-DE');

  await app.waitForRole('heading', MUSEUM.names.de);
  await app.waitForText(german.history);
  await app.waitForText(german.facts[0]);
  await app.checkScreen('german story');
  await app.pressButton('Weiter entdecken');
  await app.pressButton('Beenden');
  await app.waitForText('Bestätigt');
  await app.waitForText(MUSEUM.names.de);
  await app.pressButton('Fertig');
  await app.openTab('Album');
  await app.waitForText(MUSEUM.names.de);
  await app.checkScreen('german story album');
});

test('a Spanish phone shows the English story, labelled with its language', async (t) => {
  const app = await revealMuseum(t, 'es-ES');

  await app.waitForText(MUSEUM.history);
  await app.waitForText(/inglés/i);
  await app.checkScreen('fallback story');
});
