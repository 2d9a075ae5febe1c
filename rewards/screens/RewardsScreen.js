import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatError } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useAccount, useProfile } from '../../services/hooks/context.js';
import { useFunctionMutation } from '../../services/hooks/serverData.js';
import { useCurrentCity } from '../../services/hooks/useCurrentCity.js';
import { Screen } from '../../ui/Screen.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { space } from '../../ui/theme.js';
import { OfferList } from '../components/OfferList.js';
import { RedeemDialog } from '../components/RedeemDialog.js';
import { VoucherList } from '../components/VoucherList.js';
import { useOffers } from '../hooks/useOffers.js';

const getSections = () => [
  { value: 'offers', title: t('Offers') },
  { value: 'vouchers', title: t('My vouchers') },
];

export function RewardsScreen({ navigation }) {
  const { vouchers, drivers, uiEvents } = useAccount();
  const { spendablePoints } = useProfile();
  const city = useCurrentCity();
  const offersQuery = useOffers(city);
  const [section, setSection] = useState('offers');
  // A snapshot: after a lost response the live stock and balance already include this redemption.
  const [selection, setSelection] = useState(null);

  const openVoucher = (voucher) => navigation.navigate('Voucher', { voucher });

  // Declared above the dialog, so that an unanswered requestId survives closing and reopening it.
  const redemption = useFunctionMutation('redeemOffer', {
    onSuccess(voucher) {
      vouchers.addVoucher(voucher);
      drivers.haptics.playFeedback('success');
      setSelection(null);
      openVoucher(voucher);
    },
    onError(error) {
      const isDialogClosed = selection === null;
      if (isDialogClosed) uiEvents.showToast(formatError(error), 'danger');
    },
  });

  function selectOffer(offer) {
    redemption.reset();
    setSelection({ offer, spendablePoints });
  }

  function redeemSelectedOffer() {
    redemption.mutate({ offerId: selection.offer.id, expectedCost: selection.offer.cost });
  }

  return (
    <Screen title={t('Rewards')} hasBackButton={false} isScrollable={false}>
      <View style={styles.sections}>
        <SegmentedControl
          label={t('Show')}
          options={getSections()}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'offers' ? (
        <OfferList city={city} offersQuery={offersQuery} onRedeem={selectOffer} />
      ) : (
        <VoucherList onOpenVoucher={openVoucher} onShowOffers={() => setSection('offers')} />
      )}
      {selection && (
        <RedeemDialog
          {...selection}
          isPending={redemption.isPending}
          error={redemption.error}
          onConfirm={redeemSelectedOffer}
          onDismiss={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: space.pad, paddingBottom: space.tight },
});
