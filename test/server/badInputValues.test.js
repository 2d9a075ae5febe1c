import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { createWalkTrack } from '../support/accounts.js';
import { readUpdateTimes } from '../support/callOutcomes.js';
import { assertRefused, openServer } from '../support/server.js';
import { createValidInputs } from '../support/validInputs.js';

describe('unusual time zones', () => {
  const server = openServer();
  const TIME_ZONES = [
    'Pacific/Kiritimati',
    'Etc/GMT+12',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Antarctica/Troll',
    'eUrOpE/bErLiN',
    'EST5EDT',
    'GMT+0',
    'Zulu',
  ];

  for (const timeZone of TIME_ZONES) {
    test(`a walk in ${timeZone} counts in this week’s leaderboard`, async () => {
      const explorer = await server.addExplorer('Tester', timeZone);
      await explorer.submit(createWalkTrack(server, 1050), { timeZone });
      const { entries } = await explorer.call('getLeaderboard', { timeZone });
      assert.equal(entries[0].weekPoints['2027-02-01'], 10);
    });
  }

  test('a zone name that only Luxon accepts is refused', async () => {
    for (const timeZone of ['local', 'system', 'default', 'UTC+99'])
      await assertRefused(server.addExplorer('Tester', timeZone), 'invalid-input');
  });
});

describe('another user’s input', () => {
  const server = openServer();
  const EXPECTED_REASONS = {
    deleteTrack: 'unknown-activity',
    savePhoto: 'discovery-not-found',
    deletePhoto: 'discovery-not-found',
    getFriendProfile: 'not-friends',
    respondFriendRequest: 'friend-request-closed',
    cancelFriendRequest: 'friend-request-closed',
    redeemOffer: 'not-enough-points',
  };
  const readState = () => readUpdateTimes(server.db, { excludeBookkeeping: true });
  let owner, stranger, inputsByName;

  before(async () => {
    stranger = await server.addExplorer();
    ({ user: owner, inputsByName } = await createValidInputs(server));
  });

  for (const [name, expectedReason] of Object.entries(EXPECTED_REASONS)) {
    test(`${name} with the owner’s ids and requestId is refused, with no change`, async () => {
      await owner.call(name, inputsByName[name]);
      const expectedState = await readState();
      await assertRefused(stranger.call(name, inputsByName[name]), expectedReason);
      assert.deepEqual(await readState(), expectedState);
    });
  }
});
