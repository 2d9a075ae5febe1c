import { StyleSheet } from 'react-native';

import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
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
      subtitle={t('Shift open since {date}', { date: formatDateTime(shift.openedAt) })}
    />
  ) : (
    <ListRow
      icon="lock"
      title={t('Start your shift')}
      subtitle={t('Enter the PIN once, with your first customer’s voucher.')}
    />
  );
}

export function VoucherCheckScreen({ navigation }) {
  const { shift, saveShift } = useShift();

  return (
    <Screen title={t('Voucher check')}>
      {shift === undefined ? (
        <Spinner size="large" style={styles.spinner} />
      ) : (
        <>
          <ShiftHeading shift={shift} />
          <OfflineNotice text={t('You’re offline. Checking a voucher needs a connection.')} />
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
