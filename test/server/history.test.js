import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { distanceM, moveBy } from '../../functions/game/geo.js';
import { HOUR_MS } from '../../functions/game/rules.js';
import { launchDevice } from '../support/device/scenarios.js';
import { assertRefused, MORNING, openServer, placeAt, TOWN_SQUARE } from '../support/server.js';
import { trackOf } from '../support/tracks.js';

const createTrack = (hourOffset, legs = [{ metres: 1000, kmh: 5, everyS: 5 }]) =>
  trackOf({ ...TOWN_SQUARE, t: MORNING + hourOffset * HOUR_MS }, legs);

const deleteTrack = (explorer, activityId) =>
  explorer.call('deleteTrack', { requestId: randomUUID(), activityId });

/** An explorer with one scored walk, which includes a discovery. */
async function createFixture() {
  const server = openServer();
  await server.addCity([placeAt(moveBy(TOWN_SQUARE, 500, 90))]);
  const explorer = await server.addExplorer();
  const activity = await explorer.submit(createTrack(5));
  return { server, explorer, activity };
}

async function createDeviceFixture() {
  const fixture = await createFixture();
  const device = await launchDevice({ emulator: fixture.server, uid: fixture.explorer.uid });
  return { ...fixture, device };
}

function fetchRouteLines({ account }) {
  return account.queryCache.queryClient.fetchQuery(account.history.routeLinesQuery);
}

async function deliverSnapshots(device) {
  device.database.sendSnapshots();
  await device.waitUntilIdle();
}

function isLineStored(device, encodedLine) {
  const escapedLine = JSON.stringify(encodedLine);
  return [...device.files.contents.values()].some((text) => text.includes(escapedLine));
}

describe('deleteTrack', () => {
  test('deletes the track chunks', async () => {
    const { explorer, activity } = await createFixture();
    await deleteTrack(explorer, activity.id);
    assert.deepEqual(await explorer.list(`activities/${activity.id}/trackPoints`), []);
  });

  test('leaves no position in the activity document', async () => {
    const { explorer, activity } = await createFixture();
    const positionPattern = /"(lat|lon)":|"line":"[^"]/;
    assert.match(JSON.stringify(activity), positionPattern);

    await deleteTrack(explorer, activity.id);

    assert.doesNotMatch(JSON.stringify(await explorer.list('activities')), positionPattern);
  });

  test('keeps the points of the activity and the profile', async () => {
    const { explorer, activity } = await createFixture();
    const { points } = await deleteTrack(explorer, activity.id);
    assert.deepEqual([points, (await explorer.profile()).spendablePoints], [60, 60]);
  });

  test('does not let the same time earn points again', async () => {
    const { explorer, activity } = await createFixture();
    await deleteTrack(explorer, activity.id);
    const { reason, points } = await explorer.submit(createTrack(5));
    assert.deepEqual([reason, points], ['overlap', 0]);
  });

  test('is not undone by a repeated upload of the activity', async () => {
    const { explorer, activity } = await createFixture();
    await deleteTrack(explorer, activity.id);
    const repeated = await explorer.submit(createTrack(5), { requestId: activity.id });
    assert.equal(repeated.hasTrack, false);
  });

  test('returns the same activity when repeated', async () => {
    const { explorer, activity } = await createFixture();
    const firstResponse = await deleteTrack(explorer, activity.id);
    assert.deepEqual(await deleteTrack(explorer, activity.id), firstResponse);
  });

  test("refuses the id of another user's activity", async () => {
    const { server, activity } = await createFixture();
    await assertRefused(deleteTrack(await server.addExplorer(), activity.id), 'unknown-activity');
  });
});

describe('the history service', () => {
  test('downloads every recorded fix of a track', async () => {
    const { device, activity } = await createDeviceFixture();
    const fixes = await device.account.history.fetchTrack(activity.id);
    assert.equal(fixes.length, createTrack(5).length);
  });

  test('removes a deleted track from every file on the device', async () => {
    const { device, activity } = await createDeviceFixture();
    device.account.history.cacheActivity(activity);
    await fetchRouteLines(device);
    assert.ok(isLineStored(device, activity.stretches[0].line));

    await device.account.history.deleteTrack(activity.id);
    await device.waitUntilIdle();

    assert.ok(!isLineStored(device, activity.stretches[0].line));
  });

  test('removes a track that was deleted on another device', async () => {
    const { device, explorer, activity } = await createDeviceFixture();
    device.account.history.cacheActivity(activity);
    await fetchRouteLines(device);

    await deleteTrack(explorer, activity.id);
    await deliverSnapshots(device);

    assert.ok(!isLineStored(device, activity.stretches[0].line));
  });
});

describe('route lines', () => {
  test('omit vehicle stretches', async () => {
    const { device, explorer } = await createDeviceFixture();
    const legs = [
      { metres: 1300, kmh: 18 },
      { metres: 4000, kmh: 55 },
    ];
    await explorer.submit(createTrack(7, legs), { mode: 'bike' });
    await deliverSnapshots(device);

    const [, rideLine] = await fetchRouteLines(device);

    assert.ok(distanceM(TOWN_SQUARE, rideLine.at(-1)) < 1400);
  });

  test('include a late upload of an earlier activity', async () => {
    const { device, explorer } = await createDeviceFixture();
    await fetchRouteLines(device);
    await explorer.submit(createTrack(1));
    await deliverSnapshots(device);
    assert.equal((await fetchRouteLines(device)).length, 2);
  });

  test('need no read when nothing has changed', async () => {
    const { device } = await createDeviceFixture();
    await fetchRouteLines(device);
    await device.launchApp();
    const readCount = device.database.reads.length;
    await fetchRouteLines(device);
    assert.equal(device.database.reads.length, readCount);
  });

  test('are available after an offline restart', async () => {
    const { device } = await createDeviceFixture();
    const expectedLines = await fetchRouteLines(device);
    await device.setOnline(false);
    await device.launchApp();
    assert.deepEqual(await fetchRouteLines(device), expectedLines);
  });
});
