import { clock as systemClock } from '../../drivers/clock.js';
import { askLauncher } from '../askLauncher.js';
import { createLocalStore, subscribeToKey } from '../localStore.js';

/** Real time plus a monotonically increasing offset, shared with the dev server through the launcher. */
export function createClockStandIn(initialOffsetMs) {
  const store = createLocalStore('clock', { offsetMs: 0 });
  const raiseOffset = (offsetMs) =>
    store.setState({ offsetMs: Math.max(offsetMs, store.getState().offsetMs) });
  raiseOffset(initialOffsetMs);

  return {
    ...systemClock,
    getTimeMs: () => Date.now() + store.getState().offsetMs,
    advanceTo: (timeMs) => raiseOffset(timeMs - Date.now()),
    async syncWithServer() {
      const { lead } = await askLauncher('/clock', { lead: store.getState().offsetMs });
      raiseOffset(lead);
    },
  };
}

/** The clock that the app reads, which the dev panel can set wrong. */
export const createPhoneClockStandIn = ({ clock, device }) => ({
  ...clock,
  getTimeMs: () => clock.getTimeMs() + device.getState().phoneClockErrorMs,
});

export const createUptimeStandIn = ({ clock, device }) => ({
  onClockChange: (listener) => subscribeToKey(device, 'phoneClockErrorMs', () => listener()),
  getUptimeMs: clock.getTimeMs,
  getBootId: () => 'browser',
});
