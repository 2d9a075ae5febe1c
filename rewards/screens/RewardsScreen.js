import { useState } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n/index.js';
import { Screen } from '../../ui/Screen.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { OfferList } from '../components/OfferList.js';
import { RedeemDialog } from '../components/RedeemDialog.js';
import { VoucherList } from '../components/VoucherList.js';
import { useRedemption } from '../hooks/useRedemption.js';
import { listStyles } from '../listStyles.js';

const getSections = () => [
  { value: 'offers', title: t('Offers') },
  { value: 'vouchers', title: t('My vouchers') },
];

export function RewardsScreen({ navigation }) {
  const [section, setSection] = useState('offers');
  const { selectOffer, dialogProps } = useRedemption();

  return (
    <Screen title={t('Rewards')} hasBackButton={false} isScrollable={false}>
      <View style={listStyles.sections}>
        <SegmentedControl
          label={t('Show')}
          options={getSections()}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'offers' ? (
        <OfferList onRedeem={selectOffer} />
      ) : (
        <VoucherList
          onOpenVoucher={(voucher) => navigation.navigate('Voucher', { voucher })}
          onShowOffers={() => setSection('offers')}
        />
      )}
      {dialogProps && <RedeemDialog {...dialogProps} />}
    </Screen>
  );
}
