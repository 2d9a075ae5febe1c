import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { retirePlace } from '../../functions/cities/publish.js';
import { moveBy } from '../../functions/game/geo.js';
import { HOUR_MS } from '../../functions/game/rules.js';
import { listDatabaseViolations } from '../support/databaseDump.js';
import { openServer, placeAt, TOWN_SQUARE } from '../support/server.js';
import { trackOf } from '../support/tracks.js';

const THEME = { type: 'artist', value: 'The Town Foundry' };
const PLACES = [200, 400, 600, 800, 1000].map((eastM) =>
  placeAt(moveBy(TOWN_SQUARE, eastM, 90), { themes: [THEME] }),
);

let server, explorer;

const createWalk = (fromM, toM) =>
  trackOf({ ...moveBy(TOWN_SQUARE, fromM, 90), t: server.time + HOUR_MS }, [
    { metres: toM - fromM, kmh: 5, everyS: 3 },
  ]);

/** Submits a walk along the places' street and returns the themes of the badges that it earns. */
async function submitWalk(fromM, toM) {
  const { newCollectionBadges } = await explorer.submit(createWalk(fromM, toM));
  return newCollectionBadges.map(({ theme }) => theme);
}

beforeEach(async () => {
  server = openServer();
  await server.addCity(PLACES);
  explorer = await server.addExplorer();
});

test('the walk that finds the last place of a collection earns its badge', async () => {
  assert.deepEqual(await submitWalk(0, 900), []);
  assert.deepEqual(await submitWalk(900, 1100), [THEME]);
});

test('a badge is awarded once and stored in its declared shape', async () => {
  await submitWalk(0, 1100);
  await server.addCity([...PLACES, placeAt(moveBy(TOWN_SQUARE, 500, 0))]);
  assert.deepEqual(await submitWalk(0, 1100), []);
  const badges = (await explorer.list('earnedBadges')).filter(({ theme }) => theme);
  assert.deepEqual(
    badges.map(({ cityName }) => cityName),
    ['Testwick'],
  );
  assert.deepEqual(await listDatabaseViolations(server.db), []);
});

test('discoveries from before the collection existed count', async () => {
  await server.addCity(PLACES.map((place) => ({ ...place, themes: [] })));
  await submitWalk(0, 1100);
  await server.addCity(PLACES);
  assert.deepEqual(await submitWalk(0, 100), [THEME]);
});

test('a discovery that is still held does not count', async () => {
  await explorer.confirm(randomUUID(), PLACES[4], createWalk(850, 1000));
  assert.deepEqual(await submitWalk(0, 900), []);
});

test('a retired place is no longer needed', async () => {
  await submitWalk(0, 900);
  await retirePlace(server.db, PLACES[4].id, server.time);
  assert.deepEqual(await submitWalk(0, 100), [THEME]);
});

test('a place that was discovered under a former id counts', async () => {
  const formerPlace = placeAt(moveBy(TOWN_SQUARE, 100, 90));
  await server.addCity([...PLACES, formerPlace]);
  await submitWalk(0, 900);
  await server.addCity(PLACES.with(4, { ...PLACES[4], mergedRefs: [formerPlace.osmRef] }));
  assert.deepEqual(await submitWalk(300, 350), [THEME]);
});
