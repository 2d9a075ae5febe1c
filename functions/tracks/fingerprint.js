import { Filter } from 'firebase-admin/firestore';

import { distanceM } from '../game/geo.js';
import { profileRef } from '../platform/paths.js';

// A fingerprint is a bottom-k MinHash of a track's counted positions. It ignores times and order,
// and survives trimming and thinning. Receiver noise makes two walks of one route share almost none.
// A hash can be inverted, so it covers only a position's offset within a grid cell of about 450 m.

const HASH_COUNT = 128;
const CELL_MICRODEGREES = 4096;
const HASH_MULTIPLIER = 0x9e3779b1;
// Two tracks that share a fifth of their positions agree on some bin's minimum in 99% of cases.
const BIN_COUNT = 20;
const RETAINED_HASH_COUNT = 10;
const MAX_CANDIDATES = 20;
const MATCH = { minCount: 8, minShare: 0.8 };
// Twice the error of a coordinate that is rounded to six decimals.
const ROUNDING_M = 0.16;
const MIN_NOISY_SHARE = 0.02;

const mixBits = (value) => Math.imul(value ^ (value >>> 16), HASH_MULTIPLIER) >>> 0;

const getCellOffset = (degrees) => Math.round(degrees * 1e6) & (CELL_MICRODEGREES - 1);

const hashPosition = ({ lat, lon }) =>
  mixBits(mixBits(mixBits(getCellOffset(lat)) + getCellOffset(lon)));

function isOffSteadyCourse(before, fix, after) {
  const fraction = (fix.t - before.t) / (after.t - before.t || 1);
  const interpolate = (field) => before[field] + fraction * (after[field] - before[field]);
  return distanceM(fix, { lat: interpolate('lat'), lon: interpolate('lon') }) > ROUNDING_M;
}

/** A corner displaces two fixes in a row. Only noise displaces three. */
function hasNoise(fixes) {
  let [noisyCount, runLength] = [0, 0];
  for (let i = 2; i < fixes.length; i++) {
    runLength = isOffSteadyCourse(fixes[i - 2], fixes[i - 1], fixes[i]) ? runLength + 1 : 0;
    if (runLength >= 3) noisyCount += runLength === 3 ? 3 : 1;
    if (noisyCount > MIN_NOISY_SHARE * fixes.length) return true;
  }
  return false;
}

/** Returns ascending hashes. A track without noise has none: its copy looks like a second walk. */
export function createFingerprint(judgedFixes) {
  const fixes = judgedFixes.filter(({ countedM }) => countedM > 0);
  if (!hasNoise(fixes)) return [];
  return [
    ...Uint32Array.from(new Set(fixes.map(hashPosition)))
      .sort()
      .subarray(0, HASH_COUNT),
  ];
}

/** Returns the smallest of the ascending `hashes` in each bin, by field name. */
function getBinMinimums(hashes) {
  const minimums = {};
  for (const hash of hashes) minimums[`bin${hash % BIN_COUNT}`] ??= hash;
  return minimums;
}

/** The stored form of a fingerprint. Only `binMinimums` is indexed. */
export const createFingerprintRecord = (fingerprint) => ({
  ...fingerprint,
  binMinimums: getBinMinimums(fingerprint.hashes),
});

/** Keeps enough hashes to recognize a whole copy, and too few to outline the route. */
export const truncateFingerprint = ({ hashes }) =>
  createFingerprintRecord({ hashes: hashes.slice(0, RETAINED_HASH_COUNT) });

/** Whether most positions of one track are also in the other. */
function isSameRecording(hashes, otherHashes) {
  // A full fingerprint says nothing about the hashes above its last one.
  const maxHash = Math.min(
    ...[hashes, otherHashes].map((list) => list[HASH_COUNT - 1] ?? Infinity),
  );
  const [ours, theirs] = [hashes, otherHashes].map((list) =>
    list.filter((hash) => hash <= maxHash),
  );
  const sharedCount = ours.filter((hash) => theirs.includes(hash)).length;
  return (
    sharedCount >= Math.max(MATCH.minCount, MATCH.minShare * Math.min(ours.length, theirs.length))
  );
}

/** Whether the caller has been paid for the same positions at another time. */
export async function isReplayed({ db, uid }, tx, { hashes, startedAt, endedAt }) {
  if (hashes.length === 0) return false;
  const binFilters = Object.entries(getBinMinimums(hashes)).map(([bin, hash]) =>
    Filter.where(`binMinimums.${bin}`, '==', hash),
  );
  const candidates = await tx.query(
    profileRef(db, uid)
      .collection('trackFingerprints')
      .where(Filter.or(...binFilters))
      .limit(MAX_CANDIDATES),
  );
  return candidates
    .map((candidate) => candidate.data())
    .filter((other) => other.endedAt <= startedAt || other.startedAt >= endedAt)
    .some((other) => isSameRecording(hashes, other.hashes));
}
