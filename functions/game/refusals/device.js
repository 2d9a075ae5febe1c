/** Reasons that only the app raises, so they have no HTTPS error `code`. */
export const device = {
  'wrong-credentials': {},
  'wrong-password': {},
  'invalid-email': {},
  'email-in-use': {},
  'weak-password': {},
  'account-disabled': {},
  'account-mismatch': {},
  'sign-in-failed': {},
  'access-denied': { passing: true },
  'listener-failed': { passing: true },
  'storage-full': { passing: true },
};
