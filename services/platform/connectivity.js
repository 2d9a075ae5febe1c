import { createStore } from 'zustand/vanilla';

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
    database.restartConnection().catch(console.warn).then(retryTrigger.emit).catch(console.warn);
  });

  appState.onActiveChange((isActive) => {
    if (isActive) retryTrigger.emit().catch(console.warn);
  });

  return { store, onRetryTrigger: retryTrigger.subscribe };
}
