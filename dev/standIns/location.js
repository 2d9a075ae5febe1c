import { bearingDeg, distanceM } from '../../functions/game/geo.js';
import { answerPermissionPrompt } from '../simulator/device.js';

const APPROXIMATE_ACCURACY_M = 2000;
const PERMISSION_KEYS = { foreground: 'locationPermission', background: 'backgroundPermission' };

export function createLocationStandIn({ device, gps, outputLog }) {
  let isTaskRunning = false;

  const subscribeWhile = (isDelivering, listener) =>
    gps.onFixes((fixes) => {
      const { locationPermission, hasGpsFixes, isPrecise, receiverClockErrorMs } =
        device.getState();
      if (locationPermission !== 'granted' || !hasGpsFixes || !isDelivering()) return undefined;
      return listener(
        fixes.map((fix) => ({
          ...fix,
          t: fix.t + receiverClockErrorMs,
          accuracyM: isPrecise ? fix.accuracyM : APPROXIMATE_ACCURACY_M,
        })),
      );
    });

  return {
    async getPermissions() {
      const { locationPermission, backgroundPermission, isPrecise } = device.getState();
      return {
        foreground: locationPermission,
        background: backgroundPermission,
        isPrecise,
        servicesEnabled: true,
      };
    },
    requestPermission: async (kind) => answerPermissionPrompt(device, PERMISSION_KEYS[kind]),
    openServicesSettings: async () =>
      outputLog.addEntry({ kind: 'system', text: 'Opened the location settings' }),
    async watchPosition(listener) {
      const unsubscribe = subscribeWhile(() => device.getState().isAppActive, listener);
      gps.emitCurrentPosition();
      return unsubscribe;
    },
    async startBackgroundTask() {
      if (!device.getState().isAppActive)
        throw new Error('A foreground service cannot start while the app is in the background.');
      isTaskRunning = true;
    },
    async stopBackgroundTask() {
      isTaskRunning = false;
    },
    // The stand-in defers no fix, so it has none that is newer than the last one delivered.
    getLastFix: async () => null,
    isBackgroundTaskRegistered: async () => isTaskRunning,
    onBackgroundFixes: (listener) => subscribeWhile(() => isTaskRunning, listener),
  };
}

/** Reports the direction of the simulated movement as the heading. */
export const createCompassStandIn = ({ gps }) => ({
  async watchHeading(listener) {
    let previousPosition = gps.getPosition();
    listener(0);
    return gps.onFixes((fixes) => {
      const position = fixes.at(-1);
      if (distanceM(previousPosition, position) > 0.5)
        listener(bearingDeg(previousPosition, position));
      previousPosition = position;
    });
  },
});
