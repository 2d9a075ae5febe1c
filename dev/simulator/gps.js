import { createStore } from 'zustand/vanilla';

import { createEventEmitter } from '../../services/platform/eventEmitter.js';
import { createLocalStore } from '../localStore.js';

const TICK_MS = 100;
const MAX_TICK_MS = 1000;
const IDLE_FIX_INTERVAL_MS = 1000;
const INSTANT_BATCH_SIZE = 15;
// A longer gap in a GPX file still advances the clock, but playback does not wait for it.
const MAX_STEP_DELAY_MS = 15_000;

const getStepDelayMs = ({ durationMs }) => Math.min(durationMs, MAX_STEP_DELAY_MS);

/** A simulated GPS receiver. Movement advances the shared dev clock, so sped-up tracks are plausible. */
export function createGpsSimulator({ clock, device, home }) {
  const positionStore = createLocalStore('position', { lat: home.lat, lon: home.lon });
  const playbackStore = createStore(() => ({ steps: [], isSuspended: false }));
  const fixEvents = createEventEmitter();
  let lastFixTimeMs = 0;
  let lastTickTimeMs = performance.now();
  let budgetMs = 0;
  let isFastForwarding = false;

  function createFix({ lat, lon }, timeMs) {
    lastFixTimeMs = timeMs;
    return {
      t: timeMs,
      lat,
      lon,
      accuracyM: device.getState().accuracyM,
      speedMs: null,
      mocked: false,
    };
  }

  const emitCurrentPosition = () =>
    fixEvents.emit([createFix(positionStore.getState(), clock.getTimeMs())]);

  function emitSteps(steps) {
    const fixes = steps.map((step) => createFix(step, lastFixTimeMs + step.durationMs));
    clock.advanceTo(lastFixTimeMs);
    const { lat, lon } = fixes.at(-1);
    positionStore.setState({ lat, lon });
    return fixEvents.emit(fixes);
  }

  function takeDueSteps(elapsedMs) {
    const { steps } = playbackStore.getState();
    budgetMs += elapsedMs * device.getState().speedUp;
    let dueCount = 0;
    while (dueCount < steps.length && budgetMs >= getStepDelayMs(steps[dueCount])) {
      budgetMs -= getStepDelayMs(steps[dueCount]);
      dueCount += 1;
    }
    playbackStore.setState({ steps: steps.slice(dueCount) });
    return steps.slice(0, dueCount);
  }

  function handleTick() {
    // Measured, because a busy page delays the timer.
    const elapsedMs = Math.min(performance.now() - lastTickTimeMs, MAX_TICK_MS);
    lastTickTimeMs = performance.now();
    if (isFastForwarding) return;
    const { steps, isSuspended } = playbackStore.getState();
    if (steps.length > 0 && !isSuspended) {
      const dueSteps = takeDueSteps(elapsedMs);
      if (dueSteps.length > 0) emitSteps(dueSteps);
    } else if (clock.getTimeMs() - lastFixTimeMs >= IDLE_FIX_INTERVAL_MS) {
      emitCurrentPosition();
    }
  }
  setInterval(handleTick, TICK_MS);

  /** Replays `steps` at the device's `speedUp`, replacing any steps in progress. */
  function playSteps(steps) {
    budgetMs = 0;
    emitCurrentPosition();
    playbackStore.setState({ steps });
  }

  /** Emits all `steps` as fast as the app consumes them. */
  async function fastForwardSteps(steps) {
    isFastForwarding = true;
    await emitCurrentPosition();
    for (let index = 0; index < steps.length; index += INSTANT_BATCH_SIZE) {
      await emitSteps(steps.slice(index, index + INSTANT_BATCH_SIZE));
    }
    isFastForwarding = false;
  }

  function teleportTo({ lat, lon }) {
    positionStore.setState({ lat, lon });
    playSteps([]);
  }

  return {
    playbackStore,
    getPosition: positionStore.getState,
    onFixes: fixEvents.subscribe,
    emitCurrentPosition,
    playSteps,
    fastForwardSteps,
    teleportTo,
  };
}
