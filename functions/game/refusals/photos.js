export const photos = {
  'invalid-image': {
    code: 'invalid-argument',
    text: 'That file isn’t a picture Cobblehop can read. Choose another one.',
  },
  'photo-too-large': {
    code: 'invalid-argument',
    text: 'That photo is too large. Choose another one.',
  },
  // Retryable, because the discovery can be made again.
  'discovery-not-found': {
    code: 'failed-precondition',
    passing: true,
    text: 'This photo will be added once you’ve discovered the place.',
  },

  // Raised only by the app.
  'photo-not-found': { text: 'This photo can’t be found any more.' },
  'camera-denied': { text: 'Cobblehop isn’t allowed to use the camera.' },
  'photo-change-failed': { text: 'Something went wrong with that photo. Try again.' },
};
