import { MINUTE_MS } from '../../functions/game/rules.js';
import { logErrorAs, logEvent } from '../diagnostics/log.js';
import { getLastProgressAt } from './reducer.js';

const ON_SCREEN_CHECK_MS = 5000;
// Longer than two batches of the background task.
const RESTART_AFTER_MS = 15_000;
const RESTART_INTERVAL_MS = MINUTE_MS;
const WARN_AFTER_MS = MINUTE_MS;

/** Keeps fixes arriving. Only the age of the last fix shows that the system has ended the task. */
export function createWatchdog({ locationTracker }, recording) {
  const { getState } = recording.store;
  let lastRestartAt = 0;

  /** Starts a source of fixes if none is running, and a new segment if the source had stopped. */
  async function ensureTracking(options) {
    const { source, blocker = null, didStartTask } = await locationTracker.startTracking(options);
    const previous = getState();
    const wasStopped = previous.stopReason || (didStartTask && previous.source === 'background');
    if (wasStopped && !blocker && previous.status === 'recording')
      await recording.updateIntervals({ type: 'tracking-restarted', at: recording.getTimeMs() });
    if (source === previous.source && blocker === previous.blocker) return;
    recording.dispatch({ type: 'source-changed', source, blocker });
    await logEvent('location-source-changed', { source, blocker });
  }

  const getSilentMs = () =>
    getState().status === 'recording' ? recording.getTimeMs() - getLastProgressAt(getState()) : 0;
  const isFixOverdue = () => getSilentMs() >= RESTART_AFTER_MS;

  async function checkTracking() {
    const state = getState();
    if (state.isInterrupted) return;
    const nowMs = recording.getTimeMs();
    const isTaskSilent = isFixOverdue() && Math.abs(nowMs - lastRestartAt) >= RESTART_INTERVAL_MS;
    if (isTaskSilent) lastRestartAt = nowMs;
    if (getSilentMs() >= WARN_AFTER_MS && !state.isSilent) {
      recording.dispatch({ type: 'silence-detected' });
      await logEvent('location-silent', { source: state.source });
    }
    await ensureTracking({ isTaskSilent });
  }

  return { ensureTracking, checkTracking, isFixOverdue };
}

/**
 * During an activity, calls `checkRecording` periodically. Off screen, each delivery postpones the
 * call, so that it adds no wake-up. Android runs no timer there: see stopAlert.js.
 */
export function scheduleChecks(platform, recorderStore, checkRecording) {
  const { drivers, locationTracker, addCleanup } = platform;
  let cancelTimer = null;
  let isStopped = false;

  function scheduleCheck() {
    cancelTimer?.();
    if (isStopped || recorderStore.getState().status === 'idle') return;
    const delayMs = drivers.appState.isActive() ? ON_SCREEN_CHECK_MS : RESTART_AFTER_MS;
    cancelTimer = drivers.clock.setTimer(delayMs, runCheck);
  }

  async function runCheck() {
    await checkRecording().catch(logErrorAs('recording-check-failed'));
    scheduleCheck();
  }

  addCleanup(recorderStore.subscribe(({ id }, previous) => id !== previous.id && scheduleCheck()));
  addCleanup(locationTracker.onFixesHandled(() => drivers.appState.isActive() || scheduleCheck()));
  addCleanup(drivers.appState.onActiveChange(runCheck));
  addCleanup(() => {
    isStopped = true;
    cancelTimer?.();
  });
  scheduleCheck();
}
