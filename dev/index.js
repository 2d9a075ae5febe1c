import { registerRootComponent } from 'expo';
import { clear as clearIndexedDb } from 'idb-keyval';

import { startApp } from '../shell/startApp.js';
import { askLauncher } from './askLauncher.js';
import { mountDevPanel } from './panel/index.js';
import { createDeviceStore, createOutputLog } from './simulator/device.js';
import { createGpsSimulator } from './simulator/gps.js';
import { createRoutePlayer } from './simulator/routePlayer.js';
import { createClockStandIn } from './standIns/clock.js';
import { simulateFontScale } from './standIns/fontScale.js';
import { createStandInDrivers } from './standIns/index.js';
import { acquireTabLock } from './tabLock.js';

const RUN_ID_KEY = 'dev/run-id';

// The emulators start empty on every run, so browser data from an earlier run is invalid.
async function clearStaleBrowserData(runId) {
  const previousRunId = localStorage.getItem(RUN_ID_KEY);
  if (previousRunId && previousRunId !== runId) {
    localStorage.clear();
    await clearIndexedDb();
  }
  localStorage.setItem(RUN_ID_KEY, runId);
}

async function startDevApp() {
  await acquireTabLock();
  const world = await askLauncher('/world');
  await clearStaleBrowserData(world.runId);

  const device = createDeviceStore();
  const clock = createClockStandIn(world.lead);
  const gps = createGpsSimulator({ clock, device, home: world.home });
  const simulator = { world, device, clock, gps, outputLog: createOutputLog() };

  simulateFontScale(device);
  const drivers = createStandInDrivers(simulator);
  const { App, getServices } = startApp(drivers);
  registerRootComponent(App);

  const services = await getServices();
  const routePlayer = createRoutePlayer({
    gps,
    device,
    routes: world.routes,
    session: services.session,
  });
  drivers.map.onMapClick(routePlayer.travelTo);

  // Exposed for the browser console, the browser tests and the benchmarks.
  window.cobblehop = { ...simulator, routePlayer, drivers, services };
  if (new URLSearchParams(location.search).get('panel') !== 'off') mountDevPanel(window.cobblehop);
}

startDevApp();
