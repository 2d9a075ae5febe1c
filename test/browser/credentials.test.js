import assert from 'node:assert/strict';
import { test } from 'node:test';

import { followVerificationLink } from '../../dev/mailLinks.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { backend, createCredentials, createUser, openApp } from '../support/browser.js';

const NEW_PASSWORD = 'a brand new one';

async function openCredentials(t) {
  const user = await createUser();
  const app = await openApp(t, { user });
  await app.pressButton('Settings');
  await app.pressButton(/^E-mail and password/);
  return { app, user };
}

async function openLinkInMailApp(app) {
  await app.setDevice({ isAppActive: false });
  await followVerificationLink();
  await app.setDevice({ isAppActive: true });
}

test('an address is verified after its link is opened', async (t) => {
  const { app } = await openCredentials(t);
  await app.checkScreen('credentials');
  await app.pressButton('Verify my address');
  await app.waitForText(/The link is on its way/);
  await app.checkScreen('credentials link sent');

  await openLinkInMailApp(app);

  await app.waitForText('Verified');
});

test('a changed password keeps the session and signs in', async (t) => {
  const { app, user } = await openCredentials(t);
  await app.pressButton('Change password');
  await app.fillField('Current password', 'not the password');
  await app.fillField('New password', NEW_PASSWORD);
  await app.pressButton('Save');
  await app.waitForText(formatRefusal('wrong-password'));
  await app.checkScreen('credentials password');
  await app.fillField('Current password', user.password);
  await app.pressButton('Save');
  await app.waitForText('Your password is changed.');

  await app.restartApp();
  await app.pressButton('Settings');
  await app.pressButton(`Sign out ${user.email}`);
  await app.pressButton('Sign out');
  await app.signIn({ email: user.email, password: NEW_PASSWORD });
});

test('an address changes when its link is opened, and sign-in then offers it', async (t) => {
  const { app, user } = await openCredentials(t);
  const { email: newEmail } = createCredentials();
  await app.pressButton('Change e-mail address');
  await app.fillField('New e-mail address', user.email.toUpperCase());
  await app.fillField('Current password', user.password);
  await app.pressButton('Send the link');
  await app.waitForText('That is your address already.');
  await app.checkScreen('credentials email');
  await app.fillField('New e-mail address', newEmail);
  await app.pressButton('Send the link');
  await app.waitForText(/^Open the link we sent to/);
  await app.checkScreen('credentials email pending');
  // Auth does not revoke a token that was issued in the same second.
  await app.page.waitForTimeout(1000);
  // Firebase revokes the session when the address changes. The emulator does not.
  await backend.auth.revokeRefreshTokens(user.uid);

  await openLinkInMailApp(app);

  await app.waitForText(/sign in with your new address/);
  await app.checkScreen('credentials sign-in');
  await app.fillField('Password', user.password);
  await app.pressButton('Sign in');
  await app.waitForRole('button', 'Walk');
  assert.equal((await backend.auth.getUser(user.uid)).email, newEmail);
});
