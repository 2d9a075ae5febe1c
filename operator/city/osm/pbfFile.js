import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { PbfReader } from 'pbf';
import { readHeaderBounds } from './pbfBlock.js';

// The limit and the field numbers are those of OpenStreetMap's fileformat.proto.
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
// Holds a usual block. The thread pool waits for the main thread after each chunk.
const INFLATE_CHUNK_BYTES = 2 ** 20;

const inflateAsync = promisify(inflate);

function readHeaderField(field, header, pbf) {
  if (field === 1) header.type = pbf.readString();
  else if (field === 3) header.blobSize = pbf.readVarint();
}

function readBlobField(field, blob, pbf) {
  if (field === 1) blob.rawBytes = pbf.readBytes();
  else if (field === 3) blob.zlibBytes = pbf.readBytes();
}

async function decompressBlob({ rawBytes, zlibBytes }) {
  if (rawBytes) return rawBytes;
  if (!zlibBytes) throw new Error('a block holds neither raw nor zlib data');
  return inflateAsync(zlibBytes, {
    maxOutputLength: MAX_BLOCK_BYTES,
    chunkSize: INFLATE_CHUNK_BYTES,
  });
}

/** Yields each block of the open file `descriptor` as `{ type, blob, endOffset }`. */
function* readBlobs(descriptor) {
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
    yield { type, blob: readMessage(blobSize, readBlobField), endOffset: offset };
  }
}

/** Calls `visit({ type, bytes, endOffset })` for each block, while the next one is decompressed. */
async function forEachBlock(descriptor, visit) {
  let previousBlock;
  const visitPrevious = async () => previousBlock && visit(previousBlock);
  for (const { blob, ...block } of readBlobs(descriptor)) {
    const [bytes] = await Promise.all([decompressBlob(blob), visitPrevious()]);
    previousBlock = { ...block, bytes };
  }
  await visitPrevious();
}

/** Calls `onDataBlock(bytes, endOffset)` for an .osm.pbf file, and returns its declared bounds. */
export async function readBlocks(path, onDataBlock) {
  let bounds;
  const descriptor = openSync(path);
  try {
    await forEachBlock(descriptor, ({ type, bytes, endOffset }) => {
      if (type === 'OSMHeader') bounds = readHeaderBounds(bytes);
      else if (type === 'OSMData') onDataBlock(bytes, endOffset);
      else throw new Error('a block has an unknown type');
    });
  } finally {
    closeSync(descriptor);
  }
  return bounds;
}
