import { useMutation } from '@tanstack/react-query';
import { FlatList, View } from 'react-native';

import { t } from '../../i18n/index.js';
import { getPlaceName } from '../../i18n/places.js';
import { useProfile } from '../../services/hooks/context.js';
import { useCurrentCity } from '../../services/hooks/useCurrentCity.js';
import { Button } from '../../ui/Button.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { QueryBoundary } from '../../ui/QueryBoundary.js';
import { useMinuteTimeMs } from '../hooks/useMinuteTimeMs.js';
import { useShopSections } from '../hooks/useOffers.js';
import { listStyles } from '../listStyles.js';
import { BalanceCard } from './BalanceCard.js';
import { RedemptionNotice } from './RedemptionNotice.js';
import { ShopCard } from './ShopCard.js';

export function OfferList({ onRedeem }) {
  const profile = useProfile();
  const city = useCurrentCity();
  const timeMs = useMinuteTimeMs();
  const { shopsQuery, sections, hasMore, showMore } = useShopSections();
  const hasOffers = sections.some(({ offersQuery }) => offersQuery.data);
  // Cards that are still loading are short, so the list's end would be in view too early.
  const isLoaded = sections.every(({ offersQuery }) => offersQuery.data);
  const refresh = useMutation({
    mutationFn: () => Promise.all(sections.map(({ offersQuery }) => offersQuery.refetch())),
  });

  return (
    <FlatList
      tabIndex={0}
      data={sections}
      keyExtractor={({ shop }) => shop.id}
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      onEndReached={hasMore && isLoaded ? showMore : null}
      onEndReachedThreshold={0.1}
      contentContainerStyle={listStyles.content}
      renderItem={({ item }) => <ShopCard {...item} timeMs={timeMs} onRedeem={onRedeem} />}
      ListHeaderComponent={
        <View style={listStyles.header}>
          <BalanceCard profile={profile} />
          {sections.length > 0 && <RedemptionNotice timeMs={timeMs} hasOffers={hasOffers} />}
        </View>
      }
      ListFooterComponent={
        hasMore ? (
          <Button title={t('Show more shops')} variant="secondary" onPress={showMore} />
        ) : null
      }
      ListEmptyComponent={
        <QueryBoundary
          query={shopsQuery}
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
