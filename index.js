import { registerRootComponent } from 'expo';

import { appInfo } from './drivers/appInfo.js';
import { appState } from './drivers/appState.js';
import { backgroundSync } from './drivers/backgroundSync.js';
import { camera } from './drivers/camera.js';
import { clock } from './drivers/clock.js';
import { compass } from './drivers/compass.js';
import { crashes } from './drivers/crashes.js';
import { files } from './drivers/files.js';
import { createFirebaseDrivers } from './drivers/firebase/index.js';
import { initializeFirebase } from './drivers/firebase/initialize.js';
import { haptics } from './drivers/haptics.js';
import { ids } from './drivers/ids.js';
import { images } from './drivers/images.js';
import { locale } from './drivers/locale.js';
import { location } from './drivers/location.js';
import { map } from './drivers/map/index.js';
import { motion } from './drivers/motion.js';
import { network } from './drivers/network.js';
import { notifications } from './drivers/notifications.js';
import { readSettings } from './drivers/settings.js';
import { sharing } from './drivers/sharing.js';
import { socialAuth } from './drivers/socialAuth.js';
import { speech } from './drivers/speech.js';
import { storage } from './drivers/storage.js';
import { uptime } from './drivers/uptime.js';
import { viewCapture } from './drivers/viewCapture.js';
import { watch } from './drivers/watch.js';
import { startApp } from './shell/startApp.js';

const drivers = {
  ...createFirebaseDrivers(initializeFirebase(readSettings().firebase)),
  appInfo,
  appState,
  backgroundSync,
  camera,
  clock,
  compass,
  crashes,
  files,
  haptics,
  ids,
  images,
  locale,
  location,
  map,
  motion,
  network,
  notifications,
  sharing,
  socialAuth,
  speech,
  storage,
  uptime,
  viewCapture,
  watch,
};

// The services start at module load, because a background launch mounts no component.
const { App } = startApp(drivers);
registerRootComponent(App);
