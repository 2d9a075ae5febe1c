import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { t } from '../../i18n/index.js';
import { logErrorAs } from '../../services/diagnostics/log.js';
import { useServices } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { Notice } from '../../ui/Notice.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { Screen } from '../../ui/Screen.js';
import { Spinner } from '../../ui/Spinner.js';
import { ChangeEmailDialog } from '../components/ChangeEmailDialog.js';
import { ChangePasswordDialog } from '../components/ChangePasswordDialog.js';
import { EmailCard } from '../components/EmailCard.js';
import { useAuthUser } from '../hooks/useAuthUser.js';

function CredentialControls({ user }) {
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <EmailCard user={user} />
      <Card isList>
        <ListRow
          icon="alternate-email"
          title={t('Change e-mail address')}
          hasChevron={false}
          onPress={() => setOpenDialog('email')}
        />
        <ListRow
          icon="password"
          title={t('Change password')}
          hasChevron={false}
          onPress={() => setOpenDialog('password')}
        />
      </Card>
      {openDialog === 'email' && (
        <ChangeEmailDialog currentEmail={user.email} onDismiss={closeDialog} />
      )}
      {openDialog === 'password' && <ChangePasswordDialog onDismiss={closeDialog} />}
    </>
  );
}

/** There is no user before Auth responds, or when the session was revoked during a recording. */
function MissingUserState() {
  const isRevoked = useStore(useServices().session.revocationStore, (state) => state.isRevoked);
  if (!isRevoked) return <Spinner size="large" />;
  return (
    <Notice
      icon="lock-reset"
      text={t(
        'Your route is still being recorded. Sign in again after you finish to get your points.',
      )}
    />
  );
}

export function CredentialsScreen() {
  const { session, connectivity } = useServices();
  const user = useAuthUser();

  useEffect(() => {
    const reloadUser = () =>
      session.credentials.reloadUser().catch(logErrorAs('user-reload-failed'));
    reloadUser();
    // Also fires on the return from the mail app.
    return connectivity.onRetryTrigger(reloadUser);
  }, [session, connectivity]);

  return (
    <Screen title={t('E-mail and password')}>
      <OfflineNotice text={t('You’re offline. These changes need a connection.')} />
      {user ? <CredentialControls user={user} /> : <MissingUserState />}
    </Screen>
  );
}
