import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { Refusal } from '../../functions/game/refusals/index.js';
import { DAY_MS } from '../../functions/game/rules.js';
import { requestVoucher } from '../../services/vouchers/redemption.js';
import {
  createExplorerWithPoints,
  createPartner,
  openServerWithCity,
  openTill,
  readOffer,
} from '../support/rewards.js';
import { assertRefused } from '../support/server.js';

describe('redeeming after a lost response', () => {
  let server, partner, explorer, offer, platform;

  /** Resolves to the response that the phone did not get. */
  async function redeemWithLostResponse() {
    let lostResponse;
    async function callFunction(name, input) {
      lostResponse = await explorer.call(name, input).catch((error) => error);
      throw new Refusal('unreachable');
    }
    await assertRefused(requestVoucher({ ...platform, callFunction }, offer), 'unreachable');
    return lostResponse;
  }

  beforeEach(async () => {
    server = await openServerWithCity();
    partner = await createPartner(server);
    explorer = await createExplorerWithPoints(server, 1000);
    offer = await readOffer(server, partner.offerIds[0]);
    const items = new Map();
    platform = {
      callFunction: explorer.call,
      storage: {
        readRecord: async (key) => JSON.parse(items.get(key) ?? null),
        setItem: async (key, text) => items.set(key, text),
        removeItems: async ([key]) => items.delete(key),
      },
      drivers: {
        ids: { createUuid: randomUUID },
        clock: { getTimeMs: server.now },
        database: { getDocument: async (path) => (await server.db.doc(path).get()).data() },
      },
    };
  });

  test('a retry returns the first voucher, and the redemption after it a new one', async () => {
    const { code } = await redeemWithLostResponse();
    assert.equal((await requestVoucher(platform, offer)).voucher.code, code);
    assert.notEqual((await requestVoucher(platform, offer)).voucher.code, code);
  });

  test('once that voucher is used, redeeming gives a new one', async () => {
    const { code } = await redeemWithLostResponse();
    await (await openTill(server, partner.pin, code)).confirmVoucher(code);
    server.time += DAY_MS;
    assert.notEqual((await requestVoucher(platform, offer)).voucher.code, code);
  });

  test('a lost refusal is not repeated once its cause is gone', async () => {
    const till = await openTill(server, partner.pin, undefined, partner.shopCode);
    await till.setOfferStatus(offer.id, 'paused');
    await redeemWithLostResponse();
    await till.setOfferStatus(offer.id, 'available');
    assert.equal((await requestVoucher(platform, offer)).voucher.state, 'issued');
  });
});
