export const IDLE_STATE = { status: 'idle' };

const MAX_RELAUNCH_GAP_MS = 60_000;
const CLEARED_PROBLEMS = { isInterrupted: false, isSilent: false, warning: null };

// `intervals` lists the recorded periods as { from, to, endReason }. A fix's `segment` is its
// interval's index. While no source of fixes runs, `stopReason` is the `endReason` that applies.

/** Closes the open interval at `timeMs`, or at its last fix if the recording had stopped. */
function closeLastInterval({ intervals, isInterrupted, stopReason, lastFixAt }, timeMs) {
  const { from, to } = intervals.at(-1);
  if (to !== undefined) return intervals;
  const endReason = isInterrupted ? 'app-closed' : (stopReason ?? 'paused');
  const closeTime = Math.max(from, lastFixAt, endReason === 'paused' ? timeMs : 0);
  return [...intervals.slice(0, -1), { from, to: closeTime, endReason }];
}

function startInterval(state, timeMs) {
  const stopReason = state.stopReason ?? 'tracking-stopped';
  const intervals = closeLastInterval({ ...state, stopReason }, timeMs);
  return {
    ...state,
    ...CLEARED_PROBLEMS,
    status: 'recording',
    intervals: [...intervals, { from: Math.max(timeMs, intervals.at(-1).to) }],
  };
}

function getStopReason({ source, stopReason }, blocker) {
  if (!blocker) return null;
  const isOffScreen = source === 'foreground' && blocker === 'open-app';
  return stopReason ?? (isOffScreen ? 'off-screen' : 'tracking-stopped');
}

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
        blocker: null,
        stopReason: null,
        isSilent: false,
        restartedAt: null,
        isStorageFull: false,
        fixCount: 0,
        lastFixAt: 0,
      };
    case 'paused':
      return {
        ...state,
        ...CLEARED_PROBLEMS,
        status: 'paused',
        intervals: closeLastInterval(state, event.at),
      };
    case 'resumed':
      return startInterval(state, event.at);
    case 'tracking-restarted':
      return { ...startInterval(state, event.at), restartedAt: event.at };
    case 'source-changed':
      return {
        ...state,
        source: event.source,
        blocker: event.blocker,
        stopReason: getStopReason(state, event.blocker),
      };
    case 'continued':
      return { ...state, isInterrupted: false };
    case 'interruption-seen':
      return { ...state, status: 'paused', intervals: closeLastInterval(state) };
    case 'receiver-clock-stepped': {
      const receiverOffsetMs = Math.round(state.clockAnchor.receiverOffsetMs - event.stepMs);
      return { ...state, clockAnchor: { ...state.clockAnchor, receiverOffsetMs } };
    }
    case 'silence-detected':
      return { ...state, isSilent: true };
    case 'fixes-added':
      return {
        ...state,
        ...event.metrics,
        // The movement rules can reclassify a short move as drift. The displayed distance only grows.
        totalM: Math.max(state.totalM, event.metrics.totalM),
        fixCount: state.fixCount + event.fixes.length,
        lastFixAt: Math.max(state.lastFixAt, event.fixes.at(-1)?.t ?? 0),
        isSilent: false,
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

/** The `endReason` of each interval, or null for one that is still being recorded. */
export function listSegmentEnds(state) {
  const hasStopped = state.isInterrupted || state.stopReason;
  const intervals = hasStopped ? closeLastInterval(state) : state.intervals;
  return intervals.map(({ endReason }) => endReason ?? null);
}

/** Returns -1 when `timeMs` is before the start or inside a pause. */
export const findSegmentIndex = ({ intervals }, timeMs) =>
  intervals.findIndex(({ from, to = Infinity }) => timeMs >= from && timeMs <= to);

/** The time of the last fix, or of the last Start or Resume if no fix has followed it. */
export const getLastProgressAt = ({ intervals, lastFixAt }) =>
  Math.max(lastFixAt, intervals.at(-1).from);

/** True when an interrupted recording missed too much time to continue its segment at `timeMs`. */
export const hasRelaunchGap = (state, timeMs) =>
  timeMs - getLastProgressAt(state) > MAX_RELAUNCH_GAP_MS;

/** Computed from timestamps, because Android suspends JavaScript timers in the background. */
export const getElapsedMs = (state, nowMs) =>
  closeLastInterval(state, nowMs).reduce((sum, { from, to }) => sum + to - from, 0);
