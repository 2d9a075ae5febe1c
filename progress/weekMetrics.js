import { dayMetres } from '../functions/game/streak.js';
import { formatCount, formatNumber, formatPoints } from '../i18n/format.js';
import { colors } from '../ui/theme.js';

function formatDistanceValue(metres, units) {
  const distance = units.convertDistance(metres);
  return distance.toFixed(distance < 100 ? 1 : 0);
}

/** The weekly chart's metrics. `formatValue` omits the unit and `formatTotal` includes it. */
export const WEEK_METRICS = {
  distance: {
    title: 'Distance',
    emptyText: 'No walks or rides in this week',
    color: colors.link,
    getValue: dayMetres,
    formatValue: formatDistanceValue,
    formatTotal: (metres, units) => `${formatDistanceValue(metres, units)} ${units.symbol}`,
  },
  points: {
    title: 'Points',
    emptyText: 'No points in this week',
    color: colors.points,
    getValue: (day) => day.points,
    formatValue: (points) => formatNumber(points),
    formatTotal: (points) => formatPoints(points),
  },
  discoveries: {
    title: 'Discoveries',
    emptyText: 'No new places in this week',
    color: colors.goText,
    getValue: (day) => day.discoveries,
    formatValue: (count) => formatNumber(count),
    formatTotal: (count) => formatCount(count, 'discovery', 'discoveries'),
  },
};
