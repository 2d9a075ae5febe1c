import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { backend, createCredentials, createUser, openApp } from '../support/browser.js';
import { createEastwardLegs, EMPTY_AREA } from '../support/munich.js';

async function openSettings(t, options) {
  const user = await createUser();
  const app = await openApp(t, { user, ...options });
  await app.pressButton('Settings');
  return { app, user };
}

/** The stand-in for the provider is a browser prompt. Without `email`, it is cancelled. */
async function continueWithProvider(app, providerName, email) {
  app.page.once('dialog', (prompt) => (email ? prompt.accept(email) : prompt.dismiss()));
  await app.pressButton(`Continue with ${providerName}`);
}

test('a new name and daily goal are saved on the server', async (t) => {
  const { app, user } = await openSettings(t);
  await app.pressButton(/Change your name/);
  await app.fillField('Display name', 'ab');
  await app.pressButton('Save');
  await app.waitForText('Use 3 to 20 characters.');
  await app.checkScreen('settings name');
  await app.fillField('Display name', 'Wandering Wayfarer W');
  await app.pressButton('Save');
  await app.waitForText('Wandering Wayfarer W');
  await app.getByRole('button', 'Raise the daily goal').click({ clickCount: 3, delay: 50 });
  await app.waitForText('6 km');
  await app.getByText('Saving').waitFor({ state: 'hidden' });

  const { displayName, dailyGoalKm } = await user.profile();
  assert.deepEqual([displayName, dailyGoalKm], ['Wandering Wayfarer W', 6]);
  await app.checkScreen('settings');
});

test('a notification switch keeps its value after a restart', async (t) => {
  const { app } = await openSettings(t);
  await app.getByRole('switch', 'Arrivals').click();
  await app.restartApp();
  await app.pressButton('Settings');

  assert.equal(await app.getByRole('switch', 'Arrivals').isChecked(), false);
});

test('a missing notification permission can be granted from Settings', async (t) => {
  const { app } = await openSettings(t, { device: { notificationPermission: 'denied' } });
  await app.getByRole('switch', 'Extra points').scrollIntoViewIfNeeded();
  await app.checkScreen('settings notifications');
  await app.pressButton(/Set up alerts/);

  await app.getByRole('button', /Set up alerts/).waitFor({ state: 'detached' });
});

test("About links to OpenStreetMap's licence", async (t) => {
  const { app } = await openSettings(t);
  await app.getByRole('button', 'Delete account').scrollIntoViewIfNeeded();
  await app.checkScreen('settings links');
  await app.pressButton(/^About/);
  await app.checkScreen('about');
  await app.getByRole('link', /^Places/).click();

  await app.waitForOutput('system', 'openstreetmap.org/copyright');
  await app.checkScreen('about credits');
});

test('About shows the support contact and links to the privacy policy', async (t) => {
  const { app } = await openSettings(t);
  await app.pressButton(/^About/);
  await app.waitForText('support@example.com');
  await app.getByRole('link', /^Privacy policy/).click();

  await app.waitForOutput('system', 'https://example.com/privacy');
});

test('Export my data shares a JSON file of the account', async (t) => {
  const { app, user } = await openSettings(t);
  await app.pressButton('Export my data');
  await app.checkScreen('export');
  const downloadPromise = app.page.waitForEvent('download');
  await app.pressButton('Create the file');

  const download = await downloadPromise;
  const exportedData = JSON.parse(await readFile(await download.path(), 'utf8'));
  assert.equal(exportedData.account.email, user.email);
});

test('signing out warns of a recording and a waiting upload, and keeps both', async (t) => {
  const user = await createUser();
  const app = await openApp(t, { user, position: EMPTY_AREA });
  const section = { metres: 300, kmh: 5 };
  const [firstLeg, secondLeg] = createEastwardLegs(EMPTY_AREA, [section, section]);
  await app.page.route('**/submitActivity', (route) => route.abort());
  await app.startActivity('Walk');
  await app.travelLegs([firstLeg]);
  await app.pressButton('Finish');
  await app.pressButton('Done');
  await app.startActivity('Walk');
  await app.travelLegs([secondLeg]);
  await app.pressButton('Minimise and keep recording');
  await app.pressButton('Settings');
  await app.pressButton(/^Sign out/);

  await app.waitForText('Your walk is still recording. Signing out finishes it.');
  await app.waitForText('1 item is waiting to upload.');
  await app.checkScreen('sign-out');
  await app.pressButton('Finish and sign out');
  await app.signIn(user);
  await app.pressButton('Settings');
  await app.waitForText('2 waiting');
});

test('a password account is deleted after its password and a confirmation', async (t) => {
  const { app, user } = await openSettings(t);
  await app.pressButton('Delete account');
  await app.fillField('Password', 'not the password');
  await app.pressButton('Continue');
  await app.waitForText('That e-mail address and password don’t match.');
  await app.checkScreen('deletion form');
  await app.fillField('Password', user.password);
  await app.pressButton('Continue');
  await app.waitForRole('button', 'Delete for good');
  await app.checkScreen('deletion confirmation');
  await app.pressButton('Delete for good');

  await app.waitForRole('heading', 'Your account is deleted');
  await app.checkScreen('deletion done');
  await assert.rejects(backend.auth.getUser(user.uid), { code: 'auth/user-not-found' });
  await app.pressButton('Done');
  await app.waitForRole('button', 'Sign in');
});

test('a deletion that lost its connection resumes after a restart', async (t) => {
  const { app, user } = await openSettings(t);
  await app.pressButton('Delete account');
  await app.fillField('Password', user.password);
  await app.pressButton('Continue');
  await app.waitForRole('button', 'Delete for good');
  await app.setOnline(false);
  await app.pressButton('Delete for good');
  await app.restartApp();
  await app.waitForRole('heading', 'Not finished yet');
  await app.checkScreen('deletion interrupted');
  await app.setOnline(true);

  await app.waitForRole('heading', 'Your account is deleted');
  assert.equal(await user.profile(), undefined);
});

test('a deletion that resumes too late asks for the password and then completes', async (t) => {
  const { app, user } = await openSettings(t);
  await app.pressButton('Delete account');
  await app.fillField('Password', user.password);
  await app.pressButton('Continue');
  await app.failNextRequest('**/deleteAccount', 503, { status: 'UNAVAILABLE' });
  await app.pressButton('Delete for good');
  await app.waitForRole('heading', 'Not finished yet');
  // The age of a sign-in follows the system clock, which a test cannot advance.
  const refusal = { status: 'FAILED_PRECONDITION', details: { reason: 'recent-sign-in-required' } };
  await app.failNextRequest('**/deleteAccount', 400, refusal);
  await app.restartApp();

  await app.waitForRole('heading', 'Not deleted yet');
  await app.checkScreen('deletion refused');
  await app.fillField('Password', user.password);
  await app.pressButton('Delete for good');
  await app.waitForRole('heading', 'Your account is deleted');
  assert.equal(await user.profile(), undefined);
});

test('cancelling a social sign-in shows no error', async (t) => {
  const app = await openApp(t);
  await continueWithProvider(app, 'Google');
  await app.checkScreen('sign-in social');

  assert.equal(await app.page.getByRole('alert').count(), 0);
});

test('a first Google sign-in leads to choosing a name', async (t) => {
  const app = await openApp(t);
  const { email } = createCredentials();
  await continueWithProvider(app, 'Google', email);

  await app.waitForRole('button', 'Start exploring');
  const { providerData } = await backend.auth.getUserByEmail(email);
  assert.equal(providerData[0].providerId, 'google.com');
});

test('deleting an Apple account without a revocation explains the manual step', async (t) => {
  const app = await openApp(t);
  const { email } = createCredentials();
  await continueWithProvider(app, 'Apple', email);
  await app.pressButton('Delete account');
  await continueWithProvider(app, 'Apple', email);
  await app.pressButton('Delete for good');

  await app.waitForText(/To unlink it from Apple too/);
  await assert.rejects(backend.auth.getUserByEmail(email), { code: 'auth/user-not-found' });
});
