import { MAX_ACTIVITY_MS, MAX_FIXES, MINUTE_MS } from '../../functions/game/rules.js';
import { logErrorAs } from '../diagnostics/log.js';
import { hasRelaunchGap } from './reducer.js';

const AUTO_FINISH_MS = MAX_ACTIVITY_MS - MINUTE_MS;

/** Takes delivered fixes into `recording`. `onJudged` receives them judged, and `{ arrivals, wait }`. */
export function createFixIntake({ drivers, locationTracker }, { recording, watchdog, onJudged }) {
  const { getState } = recording.store;

  const hasReachedLimit = () =>
    getState().fixCount >= MAX_FIXES ||
    recording.getTimeMs() - getState().startedAt > AUTO_FINISH_MS;

  /** Continues a recording whose process was killed, now that a fix has arrived at `timeMs`. */
  async function continueInterrupted(timeMs) {
    if (hasRelaunchGap(getState(), timeMs)) {
      // On screen, the user chooses whether to resume. A fix from hours later would extend the walk.
      if (drivers.appState.isActive() || hasReachedLimit()) return;
      await recording.updateIntervals({ type: 'tracking-restarted', at: timeMs });
    } else {
      recording.dispatch({ type: 'continued' });
    }
    await watchdog.ensureTracking();
  }

  async function saveFixes(retimedFixes) {
    const { status, isInterrupted, startedAt, fixCount, lastFixAt } = getState();
    const batch = retimedFixes.sort((a, b) => a.t - b.t);
    const firstNewFix = batch.find(({ t }) => t > lastFixAt);
    if (firstNewFix && isInterrupted && status === 'recording') {
      await continueInterrupted(firstNewFix.t);
      if (getState().isInterrupted) return;
    }

    const fixes = recording
      .filterNewFixes(batch)
      .filter(({ t }) => t - startedAt <= AUTO_FINISH_MS)
      .slice(0, MAX_FIXES - fixCount);
    if (fixes.length === 0) return;
    const { judgedFixes, ...arrivalState } = await recording.appendFixes(fixes);
    await onJudged(judgedFixes, arrivalState).catch(logErrorAs('fix-listener-failed'));
  }

  /** `receivedAt` is the activity's time at the delivery of `batch`. */
  async function addBatch(batch, receivedAt) {
    if (getState().stopReason) await watchdog.ensureTracking();
    await saveFixes(recording.getRetimer().retimeBatch(batch, receivedAt));
  }

  /** Takes in the newest position before an interval ends: the task drops the fixes it defers. */
  async function addLastFix() {
    const isDeferring = getState().source === 'background' && !drivers.appState.isActive();
    const lastFix = isDeferring && (await locationTracker.getLastFix());
    if (lastFix) await addBatch([lastFix], recording.getTimeMs());
  }

  /** Also saves the fixes that the retimer still holds. Call before the activity ends. */
  async function flushFixes() {
    await addLastFix();
    await saveFixes(recording.getRetimer().releaseFixes(recording.getTimeMs()));
  }

  return { addBatch, addLastFix, flushFixes, hasReachedLimit };
}
