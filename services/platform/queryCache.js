import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { DAY_MS } from '../../functions/game/rules.js';
import { logErrorAs } from '../diagnostics/log.js';

const FILE_PATH = 'query-cache.json';
const RETENTION_MS = 90 * DAY_MS;
const RESUBSCRIBE_DELAY_MS = 15_000;

/** A query whose key starts with this value is not persisted. Use it for data with its own file. */
export const MEMORY_ONLY = 'memory-only';

/** The key prefix of an infinite query on the collection `path`, whose pages receive patches. */
export const getPagesQueryKey = (path) => [MEMORY_ONLY, 'pages', path];

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });

export const deleteQueryCache = (files) => files.deletePath(FILE_PATH);

const isPersistable = ({ queryKey, state }) =>
  queryKey[0] !== MEMORY_ONLY && state.data !== undefined;

async function persistToFile(queryClient, { files, uiEvents, addCleanup }) {
  const persister = createAsyncStoragePersister({
    key: FILE_PATH,
    // A throttled write would wait for a timer, and Android suspends timers in the background.
    throttleTime: 0,
    storage: { getItem: files.readRecord, setItem: files.writeText, removeItem: files.deletePath },
    deserialize: (record) => record,
    retry: uiEvents.reportStorageFull,
  });
  const options = { queryClient, persister, maxAge: Infinity };

  // A damaged cache file is refilled from the server.
  await persistQueryClientRestore(options).catch(logErrorAs('query-cache-damaged'));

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
      stopSync = subscribeToServer((data) => queryClient.setQueryData(queryKey, data), handleError);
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

  return { getData, startSync, subscribe };
}

const hasDocument = (documents, id) => documents.some((document) => document.id === id);

const patchList = (documents, id, fields) =>
  documents.map((document) => (document.id === id ? { ...document, ...fields } : document));

/** Merges `fields` into each cached copy of the document `path`. An undefined update is skipped. */
function patchCachedCopies(queryClient, path, fields) {
  const [, collectionPath, id] = path.match(/^(.+)\/([^/]+)$/);

  queryClient.setQueryData(['document', path], (document) =>
    document ? { ...document, ...fields } : undefined,
  );
  queryClient.setQueriesData({ queryKey: ['query', collectionPath] }, (documents = []) =>
    hasDocument(documents, id) ? patchList(documents, id, fields) : undefined,
  );
  queryClient.setQueriesData(
    { queryKey: getPagesQueryKey(collectionPath) },
    (data) => data && { ...data, pages: data.pages.map((page) => patchList(page, id, fields)) },
  );
}

/**
 * The offline copy of server data. Firestore's own cache is memory-only on React Native.
 *
 * A write's response can arrive before the listener's snapshot. `source.patchDocument(fields)` is
 * the only way to apply it: it merges top-level `fields` into the source's document, adding it if
 * it is missing, and into the other cached copies. On a query source, `fields.id` selects it.
 */
export async function createQueryCache({ drivers, files, connectivity, uiEvents, addCleanup }) {
  const { database, clock } = drivers;
  const queryClient = createQueryClient();
  await persistToFile(queryClient, { files, uiEvents, addCleanup });

  const failedQueries = { type: 'active', predicate: ({ state }) => state.status === 'error' };
  addCleanup(connectivity.onRetryTrigger(() => queryClient.refetchQueries(failedQueries)));

  function createDocumentSource(path) {
    const queryKey = ['document', path];
    return {
      ...createSource(queryClient, clock, queryKey, (onData, onError) =>
        database.subscribeToDocument(path, onData, onError),
      ),
      patchDocument(fields) {
        queryClient.setQueryData(queryKey, (document) => document ?? fields);
        patchCachedCopies(queryClient, path, fields);
      },
    };
  }

  /** Pass a stable `queryKey` when `query` differs between launches. */
  function createQuerySource(path, query = {}, queryKey = ['query', path, query]) {
    return {
      ...createSource(queryClient, clock, queryKey, (onData, onError) =>
        database.subscribeToQuery(path, query, onData, onError),
      ),
      patchDocument(fields) {
        queryClient.setQueryData(queryKey, (documents = []) =>
          hasDocument(documents, fields.id)
            ? patchList(documents, fields.id, fields)
            : [...documents, fields],
        );
        patchCachedCopies(queryClient, `${path}/${fields.id}`, fields);
      },
    };
  }

  return { queryClient, createDocumentSource, createQuerySource };
}
