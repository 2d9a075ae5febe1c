import { GOAL_KM } from '../../functions/game/rules.js';
import { looksLikeRide } from './rideOffer.js';

/** Returns a function that replaces an activity's damaged metadata, so that its track still counts. */
export function createMetadataRebuilder({ drivers, uploadQueue }, profile) {
  return function rebuildMetadata(id, fixes) {
    return {
      id,
      mode: looksLikeRide(fixes) ? 'bike' : 'walk',
      startedAt: fixes[0]?.t ?? drivers.clock.getTimeMs(),
      timeZone: drivers.clock.getTimeZone(),
      goalKm: profile.getData()?.dailyGoalKm ?? GOAL_KM.initial,
      ...uploadQueue.findItem(id)?.payload,
    };
  };
}
