import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { countBase64Bytes } from '../../../functions/game/photo.js';
import { encodePhoto } from '../../../services/photos/encodePhoto.js';

function createImage({ width = 4000, height = 3000, bytesPerPixel = 0.1 } = {}) {
  const countBytes = (options) => options.width * options.height * options.quality * bytesPerPixel;
  return {
    width,
    height,
    encodeJpeg: mock.fn(async (options) =>
      Buffer.alloc(Math.ceil(countBytes(options))).toString('base64'),
    ),
    releaseBitmap: mock.fn(),
  };
}

const encodeImage = (image) => encodePhoto({ decodeImage: async () => image }, 'file:///picked');

const RESIZE_CASES = [
  { source: [4000, 3000], expected: [1600, 1200] },
  { source: [3000, 4000], expected: [1200, 1600] },
  { source: [800, 600], expected: [800, 600] },
  { source: [16_000, 2], expected: [1600, 1] },
];

for (const { source, expected } of RESIZE_CASES) {
  test(`an image of ${source.join('×')} is encoded at ${expected.join('×')}`, async () => {
    const image = createImage({ width: source[0], height: source[1] });
    await encodeImage(image);
    const [{ width, height }] = image.encodeJpeg.mock.calls[0].arguments;
    assert.deepEqual([width, height], expected);
  });
}

test('a detailed image is compressed until it fits 1,000,000 bytes', async () => {
  const { full } = await encodeImage(createImage({ bytesPerPixel: 1 }));
  assert.ok(countBase64Bytes(full) <= 1_000_000);
});

test('the bitmap is released when no encoding fits', async () => {
  const image = createImage({ bytesPerPixel: 5 });
  await assert.rejects(encodeImage(image), { reason: 'photo-too-large' });
  assert.equal(image.releaseBitmap.mock.callCount(), 1);
});
