import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import { republish } from '../../functions/cities/publish.js';
import { boundsOf, moveBy } from '../../functions/game/geo.js';
import { readGroundTile } from '../../functions/game/ground/districts.js';
import { findCobble, listCobblesAlong } from '../../functions/game/ground/grid.js';
import { decodeLine } from '../../functions/game/lines.js';
import { HOUR_MS } from '../../functions/game/rules.js';
import { readTileList } from '../../functions/game/tiles.js';
import { listChunkCobbles } from '../../functions/ground/chunks.js';
import { createWalkTrack } from '../support/accounts.js';
import { createWalk } from '../support/device.js';
import { finishRecording, launchDevice, startRecording } from '../support/device/scenarios.js';
import { openMigratedServer } from '../support/format1Server.js';
import { listPhoneViolations } from '../support/recordSchemas.js';
import { openServer, placeAt, TOWN_SQUARE } from '../support/server.js';
import { trackOf } from '../support/tracks.js';

let server, explorer;

const readCobbles = async (user) => new Set((await user.list('ground')).flatMap(listChunkCobbles));
const clearGround = () => explorer.call('clearGround', { requestId: randomUUID() });

async function createExplorer() {
  server = openServer();
  explorer = await server.addExplorer();
}

describe('on the server, outside every city', () => {
  beforeEach(createExplorer);

  test('a walk turns over the cobbles that it passes through', async () => {
    const track = createWalkTrack(server, 1000);
    const expectedIds = new Set(listCobblesAlong(track));

    const { newCobbleCount, points } = await explorer.submit(track);

    assert.deepEqual(await readCobbles(explorer), expectedIds);
    assert.deepEqual([newCobbleCount, points], [expectedIds.size, 10]);
  });

  test('the same street again turns over none', async () => {
    await explorer.submit(createWalkTrack(server, 1000));
    server.time += HOUR_MS;
    assert.equal((await explorer.submit(createWalkTrack(server, 900))).newCobbleCount, 0);
  });

  test('a vehicle stretch turns over none', async () => {
    const legs = [
      { metres: 500, kmh: 5 },
      { metres: 4000, kmh: 60 },
    ];
    await explorer.submit(trackOf({ ...TOWN_SQUARE, t: server.time }, legs));

    const ids = await readCobbles(explorer);
    const isTurned = (eastM) => ids.has(findCobble(moveBy(TOWN_SQUARE, eastM, 90)));
    assert.deepEqual([250, 2000].map(isTurned), [true, false]);
  });

  test('100 cobbles earn a badge', async () => {
    const track = trackOf({ ...TOWN_SQUARE, t: server.time }, [{ metres: 12_000, kmh: 20 }]);
    assert.deepEqual((await explorer.submit(track, { mode: 'bike' })).newBadges, ['cobbles-100']);
  });

  test('deleting a track keeps its cobbles', async () => {
    const { id, newCobbleCount } = await explorer.submit(createWalkTrack(server, 1000));
    await explorer.call('deleteTrack', { requestId: randomUUID(), activityId: id });
    assert.equal((await readCobbles(explorer)).size, newCobbleCount);
  });

  test('clearing deletes every cobble and keeps the points', async () => {
    await explorer.submit(createWalkTrack(server, 1000));

    await clearGround();

    const { stats, totalPoints } = await explorer.profile();
    assert.deepEqual([await explorer.list('ground'), stats.cobbles, totalPoints], [[], 0, 10]);
  });

  test('a walk from before the clearing restores none', async () => {
    const track = createWalkTrack(server, 1000);
    server.time += HOUR_MS;
    await clearGround();
    assert.equal((await explorer.submit(track)).newCobbleCount, 0);
  });
});

describe('on a phone that has 1 km of cobbles', () => {
  let device;
  const getState = () => device.account.ground.store.getState();
  const countChunkReads = () => JSON.stringify(device.database.reads).split('/ground/').length - 1;

  beforeEach(async () => {
    await createExplorer();
    await explorer.submit(createWalkTrack(server, 1000));
    server.time += HOUR_MS;
    device = await launchDevice({ emulator: server, uid: explorer.uid });
    await device.deliverFixes(createWalk(device, 0));
  });

  test('a second launch reads no chunk', async () => {
    await device.launchApp();
    await device.account.ground.loadBounds(boundsOf([TOWN_SQUARE], 2000));

    assert.deepEqual(getState().exploredIds, await readCobbles(explorer));
    assert.equal(countChunkReads(), 1);
    assert.deepEqual(listPhoneViolations(device), []);
  });

  test('the live count of an offline walk equals the count of the server', async () => {
    await device.setOnline(false);
    const storedCount = getState().cobbleCount;
    const id = await startRecording(device, createWalk(device, 1600), { batchSize: 30 });
    const liveCount = getState().liveIds.length;
    await finishRecording(device);
    assert.equal(getState().cobbleCount, storedCount + liveCount);

    await device.setOnline(true);

    const activity = (await explorer.list('activities')).find((other) => other.id === id);
    assert.ok(liveCount >= 5);
    assert.equal(activity.newCobbleCount, liveCount);
    assert.equal(getState().cobbleCount, storedCount + liveCount);
    assert.deepEqual(getState().exploredIds, await readCobbles(explorer));
  });

  test('the live cobbles return after a relaunch', async () => {
    await startRecording(device, createWalk(device, 1600), { batchSize: 30 });
    const { liveIds } = getState();

    await device.launchApp();
    await device.account.ground.loadBounds(boundsOf([TOWN_SQUARE], 2000));

    assert.deepEqual(getState().liveIds, liveIds);
  });

  test('clearing deletes the copy on the phone', async () => {
    await device.account.ground.clearGround();
    await device.waitUntilIdle();

    assert.equal(getState().exploredIds.size, 0);
    assert.deepEqual(await device.account.files.listDirectory('ground'), []);
  });
});

test('republishing a city keeps its reachable cobbles', async () => {
  const { db, addCity } = openServer();
  const districts = [{ name: 'Old Town', cobbleIds: [findCobble(TOWN_SQUARE)] }];
  const { id } = await addCity([placeAt(TOWN_SQUARE)], { networkTiles: [], districts });

  await republish(db, [id]);

  const tiles = readTileList((await db.doc(`cities/${id}`).get()).data());
  const tileId = tiles.find(({ kind }) => kind === 'ground').id;
  const tile = await db.doc(`cities/${id}/tiles/${tileId}`).get();
  assert.deepEqual(readGroundTile(tile.get('text')), districts);
});

test('the migration turns over the cobbles of every stored counted stretch', async () => {
  const { explorer: user } = await openMigratedServer();
  const activities = await user.list('activities');
  const positions = activities
    .filter(({ state }) => state === 'scored')
    .flatMap(({ stretches }) => stretches.filter(({ verdict }) => verdict === 'counted'))
    .flatMap(({ line }) => decodeLine(line));

  const ids = await readCobbles(user);

  assert.ok(positions.length > 0 && positions.every((position) => ids.has(findCobble(position))));
  const newCount = activities.reduce((sum, { newCobbleCount }) => sum + newCobbleCount, 0);
  assert.deepEqual([(await user.profile()).stats.cobbles, newCount], [ids.size, ids.size]);
});
