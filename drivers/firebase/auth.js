import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { Refusal } from '../../functions/game/refusals/index.js';

// The first three codes share a reason so that a response never reveals whether an address exists.
const REASON_BY_ERROR_CODE = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/invalid-email': 'invalid-email',
  'auth/email-already-in-use': 'email-in-use',
  'auth/account-exists-with-different-credential': 'email-in-use',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/user-disabled': 'account-disabled',
  'auth/user-mismatch': 'account-mismatch',
  'auth/too-many-requests': 'too-many-requests',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
};

function throwAsRefusal(error) {
  throw new Refusal(REASON_BY_ERROR_CODE[error.code] ?? 'sign-in-failed', { authCode: error.code });
}

// For a provider, this code means a rejected token, not a wrong e-mail address or password.
function throwAsProviderRefusal(error) {
  if (error.code === 'auth/invalid-credential')
    throw new Refusal('sign-in-failed', { authCode: error.code });
  throwAsRefusal(error);
}

const toFirebaseCredential = ({ providerId, idToken, rawNonce }) =>
  new OAuthProvider(providerId).credential({ idToken, rawNonce });

const toUser = ({ uid, email, providerData }) => ({
  uid,
  email,
  providerIds: providerData.map(({ providerId }) => providerId),
});

export function createAuthDriver(auth) {
  const reauthenticateUser = (credential) =>
    reauthenticateWithCredential(auth.currentUser, credential).catch(throwAsRefusal);

  return {
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(user && toUser(user))),
    signInWithEmail: (email, password) =>
      signInWithEmailAndPassword(auth, email, password).catch(throwAsRefusal),
    signUpWithEmail: (email, password) =>
      createUserWithEmailAndPassword(auth, email, password).catch(throwAsRefusal),
    signInWithProvider: (credential) =>
      signInWithCredential(auth, toFirebaseCredential(credential)).catch(throwAsProviderRefusal),
    reauthenticateWithPassword: (password) =>
      reauthenticateUser(EmailAuthProvider.credential(auth.currentUser.email, password)),
    reauthenticateWithProvider: (credential) =>
      reauthenticateUser(toFirebaseCredential(credential)),
    signOut: () => signOut(auth),

    async sendPasswordReset(email, language) {
      // Selects the language of the mail and of the page that it links to.
      auth.languageCode = language;
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        if (error.code !== 'auth/user-not-found') throwAsRefusal(error);
      }
    },
  };
}
