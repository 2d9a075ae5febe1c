export const IDLE_STATE = { status: 'idle' };

const MAX_RELAUNCH_GAP_MS = 60_000;

// `intervals` lists the unpaused periods as { from, to }. A fix's `segment` is its interval's index.

function closeLastInterval(intervals, closeTime) {
  const { from, to } = intervals.at(-1);
  if (to !== undefined) return intervals;
  return [...intervals.slice(0, -1), { from, to: Math.max(closeTime, from) }];
}

const startInterval = (state, startTime) => ({
  ...state,
  status: 'recording',
  isInterrupted: false,
  warning: null,
  intervals: [...closeLastInterval(state.intervals, state.lastFixAt), { from: startTime }],
});

export function reduceRecorderState(state, event) {
  switch (event.type) {
    case 'loaded':
      return {
        ...event.metadata,
        ...event.metrics,
        status: event.intervals.at(-1).to ? 'paused' : 'recording',
        intervals: event.intervals,
        isInterrupted: event.isInterrupted,
        source: event.source,
        restartedAt: null,
        isStorageFull: false,
        fixCount: 0,
        lastFixAt: 0,
      };
    case 'paused':
      return {
        ...state,
        status: 'paused',
        isInterrupted: false,
        warning: null,
        intervals: closeLastInterval(
          state.intervals,
          state.isInterrupted ? state.lastFixAt : event.at,
        ),
      };
    case 'resumed':
      return startInterval(state, event.at);
    case 'tracking-restarted':
      return { ...startInterval(state, event.at), restartedAt: event.at };
    case 'source-changed':
      return { ...state, source: event.source };
    case 'fixes-added':
      return {
        ...state,
        ...event.metrics,
        // The movement rules can reclassify a short move as drift. The displayed distance only grows.
        totalM: Math.max(state.totalM, event.metrics.totalM),
        fixCount: state.fixCount + event.fixes.length,
        lastFixAt: Math.max(state.lastFixAt, event.fixes.at(-1)?.t ?? 0),
        // Fixes received in the background mean that the OS relaunched the app without a gap.
        isInterrupted: state.isInterrupted && event.isAppActive,
      };
    case 'write-settled':
      return state.isStorageFull === event.didFail
        ? state
        : { ...state, isStorageFull: event.didFail };
    case 'ended':
      return IDLE_STATE;
    default:
      throw new Error(`Unknown recorder event.type: "${event.type}"`);
  }
}

/** Returns -1 when `timeMs` is before the start or inside a pause. */
export const findSegmentIndex = ({ intervals }, timeMs) =>
  intervals.findIndex(({ from, to = Infinity }) => timeMs >= from && timeMs <= to);

/** True when an interrupted recording missed too much time to continue its segment at `timeMs`. */
export function hasRelaunchGap({ status, isInterrupted, intervals, lastFixAt }, timeMs) {
  const gapMs = timeMs - Math.max(lastFixAt, intervals.at(-1).from);
  return isInterrupted && status === 'recording' && gapMs > MAX_RELAUNCH_GAP_MS;
}

/** Computed from timestamps, because Android suspends JavaScript timers in the background. */
export function getElapsedMs({ intervals, isInterrupted, lastFixAt }, nowMs) {
  // A screen samples `nowMs` once a second, so it can be earlier than `lastFixAt`.
  const endMs = isInterrupted ? lastFixAt : Math.max(nowMs, lastFixAt);
  const closedIntervals = closeLastInterval(intervals, endMs);
  return closedIntervals.reduce((sum, { from, to }) => sum + to - from, 0);
}
