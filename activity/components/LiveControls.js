import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useAccount, useRecorder } from '../../services/hooks/context.js';
import { countRemainingStops } from '../../services/guide/outing.js';
import { useOuting } from '../../services/hooks/guide.js';
import { Button } from '../../ui/Button.js';
import { ButtonRow } from '../../ui/ButtonRow.js';
import { Dialog } from '../../ui/Dialog.js';
import { colors, modes } from '../../ui/theme.js';

/** `reason` is 'cycled' or 'ran'. `onChoose` receives the mode to score. */
function RideOfferDialog({ reason, onChoose, onDismiss }) {
  return (
    <Dialog
      icon={modes.bike.icon}
      title={reason === 'ran' ? t('Were you running?') : t('Were you cycling?')}
      text={
        reason === 'ran'
          ? t(
              'Much of this is too fast for a walk. It can count as a ride, which earns half as much for the distance.',
            )
          : t('This was recorded as a walk, but most of it is too fast to count as one.')
      }
      actions={[
        {
          title: t('Score it as a ride'),
          icon: modes.bike.icon,
          onPress: () => onChoose('bike'),
        },
        {
          title: t('Keep it as a walk'),
          icon: modes.walk.icon,
          variant: 'secondary',
          onPress: () => onChoose('walk'),
        },
      ]}
      dismissTitle={null}
      onDismiss={onDismiss}
    />
  );
}

export function LiveControls({ activityId, mode }) {
  const navigation = useNavigation();
  const { recorder, discoveries, uiEvents } = useAccount();
  const isPaused = useRecorder((state) => state.status === 'paused' || state.isInterrupted);
  const remainingStopCount = countRemainingStops(useOuting());
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  function showFailure(error) {
    // A toast is not visible below an open dialog.
    closeDialog();
    const text = formatError(error, t('That didn’t work. Your recording is safe, so try again.'));
    uiEvents.showToast(text, 'danger');
  }

  /** Without a `confirmedMode`, a walk that was cycled or run opens the dialog that asks for one. */
  async function finishActivity(confirmedMode) {
    const rideOfferReason = !confirmedMode && (await recorder.findRideOfferReason());
    if (rideOfferReason) {
      setOpenDialog(rideOfferReason);
      return;
    }
    closeDialog();
    await recorder.finishActivity({ mode: confirmedMode });
  }

  const finishMutation = useMutation({ mutationFn: finishActivity, onError: showFailure });
  const discardMutation = useMutation({
    mutationFn: recorder.discardActivity,
    onSuccess: () => navigation.goBack(),
    onError: showFailure,
  });

  // An activity with a discovery must be finished, because its upload settles the discovery.
  const canDiscard = isPaused && discoveries.listForActivity(activityId).length === 0;

  return (
    <>
      <ButtonRow>
        {isPaused ? (
          <Button
            title={t('Resume')}
            icon="play-arrow"
            variant="go"
            onPress={recorder.resumeActivity}
          />
        ) : (
          <Button
            title={t('Pause')}
            icon="pause"
            variant="secondary"
            onPress={recorder.pauseActivity}
          />
        )}
        <Button
          title={t('Finish')}
          icon="flag"
          isLoading={finishMutation.isPending}
          onPress={remainingStopCount > 0 ? () => setOpenDialog('finish') : finishMutation.mutate}
        />
      </ButtonRow>
      {canDiscard && (
        <Button
          title={t('Discard')}
          icon="delete-outline"
          variant="danger"
          isCompact
          onPress={() => setOpenDialog('discard')}
        />
      )}

      {openDialog === 'finish' && (
        <Dialog
          icon="flag"
          title={t('Finish your outing?')}
          text={t(
            '{count, plural, one {# stop is} other {# stops are}} left. What you’ve done so far counts.',
            { count: remainingStopCount },
          )}
          actions={[{ title: t('Finish outing'), icon: 'flag', onPress: finishMutation.mutate }]}
          dismissTitle={t('Keep going')}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'discard' && canDiscard && (
        <Dialog
          icon="delete-outline"
          iconColor={colors.dangerText}
          title={mode === 'bike' ? t('Discard this ride?') : t('Discard this walk?')}
          text={t('Its route is deleted and it earns no points. This can’t be undone.')}
          actions={[
            {
              title: mode === 'bike' ? t('Discard ride') : t('Discard walk'),
              variant: 'danger',
              onPress: discardMutation.mutate,
            },
          ]}
          dismissTitle={t('Keep it')}
          onDismiss={closeDialog}
        />
      )}
      {['cycled', 'ran'].includes(openDialog) && (
        <RideOfferDialog
          reason={openDialog}
          onChoose={finishMutation.mutate}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
