import { Refusal } from '../../functions/game/refusals/index.js';
import { MAX_DISCOVERIES } from '../../functions/game/rules.js';
import { encodeTrack } from '../../functions/game/trackCodec.js';
import { modes } from '../../ui/theme.js';

export const enqueueActivity = (uploadQueue, { id, ...payload }) =>
  uploadQueue.addItem({ id, kind: 'activity', title: modes[payload.mode].label, payload });

/** `onScored` receives the server's activity and the queue items of the discoveries made on it. */
export function registerActivityUploads(account, trackStore, onScored) {
  const { uploadQueue, queryCache, callFunction, getProfilePath } = account;

  async function sendItem({ id, payload }) {
    const discoveryItems = uploadQueue.store
      .getState()
      .items.filter((item) => item.kind === 'discovery' && item.payload.activityId === id);

    const activity = await callFunction('submitActivity', {
      requestId: id,
      mode: payload.mode,
      startedAt: payload.startedAt,
      timeZone: payload.timeZone,
      goalKm: payload.goalKm,
      track: encodeTrack(await trackStore.readTrack(id)),
      revealed: discoveryItems.slice(0, MAX_DISCOVERIES).map((item) => item.payload.placeId),
    });
    queryCache.createDocumentSource(getProfilePath(`activities/${id}`)).setData(activity);
    await onScored(activity, discoveryItems);

    if (activity.state === 'rejected' && activity.points === 0) {
      // The server has the track. The queue item remains only to display the reason.
      await trackStore.deleteActivity(id);
      throw new Refusal(activity.reason);
    }
  }

  uploadQueue.registerHandler('activity', {
    sendItem,
    cleanUpItem: ({ id }) => trackStore.deleteActivity(id),
  });
}
