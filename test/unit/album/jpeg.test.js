import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { PHOTO_VARIANTS } from '../../../functions/game/photo.js';
import { sanitizeJpeg } from '../../../functions/photos/jpeg.js';
import { createJpeg, createSegment, EXIF_SEGMENT, insertSegment } from '../../support/photos.js';

const JPEG = createJpeg();
const sanitizePhoto = (jpeg) => sanitizeJpeg(jpeg, PHOTO_VARIANTS.full);

test('a JPEG of 1600 px and 1,000,000 bytes is accepted unchanged', () => {
  const jpeg = createJpeg({ width: 1600, height: 1600, byteCount: 1_000_000 });
  assert.ok(sanitizePhoto(jpeg).equals(jpeg));
});

for (const options of [{ width: 1601 }, { height: 1601 }, { byteCount: 1_000_001 }]) {
  test(`a JPEG with ${JSON.stringify(options)} is too large`, () => {
    assert.throws(() => sanitizePhoto(createJpeg(options)), { reason: 'photo-too-large' });
  });
}

const METADATA_SEGMENTS = {
  Exif: EXIF_SEGMENT,
  XMP: createSegment(0xe1, Buffer.from('http://ns.adobe.com/xap/1.0/\0exif:GPSLatitude="48,8N"')),
  IPTC: createSegment(0xed, Buffer.from('Photoshop 3.0\0')),
  comment: createSegment(0xfe, Buffer.from('48.137, 11.575')),
};

for (const [name, segment] of Object.entries(METADATA_SEGMENTS)) {
  test(`the ${name} segment is removed`, () => {
    assert.deepEqual(sanitizePhoto(insertSegment(JPEG, segment)), JPEG);
  });
}

test('data after the end of the image is removed', () => {
  assert.deepEqual(sanitizePhoto(Buffer.concat([JPEG, EXIF_SEGMENT])), JPEG);
});

test('the colour profile is kept', () => {
  const jpeg = insertSegment(JPEG, createSegment(0xe2, Buffer.from('ICC_PROFILE\0Display P3')));
  assert.deepEqual(sanitizePhoto(jpeg), jpeg);
});

test('a text file is invalid', () => {
  assert.throws(() => sanitizePhoto(Buffer.from('Shopping list')), { reason: 'invalid-image' });
});

test('a JPEG truncated at any length is invalid', () => {
  for (let length = 0; length < JPEG.length; length += 1) {
    assert.throws(() => sanitizePhoto(JPEG.subarray(0, length)), { reason: 'invalid-image' });
  }
});

test('a corrupt header byte raises no error other than a Refusal', () => {
  const property = fc.property(fc.nat(100), fc.nat(255), (index, value) => {
    try {
      sanitizePhoto(Buffer.from(JPEG).fill(value, index, index + 1));
    } catch (error) {
      assert.equal(error.name, 'Refusal');
    }
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
