import { StyleSheet, View } from 'react-native';

import { settledPoints } from '../../functions/game/levels.js';
import { formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { Card } from '../../ui/Card.js';
import { IconTile } from '../../ui/IconTile.js';
import { Row } from '../../ui/Row.js';
import { Text } from '../../ui/Text.js';
import { colors, tint } from '../../ui/theme.js';

export function BalanceCard({ profile }) {
  const heldPoints = profile.totalPoints - settledPoints(profile);
  return (
    <Card style={styles.card}>
      <Row
        accessible
        role="group"
        aria-label={t('{points, plural, one {# point} other {# points}} to spend', {
          points: profile.spendablePoints,
        })}
      >
        <View style={styles.figure}>
          <Text variant="label" color="muted">
            {t('Points to spend')}
          </Text>
          <Text variant="hero" color="points">
            {formatNumber(profile.spendablePoints)}
          </Text>
        </View>
        <IconTile icon="stars" color={colors.points} size={56} />
      </Row>
      {heldPoints > 0 && (
        <Text variant="caption" color="muted">
          {t(
            '{points, plural, one {# point} other {# points}} from discoveries will be ready to spend once your walk or ride is finished and scored.',
            { points: heldPoints },
          )}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tint(colors.points), backgroundColor: tint(colors.points) },
  figure: { flex: 1 },
});
