import { PbfReader } from 'pbf';

// Field numbers are those of OpenStreetMap's osmformat.proto. Blocks are decoded here because the
// published parsers allocate an object for every node, which would take most of an import's time.

export const NANODEGREES = 1e9;
export const GROUP_FIELDS = { node: 1, denseNodes: 2, way: 3, relation: 4 };

const BOUNDS_SIDES = [undefined, 'west', 'east', 'north', 'south'];

export function readDeltas(pbf) {
  const values = pbf.readPackedSVarint();
  for (let index = 1; index < values.length; index++) values[index] += values[index - 1];
  return values;
}

function readBlockField(field, block, pbf) {
  if (field === 1) block.stringTable = pbf.readBytes();
  else if (field === 2) block.groups.push(pbf.readBytes());
  else if (field === 17) block.granularity = pbf.readVarint();
  else if (field === 19) block.latOffset = pbf.readVarint(true);
  else if (field === 20) block.lonOffset = pbf.readVarint(true);
}

/** Returns the fields of a data block. Its `stringTable` and `groups` are still encoded. */
export const readDataBlock = (bytes) =>
  new PbfReader(bytes).readFields(readBlockField, {
    stringTable: new Uint8Array(),
    groups: [],
    granularity: 100,
    latOffset: 0,
    lonOffset: 0,
  });

/** Returns the bounds that a header block declares, if any. */
export function readHeaderBounds(bytes) {
  const readSide = (field, bounds, pbf) =>
    (bounds[BOUNDS_SIDES[field]] = pbf.readSVarint() / NANODEGREES);
  const readField = (field, header, pbf) => {
    if (field === 1) header.bounds = pbf.readMessage(readSide, {});
  };
  return new PbfReader(bytes).readFields(readField, {}).bounds;
}
