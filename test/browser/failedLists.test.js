import { test } from 'node:test';

import { createUser, openApp } from '../support/browser.js';

/** Runs in the page. Every Firestore read fails, except that of the profile document. */
function injectReadFailures() {
  const { database } = window.cobblehop.drivers;
  const error = Object.assign(new Error('Injected read failure.'), {
    name: 'Refusal',
    reason: 'server-error',
  });
  const isProfilePath = (path) => /^profiles\/[^/]+$/.test(path);

  function failSubscription(...args) {
    setTimeout(args.at(-1), 0, error);
    return () => {};
  }
  const failRequest = () => Promise.reject(error);
  const failingMethods = {
    getDocument: failRequest,
    listDocuments: failRequest,
    subscribeToDocument: failSubscription,
    subscribeToQuery: failSubscription,
  };
  for (const [name, failingMethod] of Object.entries(failingMethods)) {
    const method = database[name];
    database[name] = (path, ...args) =>
      (isProfilePath(path) ? method : failingMethod)(path, ...args);
  }
}

test('each list shows an error, not its empty state, when its read fails', async (t) => {
  const user = await createUser();
  const app = await openApp(t);
  await app.page.evaluate(injectReadFailures);
  await app.signIn(user);

  const steps = [
    () => app.openTab('Friends'),
    () => app.openTab('Rewards'),
    () => app.getByRole('radio', /vouchers/i).click(),
    () => app.openTab('Album').then(() => app.getByRole('radio', 'Collections').click()),
    async () => {
      await app.openTab('Map');
      await app.pressButton('Settings');
      await app.pressButton(/^Cities/);
    },
  ];
  for (const openList of steps) {
    await openList();
    await app.waitForRole('heading', 'This didn’t load');
  }
});
