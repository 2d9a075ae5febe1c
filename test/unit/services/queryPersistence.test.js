import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';

import { packEntry } from '../../../functions/game/album.js';
import { DAY_MS } from '../../../functions/game/rules.js';
import { createTestDevice } from '../../support/device.js';

const PROFILE_PATH = 'profiles/explorer-1';
const PAGE_PATH = `${PROFILE_PATH}/album/0`;
const ENTRY_COUNT = 200;

mock.method(console, 'warn', () => {});

const countAlbumEntries = (device) =>
  Object.keys(device.account.album.store.getState().entries).length;
const findFilePath = ({ files }, text) =>
  [...files.contents].find(([, content]) => content.includes(text))?.[0];

/** Writes an album page of `entryCount` entries and increments its revision, as the server does. */
async function writePage(device, entryCount, profileFields) {
  const names = Array.from({ length: entryCount }, (_, index) => `place-${index}`);
  const entries = Object.fromEntries(names.map((name) => [`0${name}`, packEntry({ name })]));
  const revision = device.backend.getDocument(PROFILE_PATH)?.revisions['album/0'] ?? 0;
  const profile = { format: 2, revisions: { 'album/0': revision + 1 }, ...profileFields };
  device.backend.setDocument(PAGE_PATH, { entries });
  await device.database.setDocument(PROFILE_PATH, profile);
  await device.waitUntilIdle();
}

async function launchWithAlbum() {
  const device = createTestDevice();
  await writePage(device, ENTRY_COUNT);
  await device.launchApp();
  return device;
}

/** Returns the album pages that a new launch reads. */
async function listLaunchReads(device) {
  device.database.reads.length = 0;
  await device.launchApp();
  return device.database.reads.filter((path) => path.includes('/album'));
}

async function relaunchOffline(device) {
  await device.setOnline(false);
  await device.launchApp();
}

describe('revisions', () => {
  test('a launch reads no unchanged page', async () => {
    assert.deepEqual(await listLaunchReads(await launchWithAlbum()), []);
  });

  test('a launch reads only the page that changed while the app was closed', async () => {
    const device = await launchWithAlbum();
    device.killApp();
    await writePage(device, ENTRY_COUNT + 1);
    assert.deepEqual(await listLaunchReads(device), [PAGE_PATH]);
  });

  test('a change made while the phone is offline arrives when it reconnects', async () => {
    const device = await launchWithAlbum();
    await relaunchOffline(device);
    await writePage(device, ENTRY_COUNT + 1);
    await device.setOnline(true);
    assert.equal(countAlbumEntries(device), ENTRY_COUNT + 1);
  });

  test('a page that a migration changed is read again', async () => {
    const device = await launchWithAlbum();
    await writePage(device, 1, { format: 3, revisions: { 'album/0': 1 } });
    assert.equal(countAlbumEntries(device), 1);
  });

  test('a local patch that the server does not have is gone after a launch', async () => {
    const device = await launchWithAlbum();
    device.account.album.setPhotoId('0place-1', 'outdated-photo');
    await device.waitUntilIdle();
    await device.launchApp();
    assert.equal(device.account.album.store.getState().entries['0place-1'].photoId, null);
  });
});

describe('files', () => {
  test('a launch with no change writes no file', async () => {
    const device = await launchWithAlbum();
    const { writtenBytes } = device.files;
    await device.launchApp();
    assert.equal(device.files.writtenBytes, writtenBytes);
  });

  test('an added entry does not rewrite its page', async () => {
    const device = await launchWithAlbum();
    const { writtenBytes } = device.files;
    await writePage(device, ENTRY_COUNT + 1);
    assert.ok(device.files.writtenBytes - writtenBytes < 1000);
  });

  test('an added entry is there after an offline launch', async () => {
    const device = await launchWithAlbum();
    await writePage(device, ENTRY_COUNT + 1);
    await relaunchOffline(device);
    assert.equal(countAlbumEntries(device), ENTRY_COUNT + 1);
  });

  test('a removed entry is in no file', async () => {
    const device = await launchWithAlbum();
    await writePage(device, ENTRY_COUNT + 1);
    await writePage(device, ENTRY_COUNT - 1);
    for (const index of [ENTRY_COUNT, ENTRY_COUNT - 1])
      assert.equal(findFilePath(device, `place-${index}`), undefined);
  });

  test('a page whose write failed is read again at the next launch', async () => {
    const device = await launchWithAlbum();
    const [name] = findFilePath(device, 'place-7').split('.');
    device.files.shouldFailWrite = (path) => path.startsWith(name);
    await writePage(device, ENTRY_COUNT + 1);
    assert.deepEqual(await listLaunchReads(device), [PAGE_PATH]);
  });

  const DAMAGES = {
    'is cut short': (text) => text.slice(0, 100),
    'parses but lacks an entry': (text) => text.replace(/"0place-7":".*?]",/, ''),
  };
  for (const [damage, damageText] of Object.entries(DAMAGES)) {
    test(`a page whose file ${damage} is read again`, async () => {
      const device = await launchWithAlbum();
      const path = findFilePath(device, 'place-7');
      device.files.contents.set(path, damageText(device.files.contents.get(path)));
      assert.deepEqual(await listLaunchReads(device), [PAGE_PATH]);
      assert.equal(countAlbumEntries(device), ENTRY_COUNT);
    });
  }

  test('an entry that no service uses is deleted after 90 days', async () => {
    const device = await launchWithAlbum();
    device.account.queryCache.createDocumentSource('offers/tea').patchDocument({ id: 'tea' });
    await device.advanceTime(91 * DAY_MS);
    await device.launchApp();
    assert.equal(findFilePath(device, 'offers/tea'), undefined);
  });

  test('an album that is unchanged for 90 days still opens offline', async () => {
    const device = await launchWithAlbum();
    await device.advanceTime(91 * DAY_MS);
    await device.launchApp();
    await relaunchOffline(device);
    assert.equal(countAlbumEntries(device), ENTRY_COUNT);
  });
});
