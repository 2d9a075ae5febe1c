import pLimit from 'p-limit';

import { decodeTrack, encodeTrack } from '../../functions/game/trackCodec.js';
import { logError, logErrorAs } from '../diagnostics/log.js';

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
    logError('track-chunk-damaged', error);
    return [];
  }
}

async function removeOrphanedChunks(storage) {
  const metadataKeys = await storage.listKeys(METADATA_PREFIX);
  const prefixes = metadataKeys.map((key) => getChunkPrefix(key.slice(METADATA_PREFIX.length)));
  const isOrphaned = (key) => !prefixes.some((prefix) => key.startsWith(prefix));
  await storage.removeItems((await storage.listKeys(TRACK_PREFIX)).filter(isOrphaned));
}

/**
 * Persists activities on the device. An activity is being recorded while CURRENT_RECORDING_KEY
 * references it and its metadata has no `durationMs`. Every other activity is finished.
 */
export function createTrackStore(storage) {
  // Failed writes stay buffered and are retried by the next flush.
  const writeBuffer = new Map();
  const runExclusive = pLimit(1);
  let currentRecording;
  let openChunk;

  const flushWrites = () =>
    runExclusive(async () => {
      for (const [key, value] of [...writeBuffer]) {
        await storage.setItem(key, value);
        if (writeBuffer.get(key) === value) writeBuffer.delete(key);
      }
    });

  const removeKeys = (keys) =>
    runExclusive(async () => {
      await storage.removeItems(keys);
      for (const key of keys) writeBuffer.delete(key);
    });

  async function listChunkKeys(activityId) {
    const prefix = getChunkPrefix(activityId);
    const bufferedKeys = [...writeBuffer.keys()].filter((key) => key.startsWith(prefix));
    return [...new Set([...bufferedKeys, ...(await storage.listKeys(prefix))])];
  }

  async function readTrack(activityId) {
    const keys = await listChunkKeys(activityId);
    const bufferedChunks = keys.map((key) => writeBuffer.get(key));
    // One unreadable value fails the whole batch read.
    const storedChunks = await storage
      .getItems(keys)
      .catch(() => Promise.all(keys.map(storage.readRecord)));
    const fixes = storedChunks.flatMap((chunk, index) =>
      decodeChunk(bufferedChunks[index] ?? chunk),
    );
    return fixes.sort((a, b) => a.t - b.t);
  }

  const saveMetadata = (metadata) =>
    storage.setItem(METADATA_PREFIX + metadata.id, JSON.stringify(metadata));

  async function beginRecording(metadata, intervals) {
    currentRecording = { id: metadata.id };
    await updateCurrentRecording({ intervals });
    await saveMetadata(metadata);
    openChunk = { activityId: metadata.id, index: 0, fixes: [] };
  }

  async function readMetadata(key, rebuildMetadata) {
    const metadata = await storage.readRecord(key);
    if (metadata) return metadata;
    const id = key.slice(METADATA_PREFIX.length);
    return { ...rebuildMetadata(id, await readTrack(id)), ...(await storage.readValidFields(key)) };
  }

  /** Returns the metadata of `finishedActivities` and the `interruptedRecording`, if any. */
  async function recoverActivities(rebuildMetadata) {
    currentRecording = await storage.readRecord(CURRENT_RECORDING_KEY);
    const keys = await storage.listKeys(METADATA_PREFIX);
    const activities = await Promise.all(keys.map((key) => readMetadata(key, rebuildMetadata)));
    await removeOrphanedChunks(storage).catch(logErrorAs('track-cleanup-failed'));

    const metadata = activities.find(
      ({ id, durationMs }) => id === currentRecording?.id && durationMs === undefined,
    );
    const finishedActivities = activities.filter((activity) => activity !== metadata);
    if (!metadata) return { finishedActivities };

    const chunkIndexes = (await listChunkKeys(metadata.id)).map((key) =>
      Number(key.split('/').pop()),
    );
    openChunk = { activityId: metadata.id, index: Math.max(-1, ...chunkIndexes) + 1, fixes: [] };
    const savedFixes = await readTrack(metadata.id);
    const { intervals, checkpoint } = currentRecording;
    return {
      finishedActivities,
      interruptedRecording: { metadata, intervals, checkpoint, savedFixes },
    };
  }

  function updateCurrentRecording(fields) {
    currentRecording = { ...currentRecording, ...fields };
    writeBuffer.set(CURRENT_RECORDING_KEY, JSON.stringify(currentRecording));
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

  /** Either operation marks the activity as finished. The removal also succeeds on a full disk. */
  async function finishRecording(finalMetadata) {
    try {
      await saveMetadata(finalMetadata);
    } catch {
      await endRecording();
      return;
    }
    await endRecording().catch(logErrorAs('track-cleanup-failed'));
  }

  return {
    beginRecording,
    endRecording,
    finishRecording,
    flushWrites,
    saveIntervals: (intervals) => updateCurrentRecording({ intervals }),
    saveCheckpoint: (checkpoint) => updateCurrentRecording({ checkpoint }),
    appendFixes,
    readTrack,
    recoverActivities,
    deleteActivity,
  };
}
