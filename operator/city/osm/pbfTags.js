import { PbfReader } from 'pbf';
import { GROUP_FIELDS, readDataBlock, readDeltas } from './pbfBlock.js';

const MEMBER_TYPES = ['node', 'way', 'relation'];
// Frequent keys that no rule reads.
const UNUSED_KEY_PREFIXES = new Set([
  ...['addr', 'source', 'ref', 'check_date', 'mapillary', 'roof', 'parking', 'backrest'],
  ...['contact', 'phone', 'email', 'payment', 'brand', 'cuisine'],
  ...['leaf_type', 'leaf_cycle', 'species', 'genus', 'circumference'],
  ...['lit', 'lanes', 'maxspeed', 'smoothness', 'sidewalk', 'crossing', 'kerb', 'tactile_paving'],
]);

function readDenseField(field, dense, pbf) {
  if (field === 1) dense.ids = readDeltas(pbf);
  else if (field === 10) pbf.readPackedVarint(dense.keysAndValues);
}

function readElementField(field, element, pbf) {
  if (field === 1) element.id = element.type === 'node' ? pbf.readSVarint() : pbf.readVarint(true);
  else if (field === 2) pbf.readPackedVarint(element.keys);
  else if (field === 3) pbf.readPackedVarint(element.values);
}

function readMemberField(field, members, pbf) {
  if (field === 8) pbf.readPackedVarint(members.roles);
  else if (field === 9) members.refs = readDeltas(pbf);
  else if (field === 10) pbf.readPackedVarint(members.types);
}

function readMembers({ strings }, relationBytes) {
  const { refs, roles, types } = new PbfReader(relationBytes).readFields(readMemberField, {
    refs: [],
    roles: [],
    types: [],
  });
  return refs.map((ref, index) => ({
    type: MEMBER_TYPES[types[index]],
    ref,
    role: strings[roles[index]],
  }));
}

/** Returns `tags` with the tag, unless its key is unused. The first tag creates the object. */
function addTag({ strings, isUsedKey }, tags, key, value) {
  isUsedKey[key] ??= !UNUSED_KEY_PREFIXES.has(strings[key].split(':')[0]);
  if (!isUsedKey[key]) return tags;
  // V8 keeps an object without a prototype as a hash table, not with a class for each list of keys.
  const result = tags ?? Object.create(null);
  result[strings[key]] = strings[value];
  return result;
}

function emitDenseNodes(block, { ids, keysAndValues }) {
  // The key and value pairs of each node end with a 0.
  for (let index = 0, cursor = 0; cursor < keysAndValues.length; index++, cursor++) {
    if (keysAndValues[cursor] > 0) block.counts.taggedNodeCount += 1;
    let tags;
    for (; keysAndValues[cursor] > 0; cursor += 2)
      tags = addTag(block, tags, keysAndValues[cursor], keysAndValues[cursor + 1]);
    if (tags) block.handlers.onNode(ids[index], tags);
  }
}

function readElement(block, type, bytes) {
  const { id, keys, values } = new PbfReader(bytes).readFields(readElementField, {
    type,
    id: 0,
    keys: [],
    values: [],
  });
  if (type === 'node' && keys.length > 0) block.counts.taggedNodeCount += 1;
  let tags;
  for (let index = 0; index < keys.length; index++)
    tags = addTag(block, tags, keys[index], values[index]);
  return { id, tags };
}

function readGroupField(field, block, pbf) {
  const { onNode, onWay, onRelation } = block.handlers;
  if (field === GROUP_FIELDS.denseNodes) {
    emitDenseNodes(block, pbf.readMessage(readDenseField, { ids: [], keysAndValues: [] }));
  } else if (field === GROUP_FIELDS.node) {
    const { id, tags } = readElement(block, 'node', pbf.readBytes());
    if (tags) onNode(id, tags);
  } else if (field === GROUP_FIELDS.way) {
    const { id, tags } = readElement(block, 'way', pbf.readBytes());
    if (tags) onWay(id, tags, block.counts.wayCount);
    block.counts.wayCount += 1;
  } else if (field === GROUP_FIELDS.relation) {
    const bytes = pbf.readBytes();
    const { id, tags } = readElement(block, 'relation', bytes);
    // Most members belong to routes, whose members nothing reads.
    if (tags) onRelation(id, tags, () => readMembers(block, bytes));
  }
}

/**
 * Passes the tagged elements of a data block to `handlers`: `onNode(id, tags)`,
 * `onWay(id, tags, wayRow)` and `onRelation(id, tags, listMembers)`. Adds to the file's `counts`,
 * which are `{ taggedNodeCount, wayCount }`.
 */
export function readBlockTags(bytes, handlers, counts) {
  const { stringTable, groups } = readDataBlock(bytes);
  const strings = [];
  new PbfReader(stringTable).readFields((field, _, pbf) => strings.push(pbf.readString()));
  const block = { handlers, counts, strings, isUsedKey: new Array(strings.length) };
  for (const group of groups) new PbfReader(group).readFields(readGroupField, block);
}
