import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { Refusal } from '../../functions/game/refusals/index.js';
import { logError, logErrorAs } from '../diagnostics/log.js';
import { createAccountStorage, createDeviceStorage } from '../platform/scopedStorage.js';

const PENDING_REQUEST_KEY = 'pending-deletion';

/** Uses a callable, because a snapshot that predates createProfile also reports a null profile. */
async function isProfileDeleted(callFunction) {
  try {
    await callFunction('exportAccountSummary', {});
    return false;
  } catch (error) {
    return error.reason === 'no-profile';
  }
}

/**
 * Deletes an account on the server, then on the device. `pendingRequest` is persisted before it is
 * sent and removed last, so the deletion resumes after a lost response or a terminated process.
 * `outcome` is then 'deleted', 'deleted-without-apple-revocation' or 'unconfirmed'. A request that
 * the server refuses stays pending with a `refusalReason`, until the user repeats or cancels it.
 */
export async function createAccountDeletion({ drivers, connectivity }, session) {
  const { server, ids } = drivers;
  const { storage } = createDeviceStorage(drivers);
  const savedRequest = await storage.readRecord(PENDING_REQUEST_KEY);
  const store = createStore(() => ({
    pendingRequest: savedRequest,
    hasFailed: false,
    refusalReason: null,
    outcome: null,
  }));
  const runExclusive = pLimit(1);

  async function clearRequest(outcome) {
    await storage.removeItems([PENDING_REQUEST_KEY]);
    store.setState({ pendingRequest: null, refusalReason: null, outcome });
  }

  /** Resolves to the outcome of `request`. */
  async function sendRequest({ uid, input, hasAppleProvider, isDeletedRemotely }) {
    if (isDeletedRemotely) return 'deleted';
    // Auth signs out a user whom the server has deleted, and the request can then never be repeated.
    if (session.store.getState().user?.uid !== uid) return 'unconfirmed';
    const { applicationId } = drivers.appInfo;
    const response = await server.callFunction('deleteAccount', {
      ...input,
      applicationId,
      as: uid,
    });
    const needsAppleRevocation = hasAppleProvider && !response.isAppleTokenRevoked;
    return needsAppleRevocation ? 'deleted-without-apple-revocation' : 'deleted';
  }

  async function processRequest(request) {
    await session.syncAccountServices();
    const outcome = await sendRequest(request);
    await createAccountStorage(drivers, request.uid).deleteAllData();
    if (session.store.getState().user?.uid === request.uid) await session.signOut();
    await clearRequest(outcome);
  }

  const resumeDeletion = () =>
    runExclusive(async () => {
      const { pendingRequest, refusalReason } = store.getState();
      const { isAuthResolved, user } = session.store.getState();
      if (!pendingRequest || !isAuthResolved) return;
      // A refused request fails again until its user has reauthenticated.
      if (refusalReason && user?.uid === pendingRequest.uid) return;
      store.setState({ hasFailed: false });
      try {
        await processRequest(pendingRequest);
      } catch (error) {
        if (!(error instanceof Refusal)) logError('account-deletion-failed', error);
        const isFinal = error instanceof Refusal && !error.passing;
        store.setState(isFinal ? { refusalReason: error.reason } : { hasFailed: true });
      }
    });

  async function startDeletion(request) {
    try {
      await storage.setItem(PENDING_REQUEST_KEY, JSON.stringify(request));
    } catch {
      throw new Refusal('storage-full');
    }
    store.setState({ pendingRequest: request, refusalReason: null });
    await resumeDeletion();
  }

  /** Deletes the signed-in account. The user must have reauthenticated just before. */
  async function requestDeletion({ appleAuthorizationCode } = {}) {
    const { uid, providerIds } = session.store.getState().user;
    await startDeletion({
      uid,
      input: { requestId: ids.createUuid(), appleAuthorizationCode },
      hasAppleProvider: providerIds.includes('apple.com'),
    });
  }

  /** Replaces a refused request. Does nothing if it was cancelled during the reauthentication. */
  async function repeatDeletion(reauthentication) {
    if (store.getState().refusalReason) await requestDeletion(reauthentication);
  }

  /** Withdraws a refused request, and restarts the account's services. */
  async function cancelDeletion() {
    await clearRequest(null);
    await session.syncAccountServices();
  }

  /** Deletes this device's copy of `account` when another device deletes the account. */
  function watchRemoteDeletion({ uid, profile, callFunction, addCleanup }) {
    let previousProfile = profile.getData();

    async function handleProfileChange(currentProfile) {
      const wasRemoved = Boolean(previousProfile) && currentProfile === null;
      previousProfile = currentProfile;
      if (!wasRemoved) return;
      if (await isProfileDeleted(callFunction))
        await startDeletion({ uid, isDeletedRemotely: true }).catch(
          logErrorAs('account-deletion-failed'),
        );
    }

    addCleanup(profile.subscribe(handleProfileChange));
  }

  connectivity.onRetryTrigger(resumeDeletion);
  session.store.subscribe((state, previousState) => {
    const hasAuthChanged =
      state.user !== previousState.user || state.isAuthResolved !== previousState.isAuthResolved;
    if (hasAuthChanged) resumeDeletion();
  });

  return {
    store,
    requestDeletion,
    resumeDeletion,
    repeatDeletion,
    cancelDeletion,
    watchRemoteDeletion,
    isDeleting: (uid) => store.getState().pendingRequest?.uid === uid,
    dismissOutcome: () => store.setState({ outcome: null }),
  };
}
