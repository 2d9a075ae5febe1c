import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, beforeEach, describe, test } from 'node:test';

import fc from 'fast-check';

import { moveBy } from '../../functions/game/geo.js';
import { judgeTrack } from '../../functions/game/movement.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/game/rules.js';
import { storedFix } from '../../functions/game/trackCodec.js';
import { createFingerprint, createFingerprintRecord } from '../../functions/tracks/fingerprint.js';
import { listDatabaseViolations } from '../support/databaseDump.js';
import { createPartner, grantPoints, redeemOffer } from '../support/rewards.js';
import { assertRefused, MORNING, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';
import { addMotionReadings, trackOf, withDrift } from '../support/tracks.js';

const PLACES = Array.from({ length: 20 }, (_, i) => placeAt(moveBy(TOWN_SQUARE, 300 * i, 0)));
const ADJOINING_PLACE = placeAt(moveBy(TOWN_SQUARE, 20, 90));
const OUTSKIRTS = moveBy(TOWN_SQUARE, 2000, 90);

const createTrack = ({ lat, lon }, t, ...legs) => trackOf({ lat, lon, t }, legs);
const createWalkLeg = (metres, overrides) => ({ metres, kmh: 5, everyS: 2, ...overrides });
const shiftTimes = (points, shiftMs) => points.map((point) => ({ ...point, t: point.t + shiftMs }));

let server, city, explorer;

before(async () => {
  server = openServer();
  city = await server.addCity([...PLACES, ADJOINING_PLACE]);
});

async function addExplorer() {
  server.time = MORNING;
  explorer = await server.addExplorer();
}

describe('unrecorded moves', () => {
  beforeEach(addExplorer);

  const visitInSegments = (intervalMs, ...legs) =>
    PLACES.flatMap((place, segment) =>
      createTrack(place, MORNING + segment * intervalMs, ...legs).map((fix) => ({
        ...fix,
        segment,
      })),
    );

  test('a one-fix segment at each place, 1 s apart, earns 50 points', async () => {
    assert.equal((await explorer.submit(visitInSegments(1000))).points, 50);
  });

  test('a paused drive with 5 s of recording at each place earns 50 points', async () => {
    const points = visitInSegments(40_000, { standS: 5 });
    assert.equal((await explorer.submit(points, { mode: 'bike' })).points, 50);
  });

  const UPLOAD_ORDERS = {
    'in order': (tracks) => tracks,
    'in reverse': (tracks) => tracks.toReversed(),
    shuffled: (tracks) =>
      fc.sample(fc.shuffledSubarray(tracks, { minLength: 20 }), { seed: 11 })[0],
  };
  for (const [order, intervalMs] of [
    ['in order', 5000],
    ['in reverse', 5000],
    ['shuffled', 5000],
    ['shuffled', 0],
  ]) {
    test(`twenty one-fix activities ${intervalMs} ms apart, uploaded ${order}, earn 50 points`, async () => {
      const tracks = PLACES.map((place, i) => createTrack(place, MORNING + i * intervalMs));
      for (const track of UPLOAD_ORDERS[order](tracks)) await explorer.submit(track);
      assert.equal((await explorer.profile()).spendablePoints, 50);
    });
  }

  test('starting again at the same spot does not end the wait for 100 m', async () => {
    await explorer.submit(createTrack(OUTSKIRTS, MORNING, createWalkLeg(300)));
    await explorer.submit(createTrack(PLACES[1], MORNING + 10 * MINUTE_MS));
    const { takenBack } = await explorer.submit(createTrack(PLACES[1], MORNING + 11 * MINUTE_MS), {
      revealed: [PLACES[1].id],
    });
    assert.deepEqual(
      takenBack.map(({ reason }) => reason),
      ['too-little-distance'],
    );
  });

  test('an activity just before midnight UTC gates one just after it', async () => {
    const midnight = MORNING + 15 * HOUR_MS;
    await explorer.submit(createTrack(PLACES[1], midnight - MINUTE_MS));
    const track = createTrack(PLACES[5], midnight + MINUTE_MS);
    await assertRefused(explorer.confirm(randomUUID(), PLACES[5], track), 'too-little-distance');
  });

  test('a place at the start of a second walk counts after 100 m', async () => {
    await explorer.submit(createTrack(OUTSKIRTS, MORNING, createWalkLeg(300)));
    const track = createTrack(PLACES[1], MORNING + 15 * MINUTE_MS, createWalkLeg(110));
    assert.equal((await explorer.submit(track)).points, 51);
  });

  test('a few steps reach two adjoining places at once', async () => {
    assert.equal(
      (await explorer.submit(createTrack(TOWN_SQUARE, MORNING, createWalkLeg(20)))).points,
      100,
    );
  });

  test('two cached fixes at a place 2 km off add nothing to a walk', async () => {
    const cachedFixes = createTrack(PLACES[1], MORNING, { standS: 1 });
    const walk = createTrack(OUTSKIRTS, MORNING + 2000, createWalkLeg(1250));
    assert.equal((await explorer.submit([...cachedFixes, ...walk])).points, 12);
  });

  test('each gap is stored with the reason that its segment ended', async () => {
    const points = visitInSegments(5 * MINUTE_MS, { standS: 1 }).slice(0, 6);
    const { gaps } = await explorer.submit(points, {
      segmentEnds: ['paused', 'off-screen', 'app-closed'],
    });
    assert.deepEqual(
      gaps.map(({ reason, metres }) => [reason, metres]),
      [
        ['paused', 300],
        ['off-screen', 300],
        ['app-closed', 0],
      ],
    );
  });

  test('deleting a track removes its endpoints and the positions of its gaps', async () => {
    const { id } = await explorer.submit(visitInSegments(MINUTE_MS).slice(0, 2));
    const { gaps } = await explorer.call('deleteTrack', {
      requestId: randomUUID(),
      activityId: id,
    });
    assert.equal(gaps[0].line, '');
    assert.doesNotMatch(JSON.stringify(await explorer.list('coverage')), /"lat"/);
  });
});

describe('positions that no airliner could connect', () => {
  beforeEach(addExplorer);

  const DISTANT_CITY = moveBy(TOWN_SQUARE, 2_000_000, 90);
  const submitTrack = (position, minutes, ...legs) =>
    explorer.submit(createTrack(position, MORNING + minutes * MINUTE_MS, ...legs));

  async function isPlaceDiscoveredAt(minutes) {
    const { lines } = await submitTrack(PLACES[1], minutes, createWalkLeg(110));
    return lines.some(({ kind }) => kind === 'discovery');
  }

  test('a distant walk blocks a later discovery', async () => {
    await submitTrack(DISTANT_CITY, 0, createWalkLeg(300));
    assert.equal(await isPlaceDiscoveredAt(10), false);
  });

  test('a distant walk blocks an earlier discovery that is uploaded after it', async () => {
    await submitTrack(DISTANT_CITY, 10, createWalkLeg(300));
    assert.equal(await isPlaceDiscoveredAt(0), false);
  });

  test('a distant activity that earned nothing does not block a later discovery', async () => {
    await submitTrack(DISTANT_CITY, 0, { standS: 60 });
    assert.equal(await isPlaceDiscoveredAt(10), true);
  });

  test('a distant activity that earned nothing does not block an earlier discovery', async () => {
    await submitTrack(DISTANT_CITY, 10, { standS: 60 });
    assert.equal(await isPlaceDiscoveredAt(0), true);
  });

  test('a walk whose last segment stands in a distant city does not block a discovery', async () => {
    const lastSegment = createTrack(DISTANT_CITY, MORNING + 2 * HOUR_MS, { standS: 60 });
    await explorer.submit([
      ...createTrack(OUTSKIRTS, MORNING, createWalkLeg(300)),
      ...lastSegment.map((fix) => ({ ...fix, segment: 1 })),
    ]);
    assert.equal(await isPlaceDiscoveredAt(130), true);
  });

  test('an activity that earned nothing does not lift the block of a distant walk', async () => {
    await submitTrack(DISTANT_CITY, 0, createWalkLeg(300));
    await submitTrack(DISTANT_CITY, 5, { standS: 60 });
    assert.equal(await isPlaceDiscoveredAt(10), false);
  });

  test('a blocked walk does not lift the block of a distant walk', async () => {
    await submitTrack(DISTANT_CITY, 0, createWalkLeg(300));
    await submitTrack(OUTSKIRTS, 5, createWalkLeg(300));
    assert.equal(await isPlaceDiscoveredAt(10), false);
  });
});

describe('motion readings', () => {
  beforeEach(addExplorer);

  test('a slow tram past five places is rejected as a vehicle', async () => {
    const track = createTrack(TOWN_SQUARE, MORNING, { metres: 1400, kmh: 22, bearing: 0 });
    const { points, reason } = await explorer.submit(
      addMotionReadings(track, () => 'automotive'),
      { mode: 'bike' },
    );
    assert.deepEqual({ points, reason }, { points: 0, reason: 'vehicle' });
  });
});

describe('replayed tracks', () => {
  const createNoisyWalk = (seed) =>
    withDrift(createTrack(OUTSKIRTS, MORNING, createWalkLeg(1220)), {
      sigmaM: 3,
      memoryS: 30,
      seed,
    });
  let original;

  beforeEach(async () => {
    await addExplorer();
    original = await explorer.submit(createNoisyWalk(1));
  });

  const submitCopy = (points) => explorer.submit(shiftTimes(points, DAY_MS));

  test('the same positions a day later earn nothing', async () => {
    const { points, reason } = await submitCopy(createNoisyWalk(1));
    assert.deepEqual({ points, reason }, { points: 0, reason: 'replayed' });
  });

  test('a trimmed and thinned copy is recognized', async () => {
    const copy = createNoisyWalk(1).filter((_, index) => index > 100 && index % 2 === 0);
    assert.equal((await submitCopy(copy)).reason, 'replayed');
  });

  test('a copy with a fifth of the fixes is recognized', async () => {
    const copy = createNoisyWalk(1).filter((_, index) => index % 5 === 0);
    assert.equal((await submitCopy(copy)).reason, 'replayed');
  });

  test('a whole track is recognized after a fifth of its fixes has earned', async () => {
    const track = createNoisyWalk(3);
    await submitCopy(track.filter((_, index) => index % 5 === 0));
    assert.equal((await explorer.submit(shiftTimes(track, 2 * DAY_MS))).reason, 'replayed');
  });

  test('a copy is recognized after the original track is deleted', async () => {
    await explorer.call('deleteTrack', { requestId: randomUUID(), activityId: original.id });
    assert.equal((await submitCopy(createNoisyWalk(1))).reason, 'replayed');
  });

  test('a deleted track leaves 10 hashes, which the account export lists', async () => {
    await explorer.call('deleteTrack', { requestId: randomUUID(), activityId: original.id });
    const { records } = await explorer.call('exportAccountPage', { section: 'trackFingerprints' });
    const [{ hashes, binMinimums }] = records;
    assert.equal(new Set([...hashes, ...Object.values(binMinimums)]).size, 10);
  });

  test('a fingerprint is the same in every grid cell, so it does not locate the track', () => {
    const { fixes } = judgeTrack(createNoisyWalk(1).map(storedFix), 'walk');
    const movedFixes = fixes.map((fix) => ({ ...fix, lon: fix.lon - 40.96 }));
    assert.equal(createFingerprint(fixes).length, 128);
    assert.deepEqual(createFingerprint(movedFixes), createFingerprint(fixes));
  });

  test('at least 97 of 100 tracks share an indexed hash with a fifth of their fixes', () => {
    const listIndexedHashes = (fixes) =>
      Object.values(createFingerprintRecord({ hashes: createFingerprint(fixes) }).binMinimums);
    const hasSharedHash = (seed) => {
      const { fixes } = judgeTrack(createNoisyWalk(seed).map(storedFix), 'walk');
      const copyHashes = listIndexedHashes(fixes.filter((_, index) => index % 5 === 0));
      return listIndexedHashes(fixes).some((hash) => copyHashes.includes(hash));
    };
    const seeds = fc.sample(fc.noBias(fc.nat()), { seed: 16, numRuns: 100 });
    assert.ok(seeds.filter(hasSharedHash).length >= 97);
  });

  test('walking the same route again earns in full', async () => {
    assert.equal((await submitCopy(createNoisyWalk(2))).points, 12);
  });
});

describe('claimed time zones', () => {
  // At 10:30 UTC these zones have three different dates.
  const TIME_ZONES = ['Pacific/Pago_Pago', 'Europe/Berlin', 'Pacific/Kiritimati'];
  const START_T = MORNING + 90 * MINUTE_MS;

  beforeEach(addExplorer);

  const submitRide = (startT, timeZone) =>
    explorer.submit(createTrack(OUTSKIRTS, startT, { metres: 1050, kmh: 25 }), {
      mode: 'bike',
      goalKm: 1,
      timeZone,
    });

  test('three rides in 8 minutes in three zones make one day with one goal bonus', async () => {
    for (const [i, timeZone] of TIME_ZONES.entries())
      await submitRide(START_T + i * 160_000, timeZone);
    const { streakDays, stats } = await explorer.profile();
    assert.deepEqual([streakDays, stats.goalsMet], [1, 1]);
  });

  test('a change of zone does not reset the daily count of vouchers', async () => {
    const { offerIds } = await createPartner(
      { db: server.db, city },
      { offers: [{ cost: 1, stock: 20 }] },
    );
    await grantPoints(server, explorer, 20);
    for (let count = 0; count < 5; count++) await redeemOffer(explorer, offerIds[0]);
    await submitRide(START_T, 'Pacific/Kiritimati');
    await assertRefused(redeemOffer(explorer, offerIds[0]), 'daily-redemption-limit');
  });

  test('a zone 6 hours away is accepted 6 hours after the last claim of the old one', async () => {
    await submitRide(START_T, 'Europe/Berlin');
    const early = await submitRide(START_T + 4 * HOUR_MS, 'America/New_York');
    const late = await submitRide(START_T + 7 * HOUR_MS, 'America/New_York');
    assert.deepEqual([early.timeZone, late.timeZone], ['Europe/Berlin', 'America/New_York']);
  });
});

test('a flight across the date line keeps a streak of walks on consecutive local dates', async () => {
  const ownServer = openServer();
  await ownServer.addCity(PLACES.slice(0, 1), { timeZone: 'Pacific/Auckland' });
  const traveller = await ownServer.addExplorer('Traveller', 'Pacific/Honolulu');
  const submitWalk = (position, hourCount, timeZone) =>
    traveller.submit(createTrack(position, MORNING + hourCount * HOUR_MS, createWalkLeg(1100)), {
      timeZone,
    });

  // Wednesday 09:00, Thursday 21:00 and Friday 18:00.
  await submitWalk(moveBy(OUTSKIRTS, 7_000_000, 180), 10, 'Pacific/Honolulu');
  await submitWalk(OUTSKIRTS, 23, 'Pacific/Auckland');
  await submitWalk(OUTSKIRTS, 44, 'Pacific/Auckland');

  assert.equal((await traveller.profile()).streakDays, 3);
});

test('a held discovery, a gap and a fingerprint fit the record schemas', async () => {
  const ownServer = openServer();
  await ownServer.addCity(PLACES.slice(0, 1));
  const owner = await ownServer.addExplorer();
  const walk = createTrack(
    OUTSKIRTS,
    MORNING,
    createWalkLeg(300),
    createWalkLeg(300, { segment: 1 }),
  );
  await owner.submit(withDrift(walk, { sigmaM: 3 }));
  await owner.confirm(randomUUID(), PLACES[0], createTrack(PLACES[0], MORNING + HOUR_MS));

  assert.equal((await owner.list('trackFingerprints')).length, 1);
  assert.deepEqual(await listDatabaseViolations(ownServer.db), []);
});
