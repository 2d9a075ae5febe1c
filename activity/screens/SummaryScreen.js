import { t } from '../../i18n/index.js';
import { logErrorAs } from '../../services/diagnostics/log.js';
import { useEffect } from 'react';

import { formatDateTime } from '../../i18n/format.js';
import { useAccount } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Notice } from '../../ui/Notice.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { AchievementsCard } from '../components/AchievementsCard.js';
import { GainsCard } from '../components/GainsCard.js';
import { NearbyRewardCard } from '../components/NearbyRewardCard.js';
import { PointLinesCard } from '../components/PointLinesCard.js';
import { RouteMap } from '../components/RouteMap.js';
import { ScoreCard } from '../components/ScoreCard.js';
import { ShareOutingButton } from '../components/ShareOutingButton.js';
import { TrackActionsCard } from '../components/TrackActionsCard.js';
import { UncountedCard } from '../components/UncountedCard.js';
import { useActivity } from '../hooks/useActivity.js';

// A provisional activity has no `hasTrack` field, and one recorded without fixes has no stretches.
const isTrackDeleted = ({ hasTrack, stretches }) => hasTrack === false && stretches.length > 0;

function SummaryContent({ activity, queueItem, onExpandMap }) {
  if (!activity)
    return (
      <EmptyState
        icon="route"
        title={t('Nothing to show')}
        text={t('This walk or ride isn’t in your history.')}
      />
    );
  return (
    <>
      <ScoreCard activity={activity} queueItem={queueItem} />
      <AchievementsCard activity={activity} />
      <RouteMap key={activity.id} activity={activity} onExpand={onExpandMap} />
      {isTrackDeleted(activity) && (
        <Notice icon="location-off" text={t('You deleted this track, so it has no map.')} />
      )}
      {!queueItem?.refusalReason && <GainsCard activity={activity} />}
      {!queueItem?.refusalReason && <PointLinesCard activity={activity} />}
      <UncountedCard activity={activity} />
      {!queueItem && <NearbyRewardCard activity={activity} />}
      {activity.hasTrack && <TrackActionsCard activity={activity} />}
    </>
  );
}

export function SummaryScreen({ navigation, route }) {
  const { activityId } = route.params;
  const { uploadQueue } = useAccount();
  const { query, queueItem } = useActivity(activityId);
  const activity = query.data;

  // The server has stored a rejected activity, so its queue item is obsolete once it was displayed.
  const hasShownRejection = activity?.state === 'rejected' && Boolean(queueItem?.refusalReason);
  useEffect(() => {
    if (hasShownRejection)
      uploadQueue.removeItem(activityId).catch(logErrorAs('upload-removal-failed'));
  }, [hasShownRejection, uploadQueue, activityId]);

  return (
    <Screen
      title={
        activity
          ? t('{mode, select, bike {Your ride} other {Your walk}}', { mode: activity.mode })
          : t('Summary')
      }
      headerRight={
        activity && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
            {formatDateTime(activity.startedAt)}
          </Text>
        )
      }
      footer={
        <ButtonRow>
          {activity?.points > 0 && !queueItem?.refusalReason && (
            <ShareOutingButton activity={activity} />
          )}
          <Button title={t('Done')} onPress={navigation.goBack} />
        </ButtonRow>
      }
    >
      <QueryBoundary query={query}>
        {() => (
          <SummaryContent
            activity={activity}
            queueItem={queueItem}
            onExpandMap={() => navigation.navigate('Route', { activityId })}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
