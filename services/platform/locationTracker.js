import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { isFix } from '../../functions/game/trackCodec.js';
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

/** The single source of fixes: the background task while it runs, otherwise a foreground watcher. */
export function createLocationTracker({ location, appState }) {
  const store = createStore(() => ({ permissions: null, position: null }));
  const fixEvents = createEventEmitter();
  const runExclusive = pLimit(1);
  let isTaskRunning = false;
  let hasRegisteredTask = false;
  let stopWatcher = null;

  function handleFixes(batch) {
    const fixes = batch.filter(isFix).sort((a, b) => a.t - b.t);
    if (fixes.length > 0) store.setState({ position: fixes.at(-1) });
    return fixEvents.emit(fixes);
  }

  async function syncWatcher() {
    const permissions = await location.getPermissions();
    if (!shallow(permissions, store.getState().permissions)) store.setState({ permissions });

    const isAllowed = canReadPosition(permissions);
    if (!isAllowed) store.setState({ position: null });
    if (isAllowed && appState.isActive() && !isTaskRunning) {
      stopWatcher ??= await location.watchPosition(handleFixes);
    } else {
      stopWatcher?.();
      stopWatcher = null;
    }
    return permissions;
  }

  /** Returns `source` ('background', 'foreground' or 'none'), `didStartTask` and any `blocker`. */
  async function startTracking() {
    const wasTaskRunning = await location.isBackgroundTaskRegistered();
    isTaskRunning = wasTaskRunning;
    const permissions = await syncWatcher();
    const blocker = getRecordingBlocker(permissions);
    if (blocker) return { source: 'none', blocker };

    // Android restores the task of a killed process without its foreground service, which limits it
    // to a few fixes an hour. Registering the task again from the foreground starts the service.
    const needsRegistration = !isTaskRunning || (!hasRegisteredTask && appState.isActive());
    if (needsRegistration && permissions.background === 'granted') {
      try {
        await location.startBackgroundTask({ batchIntervalMs: BATCH_INTERVAL_MS });
        hasRegisteredTask = true;
        isTaskRunning = true;
      } catch {
        // Android rejects the call while the app is in the background.
        hasRegisteredTask = false;
      }
      await syncWatcher();
    }
    if (isTaskRunning) return { source: 'background', didStartTask: !wasTaskRunning };
    return stopWatcher ? { source: 'foreground' } : { source: 'none', blocker: 'open-app' };
  }

  async function stopTracking() {
    if (await location.isBackgroundTaskRegistered()) await location.stopBackgroundTask();
    isTaskRunning = false;
    await syncWatcher();
  }

  const refreshPermissions = () => runExclusive(syncWatcher);

  /** `kind` is 'foreground' or 'background'. Opens the system settings when a prompt cannot help. */
  async function requestPermission(kind) {
    const permissions = await refreshPermissions();
    if (permissions[kind] === 'denied') await location.requestPermission(kind);
    else if (permissions[kind] === 'granted' && !permissions.servicesEnabled)
      await location.openServicesSettings();
    else await appState.openSystemSettings();
    return refreshPermissions();
  }

  location.onBackgroundFixes(handleFixes);
  appState.onActiveChange(() => refreshPermissions().catch(console.warn));
  refreshPermissions().catch(console.warn);

  return {
    store,
    onFixes: fixEvents.subscribe,
    refreshPermissions,
    requestPermission,
    startTracking: () => runExclusive(startTracking),
    stopTracking: () => runExclusive(stopTracking),
  };
}
