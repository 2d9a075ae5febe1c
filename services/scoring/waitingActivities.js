import pLimit from 'p-limit';

import { partsOf } from '../../functions/game/distanceScore.js';
import { listGaps } from '../../functions/game/gaps.js';
import { decodeCobbles, encodeCobbles } from '../../functions/game/ground/codec.js';
import { findCountedCobbles } from '../../functions/game/ground/grid.js';
import { judgeTrack } from '../../functions/game/movement.js';
import { drawnStretches } from '../../functions/game/stretches.js';
import { formatIsoDate } from '../../i18n/format.js';
import { logErrorAs } from '../diagnostics/log.js';
import { createPersistedStore } from '../platform/persistedStore.js';
import { isPendingUpload } from '../platform/uploadQueue.js';

/** Everything that the screens need of the track of a queued activity. */
async function judgeItem({ profile, recorder, multipliers }, { id, payload }) {
  const judgedTrack = judgeTrack(await recorder.readTrack(id), payload.mode);
  const { fixes, totalM, validM } = judgedTrack;
  const cobbleTimes = findCountedCobbles(fixes);
  const clearedAt = profile.getData()?.groundClearedAt ?? 0;
  const isAfterClearing = (cobbleId) => cobbleTimes.get(cobbleId) > clearedAt;
  return {
    totalM,
    validM,
    endedAt: fixes.at(-1)?.t ?? payload.startedAt,
    parts: partsOf(fixes, formatIsoDate, multipliers.getFactor),
    cobbles: encodeCobbles([...cobbleTimes.keys()].filter(isAfterClearing)),
    stretches: drawnStretches(judgedTrack),
    gaps: listGaps(fixes, payload.segmentEnds),
  };
}

/** The dates of `parts` differ from the other two after a change of time zone. */
const listDates = ({ startedAt, endedAt, parts }) => [
  formatIsoDate(startedAt),
  formatIsoDate(endedAt),
  ...parts.map(({ date }) => date),
];

/** The profile's count is below `frozenCount` after the ground is cleared. */
function getCobbleCount({ profile }, frozenCount) {
  if (!profile.getData()) return null;
  return Math.min(frozenCount ?? Infinity, profile.getData().stats?.cobbles ?? 0);
}

/** Returns the encoded `uploadedCobbles` with an activity's `cobbles`, if the server stored them. */
function addUploadedCobbles({ profile, history }, uploadedCobbles, { id, endedAt, cobbles }) {
  const clearedAt = profile.getData()?.groundClearedAt ?? 0;
  if (history.findActivity(id)?.state !== 'scored' || endedAt <= clearedAt) return uploadedCobbles;
  return encodeCobbles(new Set([uploadedCobbles, cobbles].flatMap(decodeCobbles)));
}

/**
 * `store` has the server's `cobbleCount` and `days`, and the finished `activities` that these totals
 * do not include, oldest first. See services/records/recorder.js.
 *
 * An upload's response and the documents that it changed arrive in any order. The totals advance,
 * and the activity leaves the list, in one update after the last of them.
 */
export async function createWaitingActivities(platform, services) {
  const { uploadQueue, queryCache, addCleanup } = platform;
  const { profile, recorder, history } = services;
  const store = await createPersistedStore(platform, 'waiting-activities', {
    activities: [],
    cobbleCount: null,
    days: {},
    uploadedCobbles: '',
  });
  const runExclusive = pLimit(1);
  const judgementsByPayload = new WeakMap();
  const totalsResolvers = [];

  async function loadJudgement(item) {
    if (!judgementsByPayload.has(item.payload))
      judgementsByPayload.set(item.payload, await judgeItem(services, item));
    return judgementsByPayload.get(item.payload);
  }

  const isListed = (id) => store.getState().activities.some((activity) => activity.id === id);
  const areTotalsFrozen = () => store.getState().activities.length > 0 && !history.isSynced();

  function isWaiting({ id }) {
    const trackRevision = history.findActivity(id)?.trackRevision;
    if (trackRevision) {
      const isInProfile = trackRevision <= (profile.getData()?.trackRevision ?? 0);
      return !isInProfile || (isListed(id) && areTotalsFrozen());
    }
    const item = uploadQueue.findItem(id);
    return Boolean(item) && isPendingUpload(item);
  }

  function publishActivities(candidates = store.getState().activities) {
    const activities = candidates.filter(isWaiting);
    const frozenTotals = areTotalsFrozen() ? store.getState() : null;
    const getDay = (date) => frozenTotals?.days[date] ?? history.getDay(date);
    let { uploadedCobbles } = store.getState();
    for (const activity of candidates.filter((candidate) => !activities.includes(candidate)))
      uploadedCobbles = addUploadedCobbles(services, uploadedCobbles, activity);
    const state = {
      activities,
      cobbleCount: getCobbleCount(services, frozenTotals?.cobbleCount),
      days: Object.fromEntries(activities.flatMap(listDates).map((date) => [date, getDay(date)])),
      uploadedCobbles,
    };
    if (JSON.stringify(state) !== JSON.stringify(store.getState())) store.setState(state);
    if (!areTotalsFrozen()) totalsResolvers.splice(0).forEach((resolve) => resolve());
  }

  async function syncWithQueue() {
    publishActivities();
    for (const item of uploadQueue.store.getState().items) {
      if (item.kind !== 'activity' || isListed(item.id) || !isWaiting(item)) continue;
      const { mode, goalKm, startedAt } = item.payload;
      const { endedAt, parts, cobbles } = await loadJudgement(item);
      const activity = { id: item.id, mode, goalKm, startedAt, endedAt, parts, cobbles };
      publishActivities([...store.getState().activities, activity]);
    }
  }

  /** Resolves when the store has every activity of the upload queue. */
  const refreshActivities = () =>
    runExclusive(syncWithQueue).catch(logErrorAs('waiting-activity-failed'));

  /** Resolves when the totals include every activity that the cached profile includes. */
  function waitForTotals() {
    refreshActivities();
    return new Promise((resolve) => totalsResolvers.push(resolve));
  }

  function setUploadedIds(ids) {
    const uploadedCobbles = encodeCobbles(ids);
    if (uploadedCobbles !== store.getState().uploadedCobbles) store.setState({ uploadedCobbles });
  }

  // The recorder awaits this listener before it deletes the track.
  addCleanup(recorder.onActivityScored(refreshActivities));
  addCleanup(uploadQueue.store.subscribe(refreshActivities));
  addCleanup(queryCache.onUpdate(refreshActivities));
  refreshActivities();

  return { store, refreshActivities, loadJudgement, waitForTotals, setUploadedIds };
}
