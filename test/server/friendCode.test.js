import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import {
  blockUser,
  changeFriendCode,
  getFriendCode,
  getRelation,
  sendRequest,
  sendRequestToCode,
} from '../support/friends.js';
import { assertRefused, openServer } from '../support/server.js';

describe('changing the friend code', () => {
  let sender, recipient;

  beforeEach(async () => {
    const server = openServer();
    [sender, recipient] = await Promise.all([server.addExplorer(), server.addExplorer()]);
  });

  test('the old code is refused', async () => {
    const oldCode = await getFriendCode(recipient);
    await changeFriendCode(recipient);
    await assertRefused(sendRequestToCode(sender, oldCode), 'friend-code-unknown');
  });

  test('the new code delivers a request', async () => {
    const { friendCode } = await changeFriendCode(recipient);
    await sendRequestToCode(sender, friendCode);
    assert.equal((await getRelation(recipient, sender)).type, 'incoming');
  });

  test('an earlier sender does not get the new code by blocking', async () => {
    const oldCode = await getFriendCode(recipient);
    await sendRequest(sender, recipient);
    await changeFriendCode(recipient);
    await blockUser(sender, recipient);
    assert.equal((await getRelation(sender, recipient)).friendCode, oldCode);
  });
});
