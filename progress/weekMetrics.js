import { dayMetres } from '../functions/game/streak.js';
import { formatDecimal, formatNumber, formatPoints } from '../i18n/format.js';
import { t } from '../i18n/index.js';
import { colors } from '../ui/theme.js';

function formatDistanceValue(metres, units) {
  const fractionDigits = units.convertDistance(metres) < 100 ? 1 : 0;
  return formatDecimal(units.roundLongDistance(metres, fractionDigits), fractionDigits);
}

/** The weekly chart's metrics. `formatValue` omits the unit and `formatTotal` includes it. */
export const getWeekMetrics = () => ({
  distance: {
    title: t('Distance'),
    emptyText: t('No walks or rides in this week'),
    color: colors.link,
    getValue: dayMetres,
    formatValue: formatDistanceValue,
    formatTotal: (metres, units) => `${formatDistanceValue(metres, units)} ${units.symbol}`,
  },
  points: {
    title: t('Points'),
    emptyText: t('No points in this week'),
    color: colors.points,
    getValue: (day) => day.points,
    formatValue: (points) => formatNumber(points),
    formatTotal: (points) => formatPoints(points),
  },
  discoveries: {
    title: t('Discoveries'),
    emptyText: t('No new places in this week'),
    color: colors.goText,
    getValue: (day) => day.discoveries,
    formatValue: (count) => formatNumber(count),
    formatTotal: (count) =>
      t('{count, plural, one {# discovery} other {# discoveries}}', { count }),
  },
});
