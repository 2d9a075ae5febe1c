import { MAX_DAILY_REDEMPTIONS } from '../vouchers.js';

export const rewards = {
  'offer-unavailable': { code: 'not-found', text: 'This offer is no longer available.' },
  'offer-sold-out': {
    code: 'failed-precondition',
    text: 'This offer has sold out. You keep your points.',
  },
  'offer-cost-changed': {
    code: 'failed-precondition',
    text: 'The cost of this offer has just changed. Check it before you redeem.',
  },
  'offer-limit-reached': {
    code: 'failed-precondition',
    text: 'You have redeemed this offer as often as one explorer can.',
  },
  'daily-redemption-limit': {
    code: 'failed-precondition',
    text: `You can redeem ${MAX_DAILY_REDEMPTIONS} offers a day. Come back tomorrow.`,
  },
  'not-enough-points': {
    code: 'failed-precondition',
    text: 'You don’t have enough points for this offer yet.',
  },

  'wrong-pin-or-code': {
    code: 'permission-denied',
    text: 'That PIN and voucher code don’t go together. Check both. The voucher may be for another shop.',
  },
  'pin-locked': {
    code: 'resource-exhausted',
    passing: true,
    text: 'PIN entry is locked after too many wrong tries.',
  },
  'voucher-pin-limit': {
    code: 'permission-denied',
    text: 'This code has come with too many wrong PINs. Start the shift with another voucher, then check this one.',
  },
  'shift-ended': { code: 'permission-denied', text: 'This shift has ended. Enter the PIN again.' },
  'voucher-used': { code: 'failed-precondition', text: 'This voucher has already been used.' },
  'voucher-expired': { code: 'failed-precondition', text: 'This voucher has expired.' },
  'voucher-other-partner': { code: 'permission-denied', text: 'This voucher is for another shop.' },
  'voucher-unknown': { code: 'not-found', text: 'No voucher has this code.' },
};
