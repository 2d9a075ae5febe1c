import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { z } from 'zod';

import { placeIdOf } from '../../functions/cities/placeId.js';
import { migrateDatabase } from '../../operator/migrations/runner.js';
import { refundVoucher } from '../../operator/support/accountChanges.js';
import { dumpDatabase, listDatabaseViolations } from '../support/databaseDump.js';
import { finishRecording, getQueueItems } from '../support/device/scenarios.js';
import { createFormat1Device, FORMAT_1 } from '../support/format1.js';
import { openFormat1Server, openMigratedServer } from '../support/format1Server.js';
import { listPhoneViolations } from '../support/recordSchemas.js';
import { callSignedOut, openTill } from '../support/rewards.js';
import { assertLedgerBalances } from '../support/server.js';

const { activityIds, cityId, documents, phone, pins, uid, voucherCodes } = FORMAT_1;
const PROFILE_PATH = `profiles/${uid}`;

describe('the format 1 database after migrating', () => {
  let server, migrated;

  /** Asserts that the documents whose path matches `pattern` still have the same `fields`. */
  function assertFieldsKept(pattern, fields) {
    const paths = Object.keys(documents).filter((path) => pattern.test(path));
    assert.ok(paths.length > 0);
    for (const path of paths) {
      for (const field of fields)
        assert.deepEqual(migrated[path]?.[field], documents[path][field], `${path}: ${field}`);
    }
  }

  before(async () => {
    server = await openMigratedServer();
    migrated = await dumpDatabase(server.db);
  });

  test('every document fits its schema', async () => {
    assert.deepEqual(await listDatabaseViolations(server.db), []);
  });

  test('a second run changes nothing', async () => {
    const { writeCount, migratedCount } = await migrateDatabase(server.db, { now: server.time });
    assert.deepEqual([writeCount, migratedCount], [0, 0]);
    assert.deepEqual(await dumpDatabase(server.db), migrated);
  });

  test('profiles keep their points, streak and settings', async () => {
    assertFieldsKept(/^profiles\/\w+$/, [
      'displayName',
      'friendCode',
      'shareLevel',
      'dailyGoalKm',
      'totalPoints',
      'spendablePoints',
      'level',
      'streakDays',
      'activeDays',
    ]);
    await assertLedgerBalances(server.explorer);
  });

  const KEPT_FIELDS = {
    activities: ['mode', 'state', 'startedAt', 'validKm', 'points', 'hasTrack'],
    trackPoints: ['track'],
    discoveries: ['name', 'category', 'discoveredAt', 'points', 'photoUrl'],
    photos: ['photoId', 'chunks'],
    earnedBadges: ['earnedAt'],
    relations: ['byProfileId'],
    vouchers: ['code', 'profileId', 'title', 'terms', 'state', 'expiresAt'],
    offers: ['title', 'cost', 'stock', 'active'],
    places: ['name', 'category', 'history', 'licence', 'retiredAt', 'mergedInto'],
    placeEdits: ['key'],
  };
  for (const [collection, fields] of Object.entries(KEPT_FIELDS)) {
    test(`${collection} keep their content`, () => {
      assertFieldsKept(new RegExp(`(^|/)${collection}/[^/]+$`), fields);
    });
  }

  test('release 1.0.0 can still read the republished tiles', () => {
    const readRows = (kind) =>
      JSON.parse(migrated[`cities/${cityId}`].tilesJson)
        .filter((tile) => tile.kind === kind)
        .flatMap(({ id }) => JSON.parse(migrated[`cities/${cityId}/tiles/${id}`].text));
    const [text, number, texts] = [z.string(), z.number(), z.array(z.string())];
    const markerRow = z.tuple(
      [
        text,
        z.int().min(0).max(5),
        number,
        number,
        text,
        number,
        texts.optional(),
        texts.optional(),
      ],
      z.unknown(),
    );
    const storyRow = z.tuple([text, z.object({ osmRef: text, history: text, facts: texts })]);
    assert.equal(z.array(markerRow).parse(readRows('markers')).length, 11);
    assert.equal(z.array(storyRow).parse(readRows('stories')).length, 11);
  });

  test('the export has every activity, discovery, photo and voucher', async () => {
    const { call } = server.explorer;
    const countRecords = async (section) =>
      (await call('exportAccountPage', { section })).records.length;
    const { summary } = await call('exportAccountSummary', {});
    const counts = await Promise.all(['activities', 'discoveries', 'photos'].map(countRecords));
    assert.deepEqual([...counts, summary.vouchers.length], [5, 8, 2, 3]);
  });

  test('a shift that was open still checks vouchers', async () => {
    const input = { shiftToken: phone.storage['v1/partner-shift'].token, code: voucherCodes.used };
    assert.equal((await callSignedOut(server, 'checkVoucher', input)).verdict, 'used');
  });

  test('each shop is listed, and opens a shift with its new code and the PIN that it had', async () => {
    const { shops } = migrated[`shopLists/${cityId}`];
    assert.deepEqual(shops.map(({ name }) => name).sort(), Object.keys(pins).sort());
    for (const { id, name } of shops)
      await openTill(server, pins[name], undefined, migrated[`partners/${id}`].shopCode);
  });

  test('the counts towards each offer’s limit move to the profile', () => {
    const counts = Object.values(migrated[PROFILE_PATH].redemptionCounts);
    assert.equal(
      counts.reduce((sum, count) => sum + count),
      3,
    );
  });

  test('a shop confirms an unused voucher with the PIN that it had', async () => {
    const till = await openTill(server, pins['Example Café'], voucherCodes.unused);
    assert.equal((await till.confirmVoucher(voucherCodes.unused)).verdict, 'confirmed');
  });
});

test('a dry run on the format 1 database counts its accounts and changes nothing', async () => {
  const { db, time } = await openFormat1Server();
  const dump = await dumpDatabase(db);
  const { migratedCount, failures } = await migrateDatabase(db, { now: time, isDryRun: true });
  assert.deepEqual([migratedCount, failures], [7, []]);
  assert.deepEqual(await dumpDatabase(db), dump);
});

test('a repeated run writes a shop list that an interrupted run left out', async () => {
  const { db, time } = await openMigratedServer();
  const shopListRef = db.doc(`shopLists/${cityId}`);
  await shopListRef.delete();

  await migrateDatabase(db, { now: time });

  assert.equal((await shopListRef.get()).get('shops').length, Object.keys(pins).length);
});

test('refunding a format 1 voucher returns its points and its stock', async () => {
  const { db, time, explorer } = await openMigratedServer();
  const { cost, offerId } = Object.values(documents).find(
    ({ code }) => code === voucherCodes.unused,
  );

  await refundVoucher(db, voucherCodes.unused, { reason: 'Not honoured', now: time });

  const offer = (await db.doc(`offers/${offerId}`).get()).data();
  assert.equal(offer.stock, documents[`offers/${offerId}`].stock + 1);
  assert.equal(
    (await explorer.profile()).spendablePoints,
    documents[PROFILE_PATH].spendablePoints + cost,
  );
});

test('an unmigrated account gets a retryable refusal, and its phone keeps the uploads', async () => {
  const device = createFormat1Device({ emulator: await openFormat1Server(), isOnline: true });
  await device.launchApp();
  const item = getQueueItems(device).find(({ id }) => id === activityIds.waitingWalk);
  assert.deepEqual([item.lastFailureReason, item.refusalReason], ['maintenance', undefined]);
});

describe('the format 1 phone with the migrated database', () => {
  let server, device;
  const readDocument = async (path) => (await server.db.doc(path).get()).data();

  before(async () => {
    server = await openMigratedServer();
    device = createFormat1Device({ emulator: server, isOnline: true });
    await device.launchApp();
    await finishRecording(device);
  });

  for (const name of ['waitingWalk', 'recording']) {
    test(`${name} is scored with its discovery`, async () => {
      const { state, lines } = await readDocument(
        `${PROFILE_PATH}/activities/${activityIds[name]}`,
      );
      assert.equal(state, 'scored');
      assert.equal(lines.filter(({ kind }) => kind === 'discovery').length, 1);
    });
  }

  test('the unsent photos and the unsent deletion arrive', async () => {
    const refs = await server.explorer.ref.collection('photos').listDocuments();
    const expectedIds = ['node/1', 'node/4', 'node/5'].map(placeIdOf);
    assert.deepEqual(refs.map(({ id }) => id).sort(), expectedIds.sort());
  });

  test('only the refused uploads remain in the queue', () => {
    const ids = getQueueItems(device).map(({ id }) => id);
    assert.deepEqual(ids, [activityIds.rejectedDrive, activityIds.refusedWalk]);
  });

  test('the walk that was refused as invalid input is scored when it is sent again', async () => {
    await device.account.uploadQueue.retryItem(activityIds.refusedWalk);
    const { state } = await readDocument(`${PROFILE_PATH}/activities/${activityIds.refusedWalk}`);
    assert.equal(state, 'scored');
  });

  test('everything that the phone and the server then hold fits its schema', async () => {
    assert.deepEqual(listPhoneViolations(device), []);
    assert.deepEqual(await listDatabaseViolations(server.db), []);
  });

  test('the walk of the signed-out account uploads when it signs in', async () => {
    await device.signIn('friend');
    const path = `profiles/friend/activities/${activityIds.friendWaitingWalk}`;
    assert.equal((await readDocument(path)).state, 'scored');
  });
});
