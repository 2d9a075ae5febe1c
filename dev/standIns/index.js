import { ids } from '../../drivers/ids.js';
import { storage } from '../../drivers/storage.js';
import { appInfo, crashes } from './app.js';
import { createCameraStandIn } from './camera.js';
import { createPhoneClockStandIn, createUptimeStandIn } from './clock.js';
import { files } from './files.js';
import { createEmulatorDrivers } from './firebase.js';
import { createImagesStandIn } from './images.js';
import { createCompassStandIn, createLocationStandIn } from './location.js';
import { createMapStandIn } from './map/index.js';
import { createMotionStandIn } from './motion.js';
import { createNotificationsStandIn } from './notifications.js';
import { createHapticsStandIn, createSharingStandIn, createSpeechStandIn } from './outputs.js';
import { createSocialAuthStandIn } from './socialAuth.js';
import {
  createAppStateStandIn,
  createBackgroundSyncStandIn,
  createLocaleStandIn,
  createNetworkStandIn,
} from './system.js';
import { viewCapture } from './viewCapture.js';
import { createWatchStandIn } from './watch.js';

/** Implements drivers/README.md for a browser. `simulator` is `{ world, device, clock, gps, outputLog }`. */
export const createStandInDrivers = (simulator) => ({
  ...createEmulatorDrivers(simulator),
  clock: createPhoneClockStandIn(simulator),
  uptime: createUptimeStandIn(simulator),
  appInfo,
  crashes,
  ids,
  storage,
  files,
  appState: createAppStateStandIn(simulator),
  backgroundSync: createBackgroundSyncStandIn(),
  camera: createCameraStandIn(simulator),
  compass: createCompassStandIn(simulator),
  haptics: createHapticsStandIn(simulator),
  images: createImagesStandIn(simulator),
  locale: createLocaleStandIn(simulator),
  location: createLocationStandIn(simulator),
  map: createMapStandIn(simulator),
  motion: createMotionStandIn(simulator),
  network: createNetworkStandIn(simulator),
  notifications: createNotificationsStandIn(simulator),
  sharing: createSharingStandIn(simulator),
  socialAuth: createSocialAuthStandIn(simulator),
  speech: createSpeechStandIn(simulator),
  viewCapture,
  watch: createWatchStandIn(simulator),
});
