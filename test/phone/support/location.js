import { Platform } from 'react-native';

import { getNativeModule } from './nativeModules.js';

export const GRANTED_RESPONSE = { granted: true, canAskAgain: true };

export function grantLocationPermissions({ isPrecise = true } = {}) {
  const nativeLocation = getNativeModule('ExpoLocation');
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({
    ...GRANTED_RESPONSE,
    ...Platform.select({
      ios: { ios: { accuracy: isPrecise ? 'full' : 'reduced' } },
      android: { android: { accuracy: isPrecise ? 'fine' : 'coarse' } },
    }),
  });
  nativeLocation.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
}

export const createNativeLocation = ({
  timestamp = 1_800_000_000_000,
  mocked,
  ...coords
} = {}) => ({
  timestamp,
  mocked,
  coords: { latitude: 48.137, longitude: 11.575, accuracy: 5, speed: 1.4, ...coords },
});

/** Fires the task as the OS does. Resolves when the app reports that the task has finished. */
export function executeTask(taskName, { data = null, error = null }) {
  const taskManager = getNativeModule('ExpoTaskManager');
  return new Promise((resolve) => {
    taskManager.notifyTaskFinishedAsync.mockImplementationOnce(resolve);
    taskManager.emit(taskManager.EVENT_NAME, { data, error, executionInfo: { taskName } });
  });
}
