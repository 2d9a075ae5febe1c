const NEVER_SETTLES = new Promise(() => {});

/** One run of the app. After `kill`, its driver calls have no effect and never settle. */
export function createProcess() {
  const unsubscribers = [];
  let resolveExit;
  const exitPromise = new Promise((resolve) => (resolveExit = resolve));

  const appProcess = {
    isAlive: true,
    /** The process is killed at the driver call that follows this many more calls. */
    remainingCallCount: Infinity,

    kill() {
      appProcess.isAlive = false;
      for (const unsubscribe of unsubscribers) unsubscribe();
      resolveExit();
    },

    /** Resolves with `promise`, or with undefined when the process is killed first. */
    raceWithExit: (promise) => Promise.race([promise, exitPromise]),

    /** Keeps `listener` in the set `listeners` until it unsubscribes or the process is killed. */
    addListener(listeners, listener) {
      const unsubscribe = () => void listeners.delete(listener);
      if (appProcess.isAlive) listeners.add(listener);
      unsubscribers.push(unsubscribe);
      return unsubscribe;
    },

    /** Makes each of `methods` asynchronous and binds it to the lifetime of the process. */
    wrapMethods: (methods) =>
      Object.fromEntries(Object.entries(methods).map(([name, fn]) => [name, wrapMethod(fn)])),
  };

  function wrapMethod(method) {
    return async (...args) => {
      appProcess.remainingCallCount -= 1;
      if (appProcess.remainingCallCount < 0) appProcess.kill();
      if (!appProcess.isAlive) return NEVER_SETTLES;
      try {
        return await method(...args);
      } finally {
        if (!appProcess.isAlive) await NEVER_SETTLES;
      }
    };
  }

  return appProcess;
}

export const callListeners = (listeners, value) =>
  Promise.all([...listeners].map((listener) => listener(value)));
