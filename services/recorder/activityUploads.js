import { Refusal } from '../../functions/game/refusals/index.js';
import { encodeTrack } from '../../functions/game/trackCodec.js';
import { callWithActivityClock } from '../platform/activityClock.js';

export const enqueueActivity = (uploadQueue, { id, ...payload }) =>
  uploadQueue.addItem({ id, kind: 'activity', payload });

/** Enqueues finished activities whose queue item was not saved before the process was killed. */
export async function enqueueRecoveredActivities(uploadQueue, trackStore, activities) {
  async function readDurationMs(id) {
    const fixes = await trackStore.readTrack(id);
    return fixes.length > 0 ? fixes.at(-1).t - fixes[0].t : 0;
  }

  for (const metadata of activities.filter(({ id }) => !uploadQueue.findItem(id))) {
    const durationMs = metadata.durationMs ?? (await readDurationMs(metadata.id));
    await enqueueActivity(uploadQueue, { ...metadata, durationMs });
  }
}

/** `onScored` receives the server's activity. */
export function registerActivityUploads(platform, { trackStore, pendingDiscoveries, onScored }) {
  const { uploadQueue, queryCache, getProfilePath, uiEvents } = platform;
  // Offline retries would otherwise decode and encode the whole track on every attempt.
  const encodedTracks = new Map();

  async function getEncodedTrack(id) {
    if (!encodedTracks.has(id)) encodedTracks.set(id, encodeTrack(await trackStore.readTrack(id)));
    return encodedTracks.get(id);
  }

  function deleteTrack({ id }) {
    encodedTracks.delete(id);
    return trackStore.deleteActivity(id);
  }

  async function sendItem({ id, payload }) {
    // Saves chunks that a full disk left in memory, in case this attempt fails.
    await trackStore.flushWrites().catch(uiEvents.reportStorageFull);

    const input = {
      requestId: id,
      mode: payload.mode,
      startedAt: payload.startedAt,
      timeZone: payload.timeZone,
      goalKm: payload.goalKm,
      track: await getEncodedTrack(id),
      segmentEnds: payload.segmentEnds ?? [],
      revealed: pendingDiscoveries.listRevealedIds(id),
    };
    const { clockAnchor } = payload;
    const activity = await callWithActivityClock(platform, 'submitActivity', input, clockAnchor);
    queryCache.createDocumentSource(getProfilePath(`activities/${id}`)).patchDocument(activity);
    await pendingDiscoveries.settleActivity(activity);
    await onScored(activity);

    if (activity.state === 'rejected' && activity.points === 0) {
      // The server has the track. The queue item remains only to display the reason.
      await deleteTrack({ id });
      throw new Refusal(activity.reason);
    }
  }

  uploadQueue.registerHandler('activity', { sendItem, cleanUpItem: deleteTrack });
}
