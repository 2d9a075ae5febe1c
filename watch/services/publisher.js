import { logErrorAs } from '../../services/diagnostics/log.js';

export const SNAPSHOT_INTERVAL_MS = 3000;

/** A change to one of these values bypasses the throttle. */
const serializeUrgentValues = ({ state, activity, summary, translations }) =>
  JSON.stringify([
    state,
    summary,
    translations,
    activity?.id,
    activity?.discovery,
    activity?.distance.unit,
  ]);

/** Returns `requestPublish`, which publishes `getSnapshot()` at most once per SNAPSHOT_INTERVAL_MS. */
export function createSnapshotPublisher({ drivers, locationTracker }, getSnapshot) {
  const { watch, clock, appState } = drivers;
  let isDeferred = false;
  let lastSnapshot = null;
  let cancelTimer = null;

  function getDelayMs(snapshot) {
    if (!lastSnapshot) return 0;
    if (serializeUrgentValues(snapshot) !== serializeUrgentValues(lastSnapshot)) return 0;
    // The absolute value keeps snapshots flowing after the clock is set back.
    return SNAPSHOT_INTERVAL_MS - Math.abs(snapshot.sentAt - lastSnapshot.sentAt);
  }

  function publishWhenDue({ canWaitForFixes = false } = {}) {
    isDeferred = false;
    cancelTimer?.();
    const snapshot = getSnapshot();
    const delayMs = getDelayMs(snapshot);
    if (delayMs > 0) {
      if (!canWaitForFixes) cancelTimer = clock.setTimer(delayMs, publishWhenDue);
      return;
    }
    lastSnapshot = snapshot;
    watch.publishSnapshot(JSON.stringify(snapshot)).catch(logErrorAs('watch-publish-failed'));
  }

  // A batch of fixes changes several stores. One snapshot follows it. Off screen it sets no timer,
  // which would be a wake-up on iOS, and on Android would fire just before the next batch.
  locationTracker.onFixesHandled(
    () => isDeferred && publishWhenDue({ canWaitForFixes: !appState.isActive() }),
  );
  return function requestPublish() {
    isDeferred = locationTracker.isHandlingFixes();
    if (!isDeferred) publishWhenDue();
  };
}
