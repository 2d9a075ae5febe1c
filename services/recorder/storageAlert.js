import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { logErrorAs } from '../diagnostics/log.js';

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
    drivers.notifications.showNotification(notification).catch(logErrorAs('storage-alert-failed'));
  }

  addCleanup(recorderStore.subscribe(notifyIfStorageFull));
}
