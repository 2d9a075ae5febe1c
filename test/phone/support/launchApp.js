import { setLogLevel } from 'firebase/firestore';
import { AppRegistry, AppState } from 'react-native';

import { REQUIRED_SETTINGS } from '../../support/phoneSettings.js';
import { GRANTED_RESPONSE, grantLocationPermissions } from './location.js';
import { getNativeModule } from './nativeModules.js';

// Firestore's transport. A request that never completes is what a phone without signal sees.
class OfflineXmlHttpRequest {
  open = jest.fn();
  setRequestHeader = jest.fn();
  send = jest.fn();
  abort = jest.fn();
}

function disconnectNetwork() {
  setLogLevel('silent');
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  globalThis.XMLHttpRequest = OfflineXmlHttpRequest;
  getNativeModule('ExpoNetwork').getNetworkStateAsync.mockResolvedValue({
    isInternetReachable: false,
  });
}

/** Loads index.js on an offline phone and returns the root component, which is not mounted. */
export function launchApp({ appState }) {
  Object.assign(process.env, REQUIRED_SETTINGS);
  AppState.currentState = appState;
  disconnectNetwork();
  grantLocationPermissions();
  getNativeModule('ExpoNotificationPermissionsModule').getPermissionsAsync.mockResolvedValue(
    GRANTED_RESPONSE,
  );
  getNativeModule('ExpoNotificationScheduler').getAllScheduledNotificationsAsync.mockResolvedValue(
    [],
  );
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../../index.js');

  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}
