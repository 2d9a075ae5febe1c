import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { isFix } from '../../functions/game/trackCodec.js';
import { localeStore } from '../../i18n/index.js';
import { logError, logErrorAs } from '../diagnostics/log.js';
import { createEventEmitter } from './eventEmitter.js';

// Off screen, fixes are delivered in batches, because Android charges each delivery to a job quota.
const BATCH_INTERVAL_MS = 6000;

/** True when `permissions` allow at least an approximate position. */
export const canReadPosition = ({ foreground, servicesEnabled }) =>
  foreground === 'granted' && servicesEnabled;

/** Returns the reason that `permissions` prevent recording, or null. */
export function getRecordingBlocker({ foreground, isPrecise, servicesEnabled }) {
  if (foreground !== 'granted') return 'no-permission';
  if (!servicesEnabled) return 'location-off';
  return isPrecise ? null : 'approximate';
}

/** The single source of fixes: the background task while it delivers, otherwise a position watcher. */
export function createLocationTracker({ location, appState }) {
  const store = createStore(() => ({ permissions: null, position: null }));
  const fixEvents = createEventEmitter();
  const handledEvents = createEventEmitter();
  const runExclusive = pLimit(1);
  let isTaskRegistered = false;
  let hasStartedTask = false;
  let isAwaitingTaskFix = false;
  let pendingBatchCount = 0;
  let watcher = null;

  /** Keeps the order of delivery, because timestamps can step back. */
  async function handleFixes(batch) {
    const fixes = batch.filter(isFix);
    if (fixes.length === 0) return;
    pendingBatchCount += 1;
    try {
      store.setState({ position: fixes.at(-1) });
      await fixEvents.emit(fixes);
    } finally {
      pendingBatchCount -= 1;
      await handledEvents.emit();
    }
  }

  /** Resolves to null if the last known position has already been delivered. */
  async function getLastFix() {
    const fix = await location.getLastFix().catch(logErrorAs('last-fix-failed'));
    return fix && isFix(fix) && fix.t !== store.getState().position?.t ? fix : null;
  }

  async function syncWatcher() {
    const permissions = await location.getPermissions();
    if (!shallow(permissions, store.getState().permissions)) store.setState({ permissions });

    const isAllowed = canReadPosition(permissions);
    if (!isAllowed) store.setState({ position: null });
    const isActive = appState.isActive();
    const needsWatcher = isAllowed && (isTaskRegistered ? isAwaitingTaskFix : isActive);
    // Android suspends a watcher when the app leaves the screen, but not one started afterwards.
    if (!needsWatcher || watcher?.isActive !== isActive) {
      watcher?.stop();
      watcher = null;
    }
    if (needsWatcher) watcher ??= { isActive, stop: await location.watchPosition(handleFixes) };
    return permissions;
  }

  async function startTask() {
    try {
      await location.startBackgroundTask({ batchIntervalMs: BATCH_INTERVAL_MS });
      hasStartedTask = true;
      isTaskRegistered = true;
    } catch (error) {
      // Android rejects the call while the app is in the background.
      hasStartedTask = false;
      if (appState.isActive()) logError('location-task-start-failed', error);
    }
    await syncWatcher();
  }

  /**
   * Returns `source` ('background', 'foreground' or 'none'), `didStartTask` and any `blocker`.
   * With `isTaskSilent`, the task is restarted and the watcher runs until the task delivers again.
   */
  async function startTracking({ isTaskSilent = false } = {}) {
    const wasRegistered = await location.isBackgroundTaskRegistered();
    isTaskRegistered = wasRegistered;
    isAwaitingTaskFix ||= isTaskSilent;
    const permissions = await syncWatcher();
    const blocker = getRecordingBlocker(permissions);
    if (blocker) return { source: 'none', blocker };

    // Android restores the task of a killed process without its foreground service, which limits it
    // to a few fixes an hour. Starting the task again from the foreground starts the service.
    const needsStart = !wasRegistered || isTaskSilent || (!hasStartedTask && appState.isActive());
    if (needsStart && permissions.background === 'granted') await startTask();
    if (isTaskRegistered) return { source: 'background', didStartTask: !wasRegistered };
    return watcher ? { source: 'foreground' } : { source: 'none', blocker: 'open-app' };
  }

  async function stopTracking() {
    if (await location.isBackgroundTaskRegistered()) await location.stopBackgroundTask();
    isTaskRegistered = false;
    isAwaitingTaskFix = false;
    await syncWatcher();
  }

  const refreshPermissions = () => runExclusive(syncWatcher);
  const requestSync = () => refreshPermissions().catch(logErrorAs('location-sync-failed'));

  /** `kind` is 'foreground' or 'background'. Opens the system settings when a prompt cannot help. */
  async function requestPermission(kind) {
    const permissions = await refreshPermissions();
    if (permissions[kind] === 'denied') await location.requestPermission(kind);
    else if (permissions[kind] === 'granted' && !permissions.servicesEnabled)
      await location.openServicesSettings();
    else await appState.openSystemSettings();
    return refreshPermissions();
  }

  location.onBackgroundFixes((batch) => {
    if (isAwaitingTaskFix) requestSync();
    isAwaitingTaskFix = false;
    return handleFixes(batch);
  });
  appState.onActiveChange(requestSync);
  // Starting the task again rewords Android's recording notification.
  localeStore.subscribe(() =>
    runExclusive(() => isTaskRegistered && appState.isActive() && startTask()).catch(
      logErrorAs('location-sync-failed'),
    ),
  );
  requestSync();

  return {
    store,
    onFixes: fixEvents.subscribe,
    /** Fires when every listener of `onFixes` has finished with a batch. */
    onFixesHandled: handledEvents.subscribe,
    isHandlingFixes: () => pendingBatchCount > 0,
    getLastFix,
    refreshPermissions,
    requestPermission,
    startTracking: (options) => runExclusive(startTracking, options),
    stopTracking: () => runExclusive(stopTracking),
  };
}
