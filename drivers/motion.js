import {
  getMotionActivityPermissionsAsync,
  requestMotionActivityPermissionsAsync,
  watchMotionActivityAsync,
} from 'expo-location';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';

import { MOTION_CONFIDENCES, MOTION_TYPES } from '../functions/game/movement/motion.js';
import { toPermissionStatus } from './permissionStatus.js';

/** Several types can be detected at once. At a red light iOS sets `automotive` and `stationary`. */
function toReading({ activities }) {
  const [type = 'unknown'] = MOTION_TYPES.filter((name) => activities[name].detected).sort(
    (a, b) => activities[b].confidence - activities[a].confidence,
  );
  return { type, confidence: MOTION_CONFIDENCES[activities[type].confidence] };
}

async function watchMotion(listener, onError) {
  const subscribe = () => watchMotionActivityAsync((activity) => listener(toReading(activity)));
  const runExclusive = pLimit(1);
  let subscription = await subscribe();

  // Android pauses a watch when the activity leaves the screen, but not one that starts afterwards.
  async function restartInBackground(appState) {
    if (Platform.OS !== 'android' || appState !== 'background') return;
    subscription.remove();
    subscription = await subscribe();
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    runExclusive(restartInBackground, appState).catch(onError),
  );
  return () => {
    appStateSubscription.remove();
    return runExclusive(() => subscription.remove());
  };
}

export const motion = {
  getPermission: () => getMotionActivityPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => requestMotionActivityPermissionsAsync().then(toPermissionStatus),
  watchMotion,
};
