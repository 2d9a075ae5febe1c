import { shiftVoucherInput } from '../game/inputs/rewards.js';
import { readAll } from '../platform/paths.js';
import { getVoucherRef } from './paths.js';
import { renewShift, saveShift, summarizeShift } from './shifts.js';
import { evaluateVoucher } from './verdicts.js';

/** Returns the verdict on `input.code` without changing the voucher. */
export const checkVoucher = {
  open: true,
  input: shiftVoucherInput,
  run(call) {
    const { db, now, input } = call;
    return db.runTransaction(async (transaction) => {
      const { shift, partner } = await renewShift(call, transaction);
      const [voucher] = await readAll(transaction, [getVoucherRef(db, input.code)]);
      saveShift(call, transaction, shift);
      return {
        ...evaluateVoucher(voucher, shift.partnerId, now),
        shift: summarizeShift(shift, partner),
      };
    });
  },
};
