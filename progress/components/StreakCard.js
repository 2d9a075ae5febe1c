import { streakOn, wasActive } from '../../functions/game/streak.js';
import { useProfile } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

function describeStreak(streakDays, isTodayActive) {
  if (isTodayActive) return 'Today counts. See you tomorrow!';
  return streakDays > 0 ? 'Go out today to keep it going.' : 'Go out today to start one.';
}

export function StreakCard({ today, onPress }) {
  const profile = useProfile();
  const streakDays = streakOn(profile, today);
  return (
    <Card isList>
      <ListRow
        icon="local-fire-department"
        iconColor={streakDays > 0 ? colors.caution : colors.muted}
        title={`${streakDays}-day streak`}
        subtitle={describeStreak(streakDays, wasActive(profile.activeDays, today))}
        onPress={onPress}
      />
    </Card>
  );
}
