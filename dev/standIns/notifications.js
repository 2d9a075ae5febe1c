import { createEventEmitter } from '../../services/platform/eventEmitter.js';
import { createLocalStore } from '../localStore.js';
import { answerPermissionPrompt } from '../simulator/device.js';

export function createNotificationsStandIn({ device, clock, outputLog }) {
  const store = createLocalStore('notifications', { scheduled: [] });
  const openEvents = createEventEmitter();
  const getScheduled = () => store.getState().scheduled;

  async function showNotification(notification) {
    if (device.getState().notificationPermission !== 'granted') return;
    outputLog.addEntry({
      ...notification,
      kind: 'notification',
      text: `${notification.title}: ${notification.body}`,
    });
  }

  async function cancelNotification(id) {
    store.setState({ scheduled: getScheduled().filter((notification) => notification.id !== id) });
  }

  function deliverDueNotifications() {
    const phoneTimeMs = clock.getTimeMs() + device.getState().phoneClockErrorMs;
    for (const notification of getScheduled().filter(({ timeMs }) => timeMs <= phoneTimeMs)) {
      cancelNotification(notification.id);
      showNotification(notification);
    }
  }
  setInterval(deliverDueNotifications, 500);

  return {
    showNotification,
    cancelNotification,
    dismissNotification: async (id) =>
      outputLog.addEntry({ kind: 'system', text: `Dismissed notification ${id}` }),
    async clearNotifications() {
      store.setState({ scheduled: [] });
      outputLog.addEntry({ kind: 'system', text: 'Removed all notifications' });
    },
    getPermission: async () => device.getState().notificationPermission,
    requestPermission: async () => answerPermissionPrompt(device, 'notificationPermission'),
    async scheduleNotification(notification, timeMs) {
      await cancelNotification(notification.id);
      store.setState({ scheduled: [...getScheduled(), { ...notification, timeMs }] });
    },
    listScheduledIds: async (channel) =>
      getScheduled()
        .filter((notification) => notification.channel === channel)
        .map(({ id }) => id),
    updateChannels: async () => {},
    onNotificationOpen: openEvents.subscribe,
    hasExactAlarmSetting: true,
    canScheduleExactly: () => device.getState().hasExactAlarms,
    openExactAlarmSettings: async () =>
      outputLog.addEntry({ kind: 'system', text: 'Opened the exact alarm setting' }),

    /** Simulates a tap on a delivered notification. */
    tapNotification({ route }) {
      device.setState({ isAppActive: true });
      return openEvents.emit(route);
    },
  };
}
