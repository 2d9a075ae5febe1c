import { StyleSheet, View } from 'react-native';

import { addDays } from '../../functions/game/calendar.js';
import { formatLocalDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { Row } from '../../ui/Row.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';

const getWeekOptions = () => [
  { value: 'thisWeek', title: t('This week') },
  { value: 'lastWeek', title: t('Last week') },
];

const formatDay = (date) => formatLocalDate(date, { day: 'numeric', month: 'short' });

export function LeaderboardHeader({ week, monday, standingText, onWeekChange }) {
  return (
    <View style={styles.header}>
      <View>
        <Row gap={space.hair} isSpread isWrapping>
          <Text role="heading" aria-level={2} variant="section">
            {t('Leaderboard')}
          </Text>
          <Text variant="caption" color="muted">
            {`${formatDay(monday)} – ${formatDay(addDays(monday, 6))}`}
          </Text>
        </Row>
        <Text variant="caption" color="muted">
          {standingText}
        </Text>
      </View>
      <SegmentedControl
        label={t('Week')}
        options={getWeekOptions()}
        value={week}
        onChange={onWeekChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.gap, marginTop: space.tight, marginBottom: space.hair },
});
