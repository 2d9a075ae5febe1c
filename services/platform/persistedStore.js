import { createStore } from 'zustand/vanilla';

import { parseStoredJson } from './storedJson.js';

/** A zustand store that is loaded from `storageKey` and written back on every change. */
export async function createPersistedStore({ storage, uiEvents }, storageKey, initialState) {
  const savedState = parseStoredJson(await storage.getItem(storageKey));
  const store = createStore(() => ({ ...initialState, ...savedState }));
  store.subscribe((state) => {
    storage.setItem(storageKey, JSON.stringify(state)).catch(uiEvents.reportStorageFull);
  });
  return store;
}
