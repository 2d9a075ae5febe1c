import { createStore } from 'zustand/vanilla';

import { cityAt, factorAt, windowAt } from '../../functions/game/points.js';
import { createPersistedStore } from '../platform/persistedStore.js';

/** Syncs the multiplier `windows` of the city that contains the last known position. */
export async function createMultiplierService(platform, { places }) {
  const { queryCache, locationTracker, addCleanup } = platform;
  const lastCityStore = await createPersistedStore(platform, 'last-city', { cityId: null });
  const store = createStore(() => ({ cityId: null, windows: [] }));
  let stopWindowSync = null;

  function syncWindows({ cityId }) {
    stopWindowSync?.();
    if (!cityId) return;
    const source = queryCache.createDocumentSource(`multiplierSchedules/${cityId}`);
    const publishWindows = (schedule) =>
      store.setState({ cityId, windows: schedule?.windows ?? [] });
    publishWindows(source.getData());
    const unsubscribe = source.subscribe(publishWindows);
    const stopSourceSync = source.startSync();
    stopWindowSync = () => {
      unsubscribe();
      stopSourceSync();
    };
  }

  const getArea = () => ({
    cities: places.store.getState().cities ?? [],
    windows: store.getState().windows,
  });

  function updateCity() {
    const { position } = locationTracker.store.getState();
    const cityId = position && cityAt(getArea().cities, position)?.id;
    if (cityId && cityId !== lastCityStore.getState().cityId) lastCityStore.setState({ cityId });
  }

  syncWindows(lastCityStore.getState());
  addCleanup(lastCityStore.subscribe(syncWindows));
  addCleanup(locationTracker.store.subscribe(updateCity));
  addCleanup(places.store.subscribe(updateCity));
  addCleanup(() => stopWindowSync?.());
  updateCity();

  return {
    store,
    getFactor: (fix, timeMs = fix.t) => factorAt(getArea(), fix, timeMs),
    findWindow: (position, timeMs) => windowAt(getArea(), position, timeMs),
  };
}
