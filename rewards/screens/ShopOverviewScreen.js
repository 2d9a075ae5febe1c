import { FlatList, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { formatRefusal } from '../../i18n/refusals.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { Screen } from '../../ui/Screen.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { OfferControls } from '../components/OfferControls.js';
import { RedemptionTotals } from '../components/RedemptionTotals.js';
import { useShift, useShopOverview } from '../hooks/useShift.js';
import { listStyles } from '../listStyles.js';

const getSections = () => [
  { value: 'offers', title: t('Your offers') },
  { value: 'redemptions', title: t('Redemptions') },
];

function OwnOfferList({ offers, ...controlProps }) {
  return (
    <FlatList
      tabIndex={0}
      data={offers}
      contentContainerStyle={listStyles.content}
      renderItem={({ item }) => <OfferControls offer={item} {...controlProps} />}
      ListEmptyComponent={
        <EmptyState
          icon="sell"
          title={t('No offers right now')}
          text={t('Tell the Cobblehop team what you would like to offer.')}
        />
      }
    />
  );
}

/** `route.params.section` is 'offers' or 'redemptions'. */
export function ShopOverviewScreen({ navigation, route }) {
  const { section } = route.params;
  const { shift } = useShift();
  const { query, replaceOffer } = useShopOverview();

  if (!shift) {
    return (
      <Screen title={t('Voucher check')}>
        <EmptyState
          icon="lock"
          title={t('Start your shift')}
          text={formatRefusal('shift-ended')}
          actionTitle={t('Enter the PIN')}
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }
  // Figures from an earlier visit would be taken for current ones.
  const currentQuery = {
    ...query,
    data: query.isFetchedAfterMount && !query.error ? query.data : undefined,
  };
  return (
    <Screen title={shift.partnerName} isScrollable={false}>
      <View style={listStyles.sections}>
        <SegmentedControl
          label={t('Show')}
          options={getSections()}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      <QueryBoundary query={currentQuery}>
        {({ offers, months, outstanding }) =>
          section === 'offers' ? (
            <OwnOfferList offers={offers} shiftToken={shift.token} onChange={replaceOffer} />
          ) : (
            <RedemptionTotals months={months} outstanding={outstanding} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
