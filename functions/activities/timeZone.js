import { DateTime } from 'luxon';

import { DAY_MS, MINUTE_MS } from '../game/rules.js';
import { findAdjacentNeighbor } from '../tracks/neighbors.js';

const getOffsetMs = (zone, t) => DateTime.fromMillis(t, { zone }).offset * MINUTE_MS;

/**
 * The zone whose dates an activity counts on. A claimed zone n hours from the profile's is accepted
 * n hours after the profile's was last claimed, which is about as fast as an airliner crosses zones.
 * For the zone of a city in `area`, n may be counted across the date line.
 */
export function resolveTimeZone(claimedZone, span, { profile, neighbors, area }) {
  const adjacentNeighbor = findAdjacentNeighbor(neighbors, span);
  if (adjacentNeighbor) return adjacentNeighbor.timeZone;

  const { timeZone, timeZoneClaimedAt = -Infinity } = profile;
  const getShiftMs = (zone) =>
    Math.abs(getOffsetMs(claimedZone, span.startedAt) - getOffsetMs(zone, span.startedAt));
  const shiftMs = getShiftMs(timeZone);
  const isLocalZone = area.cities.some((city) => getShiftMs(city.timeZone) === 0);
  const delayMs = isLocalZone ? Math.min(shiftMs, Math.abs(DAY_MS - shiftMs)) : shiftMs;
  return Math.abs(span.startedAt - timeZoneClaimedAt) >= delayMs ? claimedZone : timeZone;
}

/** Records an accepted claim. A late upload does not move the profile back to an earlier zone. */
export function recordTimeZoneClaim(profile, timeZone, claimedAt) {
  if (claimedAt < profile.timeZoneClaimedAt) return;
  Object.assign(profile, { timeZone, timeZoneClaimedAt: claimedAt });
}
