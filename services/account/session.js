import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createDeviceStorage } from '../platform/scopedStorage.js';
import { isPendingUpload } from '../platform/uploadQueue.js';
import { createAccountDeletion, deleteDeviceData } from './deletion.js';
import { createAccountServices } from './index.js';

const LAST_UID_KEY = 'last-uid';

const hasUnsentData = ({ recorder, uploadQueue, photos }) =>
  recorder.store.getState().status !== 'idle' ||
  uploadQueue.store.getState().items.some(isPendingUpload) ||
  Object.values(photos.store.getState().changes).some(({ isSent }) => !isSent);

/**
 * Tracks the signed-in `user` and its `account` services. The last account is loaded before Firebase
 * Auth responds, because Auth can take 60 s to time out offline and the recorder cannot wait.
 */
export async function createSession(appServices) {
  const { drivers, locationTracker, uiEvents } = appServices;
  const { auth } = drivers;
  const { storage } = createDeviceStorage(drivers);
  const store = createStore(() => ({ isAuthResolved: false, user: null, account: null }));
  const runExclusive = pLimit(1);
  let isSignOutRequested = false;
  const deletion = await createAccountDeletion(appServices, {
    store,
    signOut,
    syncAccountServices,
  });

  async function switchAccount(signedInUid) {
    // An account that is being deleted has no running services, so it records and uploads nothing.
    const uid = deletion.isDeleting(signedInUid) ? null : signedInUid;
    const { account } = store.getState();
    if ((account?.uid ?? null) === uid) return;
    if (account) {
      if (!deletion.isDeleting(account.uid))
        await account.recorder.finishActivity().catch(console.warn);
      store.setState({ account: null });
      await account.dispose();
      // Tracking is still on if `finishActivity` failed.
      await locationTracker.stopTracking().catch(console.warn);
      await storage.removeItems([LAST_UID_KEY]).catch(uiEvents.reportStorageFull);
    }
    if (uid) {
      await storage.setItem(LAST_UID_KEY, uid).catch(uiEvents.reportStorageFull);
      const nextAccount = await createAccountServices(appServices, uid);
      deletion.watchRemoteDeletion(nextAccount);
      store.setState({ account: nextAccount });
    }
  }

  const setUser = (user) =>
    runExclusive(async () => {
      const { account } = store.getState();
      await switchAccount(user?.uid ?? null);
      // Auth reports a deleted account and a changed password alike, so unsent data is kept.
      const isRevoked = account && !user && !isSignOutRequested;
      if (isRevoked && !hasUnsentData(account))
        await deleteDeviceData(drivers, account.uid).catch(console.warn);
      store.setState({ isAuthResolved: true, user });
    });

  /** Stops or restarts the signed-in user's services after `deletion.isDeleting` has changed. */
  function syncAccountServices() {
    return runExclusive(() => switchAccount(store.getState().user?.uid ?? null));
  }

  /** Finishes any recording. Pending uploads stay on the device under this account's prefix. */
  async function signOut() {
    isSignOutRequested = true;
    try {
      await auth.signOut();
      await setUser(null);
    } finally {
      isSignOutRequested = false;
    }
  }

  const lastUid = await storage.readRecord(LAST_UID_KEY);
  if (deletion.isDeleting(lastUid))
    await storage.removeItems([LAST_UID_KEY]).catch(uiEvents.reportStorageFull);
  await switchAccount(lastUid);
  if (!store.getState().account) await locationTracker.stopTracking().catch(console.warn);
  auth.onUserChange((user) => setUser(user).catch(console.error));

  return { store, signOut, deletion };
}
