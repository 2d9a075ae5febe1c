import base64 from 'base64-js';
import { PbfReader, PbfWriter } from 'pbf';

import { MODES } from '../../functions/game/rules.js';

// A tile of the path network is base64 text of varints: a header, the edges for snapping, and for
// each mode the upward arcs of a contraction hierarchy. A node's id is its tile's index followed by
// NODE_INDEX_BITS of its index in that tile, so any subset of a city's tiles works without merging.

export const NODE_INDEX_BITS = 13;
export const MAX_TILE_NODE_COUNT = 2 ** NODE_INDEX_BITS;
export const UNITS_PER_DEGREE = 1e5;

const FORMAT = 1;
const ACCESS_BITS = 5;
const ARC_FLAG_BITS = 2;
const HAS_PENALTY = 1;
const IS_ASYMMETRIC = 2;

function writeEdges(pbf, edges, firstNode) {
  let previous = { from: firstNode, lat: 0, lon: 0 };
  for (const { from, to, access, lengthM, points } of edges) {
    pbf.writeVarint(((from - previous.from) << ACCESS_BITS) | access);
    pbf.writeSVarint(to - from);
    pbf.writeVarint(lengthM);
    pbf.writeVarint(points.length);
    const units = points.map(({ lat, lon }) => ({
      lat: Math.round(lat * UNITS_PER_DEGREE),
      lon: Math.round(lon * UNITS_PER_DEGREE),
    }));
    units.forEach(({ lat, lon }, index) => {
      const origin = units[index - 1] ?? previous;
      pbf.writeSVarint(lat - origin.lat);
      pbf.writeSVarint(lon - origin.lon);
    });
    previous = { from, lat: units[0].lat, lon: units[0].lon };
  }
}

function readEdges(pbf, { firstNode, edgeCount, pointCount }) {
  const fromNodes = new Int32Array(edgeCount);
  const toNodes = new Int32Array(edgeCount);
  const accessFlags = new Uint8Array(edgeCount);
  const lengthsM = new Int32Array(edgeCount);
  const pointStarts = new Int32Array(edgeCount + 1);
  const lats = new Int32Array(pointCount);
  const lons = new Int32Array(pointCount);
  for (let edge = 0, from = firstNode; edge < edgeCount; edge++) {
    const header = pbf.readVarint();
    from += header >> ACCESS_BITS;
    fromNodes[edge] = from;
    accessFlags[edge] = header & ((1 << ACCESS_BITS) - 1);
    toNodes[edge] = from + pbf.readSVarint();
    lengthsM[edge] = pbf.readVarint();
    const end = pointStarts[edge] + pbf.readVarint();
    pointStarts[edge + 1] = end;
    let origin = pointStarts[Math.max(edge - 1, 0)];
    for (let point = pointStarts[edge]; point < end; origin = point++) {
      lats[point] = lats[origin] + pbf.readSVarint();
      lons[point] = lons[origin] + pbf.readSVarint();
    }
  }
  return { fromNodes, toNodes, accessFlags, lengthsM, pointStarts, lats, lons };
}

function writeArcs(pbf, arcsByNode, firstNode) {
  pbf.writeVarint(arcsByNode.reduce((count, arcs) => count + arcs.length, 0));
  arcsByNode.forEach((arcs, index) => {
    pbf.writeVarint(arcs.length);
    for (const { target, outward, inward } of arcs) {
      const isAsymmetric = outward.cost !== inward.cost || outward.lengthM !== inward.lengthM;
      const hasPenalty = outward.cost !== outward.lengthM || inward.cost !== inward.lengthM;
      const flags = (hasPenalty ? HAS_PENALTY : 0) | (isAsymmetric ? IS_ASYMMETRIC : 0);
      pbf.writeSVarint(((target - firstNode - index) << ARC_FLAG_BITS) | flags);
      for (const { cost, lengthM } of isAsymmetric ? [outward, inward] : [outward]) {
        pbf.writeVarint(lengthM);
        if (hasPenalty) pbf.writeVarint(cost - lengthM);
      }
    }
  });
}

function readArcs(pbf, { firstNode, nodeCount }) {
  const arcCount = pbf.readVarint();
  const starts = new Int32Array(nodeCount + 1);
  const targets = new Int32Array(arcCount);
  const outward = { costs: new Int32Array(arcCount), lengthsM: new Int32Array(arcCount) };
  const inward = { costs: new Int32Array(arcCount), lengthsM: new Int32Array(arcCount) };
  for (let index = 0, arc = 0; index < nodeCount; index++) {
    const end = arc + pbf.readVarint();
    starts[index + 1] = end;
    for (; arc < end; arc++) {
      const header = pbf.readSVarint();
      targets[arc] = firstNode + index + (header >> ARC_FLAG_BITS);
      let lengthM = pbf.readVarint();
      let cost = header & HAS_PENALTY ? lengthM + pbf.readVarint() : lengthM;
      outward.lengthsM[arc] = lengthM;
      outward.costs[arc] = cost;
      if (header & IS_ASYMMETRIC) {
        lengthM = pbf.readVarint();
        cost = header & HAS_PENALTY ? lengthM + pbf.readVarint() : lengthM;
      }
      inward.lengthsM[arc] = lengthM;
      inward.costs[arc] = cost;
    }
  }
  return { starts, targets, outward, inward };
}

/**
 * `edges` are `{ from, to, access, lengthM, points }` in ascending order of `from`. `arcs[mode]`
 * lists each node's `{ target, outward, inward }`, where a direction is `{ cost, lengthM }` in
 * whole metres and a cost of 0 means closed.
 */
export function encodeNetworkTile({ tileIndex, tileCount, edges, arcs }) {
  const pbf = new PbfWriter();
  const firstNode = tileIndex << NODE_INDEX_BITS;
  const pointCount = edges.reduce((count, { points }) => count + points.length, 0);
  for (const value of [FORMAT, tileIndex, tileCount, arcs.walk.length, edges.length, pointCount])
    pbf.writeVarint(value);
  writeEdges(pbf, edges, firstNode);
  for (const mode of MODES) writeArcs(pbf, arcs[mode], firstNode);
  return base64.fromByteArray(pbf.finish());
}

/** Returns the input of `encodeNetworkTile` as columns of typed arrays. */
export function decodeNetworkTile(text) {
  const pbf = new PbfReader(base64.toByteArray(text));
  const format = pbf.readVarint();
  if (format !== FORMAT) throw new RangeError(`Network tile format ${format} is not ${FORMAT}.`);

  const [tileIndex, tileCount, nodeCount, edgeCount, pointCount] = Array.from({ length: 5 }, () =>
    pbf.readVarint(),
  );
  const header = { firstNode: tileIndex << NODE_INDEX_BITS, nodeCount, edgeCount, pointCount };
  const edges = readEdges(pbf, header);
  const arcs = Object.fromEntries(MODES.map((mode) => [mode, readArcs(pbf, header)]));
  if (pbf.pos !== pbf.length)
    throw new RangeError(`Network tile has ${pbf.length} bytes, but ${pbf.pos} were read.`);
  return { tileIndex, tileCount, edges, arcs };
}
