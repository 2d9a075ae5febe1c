import base64 from 'base64-js';
import { PbfReader, PbfWriter } from 'pbf';

import { MOTION_CONFIDENCES, MOTION_TYPES } from './movement/motion.js';

// A track is base64 over varints: the format, the number of fixes, then for each fix the change in
// its interval, latitude and longitude, its accuracy with two flags, and its speed.
// Format 2 appends the motion readings that are stored on the fixes: their number, then for each
// the change in the index of its fix, and its age at that fix packed with its type and confidence.

const FORMAT = 1;
const MOTION_FORMAT = 2;
const READING_CODE_COUNT = MOTION_TYPES.length * MOTION_CONFIDENCES.length;
const MAX_READING_AGE_S = 86_400;
const MAX_READINGS = 100_000;
const DEGREE = 1e6;
const MOCKED = 1;
const NEW_SEGMENT = 2;
const FLAGS = 4;
const LAST_TIME = Date.UTC(9000, 0);

const known = (value) => Number.isFinite(value) && value >= 0;

export const isFix = ({ t, lat, lon }) =>
  Number.isFinite(t) &&
  Number.isFinite(lat) &&
  Number.isFinite(lon) &&
  t > 0 &&
  t < LAST_TIME &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180;

const roundReading = (reading) => ({
  ...reading,
  ageS: Math.min(Math.max(0, Math.round(reading.ageS)), MAX_READING_AGE_S),
});

function writeReadings(out, fixes, readingCount) {
  out.writeVarint(readingCount);
  let lastIndex = 0;
  fixes.forEach(({ motion = [] }, index) => {
    for (const reading of motion) {
      const code =
        MOTION_TYPES.indexOf(reading.type) * MOTION_CONFIDENCES.length +
        MOTION_CONFIDENCES.indexOf(reading.confidence);
      out.writeVarint(index - lastIndex);
      out.writeVarint(reading.ageS * READING_CODE_COUNT + code);
      lastIndex = index;
    }
  });
}

function readReadings(bytes, fixes) {
  const readingCount = bytes.readVarint();
  if (readingCount > MAX_READINGS) {
    throw new Error(`The track has ${readingCount} motion readings; the limit is ${MAX_READINGS}.`);
  }
  for (let [n, index] = [0, 0]; n < readingCount; n++) {
    index += bytes.readVarint();
    const packed = bytes.readVarint();
    const [ageS, code] = [Math.floor(packed / READING_CODE_COUNT), packed % READING_CODE_COUNT];
    const fix = fixes[index];
    if (!fix || ageS > MAX_READING_AGE_S) throw new Error(`Motion reading ${n} is out of range.`);
    (fix.motion ??= []).push({
      ageS,
      type: MOTION_TYPES[Math.floor(code / MOTION_CONFIDENCES.length)],
      confidence: MOTION_CONFIDENCES[code % MOTION_CONFIDENCES.length],
    });
  }
}

/** A fix as it will read back, so that the phone and the server judge the same numbers. */
export const storedFix = (fix) => ({
  t: Math.round(fix.t),
  lat: Math.round(fix.lat * DEGREE) / DEGREE + 0,
  lon: Math.round(fix.lon * DEGREE) / DEGREE + 0,
  // Rounded up, so that 30.4 m stays on the wrong side of the 30 m rule.
  accuracyM: known(fix.accuracyM) ? Math.min(Math.ceil(fix.accuracyM), 4000) + 0 : null,
  speedMs: known(fix.speedMs) ? Math.min(Math.round(fix.speedMs * 10), 4000) / 10 + 0 : null,
  segment: fix.segment ?? 0,
  mocked: Boolean(fix.mocked),
  ...(fix.motion?.length > 0 && { motion: fix.motion.map(roundReading) }),
});

export function encodeTrack(points) {
  const out = new PbfWriter();
  const fixes = points.map(storedFix);
  const readingCount = fixes.reduce((sum, { motion }) => sum + (motion?.length ?? 0), 0);
  out.writeVarint(readingCount > 0 ? MOTION_FORMAT : FORMAT);
  out.writeVarint(points.length);
  let last = { t: 0, lat: 0, lon: 0, segment: 0 };
  let interval = 0;
  for (const fix of fixes) {
    out.writeSVarint(fix.t - last.t - interval);
    interval = last.t && fix.t - last.t;
    out.writeSVarint(Math.round((fix.lat - last.lat) * DEGREE));
    out.writeSVarint(Math.round((fix.lon - last.lon) * DEGREE));
    const flags = (fix.mocked ? MOCKED : 0) + (fix.segment === last.segment ? 0 : NEW_SEGMENT);
    out.writeVarint((fix.accuracyM === null ? 0 : fix.accuracyM + 1) * FLAGS + flags);
    out.writeVarint(fix.speedMs === null ? 0 : Math.round(fix.speedMs * 10) + 1);
    if (flags & NEW_SEGMENT) out.writeVarint(fix.segment);
    last = fix;
  }
  if (readingCount > 0) writeReadings(out, fixes, readingCount);
  return base64.fromByteArray(out.finish());
}

/** Throws on a damaged track. Gives null, without reading on, for one of over `most` fixes. */
export function decodeTrack(text, most = Infinity) {
  const bytes = new PbfReader(base64.toByteArray(text));
  const format = bytes.readVarint();
  if (format !== FORMAT && format !== MOTION_FORMAT)
    throw new Error('The track is in an unknown format.');
  const count = bytes.readVarint();
  if (count > bytes.length) throw new Error('The track is cut short.');
  if (count > most) return null;

  const points = [];
  let [t, interval, lat, lon, segment] = [0, 0, 0, 0, 0];
  while (points.length < count) {
    const step = interval + bytes.readSVarint();
    interval = t && step;
    t += step;
    lat += bytes.readSVarint();
    lon += bytes.readSVarint();
    const packed = bytes.readVarint();
    const speed = bytes.readVarint();
    if (packed & NEW_SEGMENT) segment = bytes.readVarint();
    if (!Number.isSafeInteger(segment)) throw new Error('`segment` is not a safe integer.');
    points.push({
      t,
      lat: lat / DEGREE,
      lon: lon / DEGREE,
      accuracyM: packed < FLAGS ? null : Math.floor(packed / FLAGS) - 1,
      speedMs: speed ? (speed - 1) / 10 : null,
      segment,
      mocked: Boolean(packed & MOCKED),
    });
  }
  if (format === MOTION_FORMAT) readReadings(bytes, points);
  if (bytes.pos !== bytes.length || !points.every(isFix)) throw new Error('The track is damaged.');
  return points;
}
