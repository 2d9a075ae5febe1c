import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';

import { PROJECT } from '../../dev/addresses.js';
import { askLauncher } from '../../dev/askLauncher.js';
import { seedLogins } from '../../dev/seed/index.js';
import { openProject } from '../../functions/platform/admin.js';
import { launchChromium, openAppPage } from './appPage.js';
import { clearWindows, explorerOn } from './server.js';

const PASSWORD = 'correct horse';

let clockOffsetMs = 0;
let browserPromise;

/** The project behind the browser app, with the server's rights and on its stack's dev clock. */
export const backend = { ...openProject(PROJECT), now: () => Date.now() + clockOffsetMs };

/** Moves the dev clock forward to `timeMs`, if it is behind. It never moves backward. */
export async function advanceClockTo(timeMs) {
  clockOffsetMs = (await askLauncher('/clock', { lead: timeMs - Date.now() })).lead;
}

/** Creates the accounts of dev/logins.js with their histories. Call at most once in a file. */
export async function createTestLogins() {
  await advanceClockTo(0);
  await seedLogins(backend, await askLauncher('/world'));
}

export const createCredentials = () => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
});

/** Creates a user with a profile. Returns its credentials and the in-process API of explorerOn. */
export async function createUser({ displayName = 'Tester', accountAgeMs = 0 } = {}) {
  await advanceClockTo(0);
  const credentials = createCredentials();
  const { uid } = await backend.auth.createUser(credentials);
  const earlierBackend = { ...backend, now: () => backend.now() - accountAgeMs };
  await explorerOn(earlierBackend, uid).call('createProfile', {
    displayName,
    timeZone: 'Europe/Berlin',
  });
  return { ...credentials, ...explorerOn(backend, uid) };
}

/**
 * Opens the app in a fresh browser context for the test `t`, signed in as `user` if given. Other
 * options go to openAppPage. The test fails if the page logs an error or a warning.
 */
export async function openApp(t, { user, ...options } = {}) {
  // Scheduled multiplier windows are random and would change the expected points.
  await clearWindows(backend.db);
  browserPromise ??= launchChromium();
  const app = await openAppPage(await browserPromise, options);

  t.after(async () => {
    if (!t.passed) await app.saveScreenshot(`failed ${t.name}`);
    await app.page.context().close();
    assert.deepEqual(app.consoleProblems, []);
  });

  if (user) await app.signIn(user);
  return app;
}

after(async () => (await browserPromise)?.close());
