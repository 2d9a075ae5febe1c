import { DAY_MS } from './rules.js';

export const VOUCHER_VALIDITY_DAYS = 30;
export const VOUCHER_VALIDITY_MS = VOUCHER_VALIDITY_DAYS * DAY_MS;
export const MAX_DAILY_REDEMPTIONS = 5;
export const MAX_TERMS_LENGTH = 500;
export const PIN_LENGTH = 6;

/** Returns 'issued', 'used', 'expired' or 'refunded'. No job rewrites `state` at `expiresAt`. */
export function getVoucherState({ state, expiresAt, refundedAt }, timeMs) {
  if (refundedAt) return 'refunded';
  return state === 'issued' && timeMs >= expiresAt ? 'expired' : state;
}
