export const history = {
  'unknown-activity': { code: 'not-found' },
};
