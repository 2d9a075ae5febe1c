import { judgeTrack } from '../../functions/game/movement/judge.js';
import { kmhOf } from '../../functions/game/movement/limits.js';
import { POINTS_PER_KM } from '../../functions/game/rules.js';

const LEAST_M = 500;
const FASTER_THAN_A_JOG_KMH = 13.5;
const SPLIT_MS = 20_000;

// As shares of the distance travelled.
const LEAST_COUNTED = 0.8;
const LEAST_BRISK = 0.5;
const MOST_WALKED = 0.15;

function briskMetres(fixes) {
  let [briskM, splitM, startT] = [0, 0, fixes[0].t];
  for (const { t, countedM } of fixes) {
    splitM += countedM;
    if (t - startT < SPLIT_MS) continue;
    if (kmhOf(splitM, (t - startT) / 1000) >= FASTER_THAN_A_JOG_KMH) briskM += splitM;
    [splitM, startT] = [0, t];
  }
  return briskM;
}

/** Why a track recorded as a walk would earn more as a ride: 'cycled', 'ran' or null. */
export function getRideOfferReason(points) {
  const ride = judgeTrack(points, 'bike');
  if (ride.validM < Math.max(LEAST_M, LEAST_COUNTED * ride.totalM)) return null;
  const walk = judgeTrack(points, 'walk');
  if (walk.validM * POINTS_PER_KM.walk >= ride.validM * POINTS_PER_KM.bike) return null;

  const isBrisk = briskMetres(ride.fixes) >= LEAST_BRISK * ride.totalM;
  if (isBrisk && walk.validM <= MOST_WALKED * ride.totalM) return 'cycled';
  return walk.stretches.some(({ verdict }) => verdict === 'vehicle') ? null : 'ran';
}

/** Whether a track recorded as a walk was plainly cycled. */
export const looksLikeRide = (points) => getRideOfferReason(points) === 'cycled';
