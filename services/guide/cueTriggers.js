import { UNIT_SYSTEMS } from '../../i18n/units.js';
import { getProvisionalPoints } from '../scoring/provisionalScore.js';
import {
  formatDirectionCue,
  formatDistanceCue,
  formatMultiplierCue,
  formatProximityCue,
  getOutingCompleteText,
} from './cueTexts.js';
import { createGrowthLimiter } from './legs.js';
import { isOutingComplete } from './outing.js';

const PROXIMITY_RADIUS_M = { walk: 80, bike: 150 };
const WRONG_WAY_DISTANCE_M = 100;
const MIN_DIRECTION_INTERVAL_MS = 45_000;

/** True when the distance has halved since the last direction cue, or has clearly grown. */
function isReminderDue(lastDistanceM, { distanceM, mode }, limitedDistanceM) {
  const hasHalved = distanceM <= lastDistanceM / 2 && distanceM > 2 * PROXIMITY_RADIUS_M[mode];
  return hasHalved || limitedDistanceM >= lastDistanceM + WRONG_WAY_DISTANCE_M;
}

/**
 * Tracks the cues of one activity. Each `take…` function returns a cue that is due and marks it as
 * given, or returns null.
 */
export function createCueTriggers(
  { drivers, settings },
  { multipliers, recorder, discoveries, guide },
) {
  const getUnits = () => UNIT_SYSTEMS[settings.getState().units];
  const getOuting = () => guide.itinerary.store.getState().outing;

  // Initialised from the current state, so that a relaunch does not repeat past cues.
  let lastTotalM = recorder.store.getState().totalM ?? 0;
  let wasOutingComplete = isOutingComplete(getOuting());
  let lastWindowId = null;
  let lastDirection = null;

  function takeDirectionCue() {
    const { target, destinationLeg } = guide.store.getState();
    const leg = target ?? destinationLeg;
    if (!leg) return null;

    const { mode, position } = guide.itinerary.getTraveller();
    const direction = {
      destination: target?.place.id ?? leg.destination,
      distanceM: leg.distanceM,
      limitGrowth: createGrowthLimiter(position, leg.distanceM),
      isNear: leg.distanceM <= PROXIMITY_RADIUS_M[mode],
      timeMs: drivers.clock.getTimeMs(),
    };

    if (lastDirection) {
      const limitedDistanceM = lastDirection.limitGrowth(position, leg.distanceM);
      const isSameDestination = direction.destination === lastDirection.destination;
      if (isSameDestination && direction.isNear && !lastDirection.isNear) {
        lastDirection = direction;
        return { text: formatProximityCue(leg, getUnits()), hasHaptic: true };
      }
      if (direction.timeMs - lastDirection.timeMs < MIN_DIRECTION_INTERVAL_MS) return null;
      if (isSameDestination && !isReminderDue(lastDirection.distanceM, leg, limitedDistanceM))
        return null;
    }
    lastDirection = direction;
    return { text: formatDirectionCue(leg, getOuting(), getUnits()), hasHaptic: direction.isNear };
  }

  /** Makes the next direction cue due immediately. */
  function resetDirectionCue() {
    lastDirection = null;
  }

  function takeDistanceCue() {
    const units = getUnits();
    const previousUnitCount = Math.floor(units.convertDistance(lastTotalM));
    lastTotalM = recorder.store.getState().totalM;
    const unitCount = Math.floor(units.convertDistance(lastTotalM));
    if (unitCount === previousUnitCount) return null;

    const distanceM = unitCount * units.metresPerUnit;
    return {
      text: formatDistanceCue(distanceM, getProvisionalPoints({ recorder, discoveries }), units),
    };
  }

  function takeMultiplierCue(fix) {
    const openWindow = multipliers.findWindow(fix, fix.t);
    if (!openWindow || openWindow.id === lastWindowId) return null;
    lastWindowId = openWindow.id;
    return { text: formatMultiplierCue(openWindow, fix.t), hasOwnNotification: true };
  }

  function takeOutingCompleteCue() {
    if (wasOutingComplete || !isOutingComplete(getOuting())) return null;
    wasOutingComplete = true;
    return { text: getOutingCompleteText() };
  }

  return {
    takeDirectionCue,
    resetDirectionCue,
    takeDistanceCue,
    takeMultiplierCue,
    takeOutingCompleteCue,
  };
}
