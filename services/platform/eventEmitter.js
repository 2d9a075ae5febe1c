/** A single event. `emit` calls every listener, even when one throws, and awaits them. */
export function createEventEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args) => Promise.all([...listeners].map(async (listener) => listener(...args))),
  };
}
