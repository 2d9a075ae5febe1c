import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { invoke } from '../../functions/platform/invoke.js';
import { openShift } from '../../functions/rewards/openShift.js';
import { changePin, getPartner } from '../../operator/rewards/partners.js';
import {
  callSignedOut,
  countOutcomes,
  createExplorerWithPoints,
  createPartner,
  getWrongPin,
  openServerWithCity,
  openTill,
  redeemOffer,
  UNKNOWN_CODE,
} from '../support/rewards.js';
import { assertRefused } from '../support/server.js';

const LOCK_MS = 15 * MINUTE_MS;

let server, partner, explorer, voucher;

async function createFixtures() {
  server = await openServerWithCity();
  partner = await createPartner(server);
  explorer = await createExplorerWithPoints(server, 1000);
  voucher = await redeemOffer(explorer, partner.offerIds[0]);
}

const submitPin = (overrides) =>
  callSignedOut(server, 'openShift', { pin: partner.pin, code: voucher.code, ...overrides });
const submitWrongPin = (overrides) => submitPin({ pin: getWrongPin(partner.pin), ...overrides });

/** Submits `attemptCount` wrong PINs in sequence, and returns their refusal reasons. */
async function submitWrongPins(attemptCount, overrides) {
  const reasons = [];
  while (reasons.length < attemptCount) {
    reasons.push(await submitWrongPin(overrides).catch((error) => error.reason));
  }
  return reasons;
}

/** Submits wrong PINs through two locks and one attempt more, and returns the refusal reasons. */
async function exhaustCode(code) {
  const reasons = await submitWrongPins(6, { code });
  server.time += LOCK_MS;
  reasons.push(...(await submitWrongPins(6, { code })));
  server.time += LOCK_MS;
  return reasons;
}

describe('PIN entry', () => {
  beforeEach(createFixtures);

  test('the correct PIN returns the verdict and the offer, with no explorer data', async () => {
    const response = await submitPin();
    const { code, title, terms, expiresAt } = voucher;
    assert.equal(response.verdict, 'valid');
    assert.deepEqual(response.voucher, { code, title, terms, expiresAt, usedAt: null });
  });

  test('a code is accepted in lower case with a dash', async () => {
    const code = `${voucher.code.slice(0, 5)}-${voucher.code.slice(5)}`.toLowerCase();
    assert.equal((await submitPin({ code })).verdict, 'valid');
  });

  test('neither the PIN nor the shift token is stored', async () => {
    const { shiftToken } = await submitPin();
    for (const collectionName of ['partners', 'shifts', 'offers']) {
      const { docs } = await server.db.collection(collectionName).get();
      const storedJson = JSON.stringify(docs.map((document) => [document.id, document.data()]));
      assert.doesNotMatch(storedJson, new RegExp(`\\b${partner.pin}\\b|${shiftToken}`));
    }
  });

  test('five failures lock out the correct PIN for 15 minutes', async () => {
    await submitWrongPins(5);
    server.time += LOCK_MS - 1;
    await assertRefused(submitPin(), 'pin-locked');
    server.time += 1;
    assert.equal((await submitPin()).verdict, 'valid');
  });

  test('the lock counts failures across the partner’s vouchers', async () => {
    const { code } = await redeemOffer(explorer, partner.offerIds[0]);
    await submitWrongPins(3);
    await submitWrongPins(2, { code });
    await assertRefused(submitPin(), 'pin-locked');
  });

  test('a correct fifth attempt does not lock', async () => {
    await submitWrongPins(4);
    await submitPin();
    assert.equal((await submitPin()).verdict, 'valid');
  });

  test('only 5 of 20 concurrent wrong PINs are verified', async () => {
    const outcomes = await countOutcomes(Array.from({ length: 20 }, () => submitWrongPin()));
    assert.deepEqual(outcomes, { 'wrong-pin-or-code': 5, 'pin-locked': 15 });
  });

  test('after 10 wrong PINs, only another voucher can open a shift', async () => {
    await exhaustCode(voucher.code);
    await assertRefused(submitPin(), 'voucher-pin-limit');
    await submitWrongPins(5);
    const { code } = await redeemOffer(explorer, partner.offerIds[0]);
    assert.equal((await submitPin({ code })).verdict, 'valid');
  });

  test('a new PIN works with a voucher that came with 10 wrong PINs', async () => {
    await exhaustCode(voucher.code);
    const pin = await changePin(server.db, partner);
    assert.equal((await submitPin({ pin })).verdict, 'valid');
  });

  test('the shop code opens a shift without a voucher', async () => {
    const { shift, verdict } = await submitPin({ code: undefined, shopCode: partner.shopCode });
    assert.deepEqual([shift.partnerName, verdict], [partner.name, undefined]);
  });

  test('wrong PINs with the shop code lock it, but never for good', async () => {
    const input = { code: undefined, shopCode: partner.shopCode };
    for (let lockCount = 0; lockCount < 3; lockCount += 1) {
      assert.equal((await submitWrongPins(6, input)).at(-1), 'pin-locked');
      server.time += LOCK_MS;
    }
    await assert.doesNotReject(submitPin(input));
  });

  test('a till that names its shop does not lock the shop of a foreign voucher', async () => {
    const { pin, shopCode } = await createPartner(server, { name: 'Other Shop' });
    for (let count = 0; count < 5; count += 1) {
      assert.equal((await submitPin({ pin, shopCode })).verdict, 'other-partner');
    }
    assert.equal((await submitPin()).verdict, 'valid');
  });

  test('a wrong PIN reports the attempts left, and the last one the end of the lock', async () => {
    await submitWrongPins(3);
    await assert.rejects(submitWrongPin(), { details: { attemptsLeft: 1 } });
    await assert.rejects(submitWrongPin(), {
      details: { attemptsLeft: 0, retryAt: server.time + LOCK_MS },
    });
  });

  test('an unknown code gets the same refusals as a real code with wrong PINs', async () => {
    assert.deepEqual(await exhaustCode(UNKNOWN_CODE), await exhaustCode(voucher.code));
  });

  test('a repeated successful request returns the same shift, even during a lock', async () => {
    const request = { requestId: randomUUID() };
    const response = await submitPin(request);
    await submitWrongPins(5);
    assert.deepEqual(await submitPin(request), response);
  });

  test('a successful requestId returns nothing without the PIN', async () => {
    const request = { requestId: randomUUID() };
    await submitPin(request);
    await assertRefused(submitWrongPin(request), 'wrong-pin-or-code');
  });

  test('a repeated failed request counts as one failure', async () => {
    await submitWrongPins(6, { requestId: randomUUID() });
    assert.equal((await submitPin()).verdict, 'valid');
  });

  test('a failed requestId cannot be reused to test another PIN', async () => {
    const request = { requestId: randomUUID() };
    await submitWrongPins(1, request);
    await assertRefused(submitPin(request), 'wrong-pin-or-code');
  });

  test('each IP address is limited to 30 attempts a minute', async () => {
    function submitFromAddress(ip) {
      const data = { requestId: randomUUID(), pin: partner.pin, code: UNKNOWN_CODE };
      return invoke(server, 'openShift', openShift, { data, rawRequest: { ip } });
    }
    for (let count = 0; count < 30; count += 1)
      await assert.rejects(submitFromAddress('192.0.2.1'));
    await assertRefused(submitFromAddress('192.0.2.1'), 'too-many-requests');
    await assertRefused(submitFromAddress('192.0.2.2'), 'pin-locked');
  });
});

describe('an open shift', () => {
  let till;
  const getVerdict = async (code = voucher.code) => (await till.checkVoucher(code)).verdict;

  beforeEach(async () => {
    await createFixtures();
    till = await openTill(server, partner.pin, voucher.code);
  });

  test('lists what it confirmed', async () => {
    const { shift } = await till.confirmVoucher(voucher.code);
    const expected = { code: voucher.code, title: voucher.title, usedAt: server.time };
    assert.deepEqual([shift.confirmedCount, shift.confirmations], [1, [expected]]);
  });

  test('refuses a second confirmation, with the time of the first', async () => {
    const { voucher: usedVoucher } = await till.confirmVoucher(voucher.code);
    server.time += MINUTE_MS;
    await assert.rejects(till.confirmVoucher(voucher.code), {
      reason: 'voucher-used',
      details: { verdict: 'used', voucher: usedVoucher },
    });
  });

  test('reports the first success for a repeat after a lost response', async () => {
    const request = { requestId: randomUUID() };
    const response = await till.confirmVoucher(voucher.code, request);
    server.time += MINUTE_MS;
    assert.deepEqual(await till.confirmVoucher(voucher.code, request), response);
  });

  test('two tills confirming concurrently get one success, even with one requestId', async () => {
    const request = { requestId: randomUUID() };
    const tills = [till, await openTill(server, partner.pin, voucher.code)];
    const calls = tills.map((currentTill) => currentTill.confirmVoucher(voucher.code, request));
    assert.deepEqual(await countOutcomes(calls), { success: 1, 'voucher-used': 1 });
  });

  test('treats a voucher as expired from expiresAt on', async () => {
    server.time = voucher.expiresAt - 1;
    till = await openTill(server, partner.pin, voucher.code);
    assert.equal(await getVerdict(), 'valid');
    server.time += 1;
    assert.equal(await getVerdict(), 'expired');
    await assertRefused(till.confirmVoucher(voucher.code), 'voucher-expired');
  });

  test('neither shows nor confirms another partner’s voucher', async () => {
    const { offerIds } = await createPartner(server, { name: 'Other Shop' });
    const { code } = await redeemOffer(explorer, offerIds[0]);
    const response = await till.checkVoucher(code);
    assert.deepEqual([response.verdict, response.voucher], ['other-partner', null]);
    await assertRefused(till.confirmVoucher(code), 'voucher-other-partner');
  });

  test('reports an unknown code', async () => {
    assert.equal(await getVerdict(UNKNOWN_CODE), 'unknown');
    await assertRefused(till.confirmVoucher(UNKNOWN_CODE), 'voucher-unknown');
  });

  test('confirms while PIN entry is locked', async () => {
    await submitWrongPins(5);
    assert.equal((await till.confirmVoucher(voucher.code)).verdict, 'confirmed');
  });

  test('confirms a voucher that came with 10 wrong PINs', async () => {
    await exhaustCode(voucher.code);
    assert.equal((await till.confirmVoucher(voucher.code)).verdict, 'confirmed');
  });

  test('is limited to 60 calls a minute, refused ones included', async () => {
    for (let count = 0; count < 60; count += 1) {
      await assertRefused(till.confirmVoucher(UNKNOWN_CODE), 'voucher-unknown');
    }
    await assertRefused(getVerdict(), 'too-many-requests');
  });

  test('ends 7 days after its last use', async () => {
    for (let count = 0; count < 2; count += 1) {
      server.time += 7 * DAY_MS - 1;
      assert.equal(await getVerdict(), 'valid');
    }
    server.time += 7 * DAY_MS;
    await assertRefused(getVerdict(), 'shift-ended');
  });

  test('ends with endShift, which is safe to repeat', async () => {
    await till.endShift();
    await till.endShift();
    await assertRefused(till.confirmVoucher(voucher.code), 'shift-ended');
  });

  test('ends when the PIN is changed', async () => {
    await changePin(server.db, await getPartner(server.db, partner.name));
    await assertRefused(till.confirmVoucher(voucher.code), 'shift-ended');
  });
});
