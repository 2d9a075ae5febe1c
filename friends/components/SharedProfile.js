import { formatBadgeTitle } from '../../i18n/badges.js';
import { t } from '../../i18n/index.js';
import { getBadgeColor } from '../../ui/getBadgeColor.js';
import { StyleSheet, View } from 'react-native';

import { BADGES } from '../../functions/game/badges.js';
import { formatDayCount, formatNumber } from '../../i18n/format.js';
import { useUnits } from '../../services/hooks/context.js';
import { Avatar } from '../../ui/Avatar.js';
import { Card } from '../../ui/Card.js';
import { IconTile } from '../../ui/IconTile.js';
import { Stat } from '../../ui/Stat.js';
import { FittedText } from '../../ui/FittedText.js';
import { Tag } from '../../ui/Tag.js';
import { Text } from '../../ui/Text.js';
import { space } from '../../ui/theme.js';
import { useHasLargeText } from '../../ui/useHasLargeText.js';

function BadgesCard({ badgeIds }) {
  const hasLargeText = useHasLargeText();
  const badges = BADGES.filter(({ id }) => badgeIds.includes(id));
  return (
    <Card title={t('Badges')}>
      {badges.length === 0 ? (
        <Text color="muted">{t('None earned yet.')}</Text>
      ) : (
        <View style={styles.grid}>
          {badges.map((badge) => (
            <View key={badge.id} style={[styles.badgeCell, hasLargeText && styles.fullWidth]}>
              <IconTile icon={badge.icon} color={getBadgeColor(badge)} size={48} />
              <Text variant="caption" isCentered>
                {formatBadgeTitle(badge)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

function StatisticsCard({ stats }) {
  const units = useUnits();
  const statProps = [
    { label: t('Total points'), value: formatNumber(stats.totalPoints), color: 'points' },
    { label: t('Discoveries'), value: formatNumber(stats.discoveries) },
    { label: t('Walked'), ...units.getDistanceStat(stats.walkM) },
    { label: t('Cycled'), ...units.getDistanceStat(stats.bikeM) },
    { label: t('Streak'), value: formatDayCount(stats.streakDays) },
    { label: t('Longest streak'), value: formatDayCount(stats.bestStreak) },
  ];

  return (
    <Card title={t('Statistics')}>
      <View style={styles.grid}>
        {statProps.map((props) => (
          <View key={props.label} style={styles.statCell}>
            <Stat {...props} />
          </View>
        ))}
      </View>
    </Card>
  );
}

/** Renders the output of `buildSharedProfile`, for a friend and for the Privacy preview. */
export function SharedProfile({ sharedProfile }) {
  const { displayName, level, badgeIds, stats } = sharedProfile;
  return (
    <>
      <Card style={styles.identity}>
        <Avatar displayName={displayName} size={72} />
        <FittedText role="heading" aria-level={2} variant="title" isCentered style={styles.name}>
          {displayName}
        </FittedText>
        <Tag title={t('Level {level}', { level })} icon="military-tech" color="link" />
      </Card>
      {badgeIds && <BadgesCard badgeIds={badgeIds} />}
      {stats && <StatisticsCard stats={stats} />}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.tight, paddingVertical: space.wide },
  name: { alignSelf: 'stretch' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.pad },
  badgeCell: {
    width: '33%',
    alignItems: 'center',
    gap: space.hair,
    paddingHorizontal: space.hair,
  },
  fullWidth: { width: '100%' },
  statCell: { minWidth: '50%', paddingRight: space.tight },
});
