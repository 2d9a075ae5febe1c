import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildGpxFile } from '../../../activity/gpx.js';

const STARTED_AT = new Date(2027, 1, 3, 9, 5).getTime();

const createFix = (second, overrides) => ({
  t: STARTED_AT + second * 1000,
  lat: 50,
  lon: 10 + second / 1000,
  segment: 0,
  ...overrides,
});

const buildWalkFile = (fixes) => buildGpxFile({ mode: 'walk', startedAt: STARTED_AT }, fixes);

const listLongitudes = (text) => [...text.matchAll(/lon="([^"]+)"/g)].map((match) => match[1]);

test('the root element declares GPX 1.1', () => {
  assert.match(
    buildWalkFile([createFix(0)]).text,
    /<gpx version="1\.1" creator="Cobblehop" xmlns="http:\/\/www\.topografix\.com\/GPX\/1\/1">/,
  );
});

test('each recording segment becomes one trkseg', () => {
  const { text } = buildWalkFile([createFix(0), createFix(1), createFix(60, { segment: 1 })]);
  const segments = text.split('<trkseg>').slice(1);
  assert.deepEqual(segments.map(listLongitudes), [['10.000000', '10.001000'], ['10.060000']]);
});

test('shuffled and repeated fixes are written once, in time order', () => {
  const { text } = buildWalkFile([createFix(2), createFix(1), createFix(2)]);
  assert.deepEqual(listLongitudes(text), ['10.001000', '10.002000']);
});

test('longitude 180 is written as -180, as the schema requires', () => {
  const { text } = buildWalkFile([createFix(0, { lon: 180 })]);
  assert.deepEqual(listLongitudes(text), ['-180.000000']);
});

test('the file name contains the mode and the local start time', () => {
  assert.equal(buildWalkFile([createFix(0)]).fileName, 'cobblehop-walk-2027-02-03-0905.gpx');
});
