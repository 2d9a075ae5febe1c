import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';

import {
  createExplorerWithPoints,
  createPartner,
  openServerWithCity,
  readOffer,
  redeemOffer,
} from '../support/rewards.js';
import { assertLedgerBalances } from '../support/server.js';

const WORKER_URL = new URL('../support/rewardWorker.js', import.meta.url);
const PROCESS_COUNT = 3;
const [TOTAL_STOCK, COST, INITIAL_POINTS] = [4, 100, 1000];

/** Starts the workers together once all have loaded, and returns their replies. */
async function runWorkers(task) {
  const workers = Array.from({ length: PROCESS_COUNT }, () =>
    fork(WORKER_URL, [JSON.stringify(task)]),
  );
  const receiveMessages = () => Promise.all(workers.map((worker) => once(worker, 'message')));
  await receiveMessages();
  for (const worker of workers) worker.send('start');
  return (await receiveMessages()).map(([message]) => message);
}

test('stock and ledgers stay right through redemptions and refunds from several processes', async () => {
  const server = await openServerWithCity();
  const {
    offerIds: [offerId],
  } = await createPartner(server, { offers: [{ stock: TOTAL_STOCK, cost: COST }] });
  const explorers = await Promise.all(
    [1, 2].map(() => createExplorerWithPoints(server, INITIAL_POINTS)),
  );
  const vouchers = await Promise.all(explorers.map((explorer) => redeemOffer(explorer, offerId)));

  const replies = await runWorkers({
    projectId: server.projectId,
    now: server.time,
    offerId,
    uids: explorers.map(({ uid }) => uid),
    codes: vouchers.map(({ code }) => code),
  });

  const sumReplies = (field) => replies.reduce((sum, reply) => sum + reply[field], 0);
  const { docs: valid } = await server.db
    .collection('vouchers')
    .where('state', '==', 'issued')
    .get();
  const { stock, issuedCount } = await readOffer(server, offerId);
  assert.equal(sumReplies('refundedCount'), vouchers.length);
  assert.ok(valid.length >= TOTAL_STOCK - vouchers.length);
  assert.deepEqual(
    [sumReplies('redeemedCount'), issuedCount, stock],
    [valid.length, valid.length, TOTAL_STOCK - valid.length],
  );
  for (const explorer of explorers) {
    const ownCount = valid.filter((voucher) => voucher.get('profileId') === explorer.uid).length;
    assert.equal((await explorer.profile()).spendablePoints, INITIAL_POINTS - ownCount * COST);
    await assertLedgerBalances(explorer);
  }
});
