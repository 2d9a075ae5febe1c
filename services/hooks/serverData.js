import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';

import { MINUTE_MS } from '../../functions/game/rules.js';
import { localizeStory } from '../../i18n/places.js';
import { MEMORY_ONLY } from '../platform/queryCache.js';
import { useAccount, useDrivers } from './context.js';

// Every read hook returns { data, error, refetch }. `data` is the cached value until the server
// responds. ui/QueryBoundary.js renders the loading, offline and error states from that object.

/** Syncs a `source` from services/platform/queryCache.js while the component is mounted. */
export function useSource(source, enabled = true) {
  const data = useSyncExternalStore(source.subscribe, source.getData);
  const [failure, setFailure] = useState(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!enabled) return undefined;
    return source.startSync((error) => setFailure({ source, attempt, error }));
  }, [source, enabled, attempt]);

  const hasFailed = data === undefined && failure?.source === source && failure.attempt === attempt;
  return { data, error: hasFailed ? failure.error : null, refetch: () => setAttempt(attempt + 1) };
}

/** Subscribes to a document. `data` is null when the document does not exist. */
export function useDocument(path, { enabled } = {}) {
  const { queryCache } = useAccount();
  const source = useMemo(() => queryCache.createDocumentSource(path), [queryCache, path]);
  return useSource(source, enabled);
}

/** Subscribes to a query: `{ where: [[field, operator, value]], orderBy: [field, direction], limit }`. */
export function useCollection(path, { enabled, ...query } = {}) {
  const { queryCache } = useAccount();
  const queryJson = JSON.stringify(query);
  const source = useMemo(
    () => queryCache.createQuerySource(path, JSON.parse(queryJson)),
    [queryCache, path, queryJson],
  );
  return useSource(source, enabled);
}

/** Calls a read-only callable and caches its response. */
export function useFunctionQuery(name, input = {}, options = {}) {
  const { callFunction } = useAccount();
  return useQuery({
    queryKey: ['function', name, input],
    queryFn: () => callFunction(name, input),
    ...options,
  });
}

/**
 * The `mutationFn` for a state-changing callable. Identical input reuses its `requestId` until the
 * server gives a final response, so a retry after a lost one is idempotent. Works when signed out.
 */
export function useFunctionCall(name) {
  const { ids, server } = useDrivers();
  const { callFunction } = useAccount() ?? server;
  const pendingRequestIds = useRef(new Map());

  async function mutationFn(input) {
    const inputKey = JSON.stringify(input);
    const requestId = pendingRequestIds.current.get(inputKey) ?? ids.createUuid();
    pendingRequestIds.current.set(inputKey, requestId);
    try {
      const response = await callFunction(name, { requestId, ...input });
      pendingRequestIds.current.delete(inputKey);
      return response;
    } catch (error) {
      if (!error.passing) pendingRequestIds.current.delete(inputKey);
      throw error;
    }
  }
  return mutationFn;
}

export const useFunctionMutation = (name, options) =>
  useMutation({ mutationFn: useFunctionCall(name), ...options });

export const getStoryQuery = (discoveries, albumEntry) => ({
  queryKey: [MEMORY_ONLY, 'story', albumEntry.placeId],
  queryFn: () => discoveries.loadStory(albumEntry),
  // An inline selector runs on every render, so it follows a change of language.
  select: (story) => localizeStory(story),
  gcTime: MINUTE_MS,
});

export const useStory = (albumEntry) =>
  useQuery(getStoryQuery(useAccount().discoveries, albumEntry));
