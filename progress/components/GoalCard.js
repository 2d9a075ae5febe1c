import { formatPercent } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { StyleSheet, View } from 'react-native';

import { GOAL_BONUS } from '../../functions/game/rules.js';
import { dayMetres } from '../../functions/game/streak.js';
import { useUnits } from '../../services/hooks/context.js';
import { useProfileField } from '../../services/hooks/useProfileField.js';
import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Row } from '../../ui/Row.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';
import { useHasLargeText } from '../../ui/useHasLargeText.js';
import { useDayTotals } from '../../services/hooks/useDayTotals.js';
import { ProgressRing } from './ProgressRing.js';

function describeGoalStatus(day, remainingM, units) {
  if (day.goalMet && remainingM > 0)
    return t('You met today’s goal. Your new goal of {distance} starts tomorrow.', {
      distance: units.formatRequiredDistance(dayMetres(day) + remainingM),
    });
  if (day.goalActivityId)
    return t(
      'Goal met. {points, plural, one {# bonus point follows} other {# bonus points follow}} with the upload.',
      { points: GOAL_BONUS },
    );
  if (day.goalMet)
    return t('Goal met. You earned {points, plural, one {# bonus point} other {# bonus points}}.', {
      points: GOAL_BONUS,
    });
  // The goal was lowered after the last activity, and the server checks it only when scoring.
  if (remainingM <= 0)
    return t(
      'Your next walk or ride today earns {points, plural, one {# bonus point} other {# bonus points}}.',
      { points: GOAL_BONUS },
    );
  return t('{distance} to go for {points, plural, one {# bonus point} other {# bonus points}}', {
    distance: units.formatRequiredDistance(remainingM),
    points: GOAL_BONUS,
  });
}

function GoalDistance({ day, goalM }) {
  const units = useUnits();
  const { value, unit } = units.getDistanceStat(dayMetres(day));
  // A met goal can read higher than the distance: it was raised since, or is rounded up in miles.
  const isGoalHidden = day.goalMet && !units.isDisplayedAsReached(dayMetres(day), goalM);
  const suffix = isGoalHidden
    ? unit
    : t('of {distance}', { distance: units.formatRequiredDistance(goalM) });
  return (
    <Text variant="display">
      {value}
      <Text variant="strong" color="muted">{` ${suffix}`}</Text>
    </Text>
  );
}

function GoalProgress({ day }) {
  const hasLargeText = useHasLargeText();
  const units = useUnits();
  const goalM = Math.round(useProfileField('dailyGoalKm').value * 1000);
  const distanceM = dayMetres(day);
  const fraction = day.goalMet ? 1 : Math.min(1, distanceM / goalM);
  const percent = Math.floor(fraction * 100);

  return (
    <Row gap={space.pad} isWrapping>
      <ProgressRing
        accessible
        role="progressbar"
        aria-label={t('Today’s goal')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        fraction={fraction}
        size={100}
        strokeWidth={10}
        color={day.goalMet ? colors.goText : colors.link}
      >
        {day.goalMet ? (
          <Icon name="check" size={44} color={colors.goText} />
        ) : (
          <Text variant="title" maxFontSizeMultiplier={1.1}>
            {formatPercent(percent)}
          </Text>
        )}
      </ProgressRing>
      <View style={[styles.texts, hasLargeText && styles.textsBelowRing]}>
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {t('Today’s goal')}
        </Text>
        <GoalDistance day={day} goalM={goalM} />
        <Text variant="caption" color={day.goalMet ? 'goText' : 'muted'}>
          {describeGoalStatus(day, goalM - distanceM, units)}
        </Text>
        {day.isProvisional && <Tag title={t('Provisional')} icon="cloud-upload" />}
      </View>
    </Row>
  );
}

export function GoalCard({ today }) {
  const query = useDayTotals([today]);
  return (
    <Card>
      <QueryBoundary
        query={query}
        offlineText={t('Today’s goal will load when you’re back online.')}
      >
        {([day]) => <GoalProgress day={day} />}
      </QueryBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  textsBelowRing: { minWidth: '100%' },
});
