import { StyleSheet } from 'react-native';

import { formatDateTime } from '../../i18n/format.js';
import { ListRow } from '../../ui/ListRow.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { Screen } from '../../ui/Screen.js';
import { Spinner } from '../../ui/Spinner.js';
import { colors } from '../../ui/theme.js';
import { ShiftLog } from '../components/ShiftLog.js';
import { VoucherCodeForm } from '../components/VoucherCodeForm.js';
import { useShift } from '../hooks/useShift.js';

function ShiftHeading({ shift }) {
  return shift ? (
    <ListRow
      icon="storefront"
      iconColor={colors.goText}
      title={shift.partnerName}
      subtitle={`Shift open since ${formatDateTime(shift.openedAt)}`}
    />
  ) : (
    <ListRow
      icon="lock"
      title="Start your shift"
      subtitle="Enter the PIN once, with your first customer’s voucher."
    />
  );
}

export function VoucherCheckScreen({ navigation }) {
  const { shift, saveShift } = useShift();

  return (
    <Screen title="Voucher check">
      {shift === undefined ? (
        <Spinner size="large" style={styles.spinner} />
      ) : (
        <>
          <ShiftHeading shift={shift} />
          <OfflineNotice text="You’re offline. Checking a voucher needs a connection." />
          <VoucherCodeForm
            shift={shift}
            onVerdict={(result) => navigation.navigate('VoucherVerdict', result)}
          />
          {shift && <ShiftLog shift={shift} onShiftEnd={() => saveShift(null)} />}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
