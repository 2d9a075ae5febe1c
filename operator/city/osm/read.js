import { boundsOf } from '../../../functions/game/geo.js';
import { FeatureStore } from './features.js';
import { inspectExtract } from './inspectExtract.js';
import { readPbf } from './pbf.js';
import { assembleShape, isLoop } from './shape.js';
import { MISSING_ROW } from './store.js';
import { StreetStore } from './streets.js';

async function readElements(path, handlers, onProgress) {
  const { isPbf, byteCount } = await inspectExtract(path);
  if (isPbf) return readPbf(path, handlers, (offset) => onProgress?.(offset / byteCount));
  const { readOverpass } = await import('./overpass.js');
  return readOverpass(path, handlers);
}

/** Builds shapes on demand. `inlineLines` maps a way's id to the geometry that Overpass gave it. */
function createShapeReader(store, inlineLines = new Map()) {
  function getLine({ type, ref, geometry, lat, lon }) {
    if (type === 'way') {
      const inlineLine = geometry ?? inlineLines.get(ref);
      if (inlineLine) return inlineLine.filter(Boolean);
      const wayRow = store.findWayRow(ref);
      return wayRow === MISSING_ROW ? [] : store.getLine(wayRow);
    }
    if (type !== 'node') return [];
    if (Number.isFinite(lat) && Number.isFinite(lon)) return [{ lat, lon }];
    const nodeRow = store.findNodeRow(ref);
    return nodeRow === MISSING_ROW ? [] : [store.getPosition(nodeRow)];
  }

  function isWayPartial({ ref, geometry = inlineLines.get(ref) }) {
    if (geometry) return geometry.includes(null);
    const wayRow = store.findWayRow(ref);
    return wayRow === MISSING_ROW || store.listNodeRows(wayRow).includes(MISSING_ROW);
  }

  function isWayClosed(id) {
    const wayRow = store.findWayRow(id);
    if (wayRow !== MISSING_ROW) return store.isClosed(wayRow);
    return isLoop(getLine({ type: 'way', ref: id }));
  }

  function shapeOf({ type, id, details }) {
    const origin = { type, ref: id, isClosed: type === 'way' && isWayClosed(id), ...details };
    const shape = assembleShape(origin, getLine);
    shape.isPartial = (origin.members ?? [origin]).some(
      (member) => member.type === 'way' && isWayPartial(member),
    );
    return shape;
  }

  function getBounds(feature) {
    const isStoredWay = feature.type === 'way' && !feature.details && !inlineLines.has(feature.id);
    const wayRow = isStoredWay ? store.findWayRow(feature.id) : MISSING_ROW;
    if (wayRow !== MISSING_ROW) return store.getWayBounds(wayRow);
    const { parts } = shapeOf(feature);
    return parts.length > 0 ? boundsOf(parts.flat()) : undefined;
  }

  return { shapeOf, getBounds };
}

/**
 * Reads an .osm.pbf or Overpass JSON file. `pick(tags, type)` returns what to keep of
 * an element, or nothing. Returns:
 * - `iterateFeatures` and `indexFeatures` (see FeatureStore), and the file's `declaredBounds`;
 * - `shapeOf(feature)`, which builds `{ parts, isArea, isPartial }` on demand, so that a city's
 *   buildings are never in memory all at once, and `getBounds(feature)`, which is cheaper;
 * - `streets`, the StreetStore of the file, and its `findStreets(bounds, isWantedKind)`.
 */
export async function readOsm(path, pick, onProgress) {
  const streets = new StreetStore();
  const features = new FeatureStore();

  function pickFeature(type, id, tags, details) {
    const picked = pick(tags, type);
    if (picked) features.addFeature(type, id, picked, details);
  }

  function onNode(id, tags) {
    if (tags.barrier) streets.addBarrier(id, tags);
    pickFeature('node', id, tags);
  }

  function onWay(id, tags, wayRow, centre) {
    if (tags.highway && wayRow !== MISSING_ROW) {
      streets.addWay(wayRow, tags);
      if (tags.area === 'yes') streets.addArea([id], tags);
    }
    pickFeature('way', id, tags, centre ? { centre } : undefined);
  }

  function onRelation(id, tags, listMembers, centre) {
    const picked = pick(tags, 'relation');
    const isStreetArea = tags.highway && tags.type === 'multipolygon';
    if (!picked && !isStreetArea) return;

    const members = listMembers();
    if (isStreetArea) {
      const wayIds = members.filter(({ type }) => type === 'way').map(({ ref }) => ref);
      streets.addArea(wayIds, tags);
    }
    if (picked)
      features.addFeature('relation', id, picked, { members, relationType: tags.type, centre });
  }

  const handlers = { onNode, onWay, onRelation };
  const { store, inlineLines, declaredBounds } = await readElements(path, handlers, onProgress);
  streets.attachGeometry(store);
  store.releaseNodeIds(features.nodeIds);
  features.removeDuplicates();
  const { shapeOf, getBounds } = createShapeReader(store, inlineLines);
  return {
    iterateFeatures: (predicate) => features.iterateFeatures(predicate),
    indexFeatures: (predicate) => features.indexFeatures(predicate, getBounds),
    declaredBounds,
    shapeOf,
    getBounds,
    streets,
    findStreets: (bounds, isWantedKind) => streets.findWithin(bounds, isWantedKind),
  };
}
