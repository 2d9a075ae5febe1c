/** Reasons that only the app raises, so they have no HTTPS error `code`. */
export const device = {
  'wrong-credentials': { text: 'That e-mail address and password don’t match.' },
  'invalid-email': { text: 'That doesn’t look like an e-mail address.' },
  'email-in-use': { text: 'There is already an account with this address. Sign in instead.' },
  'weak-password': { text: 'Choose a stronger password.' },
  'account-disabled': { text: 'This account has been suspended.' },
  'account-mismatch': { text: 'That is a different account from the one signed in here.' },
  'sign-in-failed': { text: 'Signing in didn’t work. Try again.' },
  'access-denied': { passing: true, text: 'Cobblehop couldn’t open this. Try signing in again.' },
  'listener-failed': { passing: true, text: 'Cobblehop couldn’t load this. Try again.' },
  'storage-full': {
    passing: true,
    text: 'Your phone’s storage is full. Free some space so that nothing is lost.',
  },
};
