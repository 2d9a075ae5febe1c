import { createStore } from 'zustand/vanilla';

import { activities as rejectionReasons } from '../../functions/game/refusals/activities.js';
import { Refusal } from '../../functions/game/refusals/index.js';
import { MINUTE_MS } from '../../functions/game/rules.js';
import { logError } from '../diagnostics/log.js';

const KEY_PREFIX = 'uploads/';
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

const getBackoffMs = (failureCount) => Math.min(1000 * 2 ** failureCount, MAX_BACKOFF_MS);

export const isPendingUpload = (item) => !item.refusalReason;

/** True for a refused activity that exists only on this phone. The server stores a rejected one. */
export const isUnstoredActivity = ({ kind, refusalReason }) =>
  kind === 'activity' && Boolean(refusalReason) && !(refusalReason in rejectionReasons);

/** Persists queue items. An item whose write failed is written again by `saveUnsavedItems`. */
function createItemStorage({ storage, uiEvents }) {
  const unsavedItems = new Map();

  // On a full disk the item is still sent from memory, and a successful upload frees space.
  async function saveItem({ failureCount, retryAt, lastFailureReason, ...item }) {
    unsavedItems.set(item.id, item);
    await storage
      .setItem(KEY_PREFIX + item.id, JSON.stringify(item))
      .then(() => unsavedItems.delete(item.id), uiEvents.reportStorageFull);
  }

  return {
    saveItem,
    saveUnsavedItems: () => Promise.all([...unsavedItems.values()].map(saveItem)),
    async loadItems() {
      const items = await Promise.all((await storage.listKeys(KEY_PREFIX)).map(storage.readRecord));
      return items.filter(Boolean).sort((a, b) => a.createdAt - b.createdAt);
    },
    deleteItem(id) {
      unsavedItems.delete(id);
      return storage.removeItems([KEY_PREFIX + id]);
    },
  };
}

/**
 * The durable upload queue. An item (see services/records/uploads.js) is removed only after a server
 * response. A permanently refused item keeps its `refusalReason` until it is retried or removed.
 * Backoff is per item, so a failing item does not block later ones.
 */
export async function createUploadQueue({ drivers, storage, connectivity, uiEvents, addCleanup }) {
  const { clock } = drivers;
  const itemStorage = createItemStorage({ storage, uiEvents });
  const savedItems = await itemStorage.loadItems();
  const store = createStore(() => ({ items: savedItems, sendingId: null }));
  const handlers = {};
  let isStarted = false;
  let isProcessing = false;
  let cancelTimer = null;

  const getItems = () => store.getState().items;
  const findItem = (id) => getItems().find((item) => item.id === id);
  const updateItems = (predicate, patch) =>
    store.setState({
      items: getItems().map((item) => (predicate(item) ? { ...item, ...patch } : item)),
    });

  async function removeItem(id) {
    const item = findItem(id);
    if (!item) return;
    await handlers[item.kind]?.cleanUpItem?.(item);
    await itemStorage.deleteItem(id);
    store.setState({ items: getItems().filter((other) => other.id !== id) });
  }

  async function recordFailure(id, error) {
    if (!findItem(id)) return;
    const isSameItem = (item) => item.id === id;
    if (error instanceof Refusal && !error.passing) {
      updateItems(isSameItem, { refusalReason: error.reason });
      await itemStorage.saveItem(findItem(id));
      return;
    }
    if (!(error instanceof Refusal)) logError('upload-failed', error, { kind: findItem(id).kind });
    const failureCount = (findItem(id).failureCount ?? 0) + 1;
    const retryAt = clock.getTimeMs() + getBackoffMs(failureCount);
    // While offline, one failure postpones every pending item.
    const isOffline = error.reason === 'unreachable' && !connectivity.store.getState().isOnline;
    const patch = { failureCount, retryAt, lastFailureReason: error.reason };
    updateItems(isOffline ? isPendingUpload : isSameItem, patch);
    await itemStorage.saveUnsavedItems();
  }

  async function sendItem(item) {
    store.setState({ sendingId: item.id });
    try {
      await handlers[item.kind].sendItem(item);
      await removeItem(item.id);
    } catch (error) {
      await recordFailure(item.id, error);
    }
  }

  // An item of a kind that only a newer app version handles stays in the queue.
  const isReady = (item) =>
    item.kind in handlers && (handlers[item.kind].isItemReady?.(item) ?? true);
  const isSendable = (item) => isStarted && isPendingUpload(item) && isReady(item);
  const getRetryTime = (item) => item.retryAt ?? 0;
  const findDueItem = () =>
    getItems().find((item) => isSendable(item) && getRetryTime(item) <= clock.getTimeMs());

  async function processQueue() {
    if (isProcessing) return;
    isProcessing = true;
    cancelTimer?.();
    for (let item = findDueItem(); item; item = findDueItem()) await sendItem(item);
    isProcessing = false;
    store.setState({ sendingId: null });

    const retryTimes = getItems().filter(isSendable).map(getRetryTime);
    if (retryTimes.length === 0) return;
    cancelTimer = clock.setTimer(Math.min(...retryTimes) - clock.getTimeMs(), processQueue);
  }

  function retryAll() {
    updateItems(isPendingUpload, { failureCount: 0, retryAt: 0 });
    return processQueue();
  }

  /** Makes a refused item pending again. */
  async function retryItem(id) {
    if (!findItem(id)) return;
    updateItems((item) => item.id === id, { refusalReason: undefined, retryAt: 0 });
    await itemStorage.saveItem(findItem(id));
    await processQueue();
  }

  /** Resolves when the item is persisted. An `id` that is already queued is ignored. */
  async function addItem(fields) {
    if (findItem(fields.id)) return;
    const item = { ...fields, createdAt: clock.getTimeMs() };
    const savePromise = itemStorage.saveItem(item);
    store.setState({ items: [...getItems(), item] });
    await savePromise;
    processQueue();
  }

  addCleanup(connectivity.onRetryTrigger(retryAll));
  addCleanup(() => {
    isStarted = false;
    cancelTimer?.();
  });

  return {
    store,
    addItem,
    findItem,
    removeItem,
    retryAll,
    retryItem,

    /** `handler` is `{ sendItem(item), isItemReady?(item), cleanUpItem?(item) }`. */
    registerHandler(kind, handler) {
      handlers[kind] = handler;
    },

    /** Call after every `kind` has a handler. */
    startProcessing() {
      isStarted = true;
      processQueue();
    },
  };
}
