import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { boundsOf, distanceM } from '../../functions/game/geo.js';
import { decodeCobbles } from '../../functions/game/ground/codec.js';
import { getChunkId } from '../../functions/game/ground/grid.js';
import { logErrorAs } from '../diagnostics/log.js';
import { createChunkCache } from './chunkCache.js';

const PREFETCH_RADIUS_M = 5000;
const PREFETCH_STEP_M = 1000;

/**
 * Keeps the chunk at the user's position on the phone, so that new cobbles are recognised offline.
 * Its neighbours follow once there is an activity, so that a launch costs one read at most.
 */
function prefetchNearbyChunks(platform, { profile, recorder, waitingActivities, chunkCache }) {
  const { locationTracker, connectivity, addCleanup } = platform;
  let center = null;
  let radiusM = 0;

  function loadNearbyChunks() {
    if (!center) return;
    chunkCache.loadChunks(boundsOf([center], radiusM)).catch(logErrorAs('ground-prefetch-failed'));
  }

  function followPosition({ position }) {
    if (!position || (center && distanceM(center, position) < PREFETCH_STEP_M)) return;
    center = position;
    loadNearbyChunks();
  }

  function widenForActivity() {
    const hasActivity =
      recorder.store.getState().status !== 'idle' ||
      waitingActivities.store.getState().activities.length > 0;
    if (radiusM > 0 || !hasActivity) return;
    radiusM = PREFETCH_RADIUS_M;
    loadNearbyChunks();
  }

  addCleanup(recorder.store.subscribe(widenForActivity));
  addCleanup(waitingActivities.store.subscribe(widenForActivity));
  addCleanup(locationTracker.store.subscribe(followPosition));
  addCleanup(profile.subscribe(loadNearbyChunks));
  addCleanup(connectivity.onRetryTrigger(loadNearbyChunks));
  followPosition(locationTracker.store.getState());
}

/**
 * Explored ground. `store` has:
 * - `exploredIds`: a set of the loaded cobbles and those of waiting activities
 * - `cobbleCount`: the number of all cobbles, with those of waiting activities
 * - `newIdsByActivityId`: the new cobbles of each activity that has waited since the launch
 * - `liveIds`: the new cobbles of the activity in progress
 */
export function createGroundService(platform, { profile, recorder, waitingActivities }) {
  const { drivers, callFunction, addCleanup } = platform;
  const chunkCache = createChunkCache(platform, { profile, waitingActivities });
  const store = createStore(() => ({ newIdsByActivityId: {}, liveIds: [] }));

  function publishLiveIds() {
    const { exploredIds, liveIds: previousIds } = store.getState();
    const { cobbleIds = [] } = recorder.store.getState();
    const liveIds = cobbleIds.filter((id) => !exploredIds.has(id));
    if (!shallow(liveIds, previousIds)) store.setState({ liveIds });
  }

  function publishExploredIds() {
    const { activities, cobbleCount, uploadedCobbles } = waitingActivities.store.getState();
    const loadedIds = Object.values(chunkCache.store.getState()).flatMap(({ ids }) => ids);
    const uploadedIds = decodeCobbles(uploadedCobbles).filter(
      (id) => !chunkCache.isCurrent(getChunkId(id)),
    );
    const exploredIds = new Set(loadedIds.concat(uploadedIds));
    const storedCount = exploredIds.size;
    const clearedAt = profile.getData()?.groundClearedAt ?? 0;
    const newIdsByActivityId = { ...store.getState().newIdsByActivityId };
    for (const { id: activityId, endedAt, cobbles } of activities) {
      const ids = endedAt > clearedAt ? decodeCobbles(cobbles) : [];
      newIdsByActivityId[activityId] = ids.filter((id) => !exploredIds.has(id));
      for (const id of newIdsByActivityId[activityId]) exploredIds.add(id);
    }
    store.setState({
      exploredIds,
      cobbleCount: (cobbleCount ?? 0) + exploredIds.size - storedCount,
      newIdsByActivityId,
    });
    publishLiveIds();
    waitingActivities.setUploadedIds(uploadedIds);
  }

  async function clearGround() {
    const requestId = drivers.ids.createUuid();
    const fields = await callFunction('clearGround', { requestId });
    profile.patchDocument({ ...fields, stats: { ...profile.getData().stats, cobbles: 0 } });
    store.setState({ newIdsByActivityId: {} });
    publishExploredIds();
  }

  addCleanup(chunkCache.store.subscribe(publishExploredIds));
  addCleanup(waitingActivities.store.subscribe(publishExploredIds));
  addCleanup(
    recorder.store.subscribe((state, previousState) => {
      if (state.cobbleIds !== previousState.cobbleIds) publishLiveIds();
    }),
  );
  publishExploredIds();
  prefetchNearbyChunks(platform, { profile, recorder, waitingActivities, chunkCache });

  return { store, clearGround, loadBounds: chunkCache.loadChunks };
}
