import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { createFirebaseDrivers } from '../../drivers/firebase/index.js';
import { Refusal } from '../../functions/game/refusals/index.js';
import { HOST, PORTS, PROJECT, urlOf } from '../addresses.js';
import { subscribeToKey } from '../localStore.js';

function connectToEmulators() {
  const app = initializeApp({ projectId: PROJECT, apiKey: 'emulator' });
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, urlOf('auth'), { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, HOST, PORTS.functions);
  return { auth, firestore, functions };
}

/** The real Firebase drivers on the emulators, cut off while the simulated device is offline. */
export function createEmulatorDrivers({ device, clock }) {
  const instances = connectToEmulators();
  const { auth, database, server } = createFirebaseDrivers(instances);
  const { onUserChange, signOut, ...networkAuthMethods } = auth;

  const requireNetwork =
    (request) =>
    async (...args) => {
      if (!device.getState().isOnline) throw new Refusal('unreachable');
      await clock.syncWithServer();
      return request(...args);
    };

  // The app itself calls database.restartConnection when the device is back online.
  function disconnectIfOffline(isOnline) {
    if (!isOnline) disableNetwork(instances.firestore);
  }
  disconnectIfOffline(device.getState().isOnline);
  subscribeToKey(device, 'isOnline', disconnectIfOffline);

  return {
    auth: {
      onUserChange,
      signOut,
      ...Object.fromEntries(
        Object.entries(networkAuthMethods).map(([name, method]) => [name, requireNetwork(method)]),
      ),
    },
    database: { ...database, updateDocument: requireNetwork(database.updateDocument) },
    server: { callFunction: requireNetwork(server.callFunction) },
  };
}
