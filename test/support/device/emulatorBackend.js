/** The real callables and the Firestore emulator of `server`, from `openServer`. Rules are bypassed. */
export function createEmulatorBackend(server, clock) {
  const { db } = server;
  const pendingRequests = new Set();
  const readSnapshot = (snapshot) =>
    snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null;

  function trackRequest(promise) {
    pendingRequests.add(promise);
    return promise.finally(() => pendingRequests.delete(promise));
  }

  async function listDocuments(path, { where = [], orderBy, startAfter, limit } = {}) {
    let query = where.reduce((result, filter) => result.where(...filter), db.collection(path));
    if (orderBy) query = query.orderBy(...orderBy);
    if (startAfter !== undefined) query = query.startAfter(startAfter);
    if (limit) query = query.limit(limit);
    return (await query.get()).docs.map(readSnapshot);
  }

  async function callFunction({ name, data, uid, appVersion }) {
    // Imported on demand, so that unit tests do not load the Admin SDK.
    const { callerFor } = await import('../../../dev/seed/inProcess.js');
    server.passTime(clock.timeMs);
    return callerFor(server, uid)(name, { ...data, appVersion });
  }

  return {
    pendingRequests,
    getDocument: (path) => trackRequest(db.doc(path).get().then(readSnapshot)),
    listDocuments: (path, query) => trackRequest(listDocuments(path, query)),
    setDocument: (path, data) =>
      trackRequest(data ? db.doc(path).set(data) : db.doc(path).delete()),
    callFunction: (call) => trackRequest(callFunction(call)),
  };
}
