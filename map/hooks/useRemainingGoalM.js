import { monthOf } from '../../functions/game/calendar.js';
import { dayMetres, EMPTY_DAY } from '../../functions/game/streak.js';
import { listRecordedMonths } from '../../services/history.js';
import { useAccount, useProfile } from '../../services/hooks/context.js';
import { useDocument } from '../../services/hooks/serverData.js';
import { useToday } from '../../services/hooks/time.js';

/** The metres that today's goal still needs after all scored activities. 0 once it is met. */
export function useRemainingGoalM() {
  const { getProfilePath } = useAccount();
  const profile = useProfile();
  const today = useToday();
  const month = monthOf(today);
  const { data } = useDocument(getProfilePath(`months/${month}`), {
    enabled: listRecordedMonths(profile).includes(month),
  });

  const totals = data?.days[today] ?? EMPTY_DAY;
  return totals.goalMet ? 0 : Math.max(0, profile.dailyGoalKm * 1000 - dayMetres(totals));
}
