import { callListeners } from './process.js';

export function createFakeAppState() {
  const listeners = new Set();
  const appState = {
    isActive: true,
    settingsOpenCount: 0,
    setActive(isActive) {
      appState.isActive = isActive;
      callListeners(listeners, isActive);
    },
    createDriver: (appProcess) => ({
      isActive: () => appState.isActive,
      onActiveChange: (listener) => appProcess.addListener(listeners, listener),
      ...appProcess.wrapMethods({
        openSystemSettings: () => void (appState.settingsOpenCount += 1),
      }),
    }),
  };
  return appState;
}

export function createFakeNetwork({ isOnline = true }) {
  const listeners = new Set();
  const network = {
    isOnline,
    /** When true, the device reports a connection on which no request ever completes. */
    isStalled: false,
    setOnline(value) {
      network.isOnline = value;
      callListeners(listeners, value);
    },
    createDriver: (appProcess) => ({
      onOnlineChange(listener) {
        queueMicrotask(() => listener(network.isOnline));
        return appProcess.addListener(listeners, listener);
      },
    }),
  };
  return network;
}

/** The signed-in `uid` outlives the process. While `isStalled`, a launch receives no user event. */
export function createFakeAuth({ uid }) {
  const listeners = new Set();
  const getUser = () =>
    auth.uid && { uid: auth.uid, email: `${auth.uid}@example.com`, providerIds: ['password'] };

  const auth = {
    uid,
    isStalled: false,
    setUid(value) {
      auth.uid = value;
      callListeners(listeners, getUser());
    },
    createDriver: (appProcess) => ({
      onUserChange(listener) {
        if (!auth.isStalled) queueMicrotask(() => listener(getUser()));
        return appProcess.addListener(listeners, listener);
      },
      ...appProcess.wrapMethods({ signOut: () => auth.setUid(null) }),
    }),
  };
  return auth;
}
