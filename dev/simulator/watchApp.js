import { createStore } from 'zustand/vanilla';

const PROTOCOL_VERSION = 1;

/** The simulated watch's state. Like the native apps, it knows the phone only through JSON messages. */
export function createWatchApp({ transport, clock, outputLog }) {
  const store = createStore(() => ({ snapshot: null, refusal: null, newDiscovery: null }));
  const seenDiscoveryIds = new Set();

  function applySnapshot(snapshot) {
    const isFirstSnapshot = !store.getState().snapshot;
    const discovery = snapshot.activity?.discovery;
    if (snapshot.state !== store.getState().snapshot?.state) store.setState({ refusal: null });
    store.setState({ snapshot });
    if (!discovery) {
      store.setState({ newDiscovery: null });
      seenDiscoveryIds.clear();
    } else if (!seenDiscoveryIds.has(discovery.id)) {
      seenDiscoveryIds.add(discovery.id);
      if (isFirstSnapshot) return;
      store.setState({ newDiscovery: discovery });
      outputLog.addEntry({ kind: 'haptic', text: 'watch: discovery' });
    }
  }

  function handleTransportChange({ snapshotJson }, previousState) {
    if (snapshotJson && snapshotJson !== previousState?.snapshotJson)
      applySnapshot(JSON.parse(snapshotJson));
  }

  async function sendCommand(type) {
    const command = {
      version: PROTOCOL_VERSION,
      id: crypto.randomUUID(),
      type,
      sentAt: Math.round(clock.getTimeMs()),
      activityId: store.getState().snapshot.activity?.id ?? null,
    };
    const { refusal, snapshot } = JSON.parse(await transport.sendCommand(JSON.stringify(command)));
    applySnapshot(snapshot);
    store.setState({ refusal });
  }

  transport.store.subscribe(handleTransportChange);
  handleTransportChange(transport.store.getState());
  return { store, sendCommand };
}
