import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS } from '../../../functions/game/rules.js';
import { findOutliers } from '../../../operator/support/outliers.js';

const createActivity = (profileId, overrides) => ({
  profileId,
  mode: 'walk',
  reason: null,
  startedAt: Date.UTC(2027, 1, 3, 9),
  timeZone: 'UTC',
  durationMs: HOUR_MS,
  validKm: 5,
  points: 300,
  discoveryCount: 5,
  ...overrides,
});
const USUAL_ACTIVITIES = ['a', 'b', 'c'].map((profileId) => createActivity(profileId));

const OVERRIDES_BY_REASON = {
  points: { points: 1500 },
  distance: { validKm: 60, durationMs: 12 * HOUR_MS },
  discoveries: { discoveryCount: 41 },
  speed: { validKm: 8.5 },
  replayed: { reason: 'replayed', validKm: 0, points: 0, durationMs: 0 },
};

for (const [expectedType, overrides] of Object.entries(OVERRIDES_BY_REASON)) {
  test(`only the unusual account is listed for the reason ${expectedType}`, () => {
    const outliers = findOutliers([...USUAL_ACTIVITIES, createActivity('unusual', overrides)]);
    assert.deepEqual(
      outliers.map(({ id, reasons }) => [id, ...reasons.map(({ type }) => type)]),
      [['unusual', expectedType]],
    );
  });
}
