import { useMutation } from '@tanstack/react-query';

import { DAY_MS, MAX_UPLOAD_AGE_MS } from '../../functions/game/rules.js';
import { formatCount } from '../../i18n/format.js';
import { useRecorder, useServices } from '../../services/hooks/context.js';
import { Dialog } from '../../ui/Dialog.js';
import { Notice } from '../../ui/Notice.js';
import { modes } from '../../ui/theme.js';
import { usePendingUploadCount } from '../hooks/usePendingUploadCount.js';

export function SignOutDialog({ onDismiss }) {
  const { session } = useServices();
  const recordingMode = useRecorder((state) => (state.status === 'idle' ? null : state.mode));
  const pendingCount = usePendingUploadCount();
  const signOut = useMutation({ mutationFn: session.signOut });
  const hasUnsentData = Boolean(recordingMode) || pendingCount > 0;

  return (
    <Dialog
      icon="logout"
      title="Sign out?"
      text={
        hasUnsentData
          ? `Anything not yet uploaded stays on this phone. Sign in here within ${MAX_UPLOAD_AGE_MS / DAY_MS} days of a walk and it still counts.`
          : 'You’ll need a connection to sign in again.'
      }
      errorText={signOut.error?.message}
      actions={[
        {
          title: recordingMode ? 'Finish and sign out' : 'Sign out',
          isLoading: signOut.isPending,
          onPress: signOut.mutate,
        },
      ]}
      onDismiss={onDismiss}
    >
      {recordingMode && (
        <Notice
          tone="caution"
          icon={modes[recordingMode].icon}
          text={`Your ${modes[recordingMode].noun} is still recording. Signing out finishes it.`}
        />
      )}
      {pendingCount > 0 && (
        <Notice
          tone="caution"
          icon="cloud-upload"
          text={`${formatCount(pendingCount, 'item is', 'items are')} waiting to upload.`}
        />
      )}
    </Dialog>
  );
}
