import { BADGES } from '../functions/game/badges.js';

/**
 * Adds `value`, `fraction` and `earnedAt` to each badge. `earned` is ordered newest first, and
 * `locked` is ordered by descending `fraction`. A streak badge's progress is the current
 * `streakDays`, because a broken streak brings it no closer.
 */
export function groupBadges({ stats, badges }, streakDays = 0) {
  const values = { ...stats, bestStreak: streakDays };
  const allBadges = BADGES.map((badge) => {
    const value = Math.min(values[badge.stat] ?? 0, badge.target);
    const earnedAt = badges[badge.id] ?? null;
    return { ...badge, value, earnedAt, fraction: earnedAt ? 1 : value / badge.target };
  });
  return {
    earned: allBadges.filter(({ earnedAt }) => earnedAt).sort((a, b) => b.earnedAt - a.earnedAt),
    locked: allBadges.filter(({ earnedAt }) => !earnedAt).sort((a, b) => b.fraction - a.fraction),
  };
}
