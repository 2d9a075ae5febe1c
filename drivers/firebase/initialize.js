import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Creates the phone's Firebase SDK instances. The sign-in persists across restarts. */
export function initializeFirebase({ apiKey, projectId, appId, functionsAddress }) {
  const app = initializeApp({ apiKey, projectId, appId });
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsAddress),
  };
}
