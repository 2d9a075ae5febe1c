import { distanceM } from '../../functions/game/geo.js';
import { DISCOVERY_RADIUS_M } from '../../functions/game/rules.js';
import { createEventEmitter } from '../platform/eventEmitter.js';
import { createPersistedStore } from '../platform/persistedStore.js';
import { applyArrivals, createOuting, removeStop } from './outing.js';

const EMPTY_ITINERARY = { activityId: null, chosenPlace: null, skippedIds: [], outing: null };

/** Persists the user's choices for the current activity, and clears them when it ends. */
export async function createItinerary(platform, { album, recorder }) {
  const { locationTracker, addCleanup } = platform;
  const store = await createPersistedStore(platform, 'itinerary', EMPTY_ITINERARY);
  const commandEvents = createEventEmitter();

  const getTravelState = () => ({
    position: locationTracker.store.getState().position,
    mode: recorder.store.getState().mode,
  });

  function clearIfActivityEnded() {
    const { activityId } = store.getState();
    if (activityId && activityId !== recorder.store.getState().id) store.setState(EMPTY_ITINERARY);
  }

  function applyDiscoveries() {
    const { isDiscovered } = album;
    const { chosenPlace, outing } = store.getState();
    const nextOuting = outing && applyArrivals(outing, { isDiscovered, ...getTravelState() });
    if (nextOuting !== outing) store.setState({ outing: nextOuting });
    if (chosenPlace && isDiscovered(chosenPlace)) store.setState({ chosenPlace: null });
  }

  function detectReturn({ position }) {
    const { outing } = store.getState();
    const isReturning = outing?.end && outing.remainingStops.length === 0;
    if (isReturning && position && distanceM(position, outing.end) <= DISCOVERY_RADIUS_M)
      store.setState({ outing: { ...outing, end: null } });
  }

  function applyCommand(changes) {
    const activityId = recorder.store.getState().id;
    if (!activityId) return;
    store.setState({ ...changes, activityId });
    commandEvents.emit().catch(console.warn);
  }

  function skipPlace(placeId) {
    const { chosenPlace, skippedIds, outing } = store.getState();
    applyCommand({
      chosenPlace: chosenPlace?.id === placeId ? null : chosenPlace,
      skippedIds: [...skippedIds, placeId],
      outing: outing && removeStop(outing, { placeId, ...getTravelState() }),
    });
  }

  function changeOuting(changes) {
    const { outing } = store.getState();
    if (outing) applyCommand({ outing: { ...outing, ...changes } });
  }

  clearIfActivityEnded();
  applyDiscoveries();
  addCleanup(recorder.store.subscribe(clearIfActivityEnded));
  addCleanup(album.store.subscribe(applyDiscoveries));
  addCleanup(locationTracker.store.subscribe(detectReturn));

  return {
    store,
    /** These commands do nothing unless an activity is in progress. */
    choosePlace: (place) => applyCommand({ chosenPlace: place }),
    startOuting: (plan) => applyCommand({ chosenPlace: null, outing: createOuting(plan) }),
    skipPlace,
    skipRemainingStops: () => changeOuting({ remainingStops: [] }),
    skipReturn: () => changeOuting({ end: null }),
    onCommand: commandEvents.subscribe,
  };
}
