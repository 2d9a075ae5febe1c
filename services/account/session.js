import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { logErrorAs } from '../diagnostics/log.js';
import { createDeviceStorage } from '../platform/scopedStorage.js';
import { createCredentialService } from './credentials.js';
import { createAccountDeletion } from './deletion.js';
import { createAccountServices } from './index.js';
import { createRevocationState } from './revocation.js';
import { purgeSharedData, purgeSignedOutAccounts } from './signedOutData.js';

const LAST_UID_KEY = 'last-uid';

const hasActivity = (account) => account.recorder.store.getState().status !== 'idle';

/**
 * Tracks the signed-in `user` and its `account` services. The last account is loaded before Firebase
 * Auth responds, because Auth can take 60 s to time out offline and the recorder cannot wait.
 * `unsentCount` is the number of activities and photos that signed-out accounts left on the device.
 */
export async function createSession(appServices) {
  const { drivers, locationTracker, uiEvents } = appServices;
  const { auth } = drivers;
  const { storage } = createDeviceStorage(drivers);
  const store = createStore(() => ({
    isAuthResolved: false,
    user: null,
    account: null,
    unsentCount: 0,
  }));
  const runExclusive = pLimit(1);
  let isSignOutRequested = false;
  const revocation = await createRevocationState(drivers);
  const credentials = await createCredentialService(appServices, store);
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
        await account.recorder.finishActivity().catch(logErrorAs('finish-at-sign-out-failed'));
      store.setState({ account: null });
      await account.dispose();
      // Tracking is still on if `finishActivity` failed.
      await locationTracker.stopTracking().catch(logErrorAs('location-stop-failed'));
      await storage.removeItems([LAST_UID_KEY]).catch(uiEvents.reportStorageFull);
    }
    if (uid) {
      await storage.setItem(LAST_UID_KEY, uid).catch(uiEvents.reportStorageFull);
      const nextAccount = await createAccountServices(appServices, uid);
      deletion.watchRemoteDeletion(nextAccount);
      nextAccount.addCleanup(nextAccount.recorder.store.subscribe(endRevokedSession));
      store.setState({ account: nextAccount });
    }
  }

  async function purgeAccounts(options) {
    const signedInUid = store.getState().user?.uid ?? credentials.getPendingChange()?.uid;
    const unsentCount = await purgeSignedOutAccounts(drivers, { ...options, signedInUid });
    store.setState({ unsentCount });
  }

  const setUser = (user) =>
    runExclusive(async () => {
      const { account } = store.getState();
      const previousUid = account?.uid ?? credentials.getPendingChange()?.uid;
      const isNewSignIn = user && user.uid !== account?.uid;
      if (isNewSignIn || isSignOutRequested) credentials.clearPendingChange();
      if (user || isSignOutRequested) await revocation.clearRevocation();
      else if (account) await revocation.markRevoked({ isRecording: hasActivity(account) });
      // Recording needs no session, so a revoked account stays open until its activity ends.
      if (account && revocation.store.getState().isRevoked && hasActivity(account)) {
        store.setState({ isAuthResolved: true, user });
        return;
      }

      if (!user || (previousUid && previousUid !== user.uid)) {
        await switchAccount(null);
        if (!credentials.getPendingChange())
          await purgeSharedData(appServices).catch(logErrorAs('purge-failed'));
      }
      await switchAccount(user?.uid ?? null);
      store.setState({ isAuthResolved: true, user });
      // Also runs at launch, which completes a purge that a kill interrupted.
      const options = { previousUid, shouldKeepUnsent: true };
      await purgeAccounts(options).catch(logErrorAs('purge-failed'));
    });

  const handleUserChange = (user) => setUser(user).catch(logErrorAs('session-change-failed'));
  const deleteUnsentData = () => runExclusive(purgeAccounts, { shouldKeepUnsent: false });

  function endRevokedSession({ status }) {
    const { isAuthResolved, user } = store.getState();
    const { isRevoked } = revocation.store.getState();
    if (status === 'idle' && isRevoked && isAuthResolved && !user) handleUserChange(null);
  }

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
  if (!store.getState().account)
    await locationTracker.stopTracking().catch(logErrorAs('location-stop-failed'));
  auth.onUserChange(handleUserChange);

  return {
    store,
    revocationStore: revocation.store,
    signOut,
    deleteUnsentData,
    deletion,
    credentials,
  };
}
