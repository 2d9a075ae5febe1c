import { createStore } from 'zustand/vanilla';

import { Refusal } from '../functions/game/refusals/index.js';
import { MINUTE_MS } from '../functions/game/rules.js';

const KEY_PREFIX = 'uploads/';
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

const getBackoffMs = (failureCount) => Math.min(1000 * 2 ** failureCount, MAX_BACKOFF_MS);

export const isPendingUpload = (item) => !item.refusalReason;

async function loadItems(storage) {
  const values = await storage.getItems(await storage.listKeys(KEY_PREFIX));
  return values.map((value) => JSON.parse(value)).sort((a, b) => a.createdAt - b.createdAt);
}

/**
 * The durable upload queue. An item is `{ id, kind, title, payload }` and is removed only after a
 * server response. A permanently refused item keeps its `refusalReason` until the user dismisses it.
 * Backoff is per item, so a failing item does not block later ones.
 */
export async function createUploadQueue({ drivers, storage, connectivity, uiEvents, addCleanup }) {
  const { clock } = drivers;
  const savedItems = await loadItems(storage);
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

  // On a full disk the item is still sent from memory, and a successful upload frees space.
  const saveItem = ({ failureCount, retryAt, lastFailureReason, ...persistedFields }) =>
    storage
      .setItem(KEY_PREFIX + persistedFields.id, JSON.stringify(persistedFields))
      .catch(uiEvents.reportStorageFull);

  async function removeItem(id) {
    const item = findItem(id);
    if (!item) return;
    await handlers[item.kind].cleanUpItem?.(item);
    await storage.removeItems([KEY_PREFIX + id]);
    store.setState({ items: getItems().filter((other) => other.id !== id) });
  }

  async function recordFailure(item, error) {
    const isSameItem = ({ id }) => id === item.id;
    if (error instanceof Refusal && !error.passing) {
      updateItems(isSameItem, { refusalReason: error.reason });
      if (findItem(item.id)) await saveItem(findItem(item.id));
      return;
    }
    const failureCount = (item.failureCount ?? 0) + 1;
    const retryAt = clock.getTimeMs() + getBackoffMs(failureCount);
    // While offline, one failure postpones every pending item.
    const predicate = connectivity.store.getState().isOnline ? isSameItem : isPendingUpload;
    updateItems(predicate, { failureCount, retryAt, lastFailureReason: error.reason });
  }

  async function sendItem(item) {
    store.setState({ sendingId: item.id });
    try {
      await handlers[item.kind].sendItem(item);
      await removeItem(item.id);
    } catch (error) {
      await recordFailure(item, error);
    }
  }

  const isSendable = (item) =>
    isStarted && isPendingUpload(item) && (handlers[item.kind].isItemReady?.(item) ?? true);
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

  /** Resolves when the item is persisted. An `id` that is already queued is ignored. */
  async function addItem(fields) {
    if (findItem(fields.id)) return;
    const item = { ...fields, createdAt: clock.getTimeMs() };
    const savePromise = saveItem(item);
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
