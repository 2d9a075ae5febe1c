import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { Button } from '../../ui/Button.js';
import { Card } from '../../ui/Card.js';
import { ListRow } from '../../ui/ListRow.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { Screen } from '../../ui/Screen.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { Spinner } from '../../ui/Spinner.js';
import { colors } from '../../ui/theme.js';
import { ShiftLog } from '../components/ShiftLog.js';
import { ShopCodeForm } from '../components/ShopCodeForm.js';
import { VoucherCodeForm } from '../components/VoucherCodeForm.js';
import { useShift, useShopOverview } from '../hooks/useShift.js';

const getStartMethods = (shop) => [
  { value: 'voucher', title: t('With a voucher') },
  { value: 'shop-code', title: shop ? t('PIN only') : t('With shop code') },
];

function ShiftHeading({ shift, shop }) {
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
      subtitle={shop?.name ?? t('You enter the PIN once a shift.')}
    />
  );
}

export function VoucherCheckScreen({ navigation }) {
  const { isLoading, shift, shop, clearShift, clearShop } = useShift();
  const [startMethod, setStartMethod] = useState('voucher');
  // Stores the shop of an open shift, if this device has no record of it.
  useShopOverview({ enabled: shop === null });
  const openOverview = (section) => navigation.navigate('ShopOverview', { section });

  if (isLoading) {
    return (
      <Screen title={t('Voucher check')}>
        <Spinner size="large" style={styles.spinner} />
      </Screen>
    );
  }
  return (
    <Screen title={t('Voucher check')}>
      <ShiftHeading shift={shift} shop={shop} />
      <OfflineNotice text={t('You’re offline. Checking a voucher needs a connection.')} />
      {!shift && (
        <SegmentedControl
          label={t('Start your shift')}
          options={getStartMethods(shop)}
          value={startMethod}
          onChange={setStartMethod}
        />
      )}
      {shift || startMethod === 'voucher' ? (
        <VoucherCodeForm onVerdict={(result) => navigation.navigate('VoucherVerdict', result)} />
      ) : (
        <ShopCodeForm key={shop?.shopCode} shop={shop} />
      )}
      {!shift && shop && (
        <Button title={t('Switch to another shop')} variant="link" onPress={clearShop} />
      )}
      {shift && (
        <>
          <Card isList>
            <ListRow icon="sell" title={t('Your offers')} onPress={() => openOverview('offers')} />
            <ListRow
              icon="insights"
              title={t('Redemptions')}
              onPress={() => openOverview('redemptions')}
            />
          </Card>
          <ShiftLog shift={shift} onShiftEnd={clearShift} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
