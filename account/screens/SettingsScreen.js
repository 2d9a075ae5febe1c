import { t } from '../../i18n/index.js';
import { Avatar } from '../../ui/Avatar.js';
import { useState } from 'react';

import { useAccount, useProfile, useSetting } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { ListRow } from '../../ui/ListRow.js';
import { Screen } from '../../ui/Screen.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { colors } from '../../ui/theme.js';
import { UnsavedPrivacyNotice } from '../../ui/UnsavedPrivacyNotice.js';
import { AlertsCard } from '../components/AlertsCard.js';
import { DailyGoalStepper } from '../components/DailyGoalStepper.js';
import { DiagnosticsRow } from '../components/DiagnosticsRow.js';
import { DisplayNameDialog } from '../components/DisplayNameDialog.js';
import { LanguageRow } from '../components/LanguagePicker.js';
import { SignOutDialog } from '../components/SignOutDialog.js';
import { useAuthUser } from '../hooks/useAuthUser.js';
import { usePendingUploadCount } from '../hooks/usePendingUploadCount.js';

const getUnitOptions = () => [
  { value: 'km', title: t('Kilometres') },
  { value: 'mi', title: t('Miles') },
];

export function SettingsScreen({ navigation }) {
  const { settings } = useAccount();
  const { displayName } = useProfile();
  const user = useAuthUser();
  const units = useSetting('units');
  const pendingCount = usePendingUploadCount();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <Screen title={t('Settings')}>
      <Card isList>
        <ListRow
          leading={<Avatar displayName={displayName} />}
          title={displayName}
          subtitle={t('Change your name')}
          trailing={<Icon name="edit" size={20} color={colors.muted} />}
          hasChevron={false}
          onPress={() => setOpenDialog('display-name')}
        />
        <LanguageRow />
      </Card>
      <Card title={t('Daily goal')}>
        <DailyGoalStepper />
      </Card>
      <Card title={t('Units')}>
        <SegmentedControl
          label={t('Units')}
          options={getUnitOptions()}
          value={units}
          onChange={(value) => settings.setState({ units: value })}
        />
      </Card>
      <AlertsCard />
      <UnsavedPrivacyNotice />
      <Card isList>
        <ListRow
          icon="visibility"
          title={t('Privacy')}
          subtitle={t('What your friends see')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="download-for-offline"
          title={t('Cities')}
          subtitle={t('Save one to explore with no signal')}
          onPress={() => navigation.navigate('Cities')}
        />
        <ListRow
          icon="cloud-upload"
          iconColor={pendingCount > 0 ? colors.caution : colors.link}
          title={t('Uploads')}
          subtitle={
            pendingCount > 0
              ? t('{count, plural, one {# waiting} other {# waiting}}', { count: pendingCount })
              : t('Nothing waiting')
          }
          onPress={() => navigation.navigate('Uploads')}
        />
        <ListRow
          icon="storefront"
          title={t('Check a voucher')}
          subtitle={t('For partner staff')}
          onPress={() => navigation.navigate('VoucherCheck')}
        />
        <ListRow
          icon="info"
          title={t('About')}
          subtitle={t('The game, your data, credits')}
          onPress={() => navigation.navigate('About')}
        />
        <DiagnosticsRow />
      </Card>
      <Card title={t('Account')} isList>
        {user?.providerIds.includes('password') && (
          <ListRow
            icon="alternate-email"
            title={t('E-mail and password')}
            subtitle={user.isEmailVerified ? null : t('Your address isn’t verified yet')}
            onPress={() => navigation.navigate('Credentials')}
          />
        )}
        <ListRow
          icon="file-download"
          title={t('Export my data')}
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          icon="logout"
          title={t('Sign out')}
          subtitle={user?.email}
          hasChevron={false}
          onPress={() => setOpenDialog('sign-out')}
        />
        <ListRow
          icon="delete-forever"
          iconColor={colors.dangerText}
          title={t('Delete account')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      {openDialog === 'display-name' && <DisplayNameDialog onDismiss={closeDialog} />}
      {openDialog === 'sign-out' && <SignOutDialog onDismiss={closeDialog} />}
    </Screen>
  );
}
