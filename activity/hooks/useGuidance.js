import { DISCOVERY_RADIUS_M } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { formatCategory } from '../../i18n/labels.js';
import { formatDestination, formatLegDirection, formatLegDistance } from '../../i18n/legs.js';
import { isWaypoint } from '../../planner/estimate.js';
import { useAccount, useHasPosition, useRecorder, useUnits } from '../../services/hooks/context.js';
import { useGuide } from '../../services/hooks/guide.js';
import { categories, colors } from '../../ui/theme.js';

/**
 * The content of the target banner: `{ title, text, color }`, with `icon` for a message, or with
 * `bearingDeg`, `isDetour`, `distance`, `skipLabel` and `onSkip` for a direction.
 */
export function useGuidance() {
  const { itinerary } = useAccount().guide;
  const units = useUnits();
  const hasPosition = useHasPosition();
  const target = useGuide((state) => state.target);
  const destinationLeg = useGuide((state) => state.destinationLeg);
  const isPaused = useRecorder((state) => state.status === 'paused');
  const describeLeg = (leg) => ({
    bearingDeg: leg.bearingDeg,
    isDetour: leg.isDetour,
    distance: formatLegDistance(leg, units.formatApproximateDistance),
    text: formatLegDirection(leg, units.formatApproximateDistance),
  });

  if (isPaused && target?.lineM <= DISCOVERY_RADIUS_M)
    return {
      icon: 'pause',
      color: colors.caution,
      title: t('You’re there'),
      text: t('Resume to discover this place.'),
    };
  if (target)
    return {
      ...describeLeg(target),
      color: categories[target.place.category].color,
      title: formatCategory(target.place.category),
      skipLabel: t('Skip this place'),
      onSkip: () => itinerary.skipPlace(target.place.id),
    };
  if (destinationLeg) {
    const { destination } = destinationLeg;
    const isReturn = !destination.name && !isWaypoint(destination);
    return {
      ...describeLeg(destinationLeg),
      color: colors.text,
      title: formatDestination(destination),
      skipLabel: isReturn ? t('Skip the way back') : t('Skip this place'),
      onSkip: itinerary.skipDestination,
    };
  }
  if (hasPosition)
    return {
      icon: 'explore',
      color: colors.muted,
      title: t('No more places nearby'),
      text: t('Distance still counts.'),
    };
  return {
    icon: 'location-searching',
    color: colors.muted,
    title: t('Finding your position'),
    text: t('It’s quicker outdoors.'),
  };
}
