// A separate server process for test/server/rewardConcurrency.test.js. On the first message it runs
// its redemptions and refunds at once, and replies with the number that succeeded.
import { randomUUID } from 'node:crypto';

import { callerFor } from '../../dev/seed/inProcess.js';
import { openProject } from '../../functions/platform/admin.js';
import { refundVoucher } from '../../operator/support/accountChanges.js';

const { projectId, now, offerId, uids, codes } = JSON.parse(process.argv[2]);
const server = { ...openProject(projectId), now: () => now };

const redeemOffer = (uid) =>
  callerFor(server, uid)('redeemOffer', { requestId: randomUUID(), offerId });
const countSuccesses = async (calls) =>
  (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled').length;

process.once('message', async () => {
  const [redeemedCount, refundedCount] = await Promise.all([
    countSuccesses(uids.map(redeemOffer)),
    countSuccesses(codes.map((code) => refundVoucher(server.db, code, { reason: 'Test', now }))),
  ]);
  process.send({ redeemedCount, refundedCount }, () => process.exit());
});
process.send('ready');
