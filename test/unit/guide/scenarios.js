import { moveBy } from '../../../functions/game/geo.js';
import { markerOf } from '../../../functions/game/tiles.js';
import { CITY_CENTER, createPlace } from '../../support/device.js';
import { launchDeviceInCity } from '../../support/device/scenarios.js';
import { trackOf } from '../../support/tracks.js';

export const NORTH = 0;
export const EAST = 90;
export const SOUTH = 180;
export const WEST = 270;

export const createPlaceAt = (distanceM, bearingDeg, overrides) =>
  createPlace(moveBy(CITY_CENTER, distanceM, bearingDeg), overrides);

export const getGuideState = (device) => device.account.guide.store.getState();
export const getTargetId = (device) => getGuideState(device).target?.place.id;
export const getOuting = (device) => device.account.guide.itinerary.store.getState().outing;
export const listIds = (places) => places.map(({ id }) => id);

/** Returns a device that is recording a walk at CITY_CENTER. Other options go to createTestDevice. */
export async function startWalk(places, { settings, ...options } = {}) {
  const device = await launchDeviceInCity(places, options);
  device.account.settings.setState({ ...settings });
  await device.setOnline(false);
  await device.account.recorder.startActivity('walk');
  return device;
}

/** Moves from the device's last position along `legs`, in the format of `trackOf`. */
export function travelLegs(device, legs) {
  const { lat, lon } = device.services.locationTracker.store.getState().position ?? CITY_CENTER;
  const fixes = trackOf({ lat, lon, t: device.clock.timeMs + 1000 }, legs);
  return device.deliverFixes(fixes, { batchSize: 3 });
}

export const walkTo = (device, { lat, lon }) => travelLegs(device, [{ to: { lat, lon }, kmh: 5 }]);

export const walkDistance = (device, metres, bearing) =>
  travelLegs(device, [{ metres, bearing, kmh: 5 }]);

export const standStill = (device, durationS = 2) => travelLegs(device, [{ standS: durationS }]);

export async function choosePlace(device, place) {
  device.account.guide.itinerary.choosePlace(markerOf(place));
  await device.waitUntilIdle();
}

export async function skipPlace(device, place) {
  device.account.guide.itinerary.skipPlace(place.id);
  await device.waitUntilIdle();
}

export async function startOuting(device, places, end) {
  device.account.guide.itinerary.startOuting({ stops: places.map(markerOf), end });
  await device.waitUntilIdle();
}
