import { formatNumber, formatPercent } from './format.js';
import { t } from './index.js';

const TITLES_BY_STAT = {
  activeDays: (count) => t('Be active on {count, plural, one {# day} other {# days}}', { count }),
  weekendDays: () => t('Be active on Saturday and Sunday'),
  goalsMet: (count) =>
    t('Meet your daily goal {count, plural, one {once} other {# times}}', { count }),
  cobbles: (count) =>
    t('Turn over {count, plural, one {# new cobble} other {# new cobbles}}', { count }),
  distanceM: (metres, units) =>
    t('Walk or ride {distance}', { distance: units.formatRequiredDistance(metres) }),
  longestM: (metres, units) =>
    t('Walk or ride {distance} in one go', { distance: units.formatRequiredDistance(metres) }),
  multipliersCaught: () => t('Earn points in a multiplier'),
  parks: (count) => t('Visit {count, plural, one {a park} other {# parks}}, old or new', { count }),
  places: (count) =>
    t('Visit {count, plural, one {a place} other {# places}}, old or new', { count }),
};

export const formatChallengeTitle = ({ stat, target }, units) =>
  TITLES_BY_STAT[stat](target, units);

/** '3 of 10' or '42.5 of 100 km', for a challenge or a badge. */
export function formatStatProgress({ stat, value, target }, units) {
  const formatTotal = stat === 'cityPercent' ? formatPercent : formatNumber;
  if (!stat.endsWith('M'))
    return t('{value} of {total}', { value: formatNumber(value), total: formatTotal(target) });
  return t('{value} of {total}', {
    value: formatNumber(units.roundLongDistance(value, 1)),
    total: units.formatRequiredDistance(target),
  });
}
