export const general = {
  'signed-out': { code: 'unauthenticated', passing: true },
  'no-profile': { code: 'failed-precondition', passing: true },
  'account-deleted': { code: 'failed-precondition' },
  'invalid-input': { code: 'invalid-argument' },
  'too-many-requests': { code: 'resource-exhausted', passing: true },
  busy: { code: 'aborted', passing: true },
  maintenance: { code: 'unavailable', passing: true },
  'app-outdated': { code: 'failed-precondition', passing: true },
  'server-error': { code: 'internal', passing: true },
  unreachable: { code: 'unavailable', passing: true },
};
