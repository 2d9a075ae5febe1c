import { distanceM } from '../geo.js';
import { DISCOVERY_RADIUS_M, MINUTE_MS } from '../rules.js';
import { TOP_KMH } from './limits.js';

// After vehicle travel or an unrecorded move, the gate is closed: fixes discover nothing until
// REQUIRED_DISTANCE_M has been counted. Those recorded in the meantime are then accepted too.

export const REQUIRED_DISTANCE_M = 100;
export const ADJACENT_ACTIVITY_MS = 30 * MINUTE_MS;
const MAX_UNRECORDED_M = 200;
const AIRLINER_KMH = 1200;

/**
 * @typedef {object} ArrivalGate
 * @property {{ t: number, lat: number, lon: number } | null} lastFix The last reachable position.
 * @property {number} remainingM Counted distance that opens the gate; 0 while it is open.
 * @property {number} unrecordedM Sum of recent unrecorded moves, so that short ones add up.
 * @property {object[]} waitingFixes Fixes that are accepted when the gate opens.
 */
export const OPEN_GATE = { lastFix: null, remainingM: 0, unrecordedM: 0, waitingFixes: [] };

const hasPosition = ({ present, verdict }) =>
  present || (verdict !== 'weak-signal' && verdict !== 'mocked');

const isFasterThan = (limitKmh, metres, durationMs) =>
  metres - DISCOVERY_RADIUS_M > (limitKmh * Math.abs(durationMs)) / 3600;

export const isReachableByAir = (a, b) => !isFasterThan(AIRLINER_KMH, distanceM(a, b), b.t - a.t);

/** Whether an unrecorded move from `a` to `b` closes the gate, after `earlierM` of such moves. */
export function isGatedMove(a, b, mode, earlierM = 0) {
  const metres = distanceM(a, b);
  return (
    Math.round(earlierM + metres) > MAX_UNRECORDED_M ||
    isFasterThan(TOP_KMH[mode], metres, b.t - a.t)
  );
}

function isUnrecordedStep(lastFix, fix) {
  if (fix.segment !== lastFix.segment) return true;
  const isJump = ['lost-signal', 'mocked', 'too-fast'].includes(fix.verdict);
  return isJump && distanceM(lastFix, fix) > MAX_UNRECORDED_M;
}

/**
 * The gate at `startT`, the time of an activity's first fix. `previousEnd` is the `end` that
 * judgeTrack returned for the activity before it, without `lat` and `lon` if its track was deleted.
 * If it `isUnconfirmed`, a fix that no airliner could reach from it only closes the gate.
 */
export function createGate(previousEnd, startT) {
  if (!previousEnd) return OPEN_GATE;
  const { remainingM, unrecordedM, ...lastFix } = previousEnd;
  const isAdjacent = startT - lastFix.t <= ADJACENT_ACTIVITY_MS;
  if (lastFix.lat === undefined) {
    return { ...OPEN_GATE, remainingM: isAdjacent ? REQUIRED_DISTANCE_M : 0 };
  }
  if (isAdjacent) return { ...OPEN_GATE, lastFix, remainingM, unrecordedM };
  return { ...OPEN_GATE, lastFix: { ...lastFix, isExpired: true } };
}

/** Returns the `gate` after judged `fixes`, and the `acceptedFixes` that can discover a place. */
export function advanceGate(gate, fixes, mode) {
  let { lastFix, remainingM, unrecordedM } = gate;
  let waitingFixes = [...gate.waitingFixes];
  const acceptedFixes = [];

  function closeGate() {
    [remainingM, unrecordedM, waitingFixes] = [REQUIRED_DISTANCE_M, 0, []];
  }

  for (const fix of fixes.filter(hasPosition)) {
    if (lastFix && !isReachableByAir(lastFix, fix)) {
      closeGate();
      if (!lastFix.isUnconfirmed) continue;
    }
    if (fix.verdict === 'vehicle') closeGate();
    else if (lastFix && !lastFix.isExpired && isUnrecordedStep(lastFix, fix)) {
      if (isGatedMove(lastFix, fix, mode, unrecordedM)) closeGate();
      else unrecordedM += distanceM(lastFix, fix);
    }
    lastFix = fix;
    unrecordedM = Math.max(
      0,
      unrecordedM - (fix.countedM * MAX_UNRECORDED_M) / REQUIRED_DISTANCE_M,
    );
    // Distance is counted in whole metres.
    remainingM = remainingM - fix.countedM > 0.5 ? remainingM - fix.countedM : 0;

    if (remainingM === 0 && waitingFixes.length > 0) {
      for (const waitingFix of waitingFixes.splice(0)) acceptedFixes.push(waitingFix);
    }
    if (fix.present) (remainingM > 0 ? waitingFixes : acceptedFixes).push(fix);
  }
  return { gate: { lastFix, remainingM, unrecordedM, waitingFixes }, acceptedFixes };
}

const pickPosition = ({ t, lat, lon }) => ({ t, lat, lon });

/** The last position of a track, with the state that the next activity inherits, or null. */
export const getTrackEnd = ({ lastFix, remainingM, unrecordedM }) =>
  lastFix && {
    ...pickPosition(lastFix),
    remainingM: Math.round(remainingM),
    unrecordedM: Math.round(unrecordedM),
  };

/**
 * The `previousEnd` that an activity leaves. It `isUnconfirmed` if nothing was earned there, because
 * Wi-Fi can place a phone in another city. An `end` before `start` is inherited, and was confirmed.
 */
export const createPreviousEnd = ({ start, end, hasEarned }) => ({
  ...end,
  isUnconfirmed: end.t >= start.t && (!hasEarned || end.remainingM > 0),
});

export function getEndpoints(fixes, gate) {
  const firstFix = fixes.find(hasPosition);
  return firstFix && { start: pickPosition(firstFix), end: getTrackEnd(gate) };
}
