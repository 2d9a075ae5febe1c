import { decodeTrack } from '../../../functions/game/trackCodec.js';
import { createTestDevice, createWalk, publishTestCity } from '../device.js';

export const getRecorderState = (device) => device.account.recorder.store.getState();
export const getQueueItems = (device) => device.account.uploadQueue.store.getState().items;
export const listTimestamps = (fixes) => fixes.map(({ t }) => t);
export const countRequests = (device) => device.server.calls.length + device.database.reads.length;

/** Returns the storage keys that belong to recordings and queue items. */
export const listActivityKeys = (device) =>
  [...device.storage.items.keys()].filter((key) => /\/(activities|tracks|uploads)\//.test(key));

export async function launchDevice(options) {
  const device = createTestDevice(options);
  await device.launchApp();
  return device;
}

/** Launches a device at CITY_CENTER, which caches the `places` around it. */
export async function launchDeviceInCity(places, options) {
  const device = await launchDevice(options);
  await publishTestCity(device, places);
  await device.deliverFixes(createWalk(device, 0));
  return device;
}

/** Starts an activity, delivers `fixes` and returns the activity id. */
export async function startRecording(device, fixes, { mode = 'walk', batchSize = 10 } = {}) {
  await device.account.recorder.startActivity(mode);
  const { id } = getRecorderState(device);
  await device.deliverFixes(fixes, { batchSize });
  return id;
}

export async function finishRecording(device, options) {
  await device.account.recorder.finishActivity(options);
  await device.waitUntilIdle();
}

/** Records and finishes an activity, and returns its id. */
export async function recordActivity(device, fixes, options) {
  const activityId = await startRecording(device, fixes, options);
  await finishRecording(device);
  return activityId;
}

export const listServerActivities = (device, uid = device.auth.uid) =>
  device.backend.listDocuments(`profiles/${uid}/activities`);

export async function readServerTrack(device, activityId) {
  const path = `profiles/${device.auth.uid}/activities/${activityId}/trackPoints`;
  const chunks = await device.backend.listDocuments(path);
  return chunks.flatMap(({ track }) => decodeTrack(track));
}
