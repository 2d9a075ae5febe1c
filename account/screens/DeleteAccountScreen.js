import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { t } from '../../i18n/index.js';
import { useProfile, useServices } from '../../services/hooks/context.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { DestructiveDialog } from '../../ui/DestructiveDialog.js';
import { ListRow } from '../../ui/ListRow.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { Screen } from '../../ui/Screen.js';
import { Spinner } from '../../ui/Spinner.js';
import { colors } from '../../ui/theme.js';
import { AccountContentRows } from '../components/AccountContentRows.js';
import { ReauthenticationCard } from '../components/ReauthenticationCard.js';
import { useAuthUser } from '../hooks/useAuthUser.js';

function ConfirmDeletionDialog({ reauthentication, onDismiss }) {
  const { session } = useServices();
  const deletion = useMutation({
    mutationFn: () => session.deletion.requestDeletion(reauthentication),
  });

  return (
    <DestructiveDialog
      icon="delete-forever"
      title={t('Delete your account?')}
      text={t('This can’t be undone.')}
      confirmTitle={t('Delete for good')}
      mutation={deletion}
      dismissTitle={t('Keep my account')}
      onDismiss={onDismiss}
    />
  );
}

/** Also opens before the account has a profile. */
export function DeleteAccountScreen({ navigation }) {
  const user = useAuthUser();
  const hasProfile = Boolean(useProfile());
  const [reauthentication, setReauthentication] = useState(null);

  return (
    <Screen title={t('Delete account')}>
      <OfflineNotice text={t('You’re offline. Connect to delete your account.')} />
      {hasProfile && (
        <Card title={t('What you’ll lose')} isList>
          <AccountContentRows iconColor={colors.dangerText} />
          <ListRow
            icon="phonelink-erase"
            iconColor={colors.dangerText}
            title={t('The copy on this phone')}
            subtitle={t('Also what’s recording or waiting to upload')}
          />
        </Card>
      )}
      {user ? (
        <ReauthenticationCard user={user} onReauthenticated={setReauthentication} />
      ) : (
        <Spinner size="large" />
      )}
      {hasProfile && (
        <Button
          title={t('Export my data first')}
          variant="link"
          isCompact
          onPress={() => navigation.navigate('ExportData')}
        />
      )}
      {reauthentication && (
        <ConfirmDeletionDialog
          reauthentication={reauthentication}
          onDismiss={() => setReauthentication(null)}
        />
      )}
    </Screen>
  );
}
