import { useMutation } from '@tanstack/react-query';

import { DAY_MS, MAX_UPLOAD_AGE_MS } from '../../functions/game/rules.js';
import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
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
      title={t('Sign out?')}
      text={
        hasUnsentData
          ? t(
              'Anything not yet uploaded stays on this phone. Sign in here within {days, plural, one {# day} other {# days}} of a walk and it still counts.',
              { days: MAX_UPLOAD_AGE_MS / DAY_MS },
            )
          : t('You’ll need a connection to sign in again.')
      }
      errorText={formatError(signOut.error)}
      actions={[
        {
          title: recordingMode ? t('Finish and sign out') : t('Sign out'),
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
          text={
            recordingMode === 'bike'
              ? t('Your ride is still recording. Signing out finishes it.')
              : t('Your walk is still recording. Signing out finishes it.')
          }
        />
      )}
      {pendingCount > 0 && (
        <Notice
          tone="caution"
          icon="cloud-upload"
          text={t('{count, plural, one {# item is} other {# items are}} waiting to upload.', {
            count: pendingCount,
          })}
        />
      )}
    </Dialog>
  );
}
