import assert from 'node:assert/strict';
import { distanceM, moveBy } from '../../../functions/game/geo.js';
import { DISCOVERY_RADIUS_M } from '../../../functions/game/rules.js';
import { hopOf, repeated, trackOf } from '../../support/tracks.js';

export const START = { t: Date.UTC(2026, 4, 4, 9), lat: 50.06, lon: 19.94 };

export const track = (...legs) => trackOf(START, legs.flat());
export const walk = (metres, more) => ({ metres, kmh: 5, ...more });

/** Town traffic: hops at mixed speeds, each followed by a halt. */
export const busRide = (hops) =>
  repeated(hops, (i) => hopOf({ metres: 250, kmh: [48, 33, 42, 24][i % 4], waitS: 25 }));

export const verdictsOf = ({ stretches }) => stretches.map(({ verdict }) => verdict);

export const metresOf = ({ stretches }, verdict) =>
  stretches.reduce((sum, stretch) => sum + (stretch.verdict === verdict ? stretch.metres : 0), 0);

export const discovers = (fixes, place) =>
  fixes.some((fix) => fix.present && distanceM(fix, place) <= DISCOVERY_RADIUS_M);

/** The track with `count` points from `first` on moved north. */
export const displaced = (points, first, count, metres) =>
  points.map((point, i) =>
    i >= first && i < first + count ? { ...point, ...moveBy(point, metres, 0) } : point,
  );

export function assertNear(actual, expected, tolerance) {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} is not ${expected} ± ${tolerance}`,
  );
}
