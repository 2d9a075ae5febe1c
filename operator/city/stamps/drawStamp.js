import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { boundsOf, centreOf } from '../../../functions/game/geo.js';
import {
  countShapeBytes,
  encodeStampShape,
  MAX_STAMP_BYTES,
  STAMP_GRID_SIZE,
} from '../../../functions/game/stampCodec.js';
import { getSignedArea, planeAround } from '../places/geometry.js';
import { joinLines } from './joinLines.js';

const GRID_BOX = [0, 0, STAMP_GRID_SIZE, STAMP_GRID_SIZE];

// A smaller outline would be hidden by the category icon, so the place is drawn as a point.
const MIN_OUTLINE_SPAN_M = 22;
const POINT_FRAME_SIDE_M = 320;
const FRAME_SIDE_PER_OUTLINE_SPAN = 1.3;
const FRAME_MARGIN_M = 60;
// A drawing with little in it is repeated with a wider frame.
const SPARSE_STAMP_BYTES = 90;
const SPARSE_FRAME_SCALE = 2;

// In grid units.
const BASE_TOLERANCE = 0.7;
const MIN_RING_AREA = { outline: 3, water: 10, green: 40, block: 20 };
const MIN_LINE_LENGTH = { river: 6, main: 5, street: 5, path: 12 };

// Layers are added in this order until MAX_STAMP_BYTES is used up.
const AREA_BYTE_LIMITS = { outline: 150, water: 100, green: 70 };
const LINE_LAYERS = ['river', 'main', 'street', 'path'];
const MIN_SHAPE_BYTES = countShapeBytes(2);

/** Returns the square `bounds` to draw, and the rings of the place's `outline` if it is visible. */
function chooseFrame(marker, rings, scale) {
  if (rings.length > 0) {
    const extent = boundsOf(rings.flat());
    const centre = centreOf(extent);
    const { x, y } = planeAround(centre).toPoint({ lat: extent.north, lon: extent.east });
    const spanM = 2 * Math.max(x, y);
    const sideM = spanM * FRAME_SIDE_PER_OUTLINE_SPAN + FRAME_MARGIN_M * scale;
    if (spanM >= MIN_OUTLINE_SPAN_M)
      return { bounds: boundsOf([centre], sideM / 2), outline: rings };
  }
  return { bounds: boundsOf([marker], (POINT_FRAME_SIDE_M * scale) / 2), outline: [] };
}

/** Returns `project(positions)`. It drops the points that clipping to `bounds` would not use. */
function createProjection({ south, west, north, east }) {
  const unitsPerLon = STAMP_GRID_SIZE / (east - west);
  const unitsPerLat = STAMP_GRID_SIZE / (north - south);
  const getOutcode = ({ lat, lon }) =>
    (lon < west ? 1 : 0) | (lon > east ? 2 : 0) | (lat < south ? 4 : 0) | (lat > north ? 8 : 0);

  return function project(positions) {
    const points = [];
    let previousCode = 0;
    for (let index = 0; index < positions.length; index++) {
      const position = positions[index];
      const code = getOutcode(position);
      const isRedundant =
        code !== 0 &&
        code === previousCode &&
        index + 1 < positions.length &&
        code === getOutcode(positions[index + 1]);
      if (!isRedundant)
        points.push([(position.lon - west) * unitsPerLon, (north - position.lat) * unitsPerLat]);
      previousCode = code;
    }
    return points;
  };
}

const convertToXy = (points) => points.map((point) => ({ x: point[0], y: point[1] }));

const roundToGrid = (points) => points.map(({ x, y }) => [Math.round(x), Math.round(y)]);

function measureLength(line) {
  let length = 0;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1];
    const to = line[index];
    length += Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
  }
  return length;
}

/** Concatenates those of `texts` that fit in `byteLimit`, in order. */
const takeWithinLimit = (texts, byteLimit) =>
  texts.reduce(
    (taken, text) => (taken.length + text.length <= byteLimit ? taken + text : taken),
    '',
  );

function encodeAreas(layer, rings, byteLimit) {
  const visibleRings = rings
    .map((ring) => convertToXy(clipPolygon(ring, GRID_BOX)))
    .filter((ring) => ring.length > 2)
    .map((ring) => [...ring, ring[0]])
    .map((ring) => ({ ring, area: getSignedArea(ring) }))
    .filter(({ area }) => Math.abs(area) >= MIN_RING_AREA[layer])
    .sort((a, b) => Math.abs(b.area) - Math.abs(a.area))
    // With one winding direction, overlapping rings merge under the non-zero fill rule.
    .map(({ ring, area }) => (area > 0 ? ring : ring.reverse()));

  // Smaller rings are dropped to fit the limit. The largest is simplified further instead.
  for (let tolerance = BASE_TOLERANCE; ; tolerance *= 1.4) {
    const texts = visibleRings
      .map((ring) => roundToGrid(simplify(ring, tolerance, true).slice(1)))
      .filter((points) => points.length > 2)
      .map((points) => encodeStampShape({ layer, points }));
    if (texts.length === 0 || texts[0].length <= byteLimit)
      return takeWithinLimit(texts, byteLimit);
  }
}

function encodeLines(layer, lines, byteLimit) {
  const clippedLines = [];
  for (const line of lines) clipPolyline(line, GRID_BOX, clippedLines);
  const visibleLines = [];
  for (const chain of joinLines(clippedLines)) {
    const line = simplify(convertToXy(chain), BASE_TOLERANCE, true);
    const length = measureLength(line);
    if (length >= MIN_LINE_LENGTH[layer]) visibleLines.push({ line, length });
  }

  let text = '';
  for (const { line } of visibleLines.sort((a, b) => b.length - a.length)) {
    if (text.length + countShapeBytes(line.length) <= byteLimit)
      text += encodeStampShape({ layer, points: roundToGrid(line) });
  }
  return text;
}

function drawFrame({ bounds, outline }, findLayers) {
  const project = createProjection(bounds);
  const layers = { ...findLayers(bounds), outline };

  let stamp = '';
  for (const [layer, byteLimit] of Object.entries(AREA_BYTE_LIMITS)) {
    stamp += encodeAreas(layer, layers[layer].map(project), byteLimit);
  }
  for (const layer of LINE_LAYERS) {
    if (stamp.length + MIN_SHAPE_BYTES > MAX_STAMP_BYTES) break;
    stamp += encodeLines(layer, layers[layer].map(project), MAX_STAMP_BYTES - stamp.length);
  }
  const blocks = encodeAreas('block', layers.block.map(project), MAX_STAMP_BYTES - stamp.length);
  // A copy, because a concatenated string keeps its parts, which take several times the memory.
  return Buffer.from(stamp + blocks).toString();
}

/**
 * Returns the encoded stamp of the place at `marker` with `shape`. `findLayers(bounds)` returns the
 * rings or lines around it by stamp layer.
 */
export function drawStamp({ marker, shape }, findLayers) {
  const rings = shape.isArea ? shape.parts : [];
  const stamp = drawFrame(chooseFrame(marker, rings, 1), findLayers);
  if (stamp.length >= SPARSE_STAMP_BYTES) return stamp;
  return drawFrame(chooseFrame(marker, rings, SPARSE_FRAME_SCALE), findLayers);
}
