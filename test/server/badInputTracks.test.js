import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, beforeEach, describe, test } from 'node:test';

import fc from 'fast-check';

import { moveBy } from '../../functions/game/geo.js';
import { MAX_FIXES, MAX_RECENT_FIXES } from '../../functions/game/rules.js';
import { encodeTrack } from '../../functions/game/trackCodec.js';
import { seededRandom } from '../../planner/random.js';
import { assertCodedOutcome } from '../support/callOutcomes.js';
import {
  assertLedgerBalances,
  assertRefused,
  MORNING,
  openServer,
  placeAt,
  TOWN_SQUARE,
} from '../support/server.js';
import { trackOf } from '../support/tracks.js';

const PLACE = placeAt(moveBy(TOWN_SQUARE, 300, 90));
const FIRST_FIX = { t: MORNING, ...TOWN_SQUARE, accuracyM: 5 };

const createWalk = (position, bearing) =>
  trackOf({ t: MORNING, ...position }, [{ metres: 1050, kmh: 5, everyS: 2, bearing }]);

/** `getOverrides(index, getRandomValue)` returns the fields in which a fix differs from FIRST_FIX. */
function createFixes(fixCount, getOverrides) {
  const getRandomValue = seededRandom(1);
  return Array.from({ length: fixCount }, (_, index) => ({
    ...FIRST_FIX,
    t: MORNING + index * 500,
    ...getOverrides(index, getRandomValue),
  }));
}

const pickWorldPosition = (getRandomValue) => ({
  lat: getRandomValue() * 180 - 90,
  lon: getRandomValue() * 360 - 180,
});

const pickCityPosition = (getRandomValue) =>
  moveBy(TOWN_SQUARE, 1000 + getRandomValue() * 8000, getRandomValue() * 360);

const ZERO_POINT_TRACKS = {
  'no fixes': () => [],
  'one fix': () => [FIRST_FIX],
  'all fixes at one instant': () => createWalk(TOWN_SQUARE).map((fix) => ({ ...fix, t: MORNING })),
  'every longitude of the North Pole': () =>
    createFixes(361, (index) => ({ lat: 90, lon: index - 180 })),
  'fixes that alternate between the poles': () =>
    createFixes(500, (index) => ({ lat: index % 2 ? 90 : -90 })),
  'the earliest and the latest timestamp': () => [
    { ...FIRST_FIX, t: 1 },
    { ...FIRST_FIX, t: Date.UTC(9000, 0) - 1 },
  ],
  '100,000 fixes scattered over the world': () =>
    createFixes(MAX_FIXES, (index, getRandomValue) => pickWorldPosition(getRandomValue)),
  '100,000 fixes scattered over the city': () =>
    createFixes(MAX_FIXES, (index, getRandomValue) => pickCityPosition(getRandomValue)),
  '100,000 scattered segments of one fix': () =>
    createFixes(MAX_FIXES, (index, getRandomValue) => ({
      ...pickCityPosition(getRandomValue),
      segment: index,
    })),
  '100,000 fixes at intervals of 1 ms': () =>
    createFixes(MAX_FIXES, (index) => ({ t: MORNING + index })),
};

const VALID_WALKS = {
  'across the antimeridian': createWalk({ lat: -16.8, lon: 179.995 }, 90),
  'from the South Pole': createWalk({ lat: -90, lon: 0 }, 0),
  'across latitude 0 and longitude 0': createWalk({ lat: -0.003, lon: -0.003 }, 45),
};

const fixArbitrary = fc.record({
  t: fc.integer({ min: MORNING, max: MORNING + 600_000 }),
  lat: fc.oneof(fc.constantFrom(-90, 0, 90), fc.double({ min: 49.998, max: 50.002, noNaN: true })),
  lon: fc.oneof(fc.constantFrom(-180, 0, 180), fc.double({ min: 10, max: 10.005, noNaN: true })),
  accuracyM: fc.constantFrom(null, 0, 5, 30, 31, 4000),
  segment: fc.constantFrom(0, 0, 0, 0, 1),
  mocked: fc.constantFrom(false, false, false, true),
});

describe('unusual tracks', () => {
  const server = openServer();
  let explorer;

  before(() => server.addCity([PLACE]));
  beforeEach(async () => {
    server.time = MORNING;
    explorer = await server.addExplorer();
  });

  for (const [title, createTrack] of Object.entries(ZERO_POINT_TRACKS)) {
    test(`submitActivity scores 0 points for a track with ${title}`, async () => {
      const submission = explorer.submit(createTrack(), { startedAt: MORNING });
      const { response } = await assertCodedOutcome(submission);
      assert.equal(response.points, 0);
    });

    test(`confirmDiscovery refuses a track with ${title}`, async () => {
      const recentFixes = createTrack().slice(0, MAX_RECENT_FIXES);
      const outcome = await assertCodedOutcome(explorer.confirm(randomUUID(), PLACE, recentFixes));
      assert.ok(outcome.refusalReason);
    });
  }

  for (const [title, track] of Object.entries(VALID_WALKS)) {
    test(`submitActivity scores a 1 km walk ${title}`, async () => {
      const { response } = await assertCodedOutcome(explorer.submit(track));
      assert.equal(response.points, 10);
    });
  }

  test('submitActivity refuses a segment number that cannot be encoded again', async () => {
    const bytes = Buffer.from(encodeTrack([{ ...FIRST_FIX, segment: 1 }]), 'base64');
    const maxVarint = Buffer.from('ffffffffffffffffff01', 'hex');
    const track = Buffer.concat([bytes.subarray(0, -1), maxVarint]).toString('base64');
    await assertRefused(explorer.submit([FIRST_FIX], { track }), 'invalid-input');
  });

  test('totals equal the ledger after arbitrary tracks', async () => {
    const trackArbitrary = fc.array(fixArbitrary, { minLength: 1, maxLength: 60, size: 'max' });
    for (const track of fc.sample(trackArbitrary, { seed: 1, numRuns: 50 }))
      await assertCodedOutcome(explorer.submit(track, { revealed: [PLACE.id] }));
    await assertLedgerBalances(explorer);
  });
});
