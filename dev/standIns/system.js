import { subscribeToKey } from '../localStore.js';

// On a phone these change in the system settings, and the app then returns to the foreground.
const APP_STATE_KEYS = [
  'isAppActive',
  'locationPermission',
  'backgroundPermission',
  'notificationPermission',
  'isPrecise',
  'locale',
];

export const createAppStateStandIn = ({ device, outputLog }) => ({
  isActive: () => device.getState().isAppActive,
  onActiveChange: (listener) =>
    device.subscribe((state, previousState) => {
      if (APP_STATE_KEYS.some((key) => state[key] !== previousState[key]))
        listener(state.isAppActive);
    }),
  openSystemSettings: async () =>
    outputLog.addEntry({ kind: 'system', text: 'Opened the system settings' }),
  openUrl: async (url) => outputLog.addEntry({ kind: 'system', text: `Opened ${url}` }),
  setKeepAwake: async (isEnabled) =>
    outputLog.addEntry({
      kind: 'system',
      text: `Automatic screen lock ${isEnabled ? 'disabled' : 'enabled'}`,
    }),
});

export const createLocaleStandIn = ({ device }) => ({
  listLocales() {
    const { language, region } = new Intl.Locale(device.getState().locale);
    return [{ language, region, usesMiles: region === 'US' }];
  },
});

export const createNetworkStandIn = ({ device }) => ({
  onOnlineChange(listener) {
    listener(device.getState().isOnline);
    return subscribeToKey(device, 'isOnline', listener);
  },
});

export function createBackgroundSyncStandIn() {
  let isScheduled = false;
  let handleRun = null;
  return {
    async setTaskScheduled(value) {
      isScheduled = value;
    },
    setTaskHandler(handler) {
      handleRun = handler;
    },
    /** Simulates the system running the task. */
    runTask: () => isScheduled && handleRun(),
  };
}
