import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { buildNetworkFromLines } from '../../dev/city/networkFromLines.js';
import { planSampleRoutes } from '../../dev/city/sampleRoutes.js';
import { munich } from '../../dev/munich/index.js';
import { seedAccounts } from '../../dev/seed/accounts.js';
import { seedMunich } from '../../dev/seed/city.js';
import { seedHistory } from '../../dev/seed/history.js';
import { CATEGORIES } from '../../functions/game/rules.js';
import { streakOn } from '../../functions/game/streak.js';
import { MUSEUM } from '../support/munich.js';
import { explorerOn, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';

const TODAY = '2027-02-03';

async function seedLogins(server, world) {
  await seedAccounts(server, world);
  await seedHistory(server, world);
}

describe('the seeded history in the demo city', () => {
  const server = openServer();
  const regular = explorerOn(server, 'regular');
  before(async () => seedLogins(server, await seedMunich(server)));

  test('has a current streak that began after a missed day', async () => {
    assert.equal(streakOn(await regular.profile(), TODAY), 10);
  });

  test('discovers about half of the places', async () => {
    const fraction = (await regular.profile()).stats.discoveries / munich.places.length;
    assert.ok(fraction > 0.4 && fraction < 0.65, `The discovered fraction is ${fraction}.`);
  });

  test('discovers every category', async () => {
    assert.equal((await regular.profile()).stats.categories, CATEGORIES.length);
  });

  test('leaves the nearest museum undiscovered', async () => {
    const discoveries = await regular.list('discoveries');
    assert.ok(discoveries.every(({ placeId }) => placeId !== MUSEUM.id));
  });

  test('contains exactly one activity with a vehicle stretch', async () => {
    const hasVehicleStretch = ({ stretches }) =>
      stretches.some(({ verdict }) => verdict === 'vehicle');
    assert.equal((await regular.list('activities')).filter(hasVehicleStretch).length, 1);
  });

  test('gives the neighbour points in this week and the last', async () => {
    const { weekPoints } = await explorerOn(server, 'neighbour').profile();
    assert.ok(weekPoints['2027-02-01'] > 0 && weekPoints['2027-01-25'] > 0);
  });
});

test('the history can be seeded in a city with no streets and no museum', async () => {
  const server = openServer();
  const places = [placeAt(TOWN_SQUARE, { category: 'park', outline: [] })];
  const backdrop = { features: [] };
  const city = await server.addCity(places, { timeZone: 'Asia/Kathmandu' });

  await seedLogins(server, {
    city,
    backdrop,
    ...planSampleRoutes(places, buildNetworkFromLines([])),
  });

  assert.equal(streakOn(await explorerOn(server, 'regular').profile(), TODAY), 10);
});
