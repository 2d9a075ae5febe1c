import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { DAY_MS } from '../../functions/game/rules.js';

const RETENTION_MS = 90 * DAY_MS;
const RESUBSCRIBE_DELAY_MS = 15_000;

/** A query whose key starts with this value is not persisted. Use it for data with its own file. */
export const MEMORY_ONLY = 'memory-only';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });

const isPersistable = ({ queryKey, state }) =>
  queryKey[0] !== MEMORY_ONLY && state.data !== undefined;

async function persistToFile(queryClient, { files, uiEvents, addCleanup }) {
  const persister = createAsyncStoragePersister({
    key: 'query-cache.json',
    // A throttled write would wait for a timer, and Android suspends timers in the background.
    throttleTime: 0,
    storage: { getItem: files.readText, setItem: files.writeText, removeItem: files.deletePath },
    retry: uiEvents.reportStorageFull,
  });
  const options = { queryClient, persister, maxAge: Infinity };

  // An unreadable cache file is deleted by the persister and refilled from the server.
  await persistQueryClientRestore(options).catch(console.warn);

  const runExclusive = pLimit(1);
  const lastDataByQuery = new WeakMap();

  function saveOnSuccess({ action, query }) {
    if (action?.type !== 'success' || !isPersistable(query)) return;
    // Structural sharing keeps the same reference when the server repeats the same data.
    if (lastDataByQuery.get(query) === query.state.data) return;
    lastDataByQuery.set(query, query.state.data);
    // A save that has not started yet will include this change.
    if (runExclusive.pendingCount > 0) return;

    const cutoffTime = query.state.dataUpdatedAt - RETENTION_MS;
    const shouldDehydrateQuery = (other) =>
      isPersistable(other) && other.state.dataUpdatedAt > cutoffTime;
    runExclusive(persistQueryClientSave, {
      ...options,
      dehydrateOptions: { shouldDehydrateQuery },
    });
  }
  addCleanup(queryClient.getQueryCache().subscribe(saveOnSuccess));
}

/** Binds one cache entry to a Firestore listener. */
function createSource(queryClient, clock, queryKey, subscribeToServer) {
  const getData = () => queryClient.getQueryData(queryKey);

  function setData(data) {
    queryClient.setQueryData(queryKey, data);
  }

  /** Keeps the entry in sync with the server. Returns a function that stops the sync. */
  function startSync(onError) {
    let stopSync;
    function handleError(error) {
      onError?.(error);
      // A Firestore listener survives a lost connection, but any other error terminates it.
      if (error.reason !== 'unreachable')
        stopSync = clock.setTimer(RESUBSCRIBE_DELAY_MS, attachListener);
    }
    function attachListener() {
      stopSync = subscribeToServer(setData, handleError);
    }
    attachListener();
    return () => stopSync();
  }

  function subscribe(listener) {
    let previousData = getData();
    return queryClient.getQueryCache().subscribe(() => {
      const data = getData();
      if (data === previousData) return;
      previousData = data;
      listener(data);
    });
  }

  return { getData, setData, startSync, subscribe };
}

/** The offline copy of server data. Firestore's own cache is memory-only on React Native. */
export async function createQueryCache(account) {
  const { database, clock } = account.drivers;
  const queryClient = createQueryClient();
  await persistToFile(queryClient, account);

  const failedQueries = { type: 'active', predicate: ({ state }) => state.status === 'error' };
  account.addCleanup(
    account.connectivity.onRetryTrigger(() => queryClient.refetchQueries(failedQueries)),
  );

  return {
    queryClient,

    createDocumentSource: (path) =>
      createSource(queryClient, clock, ['document', path], (onData, onError) =>
        database.subscribeToDocument(path, onData, onError),
      ),

    /** Pass a stable `queryKey` when `query` differs between launches. */
    createQuerySource: (path, query = {}, queryKey = ['query', path, query]) =>
      createSource(queryClient, clock, queryKey, (onData, onError) =>
        database.subscribeToQuery(path, query, onData, onError),
      ),
  };
}
