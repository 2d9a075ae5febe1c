export const general = {
  'signed-out': { code: 'unauthenticated', passing: true, text: 'Sign in again to carry on.' },
  'no-profile': {
    code: 'failed-precondition',
    passing: true,
    text: 'This account has no explorer profile.',
  },
  'account-deleted': { code: 'failed-precondition', text: 'This account has been deleted.' },
  'invalid-input': { code: 'invalid-argument', text: 'Cobblehop could not read what was sent.' },
  'too-many-requests': {
    code: 'resource-exhausted',
    passing: true,
    text: 'That was a lot of tries in a short time. Wait a little, then try again.',
  },
  busy: { code: 'aborted', passing: true, text: 'Cobblehop is busy. Try again in a moment.' },
  maintenance: { code: 'unavailable', passing: true },
  'app-outdated': { code: 'failed-precondition', passing: true },
  'server-error': { code: 'internal', passing: true },
  unreachable: {
    code: 'unavailable',
    passing: true,
    text: 'Cobblehop can’t be reached. Check your connection and try again.',
  },
};
