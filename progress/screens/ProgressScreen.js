import { t } from '../../i18n/index.js';
import { useUploadQueue } from '../../services/hooks/context.js';
import { useToday } from '../../services/hooks/time.js';
import { isPendingUpload } from '../../services/platform/uploadQueue.js';
import { Card } from '../../ui/Card.js';
import { Notice } from '../../ui/Notice.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { BadgeGrid } from '../components/BadgeGrid.js';
import { ChallengesCard } from '../components/ChallengesCard.js';
import { GoalCard } from '../components/GoalCard.js';
import { GroundRow } from '../components/GroundRow.js';
import { LevelCard } from '../components/LevelCard.js';
import { NoRoutesState } from '../components/NoRoutesState.js';
import { RouteRow } from '../components/RouteRow.js';
import { SectionHeader } from '../components/SectionHeader.js';
import { StreakRow } from '../components/StreakRow.js';
import { WeekCard } from '../components/WeekCard.js';
import { useBadges } from '../hooks/useBadges.js';
import { useRecentRoutes } from '../hooks/useRouteHistory.js';

const PREVIEW_COUNT = 3;

function SyncNotice() {
  const pendingCount = useUploadQueue(
    ({ items }) => items.filter((item) => item.kind === 'activity' && isPendingUpload(item)).length,
  );
  if (pendingCount === 0) return <OfflineNotice />;
  return (
    <Notice
      icon="cloud-upload"
      text={t(
        '{count, plural, one {# route is} other {# routes are}} waiting to upload, so these figures are provisional.',
        { count: pendingCount },
      )}
    />
  );
}

/** The newest badges, followed by the locked ones that are closest to completion. */
function BadgesPreview({ onSeeAll }) {
  const { earned, locked } = useBadges();
  return (
    <>
      <SectionHeader
        title={t('Badges')}
        detail={t('{value} of {total}', {
          value: earned.length,
          total: earned.length + locked.length,
        })}
        seeAllLabel={t('See all badges')}
        onSeeAll={onSeeAll}
      />
      <BadgeGrid badges={[...earned.slice(0, PREVIEW_COUNT), ...locked.slice(0, PREVIEW_COUNT)]} />
    </>
  );
}

function RoutesPreview({ onSeeAll }) {
  const query = useRecentRoutes();

  function renderRoutes(activities) {
    if (activities.length === 0)
      return (
        <Card>
          <NoRoutesState />
        </Card>
      );
    return activities
      .slice(0, PREVIEW_COUNT)
      .map((activity) => <RouteRow key={activity.id} activity={activity} />);
  }

  return (
    <>
      <SectionHeader
        title={t('Routes')}
        seeAllLabel={t('See all routes')}
        onSeeAll={query.data?.length > PREVIEW_COUNT ? onSeeAll : undefined}
      />
      <QueryBoundary
        query={query}
        offlineText={t('Your routes will load when you’re back online.')}
      >
        {renderRoutes}
      </QueryBoundary>
    </>
  );
}

export function ProgressScreen({ navigation }) {
  const today = useToday();
  return (
    <Screen title={t('Progress')} hasBackButton={false}>
      <SyncNotice />
      <GoalCard today={today} />
      <Card isList>
        <StreakRow onPress={() => navigation.navigate('Streak')} />
        <GroundRow onPress={() => navigation.navigate('Ground')} />
      </Card>
      <ChallengesCard today={today} />
      <LevelCard />
      <WeekCard today={today} />
      <RoutesPreview onSeeAll={() => navigation.navigate('RouteHistory')} />
      <BadgesPreview onSeeAll={() => navigation.navigate('Badges')} />
    </Screen>
  );
}
