import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import { invoke } from '../../functions/platform/invoke.js';
import { deleteRewardData, exportRewardData } from '../../functions/rewards/userData.js';
import {
  countOutcomes,
  createExplorerWithPoints,
  createPartner,
  openServerWithCity,
  openTill,
  readOffer,
  redeemOffer,
} from '../support/rewards.js';
import { assertLedgerBalances, assertRefused } from '../support/server.js';

let server, partner, offerId, explorer;

const getSpendablePoints = async (owner) => (await owner.profile()).spendablePoints;
const listVouchers = async () =>
  (await server.db.collection('vouchers').get()).docs.map((document) => document.data());

async function createOffer(offer) {
  const { offerIds } = await createPartner(server, { name: randomUUID(), offers: [offer] });
  return offerIds[0];
}

async function createFixtures() {
  server = await openServerWithCity();
  partner = await createPartner(server);
  [offerId] = partner.offerIds;
  explorer = await createExplorerWithPoints(server, 400);
}

describe('redeemOffer', () => {
  beforeEach(createFixtures);

  test('issues a voucher with a 10-character code that is valid for 30 days', async () => {
    const voucher = await redeemOffer(explorer, offerId);
    assert.match(voucher.code, /^[2-9A-HJKMNP-Z]{10}$/);
    assert.deepEqual([voucher.state, voucher.expiresAt], ['issued', server.time + 30 * DAY_MS]);
  });

  test('deducts spendable points through the ledger, and keeps the total and the level', async () => {
    await explorer.ref.update({ level: 1 });
    await redeemOffer(explorer, offerId);
    const { spendablePoints, totalPoints, level } = await explorer.profile();
    assert.deepEqual([spendablePoints, totalPoints, level], [100, 400, 1]);
    await assertLedgerBalances(explorer);
  });

  test('accepts a balance equal to the cost', async () => {
    await redeemOffer(explorer, await createOffer({ cost: 400 }));
    assert.equal(await getSpendablePoints(explorer), 0);
  });

  test('refuses a balance one point below the cost', async () => {
    await assertRefused(
      redeemOffer(explorer, await createOffer({ cost: 401 })),
      'not-enough-points',
    );
  });

  test('refuses an unknown offer', async () => {
    await assertRefused(redeemOffer(explorer, randomUUID()), 'offer-unavailable');
  });

  test('refuses when the cost differs from expectedCost', async () => {
    await assertRefused(
      redeemOffer(explorer, offerId, { expectedCost: 200 }),
      'offer-cost-changed',
    );
  });

  test('a repeat after a lost response returns the same voucher and charges once', async () => {
    const request = { requestId: randomUUID() };
    const voucher = await redeemOffer(explorer, offerId, request);
    assert.deepEqual(await redeemOffer(explorer, offerId, request), voucher);
    assert.deepEqual(await listVouchers(), [voucher]);
    assert.equal(await getSpendablePoints(explorer), 100);
  });

  test('another explorer’s requestId does not return their voucher', async () => {
    const request = { requestId: randomUUID() };
    await redeemOffer(explorer, offerId, request);
    const otherExplorer = await server.addExplorer();
    await assertRefused(redeemOffer(otherExplorer, offerId, request), 'not-enough-points');
  });

  test('limitPerExplorer applies to each explorer separately', async () => {
    const limitedOfferId = await createOffer({ cost: 10, limitPerExplorer: 1 });
    await redeemOffer(explorer, limitedOfferId);
    await assertRefused(redeemOffer(explorer, limitedOfferId), 'offer-limit-reached');
    const otherExplorer = await createExplorerWithPoints(server, 10);
    assert.equal((await redeemOffer(otherExplorer, limitedOfferId)).state, 'issued');
  });

  test('a sixth redemption is refused until local midnight', async () => {
    const cheapOfferId = await createOffer({ cost: 10, stock: 10 });
    for (let count = 0; count < 5; count += 1) await redeemOffer(explorer, cheapOfferId);
    server.time += 14 * HOUR_MS - 1;
    await assertRefused(redeemOffer(explorer, cheapOfferId), 'daily-redemption-limit');
    server.time += 1;
    assert.equal((await redeemOffer(explorer, cheapOfferId)).state, 'issued');
  });

  test('50 concurrent explorers get exactly the stock of 5, and the others lose nothing', async () => {
    const explorers = await Promise.all(
      Array.from({ length: 50 }, () => createExplorerWithPoints(server, 400)),
    );
    const outcomes = await countOutcomes(
      explorers.map((customer) => redeemOffer(customer, offerId)),
    );

    assert.deepEqual(outcomes, { success: 5, 'offer-sold-out': 45 });
    assert.equal((await readOffer(server, offerId)).stock, 0);
    const ownerIds = (await listVouchers()).map(({ profileId }) => profileId);
    assert.equal(ownerIds.length, 5);
    assert.deepEqual(
      await Promise.all(explorers.map(getSpendablePoints)),
      explorers.map(({ uid }) => (ownerIds.includes(uid) ? 100 : 400)),
    );
  });

  test('two server instances do not both sell the last item', async () => {
    const lastOfferId = await createOffer({ stock: 1 });
    const explorers = [explorer, await createExplorerWithPoints(server, 400)];
    const calls = explorers.map(async ({ uid }) => {
      // A distinct URL loads a separate copy of the module, with its own mutex.
      const instance = await import(`../../functions/rewards/redeemOffer.js?instance=${uid}`);
      const data = { requestId: randomUUID(), offerId: lastOfferId };
      return invoke(server, 'redeemOffer', instance.redeemOffer, { data, auth: { uid } });
    });
    assert.deepEqual(await countOutcomes(calls), { success: 1, 'offer-sold-out': 1 });
  });

  test('400 points buy only one of two concurrent 300-point offers', async () => {
    const offerIds = [offerId, await createOffer({ cost: 300 })];
    const outcomes = await countOutcomes(offerIds.map((id) => redeemOffer(explorer, id)));
    assert.deepEqual(outcomes, { success: 1, 'not-enough-points': 1 });
    assert.equal(await getSpendablePoints(explorer), 100);
  });
});

describe('an explorer’s reward data', () => {
  beforeEach(createFixtures);

  test('deletion keeps a used voucher as a redemption row without the uid', async () => {
    const { code } = await redeemOffer(explorer, offerId);
    await (await openTill(server, partner.pin, code)).confirmVoucher(code);
    const [{ profileId, ...expectedRow }] = await listVouchers();

    await deleteRewardData({ db: server.db, uid: explorer.uid });
    const rows = await listVouchers();
    assert.deepEqual(rows, [expectedRow]);
    assert.ok(!JSON.stringify(rows).includes(explorer.uid));
  });

  test('deletion, even when repeated, expires only that explorer’s unused vouchers', async () => {
    const deletedVoucher = await redeemOffer(explorer, offerId);
    const otherVoucher = await redeemOffer(await createExplorerWithPoints(server, 300), offerId);
    await deleteRewardData({ db: server.db, uid: explorer.uid });
    await deleteRewardData({ db: server.db, uid: explorer.uid });

    const till = await openTill(server, partner.pin, otherVoucher.code);
    assert.equal((await till.checkVoucher(deletedVoucher.code)).verdict, 'expired');
    assert.equal((await till.checkVoucher(otherVoucher.code)).verdict, 'valid');
  });

  test('the export contains only that explorer’s vouchers', async () => {
    const voucher = await redeemOffer(explorer, offerId);
    await redeemOffer(await createExplorerWithPoints(server, 300), offerId);
    assert.deepEqual(await exportRewardData({ db: server.db, uid: explorer.uid }), [voucher]);
  });
});
