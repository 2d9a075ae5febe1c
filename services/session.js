import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { createAccountServices } from './account.js';
import { createAccountDeletion } from './accountDeletion.js';
import { STORAGE_FORMAT_VERSION } from './scopedStorage.js';

const LAST_UID_KEY = `${STORAGE_FORMAT_VERSION}/last-uid`;

/**
 * Tracks the signed-in `user` and its `account` services. The last account is loaded before Firebase
 * Auth responds, because Auth can take 60 s to time out offline and the recorder cannot wait.
 */
export async function createSession(appServices) {
  const { drivers, locationTracker, uiEvents } = appServices;
  const { auth, storage } = drivers;
  const store = createStore(() => ({ isAuthResolved: false, user: null, account: null }));
  const runExclusive = pLimit(1);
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
      store.setState({ account: await createAccountServices(appServices, uid) });
    }
  }

  const setUser = (user) =>
    runExclusive(async () => {
      await switchAccount(user?.uid ?? null);
      store.setState({ isAuthResolved: true, user });
    });

  /** Stops or restarts the signed-in user's services after `deletion.isDeleting` has changed. */
  function syncAccountServices() {
    return runExclusive(() => switchAccount(store.getState().user?.uid ?? null));
  }

  /** Finishes any recording. Pending uploads stay on the device under this account's prefix. */
  async function signOut() {
    await auth.signOut();
    await setUser(null);
  }

  const lastUid = await storage.getItem(LAST_UID_KEY);
  if (deletion.isDeleting(lastUid))
    await storage.removeItems([LAST_UID_KEY]).catch(uiEvents.reportStorageFull);
  await switchAccount(lastUid);
  if (!store.getState().account) await locationTracker.stopTracking().catch(console.warn);
  auth.onUserChange((user) => setUser(user).catch(console.error));

  return { store, signOut, deletion };
}
