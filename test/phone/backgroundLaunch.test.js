import { storage } from '../../drivers/storage.js';
import { createAccountStorage, STORAGE_ROOT } from '../../services/platform/scopedStorage.js';
import { createTrackStore } from '../../services/recorder/trackStore.js';
import { REQUIRED_SETTINGS } from '../support/phoneSettings.js';
import { launchApp } from './support/launchApp.js';
import { createNativeLocation, executeTask } from './support/location.js';
import { getNativeModule } from './support/nativeModules.js';

const UID = 'explorer';
const STARTED_AT = 1_800_000_000_000;

// Fake timers keep Firebase's retries from outliving the test.
jest.useFakeTimers({ now: STARTED_AT + 60_000 });

const trackStore = createTrackStore(createAccountStorage({ storage }, UID).storage);

/** Stores what a signed-in app leaves behind when its process is killed during a recording. */
async function storeInterruptedRecording(activityId) {
  const firebaseUser = {
    uid: UID,
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: { refreshToken: 'test-refresh-token' },
  };
  const apiKey = REQUIRED_SETTINGS.EXPO_PUBLIC_FIREBASE_API_KEY;
  await storage.setItem(`firebase:authUser:${apiKey}:[DEFAULT]`, JSON.stringify(firebaseUser));
  await storage.setItem(`${STORAGE_ROOT}/last-uid`, UID);
  await trackStore.beginRecording(
    { id: activityId, mode: 'walk', startedAt: STARTED_AT, timeZone: 'Europe/Berlin', goalKm: 3 },
    [{ from: STARTED_AT }],
  );
  getNativeModule('ExpoLocation').hasStartedLocationUpdatesAsync.mockResolvedValue(true);
}

test('fixes that launch the app in the background are saved with no component mounted', async () => {
  await storeInterruptedRecording('activity-1');
  const timestamps = [STARTED_AT + 58_000, STARTED_AT + 59_000];
  const locations = timestamps.map((timestamp) => createNativeLocation({ timestamp }));

  launchApp({ appState: 'background' });
  await executeTask('record-activity', { data: { locations } });

  const savedFixes = await trackStore.readTrack('activity-1');
  expect(savedFixes.map(({ t }) => t)).toEqual(timestamps);
});
