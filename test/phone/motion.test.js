import { AppState, Platform } from 'react-native';

import { motion } from '../../drivers/motion.js';
import { MOTION_TYPES } from '../../functions/game/movement/motion.js';
import { getNativeModule } from './support/nativeModules.js';

const nativeLocation = getNativeModule('ExpoLocation');
nativeLocation.watchMotionActivityImplAsync = jest.fn(async () => {});
nativeLocation.requestMotionActivityPermissionsAsync = jest.fn();

/** `confidenceByType` lists the detected types, with expo-location's confidences of 0 to 2. */
function emitActivity(confidenceByType) {
  const [watchId] = nativeLocation.watchMotionActivityImplAsync.mock.lastCall;
  const activities = Object.fromEntries(
    MOTION_TYPES.map((type) => [
      type,
      { detected: type in confidenceByType, confidence: confidenceByType[type] ?? 0 },
    ]),
  );
  nativeLocation.emit('Expo.motionActivityChanged', { watchId, activity: { activities } });
}

test.each([
  [{ cycling: 1 }, { type: 'cycling', confidence: 'medium' }],
  [
    { stationary: 2, automotive: 2 },
    { type: 'automotive', confidence: 'high' },
  ],
  [
    { automotive: 1, walking: 2 },
    { type: 'walking', confidence: 'high' },
  ],
  [{}, { type: 'unknown', confidence: 'low' }],
])('the detected types %j give the reading %j', async (confidenceByType, expectedReading) => {
  const listener = jest.fn();
  const stopWatch = await motion.watchMotion(listener, jest.fn());

  emitActivity(confidenceByType);
  await stopWatch();

  expect(listener.mock.calls).toEqual([[expectedReading]]);
});

test('the watch is restarted in the background on Android only, and none is left running', async () => {
  const stopWatch = await motion.watchMotion(jest.fn(), jest.fn());
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  await emitState('background');
  await stopWatch();

  const watchCalls = nativeLocation.watchMotionActivityImplAsync.mock.calls;
  expect(watchCalls).toHaveLength(Platform.OS === 'android' ? 2 : 1);
  expect(nativeLocation.removeWatchAsync.mock.calls).toEqual(watchCalls);
});

test('a refusal that cannot be asked again is blocked', async () => {
  nativeLocation.requestMotionActivityPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });

  expect(await motion.requestPermission()).toBe('blocked');
});
