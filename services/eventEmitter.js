/** A single event. `emit` resolves after every listener has resolved. */
export function createEventEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args) => Promise.all([...listeners].map((listener) => listener(...args))),
  };
}
