import { randomUUID } from 'node:crypto';

import { createWatchStandIn } from '../../../dev/standIns/watch.js';
import { moveBy } from '../../../functions/game/geo.js';
import { startWatchLink } from '../../../watch/services/index.js';
import { CITY_CENTER, createPlace, createWalk } from '../../support/device.js';
import { getRecorderState, launchDeviceInCity } from '../../support/device/scenarios.js';

/** Ordered by distance from CITY_CENTER. A walk due east reaches only the museum. */
export const PLACES = [
  createPlace(moveBy(CITY_CENTER, 200, 90), { name: 'Museum of Clocks', category: 'museum' }),
  createPlace(moveBy(CITY_CENTER, 500, 0), { name: 'Linden Garden', category: 'park' }),
  createPlace(moveBy(CITY_CENTER, 1200, 225), { name: 'Old Keep', category: 'castle' }),
  createPlace(moveBy(CITY_CENTER, 1800, 180), { name: 'South Terrace', category: 'viewpoint' }),
];

export const createProfile = (device, uid) =>
  device.database.setDocument(`profiles/${uid}`, { displayName: 'Tester' });

function createWatchClient(device, transport) {
  const receivedSnapshots = [];
  transport.store.subscribe(({ snapshotJson }, previousState) => {
    if (snapshotJson !== previousState.snapshotJson)
      receivedSnapshots.push(JSON.parse(snapshotJson));
  });

  const createCommand = (type, overrides) => ({
    version: 1,
    id: randomUUID(),
    type,
    sentAt: device.clock.timeMs,
    activityId: (device.account && getRecorderState(device).id) ?? null,
    ...overrides,
  });

  async function sendJson(json) {
    const reply = JSON.parse(await transport.sendCommand(json));
    await device.waitUntilIdle();
    return reply;
  }
  const sendMessage = (message) => sendJson(JSON.stringify(message));

  return {
    receivedSnapshots,
    getSnapshot: () => receivedSnapshots.at(-1),
    setInRange: transport.setInRange,
    createCommand,
    sendJson,
    sendMessage,
    sendCommand: (type, overrides) => sendMessage(createCommand(type, overrides)),
  };
}

/** Launches a device among `places` with the watch link running. `watch` is the watch's end of it. */
export async function launchWatchDevice({ extraDrivers, places = PLACES, ...options } = {}) {
  const driver = createWatchStandIn();
  const device = await launchDeviceInCity(places, {
    ...options,
    createExtraDrivers: () => ({ ...extraDrivers, watch: driver }),
  });
  await createProfile(device, device.auth.uid);
  const watch = createWatchClient(device, driver.transport);
  startWatchLink(device.services);
  return { device, watch };
}

/** Starts a walk from the watch and moves `distanceM` due east. */
export async function launchAndWalk(distanceM, options) {
  const { device, watch } = await launchWatchDevice(options);
  await watch.sendCommand('start-walk');
  await device.deliverFixes(createWalk(device, distanceM));
  return { device, watch };
}
