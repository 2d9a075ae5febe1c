import { DAY_MS } from './rules.js';

export const VOUCHER_VALIDITY_DAYS = 30;
export const VOUCHER_VALIDITY_MS = VOUCHER_VALIDITY_DAYS * DAY_MS;
export const MAX_DAILY_REDEMPTIONS = 5;
export const PIN_LENGTH = 6;

/** Returns 'issued', 'used' or 'expired'. No job rewrites `state` when `expiresAt` passes. */
export const getVoucherState = ({ state, expiresAt }, timeMs) =>
  state === 'issued' && timeMs >= expiresAt ? 'expired' : state;
