import { PbfReader } from 'pbf';

// Field numbers are those of OpenStreetMap's osmformat.proto. Blocks are decoded here because the
// published parsers allocate an object for every node, which would take most of an import's time.

const NANODEGREES = 1e9;
const MEMBER_TYPES = ['node', 'way', 'relation'];
const BOUNDS_SIDES = [undefined, 'west', 'east', 'north', 'south'];
// Frequent keys that no rule reads.
const UNUSED_KEY_PREFIXES = new Set([
  ...['addr', 'source', 'ref', 'check_date', 'mapillary', 'roof', 'parking', 'backrest'],
  ...['contact', 'phone', 'email', 'payment', 'brand', 'cuisine'],
  ...['leaf_type', 'leaf_cycle', 'species', 'genus', 'circumference'],
  ...['lit', 'lanes', 'maxspeed', 'smoothness', 'sidewalk', 'crossing', 'kerb', 'tactile_paving'],
]);

function readDeltas(pbf) {
  const values = pbf.readPackedSVarint();
  for (let index = 1; index < values.length; index++) values[index] += values[index - 1];
  return values;
}

function readBlockField(field, block, pbf) {
  if (field === 1) pbf.readMessage(() => block.strings.push(pbf.readString()));
  else if (field === 2) block.groups.push(pbf.readBytes());
  else if (field === 17) block.granularity = pbf.readVarint();
  else if (field === 19) block.latOffset = pbf.readVarint(true);
  else if (field === 20) block.lonOffset = pbf.readVarint(true);
}

function readDenseField(field, dense, pbf) {
  if (field === 1) dense.ids = readDeltas(pbf);
  else if (field === 8) dense.lats = readDeltas(pbf);
  else if (field === 9) dense.lons = readDeltas(pbf);
  else if (field === 10) pbf.readPackedVarint(dense.keysAndValues);
}

function readTagField(field, element, pbf) {
  if (field === 2) pbf.readPackedVarint(element.keys);
  else if (field === 3) pbf.readPackedVarint(element.values);
}

function readNodeField(field, node, pbf) {
  if (field === 1) node.id = pbf.readSVarint();
  else if (field === 8) node.lat = pbf.readSVarint();
  else if (field === 9) node.lon = pbf.readSVarint();
  else readTagField(field, node, pbf);
}

function readWayField(field, way, pbf) {
  if (field === 1) way.id = pbf.readVarint(true);
  else if (field === 8) way.refs = readDeltas(pbf);
  else readTagField(field, way, pbf);
}

function readRelationField(field, relation, pbf) {
  if (field === 1) relation.id = pbf.readVarint(true);
  else if (field === 8) pbf.readPackedVarint(relation.roles);
  else if (field === 9) relation.refs = readDeltas(pbf);
  else if (field === 10) pbf.readPackedVarint(relation.types);
  else readTagField(field, relation, pbf);
}

const getLat = ({ latOffset, granularity }, value) =>
  (latOffset + granularity * value) / NANODEGREES;
const getLon = ({ lonOffset, granularity }, value) =>
  (lonOffset + granularity * value) / NANODEGREES;

/** Returns `tags` with the tag, unless its key is unused. The first tag creates the object. */
function addTag({ strings, isUsedKey }, tags, key, value) {
  isUsedKey[key] ??= !UNUSED_KEY_PREFIXES.has(strings[key].split(':')[0]);
  if (!isUsedKey[key]) return tags;
  // V8 keeps an object without a prototype as a hash table, not with a class for each list of keys.
  const result = tags ?? Object.create(null);
  result[strings[key]] = strings[value];
  return result;
}

function createTags(block, { keys, values }) {
  let tags;
  for (let index = 0; index < keys.length; index++)
    tags = addTag(block, tags, keys[index], values[index]);
  return tags;
}

function emitDenseNodes(block, { ids, lats, lons, keysAndValues }) {
  // The key and value pairs of each node end with a 0.
  for (let index = 0, cursor = 0; index < ids.length; index++, cursor++) {
    let tags;
    for (; cursor < keysAndValues.length && keysAndValues[cursor] > 0; cursor += 2)
      tags = addTag(block, tags, keysAndValues[cursor], keysAndValues[cursor + 1]);
    block.handlers.onNode(ids[index], getLat(block, lats[index]), getLon(block, lons[index]), tags);
  }
}

function emitRelation(block, relation) {
  const { id, refs, types, roles } = relation;
  block.handlers.onRelation({
    id,
    tags: createTags(block, relation),
    // Built on demand, because most members belong to routes, which nothing reads.
    get members() {
      return refs.map((ref, index) => ({
        type: MEMBER_TYPES[types[index]],
        ref,
        role: block.strings[roles[index]],
      }));
    },
  });
}

function readGroupField(field, block, pbf) {
  const { onNode, onWay } = block.handlers;
  const element = { id: 0, keys: [], values: [], refs: [] };
  if (field === 1) {
    const { id, lat, lon } = pbf.readMessage(readNodeField, element);
    onNode(id, getLat(block, lat), getLon(block, lon), createTags(block, element));
  } else if (field === 2) {
    emitDenseNodes(block, pbf.readMessage(readDenseField, { ids: [], keysAndValues: [] }));
  } else if (field === 3) {
    const { id, refs } = pbf.readMessage(readWayField, element);
    onWay({ id, refs, tags: createTags(block, element) });
  } else if (field === 4) {
    emitRelation(block, pbf.readMessage(readRelationField, { ...element, roles: [], types: [] }));
  }
}

/** Passes a data block to `handlers`: `onNode(id, lat, lon, tags)`, `onWay(way)` and `onRelation(relation)`. */
export function readDataBlock(bytes, handlers) {
  const block = { handlers, strings: [], groups: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  new PbfReader(bytes).readFields(readBlockField, block);
  block.isUsedKey = new Array(block.strings.length);
  for (const group of block.groups) new PbfReader(group).readFields(readGroupField, block);
}

/** Returns the bounds that a header block declares, if any. */
export function readHeaderBounds(bytes) {
  const readSide = (field, bounds, pbf) =>
    (bounds[BOUNDS_SIDES[field]] = pbf.readSVarint() / NANODEGREES);
  const readField = (field, header, pbf) => {
    if (field === 1) header.bounds = pbf.readMessage(readSide, {});
  };
  return new PbfReader(bytes).readFields(readField, {}).bounds;
}
