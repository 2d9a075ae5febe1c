import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { blockUser, createFriendship, getRelation, sendRequest } from '../support/friends.js';
import { assertRefused, openServer } from '../support/server.js';

const server = openServer();

const createUserPair = () => Promise.all([server.addExplorer('Old Name'), server.addExplorer()]);
const updateName = (user, displayName, requestId = randomUUID()) =>
  user.call('updateDisplayName', { requestId, displayName });

test('a new name is normalized and saved', async () => {
  const user = await server.addExplorer();

  await updateName(user, '  New   Name ');

  assert.equal((await user.profile()).displayName, 'New Name');
});

test('a name that sign-up would refuse is refused', async () => {
  await assertRefused(updateName(await server.addExplorer(), 'ab'), 'invalid-input');
});

test('a repeated request does not overwrite a later name', async () => {
  const user = await server.addExplorer();
  const requestId = randomUUID();
  await updateName(user, 'First Name', requestId);
  await updateName(user, 'Second Name');

  await updateName(user, 'First Name', requestId);

  assert.equal((await user.profile()).displayName, 'Second Name');
});

test('a friend sees the new name', async () => {
  const [user, friend] = await createUserPair();
  await createFriendship(user, friend);

  await updateName(user, 'New Name');

  assert.equal((await getRelation(friend, user)).displayName, 'New Name');
});

test("the recipient of the user's pending request sees the new name", async () => {
  const [user, recipient] = await createUserPair();
  await sendRequest(user, recipient);

  await updateName(user, 'New Name');

  assert.equal((await getRelation(recipient, user)).displayName, 'New Name');
});

test('the sender of a pending request sees no name', async () => {
  const [user, sender] = await createUserPair();
  await sendRequest(sender, user);

  await updateName(user, 'New Name');

  assert.equal((await getRelation(sender, user)).displayName, undefined);
});

test('a former friend who blocked the user keeps the old name', async () => {
  const [user, blocker] = await createUserPair();
  await createFriendship(user, blocker);
  await blockUser(blocker, user);

  await updateName(user, 'New Name');

  assert.equal((await getRelation(blocker, user)).displayName, 'Old Name');
});
