import { createStore } from 'zustand/vanilla';

/**
 * The phone's watch driver, plus `transport`, the watch's end of the connection. As on both
 * platforms, a command fails while out of range, and the latest snapshot is delivered on reconnect.
 */
export function createWatchStandIn() {
  const store = createStore(() => ({ isInRange: true, snapshotJson: null }));
  let publishedJson = null;
  let handleCommand = null;

  return {
    onCommand(handler) {
      handleCommand = handler;
      return () => {
        handleCommand = null;
      };
    },

    async publishSnapshot(json) {
      publishedJson = json;
      if (store.getState().isInRange) store.setState({ snapshotJson: json });
    },

    transport: {
      /** `snapshotJson` is the last snapshot that reached the watch. */
      store,
      setInRange: (isInRange) =>
        store.setState(isInRange ? { isInRange, snapshotJson: publishedJson } : { isInRange }),
      async sendCommand(json) {
        if (!store.getState().isInRange) throw new Error('The phone is unreachable.');
        return handleCommand(json);
      },
    },
  };
}
