import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatQrText } from '../../friends/friendCodeText.js';
import { spacedCode } from '../../functions/game/codes.js';
import { getLeaderboardMondays } from '../../functions/game/sharedProfile.js';
import { localDate } from '../../functions/profiles/localDate.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { backend, createUser, openApp } from '../support/browser.js';
import {
  cancelRequest,
  createFriendship,
  getFriendCode,
  getRelation,
  removeFriend,
  sendRequest,
} from '../support/friends.js';

const RIVAL_ROW = /^Rank \d+ Rival /;

const createUsers = () =>
  Promise.all([createUser({ displayName: 'Walker' }), createUser({ displayName: 'Rival' })]);

async function createFriends() {
  const [walker, rival] = await createUsers();
  await createFriendship(walker, rival);
  return [walker, rival];
}

async function openFriendsTab(t, user, options) {
  const app = await openApp(t, { user, ...options });
  await app.openTab('Friends');
  return app;
}

/** Returns an array that collects the page's calls to sendFriendRequest. */
function recordSendCalls(app) {
  const calls = [];
  app.page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/sendFriendRequest'))
      calls.push(request);
  });
  return calls;
}

async function scanText(app, text) {
  await app.pressButton('Add a friend');
  await app.pressButton('Scan a QR code');
  await app.waitForRole('heading', 'Scan a QR code');
  await app.checkScreen('qr scanner');
  await app.scanQrCode(text);
}

test('acceptance 8: after A enters B’s code and B accepts, both leaderboards list both', async (t) => {
  const [walker, rival] = await createUsers();
  const rivalApp = await openFriendsTab(t, rival);
  await rivalApp.waitForText('Better with company');
  await rivalApp.checkScreen('friends empty');
  await rivalApp.pressButton('Share');
  const invitation = await rivalApp.waitForOutput('share', 'friend code');

  const walkerApp = await openFriendsTab(t, walker);
  await walkerApp.pressButton('Add a friend');
  await walkerApp.fillField('Friend’s code', invitation.text);
  await walkerApp.pressButton('Send request');
  await walkerApp.waitForText('Waiting for an answer');
  await walkerApp.checkScreen('friends sent');

  await rivalApp.waitForRole('button', 'Accept Walker');
  await rivalApp.checkScreen('friends incoming');
  await rivalApp.pressButton('Accept Walker');
  await rivalApp.waitForRole('button', 'Rank 1 Walker Level 0 0 points');
  await rivalApp.waitForRole('button', 'Rank 1 Rival You · Level 0 0 points');
  await walkerApp.waitForRole('button', 'Rank 1 Rival Level 0 0 points');
  await walkerApp.waitForRole('button', 'Rank 1 Walker You · Level 0 0 points');
});

test('acceptance 9: after B selects level only, A sees no badges or statistics', async (t) => {
  const [walker, rival] = await createFriends();
  await rival.ref.update({ shareLevel: 'full', level: 2, badges: { 'first-discovery': 1 } });
  const walkerApp = await openFriendsTab(t, walker);
  await walkerApp.pressButton(RIVAL_ROW);
  await walkerApp.waitForText('First find');
  await walkerApp.checkScreen('friend full');
  await walkerApp.pressButton('Back');

  const rivalApp = await openFriendsTab(t, rival);
  await rivalApp.pressButton('Privacy');
  await rivalApp.getByRole('radio', /^Level only/).click();
  await rivalApp.getByText('First find').waitFor({ state: 'hidden' });
  await rivalApp.getByRole('progressbar', 'Saving').waitFor({ state: 'hidden' });
  await rivalApp.checkScreen('privacy');

  await walkerApp.pressButton(RIVAL_ROW);
  await walkerApp.waitForRole('heading', 'Rival');
  assert.equal(await walkerApp.getByText(/^(Badges|First find|Statistics)$/).count(), 0);
  assert.equal(await walkerApp.getByText('Level 2').count(), 1);
  await walkerApp.checkScreen('friend level only');
});

test('one QR code that fires 30 scan events sends one request', async (t) => {
  const [walker, rival] = await createUsers();
  const app = await openFriendsTab(t, walker);
  const sendCalls = recordSendCalls(app);
  await scanText(app, formatQrText(await getFriendCode(rival)));

  await app.waitForText('Waiting for an answer');
  assert.equal(sendCalls.length, 1);
});

test('a QR code that is not a friend code shows a message and sends no request', async (t) => {
  const app = await openFriendsTab(t, await createUser());
  const sendCalls = recordSendCalls(app);
  await scanText(app, 'https://example.com/menu');

  await app.waitForText('That QR code isn’t a Cobblehop friend code.');
  assert.equal(sendCalls.length, 0);
});

test('refusing the camera hides scanning, and a typed code is still submitted', async (t) => {
  const user = await createUser();
  const device = { cameraPermission: 'denied', promptResponse: 'blocked' };
  const app = await openFriendsTab(t, user, { device });
  await app.pressButton('Add a friend');
  await app.pressButton('Scan a QR code');
  await app.getByRole('button', 'Scan a QR code').waitFor({ state: 'hidden' });

  await app.fillField('Friend’s code', (await getFriendCode(user)).toLowerCase());
  await app.pressButton('Send request');
  await app.waitForText(formatRefusal('friend-is-self'));
  await app.checkScreen('add friend refused');
});

test('last week’s leaderboard opens after an offline restart', async (t) => {
  const [walker, rival] = await createFriends();
  const { lastWeek } = getLeaderboardMondays(localDate(backend.now(), 'Europe/Berlin'));
  await rival.ref.update({ weekPoints: { [lastWeek]: 120 } });
  const app = await openFriendsTab(t, walker);
  await app.waitForRole('button', RIVAL_ROW);
  await app.checkScreen('leaderboard');
  await app.setOnline(false);
  await app.restartApp();

  await app.openTab('Friends');
  await app.getByRole('radio', 'Last week').click();
  await app.waitForRole('button', 'Rank 1 Rival Level 0 120 points');
  await app.checkScreen('leaderboard offline');
  await app.pressButton(/^Your code and QR/);
  await app.waitForRole('img', 'Your friend code as a QR code');
  await app.checkScreen('friend code');
});

test('an open profile disappears when the friend ends the friendship', async (t) => {
  const [walker, rival] = await createFriends();
  const app = await openFriendsTab(t, walker);
  await app.pressButton(RIVAL_ROW);
  await app.waitForRole('heading', 'Rival');
  await removeFriend(rival, walker);

  await app.waitForText('No longer friends');
  assert.equal(await app.getByRole('heading', 'Rival').count(), 0);
  await app.checkScreen('friend removed');
});

test('a friend who is blocked from their profile can be unblocked in Privacy', async (t) => {
  const [walker, rival] = await createFriends();
  const app = await openFriendsTab(t, walker);
  await app.pressButton(RIVAL_ROW);
  await app.pressButton('Block friend');
  await app.checkScreen('block dialog');
  await app.pressButton('Block');
  await app.pressButton('Privacy');
  await app.pressButton('Blocked explorers');
  await app.waitForRole('button', 'Unblock Rival');
  await app.checkScreen('blocked explorers');

  await app.pressButton('Unblock Rival');
  await app.waitForText('Nobody is blocked');
  assert.equal(await getRelation(walker, rival), undefined);
});

test('the sender of a cancelled request can be blocked', async (t) => {
  const [walker, rival] = await createUsers();
  await sendRequest(rival, walker);
  await cancelRequest(rival, walker);
  const app = await openFriendsTab(t, walker);
  await app.pressButton('Past requests and friends');
  await app.checkScreen('former relations');
  await app.pressButton('Block Rival');
  await app.pressButton('Block');

  await app.waitForRole('button', 'Unblock Rival');
  assert.equal((await getRelation(walker, rival)).type, 'blocked');
});

test('Privacy shows the new friend code after a change', async (t) => {
  const user = await createUser();
  const oldCode = await getFriendCode(user);
  const app = await openFriendsTab(t, user);
  await app.pressButton('Privacy');
  await app.pressButton(/^Change your friend code/);
  await app.checkScreen('friend code change');
  await app.pressButton('Get a new code');
  await app.waitForText(/^Your new code is/);

  const newCode = await getFriendCode(user);
  assert.notEqual(newCode, oldCode);
  await app.waitForText(spacedCode(newCode));
});

test('a share level whose write stalls is shown as unsaved until a retry stores it', async (t) => {
  const user = await createUser();
  await user.ref.update({ shareLevel: 'full' });
  const app = await openFriendsTab(t, user);
  const notice = app.getByRole('button', /Friends still see your badges and statistics/);
  const stalledRoute = new Promise((resolve) => {
    app.page.route(/documents:commit/, resolve, { times: 1 });
  });
  await app.pressButton('Privacy');
  await app.getByRole('radio', /^Level only/).click();
  await app.pressButton('Back');
  await notice.waitFor();
  await app.checkScreen('privacy unsaved');

  await (await stalledRoute).abort();

  await notice.waitFor({ state: 'hidden' });
  assert.equal((await user.profile()).shareLevel, 'level');
});

test('a leaderboard that fails after the first friend is added shows an error', async (t) => {
  const [walker, rival] = await createUsers();
  const app = await openApp(t, { user: walker });
  await Promise.all([app.page.waitForResponse('**/getLeaderboard'), app.openTab('Friends')]);
  await app.page.route('**/getLeaderboard', (route) => route.abort());
  await createFriendship(walker, rival);

  await app.waitForText('This didn’t load');
  assert.equal(await app.getByText('Better with company').count(), 0);
  await app.checkScreen('leaderboard failed');
  // An automatic retry that succeeded would remove the button.
  await app.page.waitForFunction(() => {
    const { queryCache } = window.cobblehop.services.session.store.getState().account;
    return queryCache.queryClient.isFetching({ queryKey: ['function', 'getLeaderboard'] }) === 0;
  });
  await app.page.unroute('**/getLeaderboard');
  await app.pressButton('Try again');
  await app.waitForRole('button', RIVAL_ROW);
});
