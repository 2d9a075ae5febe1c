import { createStore } from 'zustand/vanilla';

import { logErrorAs } from '../diagnostics/log.js';
import { createEventEmitter } from './eventEmitter.js';

/** Tracks `isOnline`, and emits `onRetryTrigger` on reconnect and on return to the foreground. */
export function createConnectivity({ network, appState, database }) {
  const store = createStore(() => ({ isOnline: true }));
  const retryTrigger = createEventEmitter();

  network.onOnlineChange((isOnline) => {
    if (isOnline === store.getState().isOnline) return;
    store.setState({ isOnline });
    if (!isOnline) return;
    // Firestore detects a reconnect only through browser events, and would wait out its backoff.
    database
      .restartConnection()
      .catch(logErrorAs('reconnect-failed'))
      .then(retryTrigger.emit)
      .catch(logErrorAs('retry-failed'));
  });

  appState.onActiveChange((isActive) => {
    if (isActive) retryTrigger.emit().catch(logErrorAs('retry-failed'));
  });

  return { store, onRetryTrigger: retryTrigger.subscribe };
}
