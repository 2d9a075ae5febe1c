import { createStore } from 'zustand/vanilla';

import { logErrorAs } from '../diagnostics/log.js';

/** Tracks the notification permission `status`: 'granted', 'denied' or 'blocked'. */
export async function createNotificationPermission({ notifications, appState }) {
  const store = createStore(() => ({ status: null }));
  const refreshStatus = async () => store.setState({ status: await notifications.getPermission() });

  appState.onActiveChange((isActive) => {
    if (isActive) refreshStatus().catch(logErrorAs('notification-permission-failed'));
  });
  await refreshStatus();

  /** Shows the system prompt, or opens the system settings when the status is 'blocked'. */
  async function requestPermission() {
    if (store.getState().status === 'blocked') await appState.openSystemSettings();
    else await notifications.requestPermission();
    await refreshStatus();
  }

  return { store, requestPermission };
}
