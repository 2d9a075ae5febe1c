import { hashKey } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

import { DAY_MS } from '../../functions/game/rules.js';
import { logErrorAs } from '../diagnostics/log.js';
import { deleteEntryFiles, readEntryFiles, writeEntryFiles } from './queryFiles.js';

const RETENTION_MS = 90 * DAY_MS;

/**
 * Restores `queryClient` from files, and then saves each query that passes `isPersistable` when its
 * data changes. TanStack's persisters write on every response, and cannot store a revision.
 */
export async function createQueryPersister(platform, queryClient, isPersistable) {
  const { drivers, files, uiEvents, addCleanup } = platform;
  const runExclusive = pLimit(1);
  // By query hash: `{ name, base, entry }` on disk, and the `{ data, revision }` from the server.
  const savedFiles = new Map();
  const serverEntries = new Map();
  const retainedHashes = new Set();
  const unsavedQueries = new Set();

  /** Null after a local patch, because structural sharing keeps only equal data identical. */
  function getRevision(queryKey) {
    const { data, revision = null } = serverEntries.get(hashKey(queryKey)) ?? {};
    return data === queryClient.getQueryData(queryKey) ? revision : null;
  }

  function setServerData(queryKey, data, revision, options) {
    const sharedData = queryClient.setQueryData(queryKey, data, options);
    serverEntries.set(hashKey(queryKey), { data: sharedData, revision });
  }

  async function deleteEntry(queryHash) {
    const { name } = savedFiles.get(queryHash);
    savedFiles.delete(queryHash);
    await deleteEntryFiles(files, name);
  }

  async function restoreEntries() {
    const entryFiles = await readEntryFiles(files);
    for (const saved of entryFiles.sort((a, b) => a.entry.savedAt - b.entry.savedAt)) {
      const { queryKey, data, revision } = saved.entry;
      if (savedFiles.has(hashKey(queryKey))) await deleteEntry(hashKey(queryKey));
      savedFiles.set(hashKey(queryKey), saved);
      // `savedAt` is not the time of the last response, so a restored query is stale.
      setServerData(queryKey, data, revision, { updatedAt: 0 });
    }
  }

  function findFreeName() {
    const numbers = [...savedFiles.values()].map(({ name }) => Number(name) || 0);
    return String(Math.max(0, ...numbers) + 1);
  }

  async function saveQuery({ queryKey, queryHash, state: { data } }) {
    const revision = getRevision(queryKey);
    const saved = savedFiles.get(queryHash) ?? { name: findFreeName() };
    const isUnchanged = saved.entry?.data === data && shallow(saved.entry?.revision, revision);
    if (isUnchanged || data === undefined) return;

    const entry = { queryKey, data, revision, savedAt: drivers.clock.getTimeMs() };
    const base = await writeEntryFiles(files, saved, entry);
    savedFiles.set(queryHash, { name: saved.name, base, entry });
  }

  /** A query whose write fails is retried with the next change of any query. */
  async function saveQueries() {
    for (const query of [...unsavedQueries]) {
      unsavedQueries.delete(query);
      await saveQuery(query).catch(() => {
        unsavedQueries.add(query);
        uiEvents.reportStorageFull();
      });
    }
  }

  function handleCacheEvent({ action, query }) {
    if (action?.type !== 'success' || !isPersistable(query)) return;
    unsavedQueries.add(query);
    // Not throttled: that would wait for a timer, and Android suspends timers in the background.
    runExclusive(saveQueries);
  }

  async function deleteExpiredEntries() {
    const cutoffMs = drivers.clock.getTimeMs() - RETENTION_MS;
    for (const [queryHash, { entry }] of [...savedFiles]) {
      if (entry.savedAt < cutoffMs && !retainedHashes.has(queryHash)) await deleteEntry(queryHash);
    }
  }

  await restoreEntries().catch(logErrorAs('query-cache-damaged'));
  addCleanup(queryClient.getQueryCache().subscribe(handleCacheEvent));

  return {
    getRevision,
    /** The revision of the last data from the server, which a local patch does not reset. */
    getReceivedRevision: (queryKey) => serverEntries.get(hashKey(queryKey))?.revision ?? null,
    setServerData,
    /** Exempts `queryKey` from `deleteExpiredEntries`. */
    retainEntry: (queryKey) => retainedHashes.add(hashKey(queryKey)),
    deleteExpiredEntries: () =>
      runExclusive(deleteExpiredEntries).catch(logErrorAs('query-cache-expiry-failed')),
  };
}
