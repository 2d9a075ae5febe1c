import { dayMetres } from '../../functions/game/streak.js';
import { useProfile } from '../../services/hooks/context.js';
import { useToday } from '../../services/hooks/time.js';
import { useDayTotals } from '../../services/hooks/useDayTotals.js';

/** The metres that today's goal still needs. 0 once it is met, or while today's totals are unknown. */
export function useRemainingGoalM() {
  const { dailyGoalKm } = useProfile();
  const totals = useDayTotals([useToday()]).data?.[0];
  if (!totals || totals.goalMet) return 0;
  return Math.max(0, dailyGoalKm * 1000 - dayMetres(totals));
}
