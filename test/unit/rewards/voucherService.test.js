import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Refusal } from '../../../functions/game/refusals/index.js';
import { VOUCHER_VALIDITY_MS } from '../../../functions/game/vouchers.js';
import { deduplicateVouchers } from '../../../rewards/ordering.js';
import { createTestDevice } from '../../support/device.js';

const OFFER = { id: 'offer', cost: 300, terms: '' };

function createVoucher(device, id, overrides) {
  const issuedAt = device.clock.timeMs;
  const expiresAt = issuedAt + VOUCHER_VALIDITY_MS;
  return { id, profileId: 'explorer-1', state: 'issued', issuedAt, expiresAt, ...overrides };
}

/** Launches with one unused voucher, followed by `usedCount` newer used ones. */
async function launchWithHistory(usedCount) {
  const device = createTestDevice();
  await device.database.setDocument('vouchers/unused', createVoucher(device, 'unused'));
  for (let index = 1; index <= usedCount; index += 1) {
    const overrides = { state: 'used', issuedAt: device.clock.timeMs + index };
    const voucher = createVoucher(device, `used-${index}`, overrides);
    await device.database.setDocument(`vouchers/${voucher.id}`, voucher);
  }
  await device.launchApp();
  return device;
}

function listSyncedIds(device) {
  const { unusedSource, latestSource } = device.account.vouchers;
  return [...unusedSource.getData(), ...latestSource.getData()].map(({ id }) => id);
}

test('an unused voucher behind a long history is available after an offline restart', async () => {
  const device = await launchWithHistory(50);
  await device.setOnline(false);
  await device.launchApp();
  assert.ok(listSyncedIds(device).includes('unused'));
});

test('ten times the history syncs the same number of vouchers', async () => {
  const expectedCount = listSyncedIds(await launchWithHistory(10)).length;
  assert.equal(listSyncedIds(await launchWithHistory(100)).length, expectedCount);
});

test('a voucher that no listener delivered is available after an offline restart', async () => {
  const device = await launchWithHistory(0);
  device.server.handlers.redeemOffer = () => createVoucher(device, 'new');
  await device.account.vouchers.redeemOffer(OFFER);
  await device.setOnline(false);
  await device.advanceTime(0);
  await device.launchApp();
  assert.ok(listSyncedIds(device).includes('new'));
});

async function redeemWithRefusal(device, reason) {
  device.server.handlers.redeemOffer = () => {
    throw new Refusal(reason);
  };
  await assert.rejects(device.account.vouchers.redeemOffer(OFFER), { reason });
}

test('a redemption without a response keeps its requestId across a sign-out', async () => {
  const device = await launchWithHistory(0);
  await redeemWithRefusal(device, 'unreachable');
  await device.services.session.signOut();
  await device.signIn('explorer-1');

  await redeemWithRefusal(device, 'unreachable');

  const [firstCall, secondCall] = device.server.calls.filter(({ name }) => name === 'redeemOffer');
  assert.equal(secondCall.data.requestId, firstCall.data.requestId);
});

test('a final refusal removes the stored requestId', async () => {
  const device = await launchWithHistory(0);

  await redeemWithRefusal(device, 'offer-sold-out');

  assert.deepEqual(await device.account.storage.listKeys('redemptions/'), []);
});

test('deduplicateVouchers keeps the used copy in either order', () => {
  const used = { id: 'v', state: 'used' };
  const stale = { id: 'v', state: 'issued' };
  assert.deepEqual(deduplicateVouchers([stale, used, stale]), [used]);
});
