import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { partsOf } from '../../functions/game/distanceScore.js';
import { findCountedCobbles } from '../../functions/game/ground/grid.js';
import { judgeTrack } from '../../functions/game/movement.js';
import { formatIsoDate } from '../../i18n/format.js';
import { logErrorAs } from '../diagnostics/log.js';
import { isPendingUpload } from '../platform/uploadQueue.js';

/**
 * Judges the finished activities that the cached profile does not include yet. `store.activities`
 * lists them oldest first, as `{ id, mode, goalKm, parts, cobbleTimes }`.
 */
export function createWaitingActivities(platform, { profile, recorder, multipliers, history }) {
  const { uploadQueue, addCleanup } = platform;
  const store = createStore(() => ({ activities: [] }));
  const runExclusive = pLimit(1);
  const scoredRevisions = new Map();

  async function judgeItem({ id, payload: { mode, goalKm } }) {
    const { fixes } = judgeTrack(await recorder.readTrack(id), mode);
    const parts = partsOf(fixes, formatIsoDate, multipliers.getFactor);
    return { id, mode, goalKm, parts, cobbleTimes: findCountedCobbles(fixes) };
  }

  // The history covers an upload whose response was lost.
  const findTrackRevision = (id) =>
    scoredRevisions.get(id) ??
    history.firstPageSource.getData()?.find((activity) => activity.id === id)?.trackRevision;

  /** A response can arrive before or after the profile's snapshot. */
  function isWaiting({ id }) {
    const trackRevision = findTrackRevision(id);
    if (trackRevision) return trackRevision > (profile.getData()?.trackRevision ?? 0);
    const item = uploadQueue.findItem(id);
    return item?.kind === 'activity' && isPendingUpload(item);
  }

  function publishActivities(candidates = store.getState().activities) {
    const activities = candidates.filter(isWaiting);
    if (!shallow(activities, store.getState().activities)) store.setState({ activities });
  }

  async function judgeNewItems() {
    for (const item of uploadQueue.store.getState().items.filter(isWaiting)) {
      if (store.getState().activities.some(({ id }) => id === item.id)) continue;
      const activity = await judgeItem(item);
      publishActivities([...store.getState().activities, activity]);
    }
  }

  /** Resolves when the store has every activity of the upload queue. */
  function refreshActivities() {
    publishActivities();
    return runExclusive(judgeNewItems).catch(logErrorAs('waiting-activity-failed'));
  }

  addCleanup(
    recorder.onActivityScored(({ id, trackRevision }) => {
      scoredRevisions.set(id, trackRevision);
    }),
  );
  for (const source of [uploadQueue.store, profile, history.firstPageSource])
    addCleanup(source.subscribe(refreshActivities));
  refreshActivities();

  return { store, refreshActivities };
}
