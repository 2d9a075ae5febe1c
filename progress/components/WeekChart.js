import { StyleSheet, View } from 'react-native';

import { countsAsActive } from '../../functions/game/streak.js';
import { t } from '../../i18n/index.js';
import { useUnits } from '../../services/hooks/context.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { formatLongDate, formatWeekdayInitial } from '../dates.js';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;
const LABELS_HEIGHT = 44;

/** One bar for each of `days`. `metric` is a value of WEEK_METRICS. */
export function WeekChart({ days, metric, today }) {
  const units = useUnits();
  const values = days.map(metric.getValue);
  const maxValue = Math.max(1, ...values);
  const total = values.reduce((sum, value) => sum + value, 0);

  function renderColumn({ date }, index) {
    const value = values[index];
    const barStyle = {
      height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / maxValue),
      backgroundColor: value > 0 ? metric.color : colors.raised,
    };
    return (
      <View
        key={date}
        accessible
        role="img"
        aria-label={`${formatLongDate(date)}: ${metric.formatTotal(value, units)}`}
        style={styles.column}
      >
        {value > 0 && (
          <Text variant="label" color="muted" maxFontSizeMultiplier={1.2} style={styles.value}>
            {metric.formatValue(value, units)}
          </Text>
        )}
        <View style={[styles.bar, barStyle]} />
        <Text
          variant={date === today ? 'label' : 'caption'}
          color={date === today ? 'text' : 'muted'}
          maxFontSizeMultiplier={1.4}
        >
          {formatWeekdayInitial(date)}
        </Text>
      </View>
    );
  }

  return (
    <>
      <Row isSpread isWrapping gap={space.hair}>
        <Text variant="figure">{metric.formatTotal(total, units)}</Text>
        <Text variant="caption" color="muted">
          {t('{count, plural, one {# active day} other {# active days}}', {
            count: days.filter(countsAsActive).length,
          })}
        </Text>
      </Row>
      <View style={styles.chart}>
        {total === 0 && (
          <Text variant="caption" color="muted" isCentered style={styles.emptyText}>
            {metric.emptyText}
          </Text>
        )}
        {days.map(renderColumn)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: MAX_BAR_HEIGHT + LABELS_HEIGHT, flexDirection: 'row' },
  emptyText: { position: 'absolute', top: space.wide, left: 0, right: 0 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.hair },
  value: { fontSize: 11, fontVariant: ['tabular-nums'] },
  bar: { width: '64%', borderRadius: 6 },
});
