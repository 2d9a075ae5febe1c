import { ACTIVE_DAY_M } from '../../functions/game/streak.js';
import { formatNumber } from '../../i18n/format.js';
import { useProfile, useUnits } from '../../services/hooks/context.js';
import { useToday } from '../../services/hooks/time.js';
import { Card } from '../../ui/Card.js';
import { Screen } from '../../ui/Screen.js';
import { Stat, StatRow } from '../../ui/Stat.js';
import { Text } from '../../ui/Text.js';
import { ActiveDaysCalendar } from '../components/ActiveDaysCalendar.js';
import { StreakCard } from '../components/StreakCard.js';

export function StreakScreen() {
  const today = useToday();
  const units = useUnits();
  const { bestStreak, goalsMet } = useProfile().stats;
  // Rounded up, so that covering the displayed distance is always sufficient.
  const minDistance = Math.ceil(units.convertDistance(ACTIVE_DAY_M) * 100) / 100;

  return (
    <Screen title="Streak">
      <StreakCard today={today} />
      <ActiveDaysCalendar today={today} />
      <Card>
        <StatRow>
          <Stat
            label="Longest streak"
            value={formatNumber(bestStreak)}
            unit={bestStreak === 1 ? 'day' : 'days'}
          />
          <Stat label="Daily goals met" value={formatNumber(goalsMet)} />
        </StatRow>
        <Text variant="caption" color="muted">
          {`A day counts when you walk or ride ${minDistance} ${units.symbol}, or discover a place.`}
        </Text>
      </Card>
    </Screen>
  );
}
