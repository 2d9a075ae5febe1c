import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '../../../functions/game/rules.js';
import { createFixRetimer } from '../../../services/recorder/fixRetimer.js';
import { trackOf } from '../../support/tracks.js';

const START = { t: Date.UTC(2027, 1, 3, 9), lat: 50, lon: 10 };
const FIXES = trackOf(START, [{ metres: 250, kmh: 5 }]);

const shiftFix = (fix, errorMs) => ({ ...fix, t: fix.t + errorMs });

/** Each delivery is `[fixes, receivedAt]`. */
function retimeAll(deliveries) {
  const { retimeBatch } = createFixRetimer(() => {});
  return deliveries.flatMap(([fixes, receivedAt]) => retimeBatch(fixes, receivedAt));
}

test('any clock step of over 10 s, at any fix and batch size, is undone exactly', () => {
  const property = fc.property(
    fc.integer({ min: 10_001, max: 10_000 * DAY_MS }),
    fc.constantFrom(-1, 1),
    fc.integer({ min: 0, max: 140 }),
    fc.integer({ min: 1, max: 9 }),
    (sizeMs, sign, stepIndex, batchSize) => {
      const rawFixes = FIXES.map((fix, i) => shiftFix(fix, i < stepIndex ? 0 : sign * sizeMs));
      const deliveries = [];
      for (let i = 0; i < FIXES.length; i += batchSize)
        deliveries.push([rawFixes.slice(i, i + batchSize), FIXES.slice(i, i + batchSize).at(-1).t]);

      assert.deepEqual(retimeAll(deliveries), FIXES);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a held batch that is delivered twice loses no earlier fix', () => {
  const createDelivery = (from, to) => [
    FIXES.slice(from, to).map((fix) => shiftFix(fix, -DAY_MS)),
    FIXES[to - 1].t,
  ];
  const repeated = createDelivery(13, 15);
  const deliveries = [createDelivery(0, 13), repeated, repeated, createDelivery(15, 22)];

  assert.deepEqual(retimeAll(deliveries), FIXES.slice(0, 22));
});

test('queued batches that arrive late, one after another, keep their times', () => {
  const deliveries = FIXES.map((fix, index) => [[fix], FIXES.at(-1).t + index * 20]);

  assert.deepEqual(retimeAll(deliveries), FIXES);
});

test('a cached fix that is delivered again and again keeps its time', () => {
  const cachedFix = shiftFix(FIXES[0], -10 * MINUTE_MS);
  const deliveries = FIXES.map((fix, index) => [[index < 20 ? cachedFix : fix], fix.t]);

  assert.deepEqual(retimeAll(deliveries), [...Array(20).fill(cachedFix), ...FIXES.slice(20)]);
});

test('a single fix from the future is dropped', () => {
  const deliveries = FIXES.map((fix, index) => [[shiftFix(fix, index === 50 ? DAY_MS : 0)], fix.t]);

  assert.deepEqual(retimeAll(deliveries), FIXES.toSpliced(50, 1));
});
