import { MINUTE_MS } from '../../functions/game/rules.js';
import { formatCount, formatPoints } from '../../i18n/format.js';
import { categoryLabels } from '../../i18n/labels.js';
import { formatCompassPoint } from '../../i18n/units.js';
import { countStops } from './outing.js';

const formatLeg = ({ distanceM, bearingDeg }, units) =>
  `${units.formatSpokenDistance(distanceM)} to the ${formatCompassPoint(bearingDeg)}`;

/** `leg` is the guide's `target` or `returnLeg`. The text never contains the place's name. */
export function formatDirectionCue(leg, outing, units) {
  if (!leg.place) return `Back to your start, ${formatLeg(leg, units)}.`;

  const direction = `A ${categoryLabels[leg.place.category].label.toLowerCase()}, ${formatLeg(leg, units)}.`;
  if (outing?.remainingStops[0]?.id !== leg.place.id) return direction;
  return `Stop ${outing.reachedStops.length + 1} of ${countStops(outing)}. ${direction}`;
}

export const formatProximityCue = (leg, units) => `Almost there: ${formatLeg(leg, units)}.`;

export const formatDistanceCue = (distanceM, points, units) =>
  `${units.formatSpokenDistance(distanceM)} done, and ${formatPoints(points)} so far.`;

export function formatMultiplierCue({ factor, endsAt }, timeMs) {
  const factorText = factor === 2 ? 'Double' : `${factor} times`;
  const remainingMinutes = Math.ceil((endsAt - timeMs) / MINUTE_MS);
  return `${factorText} points are on for ${formatCount(remainingMinutes, 'minute')}.`;
}

export const OUTING_COMPLETE_TEXT = 'Your outing is complete. Finish here, or keep exploring.';
