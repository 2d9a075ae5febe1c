import { shiftVoucherInput } from '../game/inputs/rewards.js';
import { Refusal } from '../game/refusals/index.js';
import { readAll } from '../platform/paths.js';
import { getVoucherRef, hashSha256 } from './paths.js';
import { addConfirmation, renewShift, saveShift, summarizeShift } from './shifts.js';
import { evaluateVoucher } from './verdicts.js';
import { incrementVoucherRevisions } from './voucherRevisions.js';

/** Marks a valid voucher as used. A refusal has the `verdict` and `voucher` in its details. */
export const confirmVoucher = {
  open: true,
  input: shiftVoucherInput,
  async run(call) {
    const { db, now, input } = call;
    const voucherRef = getVoucherRef(db, input.code);
    // Stored on the voucher, to distinguish a repeat of this request from a second confirmation.
    const confirmationId = hashSha256(`${input.shiftToken}:${input.requestId}`);

    const saved = await db.runTransaction(async (transaction) => {
      const { shift: renewedShift, partner } = await renewShift(call, transaction);
      let shift = renewedShift;
      let [voucher] = await readAll(transaction, [voucherRef]);
      if (evaluateVoucher(voucher, shift.partnerId, now).verdict === 'valid') {
        voucher = { ...voucher, state: 'used', usedAt: now, confirmationId };
        shift = addConfirmation(shift, voucher);
        await incrementVoucherRevisions(db, transaction, [voucher]);
        transaction.set(voucherRef, voucher);
      }
      saveShift(call, transaction, shift);
      return { shift, partner, voucher };
    });

    // Thrown after the commit, so that a refused call counts towards the shift's rate limit.
    const result = evaluateVoucher(saved.voucher, saved.shift.partnerId, now);
    if (saved.voucher?.confirmationId !== confirmationId) {
      throw new Refusal(`voucher-${result.verdict}`, result);
    }
    return { ...result, verdict: 'confirmed', shift: summarizeShift(saved.shift, saved.partner) };
  },
};
