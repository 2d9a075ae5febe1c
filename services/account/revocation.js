import { createStore } from 'zustand/vanilla';

import { t } from '../../i18n/index.js';
import { logErrorAs, logEvent } from '../diagnostics/log.js';
import { createDeviceStorage } from '../platform/scopedStorage.js';

const REVOCATION_KEY = 'revocation';

/**
 * Remembers, until the next sign-in, that the session ended without the user asking. Auth reports
 * a changed password and a deleted account alike.
 */
export async function createRevocationState(drivers) {
  const { storage } = createDeviceStorage(drivers);
  const savedState = await storage.readRecord(REVOCATION_KEY);
  const store = createStore(() => ({ isRevoked: Boolean(savedState) }));

  async function markRevoked({ isRecording }) {
    if (store.getState().isRevoked) return;
    store.setState({ isRevoked: true });
    await logEvent('session-revoked', { isRecording });
    if (isRecording)
      await drivers.notifications.showNotification({
        id: 'session-revoked',
        channel: 'recording',
        title: t('You were signed out'),
        body: t(
          'Your route is still being recorded. Sign in again after you finish to get your points.',
        ),
        route: { screen: 'Live' },
      });
    await storage.setItem(REVOCATION_KEY, JSON.stringify(store.getState()));
  }

  async function clearRevocation() {
    if (!store.getState().isRevoked) return;
    store.setState({ isRevoked: false });
    await storage.removeItems([REVOCATION_KEY]);
  }

  const logFailure = logErrorAs('revocation-update-failed');
  return {
    store,
    markRevoked: (options) => markRevoked(options).catch(logFailure),
    clearRevocation: () => clearRevocation().catch(logFailure),
  };
}
