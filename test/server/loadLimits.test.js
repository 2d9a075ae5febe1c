import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';

import { MAX_ARRIVALS } from '../../functions/discoveries/settle.js';
import { moveBy } from '../../functions/game/geo.js';
import { DAY_MS, HOUR_MS } from '../../functions/game/rules.js';
import { createWalkTrack } from '../support/accounts.js';
import { createFriendship } from '../support/friends.js';
import { assertRefused, explorerOn, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';

const PLACE = placeAt(moveBy(TOWN_SQUARE, 100, 90));

describe('the cost of one caller', () => {
  const server = openServer();
  const TRACK_CALLS = {
    submitActivity: (explorer, track) => explorer.submit(track),
    confirmDiscovery: (explorer, track) => explorer.confirm(randomUUID(), PLACE, track),
  };

  before(() => server.addCity([PLACE]));

  const exhaustRateLimit = (explorer, name) =>
    explorer.ref
      .collection('limits')
      .doc(name)
      .set({ calls: 1e6, until: server.time + HOUR_MS });

  /** Returns a function that counts the multiplier window queries since this call. */
  function spyOnWindowQueries(context) {
    const { mock } = context.mock.method(server.db, 'collection');
    return () => mock.calls.filter((call) => call.arguments[0] === 'multiplierWindows').length;
  }

  for (const [name, sendTrack] of Object.entries(TRACK_CALLS)) {
    test(`${name} queries windows once for a walk in one city`, async (context) => {
      const countQueries = spyOnWindowQueries(context);
      await sendTrack(await server.addExplorer(), createWalkTrack(server, 100));
      assert.equal(countQueries(), 1);
    });

    test(`${name} queries no windows above its rate limit`, async (context) => {
      const explorer = await server.addExplorer();
      await exhaustRateLimit(explorer, name);
      const countQueries = spyOnWindowQueries(context);
      await assertRefused(sendTrack(explorer, createWalkTrack(server, 100)), 'too-many-requests');
      assert.equal(countQueries(), 0);
    });

    test(`${name} queries no windows for a caller without a profile`, async (context) => {
      const explorer = explorerOn(server, randomUUID());
      const countQueries = spyOnWindowQueries(context);
      await assertRefused(sendTrack(explorer, createWalkTrack(server, 100)), 'no-profile');
      assert.equal(countQueries(), 0);
    });

    test(`${name} queries no windows for a track that spans years`, async (context) => {
      const explorer = await server.addExplorer();
      const track = [server.time - 5000 * DAY_MS, server.time].map((t) => ({ ...TOWN_SQUARE, t }));
      const countQueries = spyOnWindowQueries(context);
      await Promise.allSettled([sendTrack(explorer, track)]);
      assert.equal(countQueries(), 0);
    });
  }

  test('getFriendProfile has a rate limit', async () => {
    const [explorer, friend] = [await server.addExplorer(), await server.addExplorer()];
    await createFriendship(explorer, friend);
    await exhaustRateLimit(explorer, 'getFriendProfile');
    const request = explorer.call('getFriendProfile', { profileId: friend.uid });
    await assertRefused(request, 'too-many-requests');
  });
});

test('submitActivity reads at most MAX_ARRIVALS discoveries for a track that reaches more places', async (context) => {
  const server = openServer();
  await server.addCity(Array.from({ length: MAX_ARRIVALS + 1 }, () => placeAt(TOWN_SQUARE)));
  const explorer = await server.addExplorer();
  const transactionPrototype = await server.db.runTransaction(async (transaction) =>
    Object.getPrototypeOf(transaction),
  );
  const { mock } = context.mock.method(transactionPrototype, 'getAll');

  await explorer.submit(createWalkTrack(server, 100));
  const readRefs = mock.calls.flatMap((call) => call.arguments);
  assert.equal(readRefs.filter(({ parent }) => parent.id === 'discoveries').length, MAX_ARRIVALS);
});
