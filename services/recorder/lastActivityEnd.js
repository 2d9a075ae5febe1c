import { createPersistedStore } from '../platform/persistedStore.js';

const STORAGE_KEY = 'last-activity-end';

/** Its `end` is where the last activity finished, which the next one's arrival gate starts from. */
export const createLastActivityEndStore = (platform) =>
  createPersistedStore(platform, STORAGE_KEY, { end: null });

export const deleteLastActivityEnd = ({ storage }) => storage.removeItems([STORAGE_KEY]);
