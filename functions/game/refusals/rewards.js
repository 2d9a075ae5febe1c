export const rewards = {
  'offer-unavailable': { code: 'not-found' },
  'offer-sold-out': { code: 'failed-precondition' },
  'offer-cost-changed': { code: 'failed-precondition' },
  'offer-limit-reached': { code: 'failed-precondition' },
  'daily-redemption-limit': { code: 'failed-precondition' },
  'not-enough-points': { code: 'failed-precondition' },

  'wrong-pin-or-code': { code: 'permission-denied' },
  'pin-locked': { code: 'resource-exhausted', passing: true },
  'voucher-pin-limit': { code: 'permission-denied' },
  'shift-ended': { code: 'permission-denied' },
  'voucher-used': { code: 'failed-precondition' },
  'voucher-expired': { code: 'failed-precondition' },
  'voucher-other-partner': { code: 'permission-denied' },
  'voucher-unknown': { code: 'not-found' },
};
