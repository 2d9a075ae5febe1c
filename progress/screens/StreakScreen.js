import { ACTIVE_DAY_M } from '../../functions/game/streak.js';
import { formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useProfile, useUnits } from '../../services/hooks/context.js';
import { useToday } from '../../services/hooks/time.js';
import { useStreak } from '../../services/hooks/useStreak.js';
import { Card } from '../../ui/Card.js';
import { Screen } from '../../ui/Screen.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { Text } from '../../ui/Text.js';
import { ActiveDaysCalendar } from '../components/ActiveDaysCalendar.js';
import { StreakRow } from '../components/StreakRow.js';

export function StreakScreen() {
  const today = useToday();
  const units = useUnits();
  const { stats } = useProfile();
  const bestStreak = Math.max(stats.bestStreak, useStreak().streakDays);
  // Rounded up, so that covering the displayed distance is always sufficient.
  const minDistance = Math.ceil(units.convertDistance(ACTIVE_DAY_M) * 100) / 100;

  return (
    <Screen title={t('Streak')}>
      <Card isList>
        <StreakRow />
      </Card>
      <ActiveDaysCalendar today={today} />
      <Card>
        <StatRow>
          <Stat
            label={t('Longest streak')}
            value={formatNumber(bestStreak)}
            unit={t('{count, plural, one {day} other {days}}', { count: bestStreak })}
          />
          <Stat label={t('Daily goals met')} value={formatNumber(stats.goalsMet)} />
        </StatRow>
        <Text variant="caption" color="muted">
          {t('A day counts when you walk or ride {distance}, or discover a place.', {
            distance: `${formatNumber(minDistance)} ${units.symbol}`,
          })}
        </Text>
      </Card>
    </Screen>
  );
}
