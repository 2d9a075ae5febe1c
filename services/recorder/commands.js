import { Refusal } from '../../functions/game/refusals/index.js';
import { GOAL_KM } from '../../functions/game/rules.js';
import { logError, logEvent } from '../diagnostics/log.js';
import { createClockAnchor } from '../platform/activityClock.js';
import { findProfileChange } from '../profile/changes.js';
import { enqueueActivity } from './activityUploads.js';
import { createFixIntake } from './fixIntake.js';
import { getElapsedMs, listSegmentEnds } from './reducer.js';
import { createWatchdog } from './watchdog.js';

/** The operations that change `recording`. All but `startActivity` need an activity in progress. */
export function createCommands(platform, { profile, recording, trackStore, onJudged, onFinished }) {
  const { drivers, locationTracker, uploadQueue, uiEvents } = platform;
  const { clock, ids } = drivers;
  const { getState } = recording.store;
  const watchdog = createWatchdog(platform, recording);
  const intake = createFixIntake(platform, { recording, watchdog, onJudged });
  const getGoalKm = () =>
    findProfileChange(uploadQueue.store.getState().items, 'dailyGoalKm')?.payload.value ??
    profile.getData()?.dailyGoalKm ??
    GOAL_KM.initial;

  /** Returns null, or 'no-permission', 'location-off', 'approximate', 'open-app' or 'storage-full'. */
  async function startActivity(mode) {
    if (getState().status !== 'idle') return null;
    const { source, blocker } = await locationTracker.startTracking();
    if (blocker) return blocker;

    const metadata = {
      id: ids.createUuid(),
      mode,
      startedAt: clock.getTimeMs(),
      clockAnchor: createClockAnchor(drivers),
      timeZone: clock.getTimeZone(),
      goalKm: getGoalKm(),
    };
    const intervals = [{ from: metadata.startedAt }];
    try {
      await trackStore.beginRecording(metadata, intervals);
    } catch (error) {
      logError('recording-start-failed', error);
      await locationTracker.stopTracking();
      return 'storage-full';
    }
    recording.loadRecording({ metadata, intervals, source });
    return null;
  }

  async function pauseActivity() {
    await intake.addLastFix();
    await recording.updateIntervals({ type: 'paused', at: recording.getTimeMs() });
  }

  async function resumeActivity() {
    if (getState().status === 'recording' && !getState().isInterrupted) return;
    await watchdog.ensureTracking();
    await recording.updateIntervals({ type: 'resumed', at: recording.getTimeMs() });
  }

  /** `mode` overrides the mode that the activity was started with. */
  async function finishActivity({ mode = getState().mode } = {}) {
    await intake.flushFixes();
    const { id, startedAt, clockAnchor, timeZone } = getState();
    const durationMs = getElapsedMs(getState(), recording.getTimeMs());
    const segmentEnds = listSegmentEnds(getState());
    const metadata = {
      id,
      mode,
      startedAt,
      clockAnchor,
      timeZone,
      goalKm: getGoalKm(),
      durationMs,
      segmentEnds,
    };
    await trackStore.flushWrites().catch(uiEvents.reportStorageFull);
    try {
      await trackStore.finishRecording(metadata);
    } catch (error) {
      logError('recording-finish-failed', error);
      uiEvents.reportStorageFull();
      throw new Refusal('storage-full');
    }
    await enqueueActivity(uploadQueue, metadata);
    recording.saveTrackEnd();
    logEvent('recording-finished', { fixCount: getState().fixCount });
    recording.dispatch({ type: 'ended' });
    await Promise.all([onFinished(id), locationTracker.stopTracking()]);
  }

  async function discardActivity() {
    await trackStore.deleteActivity(getState().id);
    recording.dispatch({ type: 'ended' });
    await Promise.all([trackStore.endRecording(), locationTracker.stopTracking()]);
  }

  async function addFixes({ batch, receivedAt }) {
    await intake.addBatch(batch, receivedAt);
    if (intake.hasReachedLimit()) await finishActivity();
  }

  async function checkRecording() {
    if (intake.hasReachedLimit()) return finishActivity();
    const isOverdue = watchdog.isFixOverdue();
    await watchdog.checkTracking();
    // After the clock is set back, iOS's task defers every fix until the timestamps catch up.
    return isOverdue ? intake.addLastFix() : undefined;
  }

  /** Android's task drops every fix that is dated before the last one it delivered. */
  const handleClockChange = () => watchdog.ensureTracking({ isTaskSilent: true });

  /** A recording that the user has seen as paused must not continue by itself off screen. */
  async function keepInterruptedPaused(isAppActive) {
    if (!isAppActive && getState().isInterrupted)
      await recording.updateIntervals({ type: 'interruption-seen' });
  }

  return {
    startActivity,
    pauseActivity,
    resumeActivity,
    finishActivity,
    discardActivity,
    addFixes,
    checkRecording,
    handleClockChange,
    keepInterruptedPaused,
  };
}
