import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { deleteFriendData } from '../../functions/friends/userData.js';
import { MAX_RELATIONS } from '../../functions/game/relations.js';
import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import {
  acceptRequest,
  blockUser,
  cancelRequest,
  createFriendship,
  declineRequest,
  getFriendCode,
  getRelation,
  getUserRelationsRef,
  removeFriend,
  sendRequest,
  sendRequestToCode,
  unblockUser,
} from '../support/friends.js';
import { assertRefused, openServer } from '../support/server.js';

const UNKNOWN_CODE = '22222222';
let server, sender, recipient;

async function createUsers() {
  server = openServer();
  sender = await server.addExplorer('Sender');
  recipient = await server.addExplorer('Recipient');
}

async function listFriendshipStates() {
  const { docs } = await server.db.collection('friendships').get();
  return docs.map((snapshot) => snapshot.get('state'));
}

/** The sender's relation type, then the recipient's. */
async function getRelationTypes() {
  const relations = [await getRelation(sender, recipient), await getRelation(recipient, sender)];
  return relations.map((relation) => relation?.type ?? null);
}

function fillRelations(user, type, createdAt = 0) {
  const entries = Array.from({ length: MAX_RELATIONS[type] }, () => [
    randomUUID(),
    { type, createdAt },
  ]);
  return getUserRelationsRef(user).set(
    { byProfileId: Object.fromEntries(entries) },
    { merge: true },
  );
}

describe('friend requests', () => {
  beforeEach(createUsers);

  test('the recipient of a request sees only the sender’s name', async () => {
    await sendRequest(sender, recipient);
    const expected = { type: 'incoming', displayName: 'Sender', createdAt: server.time };
    assert.deepEqual(await getRelation(recipient, sender), expected);
  });

  test('the sender of a request sees only the code that they entered', async () => {
    await sendRequest(sender, recipient);
    const expected = {
      type: 'sent',
      friendCode: await getFriendCode(recipient),
      createdAt: server.time,
    };
    assert.deepEqual(await getRelation(sender, recipient), expected);
  });

  test('accepting makes both users friends', async () => {
    await createFriendship(sender, recipient);
    assert.deepEqual(await getRelationTypes(), ['friend', 'friend']);
  });

  test('the caller’s own code is refused', () =>
    assertRefused(sendRequest(sender, sender), 'friend-is-self'));

  test('an unknown code is refused', () =>
    assertRefused(sendRequestToCode(sender, UNKNOWN_CODE), 'friend-code-unknown'));

  test('a duplicate request is refused', async () => {
    await sendRequest(sender, recipient);
    await assertRefused(sendRequest(sender, recipient), 'friend-request-duplicate');
  });

  test('a request to a friend is refused', async () => {
    await createFriendship(sender, recipient);
    await assertRefused(sendRequest(recipient, sender), 'already-friends');
  });

  test('a repeated requestId returns the first response', async () => {
    const input = { requestId: randomUUID(), code: await getFriendCode(recipient) };
    await sender.call('sendFriendRequest', input);
    assert.deepEqual(await sender.call('sendFriendRequest', input), { relationType: 'sent' });
  });

  test('simultaneous crossed requests create one friendship', async () => {
    await Promise.all([sendRequest(sender, recipient), sendRequest(recipient, sender)]);
    assert.deepEqual(await listFriendshipStates(), ['accepted']);
    assert.deepEqual(await getRelationTypes(), ['friend', 'friend']);
  });

  test('a sender cannot accept their own request', async () => {
    await sendRequest(sender, recipient);
    await assertRefused(acceptRequest(sender, recipient), 'friend-request-closed');
  });

  test('a cancelled request cannot be accepted', async () => {
    await sendRequest(sender, recipient);
    await cancelRequest(sender, recipient);
    await assertRefused(acceptRequest(recipient, sender), 'friend-request-closed');
  });

  test('a cancellation that arrives after acceptance is refused', async () => {
    await createFriendship(sender, recipient);
    await assertRefused(cancelRequest(sender, recipient), 'friend-request-closed');
  });

  test('removing a friend ends the friendship on both sides', async () => {
    await createFriendship(sender, recipient);
    await removeFriend(recipient, sender);
    assert.deepEqual(await listFriendshipStates(), ['declined']);
    assert.deepEqual(await getRelationTypes(), ['former', 'former']);
  });
});

describe('the cooldown after a decline', () => {
  const assertCooldown = () =>
    assertRefused(sendRequest(sender, recipient), 'friend-request-cooldown');

  beforeEach(async () => {
    await createUsers();
    await sendRequest(sender, recipient);
    await declineRequest(recipient, sender);
  });

  test('applies until 7 days have passed', async () => {
    server.time += 7 * DAY_MS - 1;
    await assertCooldown();
  });

  test('ends after 7 days', async () => {
    server.time += 7 * DAY_MS;
    assert.deepEqual(await sendRequest(sender, recipient), { relationType: 'sent' });
  });

  test('survives a block and an unblock by the sender', async () => {
    await blockUser(sender, recipient);
    await unblockUser(sender, recipient);
    await assertCooldown();
  });

  test('survives a cancelled request in the other direction', async () => {
    await sendRequest(recipient, sender);
    await cancelRequest(recipient, sender);
    await assertCooldown();
  });

  test('does not prevent accepting a request in the other direction', async () => {
    await createFriendship(recipient, sender);
    assert.deepEqual(await getRelationTypes(), ['friend', 'friend']);
  });
});

const CLOSE_ACTIONS = {
  cancel: () => cancelRequest(sender, recipient),
  decline: () => declineRequest(recipient, sender),
  async removal() {
    await acceptRequest(recipient, sender);
    await removeFriend(recipient, sender);
  },
};

for (const [actionName, closeRequest] of Object.entries(CLOSE_ACTIONS)) {
  describe(`after a ${actionName}`, () => {
    beforeEach(async () => {
      await createUsers();
      await sendRequest(sender, recipient);
      await closeRequest();
    });

    test('the sender must wait', () =>
      assertRefused(sendRequest(sender, recipient), 'friend-request-cooldown'));

    test('the recipient keeps a former relation', async () => {
      const expected = { type: 'former', displayName: 'Sender', createdAt: server.time };
      assert.deepEqual(await getRelation(recipient, sender), expected);
    });

    test('a block shows the name that the recipient last saw', async () => {
      await sender.call('updateDisplayName', { requestId: randomUUID(), displayName: 'Renamed' });
      await blockUser(recipient, sender);
      const expected = { type: 'blocked', displayName: 'Sender', createdAt: server.time };
      assert.deepEqual(await getRelation(recipient, sender), expected);
    });

    test('deleting the sender’s data removes the former relation', async () => {
      await deleteFriendData({ db: server.db, uid: sender.uid });
      assert.equal(await getRelation(recipient, sender), undefined);
    });
  });
}

describe('former relations', () => {
  beforeEach(async () => {
    await createUsers();
    await sendRequest(sender, recipient);
    await cancelRequest(sender, recipient);
  });

  test('the first write after 30 days removes one', async () => {
    server.time += 30 * DAY_MS;
    await sendRequest(await server.addExplorer(), recipient);
    assert.equal(await getRelation(recipient, sender), undefined);
  });

  test('the oldest is removed above the limit', async () => {
    await fillRelations(recipient, 'former', server.time + 1);
    await sendRequest(await server.addExplorer(), recipient);
    assert.equal(await getRelation(recipient, sender), undefined);
  });

  test('one keeps its friendship document after the cooldown', async () => {
    server.time += 8 * DAY_MS;
    await unblockUser(sender, recipient);
    assert.deepEqual(await listFriendshipStates(), ['declined']);
  });
});

describe('blocking', () => {
  beforeEach(createUsers);

  test('withdrawing a request by a block starts the cooldown', async () => {
    await sendRequest(sender, recipient);
    await blockUser(sender, recipient);
    await unblockUser(sender, recipient);
    await assertRefused(sendRequest(sender, recipient), 'friend-request-cooldown');
  });

  test('a blocked friend has the same cooldown as a removed friend', async () => {
    await createFriendship(sender, recipient);
    await blockUser(recipient, sender);
    await assertRefused(sendRequest(sender, recipient), 'friend-request-cooldown');
  });

  test('blocking a sender does not write the sender’s relations document', async () => {
    await sendRequest(sender, recipient);
    const before = await getUserRelationsRef(sender).get();
    await blockUser(recipient, sender);
    const after = await getUserRelationsRef(sender).get();
    assert.deepEqual(after.updateTime, before.updateTime);
  });

  test('a blocked friend sees the same as a removed friend', async () => {
    await createFriendship(sender, recipient);
    await blockUser(recipient, sender);
    assert.deepEqual(await getRelationTypes(), ['former', 'blocked']);
  });

  test('a blocked user’s request appears sent and is not delivered', async () => {
    await blockUser(recipient, sender);
    assert.deepEqual(await sendRequest(sender, recipient), { relationType: 'sent' });
    assert.deepEqual(await getRelationTypes(), ['sent', 'blocked']);
  });

  test('a blocker cannot send a request', async () => {
    await blockUser(sender, recipient);
    await assertRefused(sendRequest(sender, recipient), 'explorer-blocked');
  });

  test('blocking withdraws the blocker’s own request', async () => {
    await sendRequest(sender, recipient);
    await blockUser(sender, recipient);
    await assertRefused(acceptRequest(recipient, sender), 'friend-request-closed');
  });

  test('blocking a recipient does not reveal their name', async () => {
    await sendRequest(sender, recipient);
    await blockUser(sender, recipient);
    assert.equal((await getRelation(sender, recipient)).displayName, undefined);
  });

  test('the blocked user cannot remove the block', async () => {
    await blockUser(recipient, sender);
    await blockUser(sender, recipient);
    await unblockUser(sender, recipient);
    assert.deepEqual(await getRelationTypes(), [null, 'blocked']);
  });

  test('unblocking does not restore a friendship', async () => {
    await createFriendship(sender, recipient);
    await blockUser(recipient, sender);
    await unblockUser(recipient, sender);
    assert.deepEqual(await getRelationTypes(), ['former', null]);
  });

  test('unblocking delivers a request that is still pending', async () => {
    await blockUser(recipient, sender);
    await sendRequest(sender, recipient);
    await unblockUser(recipient, sender);
    assert.deepEqual(await getRelationTypes(), ['sent', 'incoming']);
  });
});

describe('limits', () => {
  beforeEach(createUsers);

  test('30 unknown codes lock sending for an hour', async () => {
    for (let count = 0; count < 30; count += 1)
      await assertRefused(sendRequestToCode(sender, UNKNOWN_CODE), 'friend-code-unknown');
    await assertRefused(sendRequest(sender, recipient), 'too-many-requests');
    server.time += HOUR_MS;
    assert.deepEqual(await sendRequest(sender, recipient), { relationType: 'sent' });
  });

  test('a sender at the friend limit cannot send', async () => {
    await fillRelations(sender, 'friend');
    await assertRefused(sendRequest(sender, recipient), 'friend-limit');
  });

  test('a sender at the sent request limit cannot send', async () => {
    await fillRelations(sender, 'sent');
    await assertRefused(sendRequest(sender, recipient), 'sent-request-limit');
  });

  test('a recipient at the incoming request limit receives no more', async () => {
    await fillRelations(recipient, 'incoming');
    await assertRefused(sendRequest(sender, recipient), 'incoming-request-limit');
  });

  test('a recipient at the friend limit cannot accept', async () => {
    await sendRequest(sender, recipient);
    await fillRelations(recipient, 'friend');
    await assertRefused(acceptRequest(recipient, sender), 'friend-limit');
  });

  test('a request cannot be accepted once its sender is at the friend limit', async () => {
    await sendRequest(sender, recipient);
    await fillRelations(sender, 'friend');
    await assertRefused(acceptRequest(recipient, sender), 'other-friend-limit');
  });

  test('a user at the block limit cannot block', async () => {
    await fillRelations(recipient, 'blocked');
    await assertRefused(blockUser(recipient, sender), 'block-limit');
  });
});
