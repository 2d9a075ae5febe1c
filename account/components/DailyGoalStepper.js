import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { GOAL_BONUS } from '../../functions/game/rules.js';
import { t } from '../../i18n/index.js';
import { useIsOnline, useUnits } from '../../services/hooks/context.js';
import { useProfileField } from '../../services/hooks/useProfileField.js';
import { IconButton } from '../../ui/IconButton.js';
import { Notice } from '../../ui/Notice.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { findAdjacentGoals, formatGoal } from '../goalSteps.js';

function describeGoalState({ isOnline, isPending }) {
  if (!isOnline) return t('Connect to change it');
  if (isPending) return t('Saving');
  return t('Earns {points, plural, one {# bonus point} other {# bonus points}}', {
    points: GOAL_BONUS,
  });
}

export function DailyGoalStepper() {
  const units = useUnits();
  const isOnline = useIsOnline();
  const { value: goalKm, isPending, hasFailed, saveValue } = useProfileField('dailyGoalKm');
  const { lowerGoalKm, higherGoalKm } = findAdjacentGoals(goalKm, units);

  function changeGoal(nextGoalKm) {
    saveValue(nextGoalKm);
    AccessibilityInfo.announceForAccessibility(formatGoal(nextGoalKm, units));
  }

  return (
    <>
      <Row>
        <IconButton
          icon="remove"
          isRepeatable
          label={t('Lower the daily goal')}
          disabled={!isOnline || !lowerGoalKm}
          onPress={() => changeGoal(lowerGoalKm)}
          style={styles.stepButton}
        />
        <View style={styles.value}>
          <Text variant="figure" isCentered>
            {formatGoal(goalKm, units)}
          </Text>
          <Text variant="caption" color="muted" isCentered>
            {describeGoalState({ isOnline, isPending })}
          </Text>
        </View>
        <IconButton
          icon="add"
          isRepeatable
          label={t('Raise the daily goal')}
          disabled={!isOnline || !higherGoalKm}
          onPress={() => changeGoal(higherGoalKm)}
          style={styles.stepButton}
        />
      </Row>
      {hasFailed && (
        <Notice
          tone="caution"
          text={t('Your goal isn’t saved yet. Cobblehop keeps trying.')}
          isAnnounced
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepButton: { backgroundColor: colors.raised },
  value: { flex: 1 },
});
