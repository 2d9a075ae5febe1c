import { t } from '../../i18n/index.js';
import { useStreak } from '../../services/hooks/useStreak.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

function describeStreak(streakDays, isTodayActive) {
  if (isTodayActive) return t('Today counts. See you tomorrow!');
  return streakDays > 0 ? t('Go out today to keep it going.') : t('Go out today to start one.');
}

export function StreakRow({ onPress }) {
  const { streakDays, isTodayActive, isProvisional } = useStreak();
  const status = describeStreak(streakDays, isTodayActive);
  return (
    <ListRow
      icon="local-fire-department"
      iconColor={streakDays > 0 ? colors.caution : colors.muted}
      title={t('{days, plural, one {#-day streak} other {#-day streak}}', { days: streakDays })}
      subtitle={isProvisional ? `${t('Provisional until uploaded.')} ${status}` : status}
      onPress={onPress}
    />
  );
}
