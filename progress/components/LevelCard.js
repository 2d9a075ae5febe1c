import { StyleSheet } from 'react-native';

import { pointsForLevel, settledPoints } from '../../functions/game/levels.js';
import { formatPoints } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useProfile } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { ProgressBar } from '../../ui/ProgressBar.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { colors, space } from '../../ui/theme.js';

export function LevelCard() {
  const profile = useProfile();
  const { level, totalPoints } = profile;
  const points = settledPoints(profile);
  const heldPoints = totalPoints - points;
  const levelThreshold = pointsForLevel(level);
  const nextThreshold = pointsForLevel(level + 1);

  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping gap={space.hair}>
        <Text role="heading" aria-level={2} variant="section">
          {t('Level {level}', { level })}
        </Text>
        <Text variant="strong" color="points">
          {formatPoints(totalPoints)}
        </Text>
      </Row>
      <ProgressBar
        label={t('Progress to level {level}', { level: level + 1 })}
        fraction={(points - levelThreshold) / (nextThreshold - levelThreshold)}
        color={colors.points}
      />
      <Text variant="caption" color="muted">
        {t('{points, plural, one {# point} other {# points}} to level {level}', {
          points: nextThreshold - points,
          level: level + 1,
        })}
      </Text>
      {heldPoints > 0 && (
        <Text variant="caption" color="muted">
          {t(
            '{points, plural, one {# point} other {# points}} will count once your walk or ride is scored.',
            { points: heldPoints },
          )}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight },
});
