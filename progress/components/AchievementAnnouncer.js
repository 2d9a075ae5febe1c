import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { t } from '../../i18n/index.js';
import { useAccount, useIsAppActive } from '../../services/hooks/context.js';
import { Dialog } from '../../ui/Dialog.js';
import { Notice } from '../../ui/Notice.js';

const formatNewBadges = (count) =>
  t(
    '{count, plural, one {You earned a new badge. See it in Progress.} other {You earned # new badges. See them in Progress.}}',
    { count },
  );

/** Announces what a late upload earned: a level in a dialog, and badges alone in a toast. */
export function AchievementAnnouncer() {
  const { unseenAchievements, uiEvents } = useAccount();
  const achievements = useStore(unseenAchievements.store, (state) => state.achievements);
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const level = Math.max(0, ...achievements.map((achievement) => achievement.level ?? 0));
  const badgeCount = achievements.reduce((sum, achievement) => sum + achievement.badgeCount, 0);

  useEffect(() => {
    if (!isVisible || level > 0 || badgeCount === 0) return;
    uiEvents.showToast(formatNewBadges(badgeCount), 'success');
    unseenAchievements.markAllSeen();
  }, [isVisible, level, badgeCount, uiEvents, unseenAchievements]);

  if (!isVisible || level === 0) return null;
  return (
    <Dialog
      icon="military-tech"
      title={t('You reached level {level}', { level })}
      text={t('A route that was waiting has now been scored.')}
      actions={[{ title: t('Continue'), onPress: unseenAchievements.markAllSeen }]}
      dismissTitle={null}
      onDismiss={unseenAchievements.markAllSeen}
    >
      {badgeCount > 0 && (
        <Notice tone="success" icon="workspace-premium" text={formatNewBadges(badgeCount)} />
      )}
    </Dialog>
  );
}
