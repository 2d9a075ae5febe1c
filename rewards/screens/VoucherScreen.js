import { useEffect } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useDrivers } from '../../services/hooks/context.js';
import { useDocument } from '../../services/hooks/serverData.js';
import { Card } from '../../ui/Card.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { Screen } from '../../ui/Screen.js';
import { Text } from '../../ui/Text.js';
import { PartnerCaption } from '../components/PartnerCaption.js';
import { ShopMap } from '../components/ShopMap.js';
import { VoucherTicket } from '../components/VoucherTicket.js';
import { useMinuteTimeMs } from '../hooks/useMinuteTimeMs.js';
import { getVoucherStatus } from '../voucherStatus.js';

function PartnerCard({ voucher: { partnerName, address, lat, lon } }) {
  return (
    <Card title={t('Where to go')}>
      <View>
        <Text variant="strong">{partnerName}</Text>
        <PartnerCaption text={address} partnerPosition={{ lat, lon }} />
      </View>
      <ShopMap name={partnerName} lat={lat} lon={lon} />
    </Card>
  );
}

export function VoucherScreen({ route }) {
  const { haptics } = useDrivers();
  const initialVoucher = route.params.voucher;
  const wasUnused = initialVoucher.state === 'issued';
  const { data: liveVoucher } = useDocument(`vouchers/${initialVoucher.id}`, {
    enabled: wasUnused,
  });
  const isNewlyUsed = wasUnused && liveVoucher?.state === 'used';
  const voucher = wasUnused && liveVoucher ? liveVoucher : initialVoucher;
  const status = getVoucherStatus(voucher, useMinuteTimeMs());
  const isUsable = status.state === 'issued';

  useEffect(() => {
    if (isNewlyUsed) haptics.playFeedback('success');
  }, [isNewlyUsed, haptics]);

  return (
    <Screen title={t('Voucher')}>
      <VoucherTicket voucher={voucher} status={status} />
      {isUsable && <OfflineNotice text={t('You’re offline. The shop can still scan this.')} />}
      {voucher.terms ? (
        <Card title={t('Terms')}>
          <Text color="muted">{voucher.terms}</Text>
        </Card>
      ) : null}
      {isUsable && <PartnerCard voucher={voucher} />}
      <Text variant="caption" color="muted" isCentered>
        {t('Redeemed for {points, plural, one {# point} other {# points}} on {date}', {
          points: voucher.cost,
          date: formatDate(voucher.issuedAt),
        })}
      </Text>
    </Screen>
  );
}
