import { t } from '../../i18n/index.js';
import { StyleSheet, View } from 'react-native';

import { CHALLENGES_PER_WEEK } from '../../functions/game/challenges.js';
import { formatNumber, formatPoints } from '../../i18n/format.js';
import { Avatar } from '../../ui/Avatar.js';
import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { Text } from '../../ui/Text.js';
import { colors, radius, space, tint } from '../../ui/theme.js';
import { useHasLargeText } from '../../ui/useHasLargeText.js';

/** `entry` comes from `rankEntries`. */
export function LeaderboardRow({ entry, isOwnEntry, onPress }) {
  const { rank, displayName, level, points, metChallengeCount } = entry;
  const hasPoints = points > 0;
  const isStacked = useHasLargeText();
  const pointsText = (
    <Text
      aria-label={formatPoints(points)}
      variant="section"
      color={hasPoints ? 'points' : 'muted'}
      style={styles.points}
    >
      {formatNumber(points)}
    </Text>
  );

  return (
    <Card onPress={onPress} style={[styles.row, isOwnEntry && styles.ownRow]}>
      <Text
        aria-label={t('Rank {rank}', { rank })}
        variant="strong"
        color={rank === 1 ? 'text' : 'muted'}
        isCentered
        style={styles.rank}
      >
        {rank}
      </Text>
      <View>
        <Avatar displayName={displayName} />
        {rank === 1 && hasPoints && (
          <View style={styles.trophy}>
            <Icon name="emoji-events" size={13} color={colors.ink} />
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={isStacked ? 2 : 1}>
          {displayName}
        </Text>
        <Text variant="caption" color={isOwnEntry ? 'link' : 'muted'}>
          {isOwnEntry ? t('You · Level {level}', { level }) : t('Level {level}', { level })}
        </Text>
        {metChallengeCount !== undefined && (
          <Text
            variant="caption"
            color={metChallengeCount === CHALLENGES_PER_WEEK ? 'goText' : 'muted'}
          >
            {t('{count, number} of {total, plural, one {# challenge} other {# challenges}}', {
              count: metChallengeCount,
              total: CHALLENGES_PER_WEEK,
            })}
          </Text>
        )}
        {isStacked && pointsText}
      </View>
      {!isStacked && pointsText}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingLeft: 10,
  },
  ownRow: { borderColor: colors.action, backgroundColor: tint(colors.action) },
  rank: { minWidth: 22, fontVariant: ['tabular-nums'] },
  trophy: {
    position: 'absolute',
    right: -space.hair,
    bottom: -2,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
  texts: { flex: 1 },
  points: { fontVariant: ['tabular-nums'] },
});
