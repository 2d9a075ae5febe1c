import { QueryClient } from '@tanstack/react-query';

import { QUERY_DIRECTORY } from './queryFiles.js';
import { createQueryPersister } from './queryPersister.js';
import { createSource } from './querySource.js';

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

export const deleteQueryCache = (files) => files.deletePath(QUERY_DIRECTORY);

const isPersistable = ({ queryKey }) => queryKey[0] !== MEMORY_ONLY;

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
export async function createQueryCache(platform) {
  const { drivers, uid, connectivity, addCleanup } = platform;
  const { database, clock } = drivers;
  const queryClient = createQueryClient();
  const persister = await createQueryPersister(platform, queryClient, isPersistable);
  const context = { queryClient, persister, clock, profileKey: ['document', `profiles/${uid}`] };

  const failedQueries = { type: 'active', predicate: ({ state }) => state.status === 'error' };
  addCleanup(connectivity.onRetryTrigger(() => queryClient.refetchQueries(failedQueries)));

  function createDocumentSource(path) {
    const queryKey = ['document', path];
    const subscribeToServer = (onData, onError) =>
      database.subscribeToDocument(path, onData, onError);
    return {
      ...createSource(context, { path, queryKey, subscribeToServer }),
      patchDocument(fields) {
        queryClient.setQueryData(queryKey, (document) => document ?? fields);
        patchCachedCopies(queryClient, path, fields);
      },
    };
  }

  /** Pass a stable `queryKey` when `query` differs between launches. */
  function createQuerySource(path, query = {}, queryKey = ['query', path, query]) {
    const subscribeToServer = (onData, onError) =>
      database.subscribeToQuery(path, query, onData, onError);
    return {
      ...createSource(context, { path, queryKey, subscribeToServer }),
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

  return {
    queryClient,
    createDocumentSource,
    createQuerySource,
    /** For a source with its own listener. See `createSource` for `options`. */
    createCustomSource: (options) => createSource(context, options),
    /** Calls `listener` whenever any entry receives data, even unchanged data. */
    onUpdate: (listener) =>
      queryClient.getQueryCache().subscribe(({ action }) => {
        if (action?.type === 'success') listener();
      }),
    /** Deletes the stored entries that are unchanged for 90 days and have no source yet. */
    deleteExpiredEntries: persister.deleteExpiredEntries,
  };
}
