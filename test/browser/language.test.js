import assert from 'node:assert/strict';
import { test } from 'node:test';

import { home } from '../../dev/munich/routes.js';
import { listCities } from '../../functions/platform/listCities.js';
import { backend, createCredentials, createUser, openApp } from '../support/browser.js';
import { listEnglishTexts } from '../support/englishText.js';
import { LEGS_TO_MUSEUM } from '../support/munich.js';
import { createPartner } from '../support/rewards.js';

const GERMAN_PHONE = { locale: 'de-DE' };

async function checkGermanScreen(app, name) {
  await app.checkScreen(`german ${name}`);
  assert.deepEqual(await listEnglishTexts(app.page), [], name);
}

/** A shop words its own offers, and the demo's are English. */
async function replaceDemoOffers() {
  for (const name of ['offers', 'partners'])
    await backend.db.recursiveDelete(backend.db.collection(name));
  const [city] = await listCities(backend.db);
  const offers = [{ title: 'Eine Breze', cost: 50, terms: 'Nur im Laden.' }];
  await createPartner({ ...backend, city }, { name: 'Testbäckerei', position: home, offers });
}

test('an explorer signs up, walks, reveals and redeems in German, with no English on screen', async (t) => {
  await replaceDemoOffers();
  const app = await openApp(t, { device: GERMAN_PHONE });
  const { email, password } = createCredentials();
  await app.getByRole('radio', 'Ich bin neu hier').click();
  await app.pressButton('Konto erstellen');
  await app.waitForText('Verwende mindestens 8 Zeichen.');
  await checkGermanScreen(app, 'sign-up');
  await app.fillField('E-Mail', email);
  await app.fillField('Passwort', password);
  await app.pressButton('Konto erstellen');
  await app.fillField('Anzeigename', 'Spaziergängerin');
  await checkGermanScreen(app, 'name');
  await app.pressButton('Los geht’s');
  await app.waitForText('0 Punkte');
  await app.waitForRole('button', 'Unentdecktes Museum');
  await app.waitForText(/von München/);
  await checkGermanScreen(app, 'map');

  await app.pressButton('Zu Fuß');
  await app.pressButton('Ansagen einschalten');
  const cue = await app.waitForOutput('speech', 'Meter');
  assert.equal(cue.language, 'de-DE');
  await checkGermanScreen(app, 'live');
  await app.travelLegs(LEGS_TO_MUSEUM);
  await app.waitForText('Du hast ein Museum entdeckt');
  await app.waitForText('+50 Punkte');
  await checkGermanScreen(app, 'reveal');
  await app.pressButton('Weiter entdecken');
  await app.pressButton('Beenden');
  await app.waitForText('Bestätigt');
  await checkGermanScreen(app, 'summary');
  await app.pressButton('Fertig');

  await app.openTab('Prämien');
  await app.pressButton('Eine Breze einlösen');
  await checkGermanScreen(app, 'redeem');
  await app.pressButton('50 Punkte einlösen');
  await app.waitForRole('img', 'QR-Code des Gutscheins');
  await checkGermanScreen(app, 'voucher');
});

test('a language chosen on the sign-in screen rewords the error and keeps the typed text', async (t) => {
  const app = await openApp(t);
  await app.fillField('E-mail', 'name@example.com');
  await app.pressButton('Sign in');
  await app.waitForText('Enter your password.');
  await app.pressButton('Language: English');
  await app.checkScreen('language sheet');
  await app.getByRole('radio', 'Español').click();

  await app.waitForText('Escribe tu contraseña.');
  assert.equal(
    await app.getByRole('textbox', 'Correo electrónico').inputValue(),
    'name@example.com',
  );
});

test('a language chosen in Settings reaches every open screen with no restart', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.waitForRole('button', 'Undiscovered museum');
  for (const tabName of ['Album', 'Progress', 'Friends', 'Map']) await app.openTab(tabName);
  await app.pressButton('Settings');
  assert.ok((await listEnglishTexts(app.page)).includes('0 points'));
  await app.pressButton(/^Language/);
  await app.getByRole('radio', 'Deutsch').click();

  await app.waitForRole('heading', 'Einstellungen');
  await checkGermanScreen(app, 'settings');
});

test('the password-reset mail is requested in the language of the app', async (t) => {
  const { email } = await createUser();
  const app = await openApp(t, { device: GERMAN_PHONE });
  await app.fillField('E-Mail', email);
  await app.pressButton('Passwort vergessen?');
  const requestPromise = app.page.waitForRequest(/sendOobCode/);
  await app.pressButton('Link senden');

  assert.equal((await requestPromise).headers()['x-firebase-locale'], 'de');
});
