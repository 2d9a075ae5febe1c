const toHistoryItem = ({ id, payload, refusalReason }) => ({
  id,
  mode: payload.mode,
  startedAt: payload.startedAt,
  durationMs: payload.durationMs,
  state: refusalReason ? 'rejected' : 'uploading',
  points: 0,
  stretches: [],
  isQueued: true,
});

/** Prepends the activities in `queueItems` that are not yet in `activities`, newest first. */
export function prependQueuedActivities(activities, queueItems) {
  const uploadedIds = new Set(activities.map(({ id }) => id));
  const queuedActivities = queueItems
    .filter(({ id, kind }) => kind === 'activity' && !uploadedIds.has(id))
    .map(toHistoryItem)
    .sort((a, b) => b.startedAt - a.startedAt);
  return [...queuedActivities, ...activities];
}
