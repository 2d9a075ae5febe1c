import { Accuracy, ActivityType } from 'expo-location';
import { isTaskDefined } from 'expo-task-manager';
import { Platform } from 'react-native';

import { location } from '../../drivers/location.js';
import { setLogWriter } from '../../services/diagnostics/log.js';
import {
  createNativeLocation,
  executeTask,
  GRANTED_RESPONSE,
  grantLocationPermissions,
} from './support/location.js';
import { getNativeModule } from './support/nativeModules.js';

const TASK_NAME = 'record-activity';
const nativeLocation = getNativeModule('ExpoLocation');

async function deliverLocation(fields) {
  const listener = jest.fn();
  const unsubscribe = location.onBackgroundFixes(listener);
  await executeTask(TASK_NAME, { data: { locations: [createNativeLocation(fields)] } });
  unsubscribe();
  return listener.mock.lastCall[0];
}

describe('permissions', () => {
  beforeEach(() => grantLocationPermissions());

  test('full access is reported', async () => {
    expect(await location.getPermissions()).toEqual({
      foreground: 'granted',
      background: 'granted',
      isPrecise: true,
      servicesEnabled: true,
    });
  });

  test('approximate access is granted but not precise', async () => {
    grantLocationPermissions({ isPrecise: false });

    expect(await location.getPermissions()).toMatchObject({
      foreground: 'granted',
      isPrecise: false,
    });
  });

  test.each([
    [true, 'denied'],
    [false, 'blocked'],
  ])('a denial with canAskAgain %s is %s', async (canAskAgain, expectedStatus) => {
    nativeLocation.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    expect(await location.getPermissions()).toMatchObject({ background: expectedStatus });
  });

  test.each([
    ['foreground', 'requestForegroundPermissionsAsync'],
    ['background', 'requestBackgroundPermissionsAsync'],
  ])('requestPermission(%s) calls %s', async (kind, methodName) => {
    nativeLocation[methodName].mockResolvedValueOnce(GRANTED_RESPONSE);

    expect(await location.requestPermission(kind)).toBe('granted');
  });
});

describe('background task', () => {
  test('is defined at module load', () => {
    expect(isTaskDefined(TASK_NAME)).toBe(true);
  });

  test('starts with a foreground service, no distance filter and no automatic pause', async () => {
    await location.startBackgroundTask({ batchIntervalMs: 6000 });

    expect(nativeLocation.startLocationUpdatesAsync).toHaveBeenCalledWith(
      TASK_NAME,
      expect.objectContaining({
        accuracy: Accuracy.BestForNavigation,
        activityType: ActivityType.Fitness,
        deferredUpdatesInterval: 6000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
      }),
    );
  });

  test('stops by its name', async () => {
    await location.stopBackgroundTask();

    expect(nativeLocation.stopLocationUpdatesAsync).toHaveBeenCalledWith(TASK_NAME);
  });

  test('finishes only after its listeners resolve', async () => {
    let isSaved = false;
    const unsubscribe = location.onBackgroundFixes(async () => {
      await new Promise(setImmediate);
      isSaved = true;
    });

    await executeTask(TASK_NAME, { data: { locations: [createNativeLocation()] } });
    unsubscribe();

    expect(isSaved).toBe(true);
  });

  test('writes the code of a native error to the diagnostics log', async () => {
    jest.spyOn(console, 'warn').mockReturnValueOnce();
    const writeEntry = jest.fn();
    setLogWriter(writeEntry);

    await executeTask(TASK_NAME, { error: { code: 0, message: 'Location unknown' } });

    expect(writeEntry).toHaveBeenCalledWith('location-task-failed code=0');
  });
});

describe('fix conversion', () => {
  test('a native location becomes a fix with an integer timestamp', async () => {
    expect(await deliverLocation({ timestamp: 1000.6 })).toEqual([
      { t: 1001, lat: 48.137, lon: 11.575, accuracyM: 5, speedMs: 1.4, mocked: false },
    ]);
  });

  test('an unknown speed becomes null', async () => {
    const speed = Platform.select({ ios: -1, android: 0 });

    expect(await deliverLocation({ speed })).toMatchObject([{ speedMs: null }]);
  });

  test('an unknown accuracy becomes null', async () => {
    expect(await deliverLocation({ accuracy: 0 })).toMatchObject([{ accuracyM: null }]);
  });

  test('a location with a negative accuracy is dropped', async () => {
    expect(await deliverLocation({ accuracy: -1 })).toEqual([]);
  });

  test('the mocked flag is kept', async () => {
    expect(await deliverLocation({ mocked: true })).toMatchObject([{ mocked: true }]);
  });
});

test('watchPosition reports fixes until it is stopped', async () => {
  const listener = jest.fn();
  const stopWatching = await location.watchPosition(listener);
  const [watchId] = nativeLocation.watchPositionImplAsync.mock.lastCall;
  const emitLocation = (timestamp) =>
    nativeLocation.emit('Expo.locationChanged', {
      watchId,
      location: createNativeLocation({ timestamp }),
    });

  emitLocation(1000);
  stopWatching();
  emitLocation(2000);

  expect(listener.mock.calls).toMatchObject([[[{ t: 1000 }]]]);
});

test('getLastFix returns the newest fix that the system has', async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValueOnce(
    createNativeLocation({ timestamp: 1000 }),
  );

  expect(await location.getLastFix()).toMatchObject({ t: 1000, lat: 48.137 });
});

test('getLastFix returns null when the system has none', async () => {
  nativeLocation.getLastKnownPositionAsync.mockResolvedValueOnce(null);

  expect(await location.getLastFix()).toBeNull();
});
