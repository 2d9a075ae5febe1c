import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';

import { activityInput } from '../../dev/seed/inProcess.js';
import { moveBy } from '../../functions/game/geo.js';
import { listRelations } from '../../functions/game/relations.js';
import { encodeTrack } from '../../functions/game/trackCodec.js';
import { getFriendCode, getUserRelationsRef } from '../support/friends.js';
import { createPartner, readOffer } from '../support/rewards.js';
import {
  assertLedgerBalances,
  MORNING,
  openServer,
  placeAt,
  TOWN_SQUARE,
} from '../support/server.js';
import { trackOf } from '../support/tracks.js';
import { createUnreliableCaller } from '../support/unreliableCaller.js';

const EXPLORER_COUNT = 200;
const OFFER_COUNT = 4;
// Less than the demand of 50 explorers per offer, so every offer sells out.
const INITIAL_STOCK = 35;
const OFFER_COST = 40;

const PLACE = placeAt(moveBy(TOWN_SQUARE, 300, 90));
const createWalk = (metres) =>
  trackOf({ ...TOWN_SQUARE, t: MORNING }, [{ metres, kmh: 5, everyS: 5 }]);
const ARRIVAL_TRACK = createWalk(290);
const FULL_TRACK = createWalk(1250);
const EARNED_POINTS = 12 + 50;

async function discoverSubmitAndRedeem({ callUnreliably }, offerId) {
  const activityId = randomUUID();
  await callUnreliably('confirmDiscovery', {
    requestId: randomUUID(),
    activityId,
    placeId: PLACE.id,
    mode: 'walk',
    track: encodeTrack(ARRIVAL_TRACK),
  });
  await callUnreliably('submitActivity', activityInput(FULL_TRACK, { requestId: activityId }));
  await callUnreliably('redeemOffer', { requestId: randomUUID(), offerId });
}

const sendFriendRequest = (sender, { friendCode }) =>
  sender.callUnreliably('sendFriendRequest', { requestId: randomUUID(), code: friendCode });

const sendCrossedRequests = (first, second) =>
  Promise.all([sendFriendRequest(first, second), sendFriendRequest(second, first)]);

async function sendAndAcceptRequest(sender, recipient) {
  await sendFriendRequest(sender, recipient);
  const input = { requestId: randomUUID(), profileId: sender.uid, accept: true };
  await recipient.callUnreliably('respondFriendRequest', input);
}

describe(`${EXPLORER_COUNT} concurrent explorers, with duplicate requests and dropped responses`, () => {
  const server = openServer();
  const requestLog = [];
  let explorers, offerIds, vouchers;

  // The explorers form a ring, in which each one befriends the next.
  const getExplorerAt = (index) => explorers.at(index % EXPLORER_COUNT);

  async function createExplorer(seed) {
    const explorer = await server.addExplorer();
    const callUnreliably = createUnreliableCaller(explorer, { seed, requestLog });
    return { ...explorer, callUnreliably, friendCode: await getFriendCode(explorer) };
  }

  function simulateExplorer(explorer, index) {
    const createFriendship = index % 4 === 0 ? sendCrossedRequests : sendAndAcceptRequest;
    return Promise.all([
      discoverSubmitAndRedeem(explorer, offerIds[index % OFFER_COUNT]),
      createFriendship(explorer, getExplorerAt(index + 1)),
    ]);
  }

  before(async () => {
    const city = await server.addCity([PLACE]);
    const offers = Array.from({ length: OFFER_COUNT }, (_, index) => ({
      title: `Offer ${index}`,
      cost: OFFER_COST,
      stock: INITIAL_STOCK,
    }));
    ({ offerIds } = await createPartner({ db: server.db, city }, { offers }));
    explorers = await Promise.all(
      Array.from({ length: EXPLORER_COUNT }, (_, index) => createExplorer(index + 1)),
    );
    server.passTime(FULL_TRACK.at(-1).t);

    await Promise.all(explorers.map(simulateExplorer));
    const { docs: snapshots } = await server.db.collection('vouchers').get();
    vouchers = snapshots.map((snapshot) => snapshot.data());
  });

  test('the simulation repeats requests to each of its five callables', () => {
    const repeatedRequests = requestLog.filter(({ outcomes }) => outcomes.length > 1);
    assert.equal(new Set(repeatedRequests.map(({ name }) => name)).size, 5);
  });

  test('a repeated request has the same outcome as the first', () => {
    for (const { outcomes } of requestLog) assert.deepEqual(outcomes.at(-1), outcomes[0]);
  });

  test('the only refusal is for a sold-out offer', () => {
    const reasons = requestLog.flatMap(({ outcomes }) => outcomes[0].refusalReason ?? []);
    assert.deepEqual([...new Set(reasons)], ['offer-sold-out']);
  });

  test('every total equals its ledger', async () => {
    await Promise.all(explorers.map(assertLedgerBalances));
  });

  test('every explorer is credited once, and debited only for a voucher', async () => {
    for (const profile of await Promise.all(explorers.map((explorer) => explorer.profile()))) {
      const voucherCount = vouchers.filter(({ profileId }) => profileId === profile.id).length;
      assert.equal(profile.totalPoints, EARNED_POINTS);
      assert.equal(profile.spendablePoints, EARNED_POINTS - voucherCount * OFFER_COST);
    }
  });

  test('every unit of stock becomes exactly one voucher', async () => {
    for (const offerId of offerIds) {
      const { stock } = await readOffer(server, offerId);
      const voucherCount = vouchers.filter((voucher) => voucher.offerId === offerId).length;
      assert.deepEqual({ stock, voucherCount }, { stock: 0, voucherCount: INITIAL_STOCK });
    }
  });

  test('every explorer has both adjacent explorers as friends', async () => {
    const snapshots = await server.db.getAll(...explorers.map(getUserRelationsRef));
    for (const [index, snapshot] of snapshots.entries()) {
      const friendIds = listRelations(snapshot.data(), 'friend').map(({ profileId }) => profileId);
      const expectedIds = [getExplorerAt(index - 1).uid, getExplorerAt(index + 1).uid];
      assert.deepEqual(friendIds.sort(), expectedIds.sort());
    }
  });
});
