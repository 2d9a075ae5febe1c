import { useState } from 'react';

import { t } from '../../i18n/index.js';
import { useAccount } from '../../services/hooks/context.js';
import { useDialogMutation } from '../../services/hooks/useDialogMutation.js';
import { Card } from '../../ui/Card.js';
import { DestructiveDialog } from '../../ui/DestructiveDialog.js';
import { ListRow } from '../../ui/ListRow.js';
import { Notice } from '../../ui/Notice.js';
import { Spinner } from '../../ui/Spinner.js';
import { colors } from '../../ui/theme.js';
import { useGpxExport } from '../hooks/useGpxExport.js';

function ExportRow({ activity }) {
  const { history } = useAccount();
  const gpxExport = useGpxExport(activity, () => history.fetchTrack(activity.id));

  return (
    <ListRow
      icon="ios-share"
      title={t('Export as GPX')}
      subtitle={t('A file for other map and fitness apps')}
      trailing={gpxExport.isPending && <Spinner />}
      hasChevron={false}
      disabled={gpxExport.isPending}
      onPress={() => gpxExport.mutate()}
    />
  );
}

function DeleteTrackDialog({ activity, onDismiss }) {
  const { history, uiEvents } = useAccount();
  const deletion = useDialogMutation({
    mutationKey: ['delete-track', activity.id],
    mutationFn: () => history.deleteTrack(activity.id),
    title: t('Delete track'),
    onSuccess: () => uiEvents.showToast(t('Track deleted. Your points stay.'), 'success'),
  });

  return (
    <DestructiveDialog
      title={t('Delete this track?')}
      text={t(
        '{mode, select, bike {The map of this ride} other {The map of this walk}} will be gone for good. Your points, distance and discoveries stay.',
        { mode: activity.mode },
      )}
      confirmTitle={t('Delete track')}
      mutation={deletion}
      dismissTitle={t('Keep it')}
      onDismiss={onDismiss}
    >
      <Notice
        icon="hive"
        text={t(
          'The cobbles it turned over stay too, and show roughly where you went. You can clear them all in Progress, under Explored ground.',
        )}
      />
    </DestructiveDialog>
  );
}

/** Export and deletion of an uploaded track. Mount it only while `activity.hasTrack` is true. */
export function TrackActionsCard({ activity }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card title={t('Your track')} isList>
      {activity.stretches.length > 0 && <ExportRow activity={activity} />}
      <ListRow
        icon="delete-outline"
        iconColor={colors.dangerText}
        title={t('Delete the track')}
        subtitle={t('Your points stay')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteTrackDialog activity={activity} onDismiss={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}
