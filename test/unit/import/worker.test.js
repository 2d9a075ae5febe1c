import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { buildPlaces } from '../../../operator/city/buildPlaces.js';
import { buildPlacesInWorker } from '../../../operator/city/buildPlacesInWorker.js';
import { buildNetwork } from '../../../operator/city/network/index.js';
import { startWorker, throwWorkerError } from '../../../operator/city/workers.js';
import { InputError } from '../../../operator/InputError.js';
import { createRow, createTableOptions } from './tables.js';
import { createStreet, extract, museum, saved, statue } from './town.js';

const town = extract([
  museum(1, [0, 0]),
  statue(2, [200, 0]),
  createStreet(1, [
    [0, 10],
    [200, 10],
    [900, 10],
  ]),
]);

async function runBuild(build, options) {
  let streets;
  let tiles;
  const result = await build(town, {
    ...options,
    onStreets: (streetStore) => (streets = streetStore),
    onMarkers: (markers) => (tiles = buildNetwork(streets, markers).tiles),
  });
  return { ...result, tiles };
}

test('the worker gives the result of the main thread', async () => {
  const options = {
    tables: createTableOptions([createRow('Museum 1', [0, 0])]),
    recall: (keys) => new Map(keys.includes('osm:node/2') ? [['osm:node/2', { quiet: true }]] : []),
  };
  const expected = await runBuild(buildPlaces, options);

  assert.deepEqual([expected.places[1].isQuiet, expected.tiles.length], [true, 1]);
  assert.deepEqual(await runBuild(buildPlacesInWorker, options), expected);
});

test('an InputError in the worker keeps its class', async () => {
  await assert.rejects(runBuild(buildPlacesInWorker, { stories: ['missing.csv'] }), InputError);
});

test('a failed recall ends the worker with its error', async () => {
  const error = new Error('unavailable');
  const recall = () => Promise.reject(error);
  await assert.rejects(runBuild(buildPlacesInWorker, { recall }), error);
});

test('a worker that reaches its heap limit gives an InputError', async () => {
  const script = saved('fill.js', 'for (const kept = []; ; ) kept.push(new Array(1e5).fill(1));');
  const worker = startWorker(pathToFileURL(script), 0);
  await assert.rejects(once(worker, 'exit').catch(throwWorkerError), InputError);
});
