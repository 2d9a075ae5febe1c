import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Refusal } from '../../functions/game/refusals/index.js';
import { HOUR_MS } from '../../functions/game/rules.js';
import { transact } from '../../functions/platform/transact.js';
import { post } from '../../functions/profiles/ledger.js';
import { assertLedgerBalances, assertRefused, openServer } from '../support/server.js';

const server = openServer();

function runTransaction({ uid }, work) {
  const call = { db: server.db, uid, name: 'example', now: server.time, input: {} };
  const options = { limit: { most: 10, perMs: HOUR_MS }, remember: false };
  return transact(call, options, (tx, profile) => work({ call, tx, profile }));
}

const addPoints = ({ call, tx, profile }) =>
  post(call, tx, profile, { kind: 'distance', total: 30, spendable: 30 });

test('the totals of a ledger entry are saved without a profile write by the caller', async () => {
  const user = await server.addExplorer();

  await runTransaction(user, addPoints);

  assert.equal((await user.profile()).totalPoints, 30);
  await assertLedgerBalances(user);
});

test('a change inside a nested field of the profile is saved', async () => {
  const user = await server.addExplorer();

  await runTransaction(user, ({ profile }) => {
    profile.stats.walkM += 500;
  });

  assert.equal((await user.profile()).stats.walkM, 500);
});

test('a field that is deleted from the profile is deleted from its document', async () => {
  const user = await server.addExplorer();

  await runTransaction(user, ({ profile }) => {
    delete profile.lastActiveDate;
  });

  assert.equal('lastActiveDate' in (await user.profile()), false);
});

test('a refusal discards the changes to the profile and the ledger', async () => {
  const user = await server.addExplorer();
  const initialProfile = await user.profile();

  const promise = runTransaction(user, (context) => {
    addPoints(context);
    throw new Refusal('not-at-place');
  });

  await assertRefused(promise, 'not-at-place');
  assert.deepEqual(await user.profile(), initialProfile);
  assert.deepEqual(await user.list('ledger'), []);
});
