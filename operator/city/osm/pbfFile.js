import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { readHeaderBounds } from './pbfBlock.js';

// The limit and the field numbers are those of OpenStreetMap's fileformat.proto.
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
const INFLATE_OPTIONS = { maxOutputLength: MAX_BLOCK_BYTES, chunkSize: 2 ** 17 };

function readHeaderField(field, header, pbf) {
  if (field === 1) header.type = pbf.readString();
  else if (field === 3) header.blobSize = pbf.readVarint();
}

function readBlobField(field, blob, pbf) {
  if (field === 1) blob.bytes = pbf.readBytes();
  else if (field === 3) blob.bytes = inflateSync(pbf.readBytes(), INFLATE_OPTIONS);
}

/** Yields each block of the open file `descriptor` as `{ type, bytes, endOffset }`. */
function* iterateBlocks(descriptor) {
  const { size } = fstatSync(descriptor);
  let offset = 0;

  function readBytes(length) {
    if (length > MAX_BLOCK_BYTES) throw new Error(`a block declares ${length} bytes`);
    if (offset + length > size) throw new Error('it ends in the middle of a block');
    const buffer = Buffer.alloc(length);
    offset += readSync(descriptor, buffer, 0, length, offset);
    return buffer;
  }
  const readMessage = (length, readField) =>
    new PbfReader(readBytes(length)).readFields(readField, {});

  while (offset < size) {
    const { type, blobSize = 0 } = readMessage(readBytes(4).readUInt32BE(), readHeaderField);
    const { bytes } = readMessage(blobSize, readBlobField);
    if (!bytes) throw new Error('a block holds neither raw nor zlib data');
    yield { type, bytes, endOffset: offset };
  }
}

/** Calls `onDataBlock(bytes, endOffset)` for an .osm.pbf file, and returns its declared bounds. */
export function readBlocks(path, onDataBlock) {
  let bounds;
  const descriptor = openSync(path);
  try {
    for (const { type, bytes, endOffset } of iterateBlocks(descriptor)) {
      if (type === 'OSMHeader') bounds = readHeaderBounds(bytes);
      else if (type === 'OSMData') onDataBlock(bytes, endOffset);
      else throw new Error('a block has an unknown type');
    }
  } finally {
    closeSync(descriptor);
  }
  return bounds;
}
