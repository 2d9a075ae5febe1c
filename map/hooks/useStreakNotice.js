import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { MINUTE_MS } from '../../functions/game/rules.js';
import { formatIsoDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatStreakNeed, formatStreakRisk } from '../../i18n/streak.js';
import { useAccount, useRecorder, useSetting, useUnits } from '../../services/hooks/context.js';
import { useClock } from '../../services/hooks/time.js';
import { getStreakDeadline } from '../../services/streak/reminder.js';

const SHORT_OUTING_MINUTES = 20;

const floorToMinute = (timeMs) => timeMs - (timeMs % MINUTE_MS);

/** The props of a Notice from the time of the reminder until the day counts or ends, or null. */
export function useStreakNotice() {
  const navigation = useNavigation();
  const units = useUnits();
  const isEnabled = useSetting('streakReminder');
  const isIdle = useRecorder((state) => state.status === 'idle');
  const deadline = getStreakDeadline(useStore(useAccount().days.store));
  const timeMs = useClock(floorToMinute);
  const isDue = timeMs >= deadline?.remindAt && formatIsoDate(timeMs) === deadline.date;
  if (!isDue || !isEnabled || !isIdle) return null;

  const { streakDays, remainingM } = deadline;
  return {
    tone: 'caution',
    icon: 'local-fire-department',
    text: `${formatStreakRisk(streakDays)}. ${formatStreakNeed(remainingM, units)}`,
    actionTitle: t('Plan a short walk'),
    onPress: () => navigation.navigate('PlanOuting', { length: SHORT_OUTING_MINUTES }),
  };
}
