import pLimit from 'p-limit';

import { looksLikeRide } from '../../functions/game/movement.js';
import { Refusal } from '../../functions/game/refusals/index.js';
import { GOAL_KM, MAX_ACTIVITY_MS, MAX_FIXES, MINUTE_MS } from '../../functions/game/rules.js';
import { createEventEmitter } from '../platform/eventEmitter.js';
import {
  enqueueActivity,
  enqueueRecoveredActivities,
  registerActivityUploads,
} from './activityUploads.js';
import { createMetadataRebuilder } from './metadataRecovery.js';
import { createRecording } from './recording.js';
import { getElapsedMs, hasRelaunchGap } from './reducer.js';
import { createTrackStore } from './trackStore.js';
import { ensureTracking, startStorageAlerts, startWatchdog } from './watchdog.js';

const AUTO_FINISH_MS = MAX_ACTIVITY_MS - MINUTE_MS;

/** Records activities outside React. Commands and fix batches run one at a time. */
export async function createRecorder(platform, { profile, multipliers, pendingDiscoveries }) {
  const { drivers, storage, locationTracker, uploadQueue, uiEvents } = platform;
  const { clock, ids } = drivers;
  const judgedEvents = createEventEmitter();
  const finishedEvents = createEventEmitter();
  const scoredEvents = createEventEmitter();
  const trackStore = createTrackStore(storage);
  const recording = createRecording(platform, { multipliers, trackStore });
  const { getState } = recording.store;
  const runExclusive = pLimit(1);

  const wrapCommand = (command) => (argument) =>
    runExclusive(() => (getState().status === 'idle' ? undefined : command(argument)));

  /** Returns null, or 'no-permission', 'location-off', 'approximate', 'open-app' or 'storage-full'. */
  async function startActivity(mode) {
    if (getState().status !== 'idle') return null;
    const { source, blocker } = await locationTracker.startTracking();
    if (blocker) return blocker;

    const metadata = {
      id: ids.createUuid(),
      mode,
      startedAt: clock.getTimeMs(),
      timeZone: clock.getTimeZone(),
      goalKm: profile.getData()?.dailyGoalKm ?? GOAL_KM.initial,
    };
    const intervals = [{ from: metadata.startedAt }];
    try {
      await trackStore.beginRecording(metadata, intervals);
    } catch {
      await locationTracker.stopTracking();
      return 'storage-full';
    }
    recording.loadRecording({ metadata, intervals, source });
    return null;
  }

  const pauseActivity = () => recording.updateIntervals({ type: 'paused', at: clock.getTimeMs() });

  async function resumeActivity() {
    if (getState().status === 'recording' && !getState().isInterrupted) return;
    await recording.updateIntervals({ type: 'resumed', at: clock.getTimeMs() });
    await ensureTracking(platform, recording);
  }

  /** `mode` overrides the mode that the activity was started with. */
  async function finishActivity({ mode = getState().mode } = {}) {
    const { id, startedAt, timeZone, goalKm } = getState();
    const durationMs = getElapsedMs(getState(), clock.getTimeMs());
    const metadata = { id, mode, startedAt, timeZone, goalKm, durationMs };
    await trackStore.flushWrites().catch(uiEvents.reportStorageFull);
    try {
      await trackStore.finishRecording(metadata);
    } catch {
      uiEvents.reportStorageFull();
      throw new Refusal('storage-full');
    }
    await enqueueActivity(uploadQueue, metadata);
    recording.dispatch({ type: 'ended' });
    await Promise.all([finishedEvents.emit(id), locationTracker.stopTracking()]);
  }

  /** Such an activity earns almost nothing unless it is finished with the mode 'bike'. */
  async function isWalkAtCyclingSpeed() {
    const { id, mode } = getState();
    return mode === 'walk' && looksLikeRide(await trackStore.readTrack(id));
  }

  async function discardActivity() {
    await trackStore.deleteActivity(getState().id);
    recording.dispatch({ type: 'ended' });
    await Promise.all([trackStore.endRecording(), locationTracker.stopTracking()]);
  }

  const hasReachedLimit = () =>
    getState().fixCount >= MAX_FIXES || clock.getTimeMs() - getState().startedAt > AUTO_FINISH_MS;

  async function addFixes(batch) {
    const { startedAt, fixCount, lastFixAt } = getState();
    const firstNewFix = batch.find(({ t }) => t > lastFixAt);
    if (firstNewFix && hasRelaunchGap(getState(), firstNewFix.t) && !hasReachedLimit()) {
      // On screen, the user chooses whether to resume. A fix from hours later would extend the walk.
      if (drivers.appState.isActive()) return;
      await recording.updateIntervals({ type: 'tracking-restarted', at: firstNewFix.t });
    }

    const fixes = recording
      .filterNewFixes(batch)
      .filter(({ t }) => t - startedAt <= AUTO_FINISH_MS)
      .slice(0, MAX_FIXES - fixCount);
    if (fixes.length > 0) {
      const judgedFixes = await recording.appendFixes(fixes);
      await judgedEvents.emit(judgedFixes).catch(console.error);
    }
    if (hasReachedLimit()) await finishActivity();
  }

  async function checkRecording() {
    if (hasReachedLimit()) await finishActivity();
    else if (!getState().isInterrupted) await ensureTracking(platform, recording);
  }

  registerActivityUploads(platform, {
    trackStore,
    pendingDiscoveries,
    onScored: scoredEvents.emit,
  });
  const { finishedActivities, interruptedRecording } = await trackStore.recoverActivities(
    createMetadataRebuilder(platform, profile),
  );
  await enqueueRecoveredActivities(uploadQueue, trackStore, finishedActivities);
  if (interruptedRecording) recording.loadRecording(interruptedRecording);
  else locationTracker.stopTracking().catch(console.warn);
  startWatchdog(platform, recording.store, wrapCommand(checkRecording));
  startStorageAlerts(platform, recording.store);

  return {
    store: recording.store,
    startActivity: (mode) => runExclusive(startActivity, mode),
    pauseActivity: wrapCommand(pauseActivity),
    resumeActivity: wrapCommand(resumeActivity),
    finishActivity: wrapCommand(finishActivity),
    discardActivity: wrapCommand(discardActivity),
    addFixes: wrapCommand(addFixes),
    isWalkAtCyclingSpeed,
    readTrack: trackStore.readTrack,
    getFixesAround: recording.getFixesAround,
    /** A listener of these two events must not await a recorder command: that would deadlock. */
    onFixesJudged: judgedEvents.subscribe,
    onActivityFinished: finishedEvents.subscribe,
    onActivityScored: scoredEvents.subscribe,
  };
}
