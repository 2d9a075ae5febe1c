import { getVoucherState } from '../game/vouchers.js';

/**
 * Returns what the staff of `partnerId` may know about `voucher`, which may be undefined. `verdict`
 * is 'valid', 'used', 'expired', 'other-partner' or 'unknown'.
 */
export function evaluateVoucher(voucher, partnerId, now) {
  if (!voucher) return { verdict: 'unknown', voucher: null };
  if (voucher.partnerId !== partnerId) return { verdict: 'other-partner', voucher: null };

  const state = getVoucherState(voucher, now);
  const { code, title, terms, expiresAt, usedAt } = voucher;
  const details = { code, title, terms, expiresAt, usedAt };
  // Older app versions know no other verdict for a refunded voucher.
  if (state === 'refunded')
    return { verdict: 'expired', voucher: { ...details, isRefunded: true } };
  return { verdict: state === 'issued' ? 'valid' : state, voucher: details };
}
