const REFUSED = { code: 'failed-precondition' };

export const activities = {
  'from-the-future': { ...REFUSED, passing: true },
  'clock-unconfirmed': { ...REFUSED, passing: true },
  'too-long': REFUSED,
  'too-many-fixes': REFUSED,
  'too-old': REFUSED,
  'before-account': REFUSED,
  overlap: REFUSED,
  replayed: REFUSED,

  // Named after the verdicts of the movement rules.
  vehicle: REFUSED,
  'too-fast': REFUSED,
  still: REFUSED,
  'weak-signal': REFUSED,
  'lost-signal': REFUSED,
  mocked: REFUSED,

  'not-at-place': REFUSED,
  'too-little-distance': REFUSED,
  'too-brief': REFUSED,
  'unknown-place': { code: 'not-found' },
  'too-many-discoveries': REFUSED,
};
