import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  verifyBeforeUpdateEmail,
} from 'firebase/auth';

import { Refusal } from '../../functions/game/refusals/index.js';

// The first three codes share a reason so that a response never reveals whether an address exists.
const REASON_BY_ERROR_CODE = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/invalid-email': 'invalid-email',
  'auth/invalid-new-email': 'invalid-email',
  'auth/email-already-in-use': 'email-in-use',
  'auth/account-exists-with-different-credential': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/user-disabled': 'account-disabled',
  'auth/user-mismatch': 'account-mismatch',
  'auth/user-token-expired': 'signed-out',
  'auth/too-many-requests': 'too-many-requests',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
};

function throwAsRefusal(error) {
  throw new Refusal(REASON_BY_ERROR_CODE[error.code] ?? 'server-error', { authCode: error.code });
}

// For a provider, this code means a rejected token, not a wrong e-mail address or password.
function throwAsProviderRefusal(error) {
  if (error.code === 'auth/invalid-credential')
    throw new Refusal('sign-in-failed', { authCode: error.code });
  throwAsRefusal(error);
}

const toFirebaseCredential = ({ providerId, idToken, rawNonce }) =>
  new OAuthProvider(providerId).credential({ idToken, rawNonce });

const toUser = ({ uid, email, emailVerified, providerData }) => ({
  uid,
  email,
  isEmailVerified: emailVerified,
  providerIds: providerData.map(({ providerId }) => providerId),
});

export function createAuthDriver(auth) {
  const reauthenticateUser = (credential) =>
    reauthenticateWithCredential(auth.currentUser, credential);

  /**
   * `ignoredCode` would reveal whether an address has an account. A project with enumeration
   * protection reports success in its place, so every project behaves like one.
   */
  async function sendMail(language, sendRequest, ignoredCode) {
    // Selects the language of the mail and of the page that it links to.
    auth.languageCode = language;
    try {
      await sendRequest();
    } catch (error) {
      if (!ignoredCode || error.code !== ignoredCode) throwAsRefusal(error);
    }
  }

  return {
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(user && toUser(user))),
    signInWithEmail: (email, password) =>
      signInWithEmailAndPassword(auth, email, password).catch(throwAsRefusal),
    signUpWithEmail: (email, password) =>
      createUserWithEmailAndPassword(auth, email, password).catch(throwAsRefusal),
    signInWithProvider: (credential) =>
      signInWithCredential(auth, toFirebaseCredential(credential)).catch(throwAsProviderRefusal),
    reauthenticateWithPassword: (password) =>
      reauthenticateUser(EmailAuthProvider.credential(auth.currentUser.email, password)).catch(
        throwAsRefusal,
      ),
    reauthenticateWithProvider: (credential) =>
      reauthenticateUser(toFirebaseCredential(credential)).catch(throwAsProviderRefusal),
    signOut: () => signOut(auth),
    // The response has new tokens, so this device stays signed in.
    updatePassword: (password) => updatePassword(auth.currentUser, password).catch(throwAsRefusal),
    sendPasswordReset: (email, language) =>
      sendMail(language, () => sendPasswordResetEmail(auth, email), 'auth/user-not-found'),
    sendEmailVerification: (language) =>
      sendMail(language, () => sendEmailVerification(auth.currentUser)),
    // Enumeration protection disables `updateEmail`.
    sendEmailChangeLink: (email, language) =>
      sendMail(
        language,
        () => verifyBeforeUpdateEmail(auth.currentUser, email),
        'auth/email-already-in-use',
      ),

    // `onUserChange` fires only when the uid changes.
    async reloadUser() {
      const user = auth.currentUser;
      await reload(user).catch(throwAsRefusal);
      return toUser(user);
    },
  };
}
