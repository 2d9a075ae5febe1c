import { t } from '../../i18n/index.js';
import { useProfile } from '../../services/hooks/context.js';
import { Screen } from '../../ui/Screen.js';
import { BadgeGrid } from '../components/BadgeGrid.js';
import { CollectionBadges } from '../components/CollectionBadges.js';
import { SectionHeader } from '../components/SectionHeader.js';
import { useBadges } from '../hooks/useBadges.js';

function BadgeSection({ title, badges }) {
  if (badges.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={String(badges.length)} />
      <BadgeGrid badges={badges} />
    </>
  );
}

export function BadgesScreen() {
  const profile = useProfile();
  const { earned, locked } = useBadges();
  return (
    <Screen title={t('Badges')}>
      <BadgeSection title={t('Earned')} badges={earned} />
      <CollectionBadges collectionBadges={profile.collectionBadges} />
      <BadgeSection title={t('Still to earn')} badges={locked} />
    </Screen>
  );
}
