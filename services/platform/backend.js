import { createStore } from 'zustand/vanilla';

import { logError } from '../diagnostics/log.js';

/** Every second segment of a Firestore path is an id, which the log must not have. */
const getCollectionPath = (path) =>
  path
    .split('/')
    .filter((_, index) => index % 2 === 0)
    .join('/');

function addDatabaseLogging(database) {
  const logFailure = (path, error) =>
    logError('database-failed', error, { collection: getCollectionPath(path) });

  const wrapRequest = (methodName) => (path, argument) =>
    database[methodName](path, argument).catch((error) => {
      logFailure(path, error);
      throw error;
    });

  /** The last argument of a subscription is its error listener. */
  const wrapSubscription =
    (methodName) =>
    (path, ...args) =>
      database[methodName](path, ...args.slice(0, -1), (error) => {
        logFailure(path, error);
        args.at(-1)(error);
      });

  return {
    ...database,
    getDocument: wrapRequest('getDocument'),
    listDocuments: wrapRequest('listDocuments'),
    updateDocument: wrapRequest('updateDocument'),
    subscribeToDocument: wrapSubscription('subscribeToDocument'),
    subscribeToQuery: wrapSubscription('subscribeToQuery'),
  };
}

/**
 * Wraps the `server` and `database` drivers, so that each call carries the app's version and each
 * failure is logged. `versionStore` has `isOutdated`: whether the server refuses this version.
 */
export function createBackend({ appInfo, server, database }) {
  const versionStore = createStore(() => ({ isOutdated: false }));

  async function callFunction(name, data) {
    try {
      const response = await server.callFunction(name, { ...data, appVersion: appInfo.version });
      versionStore.setState({ isOutdated: false });
      return response;
    } catch (error) {
      if (error.reason === 'app-outdated') versionStore.setState({ isOutdated: true });
      logError('call-failed', error, { name });
      throw error;
    }
  }

  return { versionStore, server: { callFunction }, database: addDatabaseLogging(database) };
}
