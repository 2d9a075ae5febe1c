import { decodeTrack, encodeTrack } from '../../functions/game/trackCodec.js';

// A batch rewrites only the last chunk, so the write cost per fix is constant.
const FIXES_PER_CHUNK = 60;
const CURRENT_RECORDING_KEY = 'recording';
const METADATA_PREFIX = 'activities/';
const TRACK_PREFIX = 'tracks/';

const getChunkPrefix = (activityId) => `${TRACK_PREFIX}${activityId}/`;

function decodeChunk(encodedChunk) {
  try {
    return decodeTrack(encodedChunk);
  } catch (error) {
    console.warn('Skipped a track chunk that failed to decode.', error);
    return [];
  }
}

/**
 * Persists activities on the device. An activity with metadata that CURRENT_RECORDING_KEY does not
 * reference is finished. Finishing therefore only deletes a key, which succeeds on a full disk.
 */
export function createTrackStore(storage) {
  // Failed writes stay buffered and are retried with the next batch.
  const writeBuffer = new Map();
  let openChunk;

  async function flushWrites() {
    for (const [key, value] of [...writeBuffer]) {
      await storage.setItem(key, value);
      writeBuffer.delete(key);
    }
  }

  async function removeKeys(keys) {
    await storage.removeItems(keys);
    for (const key of keys) writeBuffer.delete(key);
  }

  async function listChunkKeys(activityId) {
    const prefix = getChunkPrefix(activityId);
    const bufferedKeys = [...writeBuffer.keys()].filter((key) => key.startsWith(prefix));
    return [...new Set([...bufferedKeys, ...(await storage.listKeys(prefix))])];
  }

  async function readTrack(activityId) {
    const keys = await listChunkKeys(activityId);
    const bufferedChunks = keys.map((key) => writeBuffer.get(key));
    const storedChunks = await storage.getItems(keys);
    const fixes = storedChunks.flatMap((chunk, index) =>
      decodeChunk(bufferedChunks[index] ?? chunk),
    );
    return fixes.sort((a, b) => a.t - b.t);
  }

  async function beginRecording(metadata, intervals) {
    await storage.setItem(CURRENT_RECORDING_KEY, JSON.stringify({ id: metadata.id, intervals }));
    await storage.setItem(METADATA_PREFIX + metadata.id, JSON.stringify(metadata));
    openChunk = { activityId: metadata.id, index: 0, fixes: [] };
  }

  async function removeOrphanedChunks(activities) {
    const hasActivity = (key) => activities.some(({ id }) => key.startsWith(getChunkPrefix(id)));
    const chunkKeys = await storage.listKeys(TRACK_PREFIX);
    await storage.removeItems(chunkKeys.filter((key) => !hasActivity(key)));
  }

  /** Returns the metadata of `finishedActivities` and the `interruptedRecording`, if any. */
  async function recoverActivities() {
    const current = JSON.parse(await storage.getItem(CURRENT_RECORDING_KEY));
    const values = await storage.getItems(await storage.listKeys(METADATA_PREFIX));
    const activities = values.map((value) => JSON.parse(value));
    await removeOrphanedChunks(activities).catch(console.warn);

    const metadata = activities.find(({ id }) => id === current?.id);
    const finishedActivities = activities.filter((activity) => activity !== metadata);
    if (!metadata) return { finishedActivities };

    const chunkIndexes = (await listChunkKeys(metadata.id)).map((key) =>
      Number(key.split('/').pop()),
    );
    openChunk = { activityId: metadata.id, index: Math.max(-1, ...chunkIndexes) + 1, fixes: [] };
    const savedFixes = await readTrack(metadata.id);
    return {
      finishedActivities,
      interruptedRecording: { metadata, intervals: current.intervals, savedFixes },
    };
  }

  function saveIntervals(intervals) {
    writeBuffer.set(CURRENT_RECORDING_KEY, JSON.stringify({ id: openChunk.activityId, intervals }));
    return flushWrites();
  }

  function bufferOpenChunk() {
    writeBuffer.set(
      getChunkPrefix(openChunk.activityId) + openChunk.index,
      encodeTrack(openChunk.fixes),
    );
  }

  function appendFixes(fixes) {
    for (const fix of fixes) {
      openChunk.fixes.push(fix);
      if (openChunk.fixes.length < FIXES_PER_CHUNK) continue;
      bufferOpenChunk();
      openChunk = { ...openChunk, index: openChunk.index + 1, fixes: [] };
    }
    if (openChunk.fixes.length > 0) bufferOpenChunk();
    return flushWrites();
  }

  /** Metadata is deleted first: orphaned chunks are removed at the next launch, never uploaded. */
  async function deleteActivity(activityId) {
    await removeKeys([METADATA_PREFIX + activityId]);
    await removeKeys(await listChunkKeys(activityId));
  }

  const endRecording = () => removeKeys([CURRENT_RECORDING_KEY]);

  return {
    beginRecording,
    endRecording,
    saveIntervals,
    appendFixes,
    readTrack,
    recoverActivities,
    deleteActivity,
  };
}
