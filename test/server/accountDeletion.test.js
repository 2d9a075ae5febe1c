import assert from 'node:assert/strict';
import { generateKeyPairSync, verify } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { deletionRef } from '../../functions/platform/paths.js';
import { schedules } from '../../functions/subjects.js';
import {
  createAccount,
  createPopulatedAccount,
  createWalkTrack,
  deleteAccount,
  findPathsContaining,
} from '../support/accounts.js';
import { createFriendship, getFriendCode, sendRequestToCode } from '../support/friends.js';
import { assertRefused, openServer } from '../support/server.js';

let server;
beforeEach(() => {
  server = openServer();
});

const runScheduledJob = (overrides) =>
  schedules.finishAccountDeletions.run({ ...server, now: server.time, ...overrides });

const assertAuthUserDeleted = ({ uid }) =>
  assert.rejects(server.auth.getUser(uid), { code: 'auth/user-not-found' });

/** Fails the deletion of `user` at the first transaction after the one that writes the marker. */
async function interruptDeletion(t, user) {
  const { mock } = t.mock.method(server.db, 'runTransaction');
  mock.mockImplementationOnce(() => Promise.reject(new Error('Injected failure.')), 1);
  await assert.rejects(deleteAccount(server, user), /Injected failure/);
  mock.restore();
}

test('after a deletion, only the marker refers to the user in any collection', async () => {
  const { user } = await createPopulatedAccount(server);
  const pathsBefore = await findPathsContaining(server.db, user.identifiers);
  const collectionsBefore = pathsBefore.map((path) => path.split('/').at(-2));
  for (const collection of ['trackPoints', 'photos', 'friendships', 'vouchers', 'placeReports'])
    assert.ok(collectionsBefore.includes(collection), `The scan must cover ${collection}.`);

  await deleteAccount(server, user);

  assert.deepEqual(await findPathsContaining(server.db, user.identifiers), [
    `deletions/${user.uid}`,
  ]);
});

test('a deletion removes the Auth user', async () => {
  const user = await createAccount(server);

  await deleteAccount(server, user);

  await assertAuthUserDeleted(user);
});

test('an account without a profile can be deleted', async () => {
  const user = await server.auth.createUser({ email: 'no-profile@example.com' });

  await deleteAccount(server, user);

  await assertAuthUserDeleted(user);
});

test("a deletion keeps a friend's profile and activities", async () => {
  const user = await createAccount(server);
  const friend = await server.addExplorer();
  await createFriendship(user, friend);
  await friend.submit(createWalkTrack(server, 500));
  const expectedData = [await friend.profile(), await friend.list('activities')];

  await deleteAccount(server, user);

  assert.deepEqual([await friend.profile(), await friend.list('activities')], expectedData);
});

test('a sign-in older than five minutes deletes nothing', async () => {
  const user = await createAccount(server);

  await assertRefused(
    deleteAccount(server, user, { signInAgeMs: 6 * MINUTE_MS }),
    'recent-sign-in-required',
  );

  assert.ok(await user.profile());
});

test('a repeated request succeeds without a recent sign-in', async () => {
  const user = await createAccount(server);
  const firstResponse = await deleteAccount(server, user);

  assert.deepEqual(await deleteAccount(server, user, { signInAgeMs: HOUR_MS }), firstResponse);
});

test('an unexpired token cannot recreate the profile', async () => {
  const user = await createAccount(server);
  await deleteAccount(server, user);

  await assertRefused(
    user.call('createProfile', { displayName: 'Again', timeZone: 'UTC' }),
    'account-deleted',
  );
});

test('an interrupted deletion already refuses uploads', async (t) => {
  const user = await createAccount(server);
  await interruptDeletion(t, user);

  await assertRefused(user.submit(createWalkTrack(server, 500)), 'no-profile');
});

test('an interrupted deletion already refuses friend requests to the user', async (t) => {
  const user = await createAccount(server);
  const friendCode = await getFriendCode(user);
  await interruptDeletion(t, user);

  await assertRefused(
    sendRequestToCode(await server.addExplorer(), friendCode),
    'friend-code-unknown',
  );
});

test('an upload concurrent with the deletion leaves no record', async () => {
  const user = await createAccount(server);

  await Promise.allSettled([
    user.submit(createWalkTrack(server, 500)),
    deleteAccount(server, user),
  ]);

  assert.deepEqual(await findPathsContaining(server.db, user.identifiers), [
    `deletions/${user.uid}`,
  ]);
});

test('the scheduled job completes an interrupted deletion', async (t) => {
  const { user } = await createPopulatedAccount(server);
  await interruptDeletion(t, user);

  await runScheduledJob();

  assert.deepEqual(await findPathsContaining(server.db, user.identifiers), [
    `deletions/${user.uid}`,
  ]);
  await assertAuthUserDeleted(user);
});

test('one failing deletion does not block the others in the scheduled job', async (t) => {
  await interruptDeletion(t, await createAccount(server));
  await interruptDeletion(t, await createAccount(server));
  const { mock } = t.mock.method(server.auth, 'deleteUser');
  mock.mockImplementationOnce(() => Promise.reject(new Error('Injected failure.')));

  await assert.rejects(runScheduledJob(), /1 of 2 deletions failed/);

  assert.equal((await server.auth.listUsers()).users.length, 1);
});

test('the marker is kept while an ID token can still be valid', async () => {
  const user = await createAccount(server);
  await deleteAccount(server, user);

  await runScheduledJob({ now: server.time + HOUR_MS });

  assert.equal((await deletionRef(server.db, user.uid).get()).exists, true);
});

test('the marker is removed two hours after the deletion', async () => {
  const user = await createAccount(server);
  await deleteAccount(server, user);

  await runScheduledJob({ now: server.time + 2 * HOUR_MS });

  assert.equal((await deletionRef(server.db, user.uid).get()).exists, false);
});

describe('Apple token revocation', () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const APPLE_INPUT = { appleAuthorizationCode: 'test-code' };
  Object.assign(process.env, {
    APPLE_CLIENT_ID: 'com.example.app',
    APPLE_TEAM_ID: 'TESTTEAMID',
    APPLE_KEY_ID: 'TESTKEYID',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });

  /** Replaces `fetch`, so that no request is sent. Returns the recorded `{ path, fields }` list. */
  function mockAppleApi(t, status = 200) {
    const requests = [];
    t.mock.method(globalThis, 'fetch', async (url, { body }) => {
      requests.push({ path: new URL(url).pathname, fields: Object.fromEntries(body) });
      return Response.json({ refresh_token: 'test-refresh-token' }, { status });
    });
    return requests;
  }

  const decodeJwtPart = (part) => JSON.parse(Buffer.from(part, 'base64url'));

  test('the authorization code is exchanged and its refresh token is revoked', async (t) => {
    const requests = mockAppleApi(t);

    await deleteAccount(server, await createAccount(server), APPLE_INPUT);

    const [exchange, revocation] = requests;
    assert.deepEqual([exchange.path, exchange.fields.code], ['/auth/token', 'test-code']);
    assert.deepEqual(
      [revocation.path, revocation.fields.token],
      ['/auth/revoke', 'test-refresh-token'],
    );
  });

  test('the client secret is an ES256 JWT for the configured team, key and client', async (t) => {
    const requests = mockAppleApi(t);

    await deleteAccount(server, await createAccount(server), APPLE_INPUT);

    const [header, payload, signature] = requests[0].fields.client_secret.split('.');
    const { iss, sub, aud } = decodeJwtPart(payload);
    const verificationKey = { key: publicKey, dsaEncoding: 'ieee-p1363' };
    const signedData = Buffer.from(`${header}.${payload}`);
    assert.deepEqual(decodeJwtPart(header), { alg: 'ES256', typ: 'JWT', kid: 'TESTKEYID' });
    assert.deepEqual(
      [iss, sub, aud],
      ['TESTTEAMID', 'com.example.app', 'https://appleid.apple.com'],
    );
    assert.ok(verify('sha256', signedData, verificationKey, Buffer.from(signature, 'base64url')));
  });

  test("the client is the calling app's applicationId", async (t) => {
    const requests = mockAppleApi(t);
    const input = { ...APPLE_INPUT, applicationId: 'com.example.staging' };

    await deleteAccount(server, await createAccount(server), input);

    assert.equal(requests[0].fields.client_id, 'com.example.staging');
  });

  test('a repeated request reports the revocation without reusing the code', async (t) => {
    const requests = mockAppleApi(t);
    const user = await createAccount(server);
    await deleteAccount(server, user, APPLE_INPUT);

    const response = await deleteAccount(server, user, APPLE_INPUT);

    assert.deepEqual(response, { isAppleTokenRevoked: true });
    assert.equal(requests.length, 2);
  });

  test('the account is deleted although the revocation fails', async (t) => {
    mockAppleApi(t, 400);
    t.mock.method(console, 'error', () => {});
    const user = await createAccount(server);

    const response = await deleteAccount(server, user, APPLE_INPUT);

    assert.deepEqual(response, { isAppleTokenRevoked: false });
    await assertAuthUserDeleted(user);
  });
});
