import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { t } from '../../i18n/index.js';
import { useAccount, useProfile } from '../../services/hooks/context.js';
import { getOfferPreviewOptions } from '../../services/hooks/shops.js';
import { getShopOffersQueryKey } from './useOffers.js';

/** `selectOffer` starts a redemption. `dialogProps` are for RedeemDialog, or null while it is closed. */
export function useRedemption() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { vouchers, drivers, uiEvents } = useAccount();
  const { spendablePoints } = useProfile();
  // A snapshot: after a lost response the live balance already includes this redemption.
  const [selection, setSelection] = useState(null);

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (offer) => vouchers.redeemOffer(offer),
    onSuccess({ voucher, isRepeat }) {
      drivers.haptics.playFeedback('success');
      if (isRepeat) uiEvents.showToast(t('Here is your voucher. You were charged once.'));
      setSelection(null);
      navigation.navigate('Voucher', { voucher });
    },
    onSettled(result, failure, { partnerId }) {
      queryClient.invalidateQueries({ queryKey: getShopOffersQueryKey(partnerId) });
      queryClient.invalidateQueries({
        queryKey: getOfferPreviewOptions(drivers, partnerId).queryKey,
      });
    },
  });

  return {
    selectOffer(offer) {
      reset();
      setSelection({ offer, spendablePoints });
    },
    dialogProps: selection && {
      ...selection,
      isPending,
      error,
      onConfirm: () => mutate(selection.offer),
      onDismiss: () => setSelection(null),
    },
  };
}
