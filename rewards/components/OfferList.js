import { FlatList, StyleSheet, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useIsOnline, useProfile } from '../../services/hooks/context.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { space } from '../../ui/theme.js';
import { sortOffers } from '../ordering.js';
import { BalanceCard } from './BalanceCard.js';
import { OfferCard } from './OfferCard.js';

export function OfferList({ city, offersQuery, onRedeem }) {
  const profile = useProfile();
  const isOnline = useIsOnline();
  const offers = sortOffers(offersQuery.data ?? []);

  return (
    <FlatList
      tabIndex={0}
      data={offers}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <OfferCard
          offer={item}
          spendablePoints={profile.spendablePoints}
          isOnline={isOnline}
          onRedeem={onRedeem}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <BalanceCard profile={profile} />
          {offers.length > 0 && (
            <OfflineNotice
              text={t(
                'You’re offline. Redeeming needs a connection, but your vouchers still work.',
              )}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <QueryBoundary
          query={offersQuery}
          offlineText={t('Offers need a connection. Your vouchers still work.')}
        >
          {() => (
            <EmptyState
              icon="storefront"
              title={
                city
                  ? t('No offers in {city} yet', { city: getPlaceName(city) })
                  : t('No offers here yet')
              }
              text={t('Keep exploring. Your points will be waiting when local shops join.')}
            />
          )}
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.gap, padding: space.pad, paddingTop: space.hair },
  header: { gap: space.gap },
});
