export const SNAPSHOT_INTERVAL_MS = 3000;

/** A change to one of these values bypasses the throttle. */
const serializeUrgentValues = ({ state, activity, summary }) =>
  JSON.stringify([state, summary, activity?.id, activity?.discovery, activity?.distance.unit]);

/** Returns `requestPublish`, which publishes `getSnapshot()` at most once per SNAPSHOT_INTERVAL_MS. */
export function createSnapshotPublisher({ watch, clock }, getSnapshot) {
  let lastSnapshot = null;
  let cancelTimer = null;

  function getDelayMs(snapshot) {
    if (!lastSnapshot) return 0;
    if (serializeUrgentValues(snapshot) !== serializeUrgentValues(lastSnapshot)) return 0;
    // The absolute value keeps snapshots flowing after the clock is set back.
    return SNAPSHOT_INTERVAL_MS - Math.abs(snapshot.sentAt - lastSnapshot.sentAt);
  }

  return function requestPublish() {
    cancelTimer?.();
    const snapshot = getSnapshot();
    const delayMs = getDelayMs(snapshot);
    if (delayMs > 0) {
      // Android suspends this timer in the background, where the next fix publishes instead.
      cancelTimer = clock.setTimer(delayMs, requestPublish);
      return;
    }
    lastSnapshot = snapshot;
    watch.publishSnapshot(JSON.stringify(snapshot)).catch(console.warn);
  };
}
