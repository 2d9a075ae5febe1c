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
