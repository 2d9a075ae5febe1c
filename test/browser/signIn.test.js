import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatRefusal } from '../../i18n/refusals.js';
import { createCredentials, createUser, openApp } from '../support/browser.js';

test('acceptance 1: a first sign-in shows the Map with 0 points and a 0-day streak', async (t) => {
  const app = await openApp(t);
  const { email, password } = createCredentials();
  await app.waitForRole('button', 'Sign in');
  await app.checkScreen('sign-in');
  await app.getByRole('radio', 'I’m new here').click();
  await app.fillField('E-mail', email);
  await app.fillField('Password', password);
  await app.pressButton('Create account');
  await app.fillField('Display name', '散歩する人');
  await app.waitForText(/anyone you send a request to/);
  await app.checkScreen('choose name');
  await app.pressButton('Start exploring');

  await app.waitForText('0 points');
  await app.waitForText('0-day streak');
  await app.waitForRole('button', 'Undiscovered museum');
  await app.checkScreen('map');
});

test('a wrong password shows an error and keeps the typed values', async (t) => {
  const user = await createUser();
  const app = await openApp(t);
  await app.fillField('E-mail', user.email);
  await app.fillField('Password', 'not the password');
  await app.pressButton('Sign in');

  await app.waitForText('That e-mail address and password don’t match.');
  assert.equal(await app.getByRole('textbox', 'E-mail').inputValue(), user.email);
  await app.checkScreen('sign-in error');
});

test('the sign-in survives a restart', async (t) => {
  const app = await openApp(t, { user: await createUser() });
  await app.restartApp();

  await app.waitForRole('button', 'Walk');
  assert.equal(await app.getByRole('button', 'Sign in').count(), 0);
});

test('a password reset link sets a password that signs in', async (t) => {
  const user = await createUser();
  const app = await openApp(t, { hasPanel: true });
  await app.fillField('E-mail', user.email);
  await app.pressButton('Forgot your password?');
  await app.checkScreen('reset password');
  await app.pressButton('Send the link');
  await app.waitForRole('heading', 'Check your inbox');
  await app.checkScreen('reset password sent');
  await app.pressButton('Back to sign in');
  await app.fillField('New password', 'a brand new one');
  await app.pressButton('Open the reset link');
  await app.waitForText(/was changed/);

  await app.signIn({ email: user.email, password: 'a brand new one' });
  await app.waitForText('0 points');
});

test('sign-in links to the privacy policy and the support contact', async (t) => {
  const app = await openApp(t);
  await app.getByRole('link', 'Privacy policy').click();
  await app.waitForOutput('system', 'https://example.com/privacy');
  await app.getByRole('link', 'Contact support').click();

  await app.waitForOutput('system', 'mailto:support@example.com');
  await app.checkScreen('sign-in links');
});

test('going back from Reset password clears the password and its error', async (t) => {
  const { email } = await createUser();
  const app = await openApp(t);
  await app.fillField('E-mail', email);
  await app.fillField('Password', 'not the password');
  await app.pressButton('Sign in');
  await app.waitForText(formatRefusal('wrong-credentials'));
  await app.pressButton('Forgot your password?');

  await app.pressButton('Back');

  assert.equal(await app.getByRole('textbox', 'E-mail').inputValue(), email);
  assert.equal(await app.getByRole('textbox', 'Password').inputValue(), '');
  assert.equal(await app.page.getByRole('alert').count(), 0);
});
