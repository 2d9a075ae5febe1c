import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { placeIdOf } from '../../../functions/cities/placeId.js';
import { seededRandom } from '../../../planner/random.js';
import { PHONE_RECORDS } from '../../../services/records/index.js';
import { CITY_CENTER, createTestDevice, createWalk } from '../../support/device.js';
import { finishRecording, readServerTrack } from '../../support/device/scenarios.js';
import { createFormat1Device, FORMAT_1 } from '../../support/format1.js';
import { createJpeg } from '../../support/photos.js';

const { activityIds, documents, timeMs, uid } = FORMAT_1;
const FIX_COUNTS = { [activityIds.recording]: 85, [activityIds.waitingWalk]: 66 };
const PHOTOGRAPHED_PLACE_ID = placeIdOf('node/5');
const WRONG_TYPES = [null, 7, 'text', [], [7], true];
const random = seededRandom(1);

const pickRandom = (values) => values[Math.floor(random() * values.length)];
const isContainer = (value) => typeof value === 'object' && Object.keys(value ?? {}).length > 0;

/** Applies `change(parent, name)` to one field of the JSON `text`, at a random depth. */
function changeField(text, change) {
  const root = /^[[{]/.test(text) && JSON.parse(text);
  if (!isContainer(root)) return '';
  let [parent, name] = [root, pickRandom(Object.keys(root))];
  while (isContainer(parent[name]) && random() < 0.8)
    [parent, name] = [parent[name], pickRandom(Object.keys(parent[name]))];
  change(parent, name);
  return JSON.stringify(root);
}

function replaceWithWrongType(parent, name) {
  parent[name] = pickRandom(WRONG_TYPES.filter((value) => typeof value !== typeof parent[name]));
}

/** Each returns the damaged text, or null for a read error. */
const DAMAGES = {
  'a read error': () => null,
  'a value that is cut short': (text) => text.slice(0, Math.floor(random() * text.length)),
  'an empty object': () => '{}',
  'a value of the wrong type': () => JSON.stringify(pickRandom(WRONG_TYPES)),
  'a missing field': (text) => changeField(text, (parent, name) => delete parent[name]),
  'a field of the wrong type': (text) => changeField(text, replaceWithWrongType),
};

const images = {
  recoverImage: async () => null,
  decodeImage: async () => ({
    width: 400,
    height: 300,
    encodeJpeg: async () => createJpeg().toString('base64'),
    releaseBitmap() {},
  }),
};

function copyDevice(source) {
  const createExtraDrivers = () => ({ images });
  const device = createTestDevice({ uid, timeMs, isOnline: false, createExtraDrivers });
  for (const [key, text] of source.storage.items) device.storage.setItem(key, text);
  for (const [path, text] of source.files.contents) device.files.contents.set(path, text);
  for (const [path, data] of Object.entries(documents)) device.backend.documents.set(path, data);
  // The real server finds the place on the track even if the phone has lost its claim.
  device.server.handlers.submitActivity = (input) => {
    const data = { ...input, revealed: [PHOTOGRAPHED_PLACE_ID] };
    return device.backend.callFunction({ name: 'submitActivity', data, uid });
  };
  device.server.handlers.savePhoto = ({ photoId }) => ({ photoId });
  device.server.handlers.deletePhoto = () => ({ photoId: null });
  return device;
}

function damageValue({ storage, files }, path, damageText) {
  const text = damageText(storage.items.get(path) ?? files.contents.get(path) ?? '{"a":1}');
  if (!files.contents.has(path)) storage.setItem(path, text ?? '');
  if (files.contents.has(path) || path.endsWith('.json')) files.contents.set(path, text ?? '');
  if (text !== null) return;
  storage.shouldFailRead = (key) => key === path;
  files.shouldFailRead = storage.shouldFailRead;
}

/** The paths that `device` holds, and those of the other declared records. */
function listPaths({ storage, files }) {
  const declaredPaths = Object.keys(PHONE_RECORDS).map(
    (pattern) => `v1/${pattern.replaceAll('*', uid)}`,
  );
  return new Set([...storage.items.keys(), ...files.contents.keys(), ...declaredPaths]);
}

async function assertUploadsArrive(device, damagedPath) {
  await device.launchApp();
  await device.setOnline(true);
  await finishRecording(device);
  await device.deliverFixes(createWalk(device, 0, CITY_CENTER));

  for (const [id, fixCount] of Object.entries(FIX_COUNTS)) {
    const { length } = await readServerTrack(device, id);
    // A damaged chunk loses its own fixes, which are at most 60.
    if (damagedPath.includes(`tracks/${id}`)) assert.ok(length >= fixCount - 60);
    else assert.equal(length, fixCount);
  }
  const photoCalls = device.server.calls.filter(({ name }) => name === 'savePhoto');
  const sentPhotoIds = photoCalls.map(({ data }) => data.photoId);
  const { changes } = FORMAT_1.phone.storage[`v1/accounts/${uid}/photo-changes`];
  for (const { photoId, isSent } of Object.values(changes))
    assert.ok(!photoId || isSent || sentPhotoIds.includes(photoId), 'A photo was not sent.');
  assert.equal(device.services.places.store.getState().markers.length, 11);
}

mock.method(console, 'warn', () => {});
const migratedDevice = createFormat1Device();
await migratedDevice.launchApp();
migratedDevice.killApp();
const SOURCES = { 'before migrating': createFormat1Device(), 'after migrating': migratedDevice };

for (const [stage, source] of Object.entries(SOURCES)) {
  for (const [damage, damageText] of Object.entries(DAMAGES)) {
    test(`${damage}, in any one place ${stage}, loses no walk, photo or map`, async () => {
      const failures = [];
      for (const path of listPaths(source)) {
        const device = copyDevice(source);
        damageValue(device, path, damageText);
        await assertUploadsArrive(device, path).catch((error) =>
          failures.push(`${path}: ${error.stack.slice(0, 300)}`),
        );
        device.killApp();
      }
      assert.deepEqual(failures, []);
    });
  }
}

test('a tile that parses but has a damaged position is downloaded again', async () => {
  const device = copyDevice(migratedDevice);
  const { tiles } = FORMAT_1.phone.files['v1/places/index.json'].manifests[FORMAT_1.cityId];
  const path = `v1/places/tiles/${tiles.find(({ kind }) => kind === 'markers').id}`;
  damageValue(device, path, (text) => text.replace(',50,', ',"text",'));
  await assertUploadsArrive(device, path);
});
