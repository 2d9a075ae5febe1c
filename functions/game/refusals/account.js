export const account = {
  'recent-sign-in-required': {
    code: 'failed-precondition',
    text: 'Your account was not deleted, because too much time had passed. Please try again.',
  },
  'export-failed': {
    text: 'The file couldn’t be saved. Check that your phone has free space, then try again.',
  },
};
