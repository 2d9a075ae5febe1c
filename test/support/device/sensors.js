import { callListeners } from './process.js';

const ALL_GRANTED = {
  foreground: 'granted',
  background: 'granted',
  isPrecise: true,
  servicesEnabled: true,
};

/** `isTaskRunning` outlives the process, as on a phone. Set it to false to stop the task as the OS. */
export function createFakeLocation({ locationPermissions }, appState) {
  const watchers = new Set();
  const taskListeners = new Set();

  const location = {
    permissions: { ...ALL_GRANTED, ...locationPermissions },
    /** The status that the user chooses in a permission prompt. */
    promptResult: 'granted',
    isTaskRunning: false,

    emitFixes: (fixes) =>
      Promise.all([
        location.isTaskRunning && callListeners(taskListeners, fixes),
        appState.isActive && callListeners(watchers, fixes),
      ]),

    createDriver: (appProcess) => ({
      onBackgroundFixes: (listener) => appProcess.addListener(taskListeners, listener),
      ...appProcess.wrapMethods({
        getPermissions: () => ({ ...location.permissions }),
        requestPermission(kind) {
          location.permissions[kind] = location.promptResult;
        },
        openServicesSettings() {
          location.permissions.servicesEnabled = true;
        },
        watchPosition: (listener) => appProcess.addListener(watchers, listener),
        startBackgroundTask() {
          if (!appState.isActive) throw new Error('The task cannot start in the background.');
          location.isTaskRunning = true;
        },
        stopBackgroundTask() {
          location.isTaskRunning = false;
        },
        isBackgroundTaskRunning: () => location.isTaskRunning,
      }),
    }),
  };
  return location;
}
