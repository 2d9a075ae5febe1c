import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** A store for simulated device state that survives a page reload. */
export const createLocalStore = (name, initialState) =>
  createStore(persist(() => initialState, { name: `dev/${name}` }));

/** Calls `listener(value)` when `store[key]` changes. Returns an unsubscribe function. */
export const subscribeToKey = (store, key, listener) =>
  store.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
