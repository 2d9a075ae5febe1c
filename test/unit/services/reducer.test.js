import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { EMPTY_METRICS } from '../../../services/recorder/liveMetrics.js';
import {
  findSegmentIndex,
  getElapsedMs,
  IDLE_STATE,
  reduceRecorderState,
} from '../../../services/recorder/reducer.js';

const START_MS = Date.UTC(2027, 1, 3, 9);
const USER_ACTIONS = ['pause', 'resume', 'fix'];
const ALL_ACTIONS = [...USER_ACTIONS, 'restart', 'relaunch'];

const createLoadedEvent = (intervals, isInterrupted) => ({
  type: 'loaded',
  metadata: { id: 'activity-1', startedAt: START_MS },
  metrics: EMPTY_METRICS,
  intervals,
  isInterrupted,
});
const createFixEvent = (fixes) => ({
  type: 'fixes-added',
  fixes,
  metrics: EMPTY_METRICS,
});

/** Returns the events that the recorder dispatches for `action` in `state`. */
function createEvents(action, { state, timeMs, fixes }) {
  const isRecording = state.status === 'recording';
  switch (action) {
    case 'pause':
      return [{ type: 'paused', at: timeMs }];
    case 'resume':
      return isRecording && !state.isInterrupted ? [] : [{ type: 'resumed', at: timeMs }];
    case 'restart':
      return isRecording ? [{ type: 'tracking-restarted', at: timeMs }] : [];
    case 'relaunch':
      return [createLoadedEvent(state.intervals, true), createFixEvent(fixes)];
    default:
      return isRecording ? [createFixEvent(fixes.slice(-1))] : [];
  }
}

function runSteps(steps) {
  let state = reduceRecorderState(IDLE_STATE, createLoadedEvent([{ from: START_MS }], false));
  let timeMs = START_MS;
  let pausedMs = 0;
  const fixes = [];
  for (const { action, delayMs } of steps) {
    timeMs += delayMs;
    if (state.status === 'paused') pausedMs += delayMs;
    else if (action === 'fix') fixes.push({ t: timeMs, segment: findSegmentIndex(state, timeMs) });
    state = createEvents(action, { state, timeMs, fixes }).reduce(reduceRecorderState, state);
  }
  return { state, timeMs, pausedMs, fixes };
}

function checkProperty(actions, assertResult) {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    delayMs: fc.integer({ min: 1, max: 600_000 }),
  });
  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    assertResult(runSteps(steps));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test('intervals are ordered and never overlap', () => {
  checkProperty(ALL_ACTIONS, ({ state, timeMs }) => {
    const boundaries = state.intervals.flatMap(({ from, to = timeMs }) => [from, to]);
    assert.deepEqual(
      boundaries,
      boundaries.toSorted((a, b) => a - b),
    );
  });
});

test('only the last interval is open, and only while recording', () => {
  checkProperty(ALL_ACTIONS, ({ state: { intervals, status } }) => {
    const openIntervals = intervals.filter(({ to }) => to === undefined);
    assert.deepEqual(openIntervals, status === 'recording' ? [intervals.at(-1)] : []);
  });
});

test('the segment of an accepted fix never changes', () => {
  checkProperty(ALL_ACTIONS, ({ state, fixes }) => {
    for (const { t, segment } of fixes) assert.equal(findSegmentIndex(state, t), segment);
  });
});

test('fixCount equals the number of accepted fixes', () => {
  checkProperty(ALL_ACTIONS, ({ state, fixes }) => assert.equal(state.fixCount, fixes.length));
});

test('elapsed time is the time since the start minus the pauses', () => {
  checkProperty(USER_ACTIONS, ({ state, timeMs, pausedMs }) => {
    assert.equal(getElapsedMs(state, timeMs), timeMs - START_MS - pausedMs);
  });
});

test('a restart or relaunch never adds elapsed time', () => {
  checkProperty(ALL_ACTIONS, ({ state, timeMs, pausedMs }) => {
    const elapsedMs = getElapsedMs(state, timeMs);
    assert.ok(elapsedMs >= 0 && elapsedMs <= timeMs - START_MS - pausedMs);
  });
});

test('the reducer does not mutate its input', () => {
  checkProperty(ALL_ACTIONS, (result) => {
    const expectedState = structuredClone(result.state);
    for (const action of ALL_ACTIONS)
      createEvents(action, result).reduce(reduceRecorderState, result.state);
    assert.deepEqual(result.state, expectedState);
  });
});

test('"ended" returns every state to idle', () => {
  checkProperty(ALL_ACTIONS, ({ state }) => {
    assert.equal(reduceRecorderState(state, { type: 'ended' }), IDLE_STATE);
  });
});

test('an unknown event type throws', () => {
  assert.throws(() => reduceRecorderState(IDLE_STATE, { type: 'unknown' }), /"unknown"/);
});
