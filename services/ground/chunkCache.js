import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { overlaps } from '../../functions/game/geo.js';
import { decodeCobbles } from '../../functions/game/ground/codec.js';
import { getChunkBounds } from '../../functions/game/ground/grid.js';
import { logErrorAs } from '../diagnostics/log.js';

const DIRECTORY = 'ground';

const getFilePath = (chunkId) => `${DIRECTORY}/${chunkId}`;

/**
 * Keeps each chunk of cobbles in its own file, and downloads it only when the profile lists another
 * revision. The state of `store` maps the id of each loaded chunk to `{ revision, ids }`.
 */
export function createChunkCache(platform, { profile, waitingActivities }) {
  const { drivers, files, getProfilePath, uiEvents, addCleanup } = platform;
  const store = createStore(() => ({}));
  // Separate queues, so that a stalled download does not delay the files.
  const runFileTask = pLimit(1);
  const runDownload = pLimit(1);

  const getRevisions = () => profile.getData()?.groundRevisions ?? {};
  const isCurrent = (chunkId) => store.getState()[chunkId]?.revision === getRevisions()[chunkId];

  function publishChunk(chunkId, { revision, cobbles }) {
    store.setState({ [chunkId]: { revision, ids: decodeCobbles(cobbles) } });
  }

  async function readChunkFile(chunkId) {
    const chunk = !store.getState()[chunkId] && (await files.readRecord(getFilePath(chunkId)));
    if (chunk) publishChunk(chunkId, chunk);
  }

  async function saveChunk(chunkId, { revision, cobbles }) {
    // The ground may have been cleared during the download.
    if (!getRevisions()[chunkId]) return;
    publishChunk(chunkId, { revision, cobbles });
    await files
      .writeText(getFilePath(chunkId), JSON.stringify({ revision, cobbles }))
      .catch(uiEvents.reportStorageFull);
  }

  async function downloadChunk(chunkId) {
    if (isCurrent(chunkId)) return;
    const chunk = await drivers.database.getDocument(getProfilePath(`ground/${chunkId}`));
    // The chunk may include an activity that the totals still count as waiting.
    await waitingActivities.waitForTotals();
    if (chunk) await runFileTask(saveChunk, chunkId, chunk);
  }

  /** Loads the chunks that overlap `bounds`. If it rejects, the copies on the phone are loaded. */
  async function loadChunks(bounds) {
    const chunkIds = Object.keys(getRevisions()).filter(
      (chunkId) => !isCurrent(chunkId) && overlaps(getChunkBounds(chunkId), bounds),
    );
    await runFileTask.map(chunkIds, readChunkFile);
    await runDownload.map(chunkIds, downloadChunk);
  }

  async function deleteClearedChunks() {
    const isListed = (chunkId) => chunkId in getRevisions();
    const entries = Object.entries(store.getState());
    const listedEntries = entries.filter(([chunkId]) => isListed(chunkId));
    if (listedEntries.length < entries.length)
      store.setState(Object.fromEntries(listedEntries), true);
    for (const chunkId of await files.listDirectory(DIRECTORY)) {
      if (!isListed(chunkId)) await files.deletePath(getFilePath(chunkId));
    }
  }

  let lastClearedAt;
  function applyClearing() {
    if (profile.getData()?.groundClearedAt === lastClearedAt) return;
    lastClearedAt = profile.getData()?.groundClearedAt;
    runFileTask(deleteClearedChunks).catch(logErrorAs('ground-deletion-failed'));
  }
  addCleanup(profile.subscribe(applyClearing));
  applyClearing();

  return { store, isCurrent, loadChunks };
}
