import { createStore } from 'zustand/vanilla';

import { createItinerary } from './itinerary.js';
import { createSavedOutings } from './savedOutings.js';
import { NO_TARGETS, selectTargets } from './targets.js';

/**
 * During an activity, `store` holds `target` and three `nearestTargets`, each a leg (see legs.js)
 * with its `place`. On the way to anything but a place, `target` is null and `destinationLeg` is a
 * leg with its `destination`.
 */
export async function createGuide(platform, { places, album, recorder }) {
  const { locationTracker, addCleanup } = platform;
  const itinerary = await createItinerary(platform, { places, album, recorder });
  const savedOutings = await createSavedOutings(platform);
  const store = createStore(() => NO_TARGETS);

  function computeTargets() {
    const traveller = itinerary.getTraveller();
    if (!traveller.position || recorder.store.getState().status === 'idle') return NO_TARGETS;
    return selectTargets({
      traveller,
      itinerary: itinerary.store.getState(),
      spatialIndex: places.store.getState().spatialIndex,
      isDiscovered: album.isDiscovered,
      previousPlace: store.getState().target?.place,
    });
  }

  const updateTargets = () => store.setState(computeTargets(), true);
  for (const service of [itinerary, locationTracker, places, album])
    addCleanup(service.store.subscribe(updateTargets));
  // Every fix also changes the recorder's store, but the targets depend only on its `status`.
  addCleanup(
    recorder.store.subscribe(({ status }, previousState) => {
      if (status !== previousState.status) updateTargets();
    }),
  );
  updateTargets();

  return { store, itinerary, savedOutings };
}
