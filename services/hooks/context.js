import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { UNIT_SYSTEMS } from '../../i18n/units.js';

export const ServicesContext = createContext(null);
export const AccountContext = createContext(null);

/** The services that exist without a signed-in user. See services/index.js. */
export const useServices = () => useContext(ServicesContext);

/** The services of the signed-in account. See services/account/index.js. */
export const useAccount = () => useContext(AccountContext);

export const useDrivers = () => useServices().drivers;

/**
 * `useStore` for a `store` that changes on every fix. It does not re-render in the background, where
 * Android queues each view update and applies the whole queue on the return to the foreground.
 */
export function useForegroundStore(store, selector) {
  const { appState } = useDrivers();
  const subscribe = useCallback(
    (listener) => {
      function notifyIfActive() {
        if (appState.isActive()) listener();
      }
      const unsubscribers = [
        store.subscribe(notifyIfActive),
        appState.onActiveChange(notifyIfActive),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store, appState],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useIsAppActive() {
  const { appState } = useDrivers();
  return useSyncExternalStore(appState.onActiveChange, appState.isActive);
}

export const useIsOnline = () =>
  useStore(useServices().connectivity.store, (state) => state.isOnline);

/** Re-renders on every fix, so call it only in small leaf components. */
export const usePosition = () =>
  useForegroundStore(useServices().locationTracker.store, (state) => state.position);

export const useHasPosition = () =>
  useStore(useServices().locationTracker.store, (state) => Boolean(state.position));

export const useLocationPermissions = () =>
  useStore(useServices().locationTracker.store, (state) => state.permissions);

export const usePlaces = (selector) => useStore(useServices().places.store, selector);

export const useRecorder = (selector) => useForegroundStore(useAccount().recorder.store, selector);

export const useUploadQueue = (selector) => useStore(useAccount().uploadQueue.store, selector);

export const useSetting = (name) => useStore(useAccount().settings, (settings) => settings[name]);

/** The distance and pace formatters for the user's unit system. */
export const useUnits = () => UNIT_SYSTEMS[useSetting('units')];

export const useAlbumEntries = () => useStore(useAccount().album.store, (state) => state.entries);

/** Undefined before the first server snapshot, and null when the profile does not exist. */
export function useProfile() {
  const { profile } = useAccount();
  return useSyncExternalStore(profile.subscribe, profile.getData);
}
