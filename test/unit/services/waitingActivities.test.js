import assert from 'node:assert/strict';
import { test } from 'node:test';

import { moveBy } from '../../../functions/game/geo.js';
import { getChunkId } from '../../../functions/game/ground/grid.js';
import { EMPTY_DAY } from '../../../functions/game/streak.js';
import { createChunk } from '../../../functions/ground/chunks.js';
import { buildProvisionalActivity } from '../../../services/scoring/provisionalScore.js';
import { CITY_CENTER, createWalk } from '../../support/device.js';
import { launchDevice, recordActivity } from '../../support/device/scenarios.js';
import { listPhoneViolations } from '../../support/recordSchemas.js';

const TODAY = '2027-02-03';
const PROFILE_PATH = 'profiles/explorer-1';
const PROFILE = { dailyGoalKm: 3, revisions: {}, stats: { cobbles: 0 } };

const listPermutations = (values) =>
  values.length === 0
    ? [[]]
    : values.flatMap((value, index) =>
        listPermutations(values.toSpliced(index, 1)).map((rest) => [value, ...rest]),
      );

// The phone requests the other documents when the profile lists their new revisions.
const ARRIVAL_ORDERS = listPermutations(['months', 'activities', 'ground']).flatMap((order) =>
  [0, 1, 2, 3, 4].map((index) => ['profile', ...order].toSpliced(index, 0, 'response')),
);

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

function getFigures({ account: { days, ground } }) {
  const { walkM, points } = days.getDay(TODAY);
  return { walkM, points, cobbleCount: ground.store.getState().cobbleCount };
}

async function recordOffline(starts = [CITY_CENTER]) {
  const device = await launchDevice({ timeMs: Date.parse(`${TODAY}T10:00:00`) });
  await device.database.setDocument(PROFILE_PATH, PROFILE);
  await device.waitUntilIdle();
  await device.setOnline(false);
  const walks = [];
  for (const start of starts) {
    const id = await recordActivity(device, createWalk(device, 300, start), { batchSize: 100 });
    const { exploredIds } = device.account.ground.store.getState();
    walks.push({ id, cobbleIds: [...exploredIds], ...getFigures(device) });
  }
  return { device, walks };
}

/** Writes the documents that scoring the account's first walk changes. Returns its activity. */
function scoreWalk({ backend: { documents } }, { id, walkM, points, cobbleIds }) {
  const activity = { id, state: 'scored', startedAt: 0, lines: [], trackRevision: 1 };
  const [chunkId, chunk] = [getChunkId(cobbleIds[0]), createChunk(cobbleIds)];
  documents
    .set(`${PROFILE_PATH}/activities/${id}`, activity)
    .set(`${PROFILE_PATH}/months/2027-02`, { days: { [TODAY]: { ...EMPTY_DAY, walkM, points } } })
    .set(`${PROFILE_PATH}/ground/${chunkId}`, chunk)
    .set(PROFILE_PATH, {
      ...PROFILE,
      trackRevision: 1,
      activeDays: { '2027-02': 0 },
      revisions: { 'months/2027-02': 1 },
      groundRevisions: { [chunkId]: chunk.revision },
      stats: { cobbles: cobbleIds.length },
    });
  return activity;
}

/**
 * Two overlapping offline walks, of which the server has scored the first. The response and each
 * collection reach the phone only after `deliverUpdate(name)`, and the second upload stalls.
 */
async function createUploadFixture() {
  const { device, walks } = await recordOffline([CITY_CENTER, moveBy(CITY_CENTER, 150, 90)]);
  const activity = scoreWalk(device, walks[0]);
  const deliveries = Object.fromEntries(
    ARRIVAL_ORDERS[0].map((name) => [name, createDeferred()]),
  );
  device.server.handlers.submitActivity = ({ requestId }) =>
    requestId === activity.id
      ? deliveries.response.promise.then(() => activity)
      : new Promise(() => {});
  for (const methodName of ['getDocument', 'listDocuments']) {
    const readData = device.backend[methodName];
    device.backend[methodName] = async (path, query) => {
      await deliveries[path === PROFILE_PATH ? 'profile' : path.split('/')[2]]?.promise;
      return readData(path, query);
    };
  }

  async function deliverUpdate(name) {
    deliveries[name].resolve();
    await device.waitUntilIdle();
  }
  return { device, deliverUpdate };
}

for (const order of ARRIVAL_ORDERS) {
  test(`the figures are constant while updates arrive as ${order.join(', ')}`, async () => {
    const { device, deliverUpdate } = await createUploadFixture();
    const { days, ground } = device.account;
    const formatState = () =>
      JSON.stringify([getFigures(device), ground.store.getState().exploredIds.size]);
    const expectedState = formatState();
    const states = new Set([expectedState]);
    for (const { store } of [days, ground]) store.subscribe(() => states.add(formatState()));

    await device.setOnline(true);
    for (const name of order) await deliverUpdate(name);

    assert.deepEqual([...states], [expectedState]);
    assert.equal(device.account.waitingActivities.store.getState().activities.length, 1);
  });
}

for (const names of [
  ['response'],
  ['profile'],
  ['response', 'profile'],
  ['profile', 'months'],
  ['profile', 'activities'],
  ['profile', 'ground'],
]) {
  test(`an offline relaunch keeps the figures after only ${names.join(' and ')}`, async () => {
    const { device, deliverUpdate } = await createUploadFixture();
    const expectedFigures = getFigures(device);
    await device.setOnline(true);
    for (const name of names) await deliverUpdate(name);

    await device.setOnline(false);
    await device.launchApp();
    await device.deliverFixes(createWalk(device, 0));

    assert.deepEqual(getFigures(device), expectedFigures);
  });
}

/** Returns an array that receives the key of each track chunk that is read from now on. */
function logTrackReads({ storage }) {
  const keys = [];
  storage.shouldFailRead = (key) => {
    if (key.includes('/tracks/')) keys.push(key);
    return false;
  };
  return keys;
}

test('an offline launch reads only the track that it tries to upload', async () => {
  const { device, walks } = await recordOffline([CITY_CENTER, CITY_CENTER]);
  const readKeys = logTrackReads(device);

  await device.launchApp();

  const storedKeys = [...device.storage.items.keys()];
  assert.deepEqual(
    readKeys,
    storedKeys.filter((key) => key.includes(`/tracks/${walks[0].id}/`)),
  );
});

test('an offline launch does not store a waiting walk again', async (t) => {
  const { device } = await recordOffline();
  const { mock } = t.mock.method(device.storage, 'shouldFailWrite');

  await device.launchApp();

  const writtenKeys = mock.calls.map((call) => call.arguments[0]);
  assert.deepEqual(writtenKeys, ['v1/last-uid']);
});

test('the summary after Finish does not read the track again', async () => {
  const { device, walks } = await recordOffline();
  const { account } = device;
  const readKeys = logTrackReads(device);

  await buildProvisionalActivity(account, account.uploadQueue.findItem(walks[0].id));

  assert.deepEqual(readKeys, []);
});

test('the records of a waiting walk fit their schemas', async () => {
  const { device } = await recordOffline();

  assert.deepEqual(listPhoneViolations(device), []);
});

test('clearing the ground clears the cobbles of a waiting walk', async () => {
  const { device } = await recordOffline();
  device.server.handlers.submitActivity = () => new Promise(() => {});
  device.server.handlers.clearGround = () => ({ groundClearedAt: device.clock.timeMs });
  await device.setOnline(true);

  await device.account.ground.clearGround();

  assert.equal(getFigures(device).cobbleCount, 0);
});
