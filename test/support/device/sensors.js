import { callListeners } from './process.js';

const ALL_GRANTED = {
  foreground: 'granted',
  background: 'granted',
  isPrecise: true,
  servicesEnabled: true,
};

/**
 * `isTaskRunning` is Expo's task registry, which outlives the process. Assign `isTaskStalled` to end
 * deliveries until the task is started again, and `errorMs` to date fixes ahead of the true time.
 *
 * With an `os`, the task behaves as in expo-location's native code. Off screen it holds fixes until
 * their timestamps span the batch interval, and drops them on stop. On Android it also drops each
 * fix that is not dated after the last delivered one, and lets a watcher started off screen run.
 */
export function createFakeLocation({ locationPermissions, os }, appState) {
  const watchers = new Set();
  const offScreenWatchers = new Set();
  const taskListeners = new Set();
  let batchIntervalMs = 0;
  let deferredFixes = [];
  let lastDeliveredAt = null;
  let lastFix = null;

  function takeDueFixes(fixes) {
    if (!os) return fixes;
    deferredFixes.push(...fixes);
    const spanMs = deferredFixes.at(-1).t - (lastDeliveredAt ?? deferredFixes[0].t);
    if (!appState.isActive && spanMs < batchIntervalMs) return [];
    return deferredFixes.splice(0).filter(({ t }) => {
      if (os === 'android' && t <= lastDeliveredAt) return false;
      lastDeliveredAt = t;
      return true;
    });
  }

  async function runTask(fixes) {
    const dueFixes = takeDueFixes(fixes);
    if (dueFixes.length === 0) return;
    if (!appState.isActive) appState.wakeUpCount += 1;
    appState.resumeTimers();
    await callListeners(taskListeners, dueFixes);
  }

  const location = {
    permissions: { ...ALL_GRANTED, ...locationPermissions },
    /** The status that the user chooses in a permission prompt. */
    promptResult: 'granted',
    isTaskRunning: false,
    taskStartCount: 0,
    isTaskStalled: false,
    errorMs: 0,

    async emitFixes(trueFixes) {
      const { foreground, servicesEnabled } = location.permissions;
      if (foreground !== 'granted' || !servicesEnabled) return;
      const fixes = trueFixes.map((fix) => ({ ...fix, t: fix.t + location.errorMs }));
      lastFix = fixes.at(-1);
      await Promise.all([
        location.isTaskRunning && !location.isTaskStalled && runTask(fixes),
        appState.isActive && callListeners(watchers, fixes),
        os === 'android' && location.isTaskRunning && callListeners(offScreenWatchers, fixes),
      ]);
    },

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
        watchPosition: (listener) =>
          appProcess.addListener(appState.isActive ? watchers : offScreenWatchers, listener),
        getLastFix: () => lastFix,
        startBackgroundTask(taskOptions) {
          if (!appState.isActive && os !== 'ios')
            throw new Error('The task cannot start in the background.');
          batchIntervalMs = taskOptions.batchIntervalMs;
          location.taskStartCount += 1;
          location.isTaskRunning = true;
          location.isTaskStalled = false;
        },
        stopBackgroundTask() {
          location.isTaskRunning = false;
          deferredFixes = [];
        },
        isBackgroundTaskRegistered: () => location.isTaskRunning,
      }),
    }),
  };
  return location;
}
