import assert from 'node:assert/strict';
import { test } from 'node:test';

import { removePngMetadata } from '../../../album/postcard/removePngMetadata.js';

const createChunk = (type) => Buffer.from(`\0\0\0\x04${type}datacrc.`, 'latin1');
const createPng = (types) =>
  Buffer.concat([Buffer.from('89504e470d0a1a0a', 'hex'), ...types.map(createChunk)]);

test('removePngMetadata keeps only the image and its colour space', () => {
  const png = createPng(['IHDR', 'sRGB', 'eXIf', 'iTXt', 'IDAT', 'IDAT', 'tIME', 'IEND']);
  assert.deepEqual(
    Buffer.from(removePngMetadata(png)),
    createPng(['IHDR', 'sRGB', 'IDAT', 'IDAT', 'IEND']),
  );
});
