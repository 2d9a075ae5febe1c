import { discoveryPoints } from '../../functions/game/points.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { encodeTrack } from '../../functions/game/trackCodec.js';
import { createEventEmitter } from '../platform/eventEmitter.js';
import { createPersistedStore } from '../platform/persistedStore.js';
import { createStoryLoader } from './stories.js';
import { registerDiscoveryUploads } from './uploads.js';

// Prevents a place that the server refused from being revealed again on every fix.
const REDISCOVERY_COOLDOWN_MS = 5 * MINUTE_MS;

const RECHECKED_FIX_COUNT = 120;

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
  let recentFixes = [];

  function getActivityEntries(activityId) {
    const state = store.getState();
    return state.activityId === activityId ? state.activityEntries : [];
  }

  async function announceDiscovery(entry) {
    const story = await loadStory(entry, { isCacheOnly: true }).catch(() => null);
    // Not awaited, because the recorder is locked and a listener may await a recorder command.
    discoveryEvents.emit(entry, story).catch(console.warn);
    if (drivers.appState.isActive() || !settings.getState().arrivalAlerts) return;
    await drivers.notifications.showNotification({
      id: entry.placeId,
      channel: 'discoveries',
      title: `You found ${entry.name}`,
      body: story?.history || 'Open Cobblehop to see what you found.',
      route: { screen: 'Reveal', params: { placeId: entry.placeId } },
    });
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
    // Awaited, because the OS may suspend the app as soon as the location task resolves.
    await Promise.all([savePromise, announceDiscovery(entry).catch(console.warn)]);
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

  function detectArrivals(judgedFixes) {
    const recordArrivals = (fix) =>
      findReachedPlaces(fix).map((place) => recordDiscovery(place, fix));
    return Promise.all(judgedFixes.filter(({ present }) => present).flatMap(recordArrivals));
  }

  function handleJudgedFixes(judgedFixes) {
    recentFixes = [...recentFixes.slice(-RECHECKED_FIX_COUNT), ...judgedFixes];
    return detectArrivals(judgedFixes);
  }

  // Markers can load after the fixes that reach them, as they do on every background launch.
  function recheckRecentFixes({ spatialIndex }, previousState) {
    const { status, startedAt } = recorder.store.getState();
    if (status === 'idle' || spatialIndex === previousState.spatialIndex) return;
    detectArrivals(recentFixes.filter(({ t }) => t > startedAt)).catch(console.warn);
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
  account.addCleanup(recorder.onFixesJudged(handleJudgedFixes));
  account.addCleanup(places.store.subscribe(recheckRecentFixes));

  return {
    store,
    loadStory,
    listForActivity,
    markRevealsSeen,
    onDiscovery: discoveryEvents.subscribe,
  };
}
