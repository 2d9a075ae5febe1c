import { BADGES } from '../functions/game/badges.js';
import { formatNumber } from '../i18n/format.js';
import { t } from '../i18n/index.js';

const isDistanceStat = (stat) => stat.endsWith('M');

/**
 * Adds `value`, `fraction` and `earnedAt` to each badge. `earned` is ordered newest first, and
 * `locked` is ordered by descending `fraction`.
 */
export function groupBadges({ stats, badges }) {
  const allBadges = BADGES.map((badge) => {
    const value = Math.min(stats[badge.stat] ?? 0, badge.target);
    const earnedAt = badges[badge.id] ?? null;
    return { ...badge, value, earnedAt, fraction: earnedAt ? 1 : value / badge.target };
  });
  return {
    earned: allBadges.filter(({ earnedAt }) => earnedAt).sort((a, b) => b.earnedAt - a.earnedAt),
    locked: allBadges.filter(({ earnedAt }) => !earnedAt).sort((a, b) => b.fraction - a.fraction),
  };
}

/** '3 of 10' or '42.5 of 100 km'. A distance is rounded down, so it never reads as complete early. */
export function formatBadgeProgress({ stat, value, target }, units) {
  if (!isDistanceStat(stat))
    return t('{value} of {total}', { value: formatNumber(value), total: formatNumber(target) });
  const distance = Math.floor(units.convertDistance(value) * 10) / 10;
  return t('{value} of {total}', {
    value: formatNumber(distance),
    total: units.formatDistance(target),
  });
}
