import { dayMetres } from '../../functions/game/streak.js';
import { useToday } from '../../services/hooks/time.js';
import { useDayTotals } from '../../services/hooks/useDayTotals.js';
import { useProfileField } from '../../services/hooks/useProfileField.js';

/** The metres that today's goal still needs. 0 once it is met, or while today's totals are unknown. */
export function useRemainingGoalM() {
  const goalM = Math.round(useProfileField('dailyGoalKm').value * 1000);
  const totals = useDayTotals([useToday()]).data?.[0];
  if (!totals || totals.goalMet) return 0;
  return Math.max(0, goalM - dayMetres(totals));
}
