import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { pickNames } from '../../functions/game/placeNames.js';
import { discoveryPoints } from '../../functions/game/points.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { encodeTrack } from '../../functions/game/trackCodec.js';
import { t } from '../../i18n/index.js';
import { getPlaceName, localizeStory } from '../../i18n/places.js';
import { logErrorAs } from '../diagnostics/log.js';
import { createEventEmitter } from '../platform/eventEmitter.js';
import { getStoryAnnouncement } from './arrivalTexts.js';
import { createStoryLoader } from './stories.js';

// Prevents a place that the server refused from being revealed again on every fix.
const REDISCOVERY_COOLDOWN_MS = 5 * MINUTE_MS;

const RECHECKED_FIX_COUNT = 120;

/**
 * Detects arrivals at places without a network. `store.unseenEntries` lists the album entries whose
 * reveal has not been displayed yet. While a reached place is not revealed, `store.waitReason` is
 * 'distance' (the arrival gate is closed) or 'suspected-vehicle'.
 */
export function createDiscoveryService(
  platform,
  { places, album, pendingDiscoveries, multipliers, recorder },
) {
  const { drivers, settings, addCleanup } = platform;
  const store = createStore(() => ({ unseenEntries: [], waitReason: null }));
  const loadStory = createStoryLoader(platform, { places });
  const discoveryEvents = createEventEmitter();
  let recentFixes = [];
  let lastWaitingArrivalT = -Infinity;

  function publishUnseenEntries({ records }) {
    const unseenEntries = records.filter(({ isSeen }) => !isSeen).map(({ entry }) => entry);
    if (!shallow(unseenEntries, store.getState().unseenEntries)) store.setState({ unseenEntries });
  }

  async function announceDiscovery(entry) {
    const cachedStory = await loadStory(entry, { isCacheOnly: true }).catch(() => null);
    const story = cachedStory && localizeStory(cachedStory);
    // Not awaited, because the recorder is locked and a listener may await a recorder command.
    discoveryEvents.emit(entry, story).catch(logErrorAs('discovery-failed'));
    if (drivers.appState.isActive() || !settings.getState().arrivalAlerts) return;
    const name = getPlaceName(entry);
    await drivers.notifications.showNotification({
      id: entry.placeId,
      channel: 'discoveries',
      title: story?.isQuiet
        ? t('You have reached {name}', { name })
        : t('You found {name}', { name }),
      body:
        getStoryAnnouncement(story, settings).text || t('Open Cobblehop to see what you found.'),
      route: { screen: 'Reveal', params: { placeId: entry.placeId } },
    });
  }

  async function recordDiscovery({ id: placeId, category, lat, lon, ...place }, fix) {
    const { id: activityId, mode, clockAnchor } = recorder.store.getState();
    const points = discoveryPoints(multipliers.getFactor(fix));
    const entry = { placeId, ...pickNames(place), category, lat, lon, discoveredAt: fix.t, points };
    const track = encodeTrack(recorder.getRecentFixes());

    const savePromise = pendingDiscoveries.addDiscovery({
      activityId,
      mode,
      clockAnchor,
      track,
      entry,
    });
    // Awaited, because the OS may suspend the app as soon as the location task resolves.
    await Promise.all([
      savePromise,
      announceDiscovery(entry).catch(logErrorAs('discovery-failed')),
    ]);
  }

  function findReachedPlaces(fix) {
    const records = pendingDiscoveries.listRecords(recorder.store.getState().id);
    const isInCooldown = (place) =>
      records.some(
        ({ entry }) =>
          entry.placeId === place.id && fix.t - entry.discoveredAt < REDISCOVERY_COOLDOWN_MS,
      );
    return places.store
      .getState()
      .spatialIndex.reachedFrom(fix, (place) => !album.isDiscovered(place) && !isInCooldown(place));
  }

  function detectArrivals(fixes) {
    const recordArrivals = (fix) =>
      findReachedPlaces(fix).map((place) => recordDiscovery(place, fix));
    return Promise.all(fixes.flatMap(recordArrivals));
  }

  function setWaitReason(waitReason) {
    if (waitReason !== store.getState().waitReason) store.setState({ waitReason });
  }

  function updateWaitReason(judgedFixes, wait) {
    for (const fix of judgedFixes) {
      if (fix.isWaiting && findReachedPlaces(fix).length > 0) lastWaitingArrivalT = fix.t;
    }
    if (!wait || lastWaitingArrivalT < wait.sinceT) setWaitReason(null);
    else setWaitReason(wait.isGated ? 'distance' : 'suspected-vehicle');
  }

  function handleJudgedFixes(judgedFixes, { arrivals, wait }) {
    updateWaitReason(judgedFixes, wait);
    recentFixes = [...recentFixes.slice(-RECHECKED_FIX_COUNT), ...arrivals];
    return detectArrivals(arrivals);
  }

  // Markers can load after the fixes that reach them, as they do on every background launch.
  function recheckRecentFixes({ spatialIndex }, previousState) {
    const { status, startedAt } = recorder.store.getState();
    if (status === 'idle' || spatialIndex === previousState.spatialIndex) return;
    detectArrivals(recentFixes.filter((fix) => fix.t > startedAt)).catch(
      logErrorAs('discovery-failed'),
    );
  }

  /** Returns the album entries discovered on an activity that is being recorded or is queued. */
  function listForActivity(activityId) {
    const { entries } = album.store.getState();
    return pendingDiscoveries
      .listRecords(activityId)
      .filter(({ status }) => status !== 'refused')
      .map(({ entry }) => entries[entry.placeId])
      .filter(Boolean);
  }

  publishUnseenEntries(pendingDiscoveries.store.getState());
  addCleanup(pendingDiscoveries.store.subscribe(publishUnseenEntries));
  addCleanup(recorder.onFixesJudged(handleJudgedFixes));
  addCleanup(recorder.store.subscribe(({ status }) => status === 'idle' && setWaitReason(null)));
  addCleanup(places.store.subscribe(recheckRecentFixes));

  return {
    store,
    loadStory,
    listForActivity,
    markRevealsSeen: pendingDiscoveries.markRevealsSeen,
    onDiscovery: discoveryEvents.subscribe,
  };
}
