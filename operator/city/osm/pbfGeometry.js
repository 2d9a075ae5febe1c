import { PbfReader } from 'pbf';
import { GROUP_FIELDS, NANODEGREES, readDataBlock, readDeltas } from './pbfBlock.js';

function readNodeField(field, node, pbf) {
  if (field === 1) node.id = pbf.readSVarint();
  else if (field === 8) node.lat = pbf.readSVarint();
  else if (field === 9) node.lon = pbf.readSVarint();
}

function readDenseField(field, dense, pbf) {
  if (field === 1) dense.ids = readDeltas(pbf);
  else if (field === 8) dense.lats = readDeltas(pbf);
  else if (field === 9) dense.lons = readDeltas(pbf);
}

function readWayField(field, way, pbf) {
  if (field === 1) way.id = pbf.readVarint(true);
  else if (field === 8) way.refs = readDeltas(pbf);
}

function addNode({ store, granularity, latOffset, lonOffset }, id, lat, lon) {
  store.addNode(
    id,
    (latOffset + granularity * lat) / NANODEGREES,
    (lonOffset + granularity * lon) / NANODEGREES,
  );
}

function readGroupField(field, block, pbf) {
  if (field === GROUP_FIELDS.node) {
    const { id, lat, lon } = pbf.readMessage(readNodeField, { id: 0 });
    addNode(block, id, lat, lon);
  } else if (field === GROUP_FIELDS.denseNodes) {
    const { ids, lats, lons } = pbf.readMessage(readDenseField, { ids: [] });
    ids.forEach((id, index) => addNode(block, id, lats[index], lons[index]));
  } else if (field === GROUP_FIELDS.way) {
    const { id, refs } = pbf.readMessage(readWayField, { id: 0, refs: [] });
    block.store.addWay(id, refs);
  }
}

/** Adds the nodes and ways of a data block to the GeometryStore `store`. */
export function readBlockGeometry(bytes, store) {
  const block = { store, ...readDataBlock(bytes) };
  for (const group of block.groups) new PbfReader(group).readFields(readGroupField, block);
}
