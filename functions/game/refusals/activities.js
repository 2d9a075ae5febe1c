const refused = (text) => ({ code: 'failed-precondition', text });

export const activities = {
  'from-the-future': {
    ...refused('Your phone’s clock is ahead. This will be sent again later.'),
    passing: true,
  },
  'too-long': refused('It lasted over 24 hours.'),
  'too-many-fixes': refused('It holds over 100,000 positions.'),
  'too-old': refused('It ended over 30 days ago.'),
  'before-account': refused('It was recorded before this account existed.'),
  overlap: refused('This time is already covered by another of your walks or rides.'),

  // Named after the verdicts of the movement rules.
  vehicle: refused('Vehicle speed detected.'),
  'too-fast': refused('You were moving too fast for it to count.'),
  still: refused('You stayed in one spot.'),
  'weak-signal': refused('The GPS signal was too weak.'),
  'lost-signal': refused('The GPS signal was lost.'),
  mocked: refused('The phone reported a simulated location.'),

  'not-at-place': refused('Your track doesn’t come close enough to this place.'),
  'unknown-place': { code: 'not-found', text: 'This place is no longer on the map.' },
  'too-many-discoveries': refused('Finish this walk or ride to discover more.'),
};
