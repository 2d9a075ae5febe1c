import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { generatedCity } from '../../../bench/planner/generatedCity.js';
import { boundsOf, distanceM } from '../../../functions/game/geo.js';
import { createClusterIndex } from '../../../ui/map/clusters.js';
import { selectSpacedPlaces, separatePositions } from '../../../ui/map/overlap.js';
import { check, HOME } from './scenes.js';

const METRES_PER_POINT = 10;
const GAP_PT = 26;
const VIEWPORT = { bounds: boundsOf([HOME], 150 * METRES_PER_POINT), width: 300 };

const crowdedPlaces = fc
  .record({ count: fc.integer({ min: 1, max: 20 }), radiusM: fc.nat(1000), seed: fc.nat() })
  .map((layout) => generatedCity({ ...layout, centre: HOME }));

const getMinGapPt = (positions) =>
  Math.min(
    ...positions.flatMap((a, index) => positions.slice(0, index).map((b) => distanceM(a, b))),
  ) / METRES_PER_POINT;
const separateStops = (stops) =>
  separatePositions(stops, VIEWPORT, { gapPt: GAP_PT, fixedCount: 1 });

test('the markers of crowded stops do not overlap', () => {
  check(crowdedPlaces, (stops) => getMinGapPt(separateStops(stops)) >= GAP_PT - 2);
});

test('the next stop stays at its true position', () => {
  check(crowdedPlaces, (stops) => separateStops(stops)[0] === stops[0]);
});

test('the places that keep a full marker do not overlap', () => {
  check(
    crowdedPlaces,
    (places) => getMinGapPt([...selectSpacedPlaces(places, VIEWPORT, GAP_PT)]) >= GAP_PT - 0.1,
  );
});

test('a few places close together are one marker and dots', () => {
  const places = generatedCity({ centre: HOME, count: 3, radiusM: 20, seed: 1 });
  const items = createClusterIndex(places).listMarkerItems(VIEWPORT);
  assert.deepEqual(
    items.map(({ isDot }) => isDot),
    [false, true, true],
  );
});
