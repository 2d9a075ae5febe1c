import { discoveryPoints } from '../../functions/game/points.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { encodeTrack } from '../../functions/game/trackCodec.js';
import { createEventEmitter } from '../eventEmitter.js';
import { createPersistedStore } from '../persistedStore.js';
import { createStoryLoader } from './stories.js';
import { registerDiscoveryUploads } from './uploads.js';

// Prevents a place that the server refused from being revealed again on every fix.
const REDISCOVERY_COOLDOWN_MS = 5 * MINUTE_MS;

const INITIAL_STATE = { activityId: null, activityEntries: [], unseenEntries: [] };

const upsertEntry = (entries, entry) => [
  ...entries.filter(({ placeId }) => placeId !== entry.placeId),
  entry,
];

/**
 * Detects arrivals at places without a network. `activityEntries` are the album entries created
 * during `activityId`. `unseenEntries` are those whose reveal has not been displayed yet.
 */
export async function createDiscoveryService(account) {
  const { drivers, recorder, places, album, uploadQueue, multipliers, settings } = account;
  const store = await createPersistedStore(account, 'reveals', INITIAL_STATE);
  const loadStory = createStoryLoader(account);
  const discoveryEvents = createEventEmitter();

  function getActivityEntries(activityId) {
    const state = store.getState();
    return state.activityId === activityId ? state.activityEntries : [];
  }

  async function announceDiscovery(entry) {
    const story = await loadStory(entry).catch(() => null);
    if (!drivers.appState.isActive() && settings.getState().arrivalAlerts) {
      await drivers.notifications.showNotification({
        id: entry.placeId,
        channel: 'discoveries',
        title: `You found ${entry.name}`,
        body: story?.history || 'Open Cobblehop to see what you found.',
        route: { screen: 'Reveal', params: { placeId: entry.placeId } },
      });
    }
    await discoveryEvents.emit(entry, story);
  }

  async function recordDiscovery({ id: placeId, name, category, lat, lon }, fix) {
    const { id: activityId, mode } = recorder.store.getState();
    const points = discoveryPoints(multipliers.getFactor(fix));
    const entry = { placeId, name, category, lat, lon, discoveredAt: fix.t, points };
    const track = encodeTrack(recorder.getFixesAround(fix.t));

    const savePromise = uploadQueue.addItem({
      id: drivers.ids.createUuid(),
      kind: 'discovery',
      title: name,
      payload: { activityId, placeId, mode, track, entry },
    });
    store.setState({
      activityId,
      activityEntries: upsertEntry(getActivityEntries(activityId), entry),
      unseenEntries: upsertEntry(store.getState().unseenEntries, entry),
    });
    announceDiscovery(entry).catch(console.warn);
    await savePromise;
  }

  function findReachedPlaces(fix) {
    const entries = getActivityEntries(recorder.store.getState().id);
    const isInCooldown = (place) =>
      entries.some(
        ({ placeId, discoveredAt }) =>
          placeId === place.id && fix.t - discoveredAt < REDISCOVERY_COOLDOWN_MS,
      );
    return places.store
      .getState()
      .spatialIndex.reachedFrom(fix, (place) => !album.isDiscovered(place) && !isInCooldown(place));
  }

  async function detectArrivals(judgedFixes) {
    for (const fix of judgedFixes.filter(({ present }) => present)) {
      await Promise.all(findReachedPlaces(fix).map((place) => recordDiscovery(place, fix)));
    }
  }

  /** Returns the entries of the latest activity that are still in the album. */
  function listForActivity(activityId) {
    const { entries } = album.store.getState();
    return getActivityEntries(activityId)
      .map(({ placeId }) => entries[placeId])
      .filter(Boolean);
  }

  function markRevealsSeen(placeIds) {
    const unseenEntries = store
      .getState()
      .unseenEntries.filter(({ placeId }) => !placeIds.includes(placeId));
    store.setState({ unseenEntries });
  }

  registerDiscoveryUploads(account);
  account.addCleanup(recorder.onFixesJudged(detectArrivals));

  return {
    store,
    loadStory,
    listForActivity,
    markRevealsSeen,
    onDiscovery: discoveryEvents.subscribe,
  };
}
