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

/** Four runs at 50 km/h with red lights between them, and `queueS` at 12 km/h around each light. */
export function createTownDriveLegs(queueS) {
  const queueLegs = queueS > 0 ? [{ metres: (12 / 3.6) * queueS, kmh: 12 }] : [];
  const runLegs = hopOf({ metres: 550, kmh: 50, waitS: 0 }).filter(
    ({ kmh }) => kmh > (queueS && 12),
  );
  return repeated(4, () => [...queueLegs, ...runLegs, ...queueLegs, { standS: 40 }]);
}

/** Appends a segment that starts `metres` east of the end of `points`, `seconds` later. */
export function appendSegment(points, { metres, seconds }, ...legs) {
  const lastPoint = points.at(-1);
  const start = { t: lastPoint.t + seconds * 1000, ...moveBy(lastPoint, metres, 90) };
  const segment = (lastPoint.segment ?? 0) + 1;
  return [...points, ...trackOf(start, legs.flat()).map((point) => ({ ...point, segment }))];
}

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
