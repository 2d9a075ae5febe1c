import { Refusal } from '../../functions/game/refusals/index.js';
import { DAY_MS } from '../../functions/game/rules.js';
import { getLanguage } from '../../i18n/index.js';
import { createPersistedStore } from '../platform/persistedStore.js';
import { createDeviceStorage } from '../platform/scopedStorage.js';

const PENDING_CHANGE_MS = 7 * DAY_MS;

/**
 * Changes the password or the e-mail address. Auth ends the session when the link to a new address
 * is opened, or if the response to a password change is lost. The pending change tells the session
 * that this device caused that, so the account's data is kept for the next sign-in.
 */
export async function createCredentialService({ drivers, uiEvents }, sessionStore) {
  const { auth, clock } = drivers;
  const { storage } = createDeviceStorage(drivers);
  const store = await createPersistedStore({ storage, uiEvents }, 'credential-change', {
    change: null,
  });

  /** Returns `{ uid, newEmail, expiresAt }` or null. `newEmail` is null for a password change. */
  function getPendingChange() {
    const { change } = store.getState();
    return change?.expiresAt > clock.getTimeMs() ? change : null;
  }

  function setPendingChange(uid, newEmail) {
    store.setState({ change: { uid, newEmail, expiresAt: clock.getTimeMs() + PENDING_CHANGE_MS } });
  }

  function clearPendingChange() {
    if (store.getState().change) store.setState({ change: null });
  }

  /** The user can sign out or switch accounts during a stalled request. */
  function assertSignedIn(uid) {
    if (sessionStore.getState().user?.uid !== uid) throw new Refusal('signed-out');
  }

  /** Resolves to the uid of the verified account. */
  async function verifyPassword(password) {
    const { uid } = sessionStore.getState().user;
    try {
      await auth.reauthenticateWithPassword(password);
    } catch (error) {
      throw error.reason === 'wrong-credentials' ? new Refusal('wrong-password') : error;
    }
    assertSignedIn(uid);
    return uid;
  }

  function clearPasswordChange(uid) {
    const change = getPendingChange();
    if (change?.uid === uid && !change.newEmail) clearPendingChange();
  }

  async function changePassword({ password, newPassword }) {
    const uid = await verifyPassword(password);
    if (!getPendingChange()?.newEmail) setPendingChange(uid, null);
    try {
      await auth.updatePassword(newPassword);
    } catch (error) {
      // After a passing error, the password may have changed.
      if (!error.passing) clearPasswordChange(uid);
      throw error;
    }
    clearPasswordChange(uid);
  }

  async function requestEmailChange({ password, newEmail }) {
    const uid = await verifyPassword(password);
    await auth.sendEmailChangeLink(newEmail, getLanguage());
    assertSignedIn(uid);
    setPendingChange(uid, newEmail);
  }

  /** Detects that a link in a mail has been opened. Auth sends no event for it. */
  async function reloadUser() {
    if (!sessionStore.getState().user) return;
    const user = await auth.reloadUser();
    if (sessionStore.getState().user?.uid === user.uid) sessionStore.setState({ user });
  }

  // An expired change must not leave its address on the device.
  if (!getPendingChange()) clearPendingChange();

  return {
    store,
    getPendingChange,
    clearPendingChange,
    changePassword,
    requestEmailChange,
    reloadUser,
  };
}
