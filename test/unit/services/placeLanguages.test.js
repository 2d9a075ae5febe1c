import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { setLanguage } from '../../../i18n/index.js';
import { CITY_CENTER, createPlace } from '../../support/device.js';
import { startWalk, walkTo } from '../guide/scenarios.js';

const GERMAN_HISTORY = 'Hier wurde Roggen gemahlen.';
const PLACE = {
  ...createPlace(moveBy(CITY_CENTER, 150, 90)),
  name: 'Old Mill',
  names: { de: 'Alte Mühle' },
  language: 'en',
  translations: [{ language: 'de', history: GERMAN_HISTORY }],
};

async function discoverInLanguage(language) {
  const device = await startWalk([PLACE], {
    settings: { voice: true },
    locales: [{ language, region: 'DE' }],
  });
  await device.setActive(false);
  await walkTo(device, PLACE);
  return device;
}

const findUtterance = (device, text) =>
  device.speech.utterances.find((utterance) => utterance.text.includes(text));

afterEach(() => setLanguage('en'));

test('the arrival notification has the name and history in the current language', async () => {
  const device = await discoverInLanguage('de');
  const { title, body } = device.notifications.shown.find(({ id }) => id === PLACE.id);
  assert.match(title, /Alte Mühle/);
  assert.equal(body, GERMAN_HISTORY);
});

test('the translated name and history are spoken', async () => {
  const device = await discoverInLanguage('de');
  assert.ok(findUtterance(device, 'Alte Mühle'));
  assert.equal(findUtterance(device, GERMAN_HISTORY).language, 'de');
});

test('without a translation, the English history is spoken in an English voice', async () => {
  assert.equal(findUtterance(await discoverInLanguage('es'), PLACE.history).language, 'en');
});

test('the album entry keeps every name', async () => {
  const device = await discoverInLanguage('de');
  assert.deepEqual(device.account.album.store.getState().entries[PLACE.id].names, PLACE.names);
});
