import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { formatError } from '../../i18n/format.js';
import { useAccount } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { Dialog } from '../../ui/Dialog.js';
import { ListRow } from '../../ui/ListRow.js';
import { Spinner } from '../../ui/Spinner.js';
import { colors, modes } from '../../ui/theme.js';
import { buildGpxFile } from '../gpx.js';

function ExportRow({ activity }) {
  const { history, drivers, uiEvents } = useAccount();
  const gpxExport = useMutation({
    async mutationFn() {
      const fixes = await history.fetchTrack(activity.id);
      await drivers.sharing.shareFile(buildGpxFile(activity, fixes));
    },
    onError(error) {
      const message = formatError(error, 'The file couldn’t be shared. Try again.');
      uiEvents.showToast(message, 'danger');
    },
  });

  return (
    <ListRow
      icon="ios-share"
      title="Export as GPX"
      subtitle="A file for other map and fitness apps"
      trailing={gpxExport.isPending && <Spinner />}
      hasChevron={false}
      disabled={gpxExport.isPending}
      onPress={() => gpxExport.mutate()}
    />
  );
}

function DeleteTrackDialog({ activity, onDismiss }) {
  const { history, uiEvents } = useAccount();
  const deletion = useMutation({
    mutationFn: () => history.deleteTrack(activity.id),
    onSuccess: () => uiEvents.showToast('Track deleted. Your points stay.', 'success'),
  });

  return (
    <Dialog
      icon="delete-outline"
      iconColor={colors.dangerText}
      title="Delete this track?"
      text={`The map of this ${modes[activity.mode].noun} will be gone for good. Your points, distance and discoveries stay.`}
      errorText={deletion.error?.message}
      actions={[
        {
          title: 'Delete track',
          variant: 'danger',
          isLoading: deletion.isPending,
          onPress: deletion.mutate,
        },
      ]}
      dismissTitle="Keep it"
      onDismiss={onDismiss}
    />
  );
}

/** Export and deletion of an uploaded track. Mount it only while `activity.hasTrack` is true. */
export function TrackActionsCard({ activity }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card title="Your track" isList>
      {activity.stretches.length > 0 && <ExportRow activity={activity} />}
      <ListRow
        icon="delete-outline"
        iconColor={colors.dangerText}
        title="Delete the track"
        subtitle="Your points stay"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteTrackDialog activity={activity} onDismiss={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}
