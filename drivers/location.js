import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { t } from '../i18n/index.js';
import { logError } from '../services/diagnostics/log.js';
import { createEventEmitter } from '../services/platform/eventEmitter.js';
import { colors } from '../ui/theme.js';
import { toPermissionStatus } from './permissionStatus.js';

// The OS stores this name with a running task. Renaming it ends recordings during an app update.
const TASK_NAME = 'record-activity';

// On Android, every lower accuracy implies a distance filter of 25 m or more.
const SAMPLING_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

// The dialog would reopen each time the watcher restarts, which is on each return to the app.
const WATCHER_OPTIONS = { ...SAMPLING_OPTIONS, mayShowUserSettingsDialog: false };

const getTaskOptions = () => ({
  ...SAMPLING_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, and iOS does not resume paused updates in the background.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: t('Your walk or ride is under way'),
    notificationBody: t('Cobblehop uses your location until you finish.'),
    notificationColor: colors.action,
    killServiceOnDestroy: false,
  },
});

const PERMISSION_REQUESTS = {
  foreground: Location.requestForegroundPermissionsAsync,
  background: Location.requestBackgroundPermissionsAsync,
};

// An unknown speed is negative on iOS and 0 on Android.
const isKnownSpeed = (speed) => (Platform.OS === 'ios' ? speed >= 0 : speed > 0);

const toFix = ({ timestamp, coords, mocked = false }) => ({
  t: Math.round(timestamp),
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
  speedMs: isKnownSpeed(coords.speed) ? coords.speed : null,
  mocked,
});

// iOS marks an invalid coordinate with a negative accuracy.
const hasValidCoordinate = ({ coords }) => (coords.accuracy ?? 0) >= 0;
const toFixes = (locations) => locations.filter(hasValidCoordinate).map(toFix);

const backgroundFixEvents = createEventEmitter();

// Defined at module load: a background launch mounts no component, and Expo unregisters a task
// that fires while undefined.
defineTask(TASK_NAME, async ({ data, error }) => {
  if (error) await logError('location-task-failed', error);
  else await backgroundFixEvents.emit(toFixes(data.locations));
});

// iOS has no public link to its Location Services page.
const openServicesSettings = () =>
  Platform.OS === 'android'
    ? startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS)
    : Linking.openSettings();

export const location = {
  async getPermissions() {
    const [foreground, background, servicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foreground: toPermissionStatus(foreground),
      background: toPermissionStatus(background),
      isPrecise: foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine',
      servicesEnabled,
    };
  },

  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(WATCHER_OPTIONS, (update) =>
      listener(toFixes([update])),
    );
    return () => subscription.remove();
  },

  async getLastFix() {
    const lastLocation = await Location.getLastKnownPositionAsync();
    return lastLocation && hasValidCoordinate(lastLocation) ? toFix(lastLocation) : null;
  },

  requestPermission: (kind) => PERMISSION_REQUESTS[kind]().then(toPermissionStatus),
  openServicesSettings,
  startBackgroundTask: ({ batchIntervalMs }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...getTaskOptions(),
      deferredUpdatesInterval: batchIntervalMs,
    }),
  stopBackgroundTask: () => Location.stopLocationUpdatesAsync(TASK_NAME),
  isBackgroundTaskRegistered: () => Location.hasStartedLocationUpdatesAsync(TASK_NAME),
  onBackgroundFixes: backgroundFixEvents.subscribe,
};
