import assert from 'node:assert/strict';
import { test } from 'node:test';

import { packEntry, readAlbum } from '../../../functions/game/album.js';
import { boundsOf } from '../../../functions/game/geo.js';
import { CATEGORIES } from '../../../functions/game/rules.js';
import { readMarkerTile } from '../../../functions/game/tiles.js';
import { computeCityProgress } from '../../../functions/game/cityProgress.js';

const ENTRY = { name: 'Harbour Light', category: 'lighthouse', lat: 50, lon: 10, points: 50 };
const albumEntries = readAlbum([{ entries: { light: packEntry(ENTRY) } }]);

test('a marker of an unknown category is a hidden corner', () => {
  const [marker] = readMarkerTile(JSON.stringify([['light', CATEGORIES.length, 50, 10, '', 0]]));
  assert.equal(marker.category, 'hidden');
});

test('an album entry of an unknown category is a hidden corner', () => {
  assert.equal(albumEntries.light.category, 'hidden');
});

test('places of an unknown category count towards the progress in a city', () => {
  const city = { bounds: boundsOf([ENTRY], 1000), counts: { hidden: 1, lighthouse: 3 } };
  const { discoveredCount, totalCount } = computeCityProgress(city, albumEntries);
  assert.deepEqual([discoveredCount, totalCount], [1, 4]);
});
