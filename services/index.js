import { sendPendingUploads } from './account/backgroundUploads.js';
import { createSession } from './account/session.js';
import { logError, logErrorAs } from './diagnostics/log.js';
import { MIGRATIONS } from './migrations/index.js';
import { runMigrations } from './migrations/runner.js';
import { createPlaceService } from './places/index.js';
import { createBackend } from './platform/backend.js';
import { createConnectivity } from './platform/connectivity.js';
import { createDiagnostics } from './platform/diagnostics.js';
import { createLanguageSetting } from './platform/language.js';
import { createLocationTracker } from './platform/locationTracker.js';
import { createNotificationPermission } from './platform/notificationPermission.js';
import { createUiEvents } from './platform/uiEvents.js';

async function loadServices(baseServices) {
  await runMigrations(baseServices.drivers, MIGRATIONS).catch(logErrorAs('migration-failed'));
  const [languageSetting, places, notificationPermission] = await Promise.all([
    createLanguageSetting(baseServices),
    createPlaceService(baseServices),
    createNotificationPermission(baseServices.drivers),
  ]);
  const appServices = { ...baseServices, languageSetting, places, notificationPermission };
  return { ...appServices, session: await createSession(appServices) };
}

/**
 * Starts every service that runs without a screen, and then calls `onLoad(services)`. Call at module
 * load. `getServices()` resolves to the services, and loads them again if the last attempt failed.
 */
export function startServices(deviceDrivers, onLoad) {
  const diagnostics = createDiagnostics(deviceDrivers);
  const { versionStore, server, database } = createBackend(deviceDrivers);
  const drivers = { ...deviceDrivers, server, database };
  const locationTracker = createLocationTracker(drivers);
  const connectivity = createConnectivity(drivers);
  const uiEvents = createUiEvents();
  const baseServices = {
    drivers,
    diagnostics,
    versionStore,
    locationTracker,
    connectivity,
    uiEvents,
  };
  let servicesPromise = null;

  function handleLoadError(error) {
    servicesPromise = null;
    logError('launch-failed', error);
  }

  function getServices() {
    if (!servicesPromise) {
      servicesPromise = loadServices(baseServices);
      servicesPromise.then(onLoad, handleLoadError);
    }
    return servicesPromise;
  }

  getServices();
  drivers.notifications.onNotificationOpen(uiEvents.requestNavigation);
  // Subscribed synchronously: on a background launch, fixes arrive before storage has been read.
  locationTracker.onFixes(async (fixes) => {
    const { session } = await getServices();
    await session.store.getState().account?.recorder.addFixes(fixes);
  });
  drivers.backgroundSync.setTaskHandler(async () => {
    const { account } = (await getServices()).session.store.getState();
    await sendPendingUploads(drivers, account);
  });
  return { getServices, diagnostics };
}
