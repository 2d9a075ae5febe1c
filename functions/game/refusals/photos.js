export const photos = {
  'invalid-image': { code: 'invalid-argument' },
  'photo-too-large': { code: 'invalid-argument' },
  // Retryable, because the discovery can be made again.
  'discovery-not-found': { code: 'failed-precondition', passing: true },

  // Raised only by the app.
  'photo-not-found': {},
  'camera-denied': {},
  'photo-change-failed': {},
};
