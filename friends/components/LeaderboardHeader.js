import { StyleSheet, View } from 'react-native';

import { addDays } from '../../functions/game/calendar.js';
import { formatLocalDate } from '../../i18n/format.js';
import { Row } from '../../ui/Row.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';

const WEEK_OPTIONS = [
  { value: 'thisWeek', title: 'This week' },
  { value: 'lastWeek', title: 'Last week' },
];

const formatDay = (date) => formatLocalDate(date, { day: 'numeric', month: 'short' });

export function LeaderboardHeader({ week, monday, standingText, onWeekChange }) {
  return (
    <View style={styles.header}>
      <View>
        <Row gap={space.hair} isSpread isWrapping>
          <Text role="heading" aria-level={2} variant="section">
            Leaderboard
          </Text>
          <Text variant="caption" color="muted">
            {`${formatDay(monday)} – ${formatDay(addDays(monday, 6))}`}
          </Text>
        </Row>
        <Text variant="caption" color="muted">
          {standingText}
        </Text>
      </View>
      <SegmentedControl label="Week" options={WEEK_OPTIONS} value={week} onChange={onWeekChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.gap, marginTop: space.tight, marginBottom: space.hair },
});
