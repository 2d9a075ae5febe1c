import assert from 'node:assert/strict';
import { test } from 'node:test';

import { computeCityProgress } from '../../../functions/game/cityProgress.js';

const CITY = {
  bounds: { south: 49, west: 9, north: 51, east: 11 },
  counts: { castle: 0, museum: 3, park: 1 },
};
const MUSEUM = { category: 'museum', lat: 50, lon: 10 };
const PARK = { ...MUSEUM, category: 'park' };

test('the overall fraction covers every category', () => {
  assert.equal(computeCityProgress(CITY, { a: MUSEUM, b: PARK }).fraction, 0.5);
});

test('byCategory lists only the categories that the city has', () => {
  assert.deepEqual(computeCityProgress(CITY, { a: PARK }).byCategory, [
    { category: 'museum', discoveredCount: 0, totalCount: 3, fraction: 0 },
    { category: 'park', discoveredCount: 1, totalCount: 1, fraction: 1 },
  ]);
});

test('a discovery in another city is not counted', () => {
  assert.equal(computeCityProgress(CITY, { a: { ...MUSEUM, lat: 60 } }).discoveredCount, 0);
});

test('retired places cannot raise a category above its total', () => {
  assert.equal(computeCityProgress(CITY, { a: PARK, b: PARK }).discoveredCount, 1);
});

test('a city without places has a fraction of 0', () => {
  assert.equal(computeCityProgress({ ...CITY, counts: {} }, { a: PARK }).fraction, 0);
});
