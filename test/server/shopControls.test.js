import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { DAY_MS } from '../../functions/game/rules.js';
import { setOfferActive } from '../../operator/rewards/offers.js';
import {
  createExplorerWithPoints,
  createPartner,
  openServerWithCity,
  openTill,
  redeemOffer,
} from '../support/rewards.js';
import { assertRefused } from '../support/server.js';

// The end of the test server's first day, 3 February, in Berlin.
const MIDNIGHT = Date.UTC(2027, 1, 3, 23);

describe('a shop’s controls', () => {
  let server, partner, explorer, till, offerId, cappedId, endingId;

  beforeEach(async () => {
    server = await openServerWithCity();
    partner = await createPartner(server, {
      offers: [{}, { title: 'Cake', dailyCap: 1 }, { title: 'Tea', endsOn: '2027-02-03' }],
    });
    [offerId, cappedId, endingId] = partner.offerIds;
    explorer = await createExplorerWithPoints(server, 3000);
    till = await openTill(server, partner.pin, undefined, partner.shopCode);
  });

  test('an offer that is sold out for today returns at the city’s midnight', async () => {
    await till.setOfferStatus(offerId, 'sold-out-today');
    server.time = MIDNIGHT - 1;
    await assertRefused(redeemOffer(explorer, offerId), 'offer-sold-out-today');
    server.time = MIDNIGHT;
    await assert.doesNotReject(redeemOffer(explorer, offerId));
  });

  test('a paused offer is unavailable until the shop resumes it', async () => {
    await till.setOfferStatus(offerId, 'paused');
    server.time += DAY_MS;
    await assertRefused(redeemOffer(explorer, offerId), 'offer-unavailable');
    await till.setOfferStatus(offerId, 'available');
    await assert.doesNotReject(redeemOffer(explorer, offerId));
  });

  test('a shop cannot resume an offer that the operator paused', async () => {
    await setOfferActive(server.db, partner, 'Coffee', false);
    await assertRefused(till.setOfferStatus(offerId, 'available'), 'offer-paused-by-operator');
  });

  test('a shop cannot change another shop’s offer', async () => {
    const { offerIds } = await createPartner(server, { name: 'Other Shop' });
    await assertRefused(till.setOfferStatus(offerIds[0], 'paused'), 'offer-unavailable');
  });

  test('an ended shift neither reads nor changes anything', async () => {
    await till.endShift();
    await assertRefused(till.getOverview(), 'shift-ended');
    await assertRefused(till.setOfferStatus(offerId, 'paused'), 'shift-ended');
  });

  test('the daily cap counts all explorers and resets at midnight', async () => {
    await redeemOffer(await createExplorerWithPoints(server, 300), cappedId);
    await assertRefused(redeemOffer(explorer, cappedId), 'offer-sold-out-today');
    server.time = MIDNIGHT;
    await assert.doesNotReject(redeemOffer(explorer, cappedId));
  });

  test('an offer is on sale through its end date', async () => {
    server.time = MIDNIGHT - 1;
    await redeemOffer(explorer, endingId);
    server.time = MIDNIGHT;
    await assertRefused(redeemOffer(explorer, endingId), 'offer-unavailable');
  });

  test('terms other than the agreed ones are refused', async () => {
    await assertRefused(
      redeemOffer(explorer, offerId, { expectedTerms: '' }),
      'offer-terms-changed',
    );
  });

  test('the overview counts a voucher as issued and as used in their own months', async () => {
    const { code } = await redeemOffer(explorer, offerId);
    await redeemOffer(explorer, offerId);
    server.time = Date.UTC(2027, 1, 28, 23);
    till = await openTill(server, partner.pin, code);
    await till.confirmVoucher(code);

    const { months, outstanding } = await till.getOverview();
    assert.deepEqual(
      months.map(({ month, issuedCount, usedCount }) => [month, issuedCount, usedCount]),
      [
        ['2027-03', 0, 1],
        ['2027-02', 2, 0],
      ],
    );
    assert.deepEqual(outstanding, [{ title: 'Coffee', count: 1 }]);
  });

  test('the overview has no customer, no unused code and nothing of another shop', async () => {
    const other = await createPartner(server, {
      name: 'Other Shop',
      offers: [{ title: 'Other offer' }],
    });
    await redeemOffer(explorer, other.offerIds[0]);
    const { code } = await redeemOffer(explorer, offerId);
    const pattern = new RegExp(`${explorer.uid}|Tester|${code}|Other`);
    assert.doesNotMatch(JSON.stringify(await till.getOverview()), pattern);
  });
});
