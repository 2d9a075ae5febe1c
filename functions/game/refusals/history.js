export const history = {
  'unknown-activity': { code: 'not-found', text: 'This walk or ride isn’t in your history.' },
};
