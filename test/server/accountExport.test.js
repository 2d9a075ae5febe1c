import { distanceM } from '../../functions/game/geo.js';
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { DAY_MS } from '../../functions/game/rules.js';
import { storedFix } from '../../functions/game/trackCodec.js';
import { shareAccountExport } from '../../services/account/export.js';
import {
  createAccount,
  createPopulatedAccount,
  createWalkTrack,
  deleteAccount,
} from '../support/accounts.js';
import { launchDevice } from '../support/device/scenarios.js';
import { createEntries, createJpeg, seedAlbum } from '../support/photos.js';
import { assertRefused, openServer } from '../support/server.js';

const runExport = (device, options) =>
  shareAccountExport(device.account, {
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });

async function readExport(device) {
  await runExport(device);
  return JSON.parse(device.sharing.files[0].text);
}

async function launchDeviceWithNewAccount() {
  const server = openServer();
  const user = await createAccount(server);
  return { user, device: await launchDevice({ emulator: server, uid: user.uid }) };
}

describe('the export of an account with every kind of record', () => {
  let account;
  let exportedData;

  before(async () => {
    const server = openServer();
    account = await createPopulatedAccount(server);
    exportedData = await readExport(
      await launchDevice({ emulator: server, uid: account.user.uid }),
    );
  });

  test('contains the e-mail address', () => {
    assert.equal(exportedData.account.email, account.user.email);
  });

  test('contains the profile', async () => {
    assert.deepEqual(exportedData.profile, await account.user.profile());
  });

  test('contains every fix of a track', () => {
    assert.deepEqual(exportedData.activities[0].track, account.track.map(storedFix));
  });

  test('contains each photo as base64', () => {
    assert.deepEqual(exportedData.photos, [
      { placeId: account.place.id, jpegBase64: createJpeg().toString('base64') },
    ]);
  });

  test("contains a ledger that sums to the profile's points", () => {
    const ledgerTotal = exportedData.ledger.reduce((sum, entry) => sum + entry.total, 0);
    assert.equal(ledgerTotal, exportedData.profile.totalPoints);
  });

  const expectedCounts = { discoveries: 1, days: 1, friends: 5, vouchers: 2, reports: 1 };
  for (const [section, expectedCount] of Object.entries(expectedCounts)) {
    test(`contains the ${section}`, () => {
      assert.equal(exportedData[section].length, expectedCount);
    });
  }

  test('contains the centre of each cobble', () => {
    const { cobbles, profile } = exportedData;
    assert.ok(cobbles.length >= 12);
    assert.equal(cobbles.length, profile.stats.cobbles);
    for (const center of cobbles)
      assert.ok(account.track.some((fix) => distanceM(fix, center) < 65));
  });

  test('contains the earned badges', () => {
    const badgeIds = exportedData.badges.map(({ id }) => id);
    assert.ok(badgeIds.length > 0);
    assert.deepEqual(badgeIds, Object.keys(exportedData.profile.badges).sort());
  });
});

test('a new account exports empty sections', async () => {
  const { device } = await launchDeviceWithNewAccount();

  const { activities, photos } = await readExport(device);

  assert.deepEqual([activities, photos], [[], []]);
});

test('a section of several pages exports each record once', async () => {
  const { user, device } = await launchDeviceWithNewAccount();
  const entries = createEntries(12).map((entry) => ({ ...entry, jpeg: createJpeg() }));
  await seedAlbum(user, entries);

  const { photos } = await readExport(device);

  const listPlaceIds = (records) => records.map(({ placeId }) => placeId).sort();
  assert.deepEqual(listPlaceIds(photos), listPlaceIds(entries));
});

test('a page of maximum-size photos is under 10 MB', async () => {
  const user = await createAccount(openServer());
  const jpeg = createJpeg({ byteCount: 1_000_000 });
  await seedAlbum(
    user,
    createEntries(8).map((entry) => ({ ...entry, jpeg })),
  );

  const page = await user.call('exportAccountPage', { section: 'photos' });

  assert.ok(JSON.stringify(page).length < 10_000_000);
});

test('a failed page request shares no partial file', async () => {
  const { device } = await launchDeviceWithNewAccount();
  device.server.getFault = ({ data }) => (data.section === 'photos' ? 'drop-request' : null);

  await assertRefused(runExport(device), 'unreachable');

  assert.deepEqual(device.sharing.files, []);
});

test('an aborted export shares no file', async () => {
  const { device } = await launchDeviceWithNewAccount();
  const controller = new AbortController();

  await runExport(device, { signal: controller.signal, onProgress: () => controller.abort() });

  assert.deepEqual(device.sharing.files, []);
});

for (const [description, input] of [
  ['an unknown section', { section: 'receipts' }],
  ['a cursor that is a path', { section: 'ledger', cursor: 'a/b' }],
]) {
  test(`${description} is refused`, async () => {
    const user = await createAccount(openServer());

    await assertRefused(user.call('exportAccountPage', input), 'invalid-input');
  });
}

test('a deleted account cannot export', async () => {
  const server = openServer();
  const user = await createAccount(server);
  await deleteAccount(server, user);

  await assertRefused(user.call('exportAccountSummary', {}), 'no-profile');
});

test('the exported streak is 0 after a missed day', async () => {
  const server = openServer();
  const user = await createAccount(server);
  await user.submit(createWalkTrack(server, 1200));
  server.passTime(server.time + 2 * DAY_MS);

  const { summary } = await user.call('exportAccountSummary', {});
  assert.equal(summary.profile.streakDays, 0);
});
