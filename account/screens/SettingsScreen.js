import { Avatar } from '../../ui/Avatar.js';
import { useState } from 'react';

import { formatNumber } from '../../i18n/format.js';
import { useAccount, useProfile, useSetting } from '../../services/hooks/context.js';
import { Card } from '../../ui/Card.js';
import { Icon } from '../../ui/Icon.js';
import { ListRow } from '../../ui/ListRow.js';
import { Screen } from '../../ui/Screen.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { colors } from '../../ui/theme.js';
import { AlertsCard } from '../components/AlertsCard.js';
import { DailyGoalStepper } from '../components/DailyGoalStepper.js';
import { DisplayNameDialog } from '../components/DisplayNameDialog.js';
import { SignOutDialog } from '../components/SignOutDialog.js';
import { useAuthUser } from '../hooks/useAuthUser.js';
import { usePendingUploadCount } from '../hooks/usePendingUploadCount.js';

const UNIT_OPTIONS = [
  { value: 'km', title: 'Kilometres' },
  { value: 'mi', title: 'Miles' },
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
    <Screen title="Settings">
      <Card isList>
        <ListRow
          leading={<Avatar displayName={displayName} />}
          title={displayName}
          subtitle="Change your name"
          trailing={<Icon name="edit" size={20} color={colors.muted} />}
          hasChevron={false}
          onPress={() => setOpenDialog('display-name')}
        />
      </Card>
      <Card title="Daily goal">
        <DailyGoalStepper />
      </Card>
      <Card title="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => settings.setState({ units: value })}
        />
      </Card>
      <AlertsCard />
      <Card isList>
        <ListRow
          icon="visibility"
          title="Privacy"
          subtitle="What your friends see"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="download-for-offline"
          title="Cities"
          subtitle="Save one to explore with no signal"
          onPress={() => navigation.navigate('Cities')}
        />
        <ListRow
          icon="cloud-upload"
          iconColor={pendingCount > 0 ? colors.caution : colors.link}
          title="Uploads"
          subtitle={pendingCount > 0 ? `${formatNumber(pendingCount)} waiting` : 'Nothing waiting'}
          onPress={() => navigation.navigate('Uploads')}
        />
        <ListRow
          icon="storefront"
          title="Check a voucher"
          subtitle="For partner staff"
          onPress={() => navigation.navigate('VoucherCheck')}
        />
        <ListRow
          icon="info"
          title="About"
          subtitle="The game, your data, credits"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <Card title="Account" isList>
        <ListRow
          icon="file-download"
          title="Export my data"
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          icon="logout"
          title="Sign out"
          subtitle={user?.email}
          hasChevron={false}
          onPress={() => setOpenDialog('sign-out')}
        />
        <ListRow
          icon="delete-forever"
          iconColor={colors.dangerText}
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      {openDialog === 'display-name' && <DisplayNameDialog onDismiss={closeDialog} />}
      {openDialog === 'sign-out' && <SignOutDialog onDismiss={closeDialog} />}
    </Screen>
  );
}
