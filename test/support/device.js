import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { startServices } from '../../services/index.js';
import { createFakeAppInfo, createFakeCrashes } from './device/app.js';
import { createFakeClock, createFakeUptime } from './device/clock.js';
import { createFakeFiles, createFakeStorage } from './device/disk.js';
import { createEmulatorBackend } from './device/emulatorBackend.js';
import { createMemoryBackend } from './device/memoryBackend.js';
import { createFakeMotion } from './device/motion.js';
import {
  createFakeHaptics,
  createFakeNotifications,
  createFakeSharing,
  createFakeSpeech,
} from './device/outputs.js';
import { createProcess } from './device/process.js';
import { createFakeDatabase, createFakeServer } from './device/remote.js';
import { createFakeLocation } from './device/sensors.js';
import {
  createFakeAppState,
  createFakeAuth,
  createFakeBackgroundSync,
  createFakeLocale,
  createFakeNetwork,
} from './device/system.js';

export {
  CITY_CENTER,
  createPlace,
  createWalk,
  publishTestCity,
  saveWindow,
} from './device/fixtures.js';

const DEFAULT_OPTIONS = {
  uid: 'explorer-1',
  timeMs: Date.UTC(2027, 1, 3, 9),
  timeZone: 'Europe/Berlin',
};

function createFakes(options, { clock, appState, backend }) {
  const network = createFakeNetwork(options);
  const auth = createFakeAuth(options);
  const database = createFakeDatabase(backend, network);
  return {
    clock,
    uptime: createFakeUptime(clock),
    appInfo: createFakeAppInfo(),
    crashes: createFakeCrashes(),
    appState,
    backgroundSync: createFakeBackgroundSync(),
    network,
    auth,
    database,
    server: createFakeServer(backend, { network, auth, database }),
    storage: createFakeStorage(options),
    files: createFakeFiles(),
    locale: createFakeLocale(options),
    location: createFakeLocation(options, appState),
    motion: createFakeMotion(appState),
    notifications: createFakeNotifications(options, clock),
    sharing: createFakeSharing(),
    speech: createFakeSpeech(),
    haptics: createFakeHaptics(),
  };
}

/**
 * A phone in memory that runs the real `startServices`. Each driver's state and failure injection is
 * the property of the same name (`device.storage`, `device.server`, ...); see the files in device/.
 *
 * Options:
 * - `uid` (null for signed out), `timeMs`, `timeZone`, `locales`, `isOnline`
 * - `locationPermissions`, `notificationPermission`: granted by default
 * - `os`: 'android' or 'ios' adds that system's background behaviour; see clock.js and sensors.js
 * - `maxValueBytes`, `maxTotalBytes`: storage caps
 * - `emulator`: the result of `openServer()`, to use the real callables and the Firestore emulator
 * - `createExtraDrivers(appProcess)`: returns further drivers, such as `images` or `watch`
 */
export function createTestDevice(overrides = {}) {
  const { emulator, createExtraDrivers } = overrides;
  const options = { ...DEFAULT_OPTIONS, ...(emulator && { timeMs: emulator.time }), ...overrides };
  const appState = createFakeAppState();
  const clock = createFakeClock(options, appState);
  const backend = emulator ? createEmulatorBackend(emulator, clock) : createMemoryBackend(clock);
  const fakes = createFakes(options, { clock, appState, backend });
  let appProcess = null;

  /** Resolves when no work remains that can proceed without the clock advancing. */
  async function waitUntilIdle() {
    await setImmediate();
    while (backend.pendingRequests.size > 0) {
      await Promise.allSettled(backend.pendingRequests);
      await setImmediate();
    }
  }

  function createDrivers() {
    const entries = Object.entries(fakes).map(([name, fake]) => [
      name,
      fake.createDriver(appProcess),
    ]);
    return {
      ...Object.fromEntries(entries),
      ids: { createUuid: randomUUID },
      watch: null,
      ...createExtraDrivers?.(appProcess),
    };
  }

  const device = {
    ...fakes,
    backend,
    waitUntilIdle,
    services: null,

    get account() {
      return device.services.session.store.getState().account;
    },

    get isRunning() {
      return Boolean(appProcess?.isAlive);
    },

    /** Starts a new process on the same storage, after killing any running one. */
    async launchApp({ isActive = true, killAfterCallCount = Infinity } = {}) {
      appProcess?.kill();
      appProcess = createProcess();
      device.scheduleKill(killAfterCallCount);
      fakes.appState.isActive = isActive;
      device.getServices = startServices(createDrivers()).getServices;
      device.services = await appProcess.raceWithExit(device.getServices());
      await waitUntilIdle();
      return device.services;
    },

    /** Launches with no screen and delivers `fixes` before storage has been read, as the OS does. */
    async launchAppForFixes(fixes) {
      appProcess?.kill();
      await clock.advanceTo(fixes.at(-1).t, waitUntilIdle);
      await Promise.all([
        device.launchApp({ isActive: false }),
        device.raceWithExit(fakes.location.emitFixes(fixes)),
      ]);
    },

    killApp: () => appProcess.kill(),

    restartPhone() {
      appProcess.kill();
      fakes.uptime.bootedAt = clock.timeMs;
    },

    /** Runs the upload task as the OS does: only if scheduled and online, with no screen. */
    async runBackgroundSync() {
      if (!fakes.backgroundSync.isScheduled || !fakes.network.isOnline) return;
      if (!device.isRunning) device.launchApp({ isActive: false });
      await device.raceWithExit(fakes.backgroundSync.handleRun());
    },

    /** Kills the process in the middle of its work, after `callCount` more driver calls. */
    scheduleKill(callCount) {
      appProcess.remainingCallCount = callCount;
    },

    /** A promise of a killed process never settles. Await it through this function. */
    raceWithExit: (promise) => appProcess.raceWithExit(promise),

    async advanceTime(durationMs) {
      await waitUntilIdle();
      await clock.advanceTo(clock.timeMs + durationMs, waitUntilIdle);
    },

    /** Delivers `fixes` in batches, advancing the clock to the last fix of each batch. */
    async deliverFixes(fixes, { batchSize = 1 } = {}) {
      for (let index = 0; index < fixes.length; index += batchSize) {
        const batch = fixes.slice(index, index + batchSize);
        await clock.advanceTo(batch.at(-1).t, waitUntilIdle);
        await device.raceWithExit(fakes.location.emitFixes(batch));
        await waitUntilIdle();
      }
    },

    async setOnline(isOnline) {
      fakes.network.setOnline(isOnline);
      await waitUntilIdle();
    },

    async setActive(isActive) {
      fakes.appState.setActive(isActive);
      await waitUntilIdle();
    },

    async signIn(uid) {
      fakes.auth.setUid(uid);
      await waitUntilIdle();
    },
  };
  return device;
}
