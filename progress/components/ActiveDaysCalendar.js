import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { monthOf } from '../../functions/game/calendar.js';
import { formatIsoDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useLocale } from '../../i18n/useLocale.js';
import { useProfile } from '../../services/hooks/context.js';
import { useStreak } from '../../services/hooks/useStreak.js';
import { Card } from '../../ui/Card.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { colors, space, tint } from '../../ui/theme.js';
import { buildMonthMarkings } from '../calendarMarkings.js';
import {
  formatLongDate,
  formatMonth,
  getNextMonth,
  getPreviousMonth,
  listWeekdayInitials,
} from '../dates.js';
import { PeriodPager } from './PeriodPager.js';

const CALENDAR_THEME = { calendarBackground: colors.card, weekVerticalMargin: 3 };
const DAY_SIZE = 36;
const MAX_FONT_SCALE = 1.4;

function WeekdayHeader() {
  useLocale();
  return (
    <Row aria-hidden gap={0} style={styles.weekdays}>
      {listWeekdayInitials().map((initial, index) => (
        <Text
          key={index}
          variant="caption"
          color="muted"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {initial}
        </Text>
      ))}
    </Row>
  );
}

function DayCell({ date, marking = {} }) {
  // The calendar memoizes its cells.
  useLocale();
  const { isActive, isToday, isRunStart, isRunEnd } = marking;
  const label = [formatLongDate(date.dateString), isToday && t('today'), isActive && t('active')]
    .filter(Boolean)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.cell,
        isActive && styles.activeCell,
        isRunStart && styles.runStart,
        isRunEnd && styles.runEnd,
      ]}
    >
      <View style={[styles.day, isToday && styles.today]}>
        <Text
          variant={isActive ? 'label' : 'caption'}
          color={isActive ? 'caution' : 'muted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {date.day}
        </Text>
      </View>
    </View>
  );
}

export function ActiveDaysCalendar({ today }) {
  const { createdAt } = useProfile();
  const { activeDays } = useStreak();
  const [month, setMonth] = useState(monthOf(today));

  return (
    <Card>
      <PeriodPager
        title={formatMonth(month)}
        periodName="month"
        hasPrevious={month > monthOf(formatIsoDate(createdAt))}
        hasNext={month < monthOf(today)}
        onPrevious={() => setMonth(getPreviousMonth(month))}
        onNext={() => setMonth(getNextMonth(month))}
      />
      <Calendar
        key={month}
        initialDate={`${month}-01`}
        firstDay={1}
        hideExtraDays
        markedDates={buildMonthMarkings(activeDays, month, today)}
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { marginBottom: space.hair },
  weekday: { flex: 1 },
  cell: { alignSelf: 'stretch' },
  activeCell: { backgroundColor: tint(colors.caution) },
  runStart: { borderTopLeftRadius: DAY_SIZE / 2, borderBottomLeftRadius: DAY_SIZE / 2 },
  runEnd: { borderTopRightRadius: DAY_SIZE / 2, borderBottomRightRadius: DAY_SIZE / 2 },
  day: {
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DAY_SIZE / 2,
  },
  today: { borderWidth: 2, borderColor: colors.text },
});
