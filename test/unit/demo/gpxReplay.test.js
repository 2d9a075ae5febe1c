import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildGpxSteps } from '../../../dev/simulator/gpx.js';

const COORDINATES = [0, 1, 2, 3].map((index) => [10 + index / 1000, 50]);

/** A feature as @tmcw/togeojson returns it. `gpxType` is 'trk' or 'rte'. */
const createFeature = (gpxType, times) => ({
  geometry: { type: 'LineString', coordinates: COORDINATES },
  properties: { _gpxType: gpxType, coordinateProperties: times && { times } },
});

const buildSteps = (...features) => buildGpxSteps({ features }, 5).steps;

test('a way that is both a route and a track is replayed once', () => {
  assert.deepEqual(
    buildSteps(createFeature('rte'), createFeature('trk')),
    buildSteps(createFeature('trk')),
  );
});

test('a route without a track is replayed', () => {
  assert.deepEqual(buildSteps(createFeature('rte')), buildSteps(createFeature('trk')));
});

for (const year of ['0000', '1980', '2999']) {
  test(`a point dated in year ${year} is left out`, () => {
    const times = [year, 2020, 2020, 2020].map((value, index) => `${value}-01-06T08:0${index}:00Z`);

    const steps = buildSteps(createFeature('trk', times));

    assert.deepEqual(
      steps.map(({ durationMs }) => durationMs),
      [60_000, 60_000],
    );
  });
}
