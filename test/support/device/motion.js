import { callListeners } from './process.js';

/** Assign `permission` to change what the system reports. */
export function createFakeMotion(appState) {
  const watchers = new Set();
  const motion = {
    permission: 'granted',
    isWatched: () => watchers.size > 0,
    emitReading(type) {
      if (motion.isWatched() && !appState.isActive) appState.wakeUpCount += 1;
      return callListeners(watchers, { type, confidence: 'high' });
    },
    createDriver: (appProcess) =>
      appProcess.wrapMethods({
        getPermission: () => motion.permission,
        requestPermission: () => motion.permission,
        watchMotion: (listener) => appProcess.addListener(watchers, listener),
      }),
  };
  return motion;
}
