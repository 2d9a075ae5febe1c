import { distanceM } from '../../functions/game/geo.js';
import { DISCOVERY_RADIUS_M } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { isWaypoint } from '../../planner/estimate.js';
import { logErrorAs } from '../diagnostics/log.js';
import { createEventEmitter } from '../platform/eventEmitter.js';
import { createPersistedStore } from '../platform/persistedStore.js';
import { applyArrivals, createDestination, createOuting, removeStop } from './outing.js';

const NO_CHOICE = { chosenPlace: null, chosenDestination: null };
const EMPTY_ITINERARY = { ...NO_CHOICE, activityId: null, skippedIds: [], outing: null };
// A waypoint need not lie on a path, and nothing there needs to be seen.
const WAYPOINT_RADIUS_M = 75;

/** Persists the user's choices for the current activity, and clears them when it ends. */
export async function createItinerary(platform, { places, album, recorder }) {
  const { locationTracker, uiEvents, addCleanup } = platform;
  const store = await createPersistedStore(platform, 'itinerary', EMPTY_ITINERARY);
  const commandEvents = createEventEmitter();
  let hideUndoToast = null;

  const getTraveller = () => ({
    network: places.store.getState().network,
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
    const isReached = (stop) => !isWaypoint(stop) && isDiscovered(stop);
    const nextOuting = outing && applyArrivals(outing, isReached, getTraveller());
    if (nextOuting !== outing) store.setState({ outing: nextOuting });
    if (chosenPlace && isDiscovered(chosenPlace)) store.setState({ chosenPlace: null });
  }

  function applyPosition({ position }) {
    const { chosenDestination, outing } = store.getState();
    const isAt = (destination, radiusM = DISCOVERY_RADIUS_M) =>
      position && destination && distanceM(position, destination) <= radiusM;
    if (isAt(chosenDestination)) store.setState(NO_CHOICE);
    if (!outing) return;

    // Only the next waypoint counts, because a loop can pass its last one on the way out.
    const [nextStop] = outing.remainingStops;
    if (nextStop && isWaypoint(nextStop) && isAt(nextStop, WAYPOINT_RADIUS_M))
      store.setState({
        outing: applyArrivals(outing, (stop) => stop === nextStop, getTraveller()),
      });
    else if (!nextStop && isAt(outing.end)) store.setState({ outing: { ...outing, end: null } });
  }

  function applyCommand(changes) {
    const activityId = recorder.store.getState().id;
    if (!activityId) return;
    store.setState({ ...changes, activityId });
    commandEvents.emit().catch(logErrorAs('cue-failed'));
  }

  /** Undo is offered until the itinerary changes again. */
  function applySkip(text, changes) {
    const previousState = store.getState();
    applyCommand(changes);
    if (store.getState() !== previousState)
      hideUndoToast = uiEvents.showUndoToast(text, () => {
        applyCommand(previousState);
        applyDiscoveries();
      });
  }

  function skipPlace(placeId) {
    const { chosenPlace, skippedIds, outing } = store.getState();
    applySkip(t('Place skipped.'), {
      chosenPlace: chosenPlace?.id === placeId ? null : chosenPlace,
      skippedIds: [...skippedIds, placeId],
      outing: outing && removeStop(outing, placeId, getTraveller()),
    });
  }

  function skipOutingPart(text, changes) {
    const { outing } = store.getState();
    if (outing) applySkip(text, { outing: { ...outing, ...changes } });
  }

  /** Gives up what the guide's `destinationLeg` leads to. */
  function skipDestination() {
    const { chosenDestination, outing } = store.getState();
    if (chosenDestination) applySkip(t('Place skipped.'), NO_CHOICE);
    else if (outing?.remainingStops.length > 0) skipPlace(outing.remainingStops[0].id);
    else skipOutingPart(t('Last part skipped.'), { end: null });
  }

  clearIfActivityEnded();
  applyDiscoveries();
  addCleanup(store.subscribe(() => hideUndoToast?.()));
  addCleanup(recorder.store.subscribe(clearIfActivityEnded));
  addCleanup(album.store.subscribe(applyDiscoveries));
  addCleanup(locationTracker.store.subscribe(applyPosition));

  return {
    store,
    getTraveller,
    /** These commands do nothing unless an activity is in progress. */
    choosePlace: (place) => applyCommand({ ...NO_CHOICE, chosenPlace: place }),
    /** Leads to `{ lat, lon, name }`, such as a shop. */
    chooseDestination: (destination) =>
      applyCommand({ ...NO_CHOICE, chosenDestination: createDestination(destination) }),
    startOuting: (plan) => applyCommand({ ...NO_CHOICE, outing: createOuting(plan) }),
    skipPlace,
    skipRemainingStops: () => skipOutingPart(t('Remaining stops skipped.'), { remainingStops: [] }),
    skipDestination,
    onCommand: commandEvents.subscribe,
  };
}
