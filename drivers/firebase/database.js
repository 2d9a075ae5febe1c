import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  startAfter,
  where,
} from 'firebase/firestore';

import { Refusal } from '../../functions/game/refusals/index.js';

// Any other code is a fault of the project, such as 'failed-precondition' for a missing index.
const REASON_BY_ERROR_CODE = {
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  aborted: 'busy',
  'permission-denied': 'access-denied',
  unauthenticated: 'access-denied',
};

const toRefusal = (error) =>
  new Refusal(REASON_BY_ERROR_CODE[error.code] ?? 'server-error', {
    firestoreCode: error.code,
  });

function throwAsRefusal(error) {
  throw toRefusal(error);
}

const readDocument = (snapshot) =>
  snapshot.exists() ? { id: snapshot.id, ...snapshot.data() } : null;
const readDocuments = (snapshot) => snapshot.docs.map(readDocument);

// Offline, Firestore reports an empty snapshot from its cache, which must not be read as "no data".
function subscribeToServer(target, readSnapshot, onData, onError) {
  return onSnapshot(
    target,
    { includeMetadataChanges: true },
    {
      next(snapshot) {
        if (snapshot.metadata.fromCache) onError(new Refusal('unreachable'));
        else onData(readSnapshot(snapshot));
      },
      error: (error) => onError(new Refusal('listener-failed', { firestoreCode: error.code })),
    },
  );
}

export function createDatabaseDriver(firestore) {
  function buildQuery(path, options = {}) {
    const constraints = (options.where ?? []).map((filter) => where(...filter));
    if (options.orderBy) constraints.push(orderBy(...options.orderBy));
    if (options.startAfter !== undefined) constraints.push(startAfter(options.startAfter));
    if (options.limit) constraints.push(limit(options.limit));
    return query(collection(firestore, path), ...constraints);
  }

  return {
    getDocument: (path) =>
      getDocFromServer(doc(firestore, path)).then(readDocument, throwAsRefusal),
    listDocuments: (path, options) =>
      getDocsFromServer(buildQuery(path, options)).then(readDocuments, throwAsRefusal),
    subscribeToDocument: (path, onData, onError) =>
      subscribeToServer(doc(firestore, path), readDocument, onData, onError),
    subscribeToQuery: (path, options, onData, onError) =>
      subscribeToServer(buildQuery(path, options), readDocuments, onData, onError),

    // A transaction rejects when offline. updateDoc would stay pending in memory and be lost on exit.
    async updateDocument(path, fields) {
      const applyUpdate = async (transaction) => transaction.update(doc(firestore, path), fields);
      await runTransaction(firestore, applyUpdate, { maxAttempts: 1 }).catch(throwAsRefusal);
    },

    async restartConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
