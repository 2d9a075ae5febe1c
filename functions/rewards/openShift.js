import { createHmac } from 'node:crypto';

import { openShiftInput } from '../game/inputs/rewards.js';
import { Refusal } from '../game/refusals/index.js';
import { getPartnerRef, getShiftRef, getVoucherRef } from './paths.js';
import { enforceAddressLimit, releasePinAttempt, reservePinAttempt } from './pinAttempts.js';
import { DUMMY_PIN_HASH, verifyPin } from './pins.js';
import { findPartnerByCode } from './queries.js';
import { createShift, summarizeShift } from './shifts.js';
import { evaluateVoucher } from './verdicts.js';

// Only a token's hash is stored. Deriving the token from the partner's random key and the random
// `requestId` lets a repeated request return the same token.
const deriveShiftToken = (partner, { requestId, pin }) =>
  createHmac('sha256', partner.shiftTokenKey).update(`${requestId}:${pin}`).digest('hex');

const readDocument = async (ref) => (await ref.get()).data();

/** Throws a Refusal unless `input.pin` is the PIN of `partner`, which may be undefined. */
async function authenticatePartner(call, partner) {
  const failureDetails = await reservePinAttempt(call, partner);
  const isCorrect = await verifyPin(call.input.pin, partner?.pinHash ?? DUMMY_PIN_HASH);
  if (!isCorrect) throw new Refusal('wrong-pin-or-code', failureDetails);
}

async function findPartner(db, shopCode, voucher) {
  if (shopCode) return findPartnerByCode(db, shopCode);
  return voucher && readDocument(getPartnerRef(db, voucher.partnerId));
}

/**
 * Verifies the PIN of the partner that `input.shopCode`, or else the voucher `input.code`, belongs
 * to. With `input.code`, the response also has that voucher's verdict.
 */
export const openShift = {
  open: true,
  input: openShiftInput,
  async run(call) {
    const { db, now, input } = call;
    await enforceAddressLimit(call);
    const voucher = input.code && (await readDocument(getVoucherRef(db, input.code)));
    const partner = await findPartner(db, input.shopCode, voucher);
    const shiftToken = partner && deriveShiftToken(partner, input);
    let shift = shiftToken && (await readDocument(getShiftRef(db, shiftToken)));

    if (!shift) {
      await authenticatePartner(call, partner);
      if (partner.closedAt) throw new Refusal('shop-closed');
      shift = createShift(partner, now);
      const batch = db.batch();
      releasePinAttempt(call, partner, batch);
      batch.set(getShiftRef(db, shiftToken), shift);
      await batch.commit();
    }
    return {
      ...(input.code && evaluateVoucher(voucher, partner.id, now)),
      shift: summarizeShift(shift, partner),
      shiftToken,
    };
  },
};
