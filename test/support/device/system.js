import { callListeners } from './process.js';

export function createFakeAppState() {
  const listeners = new Set();
  const appState = {
    isActive: true,
    settingsOpenCount: 0,
    /** How often a timer or the location task has run JavaScript off screen. */
    wakeUpCount: 0,
    /** Callbacks of timers that came due while Android had suspended them. */
    suspendedCallbacks: [],
    resumeTimers() {
      for (const callback of appState.suspendedCallbacks.splice(0)) callback();
    },
    setActive(isActive) {
      appState.isActive = isActive;
      callListeners(listeners, isActive);
      if (isActive) appState.resumeTimers();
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

export function createFakeLocale({
  locales = [{ language: 'en', region: 'GB', usesMiles: false }],
}) {
  const locale = { locales, createDriver: () => ({ listLocales: () => locale.locales }) };
  return locale;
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
    passwordUpdateError: null,
    reauthenticationPromise: null,
    credentialChangePromise: null,
    setUid(value) {
      auth.uid = value;
      callListeners(listeners, getUser());
    },
    createDriver: (appProcess) => ({
      onUserChange(listener) {
        if (!auth.isStalled) queueMicrotask(() => listener(getUser()));
        return appProcess.addListener(listeners, listener);
      },
      ...appProcess.wrapMethods({
        signOut: () => auth.setUid(null),
        reauthenticateWithPassword: () => auth.reauthenticationPromise,
        sendEmailChangeLink: () => auth.credentialChangePromise,
        updatePassword() {
          if (auth.passwordUpdateError) throw auth.passwordUpdateError;
          return auth.credentialChangePromise;
        },
      }),
    }),
  };
  return auth;
}

/** `isScheduled` outlives the process. `device.runBackgroundSync` runs the task. */
export function createFakeBackgroundSync() {
  const backgroundSync = {
    isScheduled: false,
    handleRun: null,
    createDriver: (appProcess) => ({
      setTaskHandler: (handler) => void (backgroundSync.handleRun = handler),
      ...appProcess.wrapMethods({
        setTaskScheduled: (isScheduled) => void (backgroundSync.isScheduled = isScheduled),
      }),
    }),
  };
  return backgroundSync;
}
