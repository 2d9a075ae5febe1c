import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';

const CHECK_INTERVAL_MS = 5000;

/** Restarts the location task if the OS stopped it, and notifies the user when that fails. */
export async function ensureTracking({ drivers, locationTracker }, recording) {
  const { source, didStartTask } = await locationTracker.startTracking();
  const { source: previousSource, status } = recording.store.getState();
  if (source !== previousSource) recording.dispatch({ type: 'source-changed', source });
  if (status !== 'recording') return;

  if (didStartTask && ['background', 'none'].includes(previousSource)) {
    await recording.updateIntervals({ type: 'tracking-restarted', at: drivers.clock.getTimeMs() });
  } else if (source === 'none' && previousSource === 'background') {
    await drivers.notifications.showNotification({
      id: 'recording',
      channel: 'recording',
      title: t('Your phone stopped the recording'),
      body: t('What you recorded is safe. Open Cobblehop to carry on.'),
      route: { screen: 'Live' },
    });
  }
}

/** Shows one notification per activity when writes fail and no screen can display the notice. */
export function startStorageAlerts({ drivers, addCleanup }, recorderStore) {
  let notifiedActivityId = null;

  function notifyIfStorageFull({ id, isStorageFull }) {
    if (!isStorageFull || id === notifiedActivityId || drivers.appState.isActive()) return;
    notifiedActivityId = id;
    const notification = {
      id: 'storage-full',
      channel: 'recording',
      title: t('Your route isn’t being saved'),
      body: formatRefusal('storage-full'),
      route: { screen: 'Live' },
    };
    drivers.notifications.showNotification(notification).catch(console.warn);
  }

  addCleanup(recorderStore.subscribe(notifyIfStorageFull));
}

/** While recording, calls `checkRecording` periodically and on each return to the foreground. */
export function startWatchdog({ drivers, addCleanup }, recorderStore, checkRecording) {
  const runCheck = () => checkRecording().catch(console.warn);
  let cancelTimer = null;
  let isStopped = false;

  function scheduleCheck() {
    if (isStopped || cancelTimer || recorderStore.getState().status === 'idle') return;
    cancelTimer = drivers.clock.setTimer(CHECK_INTERVAL_MS, async () => {
      await runCheck();
      cancelTimer = null;
      scheduleCheck();
    });
  }

  addCleanup(recorderStore.subscribe(scheduleCheck));
  addCleanup(drivers.appState.onActiveChange((isActive) => isActive && runCheck()));
  addCleanup(() => {
    isStopped = true;
    cancelTimer?.();
  });
  scheduleCheck();
}
