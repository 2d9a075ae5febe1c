import { createStore } from 'zustand/vanilla';

import { bearingDeg } from '../../functions/game/geo.js';
import { distanceToPlace, nearestSpot } from '../../functions/game/reach.js';

// Another place must be this much nearer to replace the current target.
const TARGET_HYSTERESIS_M = 30;

const measureTarget = (place, position) => ({
  place,
  distanceM: distanceToPlace(place, position),
  bearingDeg: bearingDeg(position, nearestSpot(place, position)),
});

/** During an activity, tracks `target` and three `nearestTargets`, each `{ place, distanceM, bearingDeg }`. */
export async function createGuide({ recorder, locationTracker, places, album, addCleanup }) {
  const store = createStore(() => ({ target: null, nearestTargets: [] }));
  const isUndiscovered = (place) => !album.isDiscovered(place);

  function updateTargets() {
    const { position } = locationTracker.store.getState();
    if (!position || recorder.store.getState().status === 'idle') {
      if (store.getState().target) store.setState({ target: null, nearestTargets: [] });
      return;
    }
    const nearestTargets = places.store
      .getState()
      .spatialIndex.nearest(position, 3, isUndiscovered)
      .map(({ place }) => measureTarget(place, position));
    const previousPlace = store.getState().target?.place;
    const previousTarget =
      previousPlace && isUndiscovered(previousPlace) && measureTarget(previousPlace, position);
    const keepsPrevious =
      previousTarget &&
      previousTarget.distanceM <= nearestTargets[0]?.distanceM + TARGET_HYSTERESIS_M;
    store.setState({
      target: keepsPrevious ? previousTarget : (nearestTargets[0] ?? null),
      nearestTargets,
    });
  }

  for (const service of [recorder, places, album])
    addCleanup(service.store.subscribe(updateTargets));
  updateTargets();
  return { store };
}
