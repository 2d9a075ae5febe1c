import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { t } from '../../i18n/index.js';
import { useAccount, useProfile } from '../../services/hooks/context.js';
import { getOfferPreviewOptions } from '../../services/hooks/shops.js';
import { useDialogMutation } from '../../services/hooks/useDialogMutation.js';
import { getShopOffersQueryKey } from './useOffers.js';

/** `selectOffer` starts a redemption. `dialogProps` are for RedeemDialog, or null while it is closed. */
export function useRedemption() {
  const { spendablePoints } = useProfile();
  // A snapshot: after a lost response the live balance already includes this redemption.
  const [selection, setSelection] = useState(null);
  return {
    selectOffer: (offer) => setSelection({ offer, spendablePoints }),
    dialogProps: selection && { ...selection, onDismiss: () => setSelection(null) },
  };
}

/** Redeems `offer`, and opens its voucher if the dialog is open. */
export function useRedeemMutation(offer, onDismiss) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { vouchers, drivers, uiEvents } = useAccount();

  function invalidateOffers() {
    queryClient.invalidateQueries({ queryKey: getShopOffersQueryKey(offer.partnerId) });
    queryClient.invalidateQueries({
      queryKey: getOfferPreviewOptions(drivers, offer.partnerId).queryKey,
    });
  }

  return useDialogMutation({
    mutationKey: ['redeem-offer', offer.id],
    mutationFn: () => vouchers.redeemOffer(offer).finally(invalidateOffers),
    title: offer.title,
    closedSuccessText: t('Your voucher is ready under My vouchers.'),
    onSuccess: () => drivers.haptics.playFeedback('success'),
    onDone({ voucher, isRepeat }) {
      if (isRepeat) uiEvents.showToast(t('Here is your voucher. You were charged once.'));
      onDismiss();
      navigation.navigate('Voucher', { voucher });
    },
  });
}
