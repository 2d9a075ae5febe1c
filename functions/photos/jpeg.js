import { Refusal } from '../game/refusals/index.js';

// Marker codes from ITU-T T.81, table B.1. In a file, each follows MARKER_PREFIX.
const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const QUANTIZATION_TABLE = 0xdb;
const HUFFMAN_TABLE = 0xc4;
const RESTART_INTERVAL = 0xdd;
// Baseline, extended and progressive: the frame types that phones can decode.
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

const IMAGE_MARKERS = [
  START_OF_IMAGE,
  QUANTIZATION_TABLE,
  HUFFMAN_TABLE,
  RESTART_INTERVAL,
  ...START_OF_FRAME_MARKERS,
  START_OF_SCAN,
  END_OF_IMAGE,
];

// The application segments that define the colour space, by marker and payload prefix.
const COLOR_SEGMENT_PREFIXES = { 0xe0: 'JFIF\0', 0xe2: 'ICC_PROFILE\0', 0xee: 'Adobe' };

const MARKER_BYTES = 2;
const PAYLOAD_OFFSET = 4;
const FRAME_HEIGHT_OFFSET = 5;
const FRAME_WIDTH_OFFSET = 7;
const MIN_FRAME_BYTES = 13;

function assertValid(condition) {
  if (!condition) throw new Refusal('invalid-image');
}

// Inside scan data, MARKER_PREFIX is followed by a stuffed zero or a restart marker.
const isScanData = (code) => code === 0 || (code >= 0xd0 && code <= 0xd7);

function findScanEnd(jpeg, startOffset) {
  let offset = jpeg.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && isScanData(jpeg[offset + 1])) {
    offset = jpeg.indexOf(MARKER_PREFIX, offset + MARKER_BYTES);
  }
  assertValid(offset > startOffset);
  return offset;
}

function findSegmentEnd(jpeg, offset, marker) {
  if (marker === START_OF_IMAGE || marker === END_OF_IMAGE) return offset + MARKER_BYTES;
  assertValid(offset + PAYLOAD_OFFSET <= jpeg.length);
  const endOffset = offset + MARKER_BYTES + jpeg.readUInt16BE(offset + MARKER_BYTES);
  return marker === START_OF_SCAN ? findScanEnd(jpeg, endOffset) : endOffset;
}

/** Returns each `{ marker, bytes }` up to END_OF_IMAGE. Trailing data is ignored. */
function parseSegments(jpeg) {
  assertValid(jpeg[1] === START_OF_IMAGE);
  const segments = [];
  let offset = 0;
  while (segments.at(-1)?.marker !== END_OF_IMAGE) {
    assertValid(jpeg[offset] === MARKER_PREFIX);
    const marker = jpeg[offset + 1];
    const endOffset = findSegmentEnd(jpeg, offset, marker);
    segments.push({ marker, bytes: jpeg.subarray(offset, endOffset) });
    offset = endOffset;
  }
  return segments;
}

function readLongestEdgePx(segments) {
  const frames = segments.filter(({ marker }) => START_OF_FRAME_MARKERS.includes(marker));
  assertValid(frames.length === 1 && frames[0].bytes.length >= MIN_FRAME_BYTES);
  const width = frames[0].bytes.readUInt16BE(FRAME_WIDTH_OFFSET);
  const height = frames[0].bytes.readUInt16BE(FRAME_HEIGHT_OFFSET);
  assertValid(width > 0 && height > 0);
  return Math.max(width, height);
}

function isNeededForDecoding({ marker, bytes }) {
  const prefix = COLOR_SEGMENT_PREFIXES[marker];
  if (prefix) return bytes.toString('latin1', PAYLOAD_OFFSET).startsWith(prefix);
  return IMAGE_MARKERS.includes(marker);
}

/**
 * Validates the structure and size of the Buffer `jpeg`, and returns it without Exif, XMP, IPTC,
 * comments or trailing data. Metadata is removed, not refused, because iOS adds Exif to every JPEG.
 */
export function sanitizeJpeg(jpeg, { maxEdgePx, maxBytes }) {
  const segments = parseSegments(jpeg);
  const markers = segments.map(({ marker }) => marker);
  assertValid(markers.includes(QUANTIZATION_TABLE) && markers.includes(START_OF_SCAN));
  if (jpeg.length > maxBytes || readLongestEdgePx(segments) > maxEdgePx) {
    throw new Refusal('photo-too-large');
  }
  return Buffer.concat(segments.filter(isNeededForDecoding).map(({ bytes }) => bytes));
}
