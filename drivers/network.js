import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { logErrorAs } from '../services/diagnostics/log.js';

export const network = {
  onOnlineChange(listener) {
    let isInitialStateStale = false;
    // `isConnected` is also true behind a captive portal on Android.
    const reportState = ({ isInternetReachable }) => listener(isInternetReachable);

    const subscription = addNetworkStateListener((state) => {
      isInitialStateStale = true;
      reportState(state);
    });
    getNetworkStateAsync()
      .then((state) => {
        if (!isInitialStateStale) reportState(state);
      })
      .catch(logErrorAs('network-state-failed'));

    return () => {
      isInitialStateStale = true;
      subscription.remove();
    };
  },
};
