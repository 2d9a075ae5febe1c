import { Refusal } from '../../../functions/game/refusals/index.js';

const reviveBuffer = (key, value) => (value?.type === 'Buffer' ? Buffer.from(value.data) : value);
const copyAsJson = (value) => JSON.parse(JSON.stringify(value ?? null), reviveBuffer);

async function requireConnection(network) {
  if (!network.isOnline) throw new Refusal('unreachable');
  if (network.isStalled) await new Promise(() => {});
}

/** `reads` lists the path of each attempted read and each listener attached. */
export function createFakeDatabase(backend, network) {
  const subscriptions = new Set();
  const reads = [];

  async function sendSnapshot(subscription) {
    const isSubscribed = () => subscriptions.has(subscription);
    let data;
    try {
      await requireConnection(network);
      data = await subscription.readData();
    } catch (error) {
      if (isSubscribed()) subscription.onError(error);
      return;
    }
    const json = JSON.stringify(data);
    if (!isSubscribed() || json === subscription.lastJson) return;
    subscription.lastJson = json;
    subscription.onData(JSON.parse(json));
  }

  /** Sends changed data to the listeners. Call it after writing to the emulator directly. */
  function sendSnapshots() {
    for (const subscription of subscriptions) sendSnapshot(subscription);
  }

  async function readFromServer(path, readData) {
    reads.push(path);
    await requireConnection(network);
    if (database.shouldFailRead(path)) throw new Refusal('unreachable');
    return copyAsJson(await readData());
  }

  function createDriver(appProcess) {
    function subscribe(path, readData, onData, onError) {
      const subscription = { readData, onData, onError };
      reads.push(path);
      sendSnapshot(subscription);
      return appProcess.addListener(subscriptions, subscription);
    }
    return {
      subscribeToDocument: (path, ...listeners) =>
        subscribe(path, () => backend.getDocument(path), ...listeners),
      subscribeToQuery: (path, query, ...listeners) =>
        subscribe(path, () => backend.listDocuments(path, query), ...listeners),
      ...appProcess.wrapMethods({
        getDocument: (path) => readFromServer(path, () => backend.getDocument(path)),
        listDocuments: (path, query) =>
          readFromServer(path, () => backend.listDocuments(path, query)),
        async updateDocument(path, fields) {
          await requireConnection(network);
          await database.setDocument(path, { ...(await backend.getDocument(path)), ...fields });
        },
        restartConnection: sendSnapshots,
      }),
    };
  }

  const database = {
    reads,
    shouldFailRead: () => false,
    sendSnapshots,
    createDriver,
    /** Writes as the server. Null `data` deletes the document. */
    async setDocument(path, data) {
      await backend.setDocument(path, data);
      sendSnapshots();
    },
  };
  return database;
}

/**
 * `calls` lists each attempted `{ name, data, uid }`. Assign `handlers[name] = (data, uid) => result`
 * to script a callable, and `getFault(call)` to return 'drop-request' or 'drop-response'.
 */
export function createFakeServer(backend, { network, auth, database }) {
  async function callFunction(name, { appVersion, ...data }) {
    const call = { name, data: copyAsJson(data), uid: auth.uid, appVersion };
    server.calls.push(call);
    await requireConnection(network);
    const fault = server.getFault(call);
    if (fault === 'drop-request') throw new Refusal('unreachable');

    const response = await (name in server.handlers
      ? server.handlers[name](call.data, call.uid)
      : backend.callFunction(call));
    database.sendSnapshots();
    if (fault === 'drop-response') throw new Refusal('unreachable');
    return copyAsJson(response);
  }

  const server = {
    calls: [],
    handlers: {},
    getFault: () => null,
    createDriver: (appProcess) => appProcess.wrapMethods({ callFunction }),
  };
  return server;
}
