import { sendPendingUploads } from './account/backgroundUploads.js';
import { createSession } from './account/session.js';
import { logErrorAs } from './diagnostics/log.js';
import { MIGRATIONS } from './migrations/index.js';
import { runMigrations } from './migrations/runner.js';
import { createPlaceService } from './places/index.js';
import { createConnectivity } from './platform/connectivity.js';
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

/** Starts every service that runs without a screen. Call at module load. Returns a promise. */
export function startServices(drivers) {
  const locationTracker = createLocationTracker(drivers);
  const connectivity = createConnectivity(drivers);
  const uiEvents = createUiEvents();
  const servicesPromise = loadServices({ drivers, locationTracker, connectivity, uiEvents });

  drivers.notifications.onNotificationOpen(uiEvents.requestNavigation);
  // Subscribed synchronously: on a background launch, fixes arrive before storage has been read.
  locationTracker.onFixes(async (fixes) => {
    const { session } = await servicesPromise;
    await session.store.getState().account?.recorder.addFixes(fixes);
  });
  drivers.backgroundSync.setTaskHandler(async () => {
    const { account } = (await servicesPromise).session.store.getState();
    await sendPendingUploads(drivers, account);
  });
  return servicesPromise;
}
