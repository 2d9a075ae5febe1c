import { MINUTE_MS } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { formatDestination, formatLegDirection, formatLegDistance } from '../../i18n/legs.js';
import { isWaypoint } from '../../planner/estimate.js';
import { countStops } from './outing.js';

const formatLeg = (leg, units) =>
  t('{distance} {direction}', {
    distance: formatLegDistance(leg, units.formatSpokenDistance),
    direction: formatLegDirection(leg, units.formatSpokenDistance),
  });

/** `leg` is the guide's `target` or `destinationLeg`. The text never contains the place's name. */
export function formatDirectionCue(leg, outing, units) {
  const { destination } = leg;
  if (destination && (destination.name || isWaypoint(destination)))
    return `${formatDestination(destination)}, ${formatLeg(leg, units)}.`;
  if (destination) return t('Back to your start, {leg}.', { leg: formatLeg(leg, units) });

  const direction = t(
    '{category, select, castle {A castle} palace {A palace} museum {A museum} park {A park} viewpoint {A viewpoint} hidden {A hidden corner} other {A place}}, {leg}.',
    { category: leg.place.category, leg: formatLeg(leg, units) },
  );
  if (outing?.remainingStops[0]?.id !== leg.place.id) return direction;
  const progress = t('Stop {number} of {total}', {
    number: outing.reachedStops.length + 1,
    total: countStops(outing),
  });
  return `${progress}. ${direction}`;
}

export const formatProximityCue = (leg, units) =>
  t('Almost there: {leg}.', { leg: formatLeg(leg, units) });

export const formatDistanceCue = (distanceM, points, units) =>
  t('{distance} done, and {points, plural, one {# point} other {# points}} so far.', {
    distance: units.formatSpokenDistance(distanceM),
    points,
  });

export function formatMultiplierCue({ factor, endsAt }, timeMs) {
  const remainingMinutes = Math.ceil((endsAt - timeMs) / MINUTE_MS);
  return t(
    '{factor, select, 2 {Double points} other {{factor, number} times points}} are on for {minutes, plural, one {# minute} other {# minutes}}.',
    { factor, minutes: remainingMinutes },
  );
}

export const getOutingCompleteText = () =>
  t('Your outing is complete. Finish here, or keep exploring.');
