import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { priceDistance } from '../../../functions/game/distanceScore.js';
import { buildPointLines } from '../../../functions/game/pointLines.js';
import { MODES } from '../../../functions/game/rules.js';

const priceParts = (mode, parts) => priceDistance(mode, parts, () => 0);

test('each multiplier factor has its own line', () => {
  const distance = priceParts('walk', [
    { factor: 1.5, metres: 2000 },
    { factor: 2, metres: 500 },
  ]);

  assert.deepEqual(buildPointLines(distance, [], []), [
    { kind: 'distance', metres: 2500, points: 25 },
    { kind: 'multiplier', factor: 1.5, metres: 2000, points: 10 },
    { kind: 'multiplier', factor: 2, metres: 500, points: 5 },
  ]);
});

test('the lines are never negative, and add up to the points paid', () => {
  const part = fc.record({ factor: fc.constantFrom(1, 1.5, 2), metres: fc.nat(60_000) });
  fc.assert(
    fc.property(fc.constantFrom(...MODES), fc.array(part), (mode, parts) => {
      const distance = priceParts(mode, parts);
      const linePoints = buildPointLines(distance, [], []).map(({ points }) => points);
      assert.ok(linePoints.every((points) => points >= 0));
      assert.equal(
        linePoints.reduce((sum, points) => sum + points, 0),
        distance.points,
      );
    }),
    { seed: 1 },
  );
});
