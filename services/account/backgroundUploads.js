import pLimit from 'p-limit';

import { logErrorAs } from '../diagnostics/log.js';
import { isPendingUpload } from '../platform/uploadQueue.js';

/** Keeps the system's background task scheduled for as long as the account has a pending upload. */
export function scheduleBackgroundUploads({ drivers, uploadQueue, addCleanup }) {
  const runExclusive = pLimit(1);
  let isScheduled = null;

  function setScheduled(value) {
    if (value === isScheduled) return undefined;
    isScheduled = value;
    return runExclusive(drivers.backgroundSync.setTaskScheduled, value).catch(
      logErrorAs('upload-task-scheduling-failed'),
    );
  }

  const syncSchedule = ({ items }) => setScheduled(items.some(isPendingUpload));
  syncSchedule(uploadQueue.store.getState());
  addCleanup(uploadQueue.store.subscribe(syncSchedule));
  addCleanup(() => setScheduled(false));
}

/** The task itself. It resolves only when the queue is idle, because the system then suspends the app. */
export async function sendPendingUploads({ backgroundSync }, account) {
  if (!account) {
    await backgroundSync.setTaskScheduled(false);
    return;
  }
  const { store, retryAll } = account.uploadQueue;
  await retryAll();
  if (!store.getState().sendingId) return;
  await new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ sendingId }) => {
      if (sendingId) return;
      unsubscribe();
      resolve();
    });
  });
}
