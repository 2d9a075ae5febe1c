export const account = {
  'recent-sign-in-required': { code: 'failed-precondition' },
  'export-failed': {},
};
