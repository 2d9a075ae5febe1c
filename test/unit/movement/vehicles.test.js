import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeTrack } from '../../../functions/game/movement.js';
import { MODES } from '../../../functions/game/rules.js';
import { getRideOfferReason, looksLikeRide } from '../../../services/recorder/rideOffer.js';
import { hopOf, repeated, sampledEvery, withDrift } from '../../support/tracks.js';
import {
  assertNear,
  canDiscoverPlace,
  createBusLegs,
  createTownDriveLegs,
  createTrack,
  createWalkLeg,
  listVerdicts,
  sumMetres,
} from './fixtures.js';

const createRideLeg = (metres) => ({ metres, kmh: 18 });

test('three minutes at 55 km/h are one vehicle stretch, and the rest of the ride counts', () => {
  for (const kmh of [18, 32]) {
    const legs = [
      { metres: 2000, kmh },
      { metres: 2750, kmh: 55 },
      { metres: 500, kmh },
    ];
    const result = judgeTrack(createTrack(legs), 'bike');
    assert.deepEqual(listVerdicts(result), ['counted', 'vehicle', 'counted']);
    assert.deepEqual([result.validM, sumMetres(result, 'vehicle')], [2500, 2750]);
  }
});

test('a run above 40 km/h is a vehicle only when it exceeds 60 s', () => {
  for (const [verdict, seconds] of Object.entries({ 'too-fast': 60, vehicle: 61 })) {
    const points = createTrack(
      createRideLeg(1000),
      { metres: seconds * 12.5, kmh: 45 },
      createRideLeg(1000),
    );
    assert.deepEqual(listVerdicts(judgeTrack(points, 'bike')), ['counted', verdict, 'counted']);
  }
});

test('a bus in town earns nothing in either mode, slow runs included', () => {
  const bus = withDrift(createTrack(createBusLegs(12)), { sigmaM: 3, memoryS: 30 });
  for (const mode of MODES) {
    for (const everyS of [1, 5, 10, 15]) {
      const result = judgeTrack(sampledEvery(bus, everyS), mode);
      assert.equal(result.validM, 0);
      assert.equal(listVerdicts(result).filter((verdict) => verdict === 'vehicle').length, 1);
    }
  }
});

test('the slow parts between fast roads earn nothing, even with no stop', () => {
  const legs = repeated(3, () => [
    { metres: 1000, kmh: 90 },
    { metres: 800, kmh: 25 },
  ]);
  assert.equal(judgeTrack(createTrack(legs), 'bike').validM, 0);
});

test('a 32 km/h ride to the station counts, and the train does not', () => {
  const legs = [
    { metres: 5000, kmh: 32 },
    { standS: 150 },
    ...hopOf({ metres: 9000, kmh: 110, waitS: 60 }),
  ];
  assertNear(judgeTrack(createTrack(legs), 'bike').validM, 5000, 5);
});

test('a drive recorded after a walk earns nothing, including its slow parts', () => {
  const congestionLegs = [{ metres: 150, kmh: 6 }, { standS: 20 }];
  const parkingLegs = hopOf({ metres: 80, kmh: 12, waitS: 60 });
  const points = createTrack(
    createWalkLeg(2000),
    { standS: 40 },
    createBusLegs(3),
    congestionLegs,
    createBusLegs(3),
    parkingLegs,
  );
  const result = judgeTrack(points, 'walk');
  assertNear(result.validM, 2003, 3);
  assert.deepEqual(listVerdicts(result), ['counted', 'vehicle', 'still']);
});

test('a bus stopping beside a place does not discover it, even if the track ends there', () => {
  const trackToStop = createTrack(createBusLegs(5));
  for (const mode of MODES) {
    assert.ok(!canDiscoverPlace(judgeTrack(trackToStop, mode).fixes, trackToStop.at(-1)));
    assert.ok(
      !canDiscoverPlace(judgeTrack(createTrack(createBusLegs(9)), mode).fixes, trackToStop.at(-1)),
    );
  }
});

test('the walks before and after a bus count', () => {
  const result = judgeTrack(
    createTrack(createWalkLeg(700), { standS: 60 }, createBusLegs(6), createWalkLeg(800)),
    'walk',
  );
  assertNear(result.validM, 1505, 5);
  assert.deepEqual(listVerdicts(result), ['counted', 'vehicle', 'counted']);
});

for (const queueS of [0, 12, 30]) {
  test(`only the cycled parts count around a town drive with ${queueS} s of queueing at each light`, () => {
    const result = judgeTrack(
      createTrack(
        createRideLeg(600),
        { standS: 60 },
        createTownDriveLegs(queueS),
        createRideLeg(600),
      ),
      'bike',
    );
    assert.deepEqual(listVerdicts(result), ['counted', 'vehicle', 'counted']);
    assertNear(result.validM, 1205, 5);
  });
}

for (const metres of [400, 1200]) {
  test(`a red light between two ${metres} m runs at 55 km/h earns and discovers nothing`, () => {
    const hopLegs = hopOf({ metres, kmh: 55, waitS: 30 });
    const { validM, fixes } = judgeTrack(createTrack(hopLegs, hopLegs), 'bike');
    assert.equal(validM, 0);
    assert.ok(!canDiscoverPlace(fixes, createTrack(hopLegs).at(-1)));
  });
}

test('a walk whose position jerks sideways between tall buildings is not a vehicle', () => {
  const jerkLegs = repeated(3, () => [
    { metres: 30, kmh: 108, bearing: 0 },
    { metres: 30, kmh: 27, bearing: 0 },
  ]);
  const result = judgeTrack(createTrack(createWalkLeg(400), jerkLegs, createWalkLeg(400)), 'walk');
  assert.deepEqual(listVerdicts(result), ['counted', 'too-fast', 'counted']);
});

test('a 3 km jog at 10.5 km/h is offered as a ride', () => {
  assert.equal(getRideOfferReason(createTrack({ metres: 3000, kmh: 10.5 })), 'ran');
});

test('a walk with a short jog is not offered as a ride, which would earn less', () => {
  assert.equal(
    getRideOfferReason(createTrack(createWalkLeg(2000), { metres: 1000, kmh: 10.5 })),
    null,
  );
});

test('a track cycled in Walk mode looks like a ride', () => {
  const commute = createTrack(
    createWalkLeg(100),
    repeated(6, () => hopOf({ metres: 500, kmh: 22, waitS: 30 })),
  );
  assert.ok(looksLikeRide(createTrack(createRideLeg(3000))));
  assert.ok(looksLikeRide(sampledEvery(withDrift(commute, { sigmaM: 4, memoryS: 30 }), 5)));
});

const NON_RIDE_TRACKS = {
  'an empty track': [],
  'a single fix': createTrack(),
  'a walk': createTrack(createWalkLeg(3000)),
  'a jog with a sprint': createTrack({ metres: 3000, kmh: 11 }, { metres: 200, kmh: 19 }),
  'a walk followed by a bus': createTrack(createWalkLeg(500), createBusLegs(10)),
  'a walk followed by a car': createTrack(
    createWalkLeg(500),
    hopOf({ metres: 6000, kmh: 60, waitS: 10 }),
  ),
};

for (const [description, points] of Object.entries(NON_RIDE_TRACKS)) {
  test(`looksLikeRide is false for ${description}`, () => {
    assert.equal(looksLikeRide(points), false);
  });
}
