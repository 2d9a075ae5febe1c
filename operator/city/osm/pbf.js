import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { InputError } from '../../InputError.js';
import { readDataBlock, readHeaderBounds } from './pbfBlock.js';

// The limit and the field numbers are those of OpenStreetMap's fileformat.proto.
const MAX_BLOCK_BYTES = 32 * 2 ** 20;

const createDamageError = (path, detail) =>
  new InputError(`${path} is cut off or damaged (${detail}). Download it again.`);

function readHeaderField(field, header, pbf) {
  if (field === 1) header.type = pbf.readString();
  else if (field === 3) header.blobSize = pbf.readVarint();
}

function readBlobField(field, blob, pbf) {
  if (field === 1) blob.bytes = pbf.readBytes();
  else if (field === 3)
    blob.bytes = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
}

/** Yields each block of an open file as `{ type, bytes, endOffset }`. */
async function* readBlocks(file) {
  const { size } = await file.stat();
  let offset = 0;

  async function readBytes(length) {
    if (length > MAX_BLOCK_BYTES) throw new Error(`a block declares ${length} bytes`);
    if (offset + length > size) throw new Error('it ends in the middle of a block');
    const { buffer } = await file.read(Buffer.alloc(length), 0, length, offset);
    offset += length;
    return buffer;
  }
  const readMessage = async (length, readField) =>
    new PbfReader(await readBytes(length)).readFields(readField, {});

  while (offset < size) {
    const headerSize = (await readBytes(4)).readUInt32BE();
    const { type, blobSize = 0 } = await readMessage(headerSize, readHeaderField);
    const { bytes } = await readMessage(blobSize, readBlobField);
    if (!bytes) throw new Error('a block holds neither raw nor zlib data');
    yield { type, bytes, endOffset: offset };
  }
}

/**
 * Passes the elements of an .osm.pbf file to `handlers` (see readDataBlock), and returns the bounds
 * that the file declares, if any.
 */
export async function readPbf(path, handlers, onBytesRead) {
  let bounds;
  let hasWayNodes = false;
  let hasWays = false;
  const checkedHandlers = {
    ...handlers,
    onNode(id, lat, lon, tags) {
      hasWayNodes ||= !tags;
      handlers.onNode(id, lat, lon, tags);
    },
    onWay(way) {
      hasWays = true;
      handlers.onWay(way);
    },
  };

  const file = await open(path);
  try {
    for await (const { type, bytes, endOffset } of readBlocks(file)) {
      if (type === 'OSMHeader') bounds = readHeaderBounds(bytes);
      else if (type === 'OSMData') readDataBlock(bytes, checkedHandlers);
      else throw new Error('a block has an unknown type');
      onBytesRead(endOffset);
    }
  } catch ({ message }) {
    throw createDamageError(path, message);
  } finally {
    await file.close();
  }
  if (hasWayNodes && !hasWays)
    throw createDamageError(path, 'it ends before its streets and buildings');
  return bounds;
}
