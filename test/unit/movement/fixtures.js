import assert from 'node:assert/strict';
import { distanceM, moveBy } from '../../../functions/game/geo.js';
import { DISCOVERY_RADIUS_M } from '../../../functions/game/rules.js';
import { hopOf, repeated, trackOf } from '../../support/tracks.js';

export const START = { t: Date.UTC(2026, 4, 4, 9), lat: 50.06, lon: 19.94 };

export const createTrack = (...legs) => trackOf(START, legs.flat());
export const createWalkLeg = (metres, overrides) => ({ metres, kmh: 5, ...overrides });

/** Stop-and-go traffic: `stopCount` runs of 250 m at mixed speeds, each followed by a 25 s stop. */
export const createBusLegs = (stopCount) =>
  repeated(stopCount, (index) =>
    hopOf({ metres: 250, kmh: [48, 33, 42, 24][index % 4], waitS: 25 }),
  );

export const listVerdicts = ({ stretches }) => stretches.map(({ verdict }) => verdict);

export const sumMetres = ({ stretches }, verdict) =>
  stretches.reduce((sum, stretch) => sum + (stretch.verdict === verdict ? stretch.metres : 0), 0);

export const canDiscoverPlace = (fixes, place) =>
  fixes.some((fix) => fix.present && distanceM(fix, place) <= DISCOVERY_RADIUS_M);

/** Moves `pointCount` points, starting at `startIndex`, north by `metres`. */
export const displacePoints = (points, startIndex, pointCount, metres) =>
  points.map((point, index) =>
    index >= startIndex && index < startIndex + pointCount
      ? { ...point, ...moveBy(point, metres, 0) }
      : point,
  );

export function assertNear(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `Expected ${expected} ± ${tolerance}, received ${actual}.`,
  );
}
