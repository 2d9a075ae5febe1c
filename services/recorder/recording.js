import { createStore } from 'zustand/vanilla';

import { createPreviousEnd } from '../../functions/game/movement/arrivalGate.js';
import { MAX_RECENT_FIXES, MINUTE_MS } from '../../functions/game/rules.js';
import { storedFix } from '../../functions/game/trackCodec.js';
import { logEvent } from '../diagnostics/log.js';
import {
  createClockAnchor,
  isAnchorCurrent,
  readActivityClock,
} from '../platform/activityClock.js';
import { createFixRetimer } from './fixRetimer.js';
import { createMetricsCalculator, EMPTY_METRICS } from './liveMetrics.js';
import { createMotionCapture } from './motionCapture.js';
import { findSegmentIndex, IDLE_STATE, reduceRecorderState } from './reducer.js';

const CHECKPOINT_INTERVAL_MS = 5 * MINUTE_MS;

/** After a restart of the phone, the activity's clock continues from the phone's, never backwards. */
function getClockAnchor(drivers, { metadata, intervals, savedFixes = [] }) {
  if (isAnchorCurrent(drivers, metadata.clockAnchor)) return metadata.clockAnchor;
  const { from, to = from } = intervals.at(-1);
  return createClockAnchor(drivers, Math.max(to, savedFixes.at(-1)?.t ?? 0));
}

/** The in-memory state of the current recording, kept in sync with `trackStore`. */
export function createRecording(platform, { multipliers, trackStore, lastActivityEnd }) {
  const { drivers } = platform;
  const store = createStore(() => IDLE_STATE);
  const dispatch = (event) => store.setState((state) => reduceRecorderState(state, event), true);
  const getTimeMs = () => readActivityClock(drivers, store.getState().clockAnchor);
  const motionCapture = createMotionCapture(platform, { recorderStore: store, getTimeMs });
  let calculateMetrics;
  let trackEnd;
  let retimer;
  let seenTimestamps;
  let recentFixes;
  let lastCheckpointAt;

  async function reportWriteResult(writePromise) {
    const [{ status }] = await Promise.allSettled([writePromise]);
    dispatch({ type: 'write-settled', didFail: status === 'rejected' });
  }

  function handleClockStep(stepMs) {
    dispatch({ type: 'receiver-clock-stepped', stepMs });
    logEvent('receiver-clock-stepped', {
      isBackward: stepMs > 0,
      secondCount: Math.round(Math.abs(stepMs) / 1000),
    });
  }

  function applyFixes(fixes) {
    const { lastFixAt } = store.getState();
    const newerFixes = fixes.filter(({ t }) => t > lastFixAt);
    recentFixes = [...recentFixes, ...newerFixes].slice(-MAX_RECENT_FIXES);
    const { judgement, end, totals, metrics } = calculateMetrics(
      newerFixes.filter(({ t }) => t > lastCheckpointAt),
    );
    dispatch({ type: 'fixes-added', fixes, metrics });
    trackEnd = end;
    return { judgement, totals };
  }

  /** `savedFixes` and `checkpoint` belong to a recording recovered after the process was killed. */
  function loadRecording({ metadata, intervals, source, savedFixes, checkpoint }) {
    lastCheckpointAt = checkpoint?.lastFixAt ?? 0;
    calculateMetrics = createMetricsCalculator(metadata.mode, multipliers.getFactor, {
      previousEnd: lastActivityEnd.getState().end,
      initialTotals: checkpoint?.totals,
      initialCobbleIds: checkpoint?.cobbleIds,
      initialFixes: savedFixes?.filter(({ t }) => t <= lastCheckpointAt),
    });
    seenTimestamps = new Set(savedFixes?.map(({ t }) => t));
    recentFixes = [];
    trackEnd = null;
    retimer = createFixRetimer(handleClockStep);
    const clockAnchor = getClockAnchor(drivers, { metadata, intervals, savedFixes });
    const isInterrupted = savedFixes !== undefined;
    dispatch({
      type: 'loaded',
      metadata: { ...metadata, clockAnchor },
      intervals,
      source,
      isInterrupted,
      metrics: EMPTY_METRICS,
    });
    logEvent(isInterrupted ? 'recording-recovered' : 'recording-started', { source });
    if (isInterrupted) applyFixes(savedFixes);
  }

  /** Drops duplicates and fixes from before the start or inside a pause, and sets `segment`. */
  function filterNewFixes(batch) {
    const newFixes = [];
    for (const rawFix of batch) {
      const fix = storedFix({ ...rawFix, segment: findSegmentIndex(store.getState(), rawFix.t) });
      if (fix.segment < 0 || seenTimestamps.has(fix.t)) continue;
      seenTimestamps.add(fix.t);
      newFixes.push(fix);
    }
    return newFixes;
  }

  /** Persists fixes with the pending motion readings. Returns `{ judgedFixes, arrivals, wait }`. */
  async function appendFixes(newFixes) {
    const lastFix = newFixes.at(-1);
    const motion = motionCapture.takeReadings(lastFix.t);
    const fixes = [...newFixes.slice(0, -1), storedFix({ ...lastFix, motion })];
    await reportWriteResult(trackStore.appendFixes(fixes));
    const { judgement, totals } = applyFixes(fixes);

    const { lastFixAt, isStorageFull, cobbleIds } = store.getState();
    if (!isStorageFull && lastFixAt - lastCheckpointAt >= CHECKPOINT_INTERVAL_MS) {
      lastCheckpointAt = lastFixAt;
      await reportWriteResult(trackStore.saveCheckpoint({ lastFixAt, totals, cobbleIds }));
    }
    return judgement;
  }

  function updateIntervals(event) {
    logEvent(`recording-${event.type}`);
    dispatch(event);
    return reportWriteResult(trackStore.saveIntervals(store.getState().intervals));
  }

  function saveTrackEnd() {
    if (!trackEnd) return;
    const { startedAt, validM } = store.getState();
    const activity = { start: { t: startedAt }, end: trackEnd, hasEarned: validM > 0 };
    lastActivityEnd.setState({ end: createPreviousEnd(activity) });
  }

  return {
    store,
    dispatch,
    loadRecording,
    filterNewFixes,
    appendFixes,
    updateIntervals,
    saveTrackEnd,
    getRecentFixes: () => recentFixes,
    getRetimer: () => retimer,
    getTimeMs,
  };
}
