import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { t } from '../../i18n/index.js';
import { useServices } from '../../services/hooks/context.js';
import { DestructiveDialog } from '../../ui/DestructiveDialog.js';
import { Notice } from '../../ui/Notice.js';

function DeleteUnsentDialog({ onDismiss }) {
  const { session } = useServices();
  const deletion = useMutation({ mutationFn: session.deleteUnsentData, onSuccess: onDismiss });
  return (
    <DestructiveDialog
      title={t('Remove what wasn’t uploaded?')}
      text={t(
        'These routes and photos exist only on this phone, and will earn no points. This can’t be undone.',
      )}
      confirmTitle={t('Remove for good')}
      mutation={deletion}
      onDismiss={onDismiss}
    />
  );
}

function describeRevocation(pendingChange) {
  if (!pendingChange)
    return t('You were signed out because your password or account was changed somewhere else.');
  return pendingChange.newEmail
    ? t(
        'If you’ve opened the link, sign in with your new address. Everything on this phone is still here.',
      )
    : t('Sign in with your new password. Everything on this phone is still here.');
}

function RevocationNotice({ pendingChange }) {
  return (
    <Notice
      tone={pendingChange ? 'info' : 'caution'}
      icon="lock-reset"
      text={describeRevocation(pendingChange)}
      isAnnounced
    />
  );
}

/** Says why the user is signed out, and what is left on the phone. */
export function SignedOutNotices() {
  const { session } = useServices();
  const isRevoked = useStore(session.revocationStore, (state) => state.isRevoked);
  const unsentCount = useStore(session.store, (state) => state.unsentCount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {isRevoked && <RevocationNotice pendingChange={session.credentials.getPendingChange()} />}
      {unsentCount > 0 && (
        <Notice
          icon="cloud-upload"
          text={t(
            '{count, plural, one {# route or photo uploads when its owner signs in here.} other {# routes or photos upload when their owner signs in here.}}',
            { count: unsentCount },
          )}
          actionTitle={t('Remove from this phone')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && <DeleteUnsentDialog onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
