import { useProfile } from '../../services/hooks/context.js';
import { useCityProgress } from '../../services/hooks/useCityProgress.js';
import { useStreak } from '../../services/hooks/useStreak.js';
import { groupBadges } from '../badgeProgress.js';

/** `groupBadges` for the explorer. The server updates `cityPercent` only when a badge may be due. */
export function useBadges() {
  const { stats, badges } = useProfile();
  const cityPercent = Math.floor(100 * (useCityProgress()?.fraction ?? 0));
  return groupBadges({ badges, stats: { ...stats, cityPercent } }, useStreak().streakDays);
}
