import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { GOAL_BONUS } from '../../functions/game/rules.js';
import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useIsOnline, useProfile, useUnits } from '../../services/hooks/context.js';
import { useProfileFieldMutation } from '../../services/hooks/serverData.js';
import { IconButton } from '../../ui/IconButton.js';
import { Notice } from '../../ui/Notice.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { findAdjacentGoals, formatGoal } from '../goalSteps.js';

export function DailyGoalStepper() {
  const savedGoalKm = useProfile().dailyGoalKm;
  const units = useUnits();
  const isOnline = useIsOnline();

  const goalUpdate = useProfileFieldMutation('dailyGoalKm');
  const goalKm = goalUpdate.isPending ? goalUpdate.variables : savedGoalKm;
  const { lowerGoalKm, higherGoalKm } = findAdjacentGoals(goalKm, units);

  function changeGoal(nextGoalKm) {
    goalUpdate.mutate(nextGoalKm);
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
            {isOnline
              ? t('Earns {points, plural, one {# bonus point} other {# bonus points}}', {
                  points: GOAL_BONUS,
                })
              : t('Connect to change it')}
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
      {goalUpdate.isError && (
        <Notice
          tone="danger"
          text={t('Your goal wasn’t saved. {explanation}', {
            explanation: formatError(goalUpdate.error),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepButton: { backgroundColor: colors.raised },
  value: { flex: 1 },
});
