import { judgeTrack } from './judge.js';

/** Whether a track recorded as a walk was plainly cycled. */
export function looksLikeRide(points) {
  const ride = judgeTrack(points, 'bike');
  return ride.validM > 0.8 * ride.totalM && judgeTrack(points, 'walk').validM < ride.validM / 3;
}
