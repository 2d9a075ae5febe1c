import { formatBadgeRule, formatBadgeTitle } from '../../i18n/badges.js';
import { formatCollectionTitle } from '../../i18n/collections.js';
import { t } from '../../i18n/index.js';
import { getBadgeColor } from '../../ui/getBadgeColor.js';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { BADGES } from '../../functions/game/badges.js';
import { useAccount, useIsAppActive, useUnits } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { colors } from '../../ui/theme.js';

function useMarkAchievementSeen(activityId) {
  const { store, markSeen } = useAccount().unseenAchievements;
  const isUnseen = useStore(store, ({ achievements }) =>
    achievements.some((achievement) => achievement.activityId === activityId),
  );
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isUnseen && isAppActive) markSeen(activityId);
  }, [isUnseen, isAppActive, markSeen, activityId]);
}

/** The level, badges and daily goal that an activity completed, if any. */
export function AchievementsCard({ activity }) {
  const units = useUnits();
  useMarkAchievementSeen(activity.id);
  const badges = BADGES.filter(({ id }) => activity.newBadges.includes(id));
  const { newCollectionBadges = [] } = activity;
  const hasMetGoal = activity.lines.some(({ kind }) => kind === 'goal');
  if (!activity.newLevel && !hasMetGoal && badges.length + newCollectionBadges.length === 0)
    return null;

  return (
    <Card title={t('Well done!')} isList style={styles.card}>
      {activity.newLevel ? (
        <ListRow
          icon="military-tech"
          title={t('You reached level {level}', { level: activity.newLevel })}
        />
      ) : null}
      {hasMetGoal && (
        <ListRow
          icon="track-changes"
          iconColor={colors.goText}
          title={t('Daily goal met')}
          subtitle={t('{distance} in a day', {
            distance: units.formatRequiredDistance(activity.goalKm * 1000),
          })}
        />
      )}
      {badges.map((badge) => (
        <ListRow
          key={badge.id}
          icon={badge.icon}
          iconColor={getBadgeColor(badge)}
          title={t('New badge: {title}', { title: formatBadgeTitle(badge) })}
          subtitle={formatBadgeRule(badge, units)}
        />
      ))}
      {newCollectionBadges.map(({ id, theme }) => (
        <ListRow
          key={id}
          icon="workspace-premium"
          iconColor={colors.goText}
          title={t('New badge: {title}', { title: formatCollectionTitle(theme) })}
          subtitle={t('You completed this collection')}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.go },
});
