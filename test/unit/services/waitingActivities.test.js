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
const RECORD_KEY = 'v1/accounts/explorer-1/waiting-activities';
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
async function createUploadFixture(responseFields = {}) {
  const { device, walks } = await recordOffline([CITY_CENTER, moveBy(CITY_CENTER, 150, 90)]);
  const activity = scoreWalk(device, walks[0]);
  const deliveries = Object.fromEntries(ARRIVAL_ORDERS[0].map((name) => [name, createDeferred()]));
  device.server.handlers.submitActivity = ({ requestId }) =>
    requestId === activity.id
      ? deliveries.response.promise.then(() => ({ ...activity, ...responseFields }))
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
  ['response', 'profile', 'months', 'activities'],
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

test('the cobbles of an uploaded walk leave the record when its chunk arrives', async () => {
  const { device, deliverUpdate } = await createUploadFixture();
  await device.setOnline(true);

  for (const name of ARRIVAL_ORDERS[0]) await deliverUpdate(name);

  assert.equal(JSON.parse(device.storage.items.get(RECORD_KEY)).uploadedCobbles, '');
});

test('a walk whose stored cobbles cannot be decoded is judged again at launch', async () => {
  const { device } = await recordOffline();
  const expectedFigures = getFigures(device);
  const record = JSON.parse(device.storage.items.get(RECORD_KEY));
  record.activities[0].cobbles = '////////////////';
  device.storage.items.set(RECORD_KEY, JSON.stringify(record));

  await device.launchApp();

  assert.deepEqual(getFigures(device), expectedFigures);
});

test('the totals advance when the response differs from the stored activity', async () => {
  const { device, deliverUpdate } = await createUploadFixture({ extraField: 1 });
  await device.setOnline(true);

  for (const name of ['profile', 'activities', 'response', 'months']) await deliverUpdate(name);

  assert.equal(device.account.waitingActivities.store.getState().activities.length, 1);
});

test('a walk is counted once after a change of time zone', async (t) => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  t.after(() => {
    process.env.TZ = timeZone;
  });
  process.env.TZ = 'Europe/Berlin';
  const { device, deliverUpdate } = await createUploadFixture();
  const expectedFigures = getFigures(device);
  process.env.TZ = 'Pacific/Pago_Pago';
  await device.launchApp();
  await device.setOnline(true);

  for (const name of ['profile', 'months']) await deliverUpdate(name);

  assert.deepEqual(getFigures(device), expectedFigures);
});

/** Signs in again with an unsent walk and 500 cobbles. The upload and every query stall. */
async function signInWithFrozenTotals() {
  const { device, walks } = await recordOffline();
  const { backend } = device;
  await device.services.session.signOut();
  backend.documents.set(PROFILE_PATH, { ...PROFILE, trackRevision: 7, stats: { cobbles: 500 } });
  const { getDocument } = backend;
  const delivery = createDeferred();
  backend.getDocument = (path) => delivery.promise.then(() => getDocument(path));
  backend.listDocuments = () => new Promise(() => {});
  device.server.handlers.submitActivity = () => new Promise(() => {});
  await device.setOnline(true);
  await device.signIn('explorer-1');
  delivery.resolve();
  await device.waitUntilIdle();
  return { device, walks };
}

test('an unsent walk adds to the cobbles of a profile that arrives after sign-in', async () => {
  const { device, walks } = await signInWithFrozenTotals();

  assert.equal(getFigures(device).cobbleCount, 500 + walks[0].cobbleCount);
});

test('clearing the ground resets a frozen cobble count', async () => {
  const { device } = await signInWithFrozenTotals();
  device.server.handlers.clearGround = () => ({ groundClearedAt: device.clock.timeMs });

  await device.account.ground.clearGround();
  await device.waitUntilIdle();

  assert.equal(getFigures(device).cobbleCount, 0);
});
