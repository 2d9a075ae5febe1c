import { createStore } from 'zustand/vanilla';

/**
 * A zustand store that is loaded from `storageKey` and written back on every change. A field that is
 * missing or does not fit its schema in services/records/ has its value from `initialState`.
 */
export async function createPersistedStore({ storage, uiEvents }, storageKey, initialState) {
  const savedState = await storage.readValidFields(storageKey);
  const store = createStore(() => ({ ...initialState, ...savedState }));
  store.subscribe((state) => {
    storage.setItem(storageKey, JSON.stringify(state)).catch(uiEvents.reportStorageFull);
  });
  return store;
}
