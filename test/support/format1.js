import { readFileSync } from 'node:fs';

import { createTestDevice } from './device.js';

// Opens the data that release 1.0.0 wrote. See test/fixtures/format1/README.md.

function reviveFirestoreValue(key, value) {
  if (value?.$date) return new Date(value.$date);
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

function readFixture(name) {
  const url = new URL(`../fixtures/format1/${name}.json`, import.meta.url);
  return JSON.parse(readFileSync(url, 'utf8'), reviveFirestoreValue);
}

/** `{ timeMs, uid, cityId, activityIds, pins, voucherCodes, documents, phone }` */
export const FORMAT_1 = {
  ...readFixture('manifest'),
  documents: readFixture('firestore'),
  phone: readFixture('phone'),
};

const listTexts = (values) =>
  Object.entries(values).map(([path, value]) => [
    path,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);

/** The fixture's phone, offline and not launched yet. `options` go to `createTestDevice`. */
export function createFormat1Device(options) {
  const { uid, timeMs, phone } = FORMAT_1;
  const device = createTestDevice({ uid, timeMs, isOnline: false, ...options });
  for (const [key, text] of listTexts(phone.storage)) device.storage.setItem(key, text);
  for (const [path, text] of listTexts(phone.files)) device.files.contents.set(path, text);
  return device;
}
