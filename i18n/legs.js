import { t } from './index.js';
import { formatBearing } from './units.js';

// `leg` is from services/guide/legs.js, and `formatDistance` is a unit system's written or spoken form.

/** 'about 1.8 km on foot'. */
export const formatWay = ({ distanceM, mode }, formatDistance) =>
  t('{mode, select, bike {about {distance} by bike} other {about {distance} on foot}}', {
    mode,
    distance: formatDistance(distanceM),
  });

/** The figure that goes with the bearing: the way, or for a detour the straight line. */
export const formatLegDistance = ({ distanceM, lineM, isDetour }, formatDistance) =>
  formatDistance(isDetour ? lineM : distanceM);

/** 'to the east', or for a detour 'to the east, about 1.8 km on foot'. */
export function formatLegDirection(leg, formatDistance) {
  const direction = formatBearing(leg.bearingDeg);
  return leg.isDetour ? `${direction}, ${formatWay(leg, formatDistance)}` : direction;
}

/** '240 m away', or for a detour '770 m away, about 1.8 km on foot'. */
export function formatLegAway(leg, units) {
  const away = formatLegDistance(leg, units.formatDistanceAway);
  return leg.isDetour ? `${away}, ${formatWay(leg, units.formatApproximateDistance)}` : away;
}

/** The title of a waypoint or a destination. */
export const formatDestination = ({ kind, name }) =>
  name ?? (kind === 'waypoint' ? t('Waypoint') : t('Your start'));
