import { DateTime } from 'luxon';

import { MINUTE_MS } from '../game/rules.js';
import { findAdjacentNeighbor } from '../tracks/neighbors.js';

const getOffsetMs = (zone, t) => DateTime.fromMillis(t, { zone }).offset * MINUTE_MS;

/**
 * The zone whose dates an activity counts on. A claimed zone n hours from the profile's is accepted
 * n hours after the profile's was last claimed, which is about as fast as an airliner crosses zones.
 */
export function resolveTimeZone(claimedZone, span, profile, neighbors) {
  const adjacentNeighbor = findAdjacentNeighbor(neighbors, span);
  if (adjacentNeighbor) return adjacentNeighbor.timeZone;

  const { timeZone, timeZoneClaimedAt = -Infinity } = profile;
  const shiftMs = getOffsetMs(claimedZone, span.startedAt) - getOffsetMs(timeZone, span.startedAt);
  return Math.abs(span.startedAt - timeZoneClaimedAt) >= Math.abs(shiftMs) ? claimedZone : timeZone;
}

/** Records an accepted claim. A late upload does not move the profile back to an earlier zone. */
export function recordTimeZoneClaim(profile, timeZone, claimedAt) {
  if (claimedAt < profile.timeZoneClaimedAt) return;
  Object.assign(profile, { timeZone, timeZoneClaimedAt: claimedAt });
}
