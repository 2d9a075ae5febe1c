import pLimit from 'p-limit';

import { logErrorAs } from '../diagnostics/log.js';

// Android reports as often as it can. The judge needs an unchanged reading only this often.
const REPEAT_INTERVAL_MS = 10_000;
const MAX_PENDING_READINGS = 500;

/** Collects motion readings while `recorderStore` is recording. `getTimeMs` is the activity's clock. */
export function createMotionCapture({ drivers, addCleanup }, { recorderStore, getTimeMs }) {
  const runExclusive = pLimit(1);
  const logWatchError = logErrorAs('motion-watch-failed');
  let stopWatch = null;
  let lastReading = null;
  let pendingReadings = [];

  function addReading({ type, confidence }) {
    if (recorderStore.getState().status !== 'recording') return;
    const t = getTimeMs();
    const isRepeat = lastReading?.type === type && lastReading.confidence === confidence;
    if (isRepeat && t - lastReading.t < REPEAT_INTERVAL_MS) return;
    lastReading = { t, type, confidence };
    pendingReadings = [...pendingReadings, lastReading].slice(-MAX_PENDING_READINGS);
  }

  async function updateWatch(shouldWatch) {
    await stopWatch?.();
    [stopWatch, lastReading, pendingReadings] = [null, null, []];
    // On iOS, a watch without permission would open the system prompt.
    if (shouldWatch && (await drivers.motion.getPermission()) === 'granted') {
      stopWatch = await drivers.motion.watchMotion(addReading, logWatchError);
    }
  }

  const setWatching = (shouldWatch) => runExclusive(updateWatch, shouldWatch).catch(logWatchError);

  /** Returns the pending readings as the `motion` field of a fix at `fixT`, and forgets them. */
  const takeReadings = (fixT) =>
    pendingReadings.splice(0).map(({ t, ...reading }) => ({ ageS: (fixT - t) / 1000, ...reading }));

  addCleanup(
    recorderStore.subscribe(({ status }, previousState) => {
      if (status !== previousState.status) setWatching(status === 'recording');
    }),
  );
  addCleanup(() => setWatching(false));

  return { takeReadings };
}
