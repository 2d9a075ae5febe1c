import { shallow } from 'zustand/vanilla/shallow';

import { getServerRevision, isRevisionedPath } from './revisions.js';

const RESUBSCRIBE_DELAY_MS = 15_000;

function subscribeToEntry(queryClient, queryKey, listener) {
  let previousData = queryClient.getQueryData(queryKey);
  return queryClient.getQueryCache().subscribe(() => {
    const data = queryClient.getQueryData(queryKey);
    if (data === previousData) return;
    previousData = data;
    listener(data);
  });
}

/** Calls `attachListener(onError)`, and again after a terminal error. Returns a stop function. */
function startListener(clock, attachListener, onError) {
  let stopListener;
  function handleError(error) {
    onError?.(error);
    // A Firestore listener survives a lost connection, but any other error terminates it.
    if (error.reason !== 'unreachable')
      stopListener = clock.setTimer(RESUBSCRIBE_DELAY_MS, restartListener);
  }
  function restartListener() {
    stopListener = attachListener(handleError);
  }
  restartListener();
  return () => stopListener();
}

/**
 * Binds the cache entry `queryKey` to the Firestore `path`. `subscribeToServer(onData, onError,
 * revisions)` attaches the listener. `revisions` is `{ cached, server }`, each of which may be null.
 */
export function createSource(context, { path, queryKey, subscribeToServer }) {
  const { queryClient, persister, clock, profileKey } = context;
  persister.retainEntry(queryKey);

  function listenToServer(revision, onError, onSnapshot) {
    function handleData(data) {
      persister.setServerData(queryKey, data, revision);
      onSnapshot?.();
    }
    const attachListener = (handleError) =>
      subscribeToServer(handleData, handleError, {
        cached: persister.getRevision(queryKey),
        server: revision,
      });
    return startListener(clock, attachListener, onError);
  }

  /** Listens for one snapshot whenever the profile's revision differs from the cached one. */
  function syncByRevision(onError) {
    let listener = null;

    function stopListener() {
      listener?.stop();
      listener = null;
    }

    function handleProfile(profile) {
      const revision = getServerRevision(profile, path);
      if (profile === undefined || (listener && shallow(listener.revision, revision))) return;
      stopListener();
      if (revision && shallow(persister.getRevision(queryKey), revision)) return;
      listener = { revision, stop: listenToServer(revision, onError, revision && stopListener) };
    }

    handleProfile(queryClient.getQueryData(profileKey));
    const unsubscribe = subscribeToEntry(queryClient, profileKey, handleProfile);
    return function stopSync() {
      unsubscribe();
      stopListener();
    };
  }

  return {
    getData: () => queryClient.getQueryData(queryKey),
    subscribe: (listener) => subscribeToEntry(queryClient, queryKey, listener),
    /** False while the cached profile lists a revision that the entry has not received. */
    isSynced() {
      const revision = getServerRevision(queryClient.getQueryData(profileKey), path);
      return (
        !isRevisionedPath(path) ||
        !revision ||
        shallow(persister.getReceivedRevision(queryKey), revision)
      );
    },
    /** Keeps the entry in sync with the server. Returns a function that stops the sync. */
    startSync: (onError) =>
      isRevisionedPath(path) ? syncByRevision(onError) : listenToServer(null, onError),
  };
}
