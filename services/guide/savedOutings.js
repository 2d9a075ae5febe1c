import { boundsOf } from '../../functions/game/geo.js';
import { createPersistedStore } from '../platform/persistedStore.js';
import { createDestination } from './outing.js';

export const MAX_SAVED_OUTING_COUNT = 30;

/**
 * Keeps plans on this phone, newest first. A saved outing holds the ids of its stops and no start,
 * so it is measured again from wherever it is opened.
 */
export async function createSavedOutings(platform) {
  const { ids, clock } = platform.drivers;
  const store = await createPersistedStore(platform, 'saved-outings', { outings: [] });

  /** Returns false when there is no room for another. */
  function saveOuting({ start, stops, end, mode, haltMinutes, metres, minutes }) {
    const { outings } = store.getState();
    if (outings.length >= MAX_SAVED_OUTING_COUNT) return false;
    const outing = {
      id: ids.createUuid(),
      savedAt: clock.getTimeMs(),
      stopIds: stops.map(({ id }) => id),
      bounds: boundsOf(stops),
      loop: end === start,
      end: end && end !== start ? createDestination(end) : null,
      mode,
      haltMinutes,
      metres,
      minutes,
    };
    store.setState({ outings: [outing, ...outings] });
    return true;
  }

  /** Returns a function that restores the outing. */
  function deleteOuting(outing) {
    const listOthers = () => store.getState().outings.filter(({ id }) => id !== outing.id);
    store.setState({ outings: listOthers() });
    return () =>
      store.setState({ outings: [outing, ...listOthers()].sort((a, b) => b.savedAt - a.savedAt) });
  }

  return { store, saveOuting, deleteOuting };
}
