export const VERDICTS = [
  'counted',
  'vehicle',
  'too-fast',
  'still',
  'weak-signal',
  'lost-signal',
  'mocked',
];
